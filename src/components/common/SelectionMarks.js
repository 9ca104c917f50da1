import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { Icon } from "./Icon";
import { useStyles } from "./SelectionMarks.styles";

// The visible parts of a checkbox, radio button and switch. The enclosing control has the role and state.

const SWITCH_TRAVEL = 20;

export function CheckboxMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles.checkbox, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  );
}

export function RadioMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <View style={styles.radioDot} />}
    </View>
  );
}

export function SwitchMark({ isChecked }) {
  const styles = useStyles();
  const offset = useAnimatedNumber(isChecked ? SWITCH_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <View style={[styles.track, isChecked && styles.checked]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}
