import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { deleteTask, purgeTasks } from "../binActions";
import { getTextDraft, setTextDraft } from "../textDraftStore";

let app;
let taskId;

beforeEach(async () => {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [{ title: "Report" }]);
});

const getDraftAfterRestart = async () =>
  getTextDraft(await restartTestApp(app), taskId, "note");

test("a draft survives a restart", async () => {
  await setTextDraft(app, taskId, "note", "Call the accountant");

  expect(await getDraftAfterRestart()).toBe("Call the accountant");
});

test("a cleared draft does not return after a restart", async () => {
  await setTextDraft(app, taskId, "note", "Call the accountant");

  await setTextDraft(app, taskId, "note", "");

  expect(await getDraftAfterRestart()).toBe("");
});

test("a draft keeps the text after a NUL character", async () => {
  await setTextDraft(app, taskId, "note", "Call\0 Sam");

  expect(await getDraftAfterRestart()).toBe("Call Sam");
});

test("a draft of a purged task is not stored", async () => {
  await deleteTask(app, getStoredTask(app, taskId));
  await purgeTasks(app, [taskId]);

  await setTextDraft(app, taskId, "note", "Call the accountant");

  expect(await getDraftAfterRestart()).toBe("");
});
