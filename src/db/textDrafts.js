import { JSON_ARRAY_VALUES } from "./recordSql";

/** Returns each draft as `{ taskId, field, text }`. */
export function getTextDrafts(connection) {
  return connection.getAllAsync("SELECT * FROM textDrafts", []);
}

/** An empty `text` deletes the draft. A missing or purged task gets none. */
export async function writeTextDraft(transaction, { taskId, field, text }) {
  if (text === "")
    await transaction.runAsync(
      "DELETE FROM textDrafts WHERE taskId = ? AND field = ?",
      [taskId, field],
    );
  else
    await transaction.runAsync(
      `INSERT OR REPLACE INTO textDrafts
       SELECT id, ?, ? FROM tasks WHERE id = ? AND purgedAt IS NULL`,
      [field, text, taskId],
    );
}

export async function deleteTextDrafts(transaction, taskIds) {
  if (taskIds.length === 0) return;
  await transaction.runAsync(
    `DELETE FROM textDrafts WHERE taskId IN ${JSON_ARRAY_VALUES}`,
    [JSON.stringify(taskIds)],
  );
}
