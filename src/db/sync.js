import { RECORD_KINDS } from "../domain/records";
import { getValue, setValue } from "./keyValues";
import {
  JSON_ARRAY_VALUES,
  TABLE_NAMES,
  buildRecordSql,
  selectJson,
} from "./recordSql";

export const CURSOR_KEY = "syncCursor";
export const PENDING_PUSH_KEY = "pendingPush";

export async function getCursor(connection) {
  return (await getValue(connection, CURSOR_KEY)) ?? 0;
}

/** Returns up to `limit` dirty records that were not refused. */
export function getWaitingRecords(connection, kind, limit, offset) {
  const table = TABLE_NAMES[kind];
  return selectJson(
    connection,
    `SELECT json_group_array(${buildRecordSql(kind)}) AS json
     FROM (SELECT * FROM ${table} WHERE isDirty AND syncError IS NULL LIMIT ? OFFSET ?) AS ${table}`,
    [limit, offset],
  );
}

/** Returns a number that increases with every row that the connection writes. */
export async function getChangeCount(connection) {
  return selectJson(connection, "SELECT total_changes() AS json");
}

/** Notes that the server stored `records`. A row that changed during the request stays dirty. */
export async function markRecordsPushed(transaction, kind, records) {
  const table = TABLE_NAMES[kind];
  // purgedAt is compared because the automatic purge does not advance updatedAt.
  const versions = records.map(({ id, updatedAt, purgedAt }) => [
    id,
    updatedAt,
    purgedAt,
  ]);
  const { changes: cleanedCount } = await transaction.runAsync(
    `UPDATE ${table} SET isDirty = 0, syncedCopy = NULL FROM json_each(?)
     WHERE ${table}.id = value ->> 0 AND updatedAt = value ->> 1 AND purgedAt IS value ->> 2`,
    [JSON.stringify(versions)],
  );
  if (cleanedCount === records.length) return;

  await transaction.runAsync(
    `UPDATE ${table} SET syncedCopy = value FROM json_each(?)
     WHERE ${table}.id = value ->> 'id' AND isDirty`,
    [JSON.stringify(records)],
  );
}

/** Excludes this version of `record` from pushes. The next write to its row clears the error. */
export async function markRecordRefused(transaction, kind, record, message) {
  await transaction.runAsync(
    `UPDATE ${TABLE_NAMES[kind]} SET syncError = ? WHERE id = ? AND updatedAt = ?`,
    [message, record.id, record.updatedAt],
  );
}

export async function clearSyncErrors(transaction) {
  for (const table of Object.values(TABLE_NAMES)) {
    await transaction.runAsync(
      `UPDATE ${table} SET syncError = NULL WHERE isDirty AND syncError IS NOT NULL`,
    );
  }
}

/** Forgets everything known about the server, so the next sync pulls and pushes all records. */
export async function resetSyncProgress(transaction) {
  for (const table of Object.values(TABLE_NAMES)) {
    await transaction.runAsync(
      `UPDATE ${table} SET isDirty = 1, syncedCopy = NULL, syncError = NULL`,
    );
  }
  await setValue(transaction, CURSOR_KEY, 0);
  await setValue(transaction, PENDING_PUSH_KEY, null);
}

/** Returns `{ waitingCount, refusedCount, refusedTaskTitle }`. */
export function summarizeDirtyRows(connection) {
  const selects = RECORD_KINDS.map(
    (kind) =>
      `SELECT syncError, ${kind === "task" ? "title" : "NULL"} AS title FROM ${TABLE_NAMES[kind]} WHERE isDirty`,
  );
  return connection.getFirstAsync(
    `SELECT count(*) - count(syncError) AS waitingCount, count(syncError) AS refusedCount,
       min(title) FILTER (WHERE syncError IS NOT NULL) AS refusedTaskTitle
     FROM (${selects.join(" UNION ALL ")})`,
    [],
  );
}

/**
 * Makes the new records in `ids` their own synced copies. For records that two devices can each
 * generate under the same id, this lets a merge tell the user's edits from the generated values.
 */
export async function setInitialSyncedCopies(transaction, kind, ids) {
  await transaction.runAsync(
    `UPDATE ${TABLE_NAMES[kind]} SET syncedCopy = ${buildRecordSql(kind)}
     WHERE id IN ${JSON_ARRAY_VALUES} AND (syncedCopy IS NULL OR syncedCopy ->> 'purgedAt' IS NOT NULL)`,
    [JSON.stringify(ids)],
  );
}

/** Returns the set of those steps or TaskTags in `ids` whose task is stored and not purged. */
export async function getIdsWithUnpurgedTask(connection, kind, ids) {
  const matchingIds = await selectJson(
    connection,
    `SELECT json_group_array(child.id) AS json
     FROM ${TABLE_NAMES[kind]} AS child JOIN tasks ON tasks.id = child.taskId
     WHERE child.id IN ${JSON_ARRAY_VALUES} AND tasks.purgedAt IS NULL`,
    [JSON.stringify(ids)],
  );
  return new Set(matchingIds);
}

/** Returns `{ tag, taskIds }` for each deleted tag that tasks still have. */
export function getDeletedTagsInUse(connection) {
  return selectJson(
    connection,
    `SELECT json_group_array(json_object('tag', json(tag), 'taskIds', json(taskIds))) AS json
     FROM (
       SELECT ${buildRecordSql("tag")} AS tag, (
         SELECT json_group_array(taskId) FROM taskTags
         WHERE tagId = tags.id AND taskTags.deletedAt IS NULL) AS taskIds
       FROM tags WHERE deletedAt IS NOT NULL AND purgedAt IS NULL)
     WHERE taskIds <> '[]'`,
  );
}
