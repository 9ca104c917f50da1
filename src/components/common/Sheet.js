import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard, Pressable } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useApp } from "../../hooks/useApp";
import { hideToast } from "../../store/toastStore";
import { durations, spacing } from "../../theme";
import { SHEET_HOST_NAME, useSheetRegistration } from "./SheetHost";
import { SheetPanel } from "./SheetPanel";
import { useStyles } from "./Sheet.styles";

function SheetOverlay({ onClose, ...panelProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const app = useApp();
  // The portal host renders its sheets as an array.
  const sheetId = useId();
  const handleBackButton = useEffectEvent(() => onClose());

  useSheetRegistration();
  useEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's controls.
    hideToast(app);
    return app.services.lifecycle.addBackButtonHandler(() =>
      handleBackButton(),
    );
  }, [app]);

  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <Animated.View
        key={sheetId}
        entering={FadeIn.duration(durations.short)}
        exiting={FadeOut.duration(durations.short)}
        style={styles.scrim}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
          />
          <SheetPanel onClose={onClose} {...panelProps} />
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

/**
 * A bottom sheet, open while it is mounted and its screen is focused. Its content renders in
 * SheetHost, so it does not see the screen's route or a context that the screen provides.
 */
export function Sheet(props) {
  return useIsFocused() ? <SheetOverlay {...props} /> : null;
}
