import { MAX_BACKUP_MEGABYTES } from "../../domain/backup/format";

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

function describePath(path) {
  const field = path.findLast((segment) => typeof segment === "string");
  const [section, kind, index] = path;
  return section === "records" && path.length > 3
    ? `“${field}” in ${kind} ${index + 1}`
    : `“${field}”`;
}

/** Returns the message for the `error` of an `action`: "export", "pick" or "restore". */
export function describeFailure({ action, error }) {
  if (action === "export" && error.code === "too_large")
    return `Your data is over ${MAX_BACKUP_MEGABYTES} MB, the most a backup can hold. Turn on sync to keep a copy.`;
  if (error.code === "invalid_value")
    return `That backup is damaged: ${describePath(error.path)} is missing or not valid. Try another copy.`;
  return FILE_MESSAGES[error.code] ?? ACTION_MESSAGES[action];
}
