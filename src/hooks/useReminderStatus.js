import { useAppStore } from "./useApp";

function isPermissionDenied({ permission, hasRequestedPermission }) {
  return (
    permission === "blocked" ||
    (permission === "requestable" && hasRequestedPermission)
  );
}

/** Returns "on", "off" or "denied". */
export function useReminderStatus() {
  const isEnabled = useAppStore(
    "preferences",
    (state) => state.remindersEnabled,
  );
  const isDenied = useAppStore("reminders", isPermissionDenied);
  if (!isEnabled) return "off";
  return isDenied ? "denied" : "on";
}
