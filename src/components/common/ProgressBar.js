import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useStyles } from "./ProgressBar.styles";

/** A decorative bar filled to `progress`, from 0 to 1. The text beside it gives the number. */
export function ProgressBar({ progress, color }) {
  const styles = useStyles();
  const animatedProgress = useAnimatedNumber(progress);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(animatedProgress.get() - 1) * 100}%` }],
  }));
  return (
    <View style={styles.bar}>
      <View style={[styles.layer, styles.track, { backgroundColor: color }]} />
      <Animated.View
        style={[styles.layer, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}
