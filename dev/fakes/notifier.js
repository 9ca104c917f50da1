import { createEmitter } from "./createEmitter";

/** An in-memory notifier. The permission prompt changes `permission` to `promptResult`. */
export function createFakeNotifier() {
  const taps = createEmitter();

  const notifier = {
    permission: "requestable",
    promptResult: "granted",
    promptCount: 0,
    // Maps a task id to `{ at, title, body }`.
    scheduledReminders: new Map(),
    deliveredTaskIds: new Set(),
    // The task of the notification whose tap launches the app.
    launchTaskId: null,

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission !== "requestable") return;
      notifier.promptCount += 1;
      notifier.permission = notifier.promptResult;
    },
    async schedule(taskId, at, content) {
      notifier.scheduledReminders.set(taskId, { at, ...content });
    },
    async cancel(taskId) {
      notifier.scheduledReminders.delete(taskId);
    },
    getScheduledTaskIds: async () => [...notifier.scheduledReminders.keys()],
    async dismiss(taskId) {
      notifier.deliveredTaskIds.delete(taskId);
    },
    getDeliveredTaskIds: async () => [...notifier.deliveredTaskIds],
    addTapListener(listener) {
      if (notifier.launchTaskId) listener(notifier.launchTaskId);
      notifier.launchTaskId = null;
      return taps.addListener(listener);
    },

    deliverReminder(taskId) {
      notifier.scheduledReminders.delete(taskId);
      notifier.deliveredTaskIds.add(taskId);
    },
    tapReminder: taps.emit,
  };
  return notifier;
}
