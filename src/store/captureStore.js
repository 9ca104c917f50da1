import { createStore } from "zustand/vanilla";

export function createCaptureStore() {
  return createStore(() => ({ captures: [] }));
}

export async function loadCaptures() {}
