import { normalizeSearchText } from "../text";

const EXCERPT_CONTEXT_LENGTH = 36;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;

/** Splits `text` into `{ text, isMatch }` segments at the occurrences of the normalized `words`. */
export function splitAtMatches(text, words) {
  const characters = text.match(CHARACTER_WITH_MARKS) ?? [];
  // Normalization changes lengths, so each normalized code unit records its character's index.
  const normalizedCharacters = characters.map(normalizeSearchText);
  const characterIndexes = normalizedCharacters.flatMap((value, index) =>
    Array(value.length).fill(index),
  );
  const normalizedText = normalizedCharacters.join("");

  const matchFlags = characters.map(() => false);
  for (const word of words) {
    let offset = normalizedText.indexOf(word);
    while (offset !== -1) {
      const endOffset = offset + word.length;
      matchFlags.fill(
        true,
        characterIndexes[offset],
        characterIndexes[endOffset - 1] + 1,
      );
      offset = normalizedText.indexOf(word, endOffset);
    }
  }

  const segments = [];
  characters.forEach((character, index) => {
    const isMatch = matchFlags[index];
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

function truncateStart(text) {
  const characters = [...text];
  if (characters.length <= EXCERPT_CONTEXT_LENGTH) return text;
  const context = characters.slice(-EXCERPT_CONTEXT_LENGTH).join("");
  return `…${context.replace(/^\S* /, "")}`;
}

function truncateEnd(text) {
  const characters = [...text];
  if (characters.length <= EXCERPT_CONTEXT_LENGTH) return text;
  const context = characters.slice(0, EXCERPT_CONTEXT_LENGTH).join("");
  return `${context.replace(/ \S*$/, "")}…`;
}

/** Returns, as one line, the part of `text` around the first occurrence of the normalized `word`. */
export function createExcerpt(text, word) {
  const segments = splitAtMatches(text.replace(/\s+/g, " ").trim(), [word]);
  const texts = segments.map((segment) => segment.text);
  const [prefix, match = "", ...suffixes] = segments[0].isMatch
    ? ["", ...texts]
    : texts;
  return truncateStart(prefix) + match + truncateEnd(suffixes.join(""));
}
