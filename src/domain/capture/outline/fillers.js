import { trimSeparators } from "../strings";
import {
  AFTERTHOUGHTS,
  CLOSING_PHRASES,
  CONNECTORS,
  DISCOURSE_MARKERS,
  FUNCTION_WORDS,
  INTENT_ADVERBS,
  INTENT_PHRASES,
  INTENT_SUBJECTS,
  MODAL_PHRASES,
  REQUEST_PHRASES,
} from "../words/prose";
import {
  AMBIGUOUS_VERBS,
  CLEAR_VERBS,
  VERB_OBJECT_STARTS,
} from "../words/verbs";
import { createAlternation } from "../words/wordList";

/** Returns an alternation in which each apostrophe is straight, typographic or absent. */
export function createPhrasePattern(phrases) {
  return createAlternation(phrases).replaceAll("'", "['’]?");
}

const HESITATION =
  /(?:^|,? )(?:[Uu]m+|[Uu]h+m?|[Ee]rm|[Hh]m+)(?:,|\.{1,3}|…)?(?= |$)/g;
const SUBJECT = createPhrasePattern(INTENT_SUBJECTS);
const ADVERBS = `(?:${createAlternation(INTENT_ADVERBS)} ){0,2}`;
const TRAILING_ADVERBS = `(?:${createAlternation(INTENT_ADVERBS.filter((word) => word !== "do"))} ){0,2}`;
/** Matches "I need to", "don't forget to" and the like, with the space that follows. */
export const INTENT = `(?:(?:${SUBJECT} )?${ADVERBS}${createPhrasePattern(INTENT_PHRASES)}|${SUBJECT} ${ADVERBS}${createPhrasePattern(MODAL_PHRASES)})[,:]? ${TRAILING_ADVERBS}`;
const MARKER = createPhrasePattern([...CONNECTORS, ...DISCOURSE_MARKERS]);
const MARKERS = `(?:${MARKER}[,.!:]? ){0,6}`;
const CLOSING = createPhrasePattern(CLOSING_PHRASES);

const INTENT_LEAD_IN = new RegExp(
  `^${MARKERS}(?:${INTENT}){1,2}(?:like,? )?`,
  "i",
);
const MARKER_LEAD_IN = new RegExp(
  `^${MARKERS}(?:${createPhrasePattern(REQUEST_PHRASES)} ${MARKERS})?`,
  "i",
);
const CONNECTOR_LEAD_IN =
  /^(?:(?:and|then|also|oh|okay|ok so|don['’]?t forget(?: about)?),? ){1,4}/i;
const FILLER_SENTENCE = new RegExp(
  `^${MARKERS}(?:${MARKER}|${CLOSING}|thanks)[.!?]?$`,
  "i",
);
const AFTERTHOUGHT = createAlternation(AFTERTHOUGHTS);
const TRAILING_FILLER = new RegExp(
  `(?:,? ${MARKERS}${CLOSING}(?: for now)?|,? ${AFTERTHOUGHT}|, thanks)[.!?]?$`,
  "i",
);
// The period of "p.m.", "15.1." or an ellipsis stays.
const FINAL_PERIOD = /。$|(?<!\.[a-z]?| \d\d?\.\d\d?)\.$/i;

export function removeHesitations(text) {
  return text.replace(HESITATION, "").trim() || text;
}

/** Returns whether `text` starts with a verb and its object. */
export function startsWithCommand(text) {
  const [verb, object] = text.toLowerCase().split(" ", 2);
  if (!object || /^(?:and|or|of|&|is|are|was)$/.test(object)) return false;
  if (CLEAR_VERBS.has(verb)) return true;
  const isName = /^\S+ [A-Z][a-z]/.test(text) && /^[a-z]/.test(text);
  return (
    AMBIGUOUS_VERBS.has(verb) &&
    (isName || VERB_OBJECT_STARTS.has(object.replace(/[,.!?]$/, "")))
  );
}

/** Returns `{ text, hasIntent }`, where `text` lacks its lead-in: "oh and I also need to". */
export function readLeadIn(clause) {
  const intent = INTENT_LEAD_IN.exec(clause);
  if (intent) return { text: clause.slice(intent[0].length), hasIntent: true };
  // Without a command after them, the words may be content: "first aid kit", "next call with Sam".
  const text = clause.replace(MARKER_LEAD_IN, "");
  const isNounUse =
    /^(?:first|second|third|next) /i.test(clause) &&
    /^\S+ (?:with|club)\b/.test(text);
  return {
    text:
      startsWithCommand(text) && !isNounUse
        ? text
        : clause.replace(CONNECTOR_LEAD_IN, ""),
    hasIntent: false,
  };
}

/** Returns whether `sentence` has no content: "Okay, so.", "That's it." */
export function isFiller(sentence) {
  return FILLER_SENTENCE.test(sentence);
}

/** Returns the task in `clause`, without the lead-in, the closing words and the final period. */
export function removeFillers(clause) {
  const { text } = readLeadIn(clause);
  const finalPunctuation =
    text !== clause && text.endsWith("?") ? /\?$/ : FINAL_PERIOD;
  const task = trimSeparators(
    text.replace(TRAILING_FILLER, "").replace(finalPunctuation, ""),
  );
  return task && !FUNCTION_WORDS.has(task) ? task : clause;
}
