import { isSoldOut } from "../../domain/billing";
import { formatCount } from "../../domain/text";

const PERIODS = {
  monthly: { noun: "month", adverb: "monthly" },
  annual: { noun: "year", adverb: "yearly" },
};

/** Returns the `summary` under a plan's name, the label of its purchase `action`, and its `terms`. */
export function getPlanLabels(plan) {
  const { id, price, trialDays } = plan;
  if (id === "lifetime") {
    return {
      summary: isSoldOut(plan)
        ? `All ${plan.totalCount} passes are taken`
        : `${plan.remainingCount} of ${plan.totalCount} passes left`,
      action: `Buy for ${price}`,
      terms: "Pay once and keep Premium for good.",
    };
  }

  const { noun, adverb } = PERIODS[id];
  if (trialDays > 0) {
    const trial = `${formatCount(trialDays, "day")} free`;
    return {
      summary: `${trial}, then ${adverb}`,
      action: `Start ${trialDays}-day free trial`,
      terms: `${trial}, then ${price} a ${noun} until you cancel.`,
    };
  }
  return {
    summary: "Cancel any time",
    action: `Subscribe for ${price}`,
    terms: `${price} a ${noun} until you cancel.`,
  };
}
