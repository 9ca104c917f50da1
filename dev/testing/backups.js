import { exportBackup, pickBackup } from "../../src/store/backupActions";
import { restoreBackup } from "../../src/store/restoreBackup";

export async function exportBackupText(app) {
  await exportBackup(app);
  return app.services.backupFiles.sharedFile.text;
}

/** Picks a file with `text` and restores it. Returns whether anything changed. */
export async function restoreBackupText(app, text) {
  app.services.backupFiles.setPickedContent(text);
  return restoreBackup(app, await pickBackup(app));
}
