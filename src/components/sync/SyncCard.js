export function SyncCard() {
  return null;
}
