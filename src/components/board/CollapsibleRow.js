import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { durations } from "../../theme";

/** The time in which a completed task's circle fills and its row then collapses. */
export const COMPLETION_DURATION_MS = 2 * durations.medium;

function CollapseAnimation({ children }) {
  const height = useSharedValue(0);
  const progress = useAnimatedNumber(1, 0);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));
  return (
    <Animated.View
      style={style}
      onLayout={(event) => height.set(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

/** Animates only the row that leaves; a layout transition would set up an animation for every row. */
export function CollapsibleRow({ isCompleting, children }) {
  const isCircleFilled = useDebouncedValue(isCompleting, durations.medium);
  return isCompleting && isCircleFilled ? (
    <CollapseAnimation>{children}</CollapseAnimation>
  ) : (
    children
  );
}
