export function DeveloperMenu() {
  return null;
}
