import { parseList, parseSet } from "./wordList";

/** Verbs that start a new task in dictation even with no connector before them. */
export const DICTATION_VERBS = parseSet(`
  buy, pay, call, email, text, send, book, renew, pick, clean, finish, schedule, reschedule,
  cancel, submit, write, fix, wash, order, reply, prepare, take, get, return, feed, mow, walk,
  water, learn, tidy, organize, organise, update, review, make, read, print, file, vacuum, go,
  cook, study, drop`);

/** Dictation verbs that take a preposition. The others are nouns before one: "call with Sam". */
export const PREPOSITIONAL_VERBS = parseSet(`reply, go, study, prepare, write`);

/** Words that are verbs when they start a phrase. */
export const CLEAR_VERBS = parseSet(`
  accept, activate, add, adjust, analyse, analyze, answer, apologise, apologize, apply, approve,
  archive, arrange, ask, assemble, assign, attend, bake, begin, binge, book, borrow, brainstorm,
  bring, browse, build, buy, calculate, call, cancel, catch, celebrate, change, charge, chase,
  check, choose, clean, clear, collect, compare, complete, configure, confirm, congratulate,
  contact, convert, cook, create, debug, decide, decline, declutter, decorate, define, defrost,
  delete, deliver, deploy, descale, develop, disable, discuss, do, donate, doomscroll, download,
  draft, drop, e-mail, eat, edit, email, empty, enable, enrol, enroll, enter, evaluate, explore,
  export, feed, fetch, figure, fill, finalise, finalize, find, finish, fix, fold, follow,
  gather, get, give, go, grab, hang, help, hire, implement, improve, inform, inspect, install,
  investigate, invite, join, learn, listen, look, make, meditate, meet, memorize, mend, message,
  migrate, move, mow, negotiate, notify, optimise, optimize, order, organise, organize, pack,
  pay, pick, ping, practise, prep, prepare, print, proofread, publish, put, rake, reach, read,
  rearrange, rebook, recharge, reconcile, recycle, redo, refactor, refill, register, rehearse,
  reinstall, remind, remove, rename, renew, reorder, reorganise, reorganize, repaint, repay,
  replace, reply, repot, reschedule, resend, reserve, reset, resolve, respond, restart, restock,
  restore, resubmit, return, review, revise, rewatch, rewrite, ring, rsvp, schedule, scroll,
  scrub, see, sell, send, set, sew, sharpen, shovel, shred, sign, solve, sort, speak, start,
  study, submit, summarise, summarize, sweep, take, talk, teach, tell, text, thank, think,
  throw, tidy, tighten, transfer, translate, trim, try, unclog, uninstall, unload, unpack,
  unsubscribe, update, upgrade, upload, verify, visit, walk, wash, watch, wipe, withdraw, write`);

/** Verbs that as often start a noun phrase: "paint thinner", "test plan". */
export const AMBIGUOUS_VERBS = parseSet(`
  back, backup, brush, claim, close, copy, cut, deposit, design, drive, dry, dust, exercise,
  file, forward, grade, hand, hoover, invoice, iron, keep, launch, leave, let, load, lock, log,
  mail, mark, measure, merge, mop, open, outline, paint, phone, pitch, plan, plant, play,
  polish, post, practice, present, pull, purchase, push, raise, record, release, rent, repair,
  request, research, run, save, scan, search, share, ship, shoot, shop, sketch, stop, stretch,
  swim, switch, sync, test, top, track, train, turn, use, vacuum, vote, water, weed, work, wrap`);

/** Words after which an ambiguous verb is a verb: determiners, particles and usual objects. */
export const VERB_OBJECT_STARTS = parseSet(`
  the, a, an, my, our, his, her, their, your, some, all, that, this, those, these, up, out, off, on,
  next, new, plants, garden, flowers, lawn, taxes, tax, expenses, letter, letters, parcel, package,
  shirts, presents, gifts, floor, floors, stairs, fence, shed, kitchen, bedroom, car, house, piano,
  guitar, trip, holiday, vacation, party, meals, client, clients, mom, mum, dad, errands, check,
  cheque, receipts, demo, leaves, hedge, grass, teeth, bike, laptop, photos, video`);

/** Verbs that continue the previous task after "and": "call the bank and ask about fees". */
export const FOLLOW_UP_VERBS = parseSet(
  `
  ask, tell, see, confirm, discuss, thank, remind, apologise, apologize, check, find, let`,
);

/** Verbs whose object can be followed by a bare verb: "help Sam clean the garage". */
export const CAUSATIVE_VERBS = parseSet(
  `help, let, make, have, watch, see, remind, tell, ask`,
);

export const CONTACT_VERBS = parseSet(
  `call, ring, phone, email, text, message, ping, contact, meet, see, visit, talk, speak, write, reply`,
);

/** Verbs that are often followed by a list of objects. */
export const SHOPPING_VERBS = parseSet(
  `buy, get, order, pack, bring, grab, pick`,
);

/** Verbs that need an object before "to" or a particle. */
export const TRANSFER_VERBS = parseSet(
  `send, email, give, submit, return, bring, take, add, put, upload, hand, turn, post, mail, forward, drop`,
);

/** Verbs whose object can be a day: "plan Saturday". */
export const PLANNING_VERBS = parseSet(
  `plan, schedule, reschedule, organize, organise, book, cancel, confirm`,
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
  "text, message, msg, ping, dm",
  "book, schedule, reserve, arrange",
  "fix, repair, mend",
  "finish, complete, finalize, finalise, wrap up",
  "clean, tidy, wash, clean up, tidy up",
  "send, email, e mail, mail, post, submit, hand in, turn in",
  "write, draft, compose",
  "review, check, proofread, look over, go over",
  "reply, respond, answer",
  "pay, settle",
  "prepare, prep",
  "study, revise",
  "vacuum, hoover",
  "talk, speak, chat",
  "make, create",
  "organize, organise, sort, sort out",
].map(parseList);

export function isVerb(word) {
  return CLEAR_VERBS.has(word) || AMBIGUOUS_VERBS.has(word);
}
