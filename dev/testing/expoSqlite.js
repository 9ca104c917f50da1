import { Database } from "node-sqlite3-wasm";

/** The part of the expo-sqlite module that src/services/sqlite.js calls, on in-memory SQLite. */
export async function openDatabaseAsync() {
  const database = new Database(":memory:");
  return {
    execAsync: async (sql) => database.exec(sql),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        async executeAsync(parameters) {
          const rows = statement.all(parameters);
          return {
            ...database.get("SELECT changes() AS changes"),
            getAllAsync: async () => rows,
          };
        },
        finalizeAsync: async () => statement.finalize(),
      };
    },
  };
}
