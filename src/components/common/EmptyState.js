import { View } from "react-native";
import { IconBadge } from "./IconBadge";
import { Logo } from "./Logo";
import { Text } from "./Text";
import { useStyles } from "./EmptyState.styles";

/** Says why there is nothing to show. The art is `icon`, or the logo; `children` are the next actions. */
export function EmptyState({ icon, tone, zone, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} tone={tone} zone={zone} size={64} />
      ) : (
        <Logo />
      )}
      <Text
        role="heading"
        variant={icon ? "heading" : "subtitle"}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
