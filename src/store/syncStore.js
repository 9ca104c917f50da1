import { createStore } from "zustand/vanilla";

export function createSyncStore() {
  return createStore(() => ({ isEnabled: false }));
}

export async function loadSyncState() {}

export function startSync() {
  return () => {};
}

export async function syncNow() {}
