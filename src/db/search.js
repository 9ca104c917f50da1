import { normalizeSearchText } from "../domain/text";
import { JSON_ARRAY_VALUES, selectJson } from "./recordSql";
import { getTags } from "./tags";
import { getTasks } from "./tasks";
import { IS_UNLOCKED_SQL, getLockParameters } from "./weeks";

// instr has no wildcards, so % and _ are plain text. The parameters are a word, twice, and its tag ids.
const buildWordConditionSql = (childCondition) => `(
  instr(searchText, ?) OR id IN (
    SELECT taskId FROM steps WHERE instr(searchText, ?) AND ${childCondition}
    UNION ALL
    SELECT taskId FROM taskTags WHERE tagId IN ${JSON_ARRAY_VALUES} AND ${childCondition}))`;

// Without NOT INDEXED, SQLite reads every row through tasksByArchivedWeek, which takes twice as long.
const FULL_SCAN = {
  source: "tasks NOT INDEXED",
  taskCondition: "purgedAt IS NULL",
  wordCondition: buildWordConditionSql("deletedAt IS NULL"),
};

// Reads no row of an archived task, so its time does not grow with the history.
const UNARCHIVED_SCAN = {
  source: "tasks INDEXED BY tasksByArchivedWeek",
  taskCondition: "purgedAt IS NULL AND archivedWeekId IS NULL",
  wordCondition: buildWordConditionSql(
    "deletedAt IS NULL AND taskId = tasks.id",
  ),
};

function buildWordParameters(word, tags) {
  const tagIds = tags
    .filter((tag) => normalizeSearchText(tag.name).includes(word))
    .map((tag) => tag.id);
  return [word, word, JSON.stringify(tagIds)];
}

/**
 * Finds the tasks that contain all normalized `words`, of which there must be at least one. Closed
 * weeks up to `lastLockedWeek` are not searched, and with an `archivedLimit` of 0 none is.
 *
 * Returns `{ unarchivedIds, archivedCount, archivedTasks }`. `archivedTasks` are the task views of
 * the `archivedLimit` most recently completed matches, each with the dates of its `week`.
 */
export async function searchTasks(
  connection,
  { words, lastLockedWeek, archivedLimit },
) {
  const tags = await getTags(connection);
  const { source, taskCondition, wordCondition } =
    archivedLimit > 0 ? FULL_SCAN : UNARCHIVED_SCAN;
  const { weeksByTaskId, ...matches } = await selectJson(
    connection,
    `WITH matches AS MATERIALIZED (
       SELECT id, archivedWeekId, doneAt FROM ${source}
       WHERE ${words.map(() => wordCondition).join(" AND ")}
         AND ${taskCondition}
         AND (archivedWeekId IS NULL OR archivedWeekId NOT IN (SELECT id FROM weeks WHERE NOT ${IS_UNLOCKED_SQL}))),
     archivedPage AS (
       SELECT * FROM matches WHERE archivedWeekId IS NOT NULL ORDER BY doneAt DESC, id LIMIT ?)
     SELECT json_object(
       'unarchivedIds', json((SELECT json_group_array(id) FROM matches WHERE archivedWeekId IS NULL)),
       'archivedCount', (SELECT count(archivedWeekId) FROM matches),
       'weeksByTaskId', json((
         SELECT json_group_object(archivedPage.id, json_object('startDate', startDate, 'endDate', endDate))
         FROM archivedPage JOIN weeks ON weeks.id = archivedWeekId))
     ) AS json`,
    [
      ...words.flatMap((word) => buildWordParameters(word, tags)),
      ...getLockParameters(lastLockedWeek),
      archivedLimit,
    ],
  );

  const archivedTasks = (await getTasks(connection, Object.keys(weeksByTaskId)))
    .map((task) => ({ ...task, week: weeksByTaskId[task.id] }))
    .sort((a, b) => b.doneAt - a.doneAt);
  return { ...matches, archivedTasks };
}
