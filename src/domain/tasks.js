import { countDaysBetween } from "./dates";
import { getDeadlineDate } from "./deadlines";
import { Zone } from "./zones";

/** Returns how many of the tasks or steps in `items` are done. */
export function countDoneItems(items) {
  return items.filter((item) => item.isDone).length;
}

/** Returns the filled share of the task's progress circle, from 0 to 1. */
export function getTaskProgress({ isDone, steps }) {
  if (isDone) return 1;
  return steps.length === 0 ? 0 : countDoneItems(steps) / steps.length;
}

export function getNextStep(task) {
  return task.steps.find((step) => !step.isDone);
}

export function areAllStepsDone({ steps }) {
  return steps.length > 0 && steps.every((step) => step.isDone);
}

const MIN_FLAGGED_ROLLOVER_COUNT = 2;

export function isFlagged(task) {
  return !task.isDone && task.rolloverCount >= MIN_FLAGGED_ROLLOVER_COUNT;
}

const MAX_DAYS_UNTIL_URGENT = 2;

/** Returns whether `task` is an open Strategic task that is overdue or due within two days. */
export function shouldSuggestCritical({ zone, isDone, deadline }, today) {
  return (
    zone === Zone.STRATEGIC &&
    !isDone &&
    deadline !== null &&
    countDaysBetween(today, getDeadlineDate(deadline)) <= MAX_DAYS_UNTIL_URGENT
  );
}

// "~" sorts after digits and "T": a date without a time is due at the end of its day.
const getDeadlineSortKey = (task) => `${task.deadline ?? ""}~`;

/** Orders tasks by deadline, those without one last, and then by creation time. */
export function compareTasks(a, b) {
  if (a.deadline === b.deadline)
    return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
  return getDeadlineSortKey(a) < getDeadlineSortKey(b) ? -1 : 1;
}
