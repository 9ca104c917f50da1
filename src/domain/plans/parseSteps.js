import { removeBold, removeBullet } from "../capture/outline/readMarks";
import { trimSeparators } from "../capture/strings";
import { MAX_STEPS_PER_TASK } from "../limits";
import { validateStepText } from "../taskValidation";
import { collapseWhitespace, splitLines } from "../text";
import { isValidEstimate, parseMinutes } from "./minutes";

const ASTERISK_BULLET = /^\* /;
const DONE_MARK = /^(?:\[x\]|[✓✔✅☑]\ufe0f?) ?/i;

// A number among the last five words, which is the length of "1 hour and 30 minutes".
const ESTIMATE_START = /(?<=^| )[([]?~?\d(?=\S*(?: \S+){0,4}$)/g;
const BRACKETS = /^[([]|[)\]]$/g;
// "400m", "12" and "1:30" can be a distance, a count and a time of day.
const UNAMBIGUOUS_UNIT = /min|h/i;
const ENDING_SEPARATOR = /[-–—,:·|] $/;
const ENDING_PREPOSITION =
  /\b(?:for|in|at|by|to|of|on|every|after|before|until|within|than|under|over|about|around|from|wait) $/i;

/** Returns `{ text, minutes }`, with an estimate that ends `line` moved to `minutes`. */
function extractEstimate(line) {
  for (const { index } of line.matchAll(ESTIMATE_START)) {
    const [head, tail] = [line.slice(0, index), line.slice(index)];
    const estimate = tail.replace(BRACKETS, "");
    const minutes = parseMinutes(estimate);
    if (minutes === null) continue;

    const isSetApart = estimate !== tail || ENDING_SEPARATOR.test(head);
    const isEstimate = isSetApart
      ? /[mh]/i.test(estimate)
      : UNAMBIGUOUS_UNIT.test(estimate) && !ENDING_PREPOSITION.test(head);
    const text = trimSeparators(head);
    if (isEstimate && isValidEstimate(minutes) && text)
      return { text, minutes };
    break;
  }
  return { text: line, minutes: null };
}

function parseStep(line) {
  const markedText = removeBullet(
    removeBold(collapseWhitespace(line)).replace(ASTERISK_BULLET, ""),
  );
  return {
    ...extractEstimate(markedText.replace(DONE_MARK, "")),
    isDone: DONE_MARK.test(markedText),
  };
}

/** Returns `{ text, minutes, isDone }` for each non-empty line of typed or pasted `text`. */
export function parseSteps(text) {
  return splitLines(text)
    .map(parseStep)
    .filter((step) => step.text !== "");
}

/** Returns the message that says why `steps` cannot join `existingCount` steps, or undefined. */
export function validateNewSteps(steps, existingCount) {
  const remainingCount = Math.max(0, MAX_STEPS_PER_TASK - existingCount);
  if (steps.length > remainingCount) {
    const advice =
      remainingCount > 0
        ? `There’s room for ${remainingCount} more.`
        : "Delete one to make room.";
    return `A plan can have up to ${MAX_STEPS_PER_TASK} steps. ${advice}`;
  }

  const invalidIndex = steps.findIndex((step) => validateStepText(step.text));
  if (invalidIndex === -1) return undefined;
  const message = validateStepText(steps[invalidIndex].text);
  return steps.length > 1 ? `Line ${invalidIndex + 1}: ${message}` : message;
}
