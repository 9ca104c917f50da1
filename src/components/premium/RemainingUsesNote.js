export function RemainingUsesNote() {
  return null;
}
