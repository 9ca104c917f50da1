import { useEffect, useLayoutEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useApp } from "../../hooks/useApp";
import { useScrollToFocusedInput } from "../../hooks/useScrollToFocusedInput";
import { durations } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useStyles } from "./SheetPanel.styles";

const ENTRY_OFFSET = 160;
const MIN_DISMISS_DISTANCE = 80;

/** Takes the screen reader's focus once the sheet has opened. */
function SheetTitle({ children }) {
  const styles = useStyles();
  const { screenReader } = useApp().services;
  const titleRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useLayoutEffect(() => {
    const timeoutId = setTimeout(
      () => screenReader.focusView(titleRef.current),
      durations.medium,
    );
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return (
    <View ref={titleRef} accessible role="heading" style={styles.title}>
      <Text variant="heading" numberOfLines={isKeyboardVisible ? 1 : 3}>
        {children}
      </Text>
    </View>
  );
}

/** The visible part of a Sheet: a header that can be dragged down, scrolling content and `footer`. */
export function SheetPanel({ title, description, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewProps = useScrollToFocusedInput();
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
            <SheetTitle>{title}</SheetTitle>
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
        {...scrollViewProps}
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
