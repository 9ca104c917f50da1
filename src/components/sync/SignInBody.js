import { View } from "react-native";
import { useScrollToFocusedInput } from "../../hooks/useScrollToFocusedInput";
import { Logo } from "../common/Logo";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { useStyles } from "./SignInBody.styles";

/** A heading above the fields in `children`, which stay in view when the keyboard opens. */
export function SignInBody({ title, message, children }) {
  const styles = useStyles();
  const scrollViewProps = useScrollToFocusedInput();
  return (
    <ScreenBody {...scrollViewProps}>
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
