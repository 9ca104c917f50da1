import { parseList, parseSet } from "./wordList";

/** Words whose period does not end a sentence. */
export const ABBREVIATIONS = parseSet(`
  dr, mr, mrs, ms, mx, prof, st, jr, sr, rev, vs, etc, inc, ltd, co, corp, dept, ave, rd, blvd, apt,
  appt, approx, no, nr, vol, ch, chap, sec, fig, p, pp, pg, ex, ext, tel, min, hr, hrs, oz, lb, lbs,
  ft, mt, re, ref, acct, misc, incl, est, govt, jan, feb, mar, apr, jun, jul, aug, sep, sept, oct,
  nov, dec, mon, tue, tues, wed, thu, thur, thurs, fri, sat, sun`);

/** Words and phrases that join two tasks. */
export const CONNECTORS = parseList(`
  and, then, also, plus, oh, after that, afterwards, finally, lastly, but, so, as well as, &`);

/** Words and phrases that may precede a task and say nothing about it. */
export const DISCOURSE_MARKERS = parseList(`
  ok, okay, alright, all right, right, well, yeah, yes, anyway, actually, basically, like, hey,
  hi, ugh, wait, first, firstly, first of all, second, secondly, third, next, now, maybe,
  probably, just, please, pls, let's see, let me see, let me think, you know, i mean, i think,
  i guess, what else, one more thing, another thing, last thing, by the way, btw, at some point,
  thirdly, i was thinking, i know, i suppose, honestly, oh yeah, i almost forgot, almost forgot,
  before i forget, that reminds me`);

/** Phrases that close a dictation. */
export const CLOSING_PHRASES = parseList(`
  that's it, that's all, that is it, that is all, that's everything, that's about it`);

/** Phrases that may follow a task and say nothing about it. */
export const AFTERTHOUGHTS = parseList(
  `i think, i guess, as well, please, and yeah, so yeah, and then, and`,
);

export const INTENT_SUBJECTS = parseList(
  `i, we, i've, we've, i'm, we're, i'd, i'll, we'll, i am, i have`,
);
export const INTENT_ADVERBS = parseList(
  `also, really, still, just, probably, definitely, finally, maybe, actually, do`,
);

/** Phrases that introduce a task with or without a subject. */
export const INTENT_PHRASES =
  parseList(`keep meaning to, keep forgetting to, been meaning to,
  
  need to, have to, got to, gotta, ought to, want to, wanna, remember to, remind me to,
  don't forget to, do not forget to, can't forget to, mustn't forget to, make sure to,
  make sure i, be sure to, note to self, don't let me forget to`);

/** Phrases that introduce a task only after a subject. */
export const MODAL_PHRASES = parseList(
  `should, must, going to, gonna, like to, better, supposed to, promised to, meant to, forgot to`,
);

/** Phrases that introduce a task only before a verb. */
export const REQUEST_PHRASES = parseList(
  `
  can you, could you, would you, can u, should, must, let's, i'll`,
);

/** Words that refer to the previous task, which the phrase therefore continues. */
export const BACK_REFERENCES = parseSet(
  `it, them, him, they, he, she, there, one`,
);

export const TIME_ADVERBS = parseSet(
  `now, right now, right away, straight away, immediately, soon, later`,
);

/** The first words of a sentence that comments on the previous task. */
export const COMMENT_OPENERS = parseList(`
  it, it's, its, he, he's, she, she's, they, they're, that's, that is, that one, this is, which,
  because, otherwise, i'm so, i am so, i feel, i keep, so much, no rush, not urgent`);

/** A verb after one of these is not the start of a new task. */
export const FUNCTION_WORDS = parseSet(`
  to, the, a, an, my, our, his, her, their, your, this, that, some, and, or, of, for, with,
  about, on, in, at, by, from, re, if, when, how, i, we, you, he, she, they, can, will, should,
  must, not, don't, please, is, are, was, before, after, until, ve, no, maybe, ideally,
  especially, go`);

/** A word that can be a noun is one after these: "library book", "conference call". */
export const NOUN_MODIFIERS = parseSet(`
  library, phone, conference, sales, video, zoom, team, client, work, welcome, intro, follow-up,
  purchase, money, code, performance, annual, weekly, monthly, quarterly, status, software,
  investor, bug, car, deep, dry, spring, photo, address, online, sick, sparkling, bottled,
  amazon, new, quick, hot, cold, tax`);

export const SEQUENCE_WORDS = parseList(
  `second, secondly, third, thirdly, next`,
);

export const PARTICLES = parseSet(
  `up, out, off, in, on, down, back, away, and`,
);

export const PREPOSITIONS = parseSet(`to, with, from, about, on, in, at, for`);

/** Words that introduce a dependent clause. */
export const SUBORDINATORS = parseSet(`
  if, when, once, after, before, while, unless, until, since, because, that, whether, what, where, why,
  how, which, say, says, said, know, everything`);

/** A dated clause that starts with one of these qualifies the previous date: "Monday, not Friday". */
export const DATE_QUALIFIERS = parseSet(
  `not, or, back, again, until, end, ends, latest`,
);

/** Fixed expressions in which "and" precedes a verb. */
export const COORDINATED_PAIRS = parseSet(`
  drag and drop, find and replace, search and replace, click and collect, show and tell, up and drop,
  off and pick, in and sign, in and check, meet and greet`);

export const SHOP_NOUNS = parseSet(
  `shop, shops, store, supermarket, market, mall, pharmacy, chemist, bakery, costco, walmart, target, ikea, tesco`,
);
