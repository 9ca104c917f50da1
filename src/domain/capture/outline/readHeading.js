import { splitWords, trimSeparators } from "../strings";
import { NAMED_LISTS, TITLE_SUFFIXES } from "../words/lists";
import { CLEAR_VERBS, isVerb, TASK_NOUNS } from "../words/verbs";
import { classifyHeading, normalizeLabel } from "./classifyHeading";
import { startsWithCommand } from "./fillers";
import { readMarks } from "./readMarks";

const MAX_HEADING_LENGTH = 120;
const MAX_UNMARKED_HEADING_WORDS = 4;
const MARKDOWN_HEADING = /^(?:#{1,6} |#{2,6}|#(?=\p{L}+$))(.+?)(?: #+)?$/u;
// TaskPaper allows tags after the colon.
const COLON_HEADING = /^(.+)[:：](?: @\S+)*$/;
const DECORATED_HEADING = /^(?:={2,} ?(.+?) ?={2,}|-{2,} ?(.+?) ?-{2,})$/;
const LEADING_MARK = /^(?:\* |\[x\]|[☑☒])/i;
const UPPER_CASE_NAME = /^[A-Z][A-Z &/]+$/;
const UNAMBIGUOUS_TITLE_WORD = /todo|task|list|dump|week|day|tomorrow/;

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

export function isListItem(line) {
  return line.hasBullet || Boolean(line.row) || LEADING_MARK.test(line.text);
}

/** Returns whether the lines after `lines[index]` are list items at its indentation. */
function precedesList(lines, index) {
  const nextLines = lines.slice(index + 1, index + 3);
  const thirdLine = lines[index + 3];
  // Two asterisks followed by a plain line are stars, not bullets.
  const areStarred =
    nextLines[0].text.startsWith("*") &&
    thirdLine &&
    !thirdLine.followsBlankLine &&
    !isListItem(thirdLine);
  return (
    nextLines.length === 2 &&
    !areStarred &&
    nextLines.every(
      (line) => isListItem(line) && line.indent <= lines[index].indent + 1,
    ) &&
    nextLines.some((line) => !readMarks(line.text).isDone)
  );
}

function startsBulletedBlock(line, index, lines) {
  return (
    line.followsBlankLine &&
    !isListItem(line) &&
    Boolean(lines[index + 1]?.hasBullet) &&
    lines[index + 1].indent <= line.indent + 1
  );
}

/** A line above one bullet is a heading if another such line precedes a longer list. */
function precedesShortList(lines, index) {
  return (
    startsBulletedBlock(lines[index], index, lines) &&
    lines.some(
      (line, otherIndex) =>
        startsBulletedBlock(line, otherIndex, lines) &&
        precedesList(lines, otherIndex),
    )
  );
}

function isUpperCaseBlockStart(line, index, lines) {
  const nextLine = lines[index + 1];
  return (
    line.followsBlankLine &&
    UPPER_CASE_NAME.test(line.text) &&
    nextLine?.followsBlankLine === false &&
    /[a-z]/.test(nextLine.text)
  );
}

/** One upper-case line may be an acronym ("MOT"); several that each start a block are headings. */
function isUpperCaseHeading(lines, index) {
  return (
    isUpperCaseBlockStart(lines[index], index, lines) &&
    lines.some(
      (line, otherIndex) =>
        otherIndex !== index && isUpperCaseBlockStart(line, otherIndex, lines),
    )
  );
}

function isNamedListTitle(label, nextLine) {
  const words = label.split(" ");
  if (words.length < 2 || !TITLE_SUFFIXES.has(words.at(-1))) return false;
  return (
    !label.endsWith("list") ||
    NAMED_LISTS.has(words.slice(-2).join(" ")) ||
    nextLine.followsBlankLine ||
    isListItem(nextLine)
  );
}

/** A line with no heading mark needs a known wording, or the position of a title. */
function readUnmarkedHeading(lines, index, context) {
  const line = lines[index];
  const label = normalizeLabel(line.text);
  if (CLEAR_VERBS.has(label.split(" ")[0]) || /^plan (?!for )/.test(label))
    return null;
  const { isDone, isUrgent } = readMarks(line.text);
  // A tick may decorate the title on top: "✅ To do".
  if (isDone && index > 0) return null;
  const heading = classifyHeading(line.text, context);
  if (heading.isOnlyDay) return heading;
  if (line.hasBullet || index === lines.length - 1) return null;
  const isLowerCase = /^[a-z]/.test(line.text);
  if (heading.kind === "status")
    return line.followsBlankLine || !isLowerCase ? heading : null;
  if (isLowerCase && !UNAMBIGUOUS_TITLE_WORD.test(label)) return null;

  const startsList =
    line.isBold ||
    precedesList(lines, index) ||
    precedesShortList(lines, index) ||
    isUpperCaseHeading(lines, index);
  if (isUrgent) return null;
  if (heading.kind !== "project")
    return index === 0 || startsList || /todo|this week/.test(label)
      ? heading
      : null;
  if (isDone || !isNounPhrase(label)) return null;
  if (index === 0 && isNamedListTitle(label, lines[1]))
    return { kind: "title", note: line.text };
  const isTaskAboveStars =
    TASK_NOUNS.has(label) &&
    startsWithCommand(lines[index + 1].text.replace(/^\* /, "")) &&
    !lines[index + 1].hasBullet;
  const startsBlock =
    line.followsBlankLine || line.isBold || lines[index - 1]?.hasBullet;
  return startsList &&
    startsBlock &&
    !heading.scheduleText &&
    !isLowerCase &&
    !isTaskAboveStars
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
