import { getRecentlyArchivedTasks } from "../db/tasks";
import { createFingerprint } from "../domain/capture";
import { getTaskTags } from "../domain/tags";
import { getCalendar } from "./boardStore";

const MATCHED_CLOSED_WEEK_COUNT = 4;

// A task view is replaced whenever the task changes, so an entry cannot go stale.
const fingerprintsByTask = new WeakMap();

function getTaskFingerprint(task) {
  if (!fingerprintsByTask.has(task))
    fingerprintsByTask.set(task, createFingerprint(task.title));
  return fingerprintsByTask.get(task);
}

/** Returns the context of the capture rules for `capture`, without tasks to match against. */
export function createBaseContext(app, { rawText, kind, createdAt }) {
  const { locale, weekStartsOn } = getCalendar(app);
  const tags = [...app.stores.board.getState().tagsById.values()];
  return {
    rawText,
    kind,
    capturedAt: new Date(createdAt),
    locale,
    weekStartsOn,
    tags,
    tasks: [],
  };
}

/** Returns the unarchived and recently archived tasks, as the capture rules read them. */
export async function getMatchableTasks(app, connection) {
  const archivedTasks = await getRecentlyArchivedTasks(
    connection,
    MATCHED_CLOSED_WEEK_COUNT,
  );
  const { tasksById, tagsById } = app.stores.board.getState();
  return [...tasksById.values(), ...archivedTasks].map((task) => ({
    ...task,
    fingerprint: getTaskFingerprint(task),
    tagNames: getTaskTags(task, tagsById).map((tag) => tag.name),
    isArchived: task.archivedWeekId !== null,
  }));
}

export async function getCaptureContext(app, connection, capture) {
  return {
    ...createBaseContext(app, capture),
    tasks: await getMatchableTasks(app, connection),
  };
}
