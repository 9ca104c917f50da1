import * as v from "valibot";
import {
  TABLE_NAMES,
  buildRecordSql,
  selectJson,
} from "../../../src/db/recordSql";
import { getRecentlyArchivedTasks } from "../../../src/db/tasks";
import { RECORD_SCHEMAS } from "../../../src/domain/backup/recordSchemas";
import { RECORD_KINDS } from "../../../src/domain/records";
import { isFlagged } from "../../../src/domain/tasks";
import { getBoardTasks, getCalendar } from "../../../src/store/boardStore";
import { createTestApp } from "../../testing/createTestApp";
import { loadGeneratedAccount, loadSampleAccount } from "..";

const SMALL_ACCOUNT = {
  weekCount: 12,
  archivedTaskCount: 200,
  openTaskCount: 30,
};

async function generateBoardTitles(seed) {
  const app = await createTestApp();
  await loadGeneratedAccount(app, { ...SMALL_ACCOUNT, seed });
  return getBoardTasks(app)
    .map((task) => task.title)
    .sort();
}

async function findInvalidRecords(app) {
  const invalidRecords = [];
  for (const kind of RECORD_KINDS) {
    const sql = `SELECT json_group_array(${buildRecordSql(kind)}) AS json FROM ${TABLE_NAMES[kind]}`;
    const records = await app.database.read((connection) =>
      selectJson(connection, sql),
    );
    invalidRecords.push(
      ...records.filter((record) => !v.is(RECORD_SCHEMAS[kind], record)),
    );
  }
  return invalidRecords;
}

test.each([
  ["the sample", loadSampleAccount],
  ["a generated", (app) => loadGeneratedAccount(app, SMALL_ACCOUNT)],
])("every record of %s account matches its schema", async (_, loadAccount) => {
  const app = await createTestApp();

  await loadAccount(app);

  expect(await findInvalidRecords(app)).toEqual([]);
});

test.each([
  ["2027-01-11T09:00", "2027-01-11"],
  ["2028-07-02T23:00", "2028-06-26"],
])(
  "the sample account loaded at %s is in its ninth week, from %s",
  async (currentTime, startDate) => {
    const app = await createTestApp({ currentTime });

    await loadSampleAccount(app);

    expect(getCalendar(app).openWeek).toMatchObject({
      sequenceNumber: 9,
      startDate,
    });
  },
);

test("the sample account's closed weeks flag one task", async () => {
  const app = await createTestApp();

  await loadSampleAccount(app);

  expect(getBoardTasks(app).filter(isFlagged)).toMatchObject([
    { title: "Write the pricing page", rolloverCount: 3 },
  ]);
});

test("a generated account has the requested task counts", async () => {
  const app = await createTestApp();

  await loadGeneratedAccount(app, SMALL_ACCOUNT);

  expect(getBoardTasks(app)).toHaveLength(30);
  expect(
    await app.database.read((connection) =>
      getRecentlyArchivedTasks(connection, 12),
    ),
  ).toHaveLength(200);
});

test("a generated account with weekCount 0 has only open tasks", async () => {
  const app = await createTestApp();

  await loadGeneratedAccount(app, { weekCount: 0, openTaskCount: 2000 });

  expect(getBoardTasks(app)).toHaveLength(2000);
  expect(getCalendar(app).openWeek.sequenceNumber).toBe(1);
});

test("the seed determines the generated content", async () => {
  const titles = await generateBoardTitles(7);

  expect(await generateBoardTitles(7)).toEqual(titles);
  expect(await generateBoardTitles(8)).not.toEqual(titles);
});
