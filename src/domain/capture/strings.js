import { normalizeSearchText } from "../text";

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:\+\+|#)?/gu;
const SEPARATORS = " ,;:|·-–—，；：、";

/** Returns the form in which "e mail" equals "email". Spaces between numbers stay. */
export function removeWordSpaces(text) {
  return text.replace(/ (?!\d)|(?<!\d) /g, "");
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text) {
  return normalizeSearchText(text).match(WORD) ?? [];
}

/** Returns `text` without the spaces and separator punctuation at its ends. */
export function trimSeparators(text) {
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(text[start])) start += 1;
  while (end > start && SEPARATORS.includes(text[end - 1])) end -= 1;
  const isNegativeNumber =
    text[start - 1] === "-" && /\d/.test(text.charAt(start));
  return text.slice(isNegativeNumber ? start - 1 : start, end);
}

/** Joins the non-empty `parts`. Returns null if there are none. */
export function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator) || null;
}

/** Returns `[head, tail]` with `head.length <= maxLength`, split at a space where one is near. */
export function splitAtLength(text, maxLength) {
  if (text.length <= maxLength) return [text, ""];
  const spaceIndex = Math.max(
    text.lastIndexOf(" ", maxLength),
    text.lastIndexOf("\n", maxLength),
  );
  const splitsSurrogatePair = text.codePointAt(maxLength - 1) > 0xffff;
  const characterIndex = splitsSurrogatePair ? maxLength - 1 : maxLength;
  const index = spaceIndex > maxLength / 2 ? spaceIndex : characterIndex;
  return [text.slice(0, index).trimEnd(), text.slice(index).trimStart()];
}

/** Upper-cases the first letter, unless the first word is like "iPhone", a URL or an address. */
export function capitalizeText(text) {
  const [firstWord] = text.split(" ", 1);
  return /\p{Lu}|[@/_]|\.\p{L}/u.test(firstWord)
    ? text
    : text.replace(/^[a-z\u00e0-\u052f]/, (letter) => letter.toUpperCase());
}
