import { writeRecords } from "../db/records";
import { countRemainingUses, hasLimits } from "../domain/premium";
import { getCalendar } from "./boardStore";

/**
 * Returns how many more times `feature` ("scan" or "aiPlan") can be used this calendar week;
 * Infinity without a limit.
 */
export function getRemainingUses(app, feature) {
  const premiumState = app.stores.premium.getState();
  if (!hasLimits(premiumState, app.services.getCurrentTime())) return Infinity;
  return countRemainingUses(premiumState.usages, feature, getCalendar(app));
}

/** Counts one successful use of `feature` inside `transaction`. */
export function writeUsage(app, transaction, feature) {
  return writeRecords(transaction, "usage", [
    { id: app.services.createId(), feature, usedAt: transaction.now },
  ]);
}
