import { parseList, parseSet } from "./wordList";

/** Verbs that start a new task in dictation even with no connector before them. */
export const DICTATION_VERBS = parseSet(`
  buy, pay, call, email, text, send, book, renew, pick, clean, finish, schedule, reschedule, cancel,
  submit, write, fix, wash, order, reply, prepare, take, get, return, feed, mow, walk, water, learn,
  tidy, organize, organise, update, review, make, read, print, file, vacuum`);

/** Words that are verbs when they start a phrase. */
export const CLEAR_VERBS = parseSet(`
  add, analyse, analyze, answer, apologise, apologize, apply, approve, arrange, ask, assemble, attend,
  bake, begin, binge, book, brainstorm, bring, browse, build, buy, calculate, call, cancel, catch,
  change, charge, chase, check, choose, clean, clear, collect, compare, complete, configure, confirm,
  contact, cook, create, debug, decide, declutter, decorate, defrost, delete, deliver, deploy,
  discuss, do, donate, doomscroll, download, draft, drop, eat, edit, email, e-mail, empty, enrol,
  enroll, feed, fetch, figure, fill, finalise, finalize, find, finish, fix, fold, follow, get, give,
  go, grab, hang, help, hire, implement, inform, install, investigate, invite, join, learn, listen,
  look, make, meditate, meet, memorize, mend, message, migrate, move, mow, notify, order, organise,
  organize, pack, pay, pick, ping, practise, prep, prepare, print, proofread, publish, put, reach,
  read, rearrange, rebook, reconcile, redo, refactor, refill, register, rehearse, remind, remove,
  renew, reorder, reorganise, reorganize, replace, reply, reschedule, reserve, reset, respond, restock,
  return, review, revise, rewatch, rewrite, ring, rsvp, schedule, scroll, see, sell, send, set, sew,
  shred, sign, solve, sort, speak, start, study, submit, sweep, take, talk, teach, tell, text, thank,
  think, throw, tidy, transfer, try, unload, unpack, unsubscribe, update, upgrade, upload, verify,
  visit, walk, wash, watch, wipe, write`);

/** Verbs that as often start a noun phrase: "paint thinner", "test plan". */
export const AMBIGUOUS_VERBS = parseSet(`
  back, backup, brush, claim, close, copy, cut, deposit, design, drive, dry, dust, exercise,
  file, forward, grade, hoover, invoice, iron, leave, load, lock, log, mail, mark, measure, merge,
  mop, open, outline, paint, phone, plan, plant, play, polish, post, practice, purchase, rake, record,
  recycle, repair, research, run, save, scan, scrub, search, share, ship, shop, stop, stretch, switch,
  test, track, trim, turn, vacuum, water, weed, work, wrap`);

/** Words after which an ambiguous verb is a verb: determiners, particles and usual objects. */
export const VERB_OBJECT_STARTS = parseSet(`
  the, a, an, my, our, his, her, their, your, some, all, that, this, those, these, up, out, off, on,
  next, new, plants, garden, flowers, lawn, taxes, tax, expenses, letter, letters, parcel, package,
  shirts, presents, gifts, floor, floors, stairs, fence, shed, kitchen, bedroom, car, house, piano,
  guitar, trip, holiday, vacation, party, meals, client, clients, mom, mum, dad, errands, check,
  cheque, receipts, demo, leaves, hedge, grass, teeth, bike, laptop, photos, video`);

/** Verbs that continue the previous task after "and": "call the bank and ask about fees". */
export const FOLLOW_UP_VERBS = parseSet(
  `ask, tell, see, confirm, discuss, thank, decide, try, sign, remind, apologise, apologize`,
);

/** Verbs whose object can be followed by a bare verb: "help Sam clean the garage". */
export const CAUSATIVE_VERBS = parseSet(
  `help, let, make, have, watch, see, remind, tell, ask`,
);

/** Nouns that are a whole task. */
export const TASK_NOUNS = parseSet(`
  laundry, dishes, groceries, grocery shopping, food shop, shopping, gym, taxes, tax return, dentist,
  doctor, vet, haircut, homework, workout, yoga, rent, bills, ironing, recycling, trash, bins,
  dry cleaning, oil change, meal prep, emails, expenses, timesheet, post office, bank, pharmacy,
  car wash, meditate, exercise, vacuum, study, stretch, run, pack, read, cook, clean, tidy`);

/** The last word of a noun phrase that is a whole task: "dentist appointment". */
export const EVENT_NOUNS = parseSet(
  `appointment, appt, meeting, interview, exam, essay, homework, renewal`,
);

/** Groups of interchangeable verbs, as they appear in a fingerprint. */
export const VERB_SYNONYMS = [
  "call, ring, phone, telephone, dial",
  "buy, get, purchase, order, grab, pick up, pickup, collect, fetch",
  "email, e mail, mail, message, msg, text, ping",
  "book, schedule, reserve, arrange",
  "fix, repair, mend",
  "finish, complete, finalize, finalise, wrap up",
  "clean, tidy, wash, clean up, tidy up",
  "send, submit, post, hand in, turn in",
  "write, draft, compose",
  "review, check, proofread, look over, go over",
  "reply, respond, answer",
  "pay, settle",
  "prepare, prep",
  "study, revise",
  "vacuum, hoover",
].map(parseList);

export function isVerb(word) {
  return CLEAR_VERBS.has(word) || AMBIGUOUS_VERBS.has(word);
}
