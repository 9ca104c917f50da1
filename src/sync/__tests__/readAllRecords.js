import { TABLE_NAMES, buildRecordSql, selectJson } from "../../db/recordSql";

/** Returns every synced record of `app` by kind, ordered by id. */
export function readAllRecords(app) {
  return app.database.read(async (connection) => {
    const records = {};
    for (const [kind, table] of Object.entries(TABLE_NAMES)) {
      records[kind] = await selectJson(
        connection,
        `SELECT json_group_array(${buildRecordSql(kind)} ORDER BY id) AS json FROM ${table}`,
      );
    }
    return records;
  });
}
