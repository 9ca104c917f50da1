import { getEntitlementStatus } from "../domain/premium";
import { saveEntitlement } from "./premiumStore";

/** Returns the outcome: "purchased", or the code of a BillingError. */
export async function purchasePlan(app, planId) {
  try {
    await saveEntitlement(app, await app.services.billing.purchase(planId));
    app.services.haptics.playSuccess();
    return "purchased";
  } catch (error) {
    return error.code;
  }
}

/** Returns the outcome: "restored", "nothing_to_restore", or the code of a BillingError. */
export async function restorePurchases(app) {
  const { billing, getCurrentTime } = app.services;
  try {
    const entitlement = await billing.restore();
    await saveEntitlement(app, entitlement);
    const status = getEntitlementStatus(entitlement, getCurrentTime());
    return status === "active" ? "restored" : "nothing_to_restore";
  } catch (error) {
    return error.code;
  }
}
