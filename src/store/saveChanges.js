import { showToast } from "./toastStore";

/** Runs `operation` as one transaction. On failure it tells the user and returns false. */
export async function saveChanges(app, operation) {
  try {
    await app.database.write(operation);
    return true;
  } catch (error) {
    console.error("Transaction failed", error);
    showToast(
      app,
      "Couldn’t save that. Check your phone’s free space and try again.",
    );
    return false;
  }
}
