import { loadGeneratedAccount } from "../../../dev/sampleAccount";
import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getUnpurgedRecords } from "../../db/backup";
import { deleteTask, purgeTasks } from "../binActions";
import { setTaskDone, updateTask } from "../taskActions";
import { wrapUpWeek } from "../wrapUpActions";

const TASK = {
  title: "File taxes",
  steps: ["Sort receipts"],
  tagNames: ["Finance"],
};

const getBoardState = (app) => app.stores.board.getState();
const getWeekSummaries = (app) =>
  app.database.read((connection) =>
    connection.getAllAsync(
      "SELECT * FROM weekSummaries ORDER BY startDate",
      [],
    ),
  );

async function createAppWithTask(fields, options) {
  const app = await createTestApp(options);
  const [taskId] = await seedTasks(app, [{ ...TASK, ...fields }]);
  return { app, taskId };
}

test("an empty device gets the same Board and Log", async () => {
  const [source, target] = [await createTestApp(), await createTestApp()];
  await loadGeneratedAccount(source, { weekCount: 6, archivedTaskCount: 60 });

  await restoreBackupText(target, await exportBackupText(source));

  expect(getBoardState(target)).toEqual(getBoardState(source));
  expect(await getWeekSummaries(target)).toEqual(
    await getWeekSummaries(source),
  );
});

test("an edit made after the backup stays", async () => {
  const { app, taskId } = await createAppWithTask();
  const text = await exportBackupText(app);
  await updateTask(app, taskId, { title: "File VAT" });

  await restoreBackupText(app, text);

  expect(getStoredTask(app, taskId).title).toBe("File VAT");
});

test("a newer backup replaces what an older one restored", async () => {
  const { app: source, taskId } = await createAppWithTask();
  const target = await createTestApp({ currentTime: "2027-02-01T09:00" });
  await restoreBackupText(target, await exportBackupText(source));
  await updateTask(source, taskId, { title: "File VAT" });

  await restoreBackupText(target, await exportBackupText(source));

  expect(getStoredTask(target, taskId).title).toBe("File VAT");
});

test("a purged task returns with its steps and tags", async () => {
  const { app, taskId } = await createAppWithTask();
  const task = getStoredTask(app, taskId);
  const text = await exportBackupText(app);
  await deleteTask(app, task);
  await purgeTasks(app, [taskId]);

  await restoreBackupText(app, text);

  expect(getStoredTask(app, taskId)).toMatchObject({
    title: "File taxes",
    deletedAt: null,
    steps: [{ text: "Sort receipts" }],
    tagIds: task.tagIds,
  });
});

test("a task whose days in the Bin have run out is omitted with its children", async () => {
  const { app: source, taskId } = await createAppWithTask();
  await deleteTask(source, getStoredTask(source, taskId));
  const target = await createTestApp({ currentTime: "2027-01-19T09:00" });

  await restoreBackupText(target, await exportBackupText(source));

  expect(await target.database.read(getUnpurgedRecords)).toMatchObject({
    task: [],
    step: [],
    taskTag: [],
  });
});

test("two active tags with one name become one tag on both tasks", async () => {
  const { app: source } = await createAppWithTask();
  const { app: target } = await createAppWithTask({ tagNames: ["finance"] });

  await restoreBackupText(target, await exportBackupText(source));

  const { tasksById, tagsById } = getBoardState(target);
  const [tagId, ...otherTagIds] = tagsById.keys();
  expect(otherTagIds).toEqual([]);
  expect([...tasksById.values()].map((task) => task.tagIds)).toEqual([
    [tagId],
    [tagId],
  ]);
});

test("a second restore does not undo a tag merge", async () => {
  const { app: source } = await createAppWithTask();
  const { app: target } = await createAppWithTask();
  const text = await exportBackupText(source);
  await restoreBackupText(target, text);

  expect(await restoreBackupText(target, text)).toBe(false);
});

test("a backup from before a Wrap-Up leaves its tasks archived", async () => {
  const { app, taskId } = await createAppWithTask();
  const text = await exportBackupText(app);
  await setTaskDone(app, taskId, true);
  await wrapUpWeek(app);

  await restoreBackupText(app, text);

  expect(getStoredTask(app, taskId)).toBeUndefined();
});

test("a closed week is not replaced by a newer copy", async () => {
  const { app } = await createAppWithTask({ isDone: true });
  await wrapUpWeek(app);
  const file = JSON.parse(await exportBackupText(app));
  const [week] = file.records.week;
  week.updatedAt += 1;
  week.snapshot.tasks = [];

  await restoreBackupText(app, JSON.stringify(file));

  expect(await getWeekSummaries(app)).toMatchObject([{ doneCount: 1 }]);
});

test("the closed weeks of two histories are both kept", async () => {
  const { app: source } = await createAppWithTask();
  const { app: target } = await createAppWithTask(
    {},
    { currentTime: "2027-02-01T09:00" },
  );
  await wrapUpWeek(source);
  await wrapUpWeek(target);

  await restoreBackupText(target, await exportBackupText(source));

  expect(await getWeekSummaries(target)).toMatchObject([
    { startDate: "2027-01-11" },
    { startDate: "2027-02-01" },
  ]);
});

test("a failed write leaves no part of the backup", async () => {
  const { app: source } = await createAppWithTask();
  const target = await createTestApp();
  const expectedText = await exportBackupText(target);
  await target.database.write((transaction) =>
    transaction.execAsync(
      "CREATE TRIGGER failInsert BEFORE INSERT ON taskTags BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );

  const restoration = restoreBackupText(target, await exportBackupText(source));

  await expect(restoration).rejects.toThrow("disk full");
  expect(await exportBackupText(target)).toBe(expectedText);
});
