import { MAX_BACKUP_BYTES, createBackupFile } from "../format";
import { parseBackup } from "../parseBackup";
import FILE from "./version1.json";

const TEXT = JSON.stringify(FILE, null, 2);
const [TASK] = FILE.records.task;

const createText = (changes) => JSON.stringify({ ...FILE, ...changes });
const createTextWithTasks = (task) =>
  createText({ records: { ...FILE.records, task } });

test.each([
  ["as written", TEXT],
  ["with a byte order mark", `\ufeff${TEXT}`],
  ["with CRLF", `${TEXT}\n`.replaceAll("\n", "\r\n")],
  ["with an unknown section", createText({ entitlement: { premium: true } })],
  ["with an unknown field", createTextWithTasks([{ ...TASK, isDirty: 0 }])],
])("reads a version 1 file %s", (_, text) => {
  expect(parseBackup(text)).toEqual({ ...FILE, invalidPaths: [] });
});

test("drops a tombstone", () => {
  const tombstone = { id: TASK.id, updatedAt: 2, deletedAt: 1, purgedAt: 2 };

  expect(parseBackup(createTextWithTasks([tombstone])).records.task).toEqual(
    [],
  );
});

test.each([
  ["a blank file", " \n", "empty"],
  ["plain text", "buy milk", "foreign"],
  ["JSON null", "null", "foreign"],
  ["another app's JSON", '{"version":7,"tasks":[]}', "foreign"],
  ["half of a file", TEXT.slice(0, TEXT.length / 2), "truncated"],
  [
    "a later version",
    JSON.stringify({ format: FILE.format, version: 2 }),
    "newer_version",
  ],
])("rejects %s", (_, text, code) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ["an invalid field", { ...TASK, zone: 5 }, ["task", 1, "zone"]],
  ["a missing field", { ...TASK, note: undefined }, ["task", 1, "note"]],
  ["the wrong type", null, ["task", 1]],
])("omits a record with %s and reports its path", (_, record, path) => {
  const backup = parseBackup(createTextWithTasks([TASK, record]));

  expect(backup.records.task).toEqual([TASK]);
  expect(backup.invalidPaths).toEqual([path]);
});

test.each([
  [
    "101 invalid records",
    createTextWithTasks(Array(101).fill({ ...TASK, zone: 5 })),
    ["task", 0, "zone"],
  ],
  [
    "a missing record kind",
    createTextWithTasks(undefined),
    ["records", "task"],
  ],
  [
    "an invalid preference",
    createText({ preferences: { appearance: "sepia" } }),
    ["preferences", "appearance"],
  ],
])("rejects a file with %s and reports the path", (_, text, path) => {
  expect(() => parseBackup(text)).toThrow(
    expect.objectContaining({ code: "invalid_value", path }),
  );
});

test("refuses to write a file whose UTF-8 size exceeds the limit", () => {
  const draftText = "€".repeat(MAX_BACKUP_BYTES / 3);

  expect(() => createBackupFile({ ...FILE, draftText })).toThrow(
    expect.objectContaining({ code: "too_large" }),
  );
});
