import { MIGRATIONS } from "./migrations";

// The 32 MB page cache holds the tables that a search of five years scans.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

async function runInTransaction(connection, operation) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function applyMigrations(connection) {
  const { user_version: version } = await connection.getFirstAsync(
    "PRAGMA user_version",
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      `user_version=${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(
        `${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`,
      ),
    );
  }
}

function createTransaction(connection, now) {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, parameters = []) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters = []) =>
      connection.getFirstAsync(sql, parameters),
    now,
    changes: { kinds: new Set(), taskIds: new Set(), hasDirtyRows: false },
  };
}

/**
 * Migrates `connection` and puts all access to it in one queue, because statements of overlapping
 * transactions on one connection would interleave.
 *
 * A callback must use its argument: awaiting `read` or `write` inside one deadlocks the queue.
 */
export async function openDatabase(connection, getCurrentTime) {
  await connection.execAsync(CONNECTION_PRAGMAS);
  await applyMigrations(connection);

  const commitListeners = new Set();
  let queueTail = Promise.resolve();

  function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    read: (query) => enqueueOperation(() => query(connection)),

    write: (operation) =>
      enqueueOperation(async () => {
        const transaction = createTransaction(connection, getCurrentTime());
        const result = await runInTransaction(connection, () =>
          operation(transaction),
        );
        for (const listener of [...commitListeners]) {
          await listener(transaction.changes, connection);
        }
        return result;
      }),

    /** Awaits `listener(changes, connection)` after each commit. Returns the remove function. */
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },
  };
}
