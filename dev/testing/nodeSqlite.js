import { Database } from "node-sqlite3-wasm";

/** Returns an in-memory SQLite database with the four expo-sqlite methods that the app calls. */
export function openNodeConnection() {
  const database = new Database(":memory:");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
  };
}
