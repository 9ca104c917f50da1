import { ApiError } from "../api/httpClient";
import { requestClassification, uploadPhoto } from "../api/sorting";
import { classifyText } from "../domain/capture";
import { toDateString } from "../domain/dates";
import { selectActiveTags } from "../domain/tags";
import { getCaptureContext } from "./captureContext";
import { getRemainingUses } from "./usageActions";

// After these errors the text is sorted on the device without asking.
const FALLBACK_ERROR_CODES = ["ai_not_configured", "rate_limited"];

const UPLOAD_FAILURE_CODES = [
  "timeout",
  "unexpected_response",
  "internal_error",
  "database_unavailable",
];

const countItems = ({ tasks, wins }) => tasks.length + wins.length;

async function classifyOnDevice(app, capture) {
  const context = await app.database.read((connection) =>
    getCaptureContext(app, connection, capture),
  );
  return classifyText(capture.rawText, context);
}

function classifyOnServer({ services, stores }, capture, content, signal) {
  const tagNames = selectActiveTags([
    ...stores.board.getState().tagsById.values(),
  ]).map((tag) => tag.name);
  return requestClassification(
    services.httpClient,
    { ...content, tagNames, capturedOn: toDateString(capture.createdAt) },
    { signal },
  );
}

function assertOnline(app) {
  if (!app.stores.network.getState().isOnline)
    throw new ApiError("offline", "The device has no network connection");
}

async function uploadPhotos(
  { services },
  photoIds,
  { signal, onUploadProgress },
) {
  const mediaIds = [];
  try {
    for (const [index, photoId] of photoIds.entries()) {
      const onProgress = (share) =>
        onUploadProgress((index + share) / photoIds.length);
      const filePart = await services.photoStorage.getUploadPart(photoId);
      mediaIds.push(
        (
          await uploadPhoto(services.httpClient, filePart, {
            signal,
            onProgress,
          })
        ).mediaId,
      );
    }
  } catch (error) {
    throw UPLOAD_FAILURE_CODES.includes(error.code)
      ? new ApiError("upload_failed", error.message)
      : error;
  }
  onUploadProgress(1);
  return mediaIds;
}

async function classifyPhotoCapture(
  app,
  capture,
  { isTextPrivate, ...options },
) {
  if (getRemainingUses(app, "scan") <= 0)
    throw new ApiError("scan_limit", "No scan remains in this calendar week");
  assertOnline(app);
  const mediaIds = await uploadPhotos(app, capture.photoIds, options);
  const text = isTextPrivate ? null : capture.rawText;
  const classification = await classifyOnServer(
    app,
    capture,
    { text, mediaIds },
    options.signal,
  );
  if (!isTextPrivate) return classification;

  const { tasks, wins } = await classifyOnDevice(app, capture);
  const prefixId = (item) => ({ ...item, id: `typed-${item.id}` });
  return {
    ...classification,
    tasks: [...classification.tasks, ...tasks.map(prefixId)],
    wins: [...classification.wins, ...wins.map(prefixId)],
  };
}

/** Returns the server's Classification of the text, or null if the device should sort it instead. */
async function classifyTextOnServer(app, capture, signal) {
  assertOnline(app);
  try {
    const classification = await classifyOnServer(
      app,
      capture,
      { text: capture.rawText, mediaIds: [] },
      signal,
    );
    return countItems(classification) > 0 ? classification : null;
  } catch (error) {
    if (FALLBACK_ERROR_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Returns `{ classification, isSortedOnDevice }`. With `isTextPrivate` the text is not sent. */
export async function classifyCapture(app, capture, options) {
  if (capture.kind === "photo") {
    return {
      classification: await classifyPhotoCapture(app, capture, options),
      isSortedOnDevice: false,
    };
  }
  const serverClassification = options.isTextPrivate
    ? null
    : await classifyTextOnServer(app, capture, options.signal);
  return {
    classification:
      serverClassification ?? (await classifyOnDevice(app, capture)),
    isSortedOnDevice: serverClassification === null,
  };
}
