import { deleteCapture } from "../db/captures";
import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { findFirstOccupiedZone } from "../domain/board";
import {
  changesTask,
  createsTask,
  describeAddedItems,
  toTaskDraft,
} from "../domain/review";
import { getBoardTasks } from "./boardStore";
import { deleteCapturePhotos, saveCaptureChanges } from "./captureStore";
import { writeNewTasks } from "./newTasks";
import { writeNewSteps } from "./stepActions";
import { writeTaskCompletion } from "./taskActions";
import { showToast } from "./toastStore";

async function writeStepChanges(
  app,
  transaction,
  { matchedTaskId, steps, tickedStepIds },
) {
  if (steps.length === 0 && tickedStepIds.length === 0) return;
  const task = await getTask(transaction, matchedTaskId);
  await writeNewSteps(app, transaction, task, steps);
  await writeRecords(
    transaction,
    "step",
    tickedStepIds.map((id) => ({ id, isDone: true })),
  );
}

/** Applies the checked review `items` inside `transaction`, and returns the ids of the new tasks. */
export async function writeReviewItems(app, transaction, items, captureId) {
  const includedItems = items.filter((item) => !item.isExcluded);
  const taskEdits = includedItems
    .filter((item) => item.matchedTaskChanges)
    .map(({ matchedTaskId, matchedTaskChanges }) => ({
      id: matchedTaskId,
      ...matchedTaskChanges,
      ...(matchedTaskChanges.zone && { unsorted: false }),
    }));
  await writeRecords(transaction, "task", taskEdits);

  for (const item of includedItems.filter(changesTask)) {
    await writeStepChanges(app, transaction, item);
    if (item.action === "complete")
      await writeTaskCompletion(app, transaction, item.matchedTaskId, true);
  }
  return writeNewTasks(
    app,
    transaction,
    includedItems
      .filter(createsTask)
      .map((item) => toTaskDraft(item, captureId)),
  );
}

/** Marks the open tasks of `taskIds` as new on the Board, and selects the first zone that has one. */
export function revealTasks(app, taskIds) {
  const taskIdSet = new Set(taskIds);
  const addedTasks = getBoardTasks(app).filter((task) =>
    taskIdSet.has(task.id),
  );
  if (addedTasks.length === 0) return;
  app.stores.board.setState({
    addedTaskIds: new Set(
      addedTasks.filter((task) => !task.isDone).map((task) => task.id),
    ),
    filterTagId: null,
    selectedZone: findFirstOccupiedZone(addedTasks),
  });
}

/** Applies the review and deletes its capture in one transaction, so a second call adds nothing. */
export async function addReviewItems(app, capture, items) {
  let taskIds = [];
  const isSaved = await saveCaptureChanges(app, async (transaction) => {
    if (await deleteCapture(transaction, capture.id))
      taskIds = await writeReviewItems(app, transaction, items, capture.id);
  });
  if (!isSaved) return false;

  revealTasks(app, taskIds);
  showToast(app, describeAddedItems(items));
  app.services.haptics.playSuccess();
  await deleteCapturePhotos(app, capture);
  return true;
}
