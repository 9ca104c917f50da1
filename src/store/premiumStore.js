import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { fetchConfig } from "../api/config";
import { getValue, setValue } from "../db/keyValues";
import { getUsagesSince } from "../db/usages";
import { getLastLockedWeek } from "../db/weeks";
import { FREE_ENTITLEMENT } from "../domain/billing";
import { addReconnectListener } from "./networkStore";
import { saveChanges } from "./saveChanges";

const PREMIUM_KEY = "premium";

// Covers the current calendar week for every weekStartsOn, also across a DST change.
const USAGE_WINDOW_MS = 8 * 24 * 60 * 60 * 1000;

/** Caches the server's flag and the app store's entitlement, and mirrors what the limits count. */
export function createPremiumStore() {
  return createStore(() => ({
    premiumEnabled: false,
    entitlement: FREE_ENTITLEMENT,
    usages: [],
    lastLockedWeek: null,
  }));
}

async function loadUsages({ services, stores }, connection) {
  const startTime = services.getCurrentTime() - USAGE_WINDOW_MS;
  const usages = await getUsagesSince(connection, startTime);
  stores.premium.setState({ usages });
}

async function loadLastLockedWeek({ stores }, connection) {
  stores.premium.setState({
    lastLockedWeek: await getLastLockedWeek(connection),
  });
}

/** Without a stored cache the current values stay, so deleting all data does not revoke Premium. */
export function loadPremium(app) {
  return app.database.read(async (connection) => {
    app.stores.premium.setState({
      ...(await getValue(connection, PREMIUM_KEY)),
    });
    await loadUsages(app, connection);
    await loadLastLockedWeek(app, connection);
  });
}

/** Updates the state before the database, so a purchase takes effect even if the write fails. */
async function updateCache(app, changes) {
  app.stores.premium.setState(changes);
  const { premiumEnabled, entitlement } = app.stores.premium.getState();
  await saveChanges(app, (transaction) =>
    setValue(transaction, PREMIUM_KEY, { premiumEnabled, entitlement }),
  );
}

const getCachedEntitlement = (app) => app.stores.premium.getState().entitlement;

export async function saveEntitlement(app, entitlement) {
  if (!shallow(entitlement, getCachedEntitlement(app)))
    await updateCache(app, { entitlement });
}

async function refreshEntitlement(app) {
  const previousEntitlement = getCachedEntitlement(app);
  const entitlement = await app.services.billing.getEntitlement();
  // A purchase that completed during the request is newer than this response.
  if (getCachedEntitlement(app) === previousEntitlement)
    await saveEntitlement(app, entitlement);
}

async function refreshPremiumFlag(app) {
  if (!app.stores.network.getState().isOnline) return;
  const { premiumEnabled } = await fetchConfig(app.services.httpClient);
  if (premiumEnabled !== app.stores.premium.getState().premiumEnabled)
    await updateCache(app, { premiumEnabled });
}

/** Never rejects: after a failed request, the last known value stays. */
export async function refreshPremium(app) {
  await Promise.allSettled([refreshEntitlement(app), refreshPremiumFlag(app)]);
}

export function startPremiumUpdates(app) {
  const removeFunctions = [
    app.database.addCommitListener(async ({ kinds }, connection) => {
      if (kinds.has("usage")) await loadUsages(app, connection);
      if (kinds.has("week")) await loadLastLockedWeek(app, connection);
    }),
    app.services.lifecycle.addForegroundListener(() => refreshPremium(app)),
    addReconnectListener(app, () => refreshPremium(app)),
  ];
  refreshPremium(app);
  return () => removeFunctions.forEach((removeListener) => removeListener());
}
