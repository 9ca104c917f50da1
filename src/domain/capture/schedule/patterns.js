import {
  END_OF_DAY_PHRASES,
  MONTH_SPELLINGS,
  NUMBER_WORDS,
  ORDINAL_WORDS,
  ROUND_NUMBERS,
  TODAY_PHRASES,
  TOMORROW_PHRASES,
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
const ROUND_NUMBER = createAlternation(Object.keys(ROUND_NUMBERS));
export const COUNT = `(?:\\d{1,3}|a couple of|an?|${NUMBER_WORD}|${ROUND_NUMBER})`;
export const DAY_PART = "(?:morning|afternoon|evening|night)";
export const MERIDIEM = "(?:[ap]m|[ap]\\.m\\.?)";

const HINT_FRAGMENT =
  "\\d|day|daily|week|wk|month|quarter|year|hour|hr|min|morning|evening|night|noon";
const HINT_WORD = createAlternation([
  WEEKDAY,
  MONTH,
  WORD_ORDINAL,
  NUMBER_WORD,
  ...TODAY_PHRASES,
  ...TOMORROW_PHRASES,
  ...END_OF_DAY_PHRASES,
  "eo[wmqy]|cob",
]);

/** Matches within every date, time and repeat phrase, so other text skips the parsers. */
export const SCHEDULE_HINT = new RegExp(
  `${HINT_FRAGMENT}|\\b${HINT_WORD}\\b`,
  "i",
);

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
