/*
 * The values of the billing interface, which src/services/billing.js describes.
 *
 * A plan is `{ id, price, trialDays }`. `id` is "monthly", "annual" or "lifetime", and `price` is
 * formatted by the app store. The lifetime plan also has `remainingCount` and `totalCount`.
 *
 * An entitlement is `{ premium, plan, expiresAt }`. `plan` is the id of the last plan purchased, also
 * after it has expired. `expiresAt` is in epoch milliseconds, or null for the lifetime plan.
 */

export const FREE_ENTITLEMENT = { premium: false, plan: null, expiresAt: null };

export const PLAN_NAMES = {
  annual: "Annual",
  monthly: "Monthly",
  lifetime: "Lifetime",
};

/** `code` is "not_connected", "cancelled", "refused", "sold_out" or "timeout". */
export class BillingError extends Error {
  constructor(code) {
    super(`Billing request failed with code=${code}`);
    this.name = "BillingError";
    this.code = code;
  }
}

export function isSoldOut(plan) {
  return plan.remainingCount === 0;
}
