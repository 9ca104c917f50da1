export function RecurrenceRow() {
  return null;
}
