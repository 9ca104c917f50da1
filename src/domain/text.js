const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/gu;

/** Returns `text` without the characters that SQLite and PostgreSQL cannot store. */
export function removeUnstorableCharacters(text) {
  return text.replace(NUL_OR_LONE_SURROGATE, "");
}

/** Returns the form of a tag name or alias in which two equal names compare equal. */
export function normalizeName(name) {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
}

/** Returns `text` in lower case without accents or typographic apostrophes. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .replace(/[‘’]/g, "'");
}

/** Returns `count` with the matching noun form: "1 task", "2,000 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
