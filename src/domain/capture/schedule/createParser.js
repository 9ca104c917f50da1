import { Meridiem } from "chrono-node/en";

import { KEEP_IN_TITLE } from "./results";

export function createDateComponents(date) {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  };
}

/** Returns components with a certain meridiem, which marks `hour` as a 24-hour value. */
export function createExactTime(hour, minute) {
  return { hour, minute, meridiem: hour < 12 ? Meridiem.AM : Meridiem.PM };
}

/**
 * Returns a chrono parser for the case-insensitive pattern `source`.
 *
 * `readMatch(match, options)` returns null or `{ requires, date, keepInTitle, ...components }`, with
 * chrono's component names. `options` is `{ now, locale, weekStartsOn, isKnownSchedule }`.
 */
export function createParser(source, readMatch) {
  const pattern = new RegExp(`\\b(?:${source})(?![a-z\\d])`, "i");
  return {
    pattern: () => pattern,
    extract(context, match) {
      const value = readMatch(match, context.option);
      if (!value) return null;
      const { requires, date, keepInTitle, ...components } = value;
      const dateComponents = date && createDateComponents(date);
      const start = context.createParsingComponents({
        ...dateComponents,
        ...components,
      });
      return start.addTags(
        keepInTitle ? [requires, KEEP_IN_TITLE] : [requires],
      );
    },
  };
}
