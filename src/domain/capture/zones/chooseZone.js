import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { normalizeSearchText } from "../../text";
import { Zone } from "../../zones";
import { createFingerprint } from "../duplicates/fingerprint";
import { getSourceWordings } from "../duplicates/sourceFingerprint";
import { capitalizeText } from "../strings";
import { WEEKDAY_SPELLINGS } from "../words/dates";
import { createAlternation } from "../words/wordList";
import { URGENT_WORDING } from "../words/zoneKeywords";
import { findKeywordGroup } from "./findKeywordGroup";

export const MARKED_URGENT = { zone: Zone.CRITICAL, reason: "Marked urgent" };

const URGENT_WITHIN_DAYS = 7;
const BEST_GUESS = { zone: Zone.STRATEGIC, reason: "Best guess" };
const FINAL_NOW = "(?<!for) now$";
const ALARM_PREFIX =
  "^(?:emergency|critical)\\b(?! (?:fund|contact|kit|thinking|essay|analysis))";
const URGENT_WORDING_PATTERN = new RegExp(
  `\\b${createAlternation(URGENT_WORDING)}\\b|${FINAL_NOW}|${ALARM_PREFIX}`,
);
const NEGATION = /\b(?:not|no need)\b|(?:is|does|do)n't/;

function getUrgencyReason({ title, deadline }, now) {
  const date = deadline && parseISO(deadline);
  const dayCount = date ? differenceInCalendarDays(date, now) : Infinity;
  if (dayCount < 0) return "Overdue";
  if (dayCount === 0) return "Due today";
  if (dayCount === 1) return "Due tomorrow";
  if (dayCount < URGENT_WITHIN_DAYS)
    return `Due ${capitalizeText(WEEKDAY_SPELLINGS[date.getDay()][0])}`;
  if (dayCount === URGENT_WITHIN_DAYS) return "Due in a week";
  const text = normalizeSearchText(title);
  return URGENT_WORDING_PATTERN.test(text) && !NEGATION.test(text)
    ? "Sounds urgent"
    : null;
}

/** Maps each fingerprint to the zone of the newest sorted task that has it. */
export function createZoneHistory(tasks) {
  const history = new Map();
  const sortedTasks = tasks
    .filter((task) => !task.unsorted)
    .sort((a, b) => (a.createdAt ?? 0) - (b.createdAt ?? 0));
  for (const task of sortedTasks) {
    for (const wording of getSourceWordings(task))
      history.set(wording, task.zone);
    if (task.fingerprint) history.set(task.fingerprint, task.zone);
  }
  return history;
}

function chooseKeywordGroup({ title, header }) {
  const titleGroup = findKeywordGroup(title);
  if (titleGroup && !titleGroup.isWeak) return titleGroup;
  const headerGroup = findKeywordGroup(header ?? "");
  if (headerGroup?.zone === Zone.STRATEGIC) return headerGroup;
  return titleGroup ?? headerGroup ?? BEST_GUESS;
}

/** Returns `{ zone, reason }` for `{ title, header, deadline, isUrgent }`. */
export function chooseZone(item, history, now) {
  if (item.isUrgent) return MARKED_URGENT;
  const urgencyReason = getUrgencyReason(item, now);
  const previousZone = history.get(createFingerprint(item.title));
  if (previousZone && !urgencyReason)
    return { zone: previousZone, reason: "Same as last time" };

  const { zone, reason } = chooseKeywordGroup(item);
  return urgencyReason && zone === Zone.STRATEGIC
    ? { zone: Zone.CRITICAL, reason: urgencyReason }
    : { zone, reason };
}

/** Returns `{ zone, reason }` for an existing task, from its title and stored deadline. */
export function classifyTask(task, { tasks, capturedAt }) {
  const fingerprint = createFingerprint(task.title);
  const sameTitleTasks = tasks.filter(
    (other) =>
      other.id !== task.id &&
      (other.fingerprint === fingerprint ||
        getSourceWordings(other).includes(fingerprint)),
  );
  const item = {
    title: task.title,
    header: task.tagNames?.join(" "),
    deadline: task.deadline,
    isUrgent: task.sourceIsUrgent,
  };
  return chooseZone(item, createZoneHistory(sameTitleTasks), capturedAt);
}
