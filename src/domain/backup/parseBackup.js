import * as z from "zod";
import { MAX_CAPTURE_LENGTH } from "../limits";
import { RECORD_KINDS } from "../records";
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from "./format";
import { RECORD_SCHEMAS, id, instant, storableText } from "./recordSchemas";

// A few invalid records must not cost the user their only backup. Many mean that the file is unusable.
const MAX_INVALID_RECORD_COUNT = 100;

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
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

function parseRecords(fileRecords) {
  const records = {};
  const invalidPaths = [];
  for (const kind of RECORD_KINDS) {
    records[kind] = [];
    for (const [index, record] of fileRecords[kind].entries()) {
      // A tombstone is dropped, because a restore must not erase anything.
      if (record?.purgedAt) continue;

      const { data, error } = RECORD_SCHEMAS[kind].safeParse(record);
      if (error) invalidPaths.push([kind, index, ...error.issues[0].path]);
      else records[kind].push(data);

      if (invalidPaths.length > MAX_INVALID_RECORD_COUNT)
        throw new BackupError("invalid_value", invalidPaths[0]);
    }
  }
  return { records, invalidPaths };
}

/**
 * Returns the backup in `text`, without unknown fields and invalid records. Its `invalidPaths` has
 * the path of an invalid value for each omitted record. Throws BackupError.
 */
export function parseBackup(text) {
  const file = parseJson(text);
  if (file?.format !== BACKUP_FORMAT) throw new BackupError("foreign");
  if (file.version > BACKUP_VERSION) throw new BackupError("newer_version");

  const { data, error } = backupSchema.safeParse(file);
  if (error) throw new BackupError("invalid_value", error.issues[0].path);
  return { ...data, ...parseRecords(data.records) };
}
