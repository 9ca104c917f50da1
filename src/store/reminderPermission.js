import { getValue, setValue } from "../db/keyValues";
import { getRowsById } from "../db/records";

// After one refusal, Android reports the same permission as before the first request.
const PERMISSION_REQUESTED_KEY = "hasRequestedReminderPermission";

/** Updates the store from the device and returns "granted", "requestable" or "blocked". */
export async function refreshPermission({ database, services, stores }) {
  const permission = await services.notifier.getPermission();
  const storedValue = await database.read((connection) =>
    getValue(connection, PERMISSION_REQUESTED_KEY),
  );
  stores.reminders.setState({
    permission,
    hasRequestedPermission: storedValue === true,
  });
  return permission;
}

async function showPermissionPrompt(app) {
  await app.services.notifier.requestPermission();
  await refreshPermission(app);
}

export async function requestPermission(app) {
  await app.database.write((transaction) =>
    setValue(transaction, PERMISSION_REQUESTED_KEY, true),
  );
  await showPermissionPrompt(app);
}

/** A pulled deadline does not count, or the sync at launch would prompt the user. */
async function hasLocalDeadline(connection, taskIds) {
  const rowsById = await getRowsById(connection, "task", taskIds);
  return [...rowsById.values()].some(
    ({ record, isDirty, syncedCopy }) =>
      isDirty && record.deadline !== syncedCopy?.deadline,
  );
}

/** Prompts once for each install, if the user saved the deadline of one of `taskIds`. */
export async function requestPermissionOnce(app, taskIds) {
  const isFirstRequest = await app.database.write(async (transaction) => {
    if (await getValue(transaction, PERMISSION_REQUESTED_KEY)) return false;
    if (!(await hasLocalDeadline(transaction, taskIds))) return false;
    await setValue(transaction, PERMISSION_REQUESTED_KEY, true);
    return true;
  });
  if (isFirstRequest) await showPermissionPrompt(app);
}
