import { shallow } from "zustand/vanilla/shallow";
import {
  findNewDeadlineTaskIds,
  hasOpenDeadline,
  planReminders,
} from "../domain/reminders";
import { refreshPermission } from "./reminderPermission";

async function applyReminders(app, reminders, scheduledTaskIds) {
  const { notifier } = app.services;
  // Empty at launch, so all are set again: Android still lists the alarms that a force stop dropped.
  const previousReminders = app.stores.reminders.getState().reminders;
  const isScheduled = (reminder) =>
    scheduledTaskIds.includes(reminder.taskId) &&
    shallow(
      reminder,
      previousReminders.find(({ taskId }) => taskId === reminder.taskId),
    );

  // Cancelling comes first, so the pending count never exceeds the limit of iOS.
  for (const taskId of scheduledTaskIds) {
    if (!reminders.some((reminder) => reminder.taskId === taskId))
      await notifier.cancel(taskId);
  }
  for (const reminder of reminders) {
    const { taskId, at, ...content } = reminder;
    if (!isScheduled(reminder)) await notifier.schedule(taskId, at, content);
  }
}

async function dismissStaleReminders(notifier, tasksById) {
  for (const taskId of await notifier.getDeliveredTaskIds()) {
    if (!hasOpenDeadline(tasksById.get(taskId))) await notifier.dismiss(taskId);
  }
}

/** Makes the device's notifications match the stored tasks. Calls must not overlap. */
export async function reconcileReminders(app) {
  const { notifier, locale, getCurrentTime } = app.services;
  const permission = await refreshPermission(app);
  const scheduledTaskIds = await notifier.getScheduledTaskIds();
  const { remindersEnabled } = app.stores.preferences.getState();
  const { reconciledTasksById } = app.stores.reminders.getState();

  const isActive = remindersEnabled && permission === "granted";
  const tasksById = isActive
    ? app.stores.board.getState().tasksById
    : new Map();
  const undeliveredTaskIds = new Set([
    ...scheduledTaskIds,
    ...findNewDeadlineTaskIds(tasksById, reconciledTasksById ?? tasksById),
  ]);
  const reminders = planReminders([...tasksById.values()], {
    now: getCurrentTime(),
    locale,
    undeliveredTaskIds,
  });

  await applyReminders(app, reminders, scheduledTaskIds);
  await dismissStaleReminders(notifier, tasksById);
  app.stores.reminders.setState({
    reminders,
    reconciledTasksById: tasksById,
    hasFailed: false,
  });
}
