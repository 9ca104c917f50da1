import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

/** Returns `value`. While the screen is covered, a new value arrives in a background render. */
export function useScreenValue(value) {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
