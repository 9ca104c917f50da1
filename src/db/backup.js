import { METADATA_FIELDS, RECORD_KINDS } from "../domain/records";
import { writeRecords } from "./records";
import {
  TABLE_NAMES,
  buildFieldsSql,
  buildRecordSql,
  selectJson,
} from "./recordSql";

/** Returns every record except the tombstones, by kind and ordered by id. */
export async function getUnpurgedRecords(connection) {
  const records = {};
  for (const kind of RECORD_KINDS) {
    records[kind] = await selectJson(
      connection,
      `SELECT json_group_array(${buildRecordSql(kind)}) AS json
       FROM ${TABLE_NAMES[kind]} WHERE purgedAt IS NULL`,
    );
    // ORDER BY would copy every record into a temporary index.
    records[kind].sort((a, b) => (a.id < b.id ? -1 : 1));
  }
  return records;
}

/** Returns the metadata fields of every record of `kind`, by id. */
export async function getMetadataById(connection, kind) {
  const records = await selectJson(
    connection,
    `SELECT json_group_array(json_object(${buildFieldsSql(kind, METADATA_FIELDS)})) AS json
     FROM ${TABLE_NAMES[kind]}`,
  );
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the set of ids of the captures that are stored or have become tasks. */
export async function getKnownCaptureIds(connection) {
  const ids = await selectJson(
    connection,
    `SELECT json_group_array(id) AS json
     FROM (SELECT id FROM captures UNION SELECT sourceCaptureId FROM tasks)`,
  );
  return new Set(ids);
}

/**
 * Stores `records` as local writes that keep their own `updatedAt`, unless a local tombstone is newer.
 * With the current time, an old backup would beat later edits in the cloud and in a newer backup.
 */
export function writeRestoredRecords(transaction, kind, records) {
  return writeRecords({ ...transaction, now: 0 }, kind, records);
}
