import { useEffect } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../theme";

/** Returns a shared value that starts at `value` and animates to each later one. */
export function useAnimatedNumber(value) {
  const sharedValue = useSharedValue(value);
  useEffect(() => {
    sharedValue.set(withTiming(value, { duration: durations.medium }));
  }, [sharedValue, value]);
  return sharedValue;
}
