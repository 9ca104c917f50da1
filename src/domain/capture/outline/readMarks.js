import { trimSeparators } from "../strings";
import {
  BOLD,
  COMBINING_STROKES,
  CREATION_DATE,
  DONE_MARKS,
  DUE_ATTRIBUTE,
  INLINE_TAG,
  LEADING_BULLETS,
  LOWER_PRIORITY,
  STRIKETHROUGH,
  URGENT_NAME,
  URGENT_SYMBOL_MARKS,
  URGENT_WORD_MARK,
} from "./markPatterns";

/** Returns `text` without its leading bullets, numbering and empty checkboxes, except `*`. */
export function removeBullet(text) {
  return text.replace(LEADING_BULLETS, "");
}

export function removeBold(text) {
  return text.replace(BOLD, "$1$2");
}

function removeMarks(text, patterns) {
  return patterns.reduce((remainder, pattern) => {
    const replaced = remainder.replace(pattern, " ");
    return replaced === remainder
      ? remainder
      : removeBullet(replaced.replace(/ {2,}/g, " ").trim());
  }, text);
}

/** A struck part shorter than half the line is a correction, and stays as written. */
function removeStrikethrough(text) {
  return text
    .replace(COMBINING_STROKES, "")
    .replace(STRIKETHROUGH, (match, double, single) =>
      match.length * 2 > text.length ? (double ?? single) : match,
    );
}

/**
 * Returns `{ text, isDone, isUrgent }`, with the done and urgent marks removed from `text`.
 * The caller removes a `*` that is a bullet.
 */
export function readMarks(markedText) {
  const urgentMarks = URGENT_NAME.test(markedText)
    ? URGENT_SYMBOL_MARKS
    : [...URGENT_SYMBOL_MARKS, URGENT_WORD_MARK];
  const marks = { text: markedText, isDone: false, isUrgent: false };
  // The second pass reads a leading mark that another one preceded: "★ [x] call Sam".
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    const openText = removeStrikethrough(removeMarks(marks.text, DONE_MARKS));
    const plainText = removeMarks(openText, urgentMarks);
    if (plainText === marks.text) break;
    marks.isDone ||= openText !== marks.text;
    marks.isUrgent ||= plainText !== openText;
    marks.text = trimSeparators(removeBullet(plainText));
  }
  return marks;
}

/** Returns `{ text, tagNames }` after reading the attributes of todo.txt, TaskPaper and hashtags. */
export function readAttributes(attributedText) {
  const text = attributedText
    .replace(LOWER_PRIORITY, "")
    .replace(CREATION_DATE, "")
    .replace(DUE_ATTRIBUTE, "due $1");
  const untaggedText = text.replace(INLINE_TAG, "").trim();
  if (!untaggedText) return { text, tagNames: [] };
  return {
    text: untaggedText,
    tagNames: [...text.matchAll(INLINE_TAG)].map(([, name]) => name),
  };
}
