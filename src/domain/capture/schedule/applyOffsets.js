import { addDays } from "date-fns/addDays";

import { createDateComponents } from "./createParser";
import { NUMBER_WORD, parseNumber } from "./patterns";
import { getEndIndex, Requires } from "./results";

const OFFSET_COUNT = `(?:a|the|(\\d\\d?|${NUMBER_WORD}))`;
// In "rest for 2 days before Friday", the days are a duration.
const OFFSET = new RegExp(
  `(?<!for )\\b${OFFSET_COUNT} (day|week)s? (before|after) $`,
  "i",
);

function applyOffset(context, result) {
  const match = OFFSET.exec(context.text.slice(0, result.index));
  if (!match || !result.start.isCertain("day")) return result;

  const [, count = "1", unit, direction] = match.map((part) =>
    part?.toLowerCase(),
  );
  const dayCount = parseNumber(count) * (unit === "week" ? 7 : 1);
  const date = addDays(
    result.start.date(),
    direction === "before" ? -dayCount : dayCount,
  );
  return context
    .createParsingResult(
      match.index,
      getEndIndex(result),
      createDateComponents(date),
    )
    .addTag(Requires.NOTHING);
}

/** Moves a date by the offset in front of it: "2 days before Feb 14". */
export function applyOffsets(context, results) {
  return results.map((result) => applyOffset(context, result));
}
