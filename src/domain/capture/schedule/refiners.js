import { splitWords } from "../strings";
import {
  CLAUSE_CONNECTORS,
  NON_DATE_WORD_PAIRS,
  NON_DEADLINE_PREFIXES,
  NUMBER_LABELS,
  RANKED_NOUNS,
  UNITS,
} from "../words/dates";
import { isVerb } from "../words/verbs";
import { applyOffsets } from "./applyOffsets";
import { mergeAdjacentResults, removeOverlaps } from "./mergeResults";
import { readSurroundings } from "./readSurroundings";
import { getEndIndex, getRequirement, isVagueTime, Requires } from "./results";

// Characters that join a phrase to a longer token: a URL, a file name, a price or a range.
const JOINED_BEFORE = /(?:[a-z\dÀ-ž/\\_#$€£=~+]|\S[-–.@]|\d[:,])$/i;
const JOINED_AFTER = /^(?:[À-ž/\\_%"”=~+°]|[-–.@][a-z\d]|[:,]\d)/i;
const FOLLOWING_TIME = /^ \d\d?(?::\d\d| ?[ap]\.?m\b)/i;

function isWholeToken(text, result) {
  const endIndex = getEndIndex(result);
  const before = text.slice(Math.max(0, result.index - 2), result.index);
  return (
    !JOINED_BEFORE.test(before) &&
    !JOINED_AFTER.test(text.slice(endIndex, endIndex + 2))
  );
}

function hasOtherMeaning(text, result) {
  const { previousWord, nextWord } = readSurroundings(
    text,
    result.index,
    getEndIndex(result),
  );
  const words = splitWords(result.text);
  const isOnlyNumbers = !/[a-z]|\d{4}/i.test(result.text);
  const isBeforeTime = FOLLOWING_TIME.test(text.slice(getEndIndex(result)));
  return (
    (!isBeforeTime && NON_DATE_WORD_PAIRS.has(`${previousWord} ${words[0]}`)) ||
    NON_DATE_WORD_PAIRS.has(`${words.at(-1)} ${nextWord}`) ||
    (isOnlyNumbers && NUMBER_LABELS.has(previousWord)) ||
    (/\d$/.test(result.text) && UNITS.has(nextWord)) ||
    (/^(?:the )?\d+[a-z]{2}$/i.test(result.text) &&
      RANKED_NOUNS.has(nextWord) &&
      !result.start.isCertain("hour")) ||
    (result.text.endsWith(" may") &&
      (isVerb(nextWord) || /^(?:be|have|need|not)$/.test(nextWord)))
  );
}

function removeNonDates({ text }, results) {
  return results.filter(
    (result) => isWholeToken(text, result) && !hasOtherMeaning(text, result),
  );
}

function meetsRequirement(requirement, surroundings) {
  const {
    preposition,
    previousWord,
    hasDueKeyword,
    isClauseStart,
    isClauseEnd,
    isDirectObject,
  } = surroundings;
  switch (requirement) {
    case Requires.NOTHING:
      return true;
    case Requires.ADVERBIAL_POSITION:
      return (
        isClauseEnd ||
        preposition !== null ||
        !(isDirectObject || CLAUSE_CONNECTORS.has(previousWord))
      );
    case Requires.CLAUSE_EDGE:
      return (
        isClauseStart || isClauseEnd || hasDueKeyword || preposition === "at"
      );
    case Requires.CLAUSE_END:
      return isClauseEnd;
    case Requires.PREPOSITION:
      return isClauseEnd && preposition !== null;
    case Requires.DUE_KEYWORD:
      return isClauseEnd && hasDueKeyword;
    default:
      return false;
  }
}

/** "Watch Friday the 13th", but not "watch Friday". */
function isTitleOfWork({ text }, { previousWord, nextWord }) {
  return (
    /^(?:watch|read)$/.test(previousWord) &&
    /^[A-Z][a-z]/.test(text) &&
    (nextWord !== "" || splitWords(text).length > 2)
  );
}

/** Drops the results that their context does not mark as deadlines, unless `isKnownSchedule`. */
function removeNonDeadlines({ text, option }, results) {
  if (option.isKnownSchedule)
    return results.filter((result) => !isVagueTime(result));
  return results.filter((result) => {
    const surroundings = readSurroundings(
      text,
      result.index,
      getEndIndex(result),
    );
    const { preposition, previousWord, isPossessive, hasDueKeyword } =
      surroundings;
    // "For Friday's meeting" and "before the March 3 launch" date the task.
    const isPreparation =
      hasDueKeyword || Boolean(preposition?.startsWith("for"));
    if (
      NON_DEADLINE_PREFIXES.has(previousWord) &&
      !isPreparation &&
      !preposition?.startsWith("starting")
    )
      return false;
    if (
      isPossessive &&
      !isPreparation &&
      !/^(?:tomorrow|tonight)/i.test(result.text)
    )
      return false;
    return (
      !isTitleOfWork(result, surroundings) &&
      meetsRequirement(getRequirement(result), surroundings)
    );
  });
}

export const refiners = [
  removeNonDates,
  removeOverlaps,
  mergeAdjacentResults,
  applyOffsets,
  removeNonDeadlines,
].map((refine) => ({ refine }));
