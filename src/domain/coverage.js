import { countDoneItems } from "./tasks";

/** Returns `{ doneCount, totalCount, percent }`. Rounding never yields 0 or 100 for a partly done set. */
export function getCoverage(tasks) {
  const totalCount = tasks.length;
  const doneCount = countDoneItems(tasks);
  return { doneCount, totalCount, percent: getPercent(doneCount, totalCount) };
}

function getPercent(doneCount, totalCount) {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / totalCount)));
}

/** Returns a Map from each tag id on `tasks` to the coverage of its tasks. */
export function getCoverageByTagId(tasks) {
  const tasksByTagId = new Map();
  for (const task of tasks) {
    for (const tagId of task.tagIds) {
      if (!tasksByTagId.has(tagId)) tasksByTagId.set(tagId, []);
      tasksByTagId.get(tagId).push(task);
    }
  }
  return new Map(
    [...tasksByTagId].map(([tagId, tagTasks]) => [
      tagId,
      getCoverage(tagTasks),
    ]),
  );
}
