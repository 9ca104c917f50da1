import { Chrono } from "chrono-node/en";
import { addDays } from "date-fns/addDays";

import { joinParts, trimSeparators } from "../strings";
import { calendarDateParsers } from "./calendarDateParsers";
import { findRecurrence } from "./findRecurrence";
import { readSurroundings } from "./readSurroundings";
import { getEndIndex, isPartOfTitle, refiners } from "./refiners";
import { relativeDateParsers } from "./relativeDateParsers";
import { resolveDeadline } from "./resolveDeadline";
import { timeParsers } from "./timeParsers";

// chrono copies the remaining text after each match, so its input is bounded.
const MAX_SEARCH_LENGTH = 1000;
// An offset that changes the weekday, the day of the month and the month.
const COMPARISON_OFFSET_DAYS = 38;
const PLACEHOLDER = "\u0001";
const PLACEHOLDER_RUN = new RegExp(
  `${PLACEHOLDER}(?:[ ,]{0,2}${PLACEHOLDER})*`,
  "g",
);
const PLACEHOLDER_IN_BRACKETS = new RegExp(`[(\\[]${PLACEHOLDER}[)\\]]`, "g");
const PLACEHOLDER_WITH_SEPARATORS = new RegExp(
  `( ?[-–—,:|])? ?${PLACEHOLDER}( ?[-–—,:|.!?)])?`,
  "g",
);

// chrono's default parsers are left out: they find dates in "sat nav" and "read for 30 min".
const chrono = new Chrono({
  parsers: [...relativeDateParsers, ...calendarDateParsers, ...timeParsers],
  refiners,
});

/** Overwrites a span with placeholders, which keeps the indexes of the other spans valid. */
function maskSpan(text, { start, end }) {
  return (
    text.slice(0, start) + PLACEHOLDER.repeat(end - start) + text.slice(end)
  );
}

function removeSpans(text, spans) {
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
  return trimSeparators(
    trimSeparators(remainder).replace(/(?: is| are)?(?: due)?\.?$/i, ""),
  );
}

function parseSchedule(
  text,
  { capturedAt, locale, weekStartsOn },
  isKnownSchedule,
) {
  const searchText = text.slice(0, MAX_SEARCH_LENGTH);
  const repeat = findRecurrence(searchText, isKnownSchedule);
  const recurrence = repeat?.frequency ? repeat : null;
  const dateText = repeat ? maskSpan(searchText, repeat) : searchText;
  const results = chrono.parse(dateText, capturedAt, {
    now: capturedAt,
    locale,
    weekStartsOn,
    isKnownSchedule,
  });
  if (results.length === 0 && !recurrence) return null;

  const getSurroundings = (result) =>
    readSurroundings(dateText, result.index, getEndIndex(result));
  const dateResults = results.filter(({ start }) => start.isCertain("day"));
  const dateResult =
    dateResults.find(
      (result) =>
        getSurroundings(result).hasDueKeyword &&
        !isPartOfTitle(dateText, result),
    ) ??
    dateResults.find((result) => !isPartOfTitle(dateText, result)) ??
    dateResults[0];
  const undatedResult = results.find(({ start }) => !start.isCertain("day"));
  const usedResults = dateResult?.start.isCertain("hour")
    ? [dateResult]
    : [dateResult, undatedResult].filter(Boolean);
  const timeResult = usedResults.find(({ start }) => start.isCertain("hour"));

  const deadlineText = joinParts(
    usedResults.map((result) => result.text),
    " ",
  );
  const recurrenceText =
    recurrence && text.slice(recurrence.start, recurrence.end);
  const phrase = joinParts([recurrenceText, deadlineText], "; ");
  const spans = usedResults
    .filter((result) => !isPartOfTitle(dateText, result))
    .map((result) => ({
      start: getSurroundings(result).phraseStart,
      end: getEndIndex(result),
    }));
  return {
    ...resolveDeadline(
      { dateResult, timeResult, recurrence, phrase },
      capturedAt,
    ),
    phrase,
    deadlineText,
    recurrenceText,
    hasDate: Boolean(dateResult),
    hasTime: Boolean(timeResult),
    remainingText: removeSpans(
      text,
      recurrence ? [recurrence, ...spans] : spans,
    ),
  };
}

/**
 * Finds the deadline and repeat phrases in a title whose whitespace is collapsed. Returns null, or
 * `{ deadline, alternativeDeadline, recurrenceRule, phrase, deadlineText, recurrenceText, hasDate,
 * hasTime, remainingText }`. `alternativeDeadline` is set when a weekday contradicts its date.
 */
export function findSchedule(title, context) {
  return parseSchedule(title, context, false);
}

/** Like `findSchedule` for text known to be a deadline or repeat, so "sat" needs no context. */
export function resolveSchedule(phrase, context) {
  return parseSchedule(phrase, context, true);
}

/** Returns the schedule if `text` holds nothing else, otherwise null. */
export function parseStandaloneSchedule(text, context) {
  const schedule = resolveSchedule(text, context);
  return schedule?.remainingText === "" ? schedule : null;
}

/** Returns whether two phrases mean the same on any day: "Fri" and "by Friday", not "tomorrow". */
export function areEquivalentPhrases(first, second, context) {
  if (first === second) return true;
  return [0, COMPARISON_OFFSET_DAYS].every((dayOffset) => {
    const capturedAt = addDays(context.capturedAt, dayOffset);
    const [a, b] = [first, second].map((phrase) =>
      resolveSchedule(phrase, { ...context, capturedAt }),
    );
    return (
      a?.deadline === b?.deadline && a?.recurrenceRule === b?.recurrenceRule
    );
  });
}
