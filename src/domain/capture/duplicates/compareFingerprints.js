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
  if (phrasalVerb) return [phrasalVerb, ...tokens.slice(2)];
  const verb = CANONICAL_VERBS.get(tokens[0]);
  return verb ? [verb, ...tokens.slice(1)] : tokens;
}

export function canBeMisread(token) {
  return ALPHABETIC_TOKEN.test(token);
}

/** Returns whether one insertion, deletion, substitution or transposition turns `a` into `b`. */
function isOneEditApart(a, b) {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let index = 0;
  while (a[index] === b[index]) index += 1;
  const [tailA, tailB] = [a.slice(index), b.slice(index)];
  return (
    tailA.slice(1) === tailB.slice(1) ||
    tailA.slice(1) === tailB ||
    tailA === tailB.slice(1) ||
    tailA.charAt(1) + tailA.charAt(0) + tailA.slice(2) === tailB
  );
}

function countDistinct(tokens) {
  return tokens.filter((token, index) => tokens.indexOf(token) === index)
    .length;
}

function getJaccardIndex(tokensA, tokensB) {
  const sharedCount = countDistinct(
    tokensA.filter((token) => tokensB.includes(token)),
  );
  return (
    sharedCount /
    (countDistinct(tokensA) + countDistinct(tokensB) - sharedCount)
  );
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

function isMisreading(a, b, minLength) {
  return (
    Math.max(a.length, b.length) >= minLength &&
    isOneEditApart(a, b) &&
    canBeMisread(a) &&
    canBeMisread(b)
  );
}

/** Returns `tokens` with each one-letter misreading of a token in `otherTokens` corrected. */
function correctMisreadings(tokens, otherTokens, minLength) {
  const unmatchedTokens = otherTokens.filter(
    (token) => !tokens.includes(token),
  );
  return tokens.map((token) => {
    if (otherTokens.includes(token)) return token;
    return (
      unmatchedTokens.find((other) => isMisreading(token, other, minLength)) ??
      token
    );
  });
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

  const overlap = getJaccardIndex(a, b);
  const looseOverlap = getJaccardIndex(
    canonicalizeVerb(correctMisreadings(a, b, minMisreadLength)),
    canonicalizeVerb(b),
  );
  if (Math.max(overlap, looseOverlap) < MIN_SIMILAR_OVERLAP)
    return Similarity.DIFFERENT;
  if (hasOwnIdentifier(a, b) && hasOwnIdentifier(b, a))
    return Similarity.DIFFERENT;
  if (overlap <= MAX_SIMILAR_OVERLAP) return Similarity.SIMILAR;

  // "Chapter 2 exercise 3" has the tokens of "chapter 3 exercise 2".
  if (getNumbers(a) !== getNumbers(b)) return Similarity.DIFFERENT;
  return haveOppositeMeaning(a, b) ? Similarity.SIMILAR : Similarity.SAME;
}
