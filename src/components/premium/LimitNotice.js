import { formatDate } from "../../domain/dateFormats";
import { getCalendarWeek } from "../../domain/dates";
import {
  FEATURE_NOUNS,
  FREE_CLOSED_WEEK_COUNT,
  FREE_WEEKLY_USES,
} from "../../domain/premium";
import { useCalendar } from "../../hooks/useCalendar";
import { Notice } from "../common/Notice";

/** Names the limit of `feature` ("scan", "aiPlan" or "archive") that opened the Paywall, if any. */
export function LimitNotice({ feature }) {
  const { today, weekStartsOn, locale } = useCalendar();

  if (feature === "archive") {
    return (
      <Notice
        icon="lock"
        message={`The free plan opens your last ${FREE_CLOSED_WEEK_COUNT} weeks. Older ones are kept safe.`}
      />
    );
  }
  if (!Object.hasOwn(FREE_WEEKLY_USES, feature)) return null;

  const { startDate } = getCalendarWeek(today, weekStartsOn);
  const weekday = formatDate(startDate, locale, { weekday: "long" });
  return (
    <Notice
      icon="clock"
      message={`You’ve used this week’s ${FREE_WEEKLY_USES[feature]} free ${FEATURE_NOUNS[feature]}s. You get more next ${weekday}.`}
    />
  );
}
