import { addDaysToDate, getCalendarWeek } from "../dates";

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
    sequenceNumber: lastClosedWeek.sequenceNumber + 1,
    ...getCalendarWeek(middleDate, weekStartsOn),
  };
}

export function getOpenWeekTitle({ startDate, endDate }, today) {
  if (today < startDate) return "Next week";
  if (today <= endDate) return "This week";
  return today <= addDaysToDate(endDate, 7) ? "Last week" : "Your board";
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
