import { MAX_TAG_NAME_LENGTH } from "../../limits";
import { normalizeName } from "../../text";
import { removeWordSpaces, splitAtLength, splitWords } from "../strings";

const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u2e80-\u9fff]/;
// As tag names these must match in case: "IT" is not "it".
const COMMON_WORD = /^(?:it|us|me|a|i|in|on|to|at|or|do|go|up)$/;

/** Returns the key under which "Home Office", "home-office" and "+HomeOffice" are equal. */
function getNameKey(name) {
  return removeWordSpaces(splitWords(name).join(" ")) || normalizeName(name);
}

function createMentionTest(name) {
  const phrase = splitWords(name).join(" ");
  if (!phrase || UNSPACED_SCRIPT.test(phrase))
    return ({ title }) => title.includes(name);
  if (COMMON_WORD.test(phrase))
    return ({ title }) => title.split(/\W+/).includes(name);
  return ({ paddedWords }) => paddedWords.includes(` ${phrase} `);
}

/** Returns the tag lookups of one review. */
export function createTagIndex(tags) {
  const activeTags = tags.filter((tag) => !tag.retiredAt);
  const getAliasEntries = (tag) => tag.aliases.map((alias) => [alias, tag]);
  const getNameEntry = (tag) => [tag.name, tag];
  const activeEntries = [
    ...activeTags.flatMap(getAliasEntries),
    ...activeTags.map(getNameEntry),
  ];
  // Later entries win: a name over an alias, and an active tag over a retired one.
  const tagsByKey = new Map(
    [
      ...tags.flatMap(getAliasEntries),
      ...tags.map(getNameEntry),
      ...activeEntries,
    ].map(([name, tag]) => [getNameKey(name), tag]),
  );
  const mentionTests = activeEntries.map(([name, tag]) => ({
    tag,
    isMentioned: createMentionTest(name),
  }));

  return {
    /**
     * Returns `{ tagName, isLossless }` for a header or a written tag. An unknown name proposes a
     * project, and `tagName` is null for a retired tag. `isLossless` is false if text was left out.
     */
    resolveName(name) {
      const [head, tail] = splitAtLength(name, MAX_TAG_NAME_LENGTH);
      const key = getNameKey(head);
      if (!tagsByKey.has(key))
        tagsByKey.set(key, { name: head, kind: "project" });
      const tag = tagsByKey.get(key);
      return {
        tagName: tag.retiredAt ? null : tag.name,
        isLossless: !tag.retiredAt && !tail,
      };
    },

    /** Returns the names of the active tags whose name or alias occurs in `title` as whole words. */
    findMentions(title) {
      const text = { title, paddedWords: ` ${splitWords(title).join(" ")} ` };
      return mentionTests
        .filter(({ isMentioned }) => isMentioned(text))
        .map(({ tag }) => tag.name);
    },

    isProject(name) {
      return (tagsByKey.get(getNameKey(name))?.kind ?? "project") === "project";
    },
  };
}
