import { v5 as createNameBasedUuid } from "uuid";
import { getOccurrenceSourceFingerprint } from "../capture/duplicates/sourceFingerprint";
import { toDateString } from "../dates";
import { getDeadlineDate } from "../deadlines";
import { getDeadlineWeekStart } from "../deferral";
import { RECORD_DEFAULTS, createTaskTag } from "../records";
import { getNextDeadline } from "./schedule";

// Changing this value makes app versions create different ids for the same occurrence.
const OCCURRENCE_NAMESPACE = "6f1d3c52-8a47-4b0e-9c35-d27e41b8a690";
const UUID_VERSION_INDEX = 14;

/** Returns the id that follows a task's or step's `id`, the same on every device. */
export function getNextOccurrenceId(id) {
  return createNameBasedUuid(id, OCCURRENCE_NAMESPACE);
}

/** Returns, by record kind, the content of the occurrence that follows the repeating `task`. */
export function buildNextOccurrence(task, { today, openWeek, weekStartsOn }) {
  const { title, zone, recurrenceRule } = task;
  const id = getNextOccurrenceId(task.id);
  const deadline = getNextDeadline(recurrenceRule, task.deadline, today);
  const deferredUntil =
    getDeadlineDate(deadline) > openWeek.endDate
      ? getDeadlineWeekStart(deadline, weekStartsOn)
      : null;

  return {
    task: [
      {
        id,
        title,
        zone,
        recurrenceRule,
        deadline,
        deferredUntil,
        sourceFingerprint: getOccurrenceSourceFingerprint(task),
      },
    ],
    step: task.steps.map(({ id: stepId, order, text, minutes, origin }) => ({
      id: getNextOccurrenceId(stepId),
      taskId: id,
      order,
      text,
      minutes,
      origin,
    })),
    taskTag: task.tagIds.map((tagId) => createTaskTag(id, tagId)),
  };
}

// Every other id is a random UUID. A TaskTag's id starts with the id of its task.
function isOccurrenceId(id) {
  return id[UUID_VERSION_INDEX] === "5";
}

/**
 * Returns whether `record` is part of a generated occurrence and has not been written since.
 * `record` is `task` itself, or one of its steps or TaskTags.
 */
export function isUneditedOccurrence(record, task = record) {
  return isOccurrenceId(record.id) && record.updatedAt === task.createdAt;
}

/** Reopening a task leaves tombstones of its next occurrence that, unlike the Bin's, have no `deletedAt`. */
export function isRevertedOccurrence({ id, deletedAt, purgedAt }) {
  return isOccurrenceId(id) && Boolean(purgedAt) && !deletedAt;
}

/** Returns whether the stored `records` of the occurrence that follows `task` hold a user's change. */
export function hasUserChanges(records, task, calendar) {
  const [occurrence] = records.task;
  const isEdited = (record) => !isUneditedOccurrence(record, occurrence);
  if ([...records.step, ...records.taskTag].some(isEdited)) return true;
  if (!isEdited(occurrence)) return false;

  // An edit that was undone, such as completing and reopening, advanced only `updatedAt`.
  const { createdAt } = occurrence;
  const [generatedFields] = buildNextOccurrence(task, {
    ...calendar,
    today: toDateString(createdAt),
  }).task;
  const expectedFields = {
    ...RECORD_DEFAULTS.task,
    ...generatedFields,
    createdAt,
    deletedAt: null,
  };
  return Object.entries(expectedFields).some(
    ([field, value]) => occurrence[field] !== value,
  );
}
