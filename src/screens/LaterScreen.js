export function LaterScreen() {
  return null;
}
