import { View } from "react-native";
import { ANALYTICS_RANGES } from "../../domain/weeks/analytics";
import { PillButton } from "../common/PillButton";
import { useStyles } from "./RangeSelector.styles";

/** `value` is the `weekCount` of one of ANALYTICS_RANGES. */
export function RangeSelector({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Range" style={styles.row}>
      {ANALYTICS_RANGES.map(({ label, weekCount }) => (
        <PillButton
          key={label}
          role="radio"
          label={label}
          aria-checked={weekCount === value}
          isSelected={weekCount === value}
          onPress={() => onChange(weekCount)}
          style={styles.option}
        />
      ))}
    </View>
  );
}
