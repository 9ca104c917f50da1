import {
  MONTH_SPELLINGS,
  NUMBER_WORDS,
  ORDINAL_WORDS,
  WEEKDAY_SPELLINGS,
} from "../words/dates";
import { createAlternation } from "../words/wordList";

export const WEEKDAY = createAlternation(WEEKDAY_SPELLINGS.flat());
export const FULL_WEEKDAY = createAlternation(
  WEEKDAY_SPELLINGS.map(([name]) => name),
);
export const MONTH = createAlternation(MONTH_SPELLINGS.flat());
export const DAY_NUMBER = "(?:3[01]|[12]\\d|0?[1-9])";
export const DIGIT_ORDINAL = `${DAY_NUMBER}(?:st|nd|rd|th)`;
export const WORD_ORDINAL = createAlternation(
  ORDINAL_WORDS.map((word) => word.replace(" ", "[ -]")),
);
export const ORDINAL = `(?:${DIGIT_ORDINAL}|${WORD_ORDINAL})`;
export const NUMBER_WORD = createAlternation(NUMBER_WORDS);
export const DAY_PART = "(?:morning|afternoon|evening|night)";
export const MERIDIEM = "(?:[ap]m|[ap]\\.m\\.?)";

export function parseWeekday(text) {
  return WEEKDAY_SPELLINGS.findIndex((spellings) =>
    spellings.includes(text.toLowerCase()),
  );
}

export function parseMonthIndex(text) {
  return MONTH_SPELLINGS.findIndex((spellings) =>
    spellings.includes(text.toLowerCase()),
  );
}

/** Returns the value of "15", "15th", "three" or "fifteenth". */
export function parseNumber(text) {
  if (/^\d/.test(text)) return parseInt(text, 10);
  const word = text.toLowerCase().replace("-", " ");
  return Math.max(NUMBER_WORDS.indexOf(word), ORDINAL_WORDS.indexOf(word)) + 1;
}
