import { useEffect, useState } from "react";
import { isSoldOut } from "../domain/billing";
import { purchasePlan, restorePurchases } from "../store/purchaseActions";
import { useApp, useAppStore } from "./useApp";

/** Returns `{ plans }` or `{ errorCode }` once loaded. The plans load again when connectivity changes. */
function usePlans() {
  const { billing } = useApp().services;
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const [result, setResult] = useState({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      (plans) => isCurrent && setResult({ plans }),
      (error) => isCurrent && setResult({ errorCode: error.code }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadPlans() {
    setResult({});
    setReloadCount((count) => count + 1);
  }

  return { ...result, reloadPlans };
}

/**
 * Returns the Paywall's state and actions. `pendingAction` is "purchase" or "restore" while the app
 * store works, and `outcome` is the result of the last one.
 */
export function usePaywall() {
  const app = useApp();
  const { plans, errorCode, reloadPlans } = usePlans();
  const [selectedPlanId, selectPlan] = useState(null);
  const [{ pendingAction, outcome }, setRequest] = useState({});

  const availablePlans = plans?.filter((plan) => !isSoldOut(plan)) ?? [];
  const selectedPlan =
    availablePlans.find((plan) => plan.id === selectedPlanId) ??
    availablePlans[0];

  async function startPurchase() {
    setRequest({ pendingAction: "purchase" });
    const purchaseOutcome = await purchasePlan(app, selectedPlan.id);
    setRequest({ outcome: purchaseOutcome });
    if (purchaseOutcome === "sold_out") reloadPlans();
  }

  async function startRestore() {
    setRequest({ pendingAction: "restore" });
    setRequest({ outcome: await restorePurchases(app) });
  }

  return {
    plans,
    plansErrorCode: errorCode,
    selectedPlan,
    pendingAction,
    outcome,
    reloadPlans,
    selectPlan,
    startPurchase,
    startRestore,
  };
}
