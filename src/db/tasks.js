import { JSON_ARRAY_VALUES, buildFieldsSql, selectJson } from "./recordSql";
import { LOG_ORDER_SQL } from "./weeks";

/*
 * These queries return task views: the task record with its `steps` in order, its `tagIds`, and the
 * derived `rolloverCount` and `archivedWeekId`.
 */

const TASK_VIEW_SQL = `json_object(
  ${buildFieldsSql("task")},
  'rolloverCount', rolloverCount,
  'archivedWeekId', archivedWeekId,
  'steps', json((
    SELECT json_group_array(json_object(${buildFieldsSql("step")}) ORDER BY "order", steps.id)
    FROM steps WHERE steps.taskId = tasks.id AND steps.deletedAt IS NULL)),
  'tagIds', json((
    SELECT json_group_array(tagId ORDER BY tagId)
    FROM taskTags WHERE taskTags.taskId = tasks.id AND taskTags.deletedAt IS NULL))
)`;

function selectTasks(connection, condition, parameters) {
  return selectJson(
    connection,
    `SELECT json_group_array(${TASK_VIEW_SQL}) AS json FROM tasks WHERE purgedAt IS NULL AND ${condition}`,
    parameters,
  );
}

/** Returns the tasks on the Board, in Later and in the Bin. */
export function getUnarchivedTasks(connection) {
  return selectTasks(connection, "archivedWeekId IS NULL");
}

export function getRecentlyArchivedTasks(connection, weekCount) {
  return selectTasks(
    connection,
    `archivedWeekId IN (
       SELECT id FROM weeks WHERE (sequenceNumber, startDate) IN (
         SELECT sequenceNumber, startDate FROM weekSummaries ${LOG_ORDER_SQL} LIMIT ?))`,
    [weekCount],
  );
}

export function getTasks(connection, taskIds) {
  return selectTasks(connection, `id IN ${JSON_ARRAY_VALUES}`, [
    JSON.stringify(taskIds),
  ]);
}

/** Returns the task view of `taskId`, or undefined if the task is missing or purged. */
export async function getTask(connection, taskId) {
  const [task] = await getTasks(connection, [taskId]);
  return task;
}
