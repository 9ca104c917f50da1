import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useApp, useAppStore } from "../../hooks/useApp";
import { hideToast } from "../../store/toastStore";
import { durations } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./Toast.styles";

const TOAST_DURATION_MS = 5000;

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const app = useApp();
  const toast = useAppStore("toast", (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => hideToast(app), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [app, toast]);

  function handleActionPress() {
    hideToast(app);
    toast.action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { marginBottom: insets.bottom }]}
    >
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInDown.duration(durations.short)}
          exiting={FadeOut.duration(durations.short)}
          style={styles.toast}
        >
          <Text variant="callout" color="onPrimary" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              label={toast.action.label}
              onPress={handleActionPress}
              style={styles.action}
            >
              <Text variant="button" color="onPrimary">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}
