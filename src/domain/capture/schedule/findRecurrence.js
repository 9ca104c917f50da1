import { NON_DEADLINE_PREFIXES } from "../words/dates";
import { createAlternation } from "../words/wordList";
import {
  DAY_PART,
  DIGIT_ORDINAL,
  FULL_WEEKDAY,
  NUMBER_WORD,
  ORDINAL,
  parseNumber,
  parseWeekday,
  WEEKDAY,
} from "./patterns";
import { readSurroundings } from "./readSurroundings";

const EVERY = "(?:every|each)";
const WEEKLY = `(?:${EVERY} week|weekly|once a week)`;
const MONTHLY = `(?:${EVERY} month|monthly|once a month)`;
const REPEATED_WEEKDAY = `(?:${EVERY} ${WEEKDAY}|${FULL_WEEKDAY}s)`;
const WEEKDAY_SEPARATOR = "(?:,? and |,? | ?[&/+] ?)";

const compilePattern = (source) =>
  new RegExp(`\\b(?:${source})(?![\\w'’-])`, "i");

// Repeats that no rule can store. They stay in the title and give no deadline.
const UNSUPPORTED_RECURRENCE = compilePattern(
  createAlternation([
    `${EVERY} (?:other|\\d+|${NUMBER_WORD}|${ORDINAL}) (?:day|week|month|${WEEKDAY})s?(?: on ${WEEKDAY}s?)?`,
    `${REPEATED_WEEKDAY}(?:${WEEKDAY_SEPARATOR}${WEEKDAY}s?\\b){1,6}`,
    `${WEEKDAY}(?:/${WEEKDAY}\\b){1,6}`,
    `${WEEKDAY}(?:${WEEKDAY_SEPARATOR}${WEEKDAY}\\b){2,6}`,
    "mwf|m/w/f|tth|t/th|tuth",
    `(?:${ORDINAL}|last) ${WEEKDAY} of (?:${EVERY}|the) month`,
    "(?:twice|times|bi)[ -](?:weekly|monthly)",
  ]),
);

/** `isAdjective` marks words that also modify nouns ("weekly report"). Group 1 or 2 is the day. */
const RECURRENCE_FORMS = [
  {
    frequency: "weekdays",
    source: `${EVERY} (?:week ?day|work ?day|working day|business day)(?: ${DAY_PART})?|on weekdays`,
  },
  {
    frequency: "weekdays",
    source: `${EVERY} mon(?:day)?(?: ?[-–] ?| to | through )fri(?:day)?`,
  },
  {
    frequency: "weekly",
    source: `${EVERY} (${WEEKDAY})(?: ${DAY_PART})?|${WEEKLY},? (?:on )?(${WEEKDAY})s?`,
  },
  {
    frequency: "monthly",
    source: `${MONTHLY},? (?:on |by )?(?:the )?(${ORDINAL})`,
  },
  {
    frequency: "monthly",
    source: `(?:on |by )?(?:the )?(${ORDINAL}) (?:day )?(?:of )?${EVERY} month`,
  },
  {
    frequency: "monthly",
    source: `(?:on |at |by )?(?:the )?(?:last day|end) of ${EVERY} month`,
    day: 31,
  },
  {
    frequency: "monthly",
    source: `${EVERY} (${DIGIT_ORDINAL})(?: of the month)?|${EVERY} (${ORDINAL}) of the month`,
    isAdjective: true,
  },
  {
    frequency: "daily",
    source: `${EVERY} (?:single )?(?:day|${DAY_PART})|once a day`,
  },
  { frequency: "weekly", source: `${EVERY} weekend`, day: 6 },
  {
    frequency: "weekly",
    source: `(?:on )?(${FULL_WEEKDAY})s(?! with)|on (${FULL_WEEKDAY})(?:s| ${DAY_PART}s)`,
    isAdjective: true,
  },
  { frequency: "daily", source: "daily|nightly|everyday", isAdjective: true },
  { frequency: "weekdays", source: "weekdays", isAdjective: true },
  { frequency: "weekly", source: WEEKLY, isAdjective: true },
  { frequency: "monthly", source: MONTHLY, isAdjective: true },
].map(({ source, ...form }) => ({ ...form, pattern: compilePattern(source) }));

function isAdverbial(text, start, end) {
  const { previousWord, isClauseEnd } = readSurroundings(text, start, end);
  const isBeforeTime = /^ \d\d?(?::\d\d| ?[ap]m)/i.test(text.slice(end));
  return (
    (isClauseEnd || isBeforeTime) &&
    !NON_DEADLINE_PREFIXES.has(previousWord) &&
    !/[^ (]/.test(text.charAt(start - 1))
  );
}

function readDay(form, dayText) {
  if (!dayText) return form.day ?? null;
  return form.frequency === "weekly"
    ? parseWeekday(dayText)
    : parseNumber(dayText);
}

/**
 * Returns `{ start, end, frequency, day, isRemovable }` for the repeat phrase in `text`, or null.
 * `frequency` is null for an unsupported repeat, and `day` is null if the phrase names none.
 */
export function findRecurrence(text, isKnownSchedule) {
  const unsupported = UNSUPPORTED_RECURRENCE.exec(text);
  if (unsupported)
    return {
      start: unsupported.index,
      end: unsupported.index + unsupported[0].length,
      frequency: null,
      day: null,
    };
  for (const form of RECURRENCE_FORMS) {
    const match = form.pattern.exec(text);
    if (!match) continue;
    const [start, end] = [match.index, match.index + match[0].length];
    if (form.isAdjective && !isKnownSchedule && !isAdverbial(text, start, end))
      continue;
    return {
      start,
      end,
      frequency: form.frequency,
      day: readDay(form, match[1] ?? match[2]),
      isRemovable: !/(?:twice|times|\dx) $/i.test(text.slice(0, start)),
    };
  }
  return null;
}
