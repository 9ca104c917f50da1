import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { pressUndo } from "../../../dev/testing/toasts";
import { Zone } from "../../domain/zones";
import { delegateTask, saveTaskText } from "../taskEditActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function seedTask(fields) {
  const [taskId] = await seedTasks(app, [
    { title: "Report", zone: Zone.CRITICAL, ...fields },
  ]);
  return getStoredTask(app, taskId);
}

test("a blank note is stored as null", async () => {
  const task = await seedTask({ note: "Page 3" });

  await saveTaskText(app, task.id, "note", " \n");

  expect(getStoredTask(app, task.id).note).toBeNull();
});

test("unchanged text is not written", async () => {
  const task = await seedTask();

  await saveTaskText(app, task.id, "title", "Report ");

  expect(getStoredTask(app, task.id)).toBe(task);
});

test("text for a missing task creates no task", async () => {
  await saveTaskText(app, "missing", "note", "Page 3");

  expect(getStoredTask(app, "missing")).toBeUndefined();
});

test("Undo of a delegation restores the zone and removes the name", async () => {
  const task = await seedTask();
  await delegateTask(app, task, "Priya");

  await pressUndo(app);

  expect(getStoredTask(app, task.id)).toMatchObject({
    zone: Zone.CRITICAL,
    delegatedTo: null,
  });
});

test("changing the delegate keeps the zone", async () => {
  const task = await seedTask({ delegatedTo: "Priya" });

  await delegateTask(app, task, " Sam ");

  expect(getStoredTask(app, task.id)).toMatchObject({
    zone: Zone.CRITICAL,
    delegatedTo: "Sam",
  });
});
