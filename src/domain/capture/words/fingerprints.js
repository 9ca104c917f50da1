import { parseSet } from "./wordList";

/** Words that change meaning (not, from, on, off, in, out, up) are deliberately absent. */
export const STOPWORDS = parseSet(`
  a, an, the, to, of, for, and, with, at, by, about, re, regarding, my, our, your, his, her, their,
  some, this, that, these, those, is, are, be, i, please, pls`);

export const NEGATIONS = parseSet(`not, no, dont, never, without`);

/** The word after one of these gives a title its direction: "from savings to checking". */
export const DIRECTION_WORDS = parseSet(`from, into, before, after`);
