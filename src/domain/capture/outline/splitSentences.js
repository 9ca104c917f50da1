import { ABBREVIATIONS } from "../words/prose";
import { readLeadIn, startsWithCommand } from "./fillers";

export const LOOKAROUND_LENGTH = 120;
const ENCLOSED_TEXT =
  /\([^()]{0,200}\)|\[[^[\]]{0,200}\]|"[^"]{0,200}"|“[^“”]{0,200}”|`[^`]{0,200}`|&#?\w{1,8};|https?:\/\/\S*[^\s.,;]/g;
const SEMICOLON = /[;；](?![-]?\))| [•·] /g;
const SENTENCE_END = /[;；](?![-]?\))| [•·] |[。！？]|[.!?…](?= )/g;

/** Returns `text` with brackets, quotations and URLs overwritten, so nothing splits inside them. */
export function maskEnclosedText(text) {
  return text.replace(ENCLOSED_TEXT, (match) => "_".repeat(match.length));
}

function isSentenceEnd(text, index) {
  const before = text.slice(Math.max(0, index - LOOKAROUND_LENGTH), index);
  const after = text.slice(index + 2, index + LOOKAROUND_LENGTH);
  const word = before.slice(before.lastIndexOf(" ") + 1).toLowerCase();
  const leadIn = readLeadIn(after);
  const startsTask = leadIn.hasIntent || startsWithCommand(leadIn.text);
  if (text[index] !== ".") return startsTask || /^[A-Z]\S* /.test(after);
  if (/^(?:dr|mr|mrs|ms|prof|st|e\.g|i\.e|vs)$/.test(word)) return false;
  // An abbreviation, an initial, an ordinal ("3. Stock") or an ellipsis.
  const isAmbiguous =
    ABBREVIATIONS.has(word) || /^.$|\.\p{L}?$|^\d\d?$|\d\.\d+$/u.test(word);
  return !isAmbiguous || startsTask || /^(?:I|It|The|Then|Also)\b/.test(after);
}

/** Splits at semicolons and, unless `isListItem`, at the ends of sentences. */
export function splitSentences(text, isListItem) {
  const sentences = [];
  let start = 0;
  for (const { 0: separator, index } of maskEnclosedText(text).matchAll(
    isListItem ? SEMICOLON : SENTENCE_END,
  )) {
    const isPunctuation = ".!?…".includes(separator);
    if (isPunctuation && !isSentenceEnd(text, index)) continue;
    sentences.push(
      text.slice(
        start,
        isPunctuation || separator === "！" ? index + 1 : index,
      ),
    );
    start = index + separator.length;
  }
  return [...sentences, text.slice(start)]
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}
