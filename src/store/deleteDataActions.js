import { deleteAccount } from "../api/auth";
import { clearDatabase } from "../db/clearDatabase";
import { signOut } from "./accountActions";
import { abortSortJob } from "./captureStore";
import { loadStores } from "./loadStores";
import { hideToast } from "./toastStore";

/** Deletes the account on the server and signs out. Rejects unless the server confirms it. */
export async function deleteCloudData(app) {
  try {
    await deleteAccount(
      app.services.httpClient,
      app.stores.sync.getState().token,
    );
  } catch (error) {
    if (error.code === "unauthorized") await signOut(app);
    throw error;
  }
  await signOut(app, "deleted");
}

/** Deletes the cloud data, if signed in, and only after that everything on this device. */
export async function deleteAllData(app) {
  const { database, services, stores } = app;
  if (stores.sync.getState().token) await deleteCloudData(app);

  // A running scan would go on uploading, and a visible Undo would write a partial record.
  stores.capture
    .getState()
    .captures.forEach((capture) => abortSortJob(app, capture.id));
  hideToast(app);

  await clearDatabase(database);
  await loadStores(app);
  services.backupFiles.deleteSharedFile();
  await services.photoStorage.deleteAllPhotos();
  await services.tokenStorage.deleteToken();
}
