import {
  abortSortJob,
  findCapture,
  saveCaptureChanges,
  updateCapture,
  writeCaptureChanges,
} from "./captureStore";
import { classifyCapture } from "./classifyCapture";
import { addReconnectListener } from "./networkStore";
import { showToast } from "./toastStore";
import { writeUsage } from "./usageActions";

// A capture that fails with one of these stays pending and is sorted again without asking.
const TRANSIENT_ERROR_CODES = ["offline", "unreachable"];

function setSortJob(app, captureId, job) {
  app.stores.capture.setState(({ sortJobs }) => ({
    sortJobs: { ...sortJobs, [captureId]: job },
  }));
}

async function runSortJob(app, capture, options) {
  try {
    const result = await classifyCapture(app, capture, options);
    const review = { ...result, answers: {}, separateItemIds: [], edits: {} };
    await saveCaptureChanges(app, async (transaction) => {
      const isStored = await writeCaptureChanges(transaction, capture.id, {
        status: "review",
        error: null,
        review,
      });
      if (isStored && capture.kind === "photo")
        await writeUsage(app, transaction, "scan");
    });
  } catch (error) {
    if (options.signal.aborted) return;
    const status = TRANSIENT_ERROR_CODES.includes(error.code)
      ? "pending"
      : "failed";
    await updateCapture(app, capture.id, {
      status,
      error: error.code ?? error.name,
    });
  }
}

/** Sorts a stored capture, and returns whether it is now ready to review. */
export async function sortCapture(app, captureId, { isOnDevice = false } = {}) {
  const state = app.stores.capture.getState();
  const capture = findCapture(state, captureId);
  if (!capture || state.sortJobs[captureId]) return false;
  if (capture.status === "review") return true;

  const controller = new AbortController();
  const setUploadProgress = (uploadProgress) =>
    setSortJob(app, captureId, { controller, uploadProgress });
  setUploadProgress(0);
  await runSortJob(app, capture, {
    isTextPrivate:
      isOnDevice || app.stores.preferences.getState().alwaysSortOnDevice,
    signal: controller.signal,
    onUploadProgress: setUploadProgress,
  });
  setSortJob(app, captureId, undefined);
  return (
    findCapture(app.stores.capture.getState(), captureId)?.status === "review"
  );
}

async function sortPendingCaptures(app) {
  if (!app.stores.network.getState().isOnline) return;
  for (const { id, status } of app.stores.capture.getState().captures) {
    if (status === "pending" && (await sortCapture(app, id)))
      showToast(app, "Your capture is sorted. Review it in Capture.");
  }
}

/** Sorts pending captures at start, on reconnect, and at each tick of the clock store. */
export function startCaptureQueue(app) {
  const runQueue = () => sortPendingCaptures(app);
  const removeReconnectListener = addReconnectListener(app, runQueue);
  const removeClockListener = app.stores.clock.subscribe(runQueue);
  runQueue();
  return () => {
    removeReconnectListener();
    removeClockListener();
    app.stores.capture
      .getState()
      .captures.forEach((capture) => abortSortJob(app, capture.id));
  };
}
