import {
  MAX_CAPTURE_ITEMS,
  MAX_CAPTURE_LENGTH,
  MAX_CAPTURE_PHOTOS,
} from "./limits";

const RETRY_LATER = "Nothing is lost. Try again in a moment.";
const UNUSABLE_PHOTO = {
  title: "Couldn’t use this photo",
  message:
    "The file is damaged or too large. Edit this capture and take the photo again.",
};

/** By the code of an ApiError, or by one of the app's own codes. */
const ERROR_TEXTS = {
  offline: {
    title: "Saved for when you’re online",
    message: "It will be sorted as soon as you reconnect.",
  },
  unreachable: {
    title: "Can’t reach the server",
    message: "This is saved, and will be sorted as soon as the server answers.",
  },
  timeout: { title: "Sorting took too long", message: RETRY_LATER },
  ai_timeout: { title: "Sorting took too long", message: RETRY_LATER },
  ai_invalid_output: {
    title: "The AI’s answer made no sense",
    message: RETRY_LATER,
  },
  ai_refused: {
    title: "The AI declined to sort this",
    message: "Nothing is lost. Edit it, or try again.",
  },
  ai_not_configured: {
    title: "Scanning isn’t set up",
    message:
      "This server has no AI provider to read photos. Your page is saved, and typing or dictating still works.",
  },
  rate_limited: { title: "The server is busy", message: RETRY_LATER },
  unreadable: {
    title: "Couldn’t read this page",
    message:
      "Try again, or retake it flat and in good light, with the whole page in view.",
  },
  upload_failed: {
    title: "The upload didn’t finish",
    message: "Your photo is still here. Try again.",
  },
  corrupt_image: UNUSABLE_PHOTO,
  empty_file: UNUSABLE_PHOTO,
  image_too_large: UNUSABLE_PHOTO,
  payload_too_large: UNUSABLE_PHOTO,
  unsupported_image: UNUSABLE_PHOTO,
  scan_limit: {
    title: "No free scans left this week",
    message:
      "Your page is saved. Try again next week, or get Premium in Settings.",
  },
  empty: {
    title: "Nothing to sort yet",
    message: "Type, say or scan something first.",
  },
  no_tasks: {
    title: "No tasks found",
    message: "Couldn’t find a task in that. Try one thing on each line.",
  },
  too_long: {
    title: "That’s too much at once",
    message: `A capture can hold ${MAX_CAPTURE_LENGTH.toLocaleString()} characters. Sort it in smaller parts.`,
  },
  too_many_items: {
    title: "That’s too much at once",
    message: `A capture can hold ${MAX_CAPTURE_ITEMS} tasks. Sort it in smaller parts.`,
  },
  too_many_photos: {
    title: "That’s too much at once",
    message: `A capture can hold ${MAX_CAPTURE_PHOTOS} pages. Sort these first, or remove one.`,
  },
};

export function describeCaptureError(code) {
  return (
    ERROR_TEXTS[code] ?? { title: "Sorting didn’t work", message: RETRY_LATER }
  );
}

/** Returns `{ title, message }` for the state of a capture that is not being sorted. */
export function describeCaptureStatus({ status, error }) {
  if (status === "review")
    return {
      title: "Ready to review",
      message: "Check it, then add it to your board.",
    };
  if (!error)
    return {
      title: "Waiting to be sorted",
      message: "This is saved, and is next in line.",
    };
  return describeCaptureError(error);
}
