import { getPurgeCutoff } from "../bin";
import { isRevertedOccurrence } from "../recurrence/occurrence";
import { countDoneItems } from "../tasks";

/** Returns the text of `captures` as a backup holds it. Photos and sorting results are omitted. */
export function selectPendingText(captures) {
  return captures
    .filter(({ rawText }) => rawText.trim() !== "")
    .map(({ id, kind, rawText, createdAt }) => ({
      id,
      kind: kind === "photo" ? "text" : kind,
      rawText,
      createdAt,
    }));
}

/** Returns `records` without those that the Bin's purge would remove at `now`. */
export function omitExpiredRecords(records, now) {
  const cutoff = getPurgeCutoff(now);
  const isExpired = ({ deletedAt }) =>
    deletedAt !== null && deletedAt <= cutoff;
  const expiredTaskIds = new Set(
    records.task.filter(isExpired).map((task) => task.id),
  );
  const hasExpiredTask = ({ taskId }) => expiredTaskIds.has(taskId);

  return {
    ...records,
    task: records.task.filter((task) => !isExpired(task)),
    step: records.step.filter(
      (step) => !isExpired(step) && !hasExpiredTask(step),
    ),
    taskTag: records.taskTag.filter((taskTag) => !hasExpiredTask(taskTag)),
  };
}

/**
 * Returns whether the backup's `record` replaces `localRecord`. For a step or TaskTag, `localTask`
 * is its task before the restore. Each is undefined if missing.
 */
export function shouldRestoreRecord(kind, record, localRecord, localTask) {
  if (!localRecord) return true;
  // Only its task tells a child purged from the Bin from a child of a reverted occurrence.
  const isReverted = isRevertedOccurrence(localRecord) && !localTask?.deletedAt;
  // Reviving a reverted occurrence would duplicate the repeating task that the user reopened.
  if (localRecord.purgedAt && !isReverted) return true;
  // A closed week is immutable.
  return kind !== "week" && record.updatedAt > localRecord.updatedAt;
}

/** Counts the contents of a backup in the units that the user sees. */
export function countContents({ records, captures, draftText }) {
  const tasks = records.task.filter((task) => !task.deletedAt);
  const doneTaskCount = countDoneItems(tasks);
  // The Log shows the records that several devices stored of one week as one.
  const weekKeys = new Set(
    records.week.map((week) => `${week.sequenceNumber} ${week.startDate}`),
  );
  return {
    openTaskCount: tasks.length - doneTaskCount,
    doneTaskCount,
    binTaskCount: records.task.length - tasks.length,
    weekCount: weekKeys.size,
    tagCount: records.tag.filter((tag) => !tag.deletedAt).length,
    captureCount: captures.length + (draftText.trim() === "" ? 0 : 1),
  };
}
