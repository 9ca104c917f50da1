import { MAX_CAPTURE_ITEMS, MAX_CAPTURE_LENGTH } from "../limits";
import { CaptureLimitError } from "./errors";

export function assertCaptureLength(text) {
  if (text.length > MAX_CAPTURE_LENGTH)
    throw new CaptureLimitError("length", text.length, MAX_CAPTURE_LENGTH);
}

export function assertItemCount(items) {
  if (items.length > MAX_CAPTURE_ITEMS)
    throw new CaptureLimitError("items", items.length, MAX_CAPTURE_ITEMS);
}
