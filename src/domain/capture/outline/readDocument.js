import { joinParts, trimSeparators } from "../strings";
import {
  COURSE_INFO_LABELS,
  SIGN_OFFS,
  SYLLABUS_SECTIONS,
} from "../words/lists";
import { createAlternation } from "../words/wordList";
import { normalizeLabel } from "./classifyHeading";
import { isListItem } from "./readHeading";

const NAME = "\\p{Lu}[\\p{L}.'’-]*(?: \\p{Lu}[\\p{L}.'’-]*){0,2}";
const GREETING = new RegExp(
  `^(?:Hi|Hello|Hey|Dear)(?: ${NAME}| all| team| there| everyone)?[,!]$`,
  "u",
);
const SIGNATURE = new RegExp(`^${NAME}$`, "u");
const MEETING_TITLE =
  /^(?:action items|next steps|(?:meeting )?notes|minutes) from /i;

const COURSE_CODE = /^[A-Z][A-Za-z]{1,4}[ -]?\d{3}[\dA-Z]?\b/;
const COURSE_INFO = new RegExp(
  `^${createAlternation(COURSE_INFO_LABELS)}: `,
  "i",
);
const SYLLABUS_MARK =
  /\bsyllabus$|^(?:instructor|professor|lecturer|office hours): /i;
const TERM =
  /^(?:spring|summer|fall|autumn|winter)(?: semester| term| quarter)?,? 20\d\d$/i;
// A course site's line under an assignment: "Available until Feb 9 | Due Feb 8 | -/10 pts".
const ASSIGNMENT_DETAILS =
  /^((?:Not available|Available|Closed)[^|]*\| )?(Due [^|]+?) \| ([^|]*\bpts)$/;

/** Returns the greeting, sign-off and signature of a pasted email. */
function findEmailLines(lines) {
  if (!GREETING.test(lines[0].text)) return [];
  const isSignOff = (line) => SIGN_OFFS.has(normalizeLabel(line.text));
  if (isSignOff(lines.at(-1))) return [lines[0], lines.at(-1)];
  const isSigned = isSignOff(lines.at(-2)) && SIGNATURE.test(lines.at(-1).text);
  return isSigned ? [lines[0], ...lines.slice(-2)] : [lines[0]];
}

function findMeetingLines([firstLine, secondLine]) {
  const isTitle =
    MEETING_TITLE.test(firstLine.text) &&
    !isListItem(firstLine) &&
    isListItem(secondLine);
  return isTitle ? [firstLine] : [];
}

/** Returns the course code on top of a syllabus, such as "PSYC 210", or null for any other text. */
function findCourseCode(lines) {
  const courseCode = COURSE_CODE.exec(lines[0].text)?.[0];
  const isSyllabus =
    courseCode &&
    !isListItem(lines[0]) &&
    lines.some((line) => SYLLABUS_MARK.test(line.text));
  return isSyllabus ? courseCode : null;
}

function findCourseLines(lines) {
  return lines.filter(
    (line, index) =>
      index === 0 ||
      COURSE_INFO.test(line.text) ||
      TERM.test(line.text) ||
      (!isListItem(line) && SYLLABUS_SECTIONS.has(normalizeLabel(line.text))),
  );
}

/** Reduces a line of assignment details to its due date, and keeps the rest as its note. */
function readAssignmentDetails(line) {
  const [, availability = "", dueText, points] =
    ASSIGNMENT_DETAILS.exec(line.text) ?? [];
  return dueText
    ? {
        ...line,
        text: dueText,
        note: joinParts([trimSeparators(availability), points], "\n"),
      }
    : line;
}

/**
 * Sets apart the lines of a pasted syllabus, email or meeting note that describe the document and are
 * not tasks. Returns the other `lines`, the text set apart as `note`, and a syllabus's `courseCode`.
 */
export function readDocument(lines) {
  if (lines.length < 2) return { lines, note: null, courseCode: null };
  const courseCode = findCourseCode(lines);
  const metadataLines = new Set(
    courseCode
      ? findCourseLines(lines)
      : [...findEmailLines(lines), ...findMeetingLines(lines)],
  );
  if (metadataLines.size === lines.length)
    return { lines, note: null, courseCode: null };

  return {
    // A line that is set apart ends a group, as a blank line does.
    lines: lines.flatMap((line, index) =>
      metadataLines.has(line)
        ? []
        : {
            ...readAssignmentDetails(line),
            followsBlankLine:
              line.followsBlankLine || metadataLines.has(lines[index - 1]),
          },
    ),
    note: joinParts(
      [...metadataLines].flatMap((line) => [line.text, line.note]),
      "\n",
    ),
    courseCode,
  };
}
