import {
  countRemainingUses,
  getEntitlementStatus,
  hasLimits,
} from "../domain/premium";
import { useAppStore } from "./useApp";
import { useCalendar } from "./useCalendar";

/** Returns the entitlement with its current `status`: "free", "active" or "expired". */
export function useEntitlement() {
  const entitlement = useAppStore("premium", (state) => state.entitlement);
  const status = useAppStore("clock", ({ now }) =>
    getEntitlementStatus(entitlement, now),
  );
  return { ...entitlement, status };
}

export function useHasLimits() {
  const premiumState = useAppStore("premium", (state) => state);
  return useAppStore("clock", ({ now }) => hasLimits(premiumState, now));
}

/** Returns how many more times `feature` can be used this calendar week; Infinity without a limit. */
export function useRemainingUses(feature) {
  const isLimited = useHasLimits();
  const usages = useAppStore("premium", (state) => state.usages);
  const calendar = useCalendar();
  return isLimited ? countRemainingUses(usages, feature, calendar) : Infinity;
}

/** Returns the newest closed week that the plan cannot open, or null if it opens all of them. */
export function useLastLockedWeek() {
  const isLimited = useHasLimits();
  const lastLockedWeek = useAppStore(
    "premium",
    (state) => state.lastLockedWeek,
  );
  return isLimited ? lastLockedWeek : null;
}
