import { describeFailure } from "../components/backup/backupMessages";
import { RestoreSheet } from "../components/backup/RestoreSheet";
import { Button } from "../components/common/Button";
import { NavigationHeader } from "../components/common/Headers";
import { InfoCard } from "../components/common/InfoCard";
import { Notice } from "../components/common/Notice";
import { Screen, ScreenBody, ScreenFooter } from "../components/common/Screen";
import { Text } from "../components/common/Text";
import { useBackup } from "../hooks/useBackup";

function ResultNotice({ failure, restoration, onOpenBoard }) {
  if (failure)
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        message={describeFailure(failure)}
      />
    );
  if (!restoration.hasChanges)
    return (
      <Notice
        tone="success"
        icon="check"
        message="This phone already has everything in that backup."
      />
    );
  return (
    <Notice
      tone="success"
      icon="check"
      message="Backup restored."
      actionLabel="Open Board"
      onPress={onOpenBoard}
    />
  );
}

export function BackupScreen({ navigation }) {
  const { pendingAction, backup, failure, restoration, ...actions } =
    useBackup();
  const getButtonState = (action) => ({
    isLoading: pendingAction === action,
    isDisabled: Boolean(pendingAction) && pendingAction !== action,
  });

  return (
    <Screen>
      <NavigationHeader title="Back up and restore" />
      <ScreenBody>
        <Text role="heading" variant="subtitle">
          Keep a copy somewhere safe
        </Text>
        <InfoCard
          tone="success"
          icon="upload"
          title="Back up"
          message="One file with your tasks, plans, tags, Log, settings and text you haven’t sorted yet. Photos aren’t included."
        >
          <Button
            label="Save a backup"
            onPress={actions.startExport}
            {...getButtonState("export")}
          />
        </InfoCard>
        <InfoCard
          tone="highlight"
          icon="download"
          title="Restore"
          message="Brings back what this phone is missing and keeps your newer changes. You’ll see what the file holds first."
        >
          <Button
            variant="secondary"
            label="Choose a backup"
            onPress={actions.startPick}
            {...getButtonState("pick")}
          />
        </InfoCard>
        <Text variant="caption" color="secondaryText" isCentered>
          Keep it private: anyone with the file can read it.
        </Text>
      </ScreenBody>
      {(failure || restoration) && (
        <ScreenFooter hasDivider={false}>
          <ResultNotice
            failure={failure}
            restoration={restoration}
            onOpenBoard={() => navigation.popTo("Tabs", { screen: "Board" })}
          />
        </ScreenFooter>
      )}
      {backup && (
        <RestoreSheet
          backup={backup}
          isRestoring={pendingAction === "restore"}
          onRestore={actions.startRestore}
          onClose={actions.dismissBackup}
        />
      )}
    </Screen>
  );
}
