import { RECORD_DEFAULTS } from "../domain/records";
import {
  normalizeSearchText,
  removeUnstorableCharacters,
} from "../domain/text";
import {
  JSON_ARRAY_VALUES,
  TABLE_NAMES,
  buildRecordSql,
  getRecordFields,
  selectJson,
} from "./recordSql";
import { deleteTextDrafts } from "./textDrafts";
import { indexWeeks, updateDerivedTaskColumns } from "./weekIndex";

/*
 * A row is `{ record, isDirty, syncedCopy }`. `syncedCopy` is the record as the server last had it.
 * Only a dirty row stores one, since a clean row is its own synced copy.
 */

const SEARCHABLE_FIELDS = {
  task: ["title", "note", "delegatedTo"],
  step: ["text"],
};

/** Returns the rows of `ids` that exist, by id. */
export async function getRowsById(connection, kind, ids) {
  const rows = await selectJson(
    connection,
    `SELECT json_group_array(json_array(${buildRecordSql(kind)}, isDirty, json(syncedCopy))) AS json
     FROM ${TABLE_NAMES[kind]} WHERE id IN ${JSON_ARRAY_VALUES}`,
    [JSON.stringify(ids)],
  );
  return new Map(
    rows.map(([record, isDirty, syncedCopy]) => [
      record.id,
      { record, isDirty: Boolean(isDirty), syncedCopy },
    ]),
  );
}

function selectMetadata({ id, updatedAt, deletedAt, purgedAt }) {
  return { id, updatedAt, deletedAt, purgedAt };
}

function removePurgedContent(row) {
  if (!row.record.purgedAt) return row;
  return {
    ...row,
    record: selectMetadata(row.record),
    syncedCopy: row.syncedCopy && selectMetadata(row.syncedCopy),
  };
}

async function insertRows(transaction, kind, rows) {
  const fields = getRecordFields(kind);
  const searchableFields = SEARCHABLE_FIELDS[kind];
  const columns = [
    ...fields,
    "isDirty",
    "syncedCopy",
    ...(searchableFields ? ["searchText"] : []),
  ];
  const values = rows
    .map(removePurgedContent)
    .map(({ record, isDirty, syncedCopy }) => [
      ...fields.map((field) => record[field]),
      isDirty,
      syncedCopy,
      searchableFields &&
        normalizeSearchText(
          searchableFields.map((field) => record[field]).join("\n"),
        ),
    ]);
  await transaction.runAsync(
    `INSERT OR REPLACE INTO ${TABLE_NAMES[kind]} (${columns.map((column) => `"${column}"`).join(", ")})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?)`,
    [JSON.stringify(values)],
  );
}

function getTombstoneIds(records) {
  return records.filter((record) => record.purgedAt).map((record) => record.id);
}

async function getAffectedTaskIds(transaction, kind, records) {
  if (kind === "task") return records.map((task) => task.id);
  if (kind === "week")
    return records.flatMap(
      (week) => week.snapshot?.tasks.map((task) => task.id) ?? [],
    );
  if (kind !== "step" && kind !== "taskTag") return [];

  // A tombstone has no taskId, so its parent is read from the row that it replaces.
  const tombstoneIds = getTombstoneIds(records);
  const replacedRows =
    tombstoneIds.length > 0
      ? await getRowsById(transaction, kind, tombstoneIds)
      : new Map();
  return records
    .map(
      (record) => record.taskId ?? replacedRows.get(record.id)?.record.taskId,
    )
    .filter(Boolean);
}

/** Stores complete `rows` as given and updates the derived data. User edits go through `writeRecords`. */
export async function storeRows(transaction, kind, rows) {
  if (rows.length === 0) return;
  const records = rows.map((row) => row.record);
  const taskIds = await getAffectedTaskIds(transaction, kind, records);

  await insertRows(transaction, kind, rows);
  if (kind === "task")
    await deleteTextDrafts(transaction, getTombstoneIds(records));
  if (kind === "week") await indexWeeks(transaction, records);
  if (kind === "week" || kind === "task")
    await updateDerivedTaskColumns(transaction, taskIds);

  const { changes } = transaction;
  changes.kinds.add(kind);
  taskIds.forEach((taskId) => changes.taskIds.add(taskId));
  changes.hasDirtyRows ||= rows.some((row) => row.isDirty);
}

function sanitizeValue(value) {
  if (Array.isArray(value)) return value.map(sanitizeValue);
  return typeof value === "string" ? removeUnstorableCharacters(value) : value;
}

function applyEdit(kind, previousRow, edit, now) {
  const previous = previousRow?.record;
  const record = {
    deletedAt: null,
    purgedAt: null,
    ...RECORD_DEFAULTS[kind],
    ...previous,
  };
  for (const field of Object.keys(edit))
    record[field] = sanitizeValue(edit[field]);
  record.updatedAt = Math.max(
    now,
    (previous?.updatedAt ?? 0) + 1,
    edit.updatedAt ?? 0,
  );

  return {
    record,
    isDirty: true,
    syncedCopy: previousRow?.isDirty ? previousRow.syncedCopy : previous,
  };
}

/**
 * The write path of every local change to a synced record. Each edit is an `id` with the fields
 * to set; a missing record is created. An edit that sets `purgedAt` leaves a tombstone, which
 * stays one until an edit sets `purgedAt: null`.
 */
export async function writeRecords(transaction, kind, edits) {
  if (edits.length === 0) return;
  const rowsById = await getRowsById(
    transaction,
    kind,
    edits.map((edit) => edit.id),
  );
  for (const edit of edits) {
    rowsById.set(
      edit.id,
      applyEdit(kind, rowsById.get(edit.id), edit, transaction.now),
    );
  }
  await storeRows(transaction, kind, [...rowsById.values()]);
}
