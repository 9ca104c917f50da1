import { writeRecords } from "../db/records";
import { getTags } from "../db/tags";
import { getUnarchivedTasks } from "../db/tasks";
import { findFirstOccupiedZone } from "../domain/board";
import { getNextWeek } from "../domain/weeks/openWeek";
import { createSnapshot } from "../domain/weeks/snapshot";
import { selectWrapUpTasks } from "../domain/weeks/wrapUp";
import { getBoardTasks, getCalendar } from "./boardStore";
import { saveChanges } from "./saveChanges";
import { hideToast } from "./toastStore";

async function writeClosedWeek(app, transaction, sequenceNumber) {
  const calendar = getCalendar(app);
  if (calendar.openWeek.sequenceNumber !== sequenceNumber) return null;

  const tasks = selectWrapUpTasks(
    await getUnarchivedTasks(transaction),
    calendar,
  );
  const { lastClosedWeek } = app.stores.board.getState();
  const week = {
    id: app.services.createId(),
    ...calendar.openWeek,
    nextStartDate: getNextWeek(calendar).startDate,
    // Later than every known Wrap-Up, even one made under a wrong clock.
    closedAt: Math.max(transaction.now, (lastClosedWeek?.closedAt ?? 0) + 1),
    snapshot: createSnapshot(tasks, await getTags(transaction)),
  };
  await writeRecords(transaction, "week", [week]);
  return week;
}

/**
 * Closes the week `sequenceNumber`, by default the one that is open now, and returns its record.
 * Returns null if that week is no longer open or the write fails.
 */
export async function wrapUpWeek(
  app,
  sequenceNumber = getCalendar(app).openWeek.sequenceNumber,
) {
  let closedWeek;
  const isSaved = await saveChanges(app, async (transaction) => {
    closedWeek = await writeClosedWeek(app, transaction, sequenceNumber);
  });
  if (!isSaved || !closedWeek) return null;

  // A visible Undo could edit a task that is now archived.
  hideToast(app);
  app.stores.board.setState({
    selectedZone: findFirstOccupiedZone(getBoardTasks(app)),
    filterTagId: null,
    addedTaskIds: new Set(),
  });
  app.services.haptics.playSuccess();
  return closedWeek;
}
