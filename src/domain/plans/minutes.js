import { MAX_STEP_MINUTES } from "../limits";
import { normalizeName } from "../text";

const NUMBER = "\\d+(?:[.,]\\d+)?|[.,]\\d+";
const HOUR_UNIT = "(?:hours?|hrs?|h)\\.?";
const MINUTE_UNIT = "(?:minutes?|mins?|mn|m|['’′])\\.?";

const APPROXIMATION = /^(?:[~≈]|about|around|approx\.?|ca\.?) ?/;
// Minutes are whole: a bare "1.5" more likely means hours, so it is rejected.
const MINUTES = new RegExp(`^(\\d+) ?(?:${MINUTE_UNIT})?$`);
const HOURS_AND_MINUTES = new RegExp(
  `^(${NUMBER}) ?${HOUR_UNIT}(?:,? ?(?:and )?(\\d+) ?(?:${MINUTE_UNIT})?)?$`,
);
const CLOCK_NOTATION = new RegExp(`^(\\d+):([0-5]\\d) ?(?:${HOUR_UNIT})?$`);

const MINUTES_BY_PHRASE = new Map([
  ["quarter of an hour", 15],
  ["a quarter of an hour", 15],
  ["half hour", 30],
  ["half an hour", 30],
  ["an hour", 60],
  ["one hour", 60],
  ["an hour and a half", 90],
]);

const parseNumber = (text = "0") => Number(text.replace(",", "."));

/** Returns the whole minutes of "45", "45 min", "1h 30", "1.5 hours" or "1:30"; null for other text. */
export function parseMinutes(typedText) {
  const text = normalizeName(typedText).replace(APPROXIMATION, "");

  const minutesMatch = text.match(MINUTES);
  if (minutesMatch) return Number(minutesMatch[1]);

  const hoursMatch =
    text.match(HOURS_AND_MINUTES) ?? text.match(CLOCK_NOTATION);
  if (!hoursMatch) return MINUTES_BY_PHRASE.get(text) ?? null;
  const [, hours, minutes] = hoursMatch;
  return Math.round(parseNumber(hours) * 60 + parseNumber(minutes));
}

export function isValidEstimate(minutes) {
  return minutes >= 1 && minutes <= MAX_STEP_MINUTES;
}

/** Returns the message that says why `text` is no estimate, or undefined if it is one or is blank. */
export function validateMinutes(text) {
  if (text.trim() === "") return undefined;
  const minutes = parseMinutes(text);
  if (minutes === null) return "Try a time like “45 min” or “1h 30”.";
  if (minutes > MAX_STEP_MINUTES)
    return `A step can take up to ${MAX_STEP_MINUTES / 60} hours. Try splitting it.`;
  return undefined;
}
