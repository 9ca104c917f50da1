/** Returns the JSON value stored under `key`, or null. These values are local and never synced. */
export async function getValue(connection, key) {
  const row = await connection.getFirstAsync(
    "SELECT value FROM keyValues WHERE key = ?",
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function setValue(transaction, key, value) {
  await transaction.runAsync("INSERT OR REPLACE INTO keyValues VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}
