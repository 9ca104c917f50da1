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
