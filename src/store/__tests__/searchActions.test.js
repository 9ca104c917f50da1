import { createTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { SOMEDAY } from "../../domain/deferral";
import { MAX_SEARCH_WORDS, parseSearchQuery } from "../../domain/search/query";
import { purgeTasks } from "../binActions";
import { readSearchResults } from "../searchActions";
import { setTaskTags } from "../taskTagActions";
import { wrapUpWeek } from "../wrapUpActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function runSearch(query, options) {
  return app.database.read((connection) =>
    readSearchResults(app, connection, {
      words: parseSearchQuery(query),
      lastLockedWeek: null,
      archivedLimit: 20,
      ...options,
    }),
  );
}

async function findTitles(query, options) {
  const { groups } = await runSearch(query, options);
  return Object.values(groups).flatMap((tasks) =>
    tasks.map((task) => task.title),
  );
}

async function archiveTasks(tasks) {
  await seedTasks(
    app,
    tasks.map((task) => ({ ...task, isDone: true })),
  );
  return wrapUpWeek(app);
}

test.each([
  ["part of the title", "tax"],
  ["the note", "blue"],
  ["a step", "receipts"],
  ["a tag", "finance"],
  ["words of several fields in any order", " receipts  FINANCE taxes blue "],
])("finds a task by %s", async (_, query) => {
  await seedTasks(app, [
    {
      title: "File taxes",
      note: "Blue folder",
      steps: ["Sort receipts"],
      tagNames: ["Finance"],
    },
    { title: "Buy milk" },
  ]);

  expect(await findTitles(query)).toEqual(["File taxes"]);
  expect(await findTitles(query, { archivedLimit: 0 })).toEqual(["File taxes"]);
});

test("searches no closed week with an archivedLimit of 0", async () => {
  await archiveTasks([{ title: "File taxes" }]);

  expect(await runSearch("taxes", { archivedLimit: 0 })).toMatchObject({
    archivedCount: 0,
    isComplete: false,
  });
});

test("a task must contain every word", async () => {
  await seedTasks(app, [{ title: "File taxes" }, { title: "Buy milk" }]);

  expect(await findTitles("taxes milk")).toEqual([]);
});

test.each([
  ["cafe", "Book the CAFÉ"],
  ["RÉSUMÉ", "Send resume"],
  ["lodz", "Train to Łódź"],
  ["ПОЧТА", "почта"],
  ["sam’s", "Sam's gift"],
  ["%", "Ask for 10% off"],
  ["_", "Rename user_id"],
  ["\\", "Clean C:\\temp"],
  ["ren\0t", "Pay rent"],
])("the query %j finds only %s", async (query, title) => {
  await seedTasks(app, [{ title }, { title: "Buy milk" }]);

  expect(await findTitles(query)).toEqual([title]);
});

test("a query of the maximum word count is searched", async () => {
  const note = Array.from(
    { length: MAX_SEARCH_WORDS },
    (_, index) => `word${index}`,
  ).join(" ");
  await seedTasks(app, [{ title: "Read", note }]);

  expect(await findTitles(note)).toEqual(["Read"]);
});

test("a deleted step does not match", async () => {
  await seedTasks(app, [
    { title: "File taxes", steps: [{ text: "Sort receipts", deletedAt: 1 }] },
  ]);

  expect(await findTitles("receipts")).toEqual([]);
});

test("a removed tag does not match", async () => {
  const [taskId] = await seedTasks(app, [
    { title: "File taxes", tagNames: ["Finance"] },
  ]);
  await setTaskTags(app, taskId, []);

  expect(await findTitles("finance")).toEqual([]);
});

test("a purged task does not match", async () => {
  const taskIds = await seedTasks(app, [
    { title: "File taxes", steps: ["Pay taxes"], deletedAt: 1 },
  ]);
  await purgeTasks(app, taskIds);

  expect(await findTitles("taxes")).toEqual([]);
});

test("results are grouped by location", async () => {
  await archiveTasks([{ title: "Call Ana" }]);
  await seedTasks(app, [
    { title: "Call Leo" },
    { title: "Call Maya", deferredUntil: SOMEDAY },
    { title: "Call Sam", deferredUntil: SOMEDAY, deletedAt: 1 },
  ]);

  const { groups } = await runSearch("call");

  expect(groups).toMatchObject({
    board: [{ title: "Call Leo" }],
    later: [{ title: "Call Maya" }],
    archive: [
      {
        title: "Call Ana",
        week: { startDate: "2027-01-11", endDate: "2027-01-17" },
      },
    ],
    bin: [{ title: "Call Sam" }],
  });
});

test("open tasks precede done ones", async () => {
  await seedTasks(app, [
    { title: "Call Ana", isDone: true },
    { title: "Call Leo" },
  ]);

  expect(await findTitles("call")).toEqual(["Call Leo", "Call Ana"]);
});

test("closed weeks give their most recent matches and the total count", async () => {
  await archiveTasks(
    [1, 3, 2].map((doneAt) => ({ title: `Call ${doneAt}`, doneAt })),
  );

  const results = await runSearch("call", { archivedLimit: 2 });

  expect(results).toMatchObject({
    groups: { archive: [{ title: "Call 3" }, { title: "Call 2" }] },
    archivedCount: 3,
  });
});

test("a locked week is neither listed nor counted", async () => {
  const lastLockedWeek = await archiveTasks([{ title: "Call Ana" }]);
  await archiveTasks([{ title: "Call Leo" }]);

  const results = await runSearch("call", { lastLockedWeek });

  expect(results).toMatchObject({
    groups: { archive: [{ title: "Call Leo" }] },
    archivedCount: 1,
  });
});
