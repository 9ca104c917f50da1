import { createStore } from "zustand/vanilla";

/** By key, typed text that is not in the database, kept so that leaving a screen loses none. */
export function createTextDraftStore() {
  return createStore(() => ({}));
}

export function getTextDraft(app, key) {
  return app.stores.textDrafts.getState()[key];
}

/** A blank `text` removes the draft. */
export function setTextDraft(app, key, text) {
  app.stores.textDrafts.setState({ [key]: text.trim() ? text : undefined });
}

export function clearTextDrafts(app) {
  app.stores.textDrafts.setState({}, true);
}
