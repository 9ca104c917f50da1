import { addBusinessDays } from "date-fns/addBusinessDays";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { isWeekend } from "date-fns/isWeekend";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { lastDayOfQuarter } from "date-fns/lastDayOfQuarter";
import { lastDayOfWeek } from "date-fns/lastDayOfWeek";
import { lastDayOfYear } from "date-fns/lastDayOfYear";
import { min } from "date-fns/min";
import { nextDay } from "date-fns/nextDay";
import { previousDay } from "date-fns/previousDay";
import { setDate } from "date-fns/setDate";
import { setDay } from "date-fns/setDay";

import {
  AMBIGUOUS_WEEKDAYS,
  END_OF_DAY_PHRASES,
  TODAY_PHRASES,
  TOMORROW_PHRASES,
} from "../words/dates";
import { createAlternation } from "../words/wordList";
import { createParser } from "./createParser";
import {
  addDuration,
  getNextMonthStart,
  getWeekdayOnOrAfter,
} from "./dateArithmetic";
import {
  COUNT,
  MONTH,
  NUMBER_WORD,
  parseMonthIndex,
  parseNumber,
  parseWeekday,
  WEEKDAY,
} from "./patterns";
import { Requires } from "./results";

const FRIDAY = 5;
const SATURDAY = 6;
const MIDDLE_OF_MONTH = 15;
const TOMORROW = createAlternation(TOMORROW_PHRASES);
const END_OF = "(?:the )?(?:end[ -]of|last day of)[ -](?:the |this )?";
const DAY_SPAN = `${COUNT} (?:day|week|wk|month)s?`;
const VAGUE_PREFIX = "(?:later |sometime |some time |early )?";

function getWeekdayOfNextWeek({ now, weekStartsOn }, weekday) {
  return setDay(addWeeks(now, 1), weekday, { weekStartsOn });
}

/** Returns this week's Friday, or the week's last day once Friday has passed. */
function getEndOfWeek({ now, weekStartsOn }) {
  const friday = setDay(now, FRIDAY, { weekStartsOn });
  return friday < now ? lastDayOfWeek(now, { weekStartsOn }) : friday;
}

function getWeekend({ now }) {
  return isWeekend(now) ? now : nextDay(now, SATURDAY);
}

function getNextMonthEnd(now, monthIndex) {
  return lastDayOfMonth(getNextMonthStart(now, monthIndex));
}

/** Rows of `[source, requires, getDate(options, match)]`. */
const RELATIVE_PHRASES = [
  [createAlternation(TODAY_PHRASES), Requires.NOTHING, ({ now }) => now],
  [TOMORROW, Requires.NOTHING, ({ now }) => addDays(now, 1)],
  [
    `(?:the )?day after ${TOMORROW}`,
    Requires.CLAUSE_END,
    ({ now }) => addDays(now, 2),
  ],
  ["yesterday", Requires.DUE_KEYWORD, ({ now }) => addDays(now, -1)],
  [
    `last (${WEEKDAY})`,
    Requires.DUE_KEYWORD,
    ({ now }, [, name]) => previousDay(now, parseWeekday(name)),
  ],
  [
    `(?:this coming|this|coming) (${WEEKDAY})`,
    Requires.ADVERBIAL_POSITION,
    ({ now }, [, name]) => getWeekdayOnOrAfter(now, parseWeekday(name)),
  ],
  [
    `ne?xt (?:week,? (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week`,
    Requires.ADVERBIAL_POSITION,
    (options, match) =>
      getWeekdayOfNextWeek(options, parseWeekday(match[1] ?? match[2])),
  ],
  [
    `a week (?:from|on) (${WEEKDAY})|(${WEEKDAY}) week$`,
    Requires.NOTHING,
    ({ now }, match) =>
      addWeeks(getWeekdayOnOrAfter(now, parseWeekday(match[1] ?? match[2])), 1),
  ],
  [`a week from ${TOMORROW}`, Requires.NOTHING, ({ now }) => addDays(now, 8)],
  [
    `${END_OF}week|eow|${VAGUE_PREFIX}this week`,
    Requires.ADVERBIAL_POSITION,
    getEndOfWeek,
  ],
  [
    `${END_OF}next week`,
    Requires.NOTHING,
    (options) => getWeekdayOfNextWeek(options, FRIDAY),
  ],
  [
    `${END_OF}month|eom|${VAGUE_PREFIX}this month`,
    Requires.CLAUSE_END,
    ({ now }) => lastDayOfMonth(now),
  ],
  ["month[ -]end", Requires.PREPOSITION, ({ now }) => lastDayOfMonth(now)],
  [
    `${END_OF}next month`,
    Requires.NOTHING,
    ({ now }) => lastDayOfMonth(addMonths(now, 1)),
  ],
  [
    `(?:${END_OF}|end )(${MONTH})`,
    Requires.CLAUSE_END,
    ({ now }, [, name]) => getNextMonthEnd(now, parseMonthIndex(name)),
  ],
  [
    `(?:mid[ -]|(?:the )?middle of )(${MONTH})`,
    Requires.DUE_KEYWORD,
    ({ now }, [, name]) =>
      setDate(getNextMonthStart(now, parseMonthIndex(name)), MIDDLE_OF_MONTH),
  ],
  [
    `${END_OF}quarter|eoq`,
    Requires.CLAUSE_END,
    ({ now }) => lastDayOfQuarter(now),
  ],
  [
    `${END_OF}q([1-4])`,
    Requires.CLAUSE_END,
    ({ now }, [, quarter]) => getNextMonthEnd(now, Number(quarter) * 3 - 1),
  ],
  [`${END_OF}year|eoy`, Requires.CLAUSE_END, ({ now }) => lastDayOfYear(now)],
  [
    "(?:this|over the) (?:weekend|wknd)",
    Requires.ADVERBIAL_POSITION,
    getWeekend,
  ],
  ["year[ -]end", Requires.PREPOSITION, ({ now }) => lastDayOfYear(now)],
  ["the weekend", Requires.PREPOSITION, getWeekend],
  [
    "next weekend",
    Requires.ADVERBIAL_POSITION,
    (options) => getWeekdayOfNextWeek(options, SATURDAY),
  ],
  [
    "in a fortnight|(?:the )?week after next",
    Requires.CLAUSE_END,
    ({ now }) => addWeeks(now, 2),
  ],
  [
    `${VAGUE_PREFIX}ne?xt (week|wk|month)`,
    Requires.CLAUSE_END,
    ({ now }, [, unit]) => addDuration(now, `1 ${unit}`),
  ],
  [
    `(?:in|within) (${DAY_SPAN})(?:['’]?s? time)?`,
    Requires.CLAUSE_END,
    ({ now }, [, span]) => addDuration(now, span),
  ],
  [
    `(?:in|within) (\\d\\d?|${NUMBER_WORD}) (?:business|working) days?`,
    Requires.CLAUSE_END,
    ({ now }, [, count]) => addBusinessDays(now, parseNumber(count)),
  ],
  [
    `(${DAY_SPAN}) from (?:now|today)`,
    Requires.NOTHING,
    ({ now }, [, span]) => addDuration(now, span),
  ],
];

function getWeekdayRequirement(name) {
  if (name === "SAT") return Requires.DUE_KEYWORD;
  if (name === "Mon" || name.toLowerCase() === "wed")
    return Requires.CLAUSE_EDGE;
  return AMBIGUOUS_WEEKDAYS.has(name.toLowerCase())
    ? Requires.CLAUSE_END
    : Requires.ADVERBIAL_POSITION;
}

const weekdayParser = createParser(
  `(${WEEKDAY})(?:(?<!day)\\.)?`,
  ([, name], { now }) => {
    const weekday = parseWeekday(name);
    return {
      requires: getWeekdayRequirement(name),
      date: getWeekdayOnOrAfter(now, weekday),
      weekday,
    };
  },
);

// The earlier day is the deadline, and the title keeps the choice.
const weekdayChoiceParser = createParser(
  `(${WEEKDAY}) or (${WEEKDAY})`,
  ([, ...names], { now }) => ({
    requires: Requires.ADVERBIAL_POSITION,
    date: min(
      names.map((name) => getWeekdayOnOrAfter(now, parseWeekday(name))),
    ),
    keepInTitle: true,
  }),
);

// These have no date of their own: "EOD Friday" is Friday, and "EOD" alone is today.
const endOfDayParsers = [
  createParser(`(?:the )?${createAlternation(END_OF_DAY_PHRASES)}`, () => ({
    requires: Requires.CLAUSE_END,
  })),
  createParser("cob", ([text]) => ({
    requires: text === "COB" ? Requires.CLAUSE_END : Requires.DUE_KEYWORD,
  })),
];

export const relativeDateParsers = [
  weekdayParser,
  weekdayChoiceParser,
  ...endOfDayParsers,
  ...RELATIVE_PHRASES.map(([source, requires, getDate]) =>
    createParser(source, (match, options) => ({
      requires,
      date: getDate(options, match),
    })),
  ),
];
