export function TaskSuggestions() {
  return null;
}
