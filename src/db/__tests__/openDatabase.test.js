import { openNodeConnection } from "../../../dev/testing/nodeSqlite";
import { getValue, setValue } from "../keyValues";
import { MIGRATIONS } from "../migrations";
import { openDatabase } from "../openDatabase";
import { getUnarchivedTasks } from "../tasks";
import { getTextDrafts } from "../textDrafts";

const readCounter = (database) =>
  database.read((connection) => getValue(connection, "counter"));

async function incrementCounter(transaction) {
  await setValue(
    transaction,
    "counter",
    (await getValue(transaction, "counter")) + 1,
  );
}

async function incrementCounterAndFail(transaction) {
  await incrementCounter(transaction);
  throw new Error("Simulated failure");
}

test("keeps the data of a database that is opened again", async () => {
  const connection = openNodeConnection();
  await (await openDatabase(connection, Date.now)).write(incrementCounter);

  const database = await openDatabase(connection, Date.now);

  expect(await readCounter(database)).toBe(1);
});

describe("a database of version 1", () => {
  async function openVersion1Database() {
    const connection = openNodeConnection();
    await connection.execAsync(`${MIGRATIONS[0]}
      INSERT INTO tasks (id, updatedAt, isDirty, title) VALUES ('task', 1, 1, 'File taxes');
      PRAGMA user_version = 1;`);
    return openDatabase(connection, Date.now);
  }

  test("keeps its tasks", async () => {
    const database = await openVersion1Database();

    expect(await database.read(getUnarchivedTasks)).toMatchObject([
      { title: "File taxes" },
    ]);
  });

  test("gains the table of text drafts", async () => {
    const database = await openVersion1Database();

    expect(await database.read(getTextDrafts)).toEqual([]);
  });
});

test("refuses a database of a newer version", async () => {
  const connection = openNodeConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(connection, Date.now)).rejects.toThrow(
    "exceeds the supported version",
  );
});

test("rolls back only the failed one of overlapping transactions", async () => {
  const database = await openDatabase(openNodeConnection(), Date.now);

  await Promise.allSettled(
    [incrementCounter, incrementCounterAndFail, incrementCounter].map(
      database.write,
    ),
  );

  expect(await readCounter(database)).toBe(2);
});

test("calls no commit listener for a failed transaction", async () => {
  const database = await openDatabase(openNodeConnection(), Date.now);
  const listener = jest.fn();
  database.addCommitListener(listener);

  await Promise.allSettled([database.write(incrementCounterAndFail)]);

  expect(listener).not.toHaveBeenCalled();
});
