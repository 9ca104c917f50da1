import { AccessibilityInfo } from "react-native";

export const screenReader = {
  checkIsEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  /** `view` is the instance in a native component's ref. */
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
};
