import { isDeferred } from "./deferral";
import { compareTasks, countDoneItems } from "./tasks";
import { ZONES, mapZones } from "./zones";

/** Returns the unarchived `tasks` that are neither in the Bin nor in Later. */
export function selectBoardTasks(tasks, calendar) {
  return tasks.filter((task) => !task.deletedAt && !isDeferred(task, calendar));
}

export function filterTasksByTag(tasks, tagId) {
  return tagId ? tasks.filter((task) => task.tagIds.includes(tagId)) : tasks;
}

/** Returns `{ tasks, doneCount }` for each zone, with the tasks in display order. */
export function groupTasksByZone(tasks) {
  return mapZones((zone) => {
    const zoneTasks = tasks
      .filter((task) => task.zone === zone)
      .sort(compareTasks);
    return {
      tasks: zoneTasks,
      doneCount: countDoneItems(zoneTasks),
    };
  });
}

/** Returns the first zone with an open task, else the first with any task, else the first zone. */
export function findFirstOccupiedZone(tasks) {
  const openTasks = tasks.filter((task) => !task.isDone);
  const candidates = openTasks.length > 0 ? openTasks : tasks;
  return (
    ZONES.find((zone) => candidates.some((task) => task.zone === zone)) ??
    ZONES[0]
  );
}
