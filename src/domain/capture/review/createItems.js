import {
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEPS_PER_TASK,
  MAX_TITLE_LENGTH,
} from "../../limits";
import { createFingerprint } from "../duplicates/fingerprint";
import { capitalize, joinParts, splitAtLength } from "../strings";
import { MARKED_URGENT } from "../zones/chooseZone";

/** Returns `{ steps, note }` with the text that exceeds the step limits moved to the note. */
function limitSteps(draft) {
  const keptSteps = draft.steps.slice(0, MAX_STEPS_PER_TASK).map(capitalize);
  const longSteps = keptSteps.filter((step) => step.length > MAX_STEP_LENGTH);
  return {
    steps: keptSteps.map((step) => splitAtLength(step, MAX_STEP_LENGTH)[0]),
    note: joinParts(
      [draft.note, ...longSteps, ...draft.steps.slice(MAX_STEPS_PER_TASK)],
      "\n",
    ),
  };
}

function splitNote(note) {
  const [head, tail] = splitAtLength(note, MAX_NOTE_LENGTH);
  return tail ? [head, ...splitNote(tail)] : [head];
}

function createContinuation(item, note, partNumber) {
  const suffix = ` (part ${partNumber})`;
  const title =
    splitAtLength(item.title, MAX_TITLE_LENGTH - suffix.length)[0] + suffix;
  return {
    ...item,
    id: `${item.id}:part-${partNumber}`,
    action: item.matchedTaskId ? "skip" : item.action,
    title,
    sourceFingerprint: createFingerprint(title),
    note,
    steps: [],
    matchedTaskId: null,
    matchedTaskChanges: null,
  };
}

/** Returns the review item of `draft`, and further items for a note that exceeds its limit. */
export function createItems(draft) {
  const {
    fingerprint,
    alternativeDeadline,
    projectName,
    matchedTask,
    ...fields
  } = draft;
  const item = {
    ...fields,
    ...limitSteps(draft),
    ...(draft.isUrgent && MARKED_URGENT),
    matchedTaskId: matchedTask?.id ?? null,
  };
  if (item.action === "update" || item.action === "complete") {
    // These show the task as it will be after the review is added.
    item.zone = item.matchedTaskChanges?.zone ?? matchedTask.zone;
    item.deadline = item.matchedTaskChanges?.deadline ?? matchedTask.deadline;
  }
  if (!item.note) return [item];
  const [note, ...overflowNotes] = splitNote(item.note);
  return [
    { ...item, note },
    ...overflowNotes.map((overflowNote, index) =>
      createContinuation(item, overflowNote, index + 2),
    ),
  ];
}
