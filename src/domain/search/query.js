import { normalizeSearchText, removeUnstorableCharacters } from "../text";

export const MAX_SEARCH_WORDS = 50;

/** Returns the distinct normalized words of `query`. A task must contain every one. */
export function parseSearchQuery(query) {
  const words = normalizeSearchText(removeUnstorableCharacters(query)).split(
    /\s+/,
  );
  return [...new Set(words.filter(Boolean))];
}
