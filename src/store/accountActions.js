import { setValue } from "../db/keyValues";
import { resetSyncProgress } from "../db/sync";
import { saveChanges } from "./saveChanges";

/*
 * The account is `{ userId, email, status }` of the last sign-in. Its status is "enabled" or
 * "paused" while signed in, then "signedOut", or "deleted" once its cloud data is deleted.
 */
export const ACCOUNT_KEY = "account";

export function isSignedIn(account) {
  return account?.status === "enabled" || account?.status === "paused";
}

export function setAccountState(app, account, token) {
  app.stores.sync.setState({
    account,
    token,
    isEnabled: account?.status === "enabled",
  });
}

/** Turns sync on with a verified session. Returns false if the account could not be saved. */
export async function signIn(app, { token, userId, email }) {
  const isNewUser = userId !== app.stores.sync.getState().account?.userId;
  const account = { userId, email, status: "enabled" };

  await app.services.tokenStorage.saveToken(token);
  const isSaved = await saveChanges(app, async (transaction) => {
    if (isNewUser) await resetSyncProgress(transaction);
    await setValue(transaction, ACCOUNT_KEY, account);
  });
  if (isSaved) setAccountState(app, account, token);
  return isSaved;
}

/** The store changes first, so that sync stops even if the database cannot be written. */
function changeAccountStatus(app, status, token) {
  const account = { ...app.stores.sync.getState().account, status };
  setAccountState(app, account, token);
  return saveChanges(app, (transaction) =>
    setValue(transaction, ACCOUNT_KEY, account),
  );
}

export function setSyncEnabled(app, isEnabled) {
  return changeAccountStatus(
    app,
    isEnabled ? "enabled" : "paused",
    app.stores.sync.getState().token,
  );
}

/** Stops sync and removes the token. All local data stays, including unsent changes. */
export async function signOut(app, status = "signedOut") {
  await changeAccountStatus(app, status, null);
  await app.services.tokenStorage.deleteToken();
}
