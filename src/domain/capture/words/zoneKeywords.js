import { Zone } from "../../zones";
import * as important from "./importantKeywords";
import * as routine from "./routineKeywords";
import { parseList } from "./wordList";

/**
 * Keyword groups in order of precedence, each with the zone of a task that is not urgent.
 * So "pick up prescription" is Health and not Errand, and "cancel Netflix" is Admin.
 */
const STRONG_GROUPS = [
  ["Time sink", Zone.DRAINS, routine.TIME_SINK],
  ["Emergency", Zone.CRITICAL, important.EMERGENCY],
  ["Admin", Zone.DEMANDS, routine.ROUTINE_PHRASE],
  ["Health", Zone.STRATEGIC, important.HEALTH],
  ["Money", Zone.STRATEGIC, important.MONEY],
  ["Legal", Zone.STRATEGIC, important.LEGAL],
  ["Study", Zone.STRATEGIC, important.STUDY],
  ["Growth", Zone.STRATEGIC, important.GROWTH],
  ["Deliverable", Zone.STRATEGIC, important.DELIVERABLE],
  ["Relationships", Zone.STRATEGIC, important.RELATIONSHIP],
  ["Errand", Zone.DEMANDS, routine.ERRAND],
  ["Chore", Zone.DEMANDS, routine.CHORE],
  ["Admin", Zone.DEMANDS, routine.ADMIN],
  ["Relationships", Zone.STRATEGIC, important.RELATIVE],
  ["Small request", Zone.DEMANDS, routine.REQUEST],
  ["Focused work", Zone.STRATEGIC, important.FOCUSED_WORK],
  ["Time sink", Zone.DRAINS, routine.MEDIA_PLATFORM],
  ["Learning", Zone.STRATEGIC, important.LEARNING],
  ["Time sink", Zone.DRAINS, routine.ENTERTAINMENT],
];

/** An important header outranks these: "call Ana" under "Fundraising" is not a small request. */
const WEAK_GROUPS = [
  ["Call or message", Zone.DEMANDS, routine.COMMUNICATION],
  ["Admin", Zone.DEMANDS, routine.LOGISTICS],
  ["Errand", Zone.DEMANDS, routine.SHOPPING_ITEM],
  ["Chore", Zone.DEMANDS, routine.HOUSEHOLD],
  ["Health", Zone.STRATEGIC, important.ACTIVITY],
];

export const KEYWORD_GROUPS = [...STRONG_GROUPS, ...WEAK_GROUPS].map(
  ([reason, zone, keywords], index) => ({
    reason,
    zone,
    keywords: parseList(keywords),
    isWeak: index >= STRONG_GROUPS.length,
  }),
);

/** A title that starts with one of these is not a time sink: "fix scroll bug", "mount the TV". */
export const PRODUCTIVE_VERBS = parseList(`
  fix, repair, replace, mount, move, debug, implement, delete, email, send, bring`);

/** Wording that makes a task urgent without marking it. */
export const URGENT_WORDING = parseList(`
  overdue, past due, right now, right away, straight away, immediately, at once, last chance,
  time sensitive, running late, expired, expires soon, expiring, about to expire,
  before it expires, can't wait, cannot wait, is late, already late, late fee, late payment`);
