/** Until this checkpoint, deleted content stays in the database file and in its write-ahead log. */
export function truncateWriteAheadLog(database) {
  // A checkpoint cannot run inside a transaction.
  return database.read((connection) =>
    connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)"),
  );
}
