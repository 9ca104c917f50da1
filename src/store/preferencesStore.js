import { createStore } from "zustand/vanilla";
import { getValue, setValue } from "../db/keyValues";
import { saveChanges } from "./saveChanges";

const PREFERENCES_KEY = "preferences";

const DEFAULT_PREFERENCES = {
  // "system", "light" or "dark".
  appearance: "system",
  // 0 is Sunday; null follows the locale.
  weekStartsOn: null,
  alwaysSortOnDevice: false,
  remindersEnabled: true,
};

export function createPreferencesStore() {
  return createStore(() => DEFAULT_PREFERENCES);
}

/** Returns only the preferences that the user has set. */
export async function getStoredPreferences(connection) {
  return (await getValue(connection, PREFERENCES_KEY)) ?? {};
}

export async function writePreferences(transaction, changes) {
  await setValue(transaction, PREFERENCES_KEY, {
    ...(await getStoredPreferences(transaction)),
    ...changes,
  });
}

export async function loadPreferences({ database, stores }) {
  const storedPreferences = await database.read(getStoredPreferences);
  stores.preferences.setState({ ...DEFAULT_PREFERENCES, ...storedPreferences });
}

export async function updatePreferences(app, changes) {
  const isSaved = await saveChanges(app, (transaction) =>
    writePreferences(transaction, changes),
  );
  if (isSaved) app.stores.preferences.setState(changes);
  return isSaved;
}

export function getWeekStartsOn(preferences, services) {
  return preferences.weekStartsOn ?? services.localeWeekStartsOn;
}
