import { collapseWhitespace } from "../../text";
import { parseStandaloneSchedule } from "../schedule/findSchedule";
import { joinParts, splitWords } from "../strings";
import {
  AFFIRMATIVE_CELLS,
  COLUMN_NAMES,
  DONE_LABELS,
  HIGH_PRIORITY_CELLS,
  OPEN_LABELS,
  URGENT_LABELS,
} from "../words/lists";
import { isVerb } from "../words/verbs";
import { normalizeLabel } from "./classifyHeading";
import { startsWithCommand } from "./fillers";
import { readMarks, removeBold, removeBullet } from "./readMarks";

const DELIMITERS = ["\t", "|", ",", ";"];
const MAX_COLUMN_COUNT = 30;
const TAB_AFTER_BULLET = /^\s*(?:[^\p{L}\p{N}\s✓✔✅☑☒]|o|\w{1,3}[.)])\t/u;
const ROW_NUMBER = /^(?:(?:week|wk|unit|session|day) )?\d*$/;

/** Splits at `delimiter` outside double quotes, as spreadsheets quote cells. */
function splitCells(rawText, delimiter) {
  if (!rawText.includes(delimiter)) return [];
  const row =
    delimiter === "|" ? rawText.trim().replace(/^\||\|$/g, "") : rawText;
  const cellPattern = new RegExp(
    `[${delimiter}](?: ?"((?:[^"]|"")*)"(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    "g",
  );
  const cells = [...(delimiter + row).matchAll(cellPattern)].map(
    ([, quoted, plain]) => quoted?.replaceAll('""', '"') ?? plain,
  );
  return cells.length > MAX_COLUMN_COUNT
    ? []
    : cells.map((cell) => removeBold(collapseWhitespace(cell)));
}

function getColumnRole(name) {
  const label = normalizeLabel(name);
  return Object.keys(COLUMN_NAMES).find((role) =>
    COLUMN_NAMES[role].has(label),
  );
}

/** Returns `{ delimiter, columns }` if `line` is a table's header row, else null. */
function readHeaderRow(line) {
  for (const delimiter of DELIMITERS) {
    const columns = splitCells(line.rawText, delimiter).map((name) => ({
      name,
      role: getColumnRole(name),
    }));
    if (
      columns.some(
        ({ name }) => startsWithCommand(name) && !/ date$/i.test(name),
      )
    )
      return null;
    const roles = columns.map(({ role }) => role).filter(Boolean);
    const namedCount = columns.filter(({ name }) => name).length;
    const hasTitle = roles.includes("title") || roles.includes("fallbackTitle");
    const isMarkdownHeader =
      delimiter === "|" && columns.length > 0 && line.isUnderlined;
    if (
      isMarkdownHeader ||
      (hasTitle && roles.length >= Math.max(2, namedCount / 2))
    )
      return { delimiter, columns };
  }
  return null;
}

function inferRole(cell, context) {
  const label = normalizeLabel(cell);
  const marks = readMarks(removeBullet(cell));
  if (URGENT_LABELS.has(label) || (marks.isUrgent && !marks.text))
    return "priority";
  if (
    !marks.text ||
    DONE_LABELS.has(label) ||
    OPEN_LABELS.has(label) ||
    /^(?:x|true|false)$/.test(label)
  )
    return "status";
  if (parseStandaloneSchedule(cell, context)) return "deadline";
  if (ROW_NUMBER.test(label)) return "note";
  return isVerb(splitWords(cell)[0]) ? "title" : "fallbackTitle";
}

/** In a column with an unknown name, text is the title only if no named column gives one. */
function readCell(text, column, context) {
  if (column?.role) return { ...column, text };
  const role = inferRole(text, context);
  const isText = role === "title" || role === "fallbackTitle";
  // "Created" and "Start" columns hold dates that are not deadlines.
  return {
    name: column?.name,
    text,
    role: isText ? "otherText" : role === "status" ? role : null,
  };
}

function isFlagSet(cell, flagName, labelSets) {
  const label = normalizeLabel(cell.text);
  const marks = readMarks(cell.text);
  return (
    marks[flagName] ||
    [AFFIRMATIVE_CELLS, ...labelSets].some((labels) => labels.has(label))
  );
}

/** Returns `{ text, row }` for cells of `{ text, role, name }`, or null if none can be the title. */
function readRow(allCells, context) {
  const cells = allCells.filter(({ text }) => text);
  const getCells = (role) => cells.filter((cell) => cell.role === role);
  const [titleCell] = ["title", "fallbackTitle", "otherText"].flatMap(getCells);
  if (!titleCell) return null;
  const deadlineCells = getCells("deadline")
    .filter(({ text }) => parseStandaloneSchedule(text, context))
    .slice(0, 2);
  const [projectCell] = getCells("project");
  const usedCells = [
    titleCell,
    projectCell,
    deadlineCells[0],
    ...getCells("status").filter(
      ({ text }) => inferRole(text, context) === "status",
    ),
  ];
  const noteLines = cells
    .filter((cell) => !usedCells.includes(cell))
    .map(({ name, role, text }) =>
      name && role !== "note" ? `${name}: ${text}` : text,
    );
  return {
    text: removeBullet(titleCell.text),
    row: {
      isDone: getCells("status").some((cell) =>
        isFlagSet(cell, "isDone", [DONE_LABELS]),
      ),
      isUrgent: getCells("priority").some((cell) =>
        isFlagSet(cell, "isUrgent", [URGENT_LABELS, HIGH_PRIORITY_CELLS]),
      ),
      scheduleText: joinParts(
        deadlineCells.map(({ text }) => text),
        " ",
      ),
      header: projectCell?.text ?? null,
      note: joinParts(noteLines, "\n"),
    },
  };
}

function splitHeaderlessRow(line) {
  if (!line) return [];
  const cells = line.text.startsWith("|")
    ? splitCells(line.rawText, "|")
    : splitCells(line.rawText.replace(TAB_AFTER_BULLET, ""), "\t");
  return cells.filter(Boolean);
}

/** A lone line with a tab is a row only if a cell is a date or a status. */
function readHeaderlessCells(lines, index, context) {
  const texts = splitHeaderlessRow(lines[index]);
  if (texts.length < 2) return [];
  const cells = texts.map((text) => ({ text, role: inferRole(text, context) }));
  const hasAdjacentRow = [index - 1, index + 1].some(
    (otherIndex) => splitHeaderlessRow(lines[otherIndex]).length > 1,
  );
  return hasAdjacentRow ||
    cells.some(({ role }) => role === "deadline" || role === "status")
    ? cells
    : [];
}

/**
 * Reads Markdown tables and spreadsheet rows. Header rows are removed. Each other row gets its title
 * cell as `text`, and `row: { isDone, isUrgent, scheduleText, header, note }`.
 */
export function readTables(lines, context) {
  let table = null;
  return lines.flatMap((line, index) => {
    const newTable = readHeaderRow(line);
    const hasDataRow =
      newTable && lines[index + 1]?.rawText.includes(newTable.delimiter);
    if (hasDataRow && (!table || line.followsBlankLine)) {
      table = newTable;
      return [];
    }
    const texts = table ? splitCells(line.rawText, table.delimiter) : [];
    if (texts.length === 0 && line.followsBlankLine) table = null;
    const cells =
      texts.length > 0
        ? texts.map((text, columnIndex) =>
            readCell(text, table.columns[columnIndex], context),
          )
        : readHeaderlessCells(lines, index, context);
    const rowFields = readRow(cells, context);
    const indent = line.hasBullet ? line.indent : 0;
    return rowFields ? { ...line, ...rowFields, indent } : line;
  });
}
