import { writePurgedTasks } from "../../src/db/bin";

/** Permanently deletes the unarchived tasks that came from a capture. */
export function purgeCapturedTasks({ database, stores }) {
  const taskIds = [...stores.board.getState().tasksById.values()]
    .filter((task) => task.sourceCaptureId)
    .map((task) => task.id);
  return database.write((transaction) =>
    writePurgedTasks(transaction, taskIds),
  );
}
