import { useMemo } from "react";
import { filterTasksByTag, selectBoardTasks } from "../domain/board";
import { useAppStore } from "./useApp";
import { useCalendar } from "./useCalendar";

/** Returns the task view of `taskId`, or undefined once the task is archived or purged. */
export function useTask(taskId) {
  return useAppStore("board", (state) => state.tasksById.get(taskId));
}

/** Returns the tasks on the Board, in Later and in the Bin. */
export function useUnarchivedTasks() {
  const tasksById = useAppStore("board", (state) => state.tasksById);
  return useMemo(() => [...tasksById.values()], [tasksById]);
}

export function useBoardTasks() {
  const tasks = useUnarchivedTasks();
  const calendar = useCalendar();
  return useMemo(() => selectBoardTasks(tasks, calendar), [tasks, calendar]);
}

/** Returns the Board's tasks that pass its tag filter. */
export function useFilteredBoardTasks() {
  const tasks = useBoardTasks();
  const filterTagId = useAppStore("board", (state) => state.filterTagId);
  return useMemo(
    () => filterTasksByTag(tasks, filterTagId),
    [tasks, filterTagId],
  );
}
