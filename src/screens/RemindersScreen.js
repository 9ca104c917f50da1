import { NavigationHeader, SectionLabel } from "../components/common/Headers";
import { IconBadge } from "../components/common/IconBadge";
import { Notice } from "../components/common/Notice";
import { Row, RowGroup } from "../components/common/Row";
import { Screen, ScreenBody } from "../components/common/Screen";
import { SwitchRow } from "../components/common/SelectionControls";
import { PermissionCard } from "../components/reminders/PermissionCard";
import { UpcomingReminders } from "../components/reminders/UpcomingReminders";
import { formatTime } from "../domain/dateFormats";
import { getMorningTime } from "../domain/reminders";
import { useApp, useAppStore } from "../hooks/useApp";
import { useCalendar } from "../hooks/useCalendar";
import { retryReminders, setRemindersEnabled } from "../store/reminderStore";

export function RemindersScreen() {
  const app = useApp();
  const { today, locale } = useCalendar();
  const isEnabled = useAppStore(
    "preferences",
    (state) => state.remindersEnabled,
  );
  const isGranted = useAppStore(
    "reminders",
    (state) => state.permission === "granted",
  );
  const hasFailed = useAppStore("reminders", (state) => state.hasFailed);
  const isActive = isEnabled && isGranted && !hasFailed;

  return (
    <Screen>
      <NavigationHeader title="Reminders" />
      <ScreenBody>
        <RowGroup>
          <SwitchRow
            leading={
              <IconBadge
                icon={isEnabled ? "bell" : "bell-off"}
                tone={isActive ? "success" : undefined}
              />
            }
            label="Remind me"
            description="Before deadlines"
            isChecked={isEnabled}
            onChange={(isChecked) => setRemindersEnabled(app, isChecked)}
          />
        </RowGroup>
        {isEnabled && <PermissionCard />}
        {hasFailed && (
          <Notice
            tone="danger"
            icon="alert-circle"
            message="Your phone couldn’t update the reminders."
            actionLabel="Try again"
            onPress={() => retryReminders(app)}
          />
        )}
        <SectionLabel>When they arrive</SectionLabel>
        <RowGroup>
          <Row
            icon="clock"
            label="An hour before"
            description="For a deadline with a time"
          />
          <Row
            icon="sunrise"
            label={`At ${formatTime(getMorningTime(today), locale)} on the day`}
            description="For a deadline with only a date"
          />
        </RowGroup>
        {isActive && <UpcomingReminders />}
      </ScreenBody>
    </Screen>
  );
}
