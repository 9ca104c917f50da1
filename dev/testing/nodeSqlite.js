import { Database } from "node-sqlite3-wasm";

/** Returns a SQLite database with the four expo-sqlite methods that the app calls. */
export function openNodeConnection(path = ":memory:") {
  const database = new Database(path);
  // This SQLite build supports the app's write-ahead log only with exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
  };
}
