import { formatCount } from "./text";

const FAILURE_LABELS = {
  server: "Can’t reach the server",
  device: "Couldn’t finish syncing",
};

/** Returns the `{ icon, tone, label }` that describes the sync store's state while sync is enabled. */
export function describeSyncStatus(
  { isSyncing, failure, waitingCount, refusedCount },
  isOnline,
) {
  const waitingLabel = `${formatCount(waitingCount, "change")} waiting`;
  const appendWaitingCount = (label) =>
    waitingCount > 0 ? `${label}, ${waitingLabel}` : label;

  if (!isOnline)
    return {
      icon: "wifi-off",
      tone: "warning",
      label: appendWaitingCount("Offline"),
    };
  if (isSyncing)
    return { icon: "refresh-cw", tone: "success", label: "Syncing…" };
  if (failure)
    return {
      icon: "cloud-off",
      tone: "warning",
      label: appendWaitingCount(FAILURE_LABELS[failure]),
    };
  if (refusedCount > 0)
    return {
      icon: "alert-circle",
      tone: "danger",
      label: `${formatCount(refusedCount, "change")} refused`,
    };
  if (waitingCount > 0)
    return { icon: "upload-cloud", tone: "success", label: waitingLabel };
  return { icon: "refresh-cw", tone: "success", label: "Up to date" };
}

export function describeRefusal({ refusedCount, refusedTaskTitle }) {
  const subject = refusedTaskTitle
    ? [
        `“${refusedTaskTitle}”`,
        refusedCount > 1 && formatCount(refusedCount - 1, "other change"),
      ]
        .filter(Boolean)
        .join(" and ")
    : formatCount(refusedCount, "change");
  return `The server didn’t accept ${subject}. Nothing is lost on this phone, and everything else still syncs. Tap Sync now to try again.`;
}
