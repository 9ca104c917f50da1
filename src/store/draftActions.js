import {
  EMPTY_DRAFT,
  deleteCapture,
  saveCapture,
  saveDraft,
} from "../db/captures";
import { classifyText } from "../domain/capture";
import { CaptureLimitError } from "../domain/capture/errors";
import { MAX_CAPTURE_PHOTOS } from "../domain/limits";
import { removeUnstorableCharacters } from "../domain/text";
import { createBaseContext } from "./captureContext";
import { abortSortJob, saveCaptureChanges } from "./captureStore";
import { saveChanges } from "./saveChanges";

const getCurrentDraft = (app) => app.stores.capture.getState().draft;

/** Unlike other state, the draft changes before the commit, so a failed write keeps the typed text. */
export function updateDraft(app, changes) {
  const draft = { ...getCurrentDraft(app), ...changes };
  app.stores.capture.setState({ draft });
  return saveChanges(app, (transaction) => saveDraft(transaction, draft));
}

export function appendLine(text, line) {
  if (line === "") return text;
  return text === "" || text.endsWith("\n") ? text + line : `${text}\n${line}`;
}

/** Stores the image at `uri` in the draft, in the position of `replacedPhotoId` if that is given. */
export async function addDraftPhoto(app, uri, replacedPhotoId) {
  const { createId, photoStorage } = app.services;
  const photoId = createId();
  await photoStorage.savePhoto(photoId, uri);

  const { photoIds } = getCurrentDraft(app);
  if (!replacedPhotoId) {
    await updateDraft(app, { photoIds: [...photoIds, photoId] });
  } else if (
    await updateDraft(app, {
      photoIds: photoIds.map((id) => (id === replacedPhotoId ? photoId : id)),
    })
  ) {
    await photoStorage.deletePhoto(replacedPhotoId);
  }
}

export async function removeDraftPhoto(app, photoId) {
  const photoIds = getCurrentDraft(app).photoIds.filter((id) => id !== photoId);
  if (await updateDraft(app, { photoIds }))
    await app.services.photoStorage.deletePhoto(photoId);
}

function createCapture({ services }, { text, photoIds, isDictated }) {
  const textKind = isDictated ? "voice" : "text";
  return {
    id: services.createId(),
    kind: photoIds.length > 0 ? "photo" : textKind,
    rawText: removeUnstorableCharacters(text),
    photoIds,
    createdAt: services.getCurrentTime(),
  };
}

/** Returns the error code that says why the draft cannot be sorted, or null. */
export function validateDraft(app) {
  const capture = createCapture(app, getCurrentDraft(app));
  if (capture.photoIds.length > MAX_CAPTURE_PHOTOS) return "too_many_photos";
  if (capture.kind !== "photo" && capture.rawText.trim() === "") return "empty";
  try {
    const { tasks, wins } = classifyText(
      capture.rawText,
      createBaseContext(app, capture),
    );
    return capture.kind !== "photo" && tasks.length + wins.length === 0
      ? "no_tasks"
      : null;
  } catch (error) {
    if (!(error instanceof CaptureLimitError)) throw error;
    return error.limitName === "length" ? "too_long" : "too_many_items";
  }
}

/**
 * Empties the draft and runs `operation(transaction, capture)` in the same transaction. Returns the
 * capture, or null after a failed write, which puts the draft back.
 */
export async function consumeDraft(app, operation) {
  const draft = getCurrentDraft(app);
  const capture = createCapture(app, draft);
  // Emptied before the first await, so that a second tap finds nothing to submit.
  app.stores.capture.setState({ draft: EMPTY_DRAFT });

  const isSaved = await saveCaptureChanges(app, async (transaction) => {
    await saveDraft(transaction, EMPTY_DRAFT);
    await operation(transaction, capture);
  });
  if (!isSaved) app.stores.capture.setState({ draft });
  return isSaved ? capture : null;
}

/** Turns the draft into a pending capture. */
export function submitDraft(app) {
  return consumeDraft(app, saveCapture);
}

/** Stops sorting `capture` and appends its text and photos to the draft. */
export async function returnCaptureToDraft(app, capture) {
  abortSortJob(app, capture.id);
  const { text, photoIds, isDictated } = getCurrentDraft(app);
  let draft;
  const isSaved = await saveCaptureChanges(app, async (transaction) => {
    if (!(await deleteCapture(transaction, capture.id))) return;
    draft = {
      text: appendLine(text, capture.rawText),
      photoIds: [...photoIds, ...capture.photoIds],
      isDictated: isDictated || capture.kind === "voice",
    };
    await saveDraft(transaction, draft);
  });
  if (isSaved && draft) app.stores.capture.setState({ draft });
  return isSaved;
}
