import { removeWordSpaces } from "../strings";
import {
  canBeMisread,
  canonicalizeVerb,
  compareFingerprints,
  MIN_SIMILAR_OVERLAP,
  Similarity,
} from "./compareFingerprints";

function appendValue(map, key, value) {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Returns `token` and its one-letter deletions. Tokens that are one edit apart share a key. */
function getSpellingKeys(token) {
  if (!canBeMisread(token)) return [token];
  return [
    token,
    ...token
      .split("")
      .map((letter, index) => token.slice(0, index) + token.slice(index + 1)),
  ];
}

/** An inverted index that finds the values with the same or a similar fingerprint. */
export class FingerprintIndex {
  valuesByFingerprint = new Map();
  fingerprintsByToken = new Map();
  fingerprintsByUnspacedForm = new Map();
  tokensBySpellingKey = new Map();

  constructor(minMisreadLength) {
    this.minMisreadLength = minMisreadLength;
  }

  add(fingerprint, value) {
    if (!fingerprint) return;
    if (!this.valuesByFingerprint.has(fingerprint))
      this.indexTokens(fingerprint);
    appendValue(this.valuesByFingerprint, fingerprint, value);
  }

  /** Returns `{ value, fingerprint, similarity }` for each match. An empty fingerprint has none. */
  findMatches(query) {
    if (!query) return [];
    return [...this.findCandidates(query)].flatMap((fingerprint) => {
      const similarity = compareFingerprints(
        query,
        fingerprint,
        this.minMisreadLength,
      );
      if (similarity === Similarity.DIFFERENT) return [];
      return this.valuesByFingerprint
        .get(fingerprint)
        .map((value) => ({ value, fingerprint, similarity }));
    });
  }

  indexTokens(fingerprint) {
    const tokens = fingerprint.split(" ");
    appendValue(
      this.fingerprintsByUnspacedForm,
      removeWordSpaces(fingerprint),
      fingerprint,
    );
    for (const token of new Set([...tokens, canonicalizeVerb(tokens)[0]])) {
      if (!this.fingerprintsByToken.has(token)) {
        for (const key of getSpellingKeys(token))
          appendValue(this.tokensBySpellingKey, key, token);
      }
      appendValue(this.fingerprintsByToken, token, fingerprint);
    }
  }

  /** Returns the posting lists of `token` and of the tokens that are spelled like it. */
  getPostingLists(token) {
    const spellings = new Set(
      getSpellingKeys(token).flatMap(
        (key) => this.tokensBySpellingKey.get(key) ?? [],
      ),
    );
    return [...spellings].map((spelling) =>
      this.fingerprintsByToken.get(spelling),
    );
  }

  /** Prefix filter: a match lacks at most `maxMissingCount` tokens, so it has one of the rarest. */
  findCandidates(query) {
    const tokens = [...new Set(query.split(" "))];
    const canonicalTokens = canonicalizeVerb(tokens);
    const listsByToken = tokens.map((token) => this.getPostingLists(token));
    listsByToken[0].push(
      this.fingerprintsByToken.get(canonicalTokens[0]) ?? [],
    );
    const maxMissingCount =
      tokens.length -
      Math.ceil(MIN_SIMILAR_OVERLAP * new Set(canonicalTokens).size);
    const countPostings = (lists) =>
      lists.reduce((count, list) => count + list.length, 0);
    const rarestLists = listsByToken
      .sort((a, b) => countPostings(a) - countPostings(b))
      .slice(0, maxMissingCount + 1);
    return new Set([
      ...(this.fingerprintsByUnspacedForm.get(removeWordSpaces(query)) ?? []),
      ...rarestLists.flat(2),
    ]);
  }
}
