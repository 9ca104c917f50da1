/*
 * A task's `sourceFingerprint` records how it was written, so that a re-scan respects the user's
 * edits. It has one line for the fingerprint of each confirmed wording, a "#name" line for the
 * project header that it had on a scanned page, and a ">key" line for each detail (see details.js).
 */
const PROJECT_PREFIX = "#";
const DETAIL_PREFIX = ">";
const MAX_TITLE_LINE_COUNT = 20;
// Keeps the field within the length that the server and a backup accept.
const MAX_DETAIL_LINE_COUNT = 5000;

function getLines({ sourceFingerprint }) {
  return sourceFingerprint ? sourceFingerprint.split("\n") : [];
}

function isDetailLine(line) {
  return line.startsWith(DETAIL_PREFIX);
}

function joinLines(lines) {
  const uniqueLines = [...new Set(lines)];
  return [
    ...uniqueLines
      .filter((line) => !isDetailLine(line))
      .slice(-MAX_TITLE_LINE_COUNT),
    ...uniqueLines.filter(isDetailLine).slice(-MAX_DETAIL_LINE_COUNT),
  ].join("\n");
}

export function createSourceFingerprint(fingerprint, projectName) {
  return projectName
    ? `${fingerprint}\n${PROJECT_PREFIX}${projectName}`
    : fingerprint;
}

export function getSourceWordings(task) {
  return getLines(task).filter(
    (line) => line && !line.startsWith(PROJECT_PREFIX) && !isDetailLine(line),
  );
}

export function getSourceDetailKeys(task) {
  return getLines(task)
    .filter(isDetailLine)
    .map((line) => line.slice(DETAIL_PREFIX.length));
}

/** Returns the `sourceFingerprint` of `task` with `detailKeys` added. */
export function addSourceDetailKeys(task, detailKeys) {
  return joinLines([
    ...getLines(task),
    ...detailKeys.map((key) => DETAIL_PREFIX + key),
  ]);
}

/** A next occurrence inherits the details and no wording, because it was never captured itself. */
export function getOccurrenceSourceFingerprint(task) {
  return joinLines(getLines(task).filter(isDetailLine)) || null;
}

export function hasSourceProject(task, projectName) {
  return getLines(task).includes(PROJECT_PREFIX + projectName);
}

/** Returns whether `task` was captured from a line with the wording and header of `draft`. */
export function hasSourceOf(task, draft) {
  const taskLines = getLines(task);
  return getLines(draft).every((line) => taskLines.includes(line));
}

/** Returns the `sourceFingerprint` that covers `records`, which are confirmed as one task. */
export function mergeSourceFingerprints(records) {
  return joinLines(records.flatMap(getLines));
}
