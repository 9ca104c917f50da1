import { getBinTaskIds, writeRestoredTasks } from "../db/bin";
import { getRowsById, writeRecords } from "../db/records";
import { setInitialSyncedCopies } from "../db/sync";
import { getTaskRecords } from "../db/taskRecords";
import { formatDeadline } from "../domain/deadlines";
import { createTaskTag } from "../domain/records";
import {
  buildNextOccurrence,
  getNextOccurrenceId,
  hasUserChanges,
  isRevertedOccurrence,
} from "../domain/recurrence/occurrence";
import { getCalendar } from "./boardStore";

async function getStoredRecordsById(transaction, recordsByKind) {
  const storedRecords = new Map();
  for (const [kind, records] of Object.entries(recordsByKind)) {
    const ids = records.map((record) => record.id);
    for (const [id, row] of await getRowsById(transaction, kind, ids))
      storedRecords.set(id, row.record);
  }
  return storedRecords;
}

/**
 * Marks the reverted copies of the steps and tags that `task` has since lost as deleted. Without
 * `deletedAt`, another device would revive their tombstones together with the occurrence.
 */
async function deleteObsoleteChildren(transaction, task) {
  const records = await getTaskRecords(transaction, task.id);
  const isDeleted = (record) => record.deletedAt;
  const idsByKind = {
    step: records.step
      .filter(isDeleted)
      .map(({ id }) => getNextOccurrenceId(id)),
    taskTag: records.taskTag
      .filter(isDeleted)
      .map(
        ({ tagId }) => createTaskTag(getNextOccurrenceId(task.id), tagId).id,
      ),
  };
  for (const [kind, ids] of Object.entries(idsByKind)) {
    if (ids.length === 0) continue;
    const rowsById = await getRowsById(transaction, kind, ids);
    const edits = [...rowsById.values()]
      .filter(({ record }) => isRevertedOccurrence(record))
      .map(({ record }) => ({ id: record.id, deletedAt: transaction.now }));
    await writeRecords(transaction, kind, edits);
  }
}

/**
 * Writes the occurrence that follows a completed `task`. Records that exist from an earlier
 * completion keep the user's changes, and leave the Bin. Tombstones are revived.
 */
export async function createNextOccurrence(app, transaction, task) {
  if (!task.recurrenceRule) return;
  const occurrence = buildNextOccurrence(task, getCalendar(app));
  const storedRecords = await getStoredRecordsById(transaction, occurrence);

  // isUneditedOccurrence requires one timestamp on all records, newer than each tombstone.
  const createdAt = Math.max(
    transaction.now,
    ...[...storedRecords.values()].map((record) => record.updatedAt + 1),
  );
  const isMissing = ({ id }) =>
    !storedRecords.has(id) || storedRecords.get(id).purgedAt;

  for (const [kind, records] of Object.entries(occurrence)) {
    const edits = records.filter(isMissing).map((record) => ({
      ...record,
      ...(kind === "task" && { createdAt }),
      updatedAt: createdAt,
      deletedAt: null,
      purgedAt: null,
    }));
    await writeRecords(transaction, kind, edits);
    await setInitialSyncedCopies(
      transaction,
      kind,
      edits.map((edit) => edit.id),
    );
  }

  await deleteObsoleteChildren(transaction, task);
  const binTaskIds = await getBinTaskIds(transaction, [occurrence.task[0].id]);
  await writeRestoredTasks(transaction, binTaskIds);
}

/** Removes the occurrence that follows a reopened `task`, unless the user has changed it. */
export async function removeNextOccurrence(app, transaction, task) {
  if (!task.recurrenceRule) return;
  const occurrence = await getTaskRecords(
    transaction,
    getNextOccurrenceId(task.id),
  );
  if (occurrence.task.length === 0) return;
  if (hasUserChanges(occurrence, task, getCalendar(app))) return;

  for (const [kind, records] of Object.entries(occurrence)) {
    const edits = records.map(({ id }) => ({ id, purgedAt: transaction.now }));
    await writeRecords(transaction, kind, edits);
  }
}

/** Returns the toast text for a completed task, which says when a repeating one is due again. */
export function getCompletionMessage(app, taskId) {
  const { tasksById } = app.stores.board.getState();
  const occurrence = tasksById.get(getNextOccurrenceId(taskId));
  if (!occurrence?.deadline || occurrence.isDone) return "Done. Nice work.";
  const { today, locale } = getCalendar(app);
  return `Done. Next one: ${formatDeadline(occurrence.deadline, today, locale)}`;
}
