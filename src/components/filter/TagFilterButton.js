export function TagFilterButton() {
  return null;
}
