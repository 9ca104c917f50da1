import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { Text } from "../common/Text";
import { useStyles } from "./WrapUpHeading.styles";

/** The week's `dates`, `title` and `message`, centered under the illustration `children`. */
export function WrapUpHeading({ dates, title, message, children }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={styles.heading}>
      {children && <View style={styles.illustration}>{children}</View>}
      <Text variant="label" color="secondaryText" isCentered>
        {dates}
      </Text>
      <Text
        role="heading"
        variant={isCompact ? "subtitle" : "title"}
        isCentered
      >
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
