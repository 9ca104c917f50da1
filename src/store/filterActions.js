import { filterTasksByTag, findFirstOccupiedZone } from "../domain/board";
import { buildStatusReport } from "../domain/statusReport";
import { getBoardTasks, getCalendar } from "./boardStore";
import { showToast } from "./toastStore";

/** Sets the filter, or clears it with null. The selected zone changes if it has no open task left. */
export function setTagFilter(app, filterTagId) {
  const { selectedZone } = app.stores.board.getState();
  const tasks = filterTasksByTag(getBoardTasks(app), filterTagId);
  const hasOpenTask = tasks.some(
    (task) => task.zone === selectedZone && !task.isDone,
  );
  app.stores.board.setState({
    filterTagId,
    selectedZone: hasOpenTask ? selectedZone : findFirstOccupiedZone(tasks),
  });
}

/** Copies the status report of `tag` and opens the share sheet. */
export async function shareStatusReport(app, tag) {
  const { textSharing, getCurrentTime } = app.services;
  const tasks = [...app.stores.board.getState().tasksById.values()];
  const report = buildStatusReport(
    tag,
    tasks,
    getCalendar(app),
    getCurrentTime(),
  );
  try {
    await textSharing.copyText(report.text);
    await textSharing.shareText(report);
    showToast(app, "Status report copied");
  } catch (error) {
    console.error("Sharing the status report failed", error);
    showToast(app, "Couldn’t share the report. Try again.");
  }
}
