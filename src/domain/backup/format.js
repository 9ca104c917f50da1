import { lightFormat } from "date-fns/lightFormat";

// docs/backup-format.md describes the file.

export const BACKUP_FORMAT = "quadrille-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/**
 * `code` is "empty", "foreign", "truncated", "newer_version", "too_large" or "invalid_value".
 * For "invalid_value", `path` locates the value in the file: ["task", 11, "zone"].
 */
export class BackupError extends Error {
  constructor(code, path = []) {
    super(`Backup rejected with code=${code} path=${path.join(".")}`);
    this.name = "BackupError";
    this.code = code;
    this.path = path;
  }
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError("too_large");
}

/** Returns the `name` and `text` of the file. Throws rather than write one too large to restore. */
export function createBackupFile(backup) {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...backup,
  });
  assertBackupSize(new TextEncoder().encode(text).length);
  const timestamp = lightFormat(backup.exportedAt, "yyyy-MM-dd-HHmm");
  return { name: `${BACKUP_FORMAT}-${timestamp}.json`, text };
}
