import {
  findSchedule,
  parseStandaloneSchedule,
} from "../schedule/findSchedule";
import { splitWords, trimSeparators } from "../strings";
import {
  BACK_REFERENCES,
  CONNECTORS,
  FUNCTION_WORDS,
  NOUN_MODIFIERS,
} from "../words/prose";
import {
  CAUSATIVE_VERBS,
  DICTATION_VERBS,
  EVENT_NOUNS,
  FOLLOW_UP_VERBS,
  isVerb,
  TASK_NOUNS,
} from "../words/verbs";
import { createAlternation } from "../words/wordList";
import {
  INTENT_SOURCE,
  isFiller,
  readLeadIn,
  startsWithCommand,
} from "./fillers";
import { readMarks } from "./readMarks";
import { LOOKAROUND_LENGTH, maskEnclosedText } from "./splitSentences";

const CONNECTOR_RUN = `(?:${createAlternation(CONNECTORS)},? ){1,4}`;
const SEPARATOR = `(?:, ?(?!\\d{3})|，| [/+|] )(?:${CONNECTOR_RUN})?| ${CONNECTOR_RUN}`;
const FIRST_PERSON_INTENT = `(?=I\\b|remind me|remember|don)${INTENT_SOURCE}`;
const TYPED_BOUNDARY = new RegExp(
  `${SEPARATOR}| (?=${FIRST_PERSON_INTENT})`,
  "gi",
);
const DICTATED_BOUNDARY = new RegExp(
  `${TYPED_BOUNDARY.source}| (?=${createAlternation(DICTATION_VERBS)} )`,
  "gi",
);
const NEXT_SEPARATOR = new RegExp(SEPARATOR, "i");
const ADDITIVE_CONNECTOR =
  /and also|and then|oh,? and|after that|, (?:also|then|plus)/i;
const SUBORDINATE_CLAUSE =
  /^(?:if|when|once|after|before|while|unless|until|as soon as|since|because|for|at|in|on)\b/i;
const SUBORDINATOR =
  /^(?:that|if|whether|what|when|where|why|how|which|because|think|says?|said|things?|stuff|everything|him|her|them)$/;
const SHOPPING_VERB = /^(?:buy|get|order|pack|bring|grab|pick)$/;

/** Returns `{ text, words, hasIntent, hasDate }` for a clause without its lead-in, marks and date. */
function describeClause(clause, context) {
  const { text, hasIntent } = readLeadIn(readMarks(clause).text);
  const schedule = findSchedule(text, context);
  const undated = readLeadIn(schedule?.remainingText ?? text);
  return {
    text: undated.text,
    words: splitWords(undated.text),
    hasIntent: hasIntent || undated.hasIntent,
    hasDate: schedule !== null,
  };
}

function isTaskNoun({ words }) {
  return (
    TASK_NOUNS.has(words.join(" ")) ||
    (words.length > 1 && EVENT_NOUNS.has(words.at(-1)))
  );
}

/** In "wash and dry the towels" and "pick up and sign the form", the first verb lacks its object. */
function isComplete(clause) {
  const [verb, ...rest] = clause.words;
  const hasObject =
    rest.some((word) => !/^(?:up|out|off|in|down|and)$/.test(word)) &&
    !(rest.length === 1 && clause.text.includes(","));
  return (
    clause.words.length > 0 &&
    !isFiller(clause.text) &&
    (hasObject || !isVerb(verb))
  );
}

/** "Sign it" and "send to Sam" take their object from the previous clause. */
function refersBack({ words }) {
  const hasElidedObject =
    /^(?:send|email|give|submit|return|bring|take|add|put|upload) (?:to|in|back|away|on)\b/.test(
      words.join(" "),
    ) && !/^put away ./.test(words.join(" "));
  return (
    hasElidedObject ||
    words.slice(0, 3).some((word) => BACK_REFERENCES.has(word))
  );
}

function isDictatedBoundary(left, right) {
  const lastWord = left.words.at(-1);
  const isNounUse =
    NOUN_MODIFIERS.has(lastWord) &&
    !/^(?:the|my|a)$/.test(right.words[1]) &&
    left.words.at(-2) !== "the";
  const hasPrepositionalObject =
    /^(?:with|from|about|on|in|at|for)$/.test(right.words[1]) ||
    (right.words[1] === "to" && right.words[0] !== "reply");
  return (
    (isVerb(left.words[0]) || left.hasDate) &&
    !(CAUSATIVE_VERBS.has(left.words[0]) && left.words.length < 4) &&
    !FUNCTION_WORDS.has(lastWord) &&
    !isNounUse &&
    !hasPrepositionalObject &&
    startsWithCommand(right.text) &&
    !DICTATION_VERBS.has(right.words[1])
  );
}

function isCommaBoundary(left, right, isEnumeration) {
  const isShoppingList = SHOPPING_VERB.test(left.words[0]);
  const startsWithVerb = isVerb(right.words[0]) && right.words.length > 1;
  return (
    (startsWithVerb &&
      isVerb(left.words[0]) &&
      !isShoppingList &&
      !left.text.includes(",")) ||
    (isTaskNoun(right) &&
      (isEnumeration || right.hasDate || isTaskNoun(left))) ||
    (isTaskNoun(left) && isEnumeration && !isVerb(left.words[0]))
  );
}

function isTaskBoundary({ left, right, separator, isEnumeration }) {
  const isComma = /[,，/+|]/.test(separator);
  if (right.words.length === 0 || isFiller(right.text) || refersBack(right))
    return false;
  if (!isComplete(left) && !(isComma && isTaskNoun(left) && isTaskNoun(right)))
    return false;
  if (SUBORDINATE_CLAUSE.test(left.text)) return false;
  if (right.hasIntent)
    return separator !== " "
      ? !/^ so $/i.test(separator) || isVerb(left.words[0])
      : !SUBORDINATOR.test(left.words.at(-1)) &&
          !/^(?:tell|ask|text|list)$/.test(left.words[0]);
  if (separator === " ") return isDictatedBoundary(left, right);
  if (/\b(?:but|so) $/i.test(separator)) return false;
  if (ADDITIVE_CONNECTOR.test(separator)) return true;
  if (
    left.hasDate &&
    right.hasDate &&
    !/^(?:not|or|back|again|until|ends?|latest)$/.test(right.words[0])
  )
    return true;
  const isFollowUp =
    FOLLOW_UP_VERBS.has(right.words[0]) &&
    (!isComma ||
      /^(?:about|if|for|whether|her|what|when)$/.test(right.words[1])) &&
    right.words[1] !== "up";
  if (isFollowUp) return false;
  if (isComma)
    return (
      startsWithCommand(right.text) ||
      isCommaBoundary(left, right, isEnumeration)
    );
  // "Go to the shop and buy milk" states a purpose.
  const isPurpose =
    /^(?:go|stop|drive|sit|log)$/.test(left.words[0]) &&
    /^(?:buy|get|grab|pick)$/.test(right.words[0]) &&
    /^ and $/i.test(separator);
  return (
    startsWithCommand(right.text) &&
    !isPurpose &&
    (isVerb(left.words[0]) ||
      left.hasIntent ||
      left.hasDate ||
      isTaskNoun(left) ||
      /then|also/i.test(separator))
  );
}

/** Rewrites "tomorrow I need to call" as "tomorrow, call", so that the lead-in leaves the title. */
function removeIntentAfterDate(clause, context) {
  const intent = new RegExp(` ${INTENT_SOURCE}`, "i").exec(
    clause.slice(0, LOOKAROUND_LENGTH),
  );
  if (!intent) return clause;
  const words = trimSeparators(clause.slice(0, intent.index)).split(" ");
  const dateIndex = words.findIndex(
    (word, index) =>
      !isFiller(trimSeparators(words.slice(0, index + 1).join(" "))) ||
      /^next$/i.test(word),
  );
  const dateText = words.slice(dateIndex).join(" ");
  return dateIndex >= 0 && parseStandaloneSchedule(dateText, context)
    ? `${dateText}, ${clause.slice(intent.index + intent[0].length)}`
    : clause;
}

/** Splits a sentence where a comma, a connector or, in dictation, a verb starts another task. */
export function splitClauses(sentence, context) {
  const maskedSentence = maskEnclosedText(sentence);
  const isEnumeration = maskedSentence.split(",").length > 2;
  const clauses = [];
  let start = 0;
  for (const { 0: separator, index } of maskedSentence.matchAll(
    context.kind === "voice" ? DICTATED_BOUNDARY : TYPED_BOUNDARY,
  )) {
    const end = index + separator.length;
    const leftText =
      index - start > 2 * LOOKAROUND_LENGTH
        ? `${sentence.slice(start, start + LOOKAROUND_LENGTH / 4)} ${sentence.slice(index - LOOKAROUND_LENGTH / 4, index)}`
        : sentence.slice(start, index);
    const [rightText] = sentence
      .slice(end, end + LOOKAROUND_LENGTH)
      .split(NEXT_SEPARATOR, 1);
    const [left, right] = [leftText, rightText].map((text) =>
      describeClause(text, context),
    );
    if (isTaskBoundary({ left, right, separator, isEnumeration })) {
      clauses.push(sentence.slice(start, index));
      start = end;
    }
  }
  return [...clauses, sentence.slice(start)].map((clause) =>
    removeIntentAfterDate(clause, context),
  );
}
