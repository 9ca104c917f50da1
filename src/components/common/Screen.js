import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "./Screen.styles";

/** The frame of every screen. It stays inside the safe area and above the keyboard. */
export function Screen({
  isFullWidth = false,
  avoidsKeyboard = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View
        style={[
          styles.column,
          !isFullWidth && styles.narrowColumn,
          safeAreaStyle,
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen, with the page gutter. */
export function ScreenBody({ style, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.body, style]}
      {...props}
    />
  );
}

export function ScreenFooter({ hasDivider = true, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.footer, hasDivider && styles.divider]}>
      {children}
    </View>
  );
}
