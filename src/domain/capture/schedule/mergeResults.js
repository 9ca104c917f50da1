import {
  getEndIndex,
  getRequirement,
  isVagueTime,
  KEEP_IN_TITLE,
  Requires,
} from "./results";

const PHRASE_GAP =
  /^[,.]? ?(?:\(|[-–—@] ?|(?:at|on|by|before|around|from) )?$/i;
const COMPONENT_NAMES = [
  "year",
  "month",
  "day",
  "weekday",
  "hour",
  "minute",
  "meridiem",
];

/** Of two overlapping results, keeps the longer one. */
export function removeOverlaps(context, results) {
  const keptResults = [];
  for (const result of results) {
    const previous = keptResults.at(-1);
    if (!previous || result.index >= getEndIndex(previous))
      keptResults.push(result);
    else if (result.text.length > previous.text.length)
      keptResults[keptResults.length - 1] = result;
  }
  return keptResults;
}

function canMerge(text, first, second) {
  const haveBoth = (component) =>
    first.start.isCertain(component) && second.start.isCertain(component);
  const hasOneWeekday =
    first.start.isCertain("weekday") !== second.start.isCertain("weekday");
  return (
    PHRASE_GAP.test(text.slice(getEndIndex(first), second.index)) &&
    !haveBoth("hour") &&
    (!haveBoth("day") || hasOneWeekday)
  );
}

function getMergedRequirement(results) {
  const requirements = results
    .filter((result) => !isVagueTime(result))
    .map(getRequirement);
  // A part of the day alone confirms nothing: "Saturday night fever".
  if (requirements.length === 0) return Requires.ADJACENT_PHRASE;
  return requirements.length === 2 || requirements[0] === Requires.NOTHING
    ? Requires.NOTHING
    : Requires.ADVERBIAL_POSITION;
}

function mergeResults(context, first, second) {
  const gap = context.text.slice(getEndIndex(first), second.index);
  const closesBracket =
    gap.includes("(") && context.text[getEndIndex(second)] === ")";
  // In "Fri 31st" the date comes from "31st"; the weekday is kept to detect a mismatch.
  const sources = first.start.isCertain("weekday")
    ? [second, first]
    : [first, second];
  const components = {};
  for (const name of COMPONENT_NAMES) {
    const source = sources.find(({ start }) => start.isCertain(name));
    if (source) components[name] = source.start.get(name);
  }
  const merged = context.createParsingResult(
    first.index,
    getEndIndex(second) + (closesBracket ? 1 : 0),
    components,
  );
  if (sources.some((result) => result.tags().has(KEEP_IN_TITLE)))
    merged.addTag(KEEP_IN_TITLE);
  return merged.addTag(getMergedRequirement(sources));
}

export function mergeAdjacentResults(context, results) {
  const mergedResults = [];
  for (const result of results) {
    const previous = mergedResults.at(-1);
    if (previous && canMerge(context.text, previous, result))
      mergedResults[mergedResults.length - 1] = mergeResults(
        context,
        previous,
        result,
      );
    else mergedResults.push(result);
  }
  return mergedResults;
}
