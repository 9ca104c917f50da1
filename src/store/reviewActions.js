import { deleteCapture } from "../db/captures";
import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { findFirstOccupiedZone } from "../domain/board";
import { buildReview, classifyTask, classifyText } from "../domain/capture";
import {
  applyItemEdits,
  changesTask,
  createsTask,
  describeAddedItems,
  toTaskDraft,
} from "../domain/review";
import { formatCount } from "../domain/text";
import { Zone } from "../domain/zones";
import { getBoardTasks } from "./boardStore";
import { getCaptureContext, getMatchableTasks } from "./captureContext";
import { deleteCapturePhotos, saveCaptureChanges } from "./captureStore";
import { consumeDraft } from "./draftActions";
import { writeNewTasks } from "./newTasks";
import { saveChanges } from "./saveChanges";
import { writeNewSteps } from "./stepActions";
import { writeTaskCompletion } from "./taskActions";
import { showToast, showUndoToast } from "./toastStore";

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
async function writeItems(app, transaction, items, captureId) {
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

/** Marks `taskIds` as new on the Board, and selects the first zone that has one of them. */
function revealTasks(app, taskIds) {
  const addedTaskIds = new Set(taskIds);
  const addedTasks = getBoardTasks(app).filter((task) =>
    addedTaskIds.has(task.id),
  );
  if (addedTasks.length === 0) return;
  app.stores.board.setState({
    addedTaskIds,
    filterTagId: null,
    selectedZone: findFirstOccupiedZone(addedTasks),
  });
}

/** Applies the review and deletes its capture in one transaction, so a second call adds nothing. */
export async function addReviewItems(app, capture, items) {
  let taskIds = [];
  const isSaved = await saveCaptureChanges(app, async (transaction) => {
    if (await deleteCapture(transaction, capture.id))
      taskIds = await writeItems(app, transaction, items, capture.id);
  });
  if (!isSaved) return false;

  revealTasks(app, taskIds);
  showToast(app, describeAddedItems(items));
  app.services.haptics.playSuccess();
  await deleteCapturePhotos(app, capture);
  return true;
}

function markUnsorted(item) {
  return item.action === "add" && !item.isUrgent
    ? { ...item, zone: Zone.STRATEGIC, unsorted: true }
    : item;
}

/** Adds the draft's lines without a review. Only a line marked urgent gets its zone. */
export async function addDraftUnsorted(app) {
  let items;
  let taskIds;
  const isSaved = await consumeDraft(app, async (transaction, capture) => {
    const context = await getCaptureContext(app, transaction, capture);
    const review = buildReview(classifyText(capture.rawText, context), context);
    items = applyItemEdits(review.items, {}).map(markUnsorted);
    taskIds = await writeItems(app, transaction, items, capture.id);
  });
  if (!isSaved) return false;

  revealTasks(app, taskIds);
  const skippedCount = items.filter((item) => item.action === "skip").length;
  const hasSkippedSome = skippedCount > 0 && skippedCount < items.length;
  showToast(
    app,
    describeAddedItems(items) +
      (hasSkippedSome
        ? `. Skipped ${formatCount(skippedCount, "duplicate")}.`
        : ""),
  );
  return true;
}

/** Gives every open unsorted task on the Board its zone, on the device. */
export async function sortUnsortedTasks(app) {
  const unsortedIds = new Set(
    getBoardTasks(app)
      .filter((task) => task.unsorted && !task.isDone)
      .map((task) => task.id),
  );
  let previousValues;
  const isSaved = await saveChanges(app, async (transaction) => {
    const context = {
      tasks: await getMatchableTasks(app, transaction),
      capturedAt: new Date(transaction.now),
    };
    const tasks = context.tasks.filter((task) => unsortedIds.has(task.id));
    previousValues = tasks.map(({ id, zone }) => ({
      id,
      zone,
      unsorted: true,
    }));
    await writeRecords(
      transaction,
      "task",
      tasks.map((task) => ({
        id: task.id,
        zone: classifyTask(task, context).zone,
        unsorted: false,
      })),
    );
  });
  if (!isSaved || unsortedIds.size === 0) return;

  revealTasks(app, unsortedIds);
  showUndoToast(app, `Sorted ${formatCount(unsortedIds.size, "task")}`, () =>
    saveChanges(app, (transaction) =>
      writeRecords(transaction, "task", previousValues),
    ),
  );
}
