import { useApp, useAppStore } from "../../hooks/useApp";
import { allowReminders } from "../../store/reminderStore";
import { Button } from "../common/Button";
import { InfoCard } from "../common/InfoCard";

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
  const app = useApp();
  const permission = useAppStore("reminders", (state) => state.permission);
  const content = CONTENT_BY_PERMISSION[permission];

  if (!content) return null;
  return (
    <InfoCard
      tone="warning"
      icon={content.icon}
      title={content.title}
      message={content.message}
    >
      <Button
        label={content.actionLabel}
        onPress={() => content.runAction(app)}
      />
    </InfoCard>
  );
}
