import { searchTasks } from "../db/search";
import { groupTasksByLocation } from "../domain/search/results";
import { getCalendar } from "./boardStore";

export const ARCHIVE_PAGE_SIZE = 20;

/** Returns `{ words, groups, archivedCount, isComplete }` for the `options` of `searchTasks`, inside a read. */
export async function readSearchResults(app, connection, options) {
  const { unarchivedIds, archivedTasks, archivedCount } = await searchTasks(
    connection,
    options,
  );
  // The store is updated before the database queue advances, so it holds every one of these ids.
  const { tasksById } = app.stores.board.getState();
  const tasks = [
    ...unarchivedIds.map((id) => tasksById.get(id)),
    ...archivedTasks,
  ];
  return {
    words: options.words,
    groups: groupTasksByLocation(tasks, getCalendar(app)),
    archivedCount,
    isComplete: options.archivedLimit > 0,
  };
}
