import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../theme";
import { ScreenFooter } from "../common/Screen";
import { useStyles } from "./KeyboardAwareBody.styles";

/** A screen's body and `footer`. The body scrolls the caret above the keyboard and the footer. */
export function KeyboardAwareBody({ scrollRef, footer, children }) {
  const styles = useStyles();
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
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </>
  );
}
