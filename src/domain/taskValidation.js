import {
  MAX_DELEGATE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
} from "./limits";
import { isBlank } from "./text";

// Each function returns the message that says why its text cannot be saved, or undefined if it can.

function validateLength(text, subject, maxLength) {
  const excessLength = text.trim().length - maxLength;
  if (excessLength <= 0) return undefined;
  return `${subject} can have up to ${maxLength.toLocaleString()} characters. Shorten it by ${excessLength.toLocaleString()}.`;
}

export function validateTitle(text) {
  if (isBlank(text)) return "Give the task a title.";
  return validateLength(text, "A title", MAX_TITLE_LENGTH);
}

export function validateNote(text) {
  return validateLength(text, "A note", MAX_NOTE_LENGTH);
}

export function validateDelegateName(text) {
  if (isBlank(text)) return "Say who is taking it on.";
  return validateLength(text, "A name", MAX_DELEGATE_LENGTH);
}

export function validateStepText(text) {
  if (isBlank(text)) return "Say what the step is, or delete it.";
  return validateLength(text, "A step", MAX_STEP_LENGTH);
}

export function validateChangeDescription(text) {
  if (isBlank(text)) return "Say what changed, in a few words.";
  return validateLength(text, "This", MAX_NOTE_LENGTH);
}
