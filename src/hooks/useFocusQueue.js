import { useMemo, useState } from "react";
import { getFocusQueue } from "../domain/focus";
import { useCalendar } from "./useCalendar";
import { useDebouncedValue } from "./useDebouncedValue";
import { useFilteredBoardTasks, useTask } from "./useTasks";

// A completed task stays this long, so its circle fills and a double tap misses the next task.
const COMPLETION_DELAY_MS = 600;

/**
 * Returns the `task` that Focus shows, starting with `selectedTaskId`, or undefined at the end of
 * the queue. Skipped tasks are remembered only while the caller is mounted.
 */
export function useFocusQueue(selectedTaskId) {
  const { today } = useCalendar();
  const boardTasks = useFilteredBoardTasks();
  const selectedTask = useTask(selectedTaskId);
  const [skippedIds, setSkippedIds] = useState([]);

  const queue = useMemo(() => {
    const tasks = getFocusQueue(boardTasks, today);
    const isSelectedOpen =
      selectedTask && !selectedTask.isDone && !selectedTask.deletedAt;
    return isSelectedOpen ? [...new Set([selectedTask, ...tasks])] : tasks;
  }, [boardTasks, selectedTask, today]);

  const nextTask = queue.find((task) => !skippedIds.includes(task.id));
  const previousTask = useTask(
    useDebouncedValue(nextTask?.id, COMPLETION_DELAY_MS),
  );

  return {
    task: previousTask?.isDone ? previousTask : nextTask,
    skippedCount: queue.filter((task) => skippedIds.includes(task.id)).length,
    skipTask: (taskId) => setSkippedIds([...skippedIds, taskId]),
    resetSkippedTasks: () => setSkippedIds([]),
  };
}
