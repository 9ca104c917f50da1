import { createStore } from "zustand/vanilla";
import { getTags } from "../db/tags";
import { getTasks, getUnarchivedTasks } from "../db/tasks";
import { getLastClosedWeek } from "../db/weekIndex";
import { findFirstOccupiedZone, selectBoardTasks } from "../domain/board";
import { toDateString } from "../domain/dates";
import { getOpenWeek } from "../domain/weeks/openWeek";
import { Zone } from "../domain/zones";
import { getWeekStartsOn } from "./preferencesStore";

// Above this count, most changed tasks are archived ones from a pull or a restore.
const MAX_INCREMENTAL_TASK_COUNT = 2000;

/** Mirrors the unarchived tasks and the tags. Archived tasks stay in the database only. */
export function createBoardStore() {
  return createStore(() => ({
    tasksById: new Map(),
    tagsById: new Map(),
    lastClosedWeek: null,
    earliestTaskDate: null,
    selectedZone: Zone.CRITICAL,
    filterTagId: null,
    addedTaskIds: new Set(),
  }));
}

const indexById = (records) =>
  new Map(records.map((record) => [record.id, record]));

function createTaskState(tasksById) {
  let earliestTime = Infinity;
  for (const task of tasksById.values())
    earliestTime = Math.min(earliestTime, task.createdAt);
  return {
    tasksById,
    earliestTaskDate: tasksById.size > 0 ? toDateString(earliestTime) : null,
  };
}

/** Unchanged tasks keep their identity, so their cards do not render again. */
async function reloadTasks(connection, previousTasksById, taskIds) {
  if (taskIds.size > MAX_INCREMENTAL_TASK_COUNT)
    return indexById(await getUnarchivedTasks(connection));

  const changedTasksById = indexById(await getTasks(connection, [...taskIds]));
  const tasksById = new Map(previousTasksById);
  for (const taskId of taskIds) {
    const task = changedTasksById.get(taskId);
    if (task && !task.archivedWeekId) tasksById.set(taskId, task);
    else tasksById.delete(taskId);
  }
  return tasksById;
}

/** Unchanged tags keep their identity too. */
async function reloadTags(connection, previousTagsById) {
  const tags = (await getTags(connection)).map((tag) => {
    const previousTag = previousTagsById.get(tag.id);
    return JSON.stringify(tag) === JSON.stringify(previousTag)
      ? previousTag
      : tag;
  });
  return indexById(tags);
}

export async function loadBoard(app) {
  await app.database.read(async (connection) => {
    app.stores.board.setState({
      ...createTaskState(indexById(await getUnarchivedTasks(connection))),
      tagsById: indexById(await getTags(connection)),
      lastClosedWeek: await getLastClosedWeek(connection),
      filterTagId: null,
    });
  });
  selectZone(app, findFirstOccupiedZone(getBoardTasks(app)));
}

/** Applies each commit to the store before the `write` call resolves. */
export function startBoardUpdates({ database, stores }) {
  return database.addCommitListener(async ({ kinds, taskIds }, connection) => {
    if (kinds.size === 0) return;
    const { tasksById, tagsById, filterTagId } = stores.board.getState();
    const update =
      taskIds.size > 0
        ? createTaskState(await reloadTasks(connection, tasksById, taskIds))
        : {};
    if (kinds.has("week"))
      update.lastClosedWeek = await getLastClosedWeek(connection);
    if (kinds.has("tag")) {
      update.tagsById = await reloadTags(connection, tagsById);
      const filterTag = update.tagsById.get(filterTagId);
      if (!filterTag || filterTag.retiredAt) update.filterTagId = null;
    }
    stores.board.setState(update);
  });
}

/** Returns the argument that date-dependent rules take. Components use `useCalendar`. */
export function getCalendar(app) {
  const { lastClosedWeek, earliestTaskDate } = app.stores.board.getState();
  const today = toDateString(app.services.getCurrentTime());
  const weekStartsOn = getWeekStartsOn(
    app.stores.preferences.getState(),
    app.services,
  );
  const openWeek = getOpenWeek({
    lastClosedWeek,
    earliestTaskDate,
    today,
    weekStartsOn,
  });
  return { today, weekStartsOn, openWeek, locale: app.services.locale };
}

export function getBoardTasks(app) {
  return selectBoardTasks(
    [...app.stores.board.getState().tasksById.values()],
    getCalendar(app),
  );
}

export function selectZone(app, selectedZone) {
  app.stores.board.setState({ selectedZone });
}

export function clearAddedTasks({ stores }) {
  if (stores.board.getState().addedTaskIds.size > 0)
    stores.board.setState({ addedTaskIds: new Set() });
}
