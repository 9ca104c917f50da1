import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { ZONE_LABELS } from "../domain/zones";
import {
  createNextOccurrence,
  getCompletionMessage,
  removeNextOccurrence,
} from "./recurrenceActions";
import { saveChanges } from "./saveChanges";
import { showUndoToast } from "./toastStore";

export function updateTask(app, taskId, changes) {
  return saveChanges(app, (transaction) =>
    writeRecords(transaction, "task", [{ id: taskId, ...changes }]),
  );
}

/** Applies `changes` and shows `message` with an Undo that restores the changed fields. */
export async function updateTaskWithUndo(app, task, changes, message) {
  const previousValues = Object.fromEntries(
    Object.keys(changes).map((field) => [field, task[field]]),
  );
  const isSaved = await updateTask(app, task.id, changes);
  if (isSaved)
    showUndoToast(app, message, () => updateTask(app, task.id, previousValues));
  return isSaved;
}

export function moveTask(app, task, zone) {
  return updateTaskWithUndo(
    app,
    task,
    { zone, unsorted: false },
    `Moved to ${ZONE_LABELS[zone].shortName}`,
  );
}

/** Completes or reopens a task inside `transaction`, together with its next occurrence. */
export async function writeTaskCompletion(app, transaction, taskId, isDone) {
  const task = await getTask(transaction, taskId);
  if (!task || task.isDone === isDone) return;

  if (isDone) {
    await writeRecords(transaction, "task", [
      { id: taskId, isDone, doneAt: transaction.now },
    ]);
    await createNextOccurrence(app, transaction, task);
  } else {
    await writeRecords(transaction, "task", [
      { id: taskId, isDone, doneAt: null, isWin: false },
    ]);
    await removeNextOccurrence(app, transaction, task);
  }
}

/** Completes or reopens a task, with haptic feedback and Undo. */
export async function setTaskDone(app, taskId, isDone) {
  const saveCompletion = (value) =>
    saveChanges(app, (transaction) =>
      writeTaskCompletion(app, transaction, taskId, value),
    );

  app.services.haptics.playImpact();
  const isSaved = await saveCompletion(isDone);
  if (isSaved) {
    showUndoToast(
      app,
      isDone ? getCompletionMessage(app, taskId) : "Reopened",
      () => saveCompletion(!isDone),
    );
  }
  return isSaved;
}
