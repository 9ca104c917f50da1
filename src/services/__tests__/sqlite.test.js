import { openConnection, preopenConnection } from "../sqlite";

jest.mock("expo-sqlite", () => require("../../../dev/testing/expoSqlite"));

const INSERT_SQL = "INSERT INTO items VALUES (?)";
const SELECT_SQL = "SELECT id FROM items WHERE id >= ?";

let connection;

beforeEach(async () => {
  connection = await openConnection();
  await connection.execAsync("CREATE TABLE items (id INTEGER PRIMARY KEY)");
  await connection.runAsync(INSERT_SQL, [1]);
});

test("a reused statement takes its new parameters", async () => {
  await connection.runAsync(INSERT_SQL, [2]);

  expect(await connection.getAllAsync(SELECT_SQL, [1])).toEqual([
    { id: 1 },
    { id: 2 },
  ]);
});

test("getFirstAsync returns null without a row", async () => {
  expect(await connection.getFirstAsync(SELECT_SQL, [2])).toBeNull();
});

test("a statement runs again after it has failed", async () => {
  await expect(connection.runAsync(INSERT_SQL, [1])).rejects.toThrow("UNIQUE");

  expect(await connection.runAsync(INSERT_SQL, [2])).toEqual({ changes: 1 });
});

test("a preopened connection is returned only once", async () => {
  const openNextConnection = preopenConnection();

  expect(await openNextConnection()).not.toBe(await openNextConnection());
});
