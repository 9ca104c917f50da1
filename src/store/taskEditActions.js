import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { saveChanges } from "./saveChanges";

/** Stores `text` in `field`, as null if blank. Writes nothing if it is unchanged or the task is gone. */
export function saveTaskText(app, taskId, field, text) {
  const value = text.trim() || null;
  return saveChanges(app, async (transaction) => {
    const task = await getTask(transaction, taskId);
    if (task && task[field] !== value)
      await writeRecords(transaction, "task", [{ id: taskId, [field]: value }]);
  });
}
