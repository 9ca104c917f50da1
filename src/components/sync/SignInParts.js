import { useRef } from "react";
import { View } from "react-native";
import { Logo } from "../common/Logo";
import { Notice } from "../common/Notice";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { useStyles } from "./SignInParts.styles";

/** A heading above the fields in `children`, which stay in view when the keyboard opens. */
export function SignInBody({ title, message, children }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const scrollToFields = () =>
    scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScreenBody
      ref={scrollRef}
      onLayout={scrollToFields}
      onContentSizeChange={scrollToFields}
    >
      <View style={styles.heading}>
        <Logo size={64} />
        <Text role="heading" variant="subtitle" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </ScreenBody>
  );
}

export function SignInError({ error }) {
  if (!error) return null;
  const isOffline = error.code === "offline";
  return (
    <Notice
      icon={isOffline ? "wifi-off" : "alert-circle"}
      tone={isOffline ? "warning" : "danger"}
      message={error.message}
    />
  );
}
