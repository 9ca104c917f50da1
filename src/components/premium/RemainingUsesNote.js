import { FEATURE_NOUNS, FREE_WEEKLY_USES } from "../../domain/premium";
import { useRemainingUses } from "../../hooks/usePremium";
import { maxFontScales } from "../../theme";
import { Text } from "../common/Text";

/** Says how many free uses of `feature` ("scan" or "aiPlan") are left, if it has a limit. */
export function RemainingUsesNote({ feature }) {
  const remainingCount = useRemainingUses(feature);
  if (remainingCount === Infinity) return null;

  const quantity =
    remainingCount === 0
      ? "No"
      : `${remainingCount} of ${FREE_WEEKLY_USES[feature]}`;
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={maxFontScales.control}
      color={remainingCount <= 1 ? "highlight" : "secondaryText"}
      isCentered
    >
      {`${quantity} free ${FEATURE_NOUNS[feature]}s left this week`}
    </Text>
  );
}
