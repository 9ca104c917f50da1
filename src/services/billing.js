import { BillingError } from "../domain/billing";

async function rejectAsNotConnected() {
  throw new BillingError("not_connected");
}

/** The billing interface, with no app store connected. Every method rejects only with BillingError. */
export const billing = {
  /** Resolves to the plans in display order. */
  getPlans: rejectAsNotConnected,

  /** Takes a plan's id and resolves to the new entitlement. */
  purchase: rejectAsNotConnected,

  /** Resolves to the entitlement of the store account's past purchases. It may prompt the user. */
  restore: rejectAsNotConnected,

  /** Resolves to the current entitlement without prompting the user. */
  getEntitlement: rejectAsNotConnected,
};
