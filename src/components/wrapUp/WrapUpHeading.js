import { View } from "react-native";
import { Text } from "../common/Text";
import { useStyles } from "./WrapUpHeading.styles";

/** The week's `dates`, `title` and `message`, centered under the picture `children`. */
export function WrapUpHeading({ dates, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {children}
      <Text
        variant="label"
        color="secondaryText"
        isCentered
        style={styles.dates}
      >
        {dates}
      </Text>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
