/** Result tags that name the context in which a phrase counts as a deadline. */
export const Requires = {
  NOTHING: "requires/nothing",
  // Any position except as a noun's modifier: "plan Sunday lunch".
  ADVERBIAL_POSITION: "requires/adverbialPosition",
  CLAUSE_EDGE: "requires/clauseEdge",
  CLAUSE_END: "requires/clauseEnd",
  PREPOSITION: "requires/preposition",
  DUE_KEYWORD: "requires/dueKeyword",
  ADJACENT_PHRASE: "requires/adjacentPhrase",
};

/** The tag of a phrase that says more than the deadline stores, such as a date range. */
export const KEEP_IN_TITLE = "keepInTitle";

export function getEndIndex(result) {
  return result.index + result.text.length;
}

export function getRequirement(result) {
  const tags = result.tags();
  return Object.values(Requires).find((tag) => tags.has(tag));
}

/** Returns whether `result` is only a part of the day, such as "night", which dates nothing alone. */
export function isVagueTime(result) {
  return (
    !result.start.isCertain("hour") &&
    getRequirement(result) === Requires.ADJACENT_PHRASE
  );
}
