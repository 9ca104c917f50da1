import { createStore } from "zustand/vanilla";
import { findNewDeadlineTaskIds } from "../domain/reminders";
import { updatePreferences } from "./preferencesStore";
import { reconcileReminders } from "./reconcileReminders";
import { requestPermission, requestPermissionOnce } from "./reminderPermission";

// Keeps the work out of the launch and out of the animation that follows a tap.
export const RECONCILE_DELAY_MS = 500;

export function createReminderStore() {
  return createStore(() => ({
    // "granted", "requestable" or "blocked"; null until it has been read.
    permission: null,
    hasRequestedPermission: false,
    // The result and the input of the last reconciliation.
    reminders: [],
    reconciledTasksById: null,
    hasFailed: false,
  }));
}

function reportFailure(app, error) {
  console.error("Updating reminders failed", error);
  app.stores.reminders.setState({ reminders: [], hasFailed: true });
}

/** Clearing the failure triggers a reconciliation. */
export function retryReminders(app) {
  app.stores.reminders.setState({ hasFailed: false });
}

export function allowReminders(app) {
  return requestPermission(app).catch((error) => reportFailure(app, error));
}

export async function setRemindersEnabled(app, remindersEnabled) {
  const isSaved = await updatePreferences(app, { remindersEnabled });
  const { permission } = app.stores.reminders.getState();
  if (isSaved && remindersEnabled && permission === "requestable")
    await allowReminders(app);
}

function startPermissionPrompt(app) {
  const { board, preferences, reminders } = app.stores;
  return board.subscribe((state, previousState) => {
    if (
      reminders.getState().hasRequestedPermission ||
      !preferences.getState().remindersEnabled
    )
      return;
    const taskIds = findNewDeadlineTaskIds(
      state.tasksById,
      previousState.tasksById,
    );
    if (taskIds.length > 0)
      requestPermissionOnce(app, taskIds).catch((error) =>
        reportFailure(app, error),
      );
  });
}

function addFieldListener(store, field, listener) {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}

/** Reconciles at launch, on foreground and after each relevant change. Returns the stop function. */
export function startReminders(app) {
  const { services, stores } = app;
  let isInBackground = false;
  let queueTail = Promise.resolve();
  let timeoutId;

  function enqueueReconciliation() {
    queueTail = queueTail
      .then(() => reconcileReminders(app))
      .catch((error) => reportFailure(app, error));
  }

  function requestReconciliation() {
    clearTimeout(timeoutId);
    // Timers do not fire in the background.
    if (isInBackground) enqueueReconciliation();
    else timeoutId = setTimeout(enqueueReconciliation, RECONCILE_DELAY_MS);
  }

  function setIsInBackground(value) {
    isInBackground = value;
    requestReconciliation();
  }

  const stopFunctions = [
    startPermissionPrompt(app),
    services.lifecycle.addForegroundListener(() => setIsInBackground(false)),
    services.lifecycle.addBackgroundListener(() => setIsInBackground(true)),
    addFieldListener(stores.board, "tasksById", requestReconciliation),
    addFieldListener(stores.clock, "today", requestReconciliation),
    addFieldListener(
      stores.preferences,
      "remindersEnabled",
      requestReconciliation,
    ),
    addFieldListener(stores.reminders, "permission", requestReconciliation),
    addFieldListener(stores.reminders, "hasFailed", (hasFailed) => {
      if (!hasFailed) requestReconciliation();
    }),
    () => clearTimeout(timeoutId),
  ];
  requestReconciliation();
  return () => stopFunctions.forEach((stop) => stop());
}
