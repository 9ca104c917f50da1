import { NavigationHeader } from "../components/common/Headers";
import { Screen } from "../components/common/Screen";
import { PremiumOffer } from "../components/premium/PremiumOffer";
import {
  ActivePremium,
  PremiumNotOnSale,
} from "../components/premium/PremiumStatus";
import { usePaywall } from "../hooks/usePaywall";
import { useEntitlement } from "../hooks/usePremium";

function PaywallContent({ feature }) {
  const { status } = useEntitlement();
  const paywall = usePaywall();

  if (status === "active") return <ActivePremium outcome={paywall.outcome} />;
  if (paywall.plansErrorCode === "not_connected")
    return <PremiumNotOnSale feature={feature} />;
  return <PremiumOffer paywall={paywall} feature={feature} />;
}

/** The optional `feature` param names the limit that the user reached: "scan", "aiPlan" or "archive". */
export function PaywallScreen({ route }) {
  return (
    <Screen>
      <NavigationHeader isModal />
      <PaywallContent feature={route.params?.feature} />
    </Screen>
  );
}
