import { parseISO } from "date-fns/parseISO";
import { formatTime } from "./dateFormats";
import { hasDeadlineTime } from "./deadlines";

// iOS keeps at most 64 pending notifications for an app.
export const MAX_SCHEDULED_REMINDERS = 64;
const LEAD_TIME_MS = 60 * 60 * 1000;

/** Returns the deadline of `task`, or null if the task is missing, done or deleted. */
function getOpenDeadline(task) {
  return task && !task.isDone && !task.deletedAt ? task.deadline : null;
}

export function hasOpenDeadline(task) {
  return getOpenDeadline(task) !== null;
}

/** Returns the ids of the open tasks whose deadline is new since `previousTasksById`. */
export function findNewDeadlineTaskIds(tasksById, previousTasksById) {
  return [...tasksById.values()]
    .filter(hasOpenDeadline)
    .filter(
      (task) =>
        task.deadline !== getOpenDeadline(previousTasksById.get(task.id)),
    )
    .map((task) => task.id);
}

/** Returns the wall-clock string of the reminder for a deadline without a time. */
export function getMorningTime(date) {
  return `${date}T09:00`;
}

function getReminderTime(deadline, now, isUndelivered) {
  if (!hasDeadlineTime(deadline))
    return parseISO(getMorningTime(deadline)).getTime();

  const dueAt = parseISO(deadline).getTime();
  const isWithinLeadTime = dueAt - LEAD_TIME_MS <= now;
  return isWithinLeadTime && isUndelivered ? dueAt : dueAt - LEAD_TIME_MS;
}

function describeDeadline(deadline, locale) {
  return hasDeadlineTime(deadline)
    ? `Due at ${formatTime(deadline, locale)}`
    : "Due today";
}

/**
 * Returns the earliest reminders after `now` as `{ taskId, at, title, body }`, one for each task.
 * A task in the Set `undeliveredTaskIds` that is due within the lead time is reminded when it is due.
 */
export function planReminders(tasks, { now, locale, undeliveredTaskIds }) {
  return tasks
    .filter(hasOpenDeadline)
    .map((task) => ({
      task,
      at: getReminderTime(task.deadline, now, undeliveredTaskIds.has(task.id)),
    }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || a.task.zone - b.task.zone)
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ task, at }) => ({
      taskId: task.id,
      at,
      title: task.title,
      body: describeDeadline(task.deadline, locale),
    }));
}
