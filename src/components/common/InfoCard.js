import { View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { Card } from "../common/Card";
import { IconBadge } from "../common/IconBadge";
import { Text } from "../common/Text";
import { useStyles } from "./InfoCard.styles";

/** An icon beside a title and a message. `children` are the actions below them. */
export function InfoCard({ icon, tone, title, message, children }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.labels}>
          <Text role="heading" variant="bodyMedium">
            {title}
          </Text>
          <Text variant="callout" color="secondaryText">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
