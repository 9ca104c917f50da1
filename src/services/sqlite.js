import { openDatabaseAsync } from "expo-sqlite";

/**
 * Returns the four methods of expo-sqlite that the app calls. Unlike the library's own, they prepare
 * each statement once, which saves two native calls per query. Calls must not overlap.
 */
export async function openConnection() {
  // Android closes a cached connection when an earlier handle to it is garbage collected, as
  // happens after the error boundary restarts the app.
  const database = await openDatabaseAsync("quadrille.db", {
    useNewConnection: true,
  });
  const statementsBySql = new Map();

  async function executeStatement(sql, parameters, readResult) {
    if (!statementsBySql.has(sql))
      statementsBySql.set(sql, await database.prepareAsync(sql));
    const statement = statementsBySql.get(sql);
    try {
      return await readResult(await statement.executeAsync(parameters));
    } catch (error) {
      // SQLite reports a statement's error again when it is reset or finalized.
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  // Reading every row ends the statement; an unfinished one would block a checkpoint.
  const getAllAsync = (sql, parameters = []) =>
    executeStatement(sql, parameters, (result) => result.getAllAsync());

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters = []) =>
      executeStatement(sql, parameters, ({ changes }) => ({ changes })),
    getAllAsync,
    getFirstAsync: async (sql, parameters) =>
      (await getAllAsync(sql, parameters))[0] ?? null,
  };
}

/** Returns an `openConnection` whose first connection starts opening now, while the UI modules load. */
export function preopenConnection() {
  const connections = [openConnection()];
  // The caller that takes the connection receives its error.
  connections[0].catch(() => {});
  return () => connections.pop() ?? openConnection();
}
