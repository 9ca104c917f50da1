import { NIL as NIL_UUID, v5 as createNameBasedUuid } from "uuid";

import { joinParts } from "../strings";
import { createFingerprint } from "./fingerprint";
import { getSourceDetailKeys } from "./sourceFingerprint";

/*
 * The details of a captured line are its steps, their ticks and the lines of its note. A task stores
 * a key for each, so a detail that the user has since edited or deleted is not new on a re-scan.
 */

/** The key is a hash, so that its length does not depend on the length of `text`. */
function getTextKey(text) {
  return createNameBasedUuid(createFingerprint(text) || text.trim(), NIL_UUID);
}

function getTickKey(text) {
  return `${getTextKey(text)}:done`;
}

function getNoteLines({ note }) {
  return (note ?? "").split("\n").filter((line) => line.trim());
}

function getTextKeys({ steps = [], note }) {
  return [...steps.map((step) => step.text), ...getNoteLines({ note })].map(
    getTextKey,
  );
}

function getTickKeys({ steps }) {
  return steps
    .filter((step) => step.isDone)
    .map((step) => getTickKey(step.text));
}

export function getDetailKeys(draft) {
  return [...getTextKeys(draft), ...getTickKeys(draft)];
}

/**
 * Returns the `{ steps, note, tickedStepIds }` of `draft` that `task` neither has nor was captured
 * with, or null if there are none.
 */
export function findNewDetails(draft, task) {
  if (draft.steps.length === 0 && !draft.note) return null;
  const knownKeys = new Set([
    ...getSourceDetailKeys(task),
    ...getTextKeys(task),
  ]);
  const isNewText = (text) => !knownKeys.has(getTextKey(text));
  const newTickKeys = getTickKeys(draft).filter((key) => !knownKeys.has(key));

  const steps = draft.steps.filter((step) => isNewText(step.text));
  const note = joinParts(getNoteLines(draft).filter(isNewText), "\n");
  const tickedStepIds = (task.steps ?? [])
    .filter(
      (step) => !step.isDone && newTickKeys.includes(getTickKey(step.text)),
    )
    .map((step) => step.id);
  return steps.length > 0 || note || tickedStepIds.length > 0
    ? { steps, note, tickedStepIds }
    : null;
}
