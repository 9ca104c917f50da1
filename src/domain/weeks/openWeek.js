import { addDaysToDate, getCalendarWeek } from "../dates";

const OPEN_WEEK_TITLES = {
  future: "Next week",
  current: "This week",
  previous: "Last week",
  older: "Your board",
};

/** Returns `{ sequenceNumber, startDate, endDate }` of the open week, which is never stored. */
export function getOpenWeek({
  lastClosedWeek,
  earliestTaskDate,
  today,
  weekStartsOn,
}) {
  if (!lastClosedWeek) {
    const firstDate =
      earliestTaskDate && earliestTaskDate < today ? earliestTaskDate : today;
    return { sequenceNumber: 1, ...getCalendarWeek(firstDate, weekStartsOn) };
  }
  // After weekStartsOn changes, the middle day selects the calendar week that overlaps most.
  const middleDate = addDaysToDate(lastClosedWeek.nextStartDate, 3);
  return {
    sequenceNumber: lastClosedWeek.maxSequenceNumber + 1,
    ...getCalendarWeek(middleDate, weekStartsOn),
  };
}

/** Returns "future", "current", "previous" (it ended in the last 7 days) or "older". */
export function getWeekRecency({ startDate, endDate }, today) {
  if (today < startDate) return "future";
  if (today <= endDate) return "current";
  return today <= addDaysToDate(endDate, 7) ? "previous" : "older";
}

export function getOpenWeekTitle(openWeek, today) {
  return OPEN_WEEK_TITLES[getWeekRecency(openWeek, today)];
}

/**
 * Returns `{ startDate, endDate }` of the week that a Wrap-Up on `today` opens. It depends on
 * `today` rather than on `openWeek`, so weeks never drift ahead of the calendar or behind it.
 */
export function getNextWeek({ openWeek, today, weekStartsOn }) {
  const currentWeek = getCalendarWeek(today, weekStartsOn);
  const isInLastTwoDays = today >= addDaysToDate(currentWeek.endDate, -1);
  return today <= openWeek.endDate || isInLastTwoDays
    ? getCalendarWeek(addDaysToDate(today, 7), weekStartsOn)
    : currentWeek;
}
