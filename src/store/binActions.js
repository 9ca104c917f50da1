import {
  getBinTaskIds,
  purgeExpiredRecords,
  writePurgedTasks,
  writeRestoredTasks,
} from "../db/bin";
import { truncateWriteAheadLog } from "../db/writeAheadLog";
import { getPurgeCutoff } from "../domain/bin";
import { isDeferred } from "../domain/deferral";
import { ZONE_LABELS } from "../domain/zones";
import { getCalendar } from "./boardStore";
import { saveChanges } from "./saveChanges";
import { updateTask } from "./taskActions";
import { showToast, showUndoToast } from "./toastStore";

/** Calls `writeTasks` with those of `taskIds` that no pull has restored or purged in the meantime. */
function saveBinChanges(app, taskIds, writeTasks) {
  return saveChanges(app, async (transaction) =>
    writeTasks(transaction, await getBinTaskIds(transaction, taskIds)),
  );
}

export async function deleteTask(app, task) {
  const isSaved = await updateTask(app, task.id, {
    deletedAt: app.services.getCurrentTime(),
  });
  if (isSaved)
    showUndoToast(app, "Moved to the Bin", () =>
      saveBinChanges(app, [task.id], writeRestoredTasks),
    );
  return isSaved;
}

export async function restoreTask(app, task) {
  const isSaved = await saveBinChanges(app, [task.id], writeRestoredTasks);
  const destination = isDeferred(task, getCalendar(app))
    ? "Later"
    : ZONE_LABELS[task.zone].shortName;
  if (isSaved)
    showUndoToast(app, `Restored to ${destination}`, () =>
      updateTask(app, task.id, { deletedAt: task.deletedAt }),
    );
  return isSaved;
}

/** Permanently deletes tasks that are in the Bin. */
export async function purgeTasks(app, taskIds) {
  if (!(await saveBinChanges(app, taskIds, writePurgedTasks))) return false;
  await truncateWriteAheadLog(app.database);
  showToast(app, "Deleted for good");
  return true;
}

/** Never rejects: after a failure the records stay until the next purge. */
export async function purgeExpiredTasks(app) {
  try {
    const hasPurged = await app.database.write((transaction) =>
      purgeExpiredRecords(transaction, getPurgeCutoff(transaction.now)),
    );
    if (hasPurged) await truncateWriteAheadLog(app.database);
  } catch (error) {
    console.error("Purge of expired records failed", error);
  }
}

/** Purges whenever the day changes. Returns the stop function. */
export function startDailyPurge(app) {
  return app.stores.clock.subscribe((state, previousState) => {
    if (state.today !== previousState.today) purgeExpiredTasks(app);
  });
}
