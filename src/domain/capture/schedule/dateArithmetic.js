import { parseDate } from "chrono-node/en";
import { nextDay } from "date-fns/nextDay";

import { ROUND_NUMBERS } from "../words/dates";

export function getWeekdayOnOrAfter(date, weekday) {
  return date.getDay() === weekday ? date : nextDay(date, weekday);
}

/** Returns the first day of month `monthIndex` this year, or next year if that month has ended. */
export function getNextMonthStart(now, monthIndex) {
  return new Date(
    now.getFullYear() + (monthIndex < now.getMonth() ? 1 : 0),
    monthIndex,
  );
}

/** Returns `date` plus a duration such as "3 days", "twenty minutes" or "half an hour". */
export function addDuration(date, duration) {
  const words = duration.toLowerCase().replace("wk", "week").split(" ");
  return parseDate(
    `in ${words.map((word) => ROUND_NUMBERS[word] ?? word).join(" ")}`,
    date,
  );
}
