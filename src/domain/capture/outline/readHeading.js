import {
  findSchedule,
  parseStandaloneSchedule,
} from "../schedule/findSchedule";
import { splitWords, trimSeparators } from "../strings";
import {
  DONE_LABELS,
  LIST_NOUNS,
  LIST_TITLE_WORDS,
  OPEN_LABELS,
  TITLE_SUFFIXES,
  URGENT_LABELS,
} from "../words/lists";
import { CLEAR_VERBS, isVerb } from "../words/verbs";
import { readMarks } from "./readMarks";

const MAX_HEADING_LENGTH = 120;
const MAX_UNMARKED_HEADING_WORDS = 4;
const MARKDOWN_HEADING = /^(?:#{1,6} |#{2,6}|#(?=\p{L}+$))(.+?)(?: #+)?$/u;
// TaskPaper allows tags after the colon.
const COLON_HEADING = /^(.+)[:：](?: @\S+)*$/;
const DECORATED_HEADING = /^(?:={2,} ?(.+?) ?={2,}|-{2,} ?(.+?) ?-{2,})$/;
const WEEK_TITLE = /^(?:week (?:of|commencing|starting|beginning)|w c) .*\d/;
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
    !CLEAR_VERBS.has(words[0]);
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
  const remainingLabel = normalizeLabel(schedule.remainingText);
  if (!remainingLabel || isListTitle(remainingLabel))
    return { kind: "day", scheduleText, isUrgent, isOnlyDay: !remainingLabel };
  return {
    kind: "project",
    header: schedule.remainingText,
    scheduleText,
    isUrgent,
  };
}

function readMarkedName(line) {
  const match =
    MARKDOWN_HEADING.exec(line.text) ??
    COLON_HEADING.exec(line.text) ??
    DECORATED_HEADING.exec(line.rawText.trim());
  if (match) return trimSeparators(match[1] ?? match[2]);
  return line.isUnderlined && !line.hasBullet ? line.text : null;
}

export function isNounPhrase(text) {
  const words = splitWords(text);
  const startsWithVerb =
    words.length > 1 && words[0] !== "work"
      ? isVerb(words[0])
      : CLEAR_VERBS.has(words[0]);
  return (
    words.length > 0 &&
    words.length <= MAX_UNMARKED_HEADING_WORDS &&
    !startsWithVerb
  );
}

/** Returns whether the two lines after `lines[index]` are list items at its indentation. */
function precedesList(lines, index) {
  return (
    [lines[index + 1], lines[index + 2]].every(
      (line) =>
        line &&
        line.indent <= lines[index].indent + 1 &&
        (line.hasBullet || line.row || /^(?:\* |\[x\]|[☑☒])/i.test(line.text)),
    ) &&
    [lines[index + 1], lines[index + 2]].some(
      (line) => !readMarks(line.text).isDone,
    )
  );
}

/** A line with no heading mark needs a known wording, or the position of a title. */
function readUnmarkedHeading(lines, index, context) {
  const line = lines[index];
  const heading = classifyHeading(line.text, context);
  if (heading.isOnlyDay) return heading;
  if (line.hasBullet || index === lines.length - 1) return null;
  if (heading.kind === "status") return heading;

  const label = normalizeLabel(line.text);
  const { isDone, isUrgent } = readMarks(line.text);
  const startsList = line.isBold || precedesList(lines, index);
  if (heading.kind !== "project")
    return index === 0 || startsList || /todo|this week/.test(label)
      ? heading
      : null;
  if (isDone || isUrgent || !isNounPhrase(label)) return null;
  if (
    index === 0 &&
    label.includes(" ") &&
    TITLE_SUFFIXES.has(label.split(" ").at(-1))
  )
    return { kind: "title", note: line.text };
  return startsList &&
    (line.followsBlankLine || line.isBold || lines[index - 1].hasBullet) &&
    !heading.scheduleText
    ? heading
    : null;
}

/** Returns the result of `classifyHeading` if `lines[index]` is a heading, else null. */
export function readHeading(lines, index, context) {
  const line = lines[index];
  if (line.row || line.rawText.trim().length > MAX_HEADING_LENGTH) return null;
  const name = readMarkedName(line);
  if (!name) return readUnmarkedHeading(lines, index, context);
  const heading = classifyHeading(name, context);
  const isCheckboxItem = /\[[ xX]\]|[☐☑☒]/.test(line.rawText);
  return heading.kind === "project" && isCheckboxItem
    ? null
    : { ...heading, name };
}
