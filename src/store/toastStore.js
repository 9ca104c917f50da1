import { createStore } from "zustand/vanilla";

export function createToastStore() {
  return createStore(() => ({ toast: null }));
}

/** Replaces the visible toast. `action` is an optional `{ label, onPress }`. */
export function showToast(app, message, action) {
  app.stores.toast.setState({ toast: { message, action } });
}

export function showUndoToast(app, message, onUndo) {
  showToast(app, message, { label: "Undo", onPress: onUndo });
}

export function hideToast(app) {
  app.stores.toast.setState({ toast: null });
}
