import { MAX_BACKUP_MEGABYTES } from "../../domain/backup/format";
import { formatCount } from "../../domain/text";

const FILE_MESSAGES = {
  empty: "That file is empty. Save or download the backup again.",
  foreign:
    "That file isn’t a Quadrille backup. Look for one whose name starts with “quadrille-backup”.",
  truncated:
    "That backup is cut short or damaged. Download it again, or try another copy.",
  newer_version:
    "That backup is from a newer version of Quadrille. Update the app, then try again.",
  too_large: `That file is over ${MAX_BACKUP_MEGABYTES} MB, the most a backup can hold.`,
};

const ACTION_MESSAGES = {
  export:
    "Couldn’t make the backup. Check your phone’s free space and try again.",
  pick: "Couldn’t open that file. Check that it’s a Quadrille backup and that it has finished downloading.",
  restore:
    "Couldn’t restore the backup, so nothing was changed. Check your phone’s free space and try again.",
};

/** Returns "“zone” in task 12 is missing or not valid" for ["task", 11, "zone"]. */
function describeInvalidValue(path) {
  const [section, index] = path;
  const field = path.findLast((segment) => typeof segment === "string");
  const location =
    typeof index === "number" ? ` in ${section} ${index + 1}` : "";
  return `“${field}”${location} is missing or not valid`;
}

export function describeOmittedRecords(invalidPaths) {
  const items = formatCount(invalidPaths.length, "damaged item");
  return `${items} will be left out: ${describeInvalidValue(invalidPaths[0])}.`;
}

/** Returns the message for the `error` of an `action`: "export", "pick" or "restore". */
export function describeFailure({ action, error }) {
  if (action === "export" && error.code === "too_large")
    return `Your data is over ${MAX_BACKUP_MEGABYTES} MB, the most a backup can hold. Turn on sync to keep a copy.`;
  if (error.code === "invalid_value")
    return `That backup is damaged: ${describeInvalidValue(error.path)}. Try another copy.`;
  return FILE_MESSAGES[error.code] ?? ACTION_MESSAGES[action];
}
