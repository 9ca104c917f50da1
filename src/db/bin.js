import { CHILD_KINDS } from "../domain/records";
import { getValue, setValue } from "./keyValues";
import { JSON_ARRAY_VALUES, TABLE_NAMES, selectJson } from "./recordSql";
import { getRowsById, storeRows, writeRecords } from "./records";
import { PENDING_PUSH_KEY } from "./sync";

function selectUnpurgedIds(connection, kind, condition, parameter) {
  return selectJson(
    connection,
    `SELECT json_group_array(id) AS json FROM ${TABLE_NAMES[kind]}
     WHERE purgedAt IS NULL AND ${condition}`,
    [parameter],
  );
}

function getExpiredIds(connection, kind, cutoff) {
  return selectUnpurgedIds(connection, kind, "deletedAt <= ?", cutoff);
}

/** Returns the ids of the steps or TaskTags of `taskIds`, individually deleted ones included. */
function getChildIds(connection, kind, taskIds) {
  return selectUnpurgedIds(
    connection,
    kind,
    `taskId IN ${JSON_ARRAY_VALUES}`,
    JSON.stringify(taskIds),
  );
}

/** Returns those of `taskIds` that are still in the Bin. */
export function getBinTaskIds(connection, taskIds) {
  return selectUnpurgedIds(
    connection,
    "task",
    `deletedAt IS NOT NULL AND id IN ${JSON_ARRAY_VALUES}`,
    JSON.stringify(taskIds),
  );
}

function writeFields(transaction, kind, ids, fields) {
  const edits = ids.map((id) => ({ id, ...fields }));
  return writeRecords(transaction, kind, edits);
}

async function writeChildFields(transaction, taskIds, fields) {
  for (const kind of CHILD_KINDS) {
    const childIds = await getChildIds(transaction, kind, taskIds);
    await writeFields(transaction, kind, childIds, fields);
  }
}

/** The steps and TaskTags get a new `updatedAt` too, which beats another device's automatic purge. */
export async function writeRestoredTasks(transaction, taskIds) {
  await writeFields(transaction, "task", taskIds, { deletedAt: null });
  await writeChildFields(transaction, taskIds, {});
}

/** A push without a response is stored for its retry, which must not keep or upload purged content. */
async function removePurgedRecordsFromPendingPush(transaction) {
  const push = await getValue(transaction, PENDING_PUSH_KEY);
  if (!push) return;
  for (const [kind, records] of Object.entries(push.records)) {
    const ids = records.map((record) => record.id);
    const rowsById = await getRowsById(transaction, kind, ids);
    push.records[kind] = records.filter(
      ({ id, purgedAt }) => purgedAt || !rowsById.get(id).record.purgedAt,
    );
  }
  await setValue(transaction, PENDING_PUSH_KEY, push);
}

/** Replaces tasks, their steps and their TaskTags with tombstones that have a new `updatedAt`. */
export async function writePurgedTasks(transaction, taskIds) {
  const fields = { purgedAt: transaction.now };
  await writeFields(transaction, "task", taskIds, fields);
  await writeChildFields(transaction, taskIds, fields);
  await removePurgedRecordsFromPendingPush(transaction);
}

/** Keeps each `updatedAt`, so a Restore on another device beats the tombstone. */
async function storeTombstones(transaction, kind, ids) {
  const rowsById = await getRowsById(transaction, kind, ids);
  const rows = [...rowsById.values()].map(
    ({ record: { id, updatedAt, deletedAt } }) => ({
      record: { id, updatedAt, deletedAt, purgedAt: transaction.now },
      isDirty: true,
      syncedCopy: null,
    }),
  );
  await storeRows(transaction, kind, rows);
}

/**
 * Purges the tasks and steps deleted at or before `cutoff`, and the children of those tasks.
 * Returns whether there were any.
 */
export async function purgeExpiredRecords(transaction, cutoff) {
  const stepIds = await getExpiredIds(transaction, "step", cutoff);
  const taskIds = await getExpiredIds(transaction, "task", cutoff);
  if (stepIds.length === 0 && taskIds.length === 0) return false;

  await storeTombstones(transaction, "step", stepIds);
  await storeTombstones(transaction, "task", taskIds);
  for (const kind of CHILD_KINDS) {
    const childIds = await getChildIds(transaction, kind, taskIds);
    await storeTombstones(transaction, kind, childIds);
  }
  await removePurgedRecordsFromPendingPush(transaction);
  return true;
}
