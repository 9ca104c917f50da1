import { updateTaskWithUndo } from "./taskActions";

export function deleteTask(app, task) {
  return updateTaskWithUndo(
    app,
    task,
    { deletedAt: app.services.getCurrentTime() },
    "Moved to the Bin",
  );
}

export async function purgeExpiredTasks() {}
