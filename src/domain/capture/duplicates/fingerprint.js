import { normalizeSearchText } from "../../text";
import { STOPWORDS } from "../words/fingerprints";

// Punctuation between digits is part of the number, so "1.1" differs from "11".
const TOKEN =
  /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|(?<=\d)[.,:/⁄-](?=\d))*(?:\+\+|#)?/gu;
const LOW_PRIORITY_SUFFIX = /[,(-] ?(?:not urgent|no rush|low priority)\)?$/;
const THOUSANDS_SEPARATOR = /(\d),(?=\d{3}\b)/g;

/** Returns the space-separated words of `title` without case, accents, punctuation or stopwords. */
export function createFingerprint(title) {
  const text = normalizeSearchText(title)
    .normalize("NFC")
    .replaceAll("'", "")
    .replaceAll("–", "-")
    .replace(LOW_PRIORITY_SUFFIX, "")
    .replace(THOUSANDS_SEPARATOR, "$1");
  const tokens = text.match(TOKEN) ?? [];
  // A final "a" is a label, not an article: "vitamin A".
  const isLabel = (token, index) =>
    token === "a" && index === tokens.length - 1;
  return tokens
    .filter((token, index) => !STOPWORDS.has(token) || isLabel(token, index))
    .join(" ");
}
