import { computeWeekStatistics } from "../domain/weeks/statistics";
import { JSON_ARRAY_VALUES } from "./recordSql";
import { getClosedWeek, updateLogTotals } from "./weeks";

/*
 * Local data derived from closed weeks and never synced. It is updated when a week or task is
 * stored, so the Board and the Log parse no snapshot.
 */

async function updateWeekSummary(transaction, weekId) {
  const week = await getClosedWeek(transaction, weekId);
  const { doneCount, ...statistics } = computeWeekStatistics(week.snapshot);
  await transaction.runAsync(
    "INSERT OR REPLACE INTO weekSummaries VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
    [
      week.sequenceNumber,
      week.startDate,
      week.endDate,
      week.nextStartDate,
      week.closedAt,
      week.id,
      doneCount,
      JSON.stringify(statistics),
    ],
  );
}

export async function indexWeeks(transaction, records) {
  const weeks = records.filter((record) => !record.purgedAt);
  const entries = weeks.flatMap((week) =>
    week.snapshot.tasks.map((task) => [
      task.id,
      week.id,
      week.sequenceNumber,
      task.isDone,
    ]),
  );
  await transaction.runAsync(
    `INSERT OR REPLACE INTO weekEntries (taskId, weekId, sequenceNumber, isDone)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
  for (const week of weeks) await updateWeekSummary(transaction, week.id);
  await updateLogTotals(transaction);
}

export async function updateDerivedTaskColumns(transaction, taskIds) {
  await transaction.runAsync(
    `UPDATE tasks SET
       archivedWeekId = (
         SELECT weekId FROM weekEntries AS entry
         WHERE entry.taskId = tasks.id AND entry.isDone AND tasks.isDone
         ORDER BY sequenceNumber DESC, weekId LIMIT 1),
       rolloverCount = (
         SELECT count(DISTINCT sequenceNumber) FROM weekEntries AS entry
         WHERE entry.taskId = tasks.id AND NOT entry.isDone)
     WHERE id IN (SELECT taskId FROM weekEntries WHERE taskId IN ${JSON_ARRAY_VALUES})`,
    [JSON.stringify(taskIds)],
  );
}

/**
 * Returns `{ closedAt, nextStartDate }` of the latest Wrap-Up, or null. It comes with the
 * `maxSequenceNumber` and `maxStartDate` of all weeks, which can belong to other weeks once a
 * restore or a sign-in has combined two histories.
 */
export function getLastClosedWeek(connection) {
  return connection.getFirstAsync(
    `SELECT closedAt, nextStartDate,
       (SELECT max(sequenceNumber) FROM weekSummaries) AS maxSequenceNumber,
       (SELECT max(startDate) FROM weekSummaries) AS maxStartDate
     FROM weekSummaries ORDER BY closedAt DESC, nextStartDate DESC LIMIT 1`,
    [],
  );
}
