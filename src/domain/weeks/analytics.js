import { addDaysToDate, countDaysBetween } from "../dates";
import { mapZones } from "../zones";
import { sumStatistics } from "./statistics";

export const ANALYTICS_RANGES = [
  { label: "1 week", weekCount: 1 },
  { label: "8 weeks", weekCount: 8 },
  { label: "6 months", weekCount: 26 },
  { label: "All", weekCount: Infinity },
];
export const DEFAULT_RANGE_WEEK_COUNT = 8;

const MAX_COLUMN_COUNT = 26;
const MIN_DATE = "0001-01-01";
// A week closed under another `weekStartsOn` starts up to this many days off the current grid.
const MAX_START_DATE_SHIFT = 3;

/** Returns the earliest `startDate` within `weekCount` weeks whose last starts on `lastStartDate`. */
export function getRangeStartDate(lastStartDate, weekCount) {
  if (weekCount === Infinity) return MIN_DATE;
  return addDaysToDate(
    lastStartDate,
    -7 * (weekCount - 1) - MAX_START_DATE_SHIFT,
  );
}

/** Returns `{ startDate, endDate, weeks }` for every calendar week that `weeks` span, gaps included. */
function groupByCalendarWeek(weeks) {
  const lastWeek = weeks.at(-1);
  const getWeekOffset = (week) =>
    Math.round(countDaysBetween(week.startDate, lastWeek.startDate) / 7);
  const groups = Array.from({ length: getWeekOffset(weeks[0]) + 1 }, () => []);
  for (const week of weeks) groups[getWeekOffset(week)].push(week);

  return groups
    .map((group, weekOffset) => {
      const { startDate, endDate } = group[0] ?? {
        startDate: addDaysToDate(lastWeek.startDate, -7 * weekOffset),
        endDate: addDaysToDate(lastWeek.endDate, -7 * weekOffset),
      };
      return { startDate, endDate, weeks: group };
    })
    .reverse();
}

function createColumn(calendarWeeks) {
  const { doneCount, zoneCounts } = sumStatistics(
    calendarWeeks.flatMap(({ weeks }) => weeks),
  );
  const getAverage = (count) =>
    Math.round((10 * count) / calendarWeeks.length) / 10;
  return {
    startDate: calendarWeeks[0].startDate,
    endDate: calendarWeeks.at(-1).endDate,
    doneCount: getAverage(doneCount),
    zoneCounts: mapZones((zone) => getAverage(zoneCounts[zone])),
  };
}

/**
 * Returns the summed statistics of one or more week summaries, with their date span and chart
 * `columns`. A column holds the weekly average of `weeksPerColumn` calendar weeks.
 */
export function buildAnalytics(weeks) {
  const sortedWeeks = [...weeks].sort((a, b) =>
    a.startDate < b.startDate ? -1 : 1,
  );
  const calendarWeeks = groupByCalendarWeek(sortedWeeks);
  const weeksPerColumn = Math.ceil(calendarWeeks.length / MAX_COLUMN_COUNT);
  const columns = [];
  for (
    let endIndex = calendarWeeks.length;
    endIndex > 0;
    endIndex -= weeksPerColumn
  ) {
    const startIndex = Math.max(0, endIndex - weeksPerColumn);
    columns.unshift(createColumn(calendarWeeks.slice(startIndex, endIndex)));
  }

  return {
    ...sumStatistics(sortedWeeks),
    startDate: columns[0].startDate,
    endDate: columns.at(-1).endDate,
    weekCount: calendarWeeks.length,
    weeksPerColumn,
    columns,
  };
}
