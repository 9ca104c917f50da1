import { useCallback, useState } from "react";
import { getClosedWeek, getLog, getWeekSummaries } from "../db/weeks";
import { FIRST_LOG_PAGE_SIZE, LOG_PAGE_SIZE } from "../domain/weeks/log";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useLastLockedWeek } from "./usePremium";

const WEEK_KINDS = ["week"];

/** Returns the query of `getLog`, with `loadNextPage` to extend its `weeks`. */
export function useLog() {
  const [limit, setLimit] = useState(FIRST_LOG_PAGE_SIZE);
  const query = useDatabaseQuery(
    useCallback((connection) => getLog(connection, limit), [limit]),
    WEEK_KINDS,
  );

  function loadNextPage() {
    const { weeks, weekCount } = query.data;
    if (weeks.length < weekCount) setLimit(weeks.length + LOG_PAGE_SIZE);
  }
  return { ...query, loadNextPage };
}

export function useClosedWeek(weekId) {
  return useDatabaseQuery(
    useCallback((connection) => getClosedWeek(connection, weekId), [weekId]),
    WEEK_KINDS,
  );
}

export function useUnlockedWeekSummaries(minStartDate) {
  const lastLockedWeek = useLastLockedWeek();
  return useDatabaseQuery(
    useCallback(
      (connection) =>
        getWeekSummaries(connection, { minStartDate, lastLockedWeek }),
      [minStartDate, lastLockedWeek],
    ),
    WEEK_KINDS,
  );
}
