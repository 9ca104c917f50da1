import * as z from "zod";
import { MAX_CAPTURE_LENGTH } from "../limits";
import { RECORD_KINDS } from "../records";
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from "./format";
import { RECORD_SCHEMAS, id, instant, storableText } from "./recordSchemas";

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instant,
  preferences: z
    .object({
      appearance: z.enum(["system", "light", "dark"]),
      weekStartsOn: z.int().min(0).max(6).nullable(),
      alwaysSortOnDevice: z.boolean(),
      remindersEnabled: z.boolean(),
    })
    .partial(),
  draftText: z.string(),
  captures: z.array(
    z.object({
      id,
      kind: z.enum(["text", "voice"]),
      rawText: storableText.min(1).max(MAX_CAPTURE_LENGTH),
      createdAt: instant,
    }),
  ),
  records: z.record(z.enum(RECORD_KINDS), z.array(z.unknown())),
});

function parseJson(text) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === "") throw new BackupError("empty");
  try {
    return JSON.parse(json);
  } catch {
    const isBackup = json.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError(isBackup ? "truncated" : "foreign");
  }
}

function parseValue(schema, value, path) {
  const { data, error } = schema.safeParse(value);
  if (error)
    throw new BackupError("invalid_value", [...path, ...error.issues[0].path]);
  return data;
}

/** Parses one record at a time, so a file of many invalid records fails at the first. */
function parseRecords(kind, records) {
  // A tombstone is dropped, because a restore must not erase anything.
  return records.flatMap((record, index) =>
    record?.purgedAt
      ? []
      : parseValue(RECORD_SCHEMAS[kind], record, ["records", kind, index]),
  );
}

/** Returns the backup in `text`, without unknown fields. Throws BackupError. */
export function parseBackup(text) {
  const file = parseJson(text);
  if (file?.format !== BACKUP_FORMAT) throw new BackupError("foreign");
  if (file.version > BACKUP_VERSION) throw new BackupError("newer_version");

  const { version, ...backup } = parseValue(backupSchema, file, []);
  for (const kind of RECORD_KINDS)
    backup.records[kind] = parseRecords(kind, backup.records[kind]);
  return backup;
}
