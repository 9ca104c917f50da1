import { CLEAR_VERBS } from "../words/verbs";
import { createAlternation } from "../words/wordList";

const ISO_DATE = "\\d{4}-\\d\\d-\\d\\d";
const EMOJI_STYLE = "\\ufe0f?";

// The private-use characters are the bullets of Word's Symbol and Wingdings fonts.
const BULLET_SYMBOL = `(?:[•◦▪▫‣⁃∙·●○◯■◆◇❖►▶▸➤➢➔→⇒»・\\uf0a7\\uf0b7]|🔹|🔸|👉)${EMOJI_STYLE}`;
const BULLET_PUNCTUATION = "[-=]>|[-–—]{1,2}(?!\\d)|[+>](?= |>|$)";
const DIGIT_NUMBERING =
  "\\d{1,3}(?:[)、．）]|\\.\\)?(?!\\d)|(?: ?-|:)(?= \\D))";
const BRACKETED_NUMBERING = "[(\\[]\\d{1,3}[)\\]]|#\\d{1,2}[.):]?(?= )";
const LETTER_NUMBERING =
  "\\(?(?:[a-wyz]|[ivx]{2,4})[.)](?= )|[A-H][.)](?= [A-Za-z]{2})";
const SYMBOL_NUMBERING = `\\d${EMOJI_STYLE}\\u20e3|[①-⑳]`;
const EMPTY_BRACKETS = "\\[[ _/>?]?\\](?!\\()|\\( ?\\)";
const EMPTY_BOX = `(?:[☐□▢◻◽⬜❏❑]|🔲)${EMOJI_STYLE}`;
const TODO_KEYWORD = "TODO(?= [^a-z]*[a-z])";
const ANY_BULLET = [
  BULLET_SYMBOL,
  BULLET_PUNCTUATION,
  DIGIT_NUMBERING,
  BRACKETED_NUMBERING,
  LETTER_NUMBERING,
  SYMBOL_NUMBERING,
  EMPTY_BRACKETS,
  EMPTY_BOX,
  TODO_KEYWORD,
].join("|");

export const LEADING_BULLETS = new RegExp(`^(?:(?:${ANY_BULLET}) ?){1,5}`);

const TICK = `(?:[✓✔✅☑☒√]|🗸|🗹)${EMOJI_STYLE}`;
const CHECKED_BOX = `^[\\[(] ?(?:[xXv-]|${TICK}) ?[\\])]| \\[[xX]\\]$`;
const TICK_WITH_DATE = `[\\[(]${TICK}[\\])]|${TICK}(?!\\d)(?: ${ISO_DATE})?`;
const NOT_AN_X_WORD = "(?!(?:rays?|box|axis|men|mas)\\b|\\d+ )";
const TODO_TXT_COMPLETION = `^x ${NOT_AN_X_WORD}(?:\\([A-Z]\\) )?(?:${ISO_DATE} ){0,2}`;
// Phone keyboards capitalize the first letter of a line.
const CAPITAL_X_BEFORE_VERB = `^X (?=${createAlternation(CLEAR_VERBS)} )`;
const DONE_TAG = "(?:^| )[@#]done\\b(?:\\([^()]{0,30}\\))?";
const DONE_WORD = "(?:done|completed|finished)";
const SEPARATED_DONE_WORD = `^${DONE_WORD}(?::| [-–—]) |[\\[(]${DONE_WORD}[\\])]|(?:[,:]| [-–—]| ->) ${DONE_WORD}[.!]?$`;
// "Get taxes DONE" is open.
const UNFINISHED_WORDING =
  "\\b(?:[Gg]et|GET|[Hh]ave|HAVE|be|BE|not|NOT|almost|nearly|half)\\b.{0,40}";
const UPPER_CASE_DONE = `^DONE |(?<!${UNFINISHED_WORDING}) DONE[.!]?$`;

export const DONE_MARKS = [
  new RegExp(CHECKED_BOX),
  new RegExp(TODO_TXT_COMPLETION),
  new RegExp(CAPITAL_X_BEFORE_VERB),
  new RegExp(TICK_WITH_DATE, "g"),
  new RegExp(DONE_TAG, "i"),
  new RegExp(SEPARATED_DONE_WORD, "i"),
  new RegExp(UPPER_CASE_DONE),
];
export const COMBINING_STROKES = /[\u0335\u0336]/g;
export const STRIKETHROUGH = /~~([^~]+)~~|^~([^~]+)~$/;

const STAR = `(?:[★☆⭐✩✪✫✭✮✯✰✱✳❗‼＊]|🌟|🚨)${EMOJI_STYLE}`;
// "5★ review" is a rating, "*.tmp" a file pattern and "A*" a grade.
const STAR_MARK = `(?<!\\d)${STAR}|${STAR}$`;
const ASTERISK_MARK = "^\\*{1,3}(?!\\.)|(?<! [A-C])\\*{1,3}$";
const TOP_PRIORITY = `^\\(A\\) (?:${ISO_DATE} )?| \\(A\\)$|[\\[(][!*][\\])]`;
const EXCLAMATIONS = "[!！]{2,}|^! ";
const PRIORITY_TAG = " @(?:flagged|flag|high|priority\\((?:1|high)\\))(?!\\S)";

export const URGENT_SYMBOL_MARKS = [
  new RegExp(TOP_PRIORITY),
  new RegExp(STAR_MARK, "g"),
  new RegExp(EXCLAMATIONS, "g"),
  new RegExp(ASTERISK_MARK, "g"),
  new RegExp(PRIORITY_TAG, "i"),
];

const URGENT_WORD = "(?:urgent(?:ly)?|asap|a\\.s\\.a\\.p|as soon as possible)";
const URGENT_LEAD_IN =
  "(?:\\b(?:it['’]s|it is|that['’]s|this is|is) )?(?:\\b(?:very|super|really) )?";
const NEGATION =
  "(?:\\b(?:not|non|no|nothing|never|less|isnt|if|if it['’]?s)|n['’]t)[ -]";
const QUALIFIER =
  "(?:(?:that|so|very|super|too|really|as|longer|at all|an?) )?";
const NOT_NEGATED = `(?<!${NEGATION}${QUALIFIER}|[/._-])`;
const NOT_CONTINUED = "(?![\\w/@-]|\\.\\w| (?:care|rocky|ferg|treatment cent))";
const URGENT_PHRASE = `${URGENT_LEAD_IN}\\b(?=[ua])${NOT_NEGATED}${URGENT_WORD}${NOT_CONTINUED}`;

export const URGENT_WORD_MARK = new RegExp(
  `[\\[(]${URGENT_PHRASE}!?[\\])]|[@#!]?${URGENT_PHRASE}[:!.]?`,
  "gi",
);

const NOT_A_DAY = "(?!Mon|Tue|Wed|Thu|Fri|Sat|Sun|Today|Tomorrow)";

/** A capitalized word after a mid-line "ASAP" or "Urgent" makes it part of a name. */
export const URGENT_NAME = new RegExp(
  `[a-z] (?:ASAP|Urgent) ${NOT_A_DAY}[A-Z][a-z]`,
);

export const BOLD = /\*\*([^*]+)\*\*|^__([^_]+)__$/g;
export const LOWER_PRIORITY = new RegExp(`^\\([B-Z]\\) (?:${ISO_DATE} )?`);
export const DUE_ATTRIBUTE = /@due\(([^()]{1,40})\)|(?:📅|🗓\ufe0f?) ?(?=\d)/gi;

/** On a todo.txt line, a leading date is the creation date. */
export const CREATION_DATE = new RegExp(
  `^${ISO_DATE} (?=.* (?:[+@][a-z]|due:))`,
  "i",
);

// After a preposition, "#general" is part of the sentence.
const NOT_AN_OBJECT = "(?<!\\b(?:in|to|on|the|with|from|use|hashtag) )";
const TAG_NAME = "\\p{L}[\\p{L}\\p{N}\\p{M}_/-]*";

export const INLINE_TAG = new RegExp(
  `(?:^| )(?=[+#])${NOT_AN_OBJECT}[+#](${TAG_NAME})(?=$|[ ,.])`,
  "gu",
);
