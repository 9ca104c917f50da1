export function LaterRow() {
  return null;
}
