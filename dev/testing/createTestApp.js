import { createApp } from "../../src/store/createApp";
import { createTestServices } from "./createTestServices";

const runningApps = new Set();

afterEach(() => {
  runningApps.forEach((app) => app.stop());
  runningApps.clear();
});

async function startApp(services) {
  const app = await createApp(services);
  runningApps.add(app);
  return app;
}

/** Returns an app on `createTestServices(options)` that stops after the test. */
export function createTestApp(options) {
  return startApp(createTestServices(options));
}

/** Stops `app` and returns a new one on the same database and services. */
export async function restartTestApp(app) {
  app.stop();
  runningApps.delete(app);
  await app.database.read(() => {});
  return startApp(app.services);
}

/** Returns the task view of `taskId` from the Board's store. */
export function getStoredTask(app, taskId) {
  return app.stores.board.getState().tasksById.get(taskId);
}

/** Returns the task views on the Board, in Later and in the Bin. */
export function getStoredTasks(app) {
  return [...app.stores.board.getState().tasksById.values()];
}

export function getStoredTags(app) {
  return [...app.stores.board.getState().tagsById.values()];
}
