import { openDatabase } from "../db/openDatabase";
import { purgeExpiredTasks, startDailyPurge } from "./binActions";
import { createBoardStore, startBoardUpdates } from "./boardStore";
import { startCaptureQueue } from "./captureQueue";
import { createCaptureStore } from "./captureStore";
import { createClockStore, startClock } from "./clockStore";
import { loadStores } from "./loadStores";
import { createNetworkStore, startNetworkMonitor } from "./networkStore";
import { createPreferencesStore } from "./preferencesStore";
import { createPremiumStore, startPremiumUpdates } from "./premiumStore";
import { createReminderStore, startReminders } from "./reminderStore";
import { createSyncStore, startSync } from "./syncStore";
import { createTextDraftStore } from "./textDraftStore";
import { createToastStore } from "./toastStore";

/**
 * Opens the database, loads the stores and starts the background work. The result is the first
 * argument of every action; `stop` ends the background work.
 */
export async function createApp(services) {
  const app = {
    services,
    database: await openDatabase(
      await services.openConnection(),
      services.getCurrentTime,
    ),
    stores: {
      board: createBoardStore(),
      capture: createCaptureStore(),
      clock: createClockStore(services.getCurrentTime()),
      network: createNetworkStore(await services.network.checkIsOnline()),
      preferences: createPreferencesStore(),
      premium: createPremiumStore(),
      reminders: createReminderStore(),
      sync: createSyncStore(),
      textDrafts: createTextDraftStore(),
      toast: createToastStore(),
    },
  };
  const stopBoardUpdates = startBoardUpdates(app);
  await loadStores(app);
  await purgeExpiredTasks(app);

  const stopFunctions = [
    stopBoardUpdates,
    startClock(app),
    startNetworkMonitor(app),
    startCaptureQueue(app),
    startDailyPurge(app),
    startPremiumUpdates(app),
    startReminders(app),
    startSync(app),
  ];
  app.stop = () => stopFunctions.forEach((stop) => stop());
  return app;
}
