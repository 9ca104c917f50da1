import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isExists } from "date-fns/isExists";
import { setDay } from "date-fns/setDay";

import { createExactTime, createParser } from "./createParser";
import { getNextMonthStart, getWeekdayOnOrAfter } from "./dateArithmetic";
import {
  DAY_NUMBER,
  DIGIT_ORDINAL,
  MERIDIEM,
  MONTH,
  ORDINAL,
  parseMonthIndex,
  parseNumber,
  parseWeekday,
  WEEKDAY,
  WORD_ORDINAL,
} from "./patterns";
import { readSurroundings } from "./readSurroundings";
import { Requires } from "./results";

// A date without a year that passed longer ago than this means next year.
const MAX_OVERDUE_DAYS = 45;
const YEAR = "20\\d\\d";
const DAY = `(?:${ORDINAL}|${DAY_NUMBER})`;
const NOT_A_TIME = `(?! ?${MERIDIEM}(?![a-z])|[:.]\\d)`;
const RANGE_END = `[-–]${DAY}| ?[-–] ?${MONTH} ${DAY}`;
// A year outside `YEAR` is matched so that "July 4, 1776" is rejected as a whole.
const OPTIONAL_YEAR = "(?:,? ((?:1[4-9]|20)\\d\\d)(?! words))?";
// In "quiz 2 Feb 20" the day follows the month.
const NO_FOLLOWING_DAY = `(?!\\.? ${DAY}\\b${NOT_A_TIME})`;
const LEADING_DAY = `${DIGIT_ORDINAL}|${DAY_NUMBER}|${WORD_ORDINAL}(?= of)`;
const YEAR_AFTER_MONTH = `(?:-(${YEAR}|\\d\\d)|${OPTIONAL_YEAR})`;
// Spreadsheets append 00:00:00 to a date that has no time.
const ISO_TIME = "[T ]00:00:00|T([01]\\d|2[0-3]):([0-5]\\d)(?::\\d\\d)?";

const MONTH_THEN_DAY = `(${MONTH})\\.? ?(?:the )?(${DAY})${NOT_A_TIME}(${RANGE_END})?${OPTIONAL_YEAR}`;
const DAY_THEN_MONTH = `(?:the )?(${LEADING_DAY})([-–]${DAY})?(?: of |\\.? |-)?(${MONTH})${NO_FOLLOWING_DAY}${YEAR_AFTER_MONTH}`;
const DAY_MONTH_SHORT_YEAR = `(${DAY}) (${MONTH}) ['’]?([23]\\d)${NOT_A_TIME}`;
const WEEKDAY_OF_MONTH = `(?:the )?(first|second|third|fourth|1st|2nd|3rd|4th|last) (${WEEKDAY}) (?:of|in) (${MONTH})`;
const ISO_DATE = `(${YEAR})[-/.](\\d\\d?)[-/.](\\d\\d?)(?:${ISO_TIME})?`;
const SLASH_DATE = `(\\d\\d?)/(\\d\\d?)(?:/(${YEAR}|\\d\\d))?`;
const HYPHENATED_DATE = `(\\d\\d?)-(\\d\\d?)-(${YEAR}|\\d\\d)`;
const DOTTED_DATE = `(\\d\\d?)\\.(\\d\\d?)(?:\\.(${YEAR}|\\d\\d)?)?`;
const ORDINAL_DAY = `(?:(?:the )?(${DIGIT_ORDINAL})|the (${WORD_ORDINAL}))(?: of (the|this|next) month)?`;
const NO_FOLLOWING_MONTH = `(?![/-]|\\.? (?:of )?${MONTH}\\b)`;
const WEEKDAY_AND_DAY = `(${WEEKDAY}),? (?:the )?(${DIGIT_ORDINAL}|${DAY_NUMBER})${NOT_A_TIME}${NO_FOLLOWING_MONTH}`;

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const NUMERIC_IDIOM = /^(?:24\/7|7\/11|9\/11)$/;

const sampleDatesByLocale = new Map();

/** Returns November 22 in the numeric format of `locale`: "11/22", "22/11" or "22.11.". */
function formatSampleDate(locale) {
  if (!sampleDatesByLocale.has(locale)) {
    const sample = new Date(2000, 10, 22).toLocaleDateString(locale, {
      month: "numeric",
      day: "numeric",
    });
    sampleDatesByLocale.set(locale, sample);
  }
  return sampleDatesByLocale.get(locale);
}

/** Returns the date, or null if it does not exist or `yearText` is before last year. */
function createDate(yearText, monthIndex, day, now) {
  const currentYear = now.getFullYear();
  const hasPassed =
    differenceInCalendarDays(now, new Date(currentYear, monthIndex, day)) >
    MAX_OVERDUE_DAYS;
  const impliedYear =
    hasPassed || !isExists(currentYear, monthIndex, day)
      ? currentYear + 1
      : currentYear;
  const year = yearText ? Number(yearText.padStart(4, "20")) : impliedYear;
  return year >= currentYear - 1 && isExists(year, monthIndex, day)
    ? new Date(year, monthIndex, day)
    : null;
}

/** Reads the numbers in the order of `locale`, or in the other order if only that is a date. */
function createNumericDate([, first, second, year], { now, locale }) {
  const monthFirstDate = createDate(year, first - 1, Number(second), now);
  const dayFirstDate = createDate(year, second - 1, Number(first), now);
  const isMonthFirst = formatSampleDate(locale).startsWith("11");
  return isMonthFirst
    ? (monthFirstDate ?? dayFirstDate)
    : (dayFirstDate ?? monthFirstDate);
}

/** Returns the first date on or after `now` whose day of the month is `day`. */
function getNextDayOfMonth(now, day) {
  const month = addMonths(now, day < now.getDate() ? 1 : 0);
  const monthOffset = isExists(month.getFullYear(), month.getMonth(), day)
    ? 0
    : 1;
  return new Date(month.getFullYear(), month.getMonth() + monthOffset, day);
}

function readMonthNameDate({ year, month, day, rangeEnd }, now) {
  const date = createDate(year, parseMonthIndex(month), parseNumber(day), now);
  // "Call Jan first" names a person.
  const requires = /^(?:jan|april|may|june) first$/i.test(`${month} ${day}`)
    ? Requires.PREPOSITION
    : Requires.ADVERBIAL_POSITION;
  return date && { requires, date, keepInTitle: Boolean(rangeEnd) };
}

function readMonthThenDay([, month, day, rangeEnd, year], { now }) {
  return readMonthNameDate({ year, month, day, rangeEnd }, now);
}

function readDayThenMonth(match, { now }) {
  const [, day, rangeEnd, month, hyphenatedYear, year = hyphenatedYear] = match;
  return readMonthNameDate({ year, month, day, rangeEnd }, now);
}

/** In a title, "2 Feb 28" is a number and February 28, unless a preposition precedes it. */
function readDayMonthShortYear(match, { now, isKnownSchedule }) {
  const [, day, month, year] = match;
  const { preposition } = readSurroundings(
    match.input,
    match.index,
    match.index,
  );
  return isKnownSchedule || preposition
    ? readMonthNameDate({ year, month, day }, now)
    : null;
}

/** Reads "first Monday of February" and "last Friday in March". */
function readWeekdayOfMonth([, position, weekday, month], { now }) {
  const monthStart = getNextMonthStart(now, parseMonthIndex(month));
  const earliestDate = /^last$/i.test(position)
    ? addWeeks(addMonths(monthStart, 1), -1)
    : addWeeks(monthStart, parseNumber(position) - 1);
  return {
    requires: Requires.NOTHING,
    date: getWeekdayOnOrAfter(earliestDate, parseWeekday(weekday)),
  };
}

function readIsoDate([, year, month, day, hour, minute], { now }) {
  const date = createDate(year, month - 1, Number(day), now);
  const time = hour && createExactTime(Number(hour), Number(minute));
  return date && { requires: Requires.ADVERBIAL_POSITION, date, ...time };
}

function getSlashDateRequirement([text]) {
  if (NUMERIC_IDIOM.test(text)) return Requires.DUE_KEYWORD;
  return FRACTION.test(text) ? Requires.CLAUSE_END : Requires.CLAUSE_EDGE;
}

function getHyphenatedDateRequirement([, , , year]) {
  return year.length === 4 ? Requires.CLAUSE_EDGE : Requires.PREPOSITION;
}

/** Dotted numbers are versions or decimals, unless the year or the locale shows a date. */
function getDottedDateRequirement([text, , , year], locale) {
  if (year?.length === 4) return Requires.ADVERBIAL_POSITION;
  const hasTwoDots = Boolean(year) || text.endsWith(".");
  if (formatSampleDate(locale).includes("."))
    return hasTwoDots ? Requires.NOTHING : Requires.DUE_KEYWORD;
  return hasTwoDots ? Requires.DUE_KEYWORD : null;
}

function createNumericParser(source, getRequirement) {
  return createParser(source, (match, options) => {
    const date = createNumericDate(match, options);
    const requires = getRequirement(match, options.locale);
    return date && requires && { requires, date };
  });
}

function readOrdinalDay([, digits, word, month], { now }) {
  const startDate =
    month === "next" ? new Date(now.getFullYear(), now.getMonth() + 1) : now;
  return {
    requires: digits ? Requires.CLAUSE_END : Requires.PREPOSITION,
    date: getNextDayOfMonth(startDate, parseNumber(digits ?? word)),
  };
}

/**
 * Accepts "Mon 11" or "Monday 11th" if it is a date in the current week, as on a weekly spread, or
 * the next such day of the month. A pair that contradicts itself is left to the other parsers.
 */
function readWeekdayAndDay([, name, dayText], { now, weekStartsOn }) {
  const [weekday, day] = [parseWeekday(name), parseNumber(dayText)];
  const date = [
    setDay(now, weekday, { weekStartsOn }),
    getNextDayOfMonth(now, day),
  ].find(
    (candidate) =>
      candidate.getDay() === weekday && candidate.getDate() === day,
  );
  const requires = /\d$/.test(dayText)
    ? Requires.CLAUSE_EDGE
    : Requires.NOTHING;
  return date && { requires, date };
}

export const calendarDateParsers = [
  createParser(MONTH_THEN_DAY, readMonthThenDay),
  createParser(DAY_THEN_MONTH, readDayThenMonth),
  createParser(DAY_MONTH_SHORT_YEAR, readDayMonthShortYear),
  createParser(WEEKDAY_OF_MONTH, readWeekdayOfMonth),
  createParser(ISO_DATE, readIsoDate),
  createNumericParser(SLASH_DATE, getSlashDateRequirement),
  createNumericParser(HYPHENATED_DATE, getHyphenatedDateRequirement),
  createNumericParser(DOTTED_DATE, getDottedDateRequirement),
  createParser(ORDINAL_DAY, readOrdinalDay),
  createParser(WEEKDAY_AND_DAY, readWeekdayAndDay),
];
