import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { describeRefusal, describeSyncStatus } from "../../domain/syncStatus";
import { useApp, useAppStore } from "../../hooks/useApp";
import {
  isSignedIn,
  setSyncEnabled,
  signOut,
} from "../../store/accountActions";
import { syncNow } from "../../store/syncStore";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { IconBadge } from "../common/IconBadge";
import { Notice } from "../common/Notice";
import { PillButton } from "../common/PillButton";
import { SwitchRow } from "../common/SelectionControls";
import { useStyles } from "./SyncCard.styles";

const INACTIVE_STATUSES = {
  paused: { icon: "pause", label: "Paused" },
  signedOut: {
    icon: "cloud-off",
    label: "Signed out. Your tasks are still on this phone.",
  },
};
const DEFAULT_STATUS = {
  icon: "cloud",
  label: "Optional. Sign in to use Quadrille on more than one device.",
};

export function SyncCard() {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const syncState = useAppStore("sync", (state) => state);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const { account, isEnabled, refusedCount } = syncState;
  const status = isEnabled
    ? describeSyncStatus(syncState, isOnline)
    : (INACTIVE_STATUSES[account?.status] ?? DEFAULT_STATUS);

  function handleSwitchChange(isChecked) {
    if (isSignedIn(account)) setSyncEnabled(app, isChecked);
    else navigation.navigate("SignIn");
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <SwitchRow
        leading={<IconBadge icon={status.icon} tone={status.tone} />}
        label={isEnabled ? "Sync is on" : "Sync is off"}
        description={
          isSignedIn(account)
            ? `${status.label} · ${account.email}`
            : status.label
        }
        isChecked={isEnabled}
        onChange={handleSwitchChange}
      />
      {isSignedIn(account) && (
        <View style={styles.actions}>
          {isEnabled && refusedCount > 0 && (
            <Notice
              icon="alert-circle"
              tone="danger"
              message={describeRefusal(syncState)}
            />
          )}
          <ButtonRow>
            <PillButton
              icon="refresh-cw"
              label="Sync now"
              isDisabled={!isEnabled || !isOnline}
              onPress={() => syncNow(app)}
            />
            <PillButton
              icon="log-out"
              label="Sign out"
              onPress={() => signOut(app)}
            />
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}
