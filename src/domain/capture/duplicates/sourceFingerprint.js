/*
 * A task's `sourceFingerprint` records how it was written, so that it matches after the user edits
 * it. It has one line for the fingerprint of each confirmed wording, and a "#name" line for the
 * project header that it had on a scanned page.
 */
const PROJECT_PREFIX = "#";
const MAX_LINE_COUNT = 20;

function getLines({ sourceFingerprint }) {
  return sourceFingerprint ? sourceFingerprint.split("\n") : [];
}

export function createSourceFingerprint(fingerprint, projectName) {
  return projectName
    ? `${fingerprint}\n${PROJECT_PREFIX}${projectName}`
    : fingerprint;
}

export function getSourceWordings(task) {
  return getLines(task).filter(
    (line) => line && !line.startsWith(PROJECT_PREFIX),
  );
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
  return [...new Set(records.flatMap(getLines))]
    .slice(-MAX_LINE_COUNT)
    .join("\n");
}
