// Typed text that is not in the database, kept while the app runs so that leaving a screen loses none.
const textsByKey = new Map();

export function getTextDraft(key) {
  return textsByKey.get(key);
}

/** A blank `text` removes the draft. */
export function setTextDraft(key, text) {
  if (text.trim() === "") textsByKey.delete(key);
  else textsByKey.set(key, text);
}

export function clearTextDrafts() {
  textsByKey.clear();
}
