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
// No u flag: Babel rewrites that form to one that also removes the character before a low surrogate.
const SURROGATE_PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
// Controls, the byte order mark, direction marks, the zero-width space and attachment placeholders.
const INVISIBLE_CHARACTERS =
  /[\u0001-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

// On Hermes, each call of toLocaleString constructs a formatter.
const COUNT_FORMAT = new Intl.NumberFormat();

/** Returns `text` without NUL and lone surrogates, which SQLite and PostgreSQL cannot store. */
export function removeUnstorableCharacters(text) {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, "$1");
}

export function removeInvisibleCharacters(text) {
  return removeUnstorableCharacters(text).replace(INVISIBLE_CHARACTERS, "");
}

/** Returns `text` as one trimmed line with single spaces and no invisible characters. */
export function collapseWhitespace(text) {
  return removeInvisibleCharacters(text).replace(/\s+/g, " ").trim();
}

export function isBlank(text) {
  return collapseWhitespace(text) === "";
}

export function splitLines(text) {
  return text.split(LINE_BREAK);
}

/** Returns the form in which two spellings of one `name` compare equal. Accents stay. */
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
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

export function preventLineBreaks(text) {
  return text.replaceAll(" ", "\u00a0");
}
