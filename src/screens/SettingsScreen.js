import { SectionLabel, TitleHeader } from "../components/common/Headers";
import { Row, RowGroup } from "../components/common/Row";
import { Screen, ScreenBody } from "../components/common/Screen";
import { SwitchRow } from "../components/common/SelectionControls";
import { Text } from "../components/common/Text";
import { AppearanceRow } from "../components/settings/AppearanceRow";
import { PremiumRow } from "../components/settings/PremiumRow";
import { WeekStartRow } from "../components/settings/WeekStartRow";
import { DeleteDataRows } from "../components/sync/DeleteDataRows";
import { SyncCard } from "../components/sync/SyncCard";
import { selectActiveTags } from "../domain/tags";
import { useApp, useAppStore } from "../hooks/useApp";
import { useReminderStatus } from "../hooks/useReminderStatus";
import { useTags } from "../hooks/useTags";
import { useUnarchivedTasks } from "../hooks/useTasks";
import { updatePreferences } from "../store/preferencesStore";

const REMINDER_LABELS = { on: "On", off: "Off", denied: "Not allowed" };

const formatRowCount = (count) => (count > 0 ? count.toLocaleString() : null);

export function SettingsScreen({ navigation }) {
  const app = useApp();
  const tagCount = selectActiveTags(useTags()).length;
  const binCount = useUnarchivedTasks().filter((task) => task.deletedAt).length;
  const reminderStatus = useReminderStatus();
  const alwaysSortOnDevice = useAppStore(
    "preferences",
    (state) => state.alwaysSortOnDevice,
  );

  return (
    <Screen>
      <TitleHeader overline="Quadrille" title="Settings" />
      <ScreenBody>
        <SyncCard />

        <SectionLabel>Planning</SectionLabel>
        <RowGroup>
          <Row
            icon="tag"
            label="Tags"
            value={formatRowCount(tagCount)}
            onPress={() => navigation.navigate("Tags")}
          />
          <Row
            icon="bell"
            label="Reminders"
            value={REMINDER_LABELS[reminderStatus]}
            onPress={() => navigation.navigate("Reminders")}
          />
          <WeekStartRow />
          <PremiumRow />
        </RowGroup>

        <SectionLabel>This phone</SectionLabel>
        <RowGroup>
          <AppearanceRow />
          <SwitchRow
            icon="smartphone"
            label="Always sort on this phone"
            description="Your text isn’t sent for sorting"
            isChecked={alwaysSortOnDevice}
            onChange={(isChecked) =>
              updatePreferences(app, { alwaysSortOnDevice: isChecked })
            }
          />
        </RowGroup>

        <SectionLabel>Your data</SectionLabel>
        <RowGroup>
          <Row
            icon="trash-2"
            label="Bin"
            value={formatRowCount(binCount)}
            onPress={() => navigation.navigate("Bin")}
          />
          <Row
            icon="download"
            label="Back up and restore"
            onPress={() => navigation.navigate("Backup")}
          />
          <Row
            icon="shield"
            label="Privacy"
            onPress={() => navigation.navigate("Privacy")}
          />
        </RowGroup>
        <DeleteDataRows />

        <Text variant="caption" color="secondaryText" isCentered>
          {`Version ${app.services.appVersion}`}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
