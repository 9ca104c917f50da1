import { createStore } from "zustand/vanilla";
import {
  EMPTY_DRAFT,
  deleteCapture,
  getCaptures,
  getDraft,
  saveCapture,
} from "../db/captures";
import { saveChanges } from "./saveChanges";

export function createCaptureStore() {
  return createStore(() => ({
    draft: EMPTY_DRAFT,
    captures: [],
    // By capture id, `{ controller, uploadProgress }` while the capture is being sorted.
    sortJobs: {},
  }));
}

export async function loadCaptures({ database, stores }) {
  await database.read(async (connection) => {
    stores.capture.setState({
      draft: await getDraft(connection),
      captures: await getCaptures(connection),
    });
  });
}

export function findCapture({ captures }, captureId) {
  return captures.find((capture) => capture.id === captureId);
}

/** Runs `operation` like `saveChanges`, and then mirrors the captures table in the store. */
export async function saveCaptureChanges(app, operation) {
  let captures;
  const isSaved = await saveChanges(app, async (transaction) => {
    await operation(transaction);
    captures = await getCaptures(transaction);
  });
  if (isSaved) app.stores.capture.setState({ captures });
  return isSaved;
}

/** Returns false, and writes nothing, if the capture was added or discarded meanwhile. */
export async function writeCaptureChanges(transaction, captureId, changes) {
  const capture = findCapture(
    { captures: await getCaptures(transaction) },
    captureId,
  );
  if (capture) await saveCapture(transaction, { ...capture, ...changes });
  return Boolean(capture);
}

export function updateCapture(app, captureId, changes) {
  return saveCaptureChanges(app, (transaction) =>
    writeCaptureChanges(transaction, captureId, changes),
  );
}

export function abortSortJob(app, captureId) {
  app.stores.capture.getState().sortJobs[captureId]?.controller.abort();
}

export function deleteCapturePhotos(app, capture) {
  return Promise.all(
    capture.photoIds.map((photoId) =>
      app.services.photoStorage.deletePhoto(photoId),
    ),
  );
}

export async function discardCapture(app, capture) {
  abortSortJob(app, capture.id);
  const isSaved = await saveCaptureChanges(app, (transaction) =>
    deleteCapture(transaction, capture.id),
  );
  if (isSaved) await deleteCapturePhotos(app, capture);
  return isSaved;
}
