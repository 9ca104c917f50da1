import { describeDeferral } from "../domain/deferral";
import { getCalendar } from "./boardStore";
import { updateTaskWithUndo } from "./taskActions";

/** Saves `{ deferredUntil, deadline }` with Undo. A null `deferredUntil` returns `task` to the Board. */
export function setTaskDeferral(app, task, changes) {
  const message = changes.deferredUntil
    ? `In Later · ${describeDeferral(changes.deferredUntil, getCalendar(app))}`
    : "Back on the Board";
  return updateTaskWithUndo(app, task, changes, message);
}
