import { formatLongDate } from "../../domain/instantFormats";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useLayout } from "../../hooks/useLayout";
import { useEntitlement, useHasLimits } from "../../hooks/usePremium";
import { maxFontScales } from "../../theme";
import { Button } from "../common/Button";
import { InfoCard } from "../common/InfoCard";
import { Notice } from "../common/Notice";
import { ListSkeleton } from "../common/ListSkeleton";
import { ScreenFooter } from "../common/Screen";
import { Text } from "../common/Text";
import { LimitNotice } from "./LimitNotice";
import { OutcomeNotice } from "./OutcomeNotice";
import { PaywallBody } from "./PaywallBody";
import { getPlanLabels } from "./planLabels";
import { PlanList } from "./PlanList";

function ExpiryNotice({ expiresAt }) {
  const { locale } = useApp().services;
  // A refunded lifetime plan has no expiresAt.
  const endDate = expiresAt ? ` on ${formatLongDate(expiresAt, locale)}` : "";
  return (
    <Notice
      icon="clock"
      message={`Your Premium ended${endDate}. Everything you made is still here.`}
    />
  );
}

function PlanChoices({ paywall }) {
  const isOnline = useAppStore("network", (state) => state.isOnline);

  if (paywall.plansErrorCode) {
    return (
      <InfoCard
        tone="warning"
        icon={isOnline ? "clock" : "wifi-off"}
        title={isOnline ? "The store didn’t answer" : "You’re offline"}
        message="Prices come from your phone’s app store. Check your connection and try again."
      />
    );
  }
  if (!paywall.plans) return <ListSkeleton label="Loading plans" />;
  return (
    <PlanList
      plans={paywall.plans}
      selectedPlan={paywall.selectedPlan}
      isLocked={Boolean(paywall.pendingAction)}
      onSelect={paywall.selectPlan}
    />
  );
}

function PrimaryAction({ paywall }) {
  const { selectedPlan, pendingAction } = paywall;
  if (paywall.plansErrorCode)
    return <Button label="Try again" onPress={paywall.reloadPlans} />;
  if (!selectedPlan) return <Button label="Loading prices…" isDisabled />;

  const { action, terms } = getPlanLabels(selectedPlan);
  const isPurchasing = pendingAction === "purchase";
  return (
    <>
      <Text
        variant="caption"
        maxFontSizeMultiplier={maxFontScales.control}
        color="secondaryText"
        isCentered
      >
        {terms}
      </Text>
      <Button
        label={isPurchasing ? "Waiting for the store…" : action}
        isLoading={isPurchasing}
        isDisabled={pendingAction === "restore"}
        onPress={paywall.startPurchase}
      />
    </>
  );
}

/** The Paywall of a user without Premium. `paywall` is the result of `usePaywall`. */
export function PremiumOffer({ paywall, feature }) {
  const { status, expiresAt } = useEntitlement();
  const isLimited = useHasLimits();
  const { isCompact } = useLayout();
  const limitNotice =
    isLimited && feature ? <LimitNotice feature={feature} /> : null;
  // With large text, a footer with both buttons would leave no room for the plans.
  const restoreButton = (
    <Button
      variant="plain"
      label="Restore purchases"
      isLoading={paywall.pendingAction === "restore"}
      isDisabled={paywall.pendingAction === "purchase"}
      onPress={paywall.startRestore}
    />
  );

  return (
    <>
      <PaywallBody
        notice={
          status === "expired" ? (
            <ExpiryNotice expiresAt={expiresAt} />
          ) : (
            limitNotice
          )
        }
      >
        <PlanChoices paywall={paywall} />
        <Text variant="caption" color="secondaryText" isCentered>
          {isLimited
            ? "Sorting and the weekly system stay free."
            : "For now, the free plan has no limits either."}
        </Text>
        {isCompact && restoreButton}
      </PaywallBody>
      <ScreenFooter hasDivider={isCompact}>
        <OutcomeNotice outcome={paywall.outcome} />
        <PrimaryAction paywall={paywall} />
        {!isCompact && restoreButton}
      </ScreenFooter>
    </>
  );
}
