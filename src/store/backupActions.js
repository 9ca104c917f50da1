import { getUnpurgedRecords } from "../db/backup";
import { getCaptures, getDraft } from "../db/captures";
import {
  omitExpiredRecords,
  selectPendingText,
} from "../domain/backup/contents";
import { assertBackupSize, createBackupFile } from "../domain/backup/format";
import { parseBackup } from "../domain/backup/parseBackup";
import { getStoredPreferences } from "./preferencesStore";

/** Writes the user's data to a file and opens the share sheet. */
export async function exportBackup({ database, services }) {
  const backup = await database.read(async (connection) => ({
    exportedAt: services.getCurrentTime(),
    preferences: await getStoredPreferences(connection),
    draftText: (await getDraft(connection)).text,
    captures: selectPendingText(await getCaptures(connection)),
    records: await getUnpurgedRecords(connection),
  }));
  await services.backupFiles.shareFile(createBackupFile(backup));
}

/** Returns the restorable content of the file that the user picks, or null if they cancel. */
export async function pickBackup({ services }) {
  const file = await services.backupFiles.pickFile();
  if (!file) return null;
  try {
    assertBackupSize(file.byteCount);
    const backup = parseBackup(await file.readText());
    const records = omitExpiredRecords(
      backup.records,
      services.getCurrentTime(),
    );
    return { ...backup, records };
  } finally {
    file.deleteCopy();
  }
}
