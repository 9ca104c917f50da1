import { formatDate } from "../dateFormats";
import { countDaysBetween } from "../dates";
import { formatCount } from "../text";
import { ZONES, ZONE_LABELS, Zone } from "../zones";
import { formatWeekDates } from "./log";
import { getWeekRecency } from "./openWeek";
import { findLeadingZones, sumZoneValues } from "./statistics";

const ZONE_NOUNS = {
  [Zone.CRITICAL]: "Critical work",
  [Zone.STRATEGIC]: "Strategic work",
  [Zone.DEMANDS]: "Demands",
  [Zone.DRAINS]: "Drains",
};
const WEEK_NAMES = { current: "this week", previous: "last week" };

// A span of more days than this is written in months and years.
const MAX_SHORT_SPAN_DAYS = 200;

function isLongSpan({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) > MAX_SHORT_SPAN_DAYS;
}

/** Returns "16 Nov" for a `date` within a short `span`, and "Nov 2026" within a long one. */
export function formatSpanDate(date, span, locale) {
  const options = isLongSpan(span)
    ? { month: "short", year: "numeric" }
    : { day: "numeric", month: "short" };
  return formatDate(date, locale, options);
}

function formatSpan(span, calendar) {
  if (span.weekCount === 1) return formatWeekDates(span, calendar);
  return [span.startDate, span.endDate]
    .map((date) => formatSpanDate(date, span, calendar.locale))
    .join(" – ");
}

function describeShare(count, totalCount) {
  if (count === totalCount) return "All";
  if (2 * count > totalCount) return "Most";
  return 2 * count === totalCount
    ? "Half"
    : `${Math.round((100 * count) / totalCount)}%`;
}

function listZoneNames(zones) {
  if (zones.length === ZONES.length) return "All four zones";
  const names = zones.map((zone) => ZONE_LABELS[zone].shortName);
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}

/** Returns a `title` on the largest of `zoneCounts`, and the counts behind it as `caption`. */
function describeLeadingZones(zoneCounts, { subject, verb, tieVerb, noun }) {
  const zones = findLeadingZones(zoneCounts);
  const count = zoneCounts[zones[0]];
  const totalCount = sumZoneValues(zoneCounts);
  const caption = `${count.toLocaleString()} of ${formatCount(totalCount, noun)}`;
  if (zones.length > 1)
    return {
      title: `${listZoneNames(zones)} ${tieVerb} equal shares of ${subject}`,
      caption: `${caption} each`,
    };
  return {
    title: `${describeShare(count, totalCount)} of ${subject} ${verb} ${ZONE_NOUNS[zones[0]]}`,
    caption,
  };
}

/** Returns `{ title, caption }` for `analytics` with at least one done task. */
export function describeFocus(analytics, calendar) {
  const subject =
    analytics.weekCount > 1
      ? `these ${analytics.weekCount} weeks`
      : (WEEK_NAMES[getWeekRecency(analytics, calendar.today)] ??
        "your latest week");
  const { title, caption } = describeLeadingZones(analytics.zoneCounts, {
    subject,
    verb: "went to",
    tieVerb: "got",
    noun: "finished task",
  });
  return { title, caption: `${caption} · ${formatSpan(analytics, calendar)}` };
}

/** Returns `{ title, caption }` for the `zoneCounts` of at least one open task. */
export function describeOpenTasks(zoneCounts) {
  return describeLeadingZones(zoneCounts, {
    subject: "your board",
    verb: "is",
    tieVerb: "have",
    noun: "open task",
  });
}
