import { compareTags } from "../domain/tags";
import { buildRecordSql, selectJson } from "./recordSql";

/** Returns the active and retired tags, ordered by name. */
export async function getTags(connection) {
  const tags = await selectJson(
    connection,
    `SELECT json_group_array(${buildRecordSql("tag")}) AS json
     FROM tags WHERE deletedAt IS NULL AND purgedAt IS NULL`,
  );
  return tags.sort(compareTags);
}
