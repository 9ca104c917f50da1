import { useNavigation } from "@react-navigation/native";
import { PLAN_NAMES } from "../../domain/billing";
import { FEATURE_NOUNS } from "../../domain/premium";
import { formatCount } from "../../domain/text";
import {
  useEntitlement,
  useHasLimits,
  useRemainingUses,
} from "../../hooks/usePremium";
import { Row } from "../common/Row";

const INACTIVE_LABELS = { free: "Free plan", expired: "Expired" };

export function PremiumRow() {
  const navigation = useNavigation();
  const { status, plan } = useEntitlement();
  const isLimited = useHasLimits();
  const scans = formatCount(useRemainingUses("scan"), FEATURE_NOUNS.scan);
  const aiPlans = formatCount(useRemainingUses("aiPlan"), FEATURE_NOUNS.aiPlan);

  return (
    <Row
      icon="star"
      label="Premium"
      value={status === "active" ? PLAN_NAMES[plan] : INACTIVE_LABELS[status]}
      description={isLimited && `${scans} and ${aiPlans} left`}
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
