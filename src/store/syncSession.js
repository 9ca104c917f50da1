import { ApiError } from "../api/httpClient";
import { clearSyncErrors, summarizeDirtyRows } from "../db/sync";
import { openLiveConnection } from "../sync/liveConnection";
import { createScheduler } from "../sync/scheduler";
import { createSyncClient, syncRecords } from "../sync/syncClient";
import { signOut } from "./accountActions";
import { addReconnectListener } from "./networkStore";
import { showToast } from "./toastStore";

async function updateSummary({ stores }, connection) {
  stores.sync.setState(await summarizeDirtyRows(connection));
}

function handleUnauthorized(app) {
  showToast(app, "Signed out of sync. Your tasks are still on this phone.");
  signOut(app);
}

/** Runs one sync and reports it in the store. Returns false if it should be retried. */
async function attemptSync(app, client, shouldRetryRefused) {
  const { sync, network } = app.stores;
  if (!network.getState().isOnline) return true;

  sync.setState({ isSyncing: true });
  try {
    if (shouldRetryRefused) await client.write(clearSyncErrors);
    await syncRecords(client).finally(() =>
      client.read((connection) => updateSummary(app, connection)),
    );
    sync.setState({ isSyncing: false, failure: null });
    return true;
  } catch (error) {
    if (client.signal.aborted) return true;
    const isServerFailure = error instanceof ApiError;
    if (!isServerFailure) console.error("Sync failed", error);
    sync.setState({
      isSyncing: false,
      failure: isServerFailure ? "server" : "device",
    });
    if (error.code === "unauthorized") handleUnauthorized(app);
    return false;
  }
}

/** Syncs with `token` now and after every trigger, until `stop` is called. */
export function startSyncSession(app, token) {
  const { database, services } = app;
  const abortController = new AbortController();
  const client = createSyncClient(app, token, abortController.signal);
  let isFullRunRequested = false;

  const scheduler = createScheduler(() => {
    const shouldRetryRefused = isFullRunRequested;
    isFullRunRequested = false;
    return attemptSync(app, client, shouldRetryRefused);
  });
  const liveConnection = openLiveConnection(services, token, {
    onRevision: scheduler.runNow,
    onUnauthorized: () => handleUnauthorized(app),
  });

  /** Unlike an automatic run, this one also sends the records that were refused before. */
  function syncAll() {
    isFullRunRequested = true;
    return scheduler.runNow();
  }

  function resumeSync() {
    liveConnection.reconnect();
    scheduler.runNow();
  }

  const removeFunctions = [
    services.lifecycle.addForegroundListener(resumeSync),
    // The timer of a last edit would not fire in a suspended app.
    services.lifecycle.addBackgroundListener(scheduler.runNow),
    addReconnectListener(app, resumeSync),
    database.addCommitListener(async ({ hasDirtyRows }, connection) => {
      if (!hasDirtyRows) return;
      scheduler.runSoon();
      await updateSummary(app, connection);
    }),
  ];
  database.read((connection) => updateSummary(app, connection));
  syncAll();

  return {
    syncAll,
    stop() {
      abortController.abort();
      scheduler.stop();
      liveConnection.close();
      removeFunctions.forEach((removeListener) => removeListener());
    },
  };
}
