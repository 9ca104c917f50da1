import { Chrono } from "chrono-node/en";
import { addDays } from "date-fns/addDays";

import { joinParts, splitWords } from "../strings";
import { ACTIVITIES_BY_DAY_PART } from "../words/dates";
import { calendarDateParsers } from "./calendarDateParsers";
import { findRecurrence } from "./findRecurrence";
import { SCHEDULE_HINT } from "./patterns";
import { readSurroundings } from "./readSurroundings";
import { refiners } from "./refiners";
import { relativeDateParsers } from "./relativeDateParsers";
import { isPartOfTitle, maskSpan, removeSpans } from "./removePhrases";
import { resolveDeadline } from "./resolveDeadline";
import { getEndIndex } from "./results";
import { timeParsers } from "./timeParsers";

// chrono copies the remaining text after each match, so its input is bounded.
const MAX_SEARCH_LENGTH = 1000;
// An offset that changes the weekday, the day of the month and the month.
const COMPARISON_OFFSET_DAYS = 38;
const QUOTATION = / ["“][^"“”]{1,80}["”]/g;
// In "Week 5 (Feb 8): exam Feb 10", the first date only labels the week.
const WEEK_LABEL = /^week \d+[ (,:–-]+$/i;

// chrono's default parsers are left out: they find dates in "sat nav" and "read for 30 min".
const chrono = new Chrono({
  parsers: [...relativeDateParsers, ...calendarDateParsers, ...timeParsers],
  refiners,
});

/** Returns `{ result, start, end, hasDueKeyword, isRemovable, isWeekLabel }` for each date or time. */
function findPhrases(
  text,
  { capturedAt, locale, weekStartsOn },
  isKnownSchedule,
) {
  const options = { now: capturedAt, locale, weekStartsOn, isKnownSchedule };
  return chrono.parse(text, capturedAt, options).map((result) => {
    const end = getEndIndex(result);
    const surroundings = readSurroundings(text, result.index, end);
    const { phraseStart, hasDueKeyword } = surroundings;
    return {
      result,
      start: phraseStart,
      end,
      hasDueKeyword,
      isRemovable: !isPartOfTitle(result, surroundings),
      isWeekLabel: WEEK_LABEL.test(text.slice(0, result.index)),
    };
  });
}

/** Returns the likeliest date phrase and, if that has no time, the first phrase without a date. */
function selectPhrases(phrases) {
  const datePhrases = phrases.filter(({ result }) =>
    result.start.isCertain("day"),
  );
  const datePhrase =
    datePhrases.find(
      ({ hasDueKeyword, isRemovable }) => hasDueKeyword && isRemovable,
    ) ??
    datePhrases.find(
      ({ isRemovable, isWeekLabel }) => isRemovable && !isWeekLabel,
    ) ??
    datePhrases.find(({ isRemovable }) => isRemovable) ??
    datePhrases[0];
  if (datePhrase?.result.start.isCertain("hour")) return [datePhrase];
  return [
    datePhrase,
    phrases.find((phrase) => !datePhrases.includes(phrase)),
  ].filter(Boolean);
}

/** Returns "evening" for "dinner at 8", so that the phrase resolves alike without its title. */
function inferDayPart(text, timeResult) {
  if (!timeResult || timeResult.start.isCertain("meridiem")) return null;
  const paddedWords = ` ${splitWords(text.replace(timeResult.text, "")).join(" ")} `;
  return Object.keys(ACTIVITIES_BY_DAY_PART).find((dayPart) =>
    ACTIVITIES_BY_DAY_PART[dayPart].some((activity) =>
      paddedWords.includes(` ${activity} `),
    ),
  );
}

function parseSchedule(text, context, isKnownSchedule) {
  if (!SCHEDULE_HINT.test(text)) return null;
  const searchText = text
    .slice(0, MAX_SEARCH_LENGTH)
    .replace(QUOTATION, (quotation) => ` ${"x".repeat(quotation.length - 1)}`);
  const repeat = findRecurrence(searchText, isKnownSchedule);
  const recurrence = repeat?.frequency ? repeat : null;
  const phrases = selectPhrases(
    findPhrases(
      repeat ? maskSpan(searchText, repeat) : searchText,
      context,
      isKnownSchedule,
    ),
  );
  if (phrases.length === 0 && !recurrence) return null;

  const results = phrases.map(({ result }) => result);
  const dateResult = results.find(({ start }) => start.isCertain("day"));
  const timeResult = results.find(({ start }) => start.isCertain("hour"));
  // The time of an unsupported repeat is not a time today.
  if (repeat && !recurrence && !dateResult) return null;

  const deadlineText = joinParts(
    [
      ...results.map((result) => result.text),
      inferDayPart(searchText, timeResult),
    ],
    " ",
  );
  const recurrenceText =
    recurrence && text.slice(recurrence.start, recurrence.end);
  const phrase = joinParts([recurrenceText, deadlineText], "; ");
  const removableSpans = [recurrence, ...phrases].filter(
    (span) => span?.isRemovable,
  );
  const { deadline, alternativeDeadline, recurrenceRule } = resolveDeadline(
    { dateResult, timeResult, recurrence, phrase },
    context.capturedAt,
  );
  return {
    deadline,
    alternativeDeadline,
    recurrenceRule,
    phrase,
    deadlineText,
    recurrenceText,
    hasDate: Boolean(dateResult),
    hasTime: Boolean(timeResult),
    remainingText: removeSpans(text, removableSpans),
  };
}

// Several rules parse the same title, and many lines of a capture share one deadline phrase.
const schedulesByContext = new WeakMap();

function getCachedSchedule(text, context, isKnownSchedule) {
  if (!schedulesByContext.has(context))
    schedulesByContext.set(context, new Map());
  const schedules = schedulesByContext.get(context);
  const cacheKey = `${isKnownSchedule} ${text}`;
  if (!schedules.has(cacheKey))
    schedules.set(cacheKey, parseSchedule(text, context, isKnownSchedule));
  return schedules.get(cacheKey);
}

/**
 * Finds the deadline and repeat phrases in a title whose whitespace is collapsed. Returns null, or
 * `{ deadline, alternativeDeadline, recurrenceRule, phrase, deadlineText, recurrenceText, hasDate,
 * hasTime, remainingText }`. `alternativeDeadline` is set when a weekday contradicts its date.
 */
export function findSchedule(title, context) {
  return getCachedSchedule(title, context, false);
}

/** Like `findSchedule` for text known to be a deadline or repeat, so "sat" needs no context. */
export function resolveSchedule(phrase, context) {
  return getCachedSchedule(phrase, context, true);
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
