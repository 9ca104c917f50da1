import { writeRecords } from "../db/records";
import { buildReview, classifyTask, classifyText } from "../domain/capture";
import { applyItemEdits, describeAddedItems } from "../domain/review";
import { formatCount } from "../domain/text";
import { Zone } from "../domain/zones";
import { getBoardTasks } from "./boardStore";
import { getCaptureContext, getMatchableTasks } from "./captureContext";
import { consumeDraft } from "./draftActions";
import { revealTasks, writeReviewItems } from "./reviewActions";
import { saveChanges } from "./saveChanges";
import { showToast, showUndoToast } from "./toastStore";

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
    taskIds = await writeReviewItems(app, transaction, items, capture.id);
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
