import { buildRecordSql, selectJson } from "./recordSql";

/** Returns the active and retired tags, ordered by name. */
export function getTags(connection) {
  return selectJson(
    connection,
    `SELECT json_group_array(${buildRecordSql("tag")} ORDER BY name COLLATE NOCASE) AS json
     FROM tags WHERE deletedAt IS NULL AND purgedAt IS NULL`,
  );
}
