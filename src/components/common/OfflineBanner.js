import { useApp, useAppStore } from "../../hooks/useApp";
import { refreshNetworkState } from "../../store/networkStore";
import { showToast } from "../../store/toastStore";
import { Notice } from "./Notice";

export function OfflineBanner() {
  const app = useApp();
  const isOnline = useAppStore("network", (state) => state.isOnline);

  async function handleRetry() {
    if (!(await refreshNetworkState(app)))
      showToast(app, "Still offline. You can keep working.");
  }

  if (isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message="Offline. Saved on this phone."
      actionLabel="Retry"
      onPress={handleRetry}
    />
  );
}
