import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getTaskTags } from "../../domain/tags";
import { setTaskTags } from "../taskTagActions";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const getStoredTags = (taskId) =>
  getTaskTags(getStoredTask(app, taskId), app.stores.board.getState().tagsById);

test("replaces the tags of a task", async () => {
  const [taskId] = await seedTasks(app, [
    { title: "Book venue", tagNames: ["Home", "Launch"] },
  ]);

  await setTaskTags(app, taskId, ["Launch", "Finance"]);

  expect(getStoredTags(taskId).map((tag) => tag.name)).toEqual([
    "Finance",
    "Launch",
  ]);
});

test("reuses an active tag whose name differs only in case", async () => {
  const [taggedId, taskId] = await seedTasks(app, [
    { title: "Book venue", tagNames: ["Launch"] },
    { title: "Record demo" },
  ]);

  await setTaskTags(app, taskId, ["LAUNCH"]);

  expect(getStoredTags(taskId)).toEqual(getStoredTags(taggedId));
});

test("gives each new tag its own color", async () => {
  const [taskId] = await seedTasks(app, [{ title: "Book venue" }]);

  await setTaskTags(app, taskId, ["Launch", "Finance", "Home"]);

  expect(new Set(getStoredTags(taskId).map((tag) => tag.color)).size).toBe(3);
});
