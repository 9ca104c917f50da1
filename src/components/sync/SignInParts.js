import { View } from "react-native";
import { IconBadge } from "../common/IconBadge";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { useStyles } from "./SignInParts.styles";

export function SignInHeading({ icon, title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} tone="success" size={56} />
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText">{children}</Text>
    </View>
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
