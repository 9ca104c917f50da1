import { formatDate, formatDateRange } from "../dateFormats";
import { ZONE_LABELS } from "../zones";
import { findLeadingZones } from "./statistics";

// The first page fills a phone's screen.
export const FIRST_LOG_PAGE_SIZE = 8;
export const LOG_PAGE_SIZE = 26;

const MAX_DESCRIBED_TAG_COUNT = 2;

const getYear = (date) => date.slice(0, 4);

/** Returns "11 – 17 January", with the year if `week` ends in another year than `today`. */
export function formatWeekDates(week, { today, locale }) {
  const dates = formatDateRange(week, locale);
  const year = getYear(week.endDate);
  return year === getYear(today) ? dates : `${dates}, ${year}`;
}

function formatMonth(date, { today, locale }) {
  const year = getYear(date) === getYear(today) ? undefined : "numeric";
  return formatDate(date, locale, { month: "long", year });
}

/**
 * Returns the ordered `weeks` with a `monthLabel` on the first of each month, and null on the others.
 * A week belongs to the month in which it ends.
 */
export function addMonthLabels(weeks, calendar) {
  const labels = weeks.map((week) => formatMonth(week.endDate, calendar));
  return weeks.map((week, index) => ({
    ...week,
    monthLabel: labels[index] === labels[index - 1] ? null : labels[index],
  }));
}

/** Returns "Mostly Strategic · Launch, Hiring" for a week's statistics. */
export function describeWeekMix({ doneCount, zoneCounts, tags }) {
  if (doneCount === 0) return "A quiet week";
  const [zone, ...tiedZones] = findLeadingZones(zoneCounts);
  const amount = zoneCounts[zone] === doneCount ? "All" : "Mostly";
  const mix =
    tiedZones.length > 0
      ? "An even split"
      : `${amount} ${ZONE_LABELS[zone].shortName}`;
  const tagNames = tags
    .slice(0, MAX_DESCRIBED_TAG_COUNT)
    .map((tag) => tag.name);
  return tagNames.length > 0 ? `${mix} · ${tagNames.join(", ")}` : mix;
}
