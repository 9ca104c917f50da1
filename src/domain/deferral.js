import { getCalendarWeek } from "./dates";
import { getDeadlineDate } from "./deadlines";

/** Returns the day on which a deferred task is back on the Board. */
export function getReturnDate({ deferredUntil, deadline }, weekStartsOn) {
  if (!deadline || deferredUntil <= getDeadlineDate(deadline))
    return deferredUntil;
  return getCalendarWeek(getDeadlineDate(deadline), weekStartsOn).startDate;
}

export function isDeferred(task, { today, weekStartsOn }) {
  return (
    !task.isDone &&
    task.deferredUntil !== null &&
    getReturnDate(task, weekStartsOn) > today
  );
}
