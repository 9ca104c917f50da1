import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isWeekend } from "date-fns/isWeekend";
import { nextMonday } from "date-fns/nextMonday";
import { setDate } from "date-fns/setDate";
import { startOfDay } from "date-fns/startOfDay";

import { parseRecurrenceRule } from "./rule";

function setClampedDayOfMonth(date, day) {
  return setDate(date, Math.min(day, getDaysInMonth(date)));
}

/**
 * Returns local midnight of the first day on or after `date` on which `rule` occurs.
 * A monthly day that a month lacks is clamped to that month's last day.
 */
export function getOccurrenceOnOrAfter(rule, date) {
  const { frequency, day } = parseRecurrenceRule(rule);
  const startDate = startOfDay(date);
  switch (frequency) {
    case "daily":
      return startDate;
    case "weekdays":
      return isWeekend(startDate) ? nextMonday(startDate) : startDate;
    case "weekly":
      return addDays(startDate, (day - startDate.getDay() + 7) % 7);
    default: {
      const occurrence = setClampedDayOfMonth(startDate, day);
      return occurrence >= startDate
        ? occurrence
        : setClampedDayOfMonth(addMonths(startDate, 1), day);
    }
  }
}
