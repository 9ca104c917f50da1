import { createStore } from "zustand/vanilla";

export function createPremiumStore() {
  return createStore(() => ({}));
}

export async function loadPremium() {}

export function startPremiumUpdates() {
  return () => {};
}
