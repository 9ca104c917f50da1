import { TABLE_NAMES, buildRecordSql, selectJson } from "./recordSql";

const TASK_ID_COLUMNS = { task: "id", step: "taskId", taskTag: "taskId" };

/** Returns, by kind, the records that make up a task: deleted ones too, but no tombstones. */
export async function getTaskRecords(connection, taskId) {
  const records = {};
  for (const [kind, column] of Object.entries(TASK_ID_COLUMNS)) {
    records[kind] = await selectJson(
      connection,
      `SELECT json_group_array(${buildRecordSql(kind)}) AS json
       FROM ${TABLE_NAMES[kind]} WHERE ${column} = ? AND purgedAt IS NULL`,
      [taskId],
    );
  }
  return records;
}
