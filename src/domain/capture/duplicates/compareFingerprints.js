import { removeWordSpaces } from "../strings";
import { MONTH_SPELLINGS, NUMBER_WORDS, ORDINAL_WORDS } from "../words/dates";
import { DIRECTION_WORDS, NEGATIONS } from "../words/fingerprints";
import { VERB_SYNONYMS } from "../words/verbs";

export const Similarity = {
  SAME: "same",
  SIMILAR: "similar",
  DIFFERENT: "different",
};
export const MIN_SIMILAR_OVERLAP = 0.6;

const MAX_SIMILAR_OVERLAP = 0.9;
// One character is a whole word in Chinese, Japanese and Korean, and a whole value in a number.
const ALPHABETIC_TOKEN = /^[^\d\u2e80-\uffff]{3,30}$/;
const IDENTIFIER_WORDS = new Set([
  ...NUMBER_WORDS,
  ...ORDINAL_WORDS,
  ...MONTH_SPELLINGS.map(([name]) => name),
]);
const CANONICAL_VERBS = new Map(
  VERB_SYNONYMS.flatMap((verbs) => verbs.map((verb) => [verb, verbs[0]])),
);

/** Returns `tokens` with the leading verb replaced by the first verb of its synonym group. */
export function canonicalizeVerb(tokens) {
  const phrasalVerb = CANONICAL_VERBS.get(`${tokens[0]} ${tokens[1]}`);
  const verb = phrasalVerb ?? CANONICAL_VERBS.get(tokens[0]) ?? tokens[0];
  return [verb, ...tokens.slice(phrasalVerb ? 2 : 1)];
}

export function canBeMisread(token) {
  return ALPHABETIC_TOKEN.test(token);
}

/** Returns whether one insertion, deletion, substitution or transposition turns `a` into `b`. */
function isOneEditApart(a, b) {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let index = 0;
  while (a[index] === b[index]) index += 1;
  const haveSameTail = (offsetA, offsetB) =>
    a.slice(index + offsetA) === b.slice(index + offsetB);
  const isTransposed = a[index] === b[index + 1] && a[index + 1] === b[index];
  return (
    haveSameTail(1, 1) ||
    haveSameTail(1, 0) ||
    haveSameTail(0, 1) ||
    (isTransposed && haveSameTail(2, 2))
  );
}

function getJaccardIndex(tokensA, tokensB) {
  const [a, b] = [new Set(tokensA), new Set(tokensB)];
  const sharedCount = [...a].filter((token) => b.has(token)).length;
  return sharedCount / (a.size + b.size - sharedCount);
}

/** Returns whether `tokens` has a number, a letter or a month that `otherTokens` lacks. */
function hasOwnIdentifier(tokens, otherTokens) {
  return tokens.some(
    (token) =>
      !otherTokens.includes(token) &&
      (/\d|^[a-z]$/.test(token) || IDENTIFIER_WORDS.has(token)),
  );
}

function haveOppositeMeaning(a, b) {
  const isNegated = (tokens) => tokens.some((token) => NEGATIONS.has(token));
  const getDirection = (tokens) =>
    tokens
      .filter((token, index) => DIRECTION_WORDS.has(tokens[index - 1]))
      .join(" ");
  return isNegated(a) !== isNegated(b) || getDirection(a) !== getDirection(b);
}

/** Returns `tokens` with each one-letter misreading of a token in `otherTokens` corrected. */
function correctMisreadings(tokens, otherTokens, minLength) {
  const isMisreading = (token, other) =>
    Math.max(token.length, other.length) >= minLength &&
    isOneEditApart(token, other) &&
    canBeMisread(token) &&
    canBeMisread(other) &&
    !tokens.includes(other);
  return tokens.map((token) =>
    otherTokens.includes(token)
      ? token
      : (otherTokens.find((other) => isMisreading(token, other)) ?? token),
  );
}

function getNumbers(tokens) {
  return tokens.filter((token) => /\d/.test(token)).join(" ");
}

/**
 * Returns the Similarity of two non-empty fingerprints. Words of at least `minMisreadLength`
 * letters may differ by one letter in similar titles.
 */
export function compareFingerprints(
  fingerprintA,
  fingerprintB,
  minMisreadLength,
) {
  if (removeWordSpaces(fingerprintA) === removeWordSpaces(fingerprintB))
    return Similarity.SAME;
  const [a, b] = [fingerprintA.split(" "), fingerprintB.split(" ")];
  if (hasOwnIdentifier(a, b) && hasOwnIdentifier(b, a))
    return Similarity.DIFFERENT;

  const overlap = getJaccardIndex(a, b);
  if (overlap > MAX_SIMILAR_OVERLAP) {
    // "Chapter 2 exercise 3" has the tokens of "chapter 3 exercise 2".
    if (getNumbers(a) !== getNumbers(b)) return Similarity.DIFFERENT;
    return haveOppositeMeaning(a, b) ? Similarity.SIMILAR : Similarity.SAME;
  }
  const looseOverlap = getJaccardIndex(
    canonicalizeVerb(correctMisreadings(a, b, minMisreadLength)),
    canonicalizeVerb(b),
  );
  return Math.max(overlap, looseOverlap) >= MIN_SIMILAR_OVERLAP
    ? Similarity.SIMILAR
    : Similarity.DIFFERENT;
}
