import {
  findSchedule,
  parseStandaloneSchedule,
} from "../schedule/findSchedule";
import { splitWords } from "../strings";
import {
  DONE_LABELS,
  LIST_NOUNS,
  LIST_TITLE_WORDS,
  OPEN_LABELS,
  URGENT_LABELS,
} from "../words/lists";
import { startsWithCommand } from "./fillers";
import { readMarks } from "./readMarks";

const WEEK_TITLE = /^(?:week (?:of|commencing|starting|beginning)|w c) .*\d/;
const WEEK_NUMBER = /^week \d+$/;
const POSSESSIVE_DAY = /^(\w+day|tomorrow)['’]s\b/i;

/** Returns the form in which headings and table cells are looked up in word lists. */
export function normalizeLabel(text) {
  return splitWords(text)
    .join(" ")
    .replace(/\bto do(s?)\b/, "todo$1");
}

function isListTitle(label) {
  const words = label.split(" ");
  const hasOnlyTitleWords = words.every(
    (word) => LIST_NOUNS.has(word) || LIST_TITLE_WORDS.has(word),
  );
  const isTitle =
    hasOnlyTitleWords &&
    words.some((word) => LIST_NOUNS.has(word)) &&
    !startsWithCommand(label);
  return (
    isTitle ||
    OPEN_LABELS.has(label) ||
    WEEK_TITLE.test(label) ||
    /^(?:i )?(?:need|have) to$/.test(label)
  );
}

/**
 * Returns the fields that a heading with the text `name` gives its lines. `kind` is "title" (none),
 * "status" (`isDone`, `isUrgent`), "day" (`scheduleText`) or "project" (`header`).
 */
export function classifyHeading(name, context) {
  const label = normalizeLabel(name);
  if (DONE_LABELS.has(label)) return { kind: "status", isDone: true };
  if (URGENT_LABELS.has(label)) return { kind: "status", isUrgent: true };
  if (isListTitle(label)) return { kind: "title" };

  const { text, isUrgent } = readMarks(name);
  const schedule =
    parseStandaloneSchedule(text, context) ??
    findSchedule(text.replace(POSSESSIVE_DAY, "$1"), context);
  if (!schedule?.hasDate && !schedule?.recurrenceRule)
    return { kind: "project", header: text, isUrgent };
  const scheduleText = schedule.phrase;
  const remainingLabel = normalizeLabel(
    schedule.remainingText.replace(schedule.deadlineText, ""),
  );
  if (
    !remainingLabel ||
    isListTitle(remainingLabel) ||
    WEEK_NUMBER.test(remainingLabel)
  )
    return { kind: "day", scheduleText, isUrgent, isOnlyDay: !remainingLabel };
  return {
    kind: "project",
    header: schedule.remainingText,
    scheduleText,
    isUrgent,
  };
}
