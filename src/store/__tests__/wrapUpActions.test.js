import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast } from "../../../dev/testing/toasts";
import { writeRecords } from "../../db/records";
import { getClosedWeek, getLog } from "../../db/weeks";
import { deleteTask, purgeTasks } from "../binActions";
import { getBoardTasks, getCalendar } from "../boardStore";
import { updatePreferences } from "../preferencesStore";
import { setStepDone } from "../stepActions";
import { setTaskDone, updateTask } from "../taskActions";
import { wrapUpWeek } from "../wrapUpActions";

let app;
let openTaskId;

beforeEach(async () => {
  app = await createTestApp();
  [openTaskId] = await seedTasks(app, [
    {
      title: "Write the pricing page",
      note: "Ask Ana",
      tagNames: ["Launch"],
      steps: [{ text: "Outline", minutes: 20 }],
    },
    { title: "Pay rent", isDone: true, tagNames: ["Launch"] },
  ]);
});

const getOpenWeek = () => getCalendar(app).openWeek;
const getOpenTask = () => getStoredTask(app, openTaskId);

function updateTag(changes) {
  const [id] = getOpenTask().tagIds;
  return app.database.write((transaction) =>
    writeRecords(transaction, "tag", [{ id, ...changes }]),
  );
}

async function purgeOpenTask() {
  await deleteTask(app, getOpenTask());
  await purgeTasks(app, [openTaskId]);
}

function readHistory(weekId) {
  return app.database.read(async (connection) => ({
    log: await getLog(connection, 8),
    week: await getClosedWeek(connection, weekId),
  }));
}

test("archives the done tasks and rolls the open ones over", async () => {
  await wrapUpWeek(app);

  expect(getBoardTasks(await restartTestApp(app))).toMatchObject([
    { id: openTaskId, rolloverCount: 1 },
  ]);
});

test("rewrites no task", async () => {
  const { updatedAt } = getOpenTask();

  await wrapUpWeek(app);

  expect(getOpenTask().updatedAt).toBe(updatedAt);
});

test("stores a versioned snapshot with steps, notes and tags", async () => {
  const { snapshot } = await wrapUpWeek(app);

  expect(snapshot).toMatchObject({
    version: 1,
    tags: [{ name: "Launch", color: "#378ADD", kind: "project" }],
  });
  expect(snapshot.tasks.find((task) => task.id === openTaskId)).toMatchObject({
    note: "Ask Ana",
    rolloverCount: 0,
    steps: [{ text: "Outline", minutes: 20, isDone: false }],
  });
});

test("two concurrent calls close one week", async () => {
  const [, secondResult] = await Promise.all([
    wrapUpWeek(app, 1),
    wrapUpWeek(app, 1),
  ]);

  expect(secondResult).toBeNull();
  expect(getOpenWeek().sequenceNumber).toBe(2);
});

test("a failure after the week row is inserted leaves the week open", async () => {
  await app.database.read((connection) =>
    connection.execAsync(`
      CREATE TRIGGER failUpdate BEFORE UPDATE ON tasks
      BEGIN SELECT RAISE(ABORT, 'injected failure'); END`),
  );
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  const result = await wrapUpWeek(app);
  app = await restartTestApp(app);

  expect(result).toBeNull();
  expect(getOpenWeek().sequenceNumber).toBe(1);
  expect(getBoardTasks(app)).toHaveLength(2);
});

test("a second Wrap-Up on the same day does not advance the dates", async () => {
  await wrapUpWeek(app);

  await wrapUpWeek(app);

  expect(getOpenWeek()).toMatchObject({
    sequenceNumber: 3,
    startDate: "2027-01-18",
  });
});

test("one Wrap-Up after three weeks opens the current week with one rollover", async () => {
  app.services.setCurrentTime("2027-02-09T09:00");

  await wrapUpWeek(app);

  expect(getOpenWeek().startDate).toBe("2027-02-08");
  expect(getOpenTask().rolloverCount).toBe(1);
});

test.each([
  ["is still in Later", "2027-01-15T09:00"],
  ["returned after the week ended", "2027-01-19T09:00"],
])("a deferred task that %s does not roll over", async (_, time) => {
  await updateTask(app, openTaskId, { deferredUntil: "2027-01-18" });
  app.services.setCurrentTime(time);

  await wrapUpWeek(app);

  expect(getOpenTask().rolloverCount).toBe(0);
});

test("removes the Undo of a completion that it archives", async () => {
  await setTaskDone(app, openTaskId, true);

  await wrapUpWeek(app);

  expect(getToast(app)).toBeNull();
});

test.each([
  ["renaming a tag", () => updateTag({ name: "Release" })],
  ["recoloring a tag", () => updateTag({ color: "#D9649A" })],
  ["retiring a tag", () => updateTag({ retiredAt: 1 })],
  [
    "editing a rolled task",
    () =>
      updateTask(app, openTaskId, { title: "Rewrite it", note: null, zone: 1 }),
  ],
  [
    "completing a rolled task's step",
    () => setStepDone(app, getOpenTask().steps[0].id, true),
  ],
  ["purging a rolled task", purgeOpenTask],
  ["changing weekStartsOn", () => updatePreferences(app, { weekStartsOn: 0 })],
])("%s changes no closed week", async (_, applyChange) => {
  const week = await wrapUpWeek(app);
  const expected = await readHistory(week.id);

  await applyChange();

  expect(await readHistory(week.id)).toEqual(expected);
});
