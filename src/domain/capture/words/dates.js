import { parseList, parseSet } from "./wordList";

/** Spellings by weekday index; the full name comes first. */
export const WEEKDAY_SPELLINGS = [
  "sunday, sun",
  "monday, mon",
  "tuesday, tues, tue",
  "wednesday, weds, wed, wensday",
  "thursday, thurs, thur, thu",
  "friday, fri",
  "saturday, sat",
].map(parseList);

/** Weekday abbreviations that are also words. */
export const AMBIGUOUS_WEEKDAYS = parseSet(`sun, sat, wed, mon`);

/** Spellings by month index. */
export const MONTH_SPELLINGS = [
  "january, jan",
  "february, feb",
  "march, mar",
  "april, apr",
  "may",
  "june, jun",
  "july, jul",
  "august, aug",
  "september, sept, sep",
  "october, oct",
  "november, nov",
  "december, dec",
].map(parseList);

export const TODAY_PHRASES = parseList(`
  today, 2day, tdy, later today, tonight, tonite, this morning, this afternoon, this evening`);

export const TOMORROW_PHRASES = parseList(`
  tomorrow, tomorow, tommorow, tommorrow, tomoz, tmrw, tmrow, tmr, tmw, 2moro, 2morrow, tomo`);

export const END_OF_DAY_PHRASES = parseList(`
  eod, eob, end of day, end of the day, end of today, close of business, close of play, end of business`);

/** The value of an entry is its index plus 1. */
export const NUMBER_WORDS = parseList(
  `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve`,
);

/** The value of an entry is its index plus 1. */
export const ORDINAL_WORDS = parseList(`
  first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
  thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth,
  twenty first, twenty second, twenty third, twenty fourth, twenty fifth, twenty sixth,
  twenty seventh, twenty eighth, twenty ninth, thirtieth, thirty first`);

/** A date after one of these describes something else: "notes from Monday". */
export const NON_DEADLINE_PREFIXES = parseSet(`
  from, since, last, past, after, of, about, re, to, than, not, except, dated, every, each, other,
  the, a, an, my, our, your, his, their, some, any, s`);

/** Word pairs in which a date word is part of a name or has another meaning. */
export const NON_DATE_WORD_PAIRS = parseSet(`
  black friday, good friday, casual friday, freaky friday, tgi friday, cyber monday,
  blue monday, meatless monday, easter monday, taco tuesday, giving tuesday, super tuesday,
  ruby tuesday, fat tuesday, shrove tuesday, patch tuesday, ash wednesday, watch wednesday,
  binge wednesday, throwback thursday, palm sunday, easter sunday, sunday school, sunday times,
  sunday roast, sunday paper, sunday best, sunday scaries, wednesday addams, monday board,
  usa today, psychology today, today show, tonight show, for sat, take sat, practice sat,
  in sun, full sun, more sun, get sun, get wed, this 1st, it 1st, come 1st, finish 1st,
  finish 2nd, finish 3rd, look at, looking at, aim at, priced at, cap at, capped at, text mon,
  call mon, email mon, call tomo, text tomo, email tomo, ask tomo, with tomo`);

/** A number after one of these is an identifier or a score: "chapter 3/4". */
export const NUMBER_LABELS = parseSet(`
  chapter, chapters, ch, page, pages, p, pp, pg, part, parts, step, steps, section, sections,
  exercise, exercises, ex, question, questions, problem, problems, unit, units, size, score,
  scored, rate, rated, rating, version, v, ios, android, python, node, room, apt, flat, suite,
  grade, year, level, episode, season, ratio, split, mix, odds, scale, verse, psalm, psalms,
  genesis, romans, proverbs, corinthians, isaiah, under, sub, pace, timestamp`);

/** A number before one of these is a quantity: "1/2 cup". */
export const UNITS = parseSet(`
  cup, cups, tsp, tbsp, inch, inches, lb, lbs, oz, kg, mm, cm, ft, gallon, mile, miles, km, pound,
  pounds, percent, dollars, degrees, times, people, guests, hour, hours, min, mins, minutes, days,
  weeks`);

/** An ordinal before one of these is a rank: "3rd floor". */
export const RANKED_NOUNS = parseSet(`
  floor, grade, birthday, bday, anniversary, edition, draft, street, st, avenue, ave, round, quarter,
  period, time, place, century, attempt, coat, dose, chapter`);

/** After one of these, "by 5" is an amount and not a time. */
export const AMOUNT_VERBS = parseSet(
  `increase, decrease, reduce, raise, lower, cut, bump, grow, extend, shorten, multiply, divide, scale, improve`,
);

/** Words that cannot continue a noun phrase, so a date before one ends its clause. */
export const CLAUSE_CONNECTORS = parseSet(`
  at, on, in, by, to, for, with, w, about, re, regarding, from, before, after, until, via, and, or,
  but, so, then, if, when, because, as, i, we, is, due, please, pls, latest, sharp, too, again,
  instead, not, no, asap, urgent, starting`);

export const TIME_ZONES = parseSet(
  `utc, gmt, bst, cet, cest, et, est, edt, ct, cst, cdt, mst, mdt, pt, pst, pdt, ist, jst, aest`,
);

/** Spoken counts above NUMBER_WORDS. */
export const ROUND_NUMBERS = {
  fourteen: 14,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  sixty: 60,
  ninety: 90,
};

/** Activities that imply the part of the day for an hour without "am" or "pm". */
export const ACTIVITIES_BY_DAY_PART = {
  morning: parseList(`wake, get up, alarm, breakfast, school run, morning`),
  evening: parseList(`dinner, supper, drinks, bed, bedtime, concert, evening`),
};
