import { createStore } from "zustand/vanilla";

export function createReminderStore() {
  return createStore(() => ({}));
}

export function startReminders() {
  return () => {};
}
