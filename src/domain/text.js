const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Unicode normalization does not decompose these.
const FOLDED_CHARACTERS = {
  ł: "l",
  ø: "o",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const FOLDED_CHARACTER = new RegExp(
  `[${Object.keys(FOLDED_CHARACTERS).join("")}]`,
  "g",
);
const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/gu;

/** Returns `text` without the characters that SQLite and PostgreSQL cannot store. */
export function removeUnstorableCharacters(text) {
  return text.replace(NUL_OR_LONE_SURROGATE, "");
}

export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, " ");
}

/** Returns the form of a tag name or alias in which two equal names compare equal. */
export function normalizeName(name) {
  return collapseWhitespace(name.normalize("NFKC")).toLowerCase();
}

/** Returns `text` in lower case without accents or typographic quotes. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .replace(FOLDED_CHARACTER, (character) => FOLDED_CHARACTERS[character]);
}

/** Returns `count` with the matching noun form: "1 task", "2,000 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
