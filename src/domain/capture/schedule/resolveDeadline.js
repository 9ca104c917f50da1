import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { set } from "date-fns/set";

import { toDateString } from "../../dates";
import { getOccurrenceOnOrAfter } from "../../recurrence/getOccurrenceOnOrAfter";
import { createRecurrenceRule } from "../../recurrence/rule";

// Without "am" or "pm", hours up to this one are in the afternoon or evening.
const LAST_IMPLIED_PM_HOUR = 7;

function getHour({ start }, phrase, hasDate, now) {
  const hour = start.get("hour");
  if (start.isCertain("meridiem") || hour === 12 || /morning/i.test(phrase))
    return hour;
  const hasPassedToday =
    !hasDate && hour < now.getHours() && hour + 12 > now.getHours();
  const isAfterNoon =
    hour <= LAST_IMPLIED_PM_HOUR ||
    hasPassedToday ||
    /afternoon|evening|night/i.test(phrase);
  return isAfterNoon ? hour + 12 : hour;
}

/** Returns the likeliest date on `weekday` if `date` falls on another weekday, else null. */
function getWeekdayAlternative(date, weekday, now) {
  if (date.getDay() === weekday) return null;
  const previousMonthDate = addMonths(date, -1);
  if (
    previousMonthDate.getDay() === weekday &&
    previousMonthDate.getDate() === date.getDate()
  )
    return previousMonthDate;
  const nextDate = addDays(date, (weekday - date.getDay() + 7) % 7);
  const previousDate = addDays(nextDate, -7);
  const isPreviousNearer = date - previousDate < nextDate - date;
  return isPreviousNearer && addDays(previousDate, 1) > now
    ? previousDate
    : nextDate;
}

function createRule({ frequency, day }, startDate) {
  const impliedDay =
    frequency === "weekly" ? startDate.getDay() : startDate.getDate();
  return createRecurrenceRule({ frequency, day: day ?? impliedDay });
}

/**
 * Combines a date result, a time result and a recurrence, each optional, into
 * `{ deadline, alternativeDeadline, recurrenceRule }`. `phrase` is their text.
 */
export function resolveDeadline(
  { dateResult, timeResult, recurrence, phrase },
  now,
) {
  const dateComponents = dateResult?.start;
  const startDate = dateComponents
    ? new Date(
        dateComponents.get("year"),
        dateComponents.get("month") - 1,
        dateComponents.get("day"),
      )
    : now;
  const recurrenceRule = recurrence ? createRule(recurrence, startDate) : null;
  const getFirstDate = (date) =>
    recurrenceRule ? getOccurrenceOnOrAfter(recurrenceRule, date) : date;

  let date = getFirstDate(startDate);
  let timeSuffix = "";
  if (timeResult) {
    const hours = getHour(
      timeResult,
      phrase,
      Boolean(dateResult || recurrence),
      now,
    );
    const minutes = timeResult.start.get("minute");
    if (!dateResult && set(date, { hours, minutes, seconds: 59 }) < now)
      date = getFirstDate(addDays(now, 1));
    // Built as text, because a Date would shift a time in a DST gap.
    timeSuffix = `T${[hours, minutes].map((value) => String(value).padStart(2, "0")).join(":")}`;
  }

  const hasWeekday = !recurrence && dateComponents?.isCertain("weekday");
  const alternativeDate = hasWeekday
    ? getWeekdayAlternative(date, dateComponents.get("weekday"), now)
    : null;
  return {
    deadline: toDateString(date) + timeSuffix,
    alternativeDeadline:
      alternativeDate && toDateString(alternativeDate) + timeSuffix,
    recurrenceRule,
  };
}
