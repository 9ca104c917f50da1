import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";

// Date strings ("2027-01-15") are local calendar days, and compare correctly with < and >.

/** Returns the local calendar day of a Date or of epoch milliseconds. */
export function toDateString(time) {
  return lightFormat(time, "yyyy-MM-dd");
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns the calendar days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getCalendarWeek(date, weekStartsOn) {
  const startDate = toDateString(startOfWeek(parseISO(date), { weekStartsOn }));
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}
