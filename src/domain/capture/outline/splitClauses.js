import {
  findSchedule,
  parseStandaloneSchedule,
} from "../schedule/findSchedule";
import { splitWords, trimSeparators } from "../strings";
import { CONNECTORS, SEQUENCE_WORDS } from "../words/prose";
import { DICTATION_VERBS } from "../words/verbs";
import { createAlternation } from "../words/wordList";
import { INTENT, isFiller, readLeadIn, startsWithCommand } from "./fillers";
import { isTaskBoundary } from "./isTaskBoundary";
import { readMarks } from "./readMarks";
import { LOOKAROUND_LENGTH, maskEnclosedText } from "./splitSentences";

const CONNECTOR_RUN = `(?:${createAlternation(CONNECTORS)},? ){1,4}`;
const PUNCTUATION = "(?:, |,(?!\\d)|，| [/+|] )";
const SEPARATOR = new RegExp(
  `${PUNCTUATION}(?:${CONNECTOR_RUN})?| ${CONNECTOR_RUN}`,
  "i",
);
const SPACE_BEFORE_INTENT = ` (?=I\\b|remind me|remember|don)(?=${INTENT})`;
const SPACE_BEFORE_VERB = ` (?=(?:${createAlternation(SEQUENCE_WORDS)} )?${createAlternation(DICTATION_VERBS)} )`;
const TYPED_BOUNDARY = new RegExp(
  `${SEPARATOR.source}|${SPACE_BEFORE_INTENT}`,
  "gi",
);
const DICTATED_BOUNDARY = new RegExp(
  `${TYPED_BOUNDARY.source}|${SPACE_BEFORE_VERB}`,
  "gi",
);
const INNER_INTENT = new RegExp(` ${INTENT}`, "i");

/** Returns `{ text, words, hasIntent, hasDate }` for a clause without its lead-in, marks and date. */
function describeClause(clause, context) {
  const leadIn = readLeadIn(readMarks(clause).text);
  const schedule = findSchedule(leadIn.text, context);
  const { text, hasIntent } = schedule
    ? readLeadIn(schedule.remainingText)
    : leadIn;
  return {
    text,
    words: splitWords(text),
    hasIntent: hasIntent || leadIn.hasIntent,
    hasDate: schedule !== null,
  };
}

function describeSentence(maskedSentence) {
  const segments = maskedSentence.split(/, ?/);
  const commandCount = segments.filter((segment) =>
    startsWithCommand(readLeadIn(segment).text),
  ).length;
  const isEnumeration = segments.length > 2;
  return {
    isEnumeration,
    isCommandList: isEnumeration && commandCount > segments.length / 2,
  };
}

/** Only the ends of a clause decide a boundary, so a long one is shortened to keep the cost linear. */
function getClauseEnds(sentence, start, end) {
  const endLength = LOOKAROUND_LENGTH / 2;
  return end - start > LOOKAROUND_LENGTH
    ? `${sentence.slice(start, start + endLength)} ${sentence.slice(end - endLength, end)}`
    : sentence.slice(start, end);
}

/** Returns the text up to the next separator. "Also" in "I also need to" is not one. */
function getNextClause(sentence, start) {
  const text = sentence.slice(start, start + LOOKAROUND_LENGTH);
  const body = readLeadIn(text).text;
  return text.slice(0, text.length - body.length) + body.split(SEPARATOR, 1)[0];
}

/** Rewrites "so tomorrow I need to call" as "tomorrow, call", so the lead-in leaves the title. */
function removeIntentAfterDate(clause, context) {
  const intent = INNER_INTENT.exec(clause.slice(0, LOOKAROUND_LENGTH));
  if (!intent) return clause;
  const words = trimSeparators(clause.slice(0, intent.index)).split(" ");
  const dateIndex = words.findIndex(
    (word) => /^next$/i.test(word) || !isFiller(trimSeparators(word)),
  );
  const dateText = words.slice(dateIndex).join(" ");
  return parseStandaloneSchedule(dateText, context)
    ? `${dateText}, ${clause.slice(intent.index + intent[0].length)}`
    : clause;
}

/** Splits a sentence where a comma, a connector or, in dictation, a verb starts another task. */
export function splitClauses(sentence, context) {
  const maskedSentence = maskEnclosedText(sentence);
  const boundary =
    context.kind === "voice" ? DICTATED_BOUNDARY : TYPED_BOUNDARY;
  if (maskedSentence.search(boundary) === -1)
    return [removeIntentAfterDate(sentence, context)];

  const sentenceTraits = describeSentence(maskedSentence);
  const clauses = [];
  let start = 0;
  for (const { 0: separator, index } of maskedSentence.matchAll(boundary)) {
    const end = index + separator.length;
    const left = describeClause(getClauseEnds(sentence, start, index), context);
    const right = describeClause(getNextClause(sentence, end), context);
    if (isTaskBoundary(left, separator, right, sentenceTraits)) {
      clauses.push(sentence.slice(start, index));
      start = end;
    }
  }
  return [...clauses, sentence.slice(start)].map((clause) =>
    removeIntentAfterDate(clause, context),
  );
}
