/** Holds the database's queue. The returned function releases it, and resolves once it is empty. */
export function blockDatabase({ database }) {
  let releaseQueue;
  const released = new Promise((resolve) => (releaseQueue = resolve));
  database.read(() => released);
  return () => {
    releaseQueue();
    return database.read(() => {});
  };
}

/** While the database is read-only, every write fails. */
export function setDatabaseReadOnly({ database }, isReadOnly) {
  return database.read((connection) =>
    connection.execAsync(`PRAGMA query_only = ${isReadOnly}`),
  );
}
