import { useEffect } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../theme";

/** Returns a shared value that starts at `initialValue` and animates to each `value`. */
export function useAnimatedNumber(value, initialValue = value) {
  const sharedValue = useSharedValue(initialValue);
  useEffect(() => {
    sharedValue.set(withTiming(value, { duration: durations.medium }));
  }, [sharedValue, value]);
  return sharedValue;
}
