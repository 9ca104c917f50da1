import { createStore } from "zustand/vanilla";
import { getTextDrafts, writeTextDraft } from "../db/textDrafts";
import { removeUnstorableCharacters } from "../domain/text";
import { saveChanges } from "./saveChanges";

const getDraftKey = (taskId, field) => `${taskId}:${field}`;

/** Text that was typed for a task but is not part of it, because it is unsent or over a limit. */
export function createTextDraftStore() {
  return createStore(() => ({}));
}

export async function loadTextDrafts({ database, stores }) {
  const entries = (await database.read(getTextDrafts)).map(
    ({ taskId, field, text }) => [getDraftKey(taskId, field), text],
  );
  stores.textDrafts.setState(Object.fromEntries(entries), true);
}

/** Returns "" without a draft. */
export function selectTextDraft(state, taskId, field) {
  return state[getDraftKey(taskId, field)] ?? "";
}

export function getTextDraft(app, taskId, field) {
  return selectTextDraft(app.stores.textDrafts.getState(), taskId, field);
}

/** The store changes before the commit, so a failed write keeps the typed text. */
export async function setTextDraft(app, taskId, field, text) {
  if (text === getTextDraft(app, taskId, field)) return;
  app.stores.textDrafts.setState({ [getDraftKey(taskId, field)]: text });
  const draft = { taskId, field, text: removeUnstorableCharacters(text) };
  await saveChanges(app, (transaction) => writeTextDraft(transaction, draft));
}
