import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { setDatabaseReadOnly } from "../../../dev/testing/databaseFaults";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast, pressUndo } from "../../../dev/testing/toasts";
import { Zone } from "../../domain/zones";
import { moveTask, setTaskDone, updateTask } from "../taskActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test("a completed task is still done after a restart", async () => {
  const [taskId] = await seedTasks(app, [{ title: "Buy milk" }]);

  await setTaskDone(app, taskId, true);

  expect(getStoredTask(await restartTestApp(app), taskId).isDone).toBe(true);
});

test("completing a task keeps the identity of the other tasks", async () => {
  const [taskId, otherTaskId] = await seedTasks(app, [
    { title: "Buy milk" },
    { title: "Wash car" },
  ]);
  const otherTask = getStoredTask(app, otherTaskId);

  await setTaskDone(app, taskId, true);

  expect(getStoredTask(app, otherTaskId)).toBe(otherTask);
});

test("moving a task removes its unsorted mark", async () => {
  const [taskId] = await seedTasks(app, [
    { title: "Buy milk", unsorted: true },
  ]);

  await moveTask(app, getStoredTask(app, taskId), Zone.DEMANDS);

  expect(getStoredTask(app, taskId)).toMatchObject({
    zone: Zone.DEMANDS,
    unsorted: false,
  });
});

test("Undo of a move keeps a later edit of another field", async () => {
  const [taskId] = await seedTasks(app, [
    { title: "Buy milk", zone: Zone.CRITICAL },
  ]);
  await moveTask(app, getStoredTask(app, taskId), Zone.DEMANDS);
  await updateTask(app, taskId, { title: "Buy oat milk" });

  await pressUndo(app);

  expect(getStoredTask(app, taskId)).toMatchObject({
    zone: Zone.CRITICAL,
    title: "Buy oat milk",
  });
});

test("a failed write shows an error", async () => {
  const [taskId] = await seedTasks(app, [{ title: "Buy milk" }]);
  await setDatabaseReadOnly(app, true);
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  await updateTask(app, taskId, { title: "Buy oat milk" });

  expect(getToast(app).message).toMatch("Couldn’t save");
});
