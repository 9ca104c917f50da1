import {
  getKnownCaptureIds,
  getMetadataById,
  writeRestoredRecords,
} from "../db/backup";
import { getDraft, saveCapture, saveDraft } from "../db/captures";
import { shouldRestoreRecord } from "../domain/backup/contents";
import { RECORD_KINDS } from "../domain/records";
import { mergeDuplicateTags } from "../sync/mergeTags";
import { appendLine } from "./draftActions";
import { loadStores } from "./loadStores";
import { getStoredPreferences, writePreferences } from "./preferencesStore";

// Each of these functions returns the number of items that it wrote.

async function restoreRecords(transaction, recordsByKind) {
  const localTasksById = await getMetadataById(transaction, "task");
  let recordCount = 0;
  for (const kind of RECORD_KINDS) {
    const localRecordsById = await getMetadataById(transaction, kind);
    const records = recordsByKind[kind].filter((record) =>
      shouldRestoreRecord(
        kind,
        record,
        localRecordsById.get(record.id),
        localTasksById.get(record.taskId),
      ),
    );
    await writeRestoredRecords(transaction, kind, records);
    recordCount += records.length;
  }
  await mergeDuplicateTags(transaction);
  return recordCount;
}

/** A preference that the user has set on this device stays. */
async function restorePreferences(transaction, preferences) {
  const storedPreferences = await getStoredPreferences(transaction);
  const unsetEntries = Object.entries(preferences).filter(
    ([name]) => !(name in storedPreferences),
  );
  await writePreferences(transaction, Object.fromEntries(unsetEntries));
  return unsetEntries.length;
}

async function restoreCaptures(transaction, captures) {
  const knownIds = await getKnownCaptureIds(transaction);
  const missingCaptures = captures.filter(({ id }) => !knownIds.has(id));
  for (const capture of missingCaptures)
    await saveCapture(transaction, capture);
  return missingCaptures.length;
}

/** Appends `draftText` to what is being typed, unless that already contains it. */
async function restoreDraft(transaction, draftText) {
  const draft = await getDraft(transaction);
  if (draft.text.includes(draftText.trim())) return 0;
  const text = appendLine(draft.text, draftText);
  await saveDraft(transaction, { ...draft, text });
  return 1;
}

/** Merges a result of `pickBackup` into the data in one transaction. Returns whether anything changed. */
export async function restoreBackup(app, backup) {
  const itemCounts = await app.database.write(async (transaction) => [
    await restoreRecords(transaction, backup.records),
    await restorePreferences(transaction, backup.preferences),
    await restoreCaptures(transaction, backup.captures),
    await restoreDraft(transaction, backup.draftText),
  ]);
  await loadStores(app);
  return itemCounts.some((count) => count > 0);
}
