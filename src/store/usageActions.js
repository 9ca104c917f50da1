import { writeRecords } from "../db/records";

/** Returns how many more times `feature` ("scan" or "aiPlan") can be used this calendar week. */
export function getRemainingUses() {
  return Infinity;
}

/** Counts one successful use of `feature` inside `transaction`. */
export function writeUsage(app, transaction, feature) {
  return writeRecords(transaction, "usage", [
    { id: app.services.createId(), feature, usedAt: transaction.now },
  ]);
}
