import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { parseISO } from "date-fns/parseISO";
import { formatMinutes } from "./dateFormats";
import { countDaysBetween, toDateString } from "./dates";
import { getDeadlineDate, hasDeadlineTime, isOverdue } from "./deadlines";
import { compareTasks, getNextStep } from "./tasks";
import { formatCount } from "./text";

const MINUTES_PER_HOUR = 60;

function isUpcomingOccurrence({ recurrenceRule, deadline }, today) {
  return (
    Boolean(recurrenceRule && deadline) && getDeadlineDate(deadline) > today
  );
}

function compareFocusTasks(a, b) {
  if (a.deadline === b.deadline && a.zone !== b.zone) return a.zone - b.zone;
  return compareTasks(a, b);
}

/**
 * Returns the open `tasks` by deadline and then by zone. A repeating task is omitted before its
 * day, because completing it would otherwise offer its next occurrence at once.
 */
export function getFocusQueue(tasks, today) {
  return tasks
    .filter((task) => !task.isDone && !isUpcomingOccurrence(task, today))
    .sort(compareFocusTasks);
}

/** Returns "Step 3 of 4 · 20 min", "All steps done" or, for a task without steps, "Do this now". */
export function describeStepProgress(task) {
  const step = getNextStep(task);
  if (!step) return task.steps.length > 0 ? "All steps done" : "Do this now";
  const position = `Step ${task.steps.indexOf(step) + 1} of ${task.steps.length}`;
  return step.minutes
    ? `${position} · ${formatMinutes(step.minutes)}`
    : position;
}

/** Returns "Overdue by 2 days", "Due in 3 hours", "Due tomorrow" and the like. */
export function describeTimeToDeadline(deadline, now) {
  const dayCount = countDaysBetween(toDateString(now), deadline);
  if (dayCount < 0) return `Overdue by ${formatCount(-dayCount, "day")}`;
  if (dayCount > 1) return `Due in ${formatCount(dayCount, "day")}`;
  if (dayCount === 1) return "Due tomorrow";
  if (!hasDeadlineTime(deadline)) return "Due today";
  if (isOverdue(deadline, now)) return "Overdue";

  const minuteCount = differenceInMinutes(parseISO(deadline), now, {
    roundingMethod: "ceil",
  });
  if (minuteCount <= 0) return "Due now";
  if (minuteCount < 2 * MINUTES_PER_HOUR)
    return `Due in ${formatMinutes(minuteCount)}`;
  return `Due in ${Math.floor(minuteCount / MINUTES_PER_HOUR)} hours`;
}
