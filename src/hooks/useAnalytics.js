import { useMemo } from "react";
import { buildAnalytics, getRangeStartDate } from "../domain/weeks/analytics";
import { computeWeekStatistics } from "../domain/weeks/statistics";
import { useAppStore } from "./useApp";
import { useCalendar } from "./useCalendar";
import { useUnlockedWeekSummaries } from "./useClosedWeeks";
import { useTags } from "./useTags";
import { useBoardTasks } from "./useTasks";

function useOpenWeekSummary() {
  const { openWeek } = useCalendar();
  const tasks = useBoardTasks();
  const tags = useTags();
  return useMemo(
    () => ({ ...openWeek, ...computeWeekStatistics({ tasks, tags }) }),
    [openWeek, tasks, tags],
  );
}

/**
 * Returns `{ data, error, reload }` with the analytics of the last `weekCount` weeks. They end with
 * the open week once it has a done task, and until then with the last closed week.
 */
export function useAnalytics(weekCount) {
  const openWeek = useOpenWeekSummary();
  const lastClosedWeek = useAppStore("board", (state) => state.lastClosedWeek);
  const lastStartDate =
    openWeek.doneCount > 0 || !lastClosedWeek
      ? openWeek.startDate
      : lastClosedWeek.maxStartDate;
  const { data: closedWeeks, ...query } = useUnlockedWeekSummaries(
    getRangeStartDate(lastStartDate, weekCount),
  );

  const data = useMemo(() => {
    if (!closedWeeks) return undefined;
    const includesOpenWeek = openWeek.doneCount > 0 || closedWeeks.length === 0;
    return buildAnalytics(
      includesOpenWeek ? [...closedWeeks, openWeek] : closedWeeks,
    );
  }, [closedWeeks, openWeek]);
  return { ...query, data };
}
