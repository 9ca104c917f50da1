import { CLAUSE_CONNECTORS } from "../words/dates";
import { CLEAR_VERBS, isVerb } from "../words/verbs";

// Bounds the cost of the patterns that are anchored at the end.
const WINDOW_LENGTH = 40;
const COPULA = "(?:(?:which|that|it)(?: is|['’]s) |is |are |was )?";
const DUE_KEYWORD = `${COPULA}(?:due(?: date| by| on| at| before)?|deadline(?: is)?|by|before|no later than)`;
const OTHER_PREPOSITION = `${COPULA}(?:on|at|around|for|until|till|starting(?: on| from)?)`;
const PREPOSITION = new RegExp(
  `(?:\\b(?:(${DUE_KEYWORD})|(${OTHER_PREPOSITION}))(?:: ?| )(?:the )?|(?<!\\S)@ ?)$`,
  "i",
);
// In these the word belongs to the verb: "stop by Friday", "turn the heating on Friday".
const VERB_PARTICLE =
  /\b(?:(?:stop|drop|swing|come|pop) by|(?:turn|switch) (?!on |off |in )[a-z ]+ on) $/i;
const PREVIOUS_WORD = /([\p{L}\p{N}]+)\.? $/u;
const NEXT_WORDS = /^ ([\p{L}\p{N}]+)(?: ([\p{L}\p{N}]+))?/u;

/** Describes the text around `text.slice(start, end)`. Words are in lower case, or "" if absent. */
export function readSurroundings(text, start, end) {
  const before = text.slice(Math.max(0, start - WINDOW_LENGTH), start);
  const after = text.slice(end, end + WINDOW_LENGTH).toLowerCase();
  const preposition = VERB_PARTICLE.test(before)
    ? null
    : PREPOSITION.exec(before);
  const previousWord = PREVIOUS_WORD.exec(before)?.[1].toLowerCase() ?? "";
  const [, nextWord = "", secondNextWord] = NEXT_WORDS.exec(after) ?? [];
  const isPossessive = /^['’ ]s(?: |$)/.test(after);
  const isBeforeCommand =
    CLEAR_VERBS.has(nextWord) &&
    secondNextWord !== undefined &&
    !CLAUSE_CONNECTORS.has(secondNextWord);
  const phraseStart = start - (preposition?.[0].length ?? 0);
  return {
    previousWord,
    nextWord,
    phraseStart,
    isPossessive,
    preposition: preposition?.[0].trim().toLowerCase() ?? null,
    hasDueKeyword: Boolean(preposition?.[1]),
    isDirectObject: isVerb(previousWord) && start === previousWord.length + 1,
    isBeforeLastWord: nextWord !== "" && secondNextWord === undefined,
    isClauseStart: previousWord === "",
    isClauseEnd:
      !isPossessive &&
      (nextWord === "" ||
        CLAUSE_CONNECTORS.has(nextWord) ||
        (isBeforeCommand && (phraseStart === 0 || preposition !== null))),
  };
}
