export function DeferSheet() {
  return null;
}
