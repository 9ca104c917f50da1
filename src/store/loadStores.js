import { loadBoard } from "./boardStore";
import { loadCaptures } from "./captureStore";
import { loadPreferences } from "./preferencesStore";
import { loadPremium } from "./premiumStore";
import { loadSyncState } from "./syncStore";
import { loadTextDrafts } from "./textDraftStore";

/** Replaces the persisted state of every store with what the database holds. */
export async function loadStores(app) {
  // The other stores depend on the weekStartsOn preference.
  await loadPreferences(app);
  await Promise.all([
    loadBoard(app),
    loadCaptures(app),
    loadPremium(app),
    loadSyncState(app),
    loadTextDrafts(app),
  ]);
}
