import { parse } from "chrono-node/en";

import { splitWords } from "../strings";
import { AMOUNT_VERBS } from "../words/dates";
import { createExactTime, createParser } from "./createParser";
import { addDuration } from "./dateArithmetic";
import {
  COUNT,
  DAY_PART,
  MERIDIEM,
  MONTH,
  NUMBER_WORD,
  parseNumber,
} from "./patterns";
import { Requires } from "./results";

const HOUR_12 = "(?:1[0-2]|0?[1-9])";
const HOUR_24 = "(?:2[0-3]|[01]?\\d)";
const MINUTE = "[0-5]\\d";
const CLOCK_12 = `${HOUR_12}(?:[:.]${MINUTE}(?::00)?)?`;
const RANGE_SEPARATOR = "(?:[-–]| to )";
// With spaces around the dash, "quiz 2 - 3pm" would read as a range.
const RANGE_START = `(?:from )?${CLOCK_12}(?: ?${MERIDIEM}(?: [-–] |${RANGE_SEPARATOR})|${RANGE_SEPARATOR})`;
const SPOKEN_HOUR = `(?:${HOUR_12}|${NUMBER_WORD})`;
const SPOKEN_MINUTES = {
  fifteen: 15,
  thirty: 30,
  "forty five": 45,
  "quarter past": 15,
  "half past": 30,
};

const OPTIONAL_SPOKEN_MINUTE = "(?: (fifteen|thirty|forty five))?";
const NO_TIME_SUFFIX = `(?![:.]\\d| ?${MERIDIEM}| o['’]?clock)`;
// "By 5 March" is a date, but "at 5 March 3" is a time and a date.
const NOT_A_DAY_OF_MONTH = `(?! (?:of )?${MONTH}\\b(?!\\.? \\d\\d?(?!\\d|:| ?${MERIDIEM})))`;
// After a distance, a duration is a goal: "run 5k in 30 minutes".
const NOT_AFTER_DISTANCE = "(?<!(?:\\d ?km?|miles?|marathon|laps) )";

const MERIDIEM_TIME = `(${HOUR_12})(?:[:.](${MINUTE})(?::00)?)? ?(${MERIDIEM}|(?<! )[ap])`;
const MERIDIEM_RANGE = `${RANGE_START}${CLOCK_12} ?${MERIDIEM}`;
const SPOKEN_MERIDIEM_TIME = `(${NUMBER_WORD})${OPTIONAL_SPOKEN_MINUTE} (${MERIDIEM})`;
const COLON_TIME = `(${HOUR_24}):(${MINUTE})(?::00)?(?: ?[-–] ?${HOUR_24}:${MINUTE})?`;
const DOTTED_TIME = `at (${HOUR_24})\\.(${MINUTE})${NO_TIME_SUFFIX}`;
// Without "at", "1h30" is a duration.
const LETTER_H_TIME = `at (2[0-3]|[01]\\d|[6-9])h(${MINUTE})`;
const BARE_HOUR = `(?:(at|by|around|before) |(?<=@ ?))(${SPOKEN_HOUR})${OPTIONAL_SPOKEN_MINUTE}${NO_TIME_SUFFIX}${NOT_A_DAY_OF_MONTH}`;
const DURATION = `${NOT_AFTER_DISTANCE}(?:in|within) ((?:${COUNT}|half an) (?:hour|hr|minute|min)s?)`;
const VAGUE_TIME = `(?:in the |at )?${DAY_PART}|[ap]m|first thing|lunchtime|eve`;

function createMeridiemTime(hour, minute, meridiemText) {
  return createExactTime(
    (hour % 12) + (/^p/i.test(meridiemText) ? 12 : 0),
    minute,
  );
}

function readClockTime(hourText, minuteText) {
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  return hour > 11 || hourText.startsWith("0")
    ? createExactTime(hour, minute)
    : { hour, minute };
}

function readSpokenTime(hourText, minuteText = "") {
  return {
    hour: parseNumber(hourText),
    minute: SPOKEN_MINUTES[minuteText.toLowerCase()] ?? 0,
  };
}

function readBareHour(match) {
  const [, preposition = "", hour, minute] = match;
  const canBeAmount =
    /^around$/i.test(preposition) ||
    AMOUNT_VERBS.has(splitWords(match.input)[0]) ||
    /\b(?:\d+|one) by /i.test(match.input);
  return {
    requires: canBeAmount ? Requires.ADJACENT_PHRASE : Requires.CLAUSE_END,
    ...readSpokenTime(hour, minute),
  };
}

function readMeridiemTime([, hour, minute = 0, meridiem]) {
  // Alone, "5p" is a coin and "4a" a room.
  const requires =
    meridiem.length === 1 ? Requires.ADJACENT_PHRASE : Requires.NOTHING;
  return {
    requires,
    ...createMeridiemTime(Number(hour), Number(minute), meridiem),
  };
}

/** chrono infers the meridiem of the range's start: "11-1pm". */
function readMeridiemRange([text], { now }) {
  const start = parse(text, now)[0]?.start;
  return (
    start && {
      requires: Requires.NOTHING,
      ...createExactTime(start.get("hour"), start.get("minute")),
    }
  );
}

function readSpokenMeridiemTime([, hourText, minuteText, meridiem]) {
  const { hour, minute } = readSpokenTime(hourText, minuteText);
  return {
    requires: Requires.NOTHING,
    ...createMeridiemTime(hour, minute, meridiem),
  };
}

function readDuration([, duration], { now }) {
  const date = addDuration(now, duration);
  return (
    date && {
      requires: Requires.CLAUSE_END,
      date,
      ...createExactTime(date.getHours(), date.getMinutes()),
    }
  );
}

export const timeParsers = [
  createParser(MERIDIEM_TIME, readMeridiemTime),
  createParser(MERIDIEM_RANGE, readMeridiemRange),
  createParser(SPOKEN_MERIDIEM_TIME, readSpokenMeridiemTime),
  createParser(BARE_HOUR, readBareHour),
  createParser(DURATION, readDuration),
  createParser(COLON_TIME, ([, hour, minute]) => ({
    // "John 3:16" is a citation; appointments start on multiples of 5 minutes.
    requires: minute % 5 === 0 ? Requires.CLAUSE_EDGE : Requires.PREPOSITION,
    ...readClockTime(hour, minute),
  })),
  createParser(DOTTED_TIME, ([, hour, minute]) => ({
    requires:
      minute % 15 === 0 ? Requires.CLAUSE_END : Requires.ADJACENT_PHRASE,
    ...readClockTime(hour, minute),
  })),
  createParser(LETTER_H_TIME, ([, hour, minute]) => ({
    requires: Requires.NOTHING,
    ...createExactTime(Number(hour), Number(minute)),
  })),
  createParser(`(${SPOKEN_HOUR}) o['’]?clock`, ([, hour]) => ({
    requires: Requires.CLAUSE_END,
    ...readSpokenTime(hour),
  })),
  createParser(
    `(half past|quarter past) (${SPOKEN_HOUR})`,
    ([, minute, hour]) => ({
      requires: Requires.NOTHING,
      ...readSpokenTime(hour, minute),
    }),
  ),
  createParser("(?:12 )?noon|mid-?day", () => ({
    requires: Requires.PREPOSITION,
    ...createExactTime(12, 0),
  })),
  // "Friday midnight" is the end of Friday.
  createParser("midnight", () => ({
    requires: Requires.PREPOSITION,
    ...createExactTime(23, 59),
  })),
  createParser(VAGUE_TIME, () => ({ requires: Requires.ADJACENT_PHRASE })),
];
