import { readDocument } from "./readDocument";
import { createEntry, inheritFields, readEntries } from "./readEntries";
import { readHeading } from "./readHeading";
import { readLines } from "./readLines";
import { readMarks, removeBullet } from "./readMarks";
import { readTables } from "./readTables";
import { formatStepLine } from "./stepLines";

// One leading space is a typing slip, not nesting.
const MIN_STEP_INDENT = 2;

/** Removes `*` where it is a bullet: on two or more lines, and on every item of its indentation. */
function removeAsteriskBullets(lines) {
  const itemLines = lines.filter((line) => !line.heading);
  const hasAsterisk = (line) => line.text.startsWith("*");
  const hasSeveral = itemLines.filter(hasAsterisk).length > 1;
  const mixedIndents = new Set(
    itemLines.filter((line) => !hasAsterisk(line)).map(getIndentLevel),
  );
  return lines
    .map((line) => {
      const isNested =
        getIndentLevel(line) > getIndentLevel(itemLines[0] ?? line);
      const precedesCheckbox = /^\* \[[ xX]\]/.test(line.text);
      const isBullet =
        hasAsterisk(line) &&
        (precedesCheckbox ||
          ((hasSeveral || isNested) &&
            !mixedIndents.has(getIndentLevel(line))));
      return isBullet
        ? {
            ...line,
            text: removeBullet(line.text.slice(1).trim()),
            hasBullet: true,
          }
        : line;
    })
    .filter((line) => line.text);
}

function getIndentLevel(line) {
  return Math.floor(line.indent / MIN_STEP_INDENT);
}

/** Returns the lines that are headings or tasks, each with the `childLines` that belong to it. */
function nestLines(lines) {
  const parents = [];
  for (const line of lines) {
    const parent = parents.at(-1);
    const hasParentTask = parent && !parent.heading;
    const isIndented =
      hasParentTask && line.indent >= parent.indent + MIN_STEP_INDENT;
    const isOnlyDayHeading =
      line === lines.at(-1) &&
      !parents.some(({ heading }) => heading?.kind === "day");
    const isDueLine =
      hasParentTask &&
      line.heading?.isOnlyDay &&
      !line.followsBlankLine &&
      (isIndented ||
        isOnlyDayHeading ||
        /^(?:due|deadline)\b.*[^:]$/i.test(line.text));
    if (isDueLine || (isIndented && !line.heading?.name))
      parent.childLines.push(line);
    else parents.push({ ...line, childLines: [] });
  }
  return parents;
}

function addChildLine(entry, line, index, childLines) {
  // One day is the deadline; several are steps, as in a meal plan.
  const isSoleDay =
    line.heading?.isOnlyDay &&
    !childLines.some((other) => other !== line && other.heading?.isOnlyDay);
  if (isSoleDay && !entry.scheduleText)
    return inheritFields(entry, { ...line.heading, note: line.note });
  const { text, isDone, isUrgent } = readMarks(line.text);
  if (!text) return inheritFields(entry, { isDone, isUrgent });
  return inheritFields(
    { ...entry, steps: [...entry.steps, formatStepLine({ text, isDone })] },
    { isUrgent: isUrgent && !isDone, note: line.note },
  );
}

/**
 * Returns `{ headingLines, taskLines }` groups. Consecutive headings share a group, and a group ends
 * at a blank line after its tasks or where the indentation returns to that of its heading.
 */
function groupLines(lines) {
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const [firstTask] = group?.taskLines ?? [];
    const headingIndent = group?.headingLines.at(-1)?.indent ?? Infinity;
    const isIndentedGroup =
      firstTask?.indent >= headingIndent + MIN_STEP_INDENT;
    const endsGroup =
      line.heading ||
      (isIndentedGroup
        ? line.indent <= headingIndent
        : line.followsBlankLine && !line.row);
    if (!group || (firstTask && endsGroup))
      groups.push({ headingLines: [], taskLines: [] });
    groups.at(-1)[line.heading ? "headingLines" : "taskLines"].push(line);
  }
  return groups;
}

function getMarkdownLevel(line) {
  return line.isUnderlined ? 1 : /^#*/.exec(line.text)[0].length;
}

/**
 * Returns `{ headings, orphanLines }`. `headings` apply to the group, outermost first; a day keeps
 * applying over the projects listed under it, and the reverse. `orphanLines` are project headings
 * with no task, which become tasks so that no text is dropped.
 */
function resolveHeadings({ headingLines, taskLines }, previousHeadings) {
  const replacedIndex = previousHeadings.findIndex(
    ({ kind }) => kind === headingLines[0]?.heading.kind,
  );
  const headings = previousHeadings
    .slice(0, Math.max(0, replacedIndex))
    .filter(({ kind }) => kind !== "title");
  const orphanLines = [];
  const lastLinesByKind = new Map(
    headingLines.map((line) => [line.heading.kind, line]),
  );
  for (const line of headingLines) {
    const lastLine = lastLinesByKind.get(line.heading.kind);
    const hasTasks = taskLines.length > 0;
    if (hasTasks && line === lastLine) headings.push(line.heading);
    else if (hasTasks && getMarkdownLevel(line) !== getMarkdownLevel(lastLine))
      headings.push({ kind: "title", note: line.heading.header });
    else if (line.heading.kind === "project" || line.heading.note)
      orphanLines.push(line);
  }
  return { headings, orphanLines };
}

function readOutline(documentLines, context) {
  const lines = readTables(documentLines, context).map(
    (line, index, allLines) => ({
      ...line,
      heading: readHeading(allLines, index, context),
    }),
  );
  const createHeadingEntry = (line) =>
    createEntry(line.heading?.name ?? line.text);
  const entries = [];
  let previousHeadings = [];
  for (const group of groupLines(nestLines(removeAsteriskBullets(lines)))) {
    const { headings, orphanLines } = resolveHeadings(group, previousHeadings);
    const groupEntries = group.taskLines.flatMap((line) => {
      const lineEntries = readEntries(line, context);
      return [
        ...lineEntries.slice(0, -1),
        line.childLines.reduce(addChildLine, lineEntries.at(-1)),
      ];
    });
    // A title's text is kept once, in the note of the first entry.
    const applyHeadings = (entry, index) =>
      headings
        .filter(({ kind }) => index === 0 || kind !== "title")
        .reduceRight(inheritFields, entry);
    entries.push(
      ...orphanLines.map(createHeadingEntry),
      ...groupEntries.map(applyHeadings),
    );
    previousHeadings = headings;
  }
  return entries.length > 0
    ? entries
    : lines.filter((line) => line.heading).map(createHeadingEntry);
}

/** Returns the entries of a capture in their written order. See `createEntry` for their fields. */
export function parseOutline(text, context) {
  const { lines, note, courseCode } = readDocument(readLines(text));
  return readOutline(lines, context).map((entry, index) =>
    inheritFields(entry, {
      header: courseCode,
      note: index === 0 ? note : null,
    }),
  );
}
