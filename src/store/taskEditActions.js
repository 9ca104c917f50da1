import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { ZONE_LABELS, Zone } from "../domain/zones";
import { saveChanges } from "./saveChanges";
import { updateTaskWithUndo } from "./taskActions";

/** Stores `text` in `field`, as null if blank. Writes nothing if it is unchanged or the task is gone. */
export function saveTaskText(app, taskId, field, text) {
  const value = text.trim() || null;
  return saveChanges(app, async (transaction) => {
    const task = await getTask(transaction, taskId);
    if (task && task[field] !== value)
      await writeRecords(transaction, "task", [{ id: taskId, [field]: value }]);
  });
}

/** Delegates `task` and moves it to Demands. For a task that is delegated, only the name changes. */
export function delegateTask(app, task, name) {
  if (task.delegatedTo) return saveTaskText(app, task.id, "delegatedTo", name);
  const delegatedTo = name.trim();
  return updateTaskWithUndo(
    app,
    task,
    { delegatedTo, zone: Zone.DEMANDS, unsorted: false },
    `With ${delegatedTo} now, in ${ZONE_LABELS[Zone.DEMANDS].shortName}`,
  );
}

export function clearDelegate(app, task) {
  return updateTaskWithUndo(
    app,
    task,
    { delegatedTo: null },
    "It’s yours again",
  );
}
