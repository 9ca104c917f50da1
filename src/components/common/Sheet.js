import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useApp } from "../../hooks/useApp";
import { durations, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { SHEET_HOST_NAME, useSheetRegistration } from "./SheetHost";
import { Text } from "./Text";
import { useStyles } from "./Sheet.styles";

const ENTRY_OFFSET = 160;
const MIN_DISMISS_DISTANCE = 80;

function SheetPanel({ title, description, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.medium }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > MIN_DISMISS_DISTANCE) scheduleOnRN(onClose);
      // A sheet with an invalid field stays open.
      offset.set(withTiming(0, { duration: durations.medium }));
    });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              label="Close"
              icon="x"
              variant="plain"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {Boolean(description) && (
          <Text color="secondaryText">{description}</Text>
        )}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

function SheetOverlay({ onClose, ...panelProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useApp().services;
  // The portal host renders its sheets as an array.
  const sheetId = useId();
  const handleBackButton = useEffectEvent(() => onClose());

  useSheetRegistration();
  useEffect(() => {
    Keyboard.dismiss();
    return lifecycle.addBackButtonHandler(() => handleBackButton());
  }, [lifecycle]);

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
