import * as v from "valibot";
import { MAX_CAPTURE_LENGTH } from "../limits";
import { RECORD_KINDS } from "../records";
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from "./format";
import {
  RECORD_SCHEMAS,
  createIntegerSchema,
  createTextSchema,
  id,
  instant,
} from "./recordSchemas";

// A few invalid records must not cost the user their only backup. Many mean that the file is unusable.
const MAX_INVALID_RECORD_COUNT = 100;

const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: instant,
  preferences: v.partial(
    v.object({
      appearance: v.picklist(["system", "light", "dark"]),
      weekStartsOn: v.nullable(createIntegerSchema(0, 6)),
      alwaysSortOnDevice: v.boolean(),
      remindersEnabled: v.boolean(),
    }),
  ),
  draftText: v.string(),
  captures: v.array(
    v.object({
      id,
      kind: v.picklist(["text", "voice"]),
      rawText: createTextSchema(1, MAX_CAPTURE_LENGTH),
      createdAt: instant,
    }),
  ),
  records: v.object(v.entriesFromList(RECORD_KINDS, v.array(v.unknown()))),
});

/** Returns `{ output }`, or `{ invalidPath }` with the keys that lead to the first invalid value. */
function parseValue(schema, value) {
  const { output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (!issues) return { output };
  return { invalidPath: issues[0].path?.map(({ key }) => key) ?? [] };
}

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

      const { output, invalidPath } = parseValue(RECORD_SCHEMAS[kind], record);
      if (invalidPath) invalidPaths.push([kind, index, ...invalidPath]);
      else records[kind].push(output);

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

  const { output, invalidPath } = parseValue(backupSchema, file);
  if (invalidPath) throw new BackupError("invalid_value", invalidPath);
  return { ...output, ...parseRecords(output.records) };
}
