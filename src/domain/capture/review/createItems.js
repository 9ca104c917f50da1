import {
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEPS_PER_TASK,
  MAX_TITLE_LENGTH,
} from "../../limits";
import { findNewDetails, getDetailKeys } from "../duplicates/details";
import { createFingerprint } from "../duplicates/fingerprint";
import {
  addSourceDetailKeys,
  getSourceDetailKeys,
} from "../duplicates/sourceFingerprint";
import { formatStepLine } from "../outline/stepLines";
import { capitalizeText, joinParts, splitAtLength } from "../strings";
import { MARKED_URGENT } from "../zones/chooseZone";

const NO_DETAILS = { steps: [], note: null, tickedStepIds: [] };

/** Returns `{ steps, note }` with the text that exceeds the step limits moved to the note. */
function limitSteps({ steps, note }, maxStepCount) {
  const keptSteps = steps
    .slice(0, maxStepCount)
    .map((step) => ({ ...step, text: capitalizeText(step.text) }));
  const overflowSteps = [
    ...keptSteps.filter((step) => step.text.length > MAX_STEP_LENGTH),
    ...steps.slice(maxStepCount),
  ];
  return {
    steps: keptSteps.map((step) => ({
      ...step,
      text: splitAtLength(step.text, MAX_STEP_LENGTH)[0],
    })),
    note: joinParts([note, ...overflowSteps.map(formatStepLine)], "\n"),
  };
}

function splitNote(note) {
  const [head, tail] = splitAtLength(note, MAX_NOTE_LENGTH);
  return tail ? [head, ...splitNote(tail)] : [head];
}

/** Returns an item with `action` for each of `notes`, titled "… (part 2)" and so on. */
function createContinuations(item, notes, action) {
  return notes.map((note, index) => {
    const partNumber = index + 2;
    const suffix = ` (part ${partNumber})`;
    const title =
      splitAtLength(item.title, MAX_TITLE_LENGTH - suffix.length)[0] + suffix;
    return {
      ...item,
      ...NO_DETAILS,
      id: `${item.id}:part-${partNumber}`,
      action,
      title,
      sourceFingerprint: createFingerprint(title),
      note,
      matchedTaskId: null,
      matchedTaskChanges: null,
    };
  });
}

/** Returns `matchedTaskChanges` with the `detailKeys` that the matched task does not store yet. */
function addDetailKeyChanges({ matchedTask, matchedTaskChanges }, detailKeys) {
  const storedKeys = new Set(getSourceDetailKeys(matchedTask));
  if (detailKeys.every((key) => storedKeys.has(key))) return matchedTaskChanges;
  return {
    ...matchedTaskChanges,
    sourceFingerprint: addSourceDetailKeys(
      { ...matchedTask, ...matchedTaskChanges },
      detailKeys,
    ),
  };
}

function createNewTaskItems(item, headerNote) {
  const { steps, note } = limitSteps(
    { steps: item.steps, note: joinParts([item.note, headerNote], "\n") },
    MAX_STEPS_PER_TASK,
  );
  const [firstNote, ...overflowNotes] = note ? splitNote(note) : [null];
  return [
    { ...item, steps, note: firstNote },
    ...createContinuations(item, overflowNotes, item.action),
  ];
}

/**
 * Returns the items that change `task`. The first has the task's resulting zone and deadline, and
 * only the details to append. Note text that does not fit the task's note goes to a new task.
 */
function createUpdateItems(item, task) {
  const newDetails = findNewDetails(item, task) ?? NO_DETAILS;
  const { steps, note } = limitSteps(
    newDetails,
    Math.max(0, MAX_STEPS_PER_TASK - (task.steps?.length ?? 0)),
  );
  const update = {
    ...item,
    zone: item.matchedTaskChanges?.zone ?? task.zone,
    deadline: item.matchedTaskChanges?.deadline ?? task.deadline,
    steps,
    note: null,
    tickedStepIds: newDetails.tickedStepIds,
  };
  if (!note) return [update];

  const taskNote = joinParts([task.note, note], "\n");
  if (taskNote.length > MAX_NOTE_LENGTH)
    return [
      update,
      ...createContinuations(
        item,
        splitNote(note),
        item.isDone ? "addWin" : "add",
      ),
    ];
  return [
    {
      ...update,
      note,
      matchedTaskChanges: { ...item.matchedTaskChanges, note: taskNote },
    },
  ];
}

/** Returns the review item of `draft`, and further items for a note that exceeds its limit. */
export function createItems(draft) {
  const {
    fingerprint,
    alternativeDeadline,
    projectName,
    headerNote,
    matchedTask,
    ...fields
  } = draft;
  const detailKeys = getDetailKeys(draft);
  const item = {
    ...fields,
    ...(draft.isUrgent && MARKED_URGENT),
    sourceFingerprint: addSourceDetailKeys(draft, detailKeys),
    tickedStepIds: [],
    matchedTaskId: matchedTask?.id ?? null,
    matchedTaskChanges: matchedTask && addDetailKeyChanges(draft, detailKeys),
  };
  if (item.action === "skip") return [item];
  return item.action === "update" || item.action === "complete"
    ? createUpdateItems(item, matchedTask)
    : createNewTaskItems(item, headerNote);
}
