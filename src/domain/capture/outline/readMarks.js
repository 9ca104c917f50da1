import { trimSeparators } from "../strings";
import { CLEAR_VERBS } from "../words/verbs";
import { createAlternation } from "../words/wordList";

const ISO_DATE = "\\d{4}-\\d\\d-\\d\\d";
const TICK = "(?:[✓✔✅☑☒√]|🗸|🗹)\\ufe0f?";
const STAR = "(?:[★☆⭐✩✪✫✭✮✯✰✱✳❗‼＊]|🌟|🚨)\\ufe0f?";

const BULLET_SYMBOL =
  "(?:[•◦▪▫‣⁃∙·●○◯■◆◇❖►▶▸➤➢➔→⇒»・\\uf0a7\\uf0b7]|🔹|🔸|👉)\\ufe0f?";
const BULLET_PUNCTUATION = "[-=]>|[-–—]{1,2}(?!\\d)|[+>](?= |>|$)";
const NUMBERING = [
  "\\d{1,3}(?:\\)|\\.\\)?(?!\\d)|[、．）]|(?: ?-|:)(?= \\D))",
  "[(\\[]\\d{1,3}[)\\]]",
  "#\\d{1,2}[.):]?(?= )",
  "\\(?(?:[a-wyz]|[ivx]{2,4})[.)](?= )",
  "[A-H][.)](?= [A-Za-z]{2})",
  "\\d\\ufe0f?\\u20e3",
  "[①-⑳]",
].join("|");
const OPEN_CHECKBOX =
  "\\[[ _/>?]?\\](?!\\()|\\( ?\\)|(?:[☐□▢◻◽⬜❏❑]|🔲)\\ufe0f?|TODO(?= [^a-z]*[a-z])";
const BULLET = new RegExp(
  `^(?:(?:${BULLET_SYMBOL}|${BULLET_PUNCTUATION}|${NUMBERING}|${OPEN_CHECKBOX}) ?){1,5}`,
);

const DONE_WORD = "(?:done|completed|finished)";
const DONE_MARKS = [
  new RegExp(`^[\\[(] ?(?:[xXv-]|${TICK}) ?[\\])]| \\[[xX]\\]$`),
  new RegExp(
    `^x (?!rays?\\b|box\\b|axis\\b|men\\b|mas\\b|\\d+ )(?:\\([A-Z]\\) )?(?:${ISO_DATE} ){0,2}`,
  ),
  new RegExp(`[\\[(]${TICK}[\\])]|${TICK}(?!\\d)(?: ${ISO_DATE})?`, "g"),
  /(?:^| )[@#]done\b(?:\([^()]{0,30}\))?/i,
  new RegExp(
    `^${DONE_WORD}(?::| [-–—]) |[\\[(]${DONE_WORD}[\\])]|(?:[,:]| [-–—]| ->) ${DONE_WORD}[.!]?$`,
    "i",
  ),
  /^DONE (?=.)|(?<!\b(?:[Gg]et|GET|[Hh]ave|HAVE|be|BE|not|NOT|almost|nearly|half)\b.{0,40}) DONE[.!]?$/,
  // Phone keyboards capitalize the first letter of a line.
  new RegExp(`^X (?=${createAlternation(CLEAR_VERBS)} )`),
  /[\u0335\u0336]/g,
];
const STRIKETHROUGH = /~~([^~]+)~~|^~([^~]+)~$/;

const URGENT_WORD = "(?:urgent(?:ly)?|asap|a\\.s\\.a\\.p)";
const NEGATION =
  "(?:\\b(?:not|non|no|nothing|never|less|isnt|if|if it['’]?s)|n['’]t)[ -](?:(?:that|so|very|super|too|really|as|longer|at all|an?) )?";
const NAME_CONTINUATION = " (?:care|rocky|ferg|treatment cent)";
const URGENT_PHRASE = `(?:(?:it['’]s|it is|that['’]s|this is|is) )?(?:(?:very|super|really) )?\\b(?=[ua])(?<!${NEGATION}|[/._-])(?:${URGENT_WORD}|as soon as possible)(?![\\w/@-]|\\.\\w|${NAME_CONTINUATION})`;
// Case-sensitive: a capitalized word after a mid-line "ASAP" or "Urgent" makes it a name.
const URGENT_NAME =
  /[a-z] (?:ASAP|Urgent) (?!Mon|Tue|Wed|Thu|Fri|Sat|Sun|Tod|Tom)[A-Z][a-z]/;
const URGENT_WORD_MARK = new RegExp(
  `[\\[(]${URGENT_PHRASE}!?[\\])]|[@#!]?${URGENT_PHRASE}[:!.]?`,
  "gi",
);
const URGENT_MARKS = [
  new RegExp(`^\\(A\\) (?:${ISO_DATE} )?|[\\[(][!*][\\])]| \\(A\\)$`),
  new RegExp(`(?<!\\d)${STAR}|${STAR}$`, "g"),
  /[!！]{2,}|^! /g,
  /^\*{1,3}(?!\.)|(?<![ ][A-C])\*{1,3}$/g,
  / @(?:flagged|flag|high|priority\((?:1|high)\))(?!\S)/i,
];

const BOLD = /\*\*([^*]+)\*\*|^__([^_]+)__$/g;
const LOWER_PRIORITY = new RegExp(`^\\([B-Z]\\) (?:${ISO_DATE} )?`);
// In todo.txt, a leading date is the creation date.
const CREATION_DATE = new RegExp(`^${ISO_DATE} (?=.* (?:[+@][a-z]|due:))`, "i");
const DUE_ATTRIBUTE = /@due\(([^()]{1,40})\)|(?:📅|🗓\ufe0f?) ?(?=\d)/gi;
// After a preposition, "#general" is part of the sentence.
const INLINE_TAG =
  /(?:^| )(?=[+#])(?<!\b(?:in|to|on|the|with|from|use|hashtag) )[+#](\p{L}[\p{L}\p{N}\p{M}_/-]*)(?=$|[ ,.])/gu;

/** Returns `text` without its leading bullets, numbering and empty checkboxes, except `*`. */
export function removeBullet(text) {
  return text.replace(BULLET, "");
}

export function removeBold(text) {
  return text.replace(BOLD, "$1$2");
}

function removeMarks(text, patterns) {
  return patterns.reduce((remainder, pattern) => {
    const replaced = remainder.replace(pattern, " ");
    return replaced === remainder
      ? remainder
      : removeBullet(replaced.replace(/ {2,}/g, " ").trim());
  }, text);
}

/** A struck part shorter than half the line is a correction, and stays as written. */
function removeStrikethrough(text) {
  return text.replace(STRIKETHROUGH, (match, double, single) =>
    match.length * 2 > text.length ? (double ?? single) : match,
  );
}

/**
 * Returns `{ text, isDone, isUrgent }`, with the done and urgent marks removed from `text`.
 * The caller removes a `*` that is a bullet.
 */
export function readMarks(markedText) {
  const urgentMarks = URGENT_NAME.test(markedText)
    ? URGENT_MARKS
    : [...URGENT_MARKS, URGENT_WORD_MARK];
  const marks = { text: markedText, isDone: false, isUrgent: false };
  // The second pass reads a leading mark that another one preceded: "★ [x] call Sam".
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    const openText = removeStrikethrough(removeMarks(marks.text, DONE_MARKS));
    const plainText = removeMarks(openText, urgentMarks);
    if (plainText === marks.text) break;
    marks.isDone ||= openText !== marks.text;
    marks.isUrgent ||= plainText !== openText;
    marks.text = trimSeparators(removeBullet(plainText));
  }
  return marks;
}

/** Returns `{ text, tagNames }` after reading the attributes of todo.txt, TaskPaper and hashtags. */
export function readAttributes(attributedText) {
  const text = attributedText
    .replace(LOWER_PRIORITY, "")
    .replace(CREATION_DATE, "")
    .replace(DUE_ATTRIBUTE, "due $1");
  const untaggedText = text.replace(INLINE_TAG, "").trim();
  if (!untaggedText) return { text, tagNames: [] };
  return {
    text: untaggedText,
    tagNames: [...text.matchAll(INLINE_TAG)].map(([, name]) => name),
  };
}
