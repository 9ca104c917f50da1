import { openNodeConnection } from "../../../dev/testing/nodeSqlite";
import { openDatabase } from "../openDatabase";
import { getRowsById, storeRows, writeRecords } from "../records";

const NOW = 1_800_000_000_000;

let database;

beforeEach(async () => {
  database = await openDatabase(openNodeConnection(), () => NOW);
});

function writeTask(fields) {
  return database.write((transaction) =>
    writeRecords(transaction, "task", [{ id: "task", ...fields }]),
  );
}

async function readRow() {
  const rowsById = await database.read((connection) =>
    getRowsById(connection, "task", ["task"]),
  );
  return rowsById.get("task");
}

async function markSynced() {
  const { record } = await readRow();
  await database.write((transaction) =>
    storeRows(transaction, "task", [{ record, isDirty: false }]),
  );
  return record;
}

test("marks a new record dirty with the current time", async () => {
  await writeTask({ title: "Buy milk" });

  expect(await readRow()).toMatchObject({
    record: { updatedAt: NOW },
    isDirty: true,
    syncedCopy: null,
  });
});

test("keeps the fields that an edit does not name", async () => {
  await writeTask({ title: "Buy milk" });

  await writeTask({ isDone: true });

  expect((await readRow()).record).toMatchObject({
    title: "Buy milk",
    isDone: true,
  });
});

test("advances updatedAt when the clock has not", async () => {
  await writeTask({ title: "Buy milk" });

  await writeTask({ zone: 1 });

  expect((await readRow()).record.updatedAt).toBe(NOW + 1);
});

test("keeps the clean record as the synced copy across several edits", async () => {
  await writeTask({ title: "Buy milk" });
  const record = await markSynced();

  await writeTask({ title: "Buy oat milk" });
  await writeTask({ zone: 1 });

  expect((await readRow()).syncedCopy).toEqual(record);
});

test("keeps no content in a tombstone, even after a later edit", async () => {
  await writeTask({ title: "Buy milk", deletedAt: 1, purgedAt: 2 });

  await writeTask({ note: "Late autosave" });

  expect((await readRow()).record).toEqual({
    id: "task",
    updatedAt: NOW + 1,
    deletedAt: 1,
    purgedAt: 2,
  });
});

test("keeps no content in the synced copy of a tombstone", async () => {
  await writeTask({ title: "Buy milk" });
  await markSynced();

  await writeTask({ deletedAt: 1, purgedAt: 2 });

  expect((await readRow()).syncedCopy).not.toHaveProperty("title");
});

test.each([
  "'); DROP TABLE tasks; --",
  '{"a": 1}',
  "007",
  "true",
  "买牛奶 🥛",
  "a\\u0041\n\t",
])("stores the title %j as text", async (title) => {
  await writeTask({ title });

  expect((await readRow()).record.title).toBe(title);
});

test("removes NUL characters and lone surrogates", async () => {
  await writeTask({ title: "Buy\0 milk\ud83e" });

  expect((await readRow()).record.title).toBe("Buy milk");
});
