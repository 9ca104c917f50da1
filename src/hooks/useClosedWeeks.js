import { useCallback, useState } from "react";
import { getClosedWeek, getLog, getWeekSummaries } from "../db/weeks";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useFirstUnlockedSequenceNumber } from "./usePremium";

const WEEK_KINDS = ["week"];

// The first page fills a phone's screen.
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 26;

/** Returns the query of `getLog`, with `loadNextPage` to extend its `weeks`. */
export function useLog() {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useDatabaseQuery(
    useCallback((connection) => getLog(connection, limit), [limit]),
    WEEK_KINDS,
  );

  function loadNextPage() {
    const { weeks, weekCount } = query.data;
    if (weeks.length < weekCount) setLimit(weeks.length + PAGE_SIZE);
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
  const minSequenceNumber = useFirstUnlockedSequenceNumber();
  return useDatabaseQuery(
    useCallback(
      (connection) =>
        getWeekSummaries(connection, { minStartDate, minSequenceNumber }),
      [minStartDate, minSequenceNumber],
    ),
    WEEK_KINDS,
  );
}
