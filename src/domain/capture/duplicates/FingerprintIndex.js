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
  const keys = [token];
  if (!canBeMisread(token)) return keys;
  for (let index = 0; index < token.length; index += 1) {
    keys.push(token.slice(0, index) + token.slice(index + 1));
  }
  return keys;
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
    const matches = [];
    for (const fingerprint of this.findCandidates(query)) {
      const similarity = compareFingerprints(
        query,
        fingerprint,
        this.minMisreadLength,
      );
      if (similarity === Similarity.DIFFERENT) continue;
      for (const value of this.valuesByFingerprint.get(fingerprint)) {
        matches.push({ value, fingerprint, similarity });
      }
    }
    return matches;
  }

  indexTokens(fingerprint) {
    const tokens = fingerprint.split(" ");
    const [canonicalVerb] = canonicalizeVerb(tokens);
    if (canonicalVerb !== tokens[0]) tokens.push(canonicalVerb);
    appendValue(
      this.fingerprintsByUnspacedForm,
      removeWordSpaces(fingerprint),
      fingerprint,
    );
    for (const token of tokens) {
      if (!this.fingerprintsByToken.has(token)) {
        for (const key of getSpellingKeys(token))
          appendValue(this.tokensBySpellingKey, key, token);
      }
      appendValue(this.fingerprintsByToken, token, fingerprint);
    }
  }

  /** Returns the fingerprints that contain `token`, or a token spelled like it. */
  findFingerprintsWith(token) {
    const spellings = new Set();
    for (const key of getSpellingKeys(token)) {
      for (const spelling of this.tokensBySpellingKey.get(key) ?? [])
        spellings.add(spelling);
    }
    const fingerprints = new Set();
    for (const spelling of spellings) {
      for (const fingerprint of this.fingerprintsByToken.get(spelling))
        fingerprints.add(fingerprint);
    }
    return fingerprints;
  }

  /** Returns the fingerprints that share enough tokens with `query` to reach the overlap threshold. */
  findCandidates(query) {
    const tokens = query.split(" ");
    const canonicalTokens = canonicalizeVerb(tokens);
    const tokenCount = Math.min(
      new Set(tokens).size,
      new Set(canonicalTokens).size,
    );
    const candidates = new Set(
      this.fingerprintsByUnspacedForm.get(removeWordSpaces(query)),
    );
    const sharedCounts = new Map();
    for (const token of new Set([canonicalTokens[0], ...tokens])) {
      for (const fingerprint of this.findFingerprintsWith(token)) {
        const sharedCount = (sharedCounts.get(fingerprint) ?? 0) + 1;
        sharedCounts.set(fingerprint, sharedCount);
        if (sharedCount / tokenCount >= MIN_SIMILAR_OVERLAP)
          candidates.add(fingerprint);
      }
    }
    return candidates;
  }
}
