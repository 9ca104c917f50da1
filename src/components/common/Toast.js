import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useApp, useAppStore } from "../../hooks/useApp";
import { hideToast } from "../../store/toastStore";
import { durations, maxFontScales } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useStyles } from "./Toast.styles";

const DURATION_MS = 5000;
// With a screen reader it takes many swipes to reach Undo.
const SCREEN_READER_DURATION_MS = 30_000;

/** It clears one row of controls at the bottom of the screen, or two with `isRaised`. */
export function Toast({ isRaised }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const app = useApp();
  const toast = useAppStore("toast", (state) => state.toast);
  const [durationMs, setDurationMs] = useState(DURATION_MS);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      toast.action
        ? `${toast.message}. ${toast.action.label} available.`
        : toast.message,
    );
    app.services.screenReader
      .checkIsEnabled()
      .then((isEnabled) =>
        setDurationMs(isEnabled ? SCREEN_READER_DURATION_MS : DURATION_MS),
      );
  }, [app, toast]);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => hideToast(app), durationMs);
    return () => clearTimeout(timeoutId);
  }, [app, toast, durationMs]);

  function handleActionPress() {
    hideToast(app);
    toast.action.onPress();
  }

  // An emptied container would collapse, and move the fading toast onto the controls below it.
  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        isRaised && styles.raisedContainer,
        { marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(durations.short)}
        exiting={FadeOut.duration(durations.short)}
        style={styles.toast}
      >
        <Text
          variant="callout"
          maxFontSizeMultiplier={maxFontScales.control}
          color="onPrimary"
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable
            label={toast.action.label}
            onPress={handleActionPress}
            style={styles.action}
          >
            <Text
              variant="button"
              maxFontSizeMultiplier={maxFontScales.control}
              color="onPrimary"
            >
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}
