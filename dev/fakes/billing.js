import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { createStore } from "zustand/vanilla";
import {
  BillingError,
  FREE_ENTITLEMENT,
  isSoldOut,
} from "../../src/domain/billing";

const LIFETIME_PASS_COUNT = 500;
const TRIAL_DAYS = 7;
const PERIOD_MONTHS = { monthly: 1, annual: 12 };

/** For each billing mode, the error code of each method that fails in it. */
const ERROR_CODES = {
  accept: {},
  cancel: { purchase: "cancelled" },
  refuse: { purchase: "refused" },
  timeout: { purchase: "timeout", restore: "timeout" },
  unreachable: failEveryMethod("timeout"),
  notConnected: failEveryMethod("not_connected"),
};

export const INITIAL_BILLING_STATE = {
  isOffline: false,
  billingMode: "accept",
  billingLatencyMs: 0,
  remainingPassCount: 312,
  entitlement: FREE_ENTITLEMENT,
};

function failEveryMethod(code) {
  return {
    getPlans: code,
    purchase: code,
    restore: code,
    getEntitlement: code,
  };
}

function createPlans({ entitlement, remainingPassCount }) {
  return [
    // An app store gives each account one trial.
    {
      id: "annual",
      price: "$29.99",
      trialDays: entitlement.plan ? 0 : TRIAL_DAYS,
    },
    { id: "monthly", price: "$3.99", trialDays: 0 },
    {
      id: "lifetime",
      price: "$79.99",
      trialDays: 0,
      remainingCount: remainingPassCount,
      totalCount: LIFETIME_PASS_COUNT,
    },
  ];
}

function getExpiryTime(plan, now) {
  if (plan.id === "lifetime") return null;
  if (plan.trialDays > 0) return addDays(now, plan.trialDays).getTime();
  return addMonths(now, PERIOD_MONTHS[plan.id]).getTime();
}

/** An app store that charges and renews nothing. Set the state of its `store` to make it fail. */
export function createFakeBilling({
  getCurrentTime,
  store = createStore(() => INITIAL_BILLING_STATE),
}) {
  async function simulateRequest(methodName) {
    const { billingLatencyMs } = store.getState();
    if (billingLatencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, billingLatencyMs));
    const state = store.getState();
    const mode = state.isOffline ? "unreachable" : state.billingMode;
    const errorCode = ERROR_CODES[mode][methodName];
    if (errorCode) throw new BillingError(errorCode);
    return state;
  }

  return {
    store,
    getPlans: async () => createPlans(await simulateRequest("getPlans")),
    restore: async () => (await simulateRequest("restore")).entitlement,
    getEntitlement: async () =>
      (await simulateRequest("getEntitlement")).entitlement,

    async purchase(planId) {
      const plans = createPlans(await simulateRequest("purchase"));
      const plan = plans.find(({ id }) => id === planId);
      if (isSoldOut(plan)) throw new BillingError("sold_out");
      if (planId === "lifetime")
        store.setState({ remainingPassCount: plan.remainingCount - 1 });

      const expiresAt = getExpiryTime(plan, getCurrentTime());
      const entitlement = { premium: true, plan: planId, expiresAt };
      store.setState({ entitlement });
      return entitlement;
    },
  };
}
