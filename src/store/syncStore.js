import { createStore } from "zustand/vanilla";
import { getValue } from "../db/keyValues";
import { ACCOUNT_KEY, isSignedIn, setAccountState } from "./accountActions";
import { startSyncSession } from "./syncSession";

export function createSyncStore() {
  return createStore(() => ({
    account: null,
    token: null,
    isEnabled: false,
    session: null,
    isSyncing: false,
    // Where the last run failed: "server" or "device".
    failure: null,
    waitingCount: 0,
    refusedCount: 0,
    refusedTaskTitle: null,
  }));
}

/** An unreadable keychain must not keep the app from starting. */
function readToken({ tokenStorage }) {
  return tokenStorage.getToken().catch(() => null);
}

/**
 * Being signed in takes both the account and its token: the keychain can outlive an uninstall, and
 * a system backup can restore the database without it.
 */
export async function loadSyncState(app) {
  const account = await app.database.read((connection) =>
    getValue(connection, ACCOUNT_KEY),
  );
  const token = isSignedIn(account) ? await readToken(app.services) : null;
  const isTokenMissing = isSignedIn(account) && !token;
  setAccountState(
    app,
    isTokenMissing ? { ...account, status: "signedOut" } : account,
    token,
  );
}

/** Keeps a sync session running whenever sync is enabled. Returns the stop function. */
export function startSync(app) {
  const store = app.stores.sync;
  const getActiveToken = (state) => (state.isEnabled ? state.token : null);

  function replaceSession(token) {
    store.getState().session?.stop();
    store.setState({
      session: token && startSyncSession(app, token),
      isSyncing: false,
      failure: null,
    });
  }

  replaceSession(getActiveToken(store.getState()));
  const unsubscribe = store.subscribe((state, previousState) => {
    const token = getActiveToken(state);
    if (token !== getActiveToken(previousState)) replaceSession(token);
  });
  return () => {
    unsubscribe();
    replaceSession(null);
  };
}

/** Syncs if sync is enabled. It never rejects: a failure shows in the store. */
export async function syncNow(app) {
  await app.stores.sync.getState().session?.syncAll();
}
