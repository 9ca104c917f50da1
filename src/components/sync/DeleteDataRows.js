export function DeleteDataRows() {
  return null;
}
