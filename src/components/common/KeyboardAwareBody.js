import { useState } from "react";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme";
import { ScreenFooter } from "./Screen";
import { useStyles } from "./KeyboardAwareBody.styles";

/**
 * A body that scrolls the caret above the keyboard, and a `footer` that moves with the keyboard.
 * Its Screen must set `avoidsKeyboard={false}`, or both would reserve the keyboard's height.
 */
export function KeyboardAwareBody({ scrollRef, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        // A row inserted above the focused input moves it without a keyboard event.
        onContentSizeChange={() =>
          scrollRef.current?.assureFocusedInputVisible()
        }
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={styles.footer}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
