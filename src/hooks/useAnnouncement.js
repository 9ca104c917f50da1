import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak each new non-empty `message`. iOS ignores `aria-live` and the alert role. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
