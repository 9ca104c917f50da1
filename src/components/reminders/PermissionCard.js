import { View } from "react-native";
import { useApp, useAppStore } from "../../hooks/useApp";
import { allowReminders } from "../../store/reminderStore";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconBadge } from "../common/IconBadge";
import { Text } from "../common/Text";
import { useStyles } from "./PermissionCard.styles";

const CONTENT_BY_PERMISSION = {
  requestable: {
    icon: "bell",
    title: "Reminders need your OK",
    message: "They’re set on this phone only. Nothing is sent anywhere.",
    actionLabel: "Allow notifications",
    runAction: (app) => allowReminders(app),
  },
  blocked: {
    icon: "bell-off",
    title: "Notifications are turned off",
    message:
      "Allow them for Quadrille in your phone’s settings to get reminders.",
    actionLabel: "Open phone settings",
    runAction: (app) => app.services.openSystemSettings(),
  },
};

/** Says how to grant the notification permission while it is missing. */
export function PermissionCard() {
  const styles = useStyles();
  const app = useApp();
  const permission = useAppStore("reminders", (state) => state.permission);
  const content = CONTENT_BY_PERMISSION[permission];

  if (!content) return null;
  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge icon={content.icon} tone="warning" />
        <View style={styles.texts}>
          <Text variant="bodyMedium">{content.title}</Text>
          <Text variant="caption" color="secondaryText">
            {content.message}
          </Text>
        </View>
      </View>
      <Button
        label={content.actionLabel}
        onPress={() => content.runAction(app)}
      />
    </Card>
  );
}
