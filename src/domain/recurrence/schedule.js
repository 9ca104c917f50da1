import { parseISO } from "date-fns/parseISO";
import { addDaysToDate, toDateString } from "../dates";
import { getDeadlineDate, replaceDeadlineDate } from "../deadlines";
import { getOccurrenceOnOrAfter } from "./getOccurrenceOnOrAfter";

/** Returns `deadline`, which may be null, moved to the first day of `rule` from `startDate` on. */
function moveDeadlineToOccurrence(deadline, rule, startDate) {
  const date = toDateString(getOccurrenceOnOrAfter(rule, parseISO(startDate)));
  return deadline ? replaceDeadlineDate(deadline, date) : date;
}

/** Returns the deadline of a task that starts to repeat. A `deadline` on a day of `rule` is kept. */
export function getFirstDeadline(rule, deadline, today) {
  const isOnRuleDay =
    deadline &&
    moveDeadlineToOccurrence(deadline, rule, getDeadlineDate(deadline)) ===
      deadline;
  return isOnRuleDay
    ? deadline
    : moveDeadlineToOccurrence(deadline, rule, today);
}

/** Returns the first deadline after both `deadline` and `today`, so missed days are skipped. */
export function getNextDeadline(rule, deadline, today) {
  const lastDate =
    deadline && deadline > today ? getDeadlineDate(deadline) : today;
  return moveDeadlineToOccurrence(deadline, rule, addDaysToDate(lastDate, 1));
}
