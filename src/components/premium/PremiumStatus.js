import { useNavigation } from "@react-navigation/native";
import { PLAN_NAMES } from "../../domain/billing";
import { formatLongDate } from "../../domain/instantFormats";
import { useApp } from "../../hooks/useApp";
import { useEntitlement, useHasLimits } from "../../hooks/usePremium";
import { Button } from "../common/Button";
import { InfoCard } from "../common/InfoCard";
import { ScreenFooter } from "../common/Screen";
import { LimitNotice } from "./LimitNotice";
import { PaywallBody } from "./PaywallBody";

// The states of the Paywall in which there is nothing to purchase.

const OUTCOME_TITLES = {
  purchased: "Welcome to Premium",
  restored: "Premium is back",
};

function StatusPage({ title, children }) {
  const navigation = useNavigation();
  return (
    <>
      <PaywallBody title={title} isCentered>
        {children}
      </PaywallBody>
      <ScreenFooter hasDivider={false}>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

export function ActivePremium({ outcome }) {
  const { locale } = useApp().services;
  const { plan, expiresAt } = useEntitlement();
  return (
    <StatusPage title={OUTCOME_TITLES[outcome] ?? "You have Premium"}>
      <InfoCard
        tone="success"
        icon="check"
        title={`${PLAN_NAMES[plan]} plan`}
        message={
          expiresAt
            ? `Active until ${formatLongDate(expiresAt, locale)}, and renews unless you cancel it in your app store’s subscriptions.`
            : "Yours for good. Thank you for supporting Quadrille."
        }
      />
    </StatusPage>
  );
}

export function PremiumNotOnSale({ feature }) {
  const isLimited = useHasLimits();
  return (
    <StatusPage>
      {isLimited && <LimitNotice feature={feature} />}
      <InfoCard
        tone="highlight"
        icon="gift"
        title="Not on sale yet"
        message={
          isLimited
            ? "This version of Quadrille can’t make purchases. Check your app store for an update."
            : "Until it is, all of this is free, with no limits. Sorting and the weekly system will always be free."
        }
      />
    </StatusPage>
  );
}
