/** Returns "on", "off" or "denied". */
export function useReminderStatus() {
  return "off";
}
