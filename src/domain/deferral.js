import { addDaysToDate, countDaysBetween, getCalendarWeek } from "./dates";
import {
  formatDeadline,
  getDeadlineDate,
  replaceDeadlineDate,
} from "./deadlines";
import { compareTasks } from "./tasks";

/** The `deferredUntil` of a task that has no return date. */
export const SOMEDAY = "9999-12-31";

const SUGGESTION_THRESHOLD_DAYS = 14;

export function getDeadlineWeekStart(deadline, weekStartsOn) {
  return getCalendarWeek(getDeadlineDate(deadline), weekStartsOn).startDate;
}

/** After an early Wrap-Up the Board shows a week that has not started, as of its first day. */
function getBoardDate({ today, openWeek }) {
  return today < openWeek.startDate ? openWeek.startDate : today;
}

export function isDeferredPastDeadline({ deferredUntil, deadline }) {
  return Boolean(deadline) && deferredUntil > getDeadlineDate(deadline);
}

/** Returns the day on which a deferred task is back on the Board. */
export function getReturnDate(task, weekStartsOn) {
  return isDeferredPastDeadline(task)
    ? getDeadlineWeekStart(task.deadline, weekStartsOn)
    : task.deferredUntil;
}

function isDeferredOn(date, task, weekStartsOn) {
  return (
    !task.isDone &&
    Boolean(task.deferredUntil) &&
    getReturnDate(task, weekStartsOn) > date
  );
}

export function isDeferred(task, calendar) {
  return isDeferredOn(getBoardDate(calendar), task, calendar.weekStartsOn);
}

/**
 * Such a task is on the Board from its return date even if the open week has ended without a
 * Wrap-Up. It was not part of that week, so the Wrap-Up must not count it as a rollover.
 */
export function isDeferredPastOpenWeek(task, { openWeek, weekStartsOn }) {
  return isDeferredOn(openWeek.endDate, task, weekStartsOn);
}

/** Returns `{ returnDate, tasks }` for each return date of the `tasks` in Later, earliest first. */
export function groupDeferredTasks(tasks, calendar) {
  const tasksByDate = new Map();
  for (const task of tasks) {
    if (task.deletedAt || !isDeferred(task, calendar)) continue;
    const returnDate = getReturnDate(task, calendar.weekStartsOn);
    if (!tasksByDate.has(returnDate)) tasksByDate.set(returnDate, []);
    tasksByDate.get(returnDate).push(task);
  }
  return [...tasksByDate.keys()].sort().map((returnDate) => ({
    returnDate,
    tasks: tasksByDate.get(returnDate).sort(compareTasks),
  }));
}

/** Returns the first `deferredUntil` that takes a task off the Board. */
export function getEarliestDeferralDate(calendar) {
  return addDaysToDate(getBoardDate(calendar), 1);
}

/** Returns the first day of the week that follows both today and the open week. */
export function getNextWeekStart(calendar) {
  const { endDate } = getCalendarWeek(
    getBoardDate(calendar),
    calendar.weekStartsOn,
  );
  return addDaysToDate(endDate, 1);
}

/** Returns the `deferredUntil` for a `deadline` more than two weeks away, otherwise null. */
export function suggestDeferral(deadline, { today, weekStartsOn }) {
  if (
    !deadline ||
    countDaysBetween(today, deadline) <= SUGGESTION_THRESHOLD_DAYS
  )
    return null;
  return getDeadlineWeekStart(deadline, weekStartsOn);
}

/** Returns "Someday", "Until tomorrow" or "Until Mon 18 Jan". */
export function describeDeferral(deferredUntil, { today, locale }) {
  if (deferredUntil === SOMEDAY) return "Someday";
  if (deferredUntil === addDaysToDate(today, 1)) return "Until tomorrow";
  return `Until ${formatDeadline(deferredUntil, today, locale)}`;
}

/**
 * Returns the options `{ type, deferredUntil, deadline }` for a `deferredUntil` past `deadline`.
 * `type` is "move", "keep" or "remove". Each option takes the task off the Board.
 */
export function getDeadlineResolutions({ deferredUntil, deadline }, calendar) {
  const returnDate = [
    getDeadlineWeekStart(deadline, calendar.weekStartsOn),
    getDeadlineDate(deadline),
  ].find((date) => date > getBoardDate(calendar));

  return [
    deferredUntil !== SOMEDAY && {
      type: "move",
      deferredUntil,
      deadline: replaceDeadlineDate(deadline, deferredUntil),
    },
    returnDate && { type: "keep", deferredUntil: returnDate, deadline },
    { type: "remove", deferredUntil, deadline: null },
  ].filter(Boolean);
}
