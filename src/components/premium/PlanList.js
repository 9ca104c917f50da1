import { View } from "react-native";
import { PLAN_NAMES, isSoldOut } from "../../domain/billing";
import { RadioMark } from "../common/SelectionMarks";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { getPlanLabels } from "./planLabels";
import { useStyles } from "./PlanList.styles";

function PlanOption({ plan, isSelected, onPress }) {
  const styles = useStyles();
  const name = PLAN_NAMES[plan.id];
  const { summary } = getPlanLabels(plan);
  const price = isSoldOut(plan) ? "Sold out" : plan.price;
  const color = isSoldOut(plan) ? "secondaryText" : "text";
  return (
    <Touchable
      role="radio"
      label={`${name}, ${price}, ${summary}`}
      aria-checked={isSelected}
      // Unlike isDisabled, this keeps the text at full contrast.
      disabled={isSoldOut(plan)}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RadioMark isChecked={isSelected} />
      <View style={styles.labels}>
        <Text variant="bodyMedium" color={color}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {summary}
        </Text>
      </View>
      <Text variant="bodyMedium" color={color}>
        {price}
      </Text>
    </Touchable>
  );
}

/** The selection cannot change while `isLocked`. */
export function PlanList({ plans, selectedPlan, isLocked, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onPress={isLocked ? undefined : () => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
