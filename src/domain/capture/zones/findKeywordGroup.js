import { Zone } from "../../zones";
import { splitWords } from "../strings";
import { KEYWORD_GROUPS, PRODUCTIVE_VERBS } from "../words/zoneKeywords";

const MAX_PHRASE_WORDS = 4;
// In "call Bill" and "email Bill about lunch", the keyword is a name.
const NAME_AFTER_VERB =
  /^((?:call|email|text|ask|tell|meet|thank|(?:reply|talk) to) )bill\b/i;

function pluralizeKeyword(keyword) {
  if (/[^aeiou]y$/.test(keyword)) return `${keyword.slice(0, -1)}ies`;
  return /(?:s|x|z|ch|sh)$/.test(keyword) ? `${keyword}es` : `${keyword}s`;
}

// Reversed, so that the first group that lists a keyword keeps it.
const GROUP_INDEX_BY_KEYWORD = new Map(
  KEYWORD_GROUPS.flatMap(({ keywords }, groupIndex) =>
    [...keywords, ...keywords.map(pluralizeKeyword)].map((keyword) => [
      keyword,
      groupIndex,
    ]),
  ).reverse(),
);

const PHRASE_FIRST_WORDS = new Set(
  [...GROUP_INDEX_BY_KEYWORD.keys()]
    .filter((keyword) => keyword.includes(" "))
    .map((phrase) => phrase.split(" ")[0]),
);

/** Returns the group index of each keyword in `words`. A phrase hides the keywords inside it. */
function findGroupIndexes(words) {
  const groupIndexes = [];
  for (let start = 0; start < words.length; start += 1) {
    const maxLength = PHRASE_FIRST_WORDS.has(words[start])
      ? MAX_PHRASE_WORDS
      : 1;
    for (let length = maxLength; length > 0; length -= 1) {
      const groupIndex = GROUP_INDEX_BY_KEYWORD.get(
        words.slice(start, start + length).join(" "),
      );
      if (groupIndex !== undefined) {
        groupIndexes.push(groupIndex);
        start += length - 1;
        break;
      }
    }
  }
  return groupIndexes;
}

/** Returns the `{ reason, zone }` of the highest-precedence keyword in `text`, or null. */
export function findKeywordGroup(text) {
  const words = splitWords(text.replace(NAME_AFTER_VERB, "$1"));
  const isProductive = PRODUCTIVE_VERBS.includes(words[0]);
  const groupIndexes = findGroupIndexes(words).filter(
    (index) => !isProductive || KEYWORD_GROUPS[index].zone !== Zone.DRAINS,
  );
  return groupIndexes.length > 0
    ? KEYWORD_GROUPS[Math.min(...groupIndexes)]
    : null;
}
