export function ClosedWeekScreen() {
  return null;
}
