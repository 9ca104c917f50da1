import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { IconBadge } from "./IconBadge";
import { Logo } from "./Logo";
import { Text } from "./Text";
import { useStyles } from "./EmptyState.styles";

/** Says why there is nothing to show. The art is `icon`, or the logo; `children` are the next actions. */
export function EmptyState({ icon, tone, zone, title, message, children }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {icon ? (
        <IconBadge icon={icon} tone={tone} zone={zone} size={64} />
      ) : (
        <Logo size={isCompact ? 56 : 100} />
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
