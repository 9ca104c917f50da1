import { getClosedWeek } from "../db/weeks";
import { createSnapshot } from "../domain/weeks/snapshot";
import { formatWins } from "../domain/weeks/wins";
import { getBoardTasks, getCalendar } from "./boardStore";
import { showToast } from "./toastStore";

async function shareWins(app, getWeek, emptyMessage) {
  try {
    const wins = formatWins(await getWeek(), getCalendar(app));
    if (wins) await app.services.textSharing.shareText(wins);
    else showToast(app, emptyMessage);
  } catch (error) {
    console.error("Sharing wins failed", error);
    showToast(app, "Couldn’t share your wins. Please try again.");
  }
}

export function shareOpenWeekWins(app) {
  const tags = [...app.stores.board.getState().tagsById.values()];
  const week = {
    ...getCalendar(app).openWeek,
    snapshot: createSnapshot(getBoardTasks(app), tags),
  };
  return shareWins(
    app,
    () => week,
    "No wins on this board yet. Tick off a task first.",
  );
}

export function shareClosedWeekWins(app, weekId) {
  return shareWins(
    app,
    () => app.database.read((connection) => getClosedWeek(connection, weekId)),
    "That was a quiet week, with no wins to share.",
  );
}
