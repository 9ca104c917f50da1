import { FREE_CLOSED_WEEK_COUNT } from "../domain/premium";
import { mergeSnapshots } from "../domain/weeks/snapshot";
import { getValue, setValue } from "./keyValues";
import { buildRecordSql, selectJson } from "./recordSql";

/*
 * A week summary is `{ id, sequenceNumber, startDate, endDate }` with the week's statistics.
 * Reading one parses no snapshot.
 */

const LOG_TOTALS_KEY = "logTotals";

// Dates come first, because each of two combined histories counts its sequence numbers from 1.
export const LOG_ORDER_SQL = "ORDER BY startDate DESC, sequenceNumber DESC";

/** Matches the weeks after `lastLockedWeek`. Its parameters are `getLockParameters(lastLockedWeek)`. */
export const IS_UNLOCKED_SQL = "(startDate, sequenceNumber) > (?, ?)";

export function getLockParameters(lastLockedWeek) {
  return lastLockedWeek
    ? [lastLockedWeek.startDate, lastLockedWeek.sequenceNumber]
    : ["", 0];
}

async function selectWeekSummaries(connection, clauses, parameters) {
  const rows = await connection.getAllAsync(
    `SELECT weekId AS id, sequenceNumber, startDate, endDate, doneCount, statistics
     FROM weekSummaries ${clauses}`,
    parameters,
  );
  return rows.map(({ statistics, ...week }) => ({
    ...week,
    ...JSON.parse(statistics),
  }));
}

/** Stores the totals of all summaries, so that opening the Log reads only its first page. */
export async function updateLogTotals(transaction) {
  const totals = await transaction.getFirstAsync(
    "SELECT count(*) AS weekCount, total(doneCount) AS doneCount FROM weekSummaries",
  );
  await setValue(transaction, LOG_TOTALS_KEY, totals);
}

/** Returns the totals of all closed weeks, and as `weeks` the newest `limit` summaries. */
export async function getLog(connection, limit) {
  const totals = await getValue(connection, LOG_TOTALS_KEY);
  const weeks = await selectWeekSummaries(
    connection,
    `${LOG_ORDER_SQL} LIMIT ?`,
    [limit],
  );
  return { weekCount: 0, doneCount: 0, ...totals, weeks };
}

/** Returns `{ startDate, sequenceNumber }` of the newest week that the free plan locks, or null. */
export function getLastLockedWeek(connection) {
  return connection.getFirstAsync(
    `SELECT startDate, sequenceNumber FROM weekSummaries ${LOG_ORDER_SQL} LIMIT 1 OFFSET ?`,
    [FREE_CLOSED_WEEK_COUNT],
  );
}

/** Returns the summaries from `minStartDate` on that follow `lastLockedWeek`, oldest first. */
export function getWeekSummaries(connection, { minStartDate, lastLockedWeek }) {
  return selectWeekSummaries(
    connection,
    `WHERE startDate >= ? AND ${IS_UNLOCKED_SQL} ORDER BY startDate, sequenceNumber`,
    [minStartDate, ...getLockParameters(lastLockedWeek)],
  );
}

/**
 * Returns the closed week of the record `weekId`, or null. Devices that wrapped up offline each
 * stored their own record of one week; the result is the latest, with the snapshots merged.
 */
export async function getClosedWeek(connection, weekId) {
  const records = await selectJson(
    connection,
    `SELECT json_group_array(${buildRecordSql("week")} ORDER BY closedAt, id) AS json FROM weeks
     WHERE (sequenceNumber, startDate) = (SELECT sequenceNumber, startDate FROM weeks WHERE id = ?)`,
    [weekId],
  );
  if (records.length === 0) return null;
  return {
    ...records.at(-1),
    snapshot: mergeSnapshots(records.map((record) => record.snapshot)),
  };
}
