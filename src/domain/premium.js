import { getCalendarWeek, toDateString } from "./dates";

export const FREE_WEEKLY_USES = { scan: 5, aiPlan: 3 };
export const FREE_CLOSED_WEEK_COUNT = 4;

export const FEATURE_NOUNS = { scan: "scan", aiPlan: "AI plan" };

/** Returns "free", "active" or "expired". */
export function getEntitlementStatus({ premium, plan, expiresAt }, now) {
  if (premium && (expiresAt === null || now < expiresAt)) return "active";
  return plan ? "expired" : "free";
}

/** Returns whether the free plan's limits apply. `premiumEnabled` is the server's flag. */
export function hasLimits({ premiumEnabled, entitlement }, now) {
  return premiumEnabled && getEntitlementStatus(entitlement, now) !== "active";
}

/** Counts by calendar week rather than by open week, so an early Wrap-Up resets nothing. */
export function countRemainingUses(usages, feature, { today, weekStartsOn }) {
  const { startDate, endDate } = getCalendarWeek(today, weekStartsOn);
  const useCount = usages
    .filter((usage) => usage.feature === feature)
    .map((usage) => toDateString(usage.usedAt))
    .filter((date) => date >= startDate && date <= endDate).length;
  return Math.max(0, FREE_WEEKLY_USES[feature] - useCount);
}

/** Returns whether `week` is `lastLockedWeek`, which may be null, or lies below it in the Log. */
export function isWeekLocked(week, lastLockedWeek) {
  if (!lastLockedWeek) return false;
  return week.startDate === lastLockedWeek.startDate
    ? week.sequenceNumber <= lastLockedWeek.sequenceNumber
    : week.startDate < lastLockedWeek.startDate;
}
