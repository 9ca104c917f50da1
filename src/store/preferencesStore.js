import { createStore } from "zustand/vanilla";
import { getValue, setValue } from "../db/keyValues";
import { saveChanges } from "./saveChanges";

export const PREFERENCES_KEY = "preferences";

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

export async function loadPreferences({ database, stores }) {
  const storedPreferences = await database.read((connection) =>
    getValue(connection, PREFERENCES_KEY),
  );
  stores.preferences.setState({ ...DEFAULT_PREFERENCES, ...storedPreferences });
}

export async function updatePreferences(app, changes) {
  const isSaved = await saveChanges(app, async (transaction) => {
    const storedPreferences = await getValue(transaction, PREFERENCES_KEY);
    await setValue(transaction, PREFERENCES_KEY, {
      ...storedPreferences,
      ...changes,
    });
  });
  if (isSaved) app.stores.preferences.setState(changes);
  return isSaved;
}

export function getWeekStartsOn(preferences, services) {
  return preferences.weekStartsOn ?? services.localeWeekStartsOn;
}
