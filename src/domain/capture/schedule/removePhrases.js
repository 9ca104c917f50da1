import { trimSeparators } from "../strings";
import { TIME_ZONES } from "../words/dates";
import { isVerb, PLANNING_VERBS, TASK_NOUNS } from "../words/verbs";
import { KEEP_IN_TITLE } from "./results";

const PLACEHOLDER = "\u0001";
const PLACEHOLDER_RUN = new RegExp(
  `${PLACEHOLDER}(?:[ ,]{0,2}${PLACEHOLDER})*`,
  "g",
);
const PLACEHOLDER_IN_BRACKETS = new RegExp(
  `[(\\[]${PLACEHOLDER}[)\\]]|(?:[-=]>|→) ?${PLACEHOLDER}`,
  "g",
);
const PLACEHOLDER_WITH_SEPARATORS = new RegExp(
  `( ?[-–—,:|])? ?${PLACEHOLDER}( ?[-–—,:|.!?)])?`,
  "g",
);
const DANGLING_DUE = /(?: is| are)?(?: due)?\.?$/i;

/** Overwrites a span with placeholders, which keeps the indexes of the other spans valid. */
export function maskSpan(text, { start, end }) {
  return (
    text.slice(0, start) + PLACEHOLDER.repeat(end - start) + text.slice(end)
  );
}

/** Returns `text` without `spans` and without the brackets and separators that they leave behind. */
export function removeSpans(text, spans) {
  if (spans.length === 0) return text;
  const remainder = spans
    .reduce(maskSpan, text)
    .replace(PLACEHOLDER_RUN, PLACEHOLDER)
    .replace(PLACEHOLDER_IN_BRACKETS, PLACEHOLDER)
    .replace(
      PLACEHOLDER_WITH_SEPARATORS,
      (match, before, after) => after ?? before ?? "",
    )
    .replace(/\(,? /, "(");
  return trimSeparators(trimSeparators(remainder).replace(DANGLING_DUE, ""));
}

/** "Prepare for Monday meeting", "cancel 3pm call" and "Friday agenda" name their noun by its date. */
function modifiesNoun(
  result,
  { preposition, nextWord, isClauseEnd, isDirectObject, isBeforeLastWord },
) {
  if (isClauseEnd) return false;
  const isLeadingModifier =
    result.index === 0 &&
    isBeforeLastWord &&
    !/\d/.test(result.text) &&
    !TASK_NOUNS.has(nextWord) &&
    !isVerb(nextWord);
  return (
    isDirectObject ||
    isLeadingModifier ||
    /^(?:for|before)|the$/.test(preposition ?? "")
  );
}

/** Returns whether removing the chrono `result` would change what the title says. */
export function isPartOfTitle(result, surroundings) {
  const { preposition, previousWord, nextWord, isPossessive, isDirectObject } =
    surroundings;
  return (
    result.tags().has(KEEP_IN_TITLE) ||
    isPossessive ||
    modifiesNoun(result, surroundings) ||
    (isDirectObject && PLANNING_VERBS.has(previousWord)) ||
    preposition === "until" ||
    (result.start.isCertain("hour") && TIME_ZONES.has(nextWord))
  );
}
