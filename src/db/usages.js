/** Returns `{ feature, usedAt }` of each use at or after `startTime`. */
export function getUsagesSince(connection, startTime) {
  return connection.getAllAsync(
    "SELECT feature, usedAt FROM usages WHERE usedAt >= ? AND deletedAt IS NULL",
    [startTime],
  );
}
