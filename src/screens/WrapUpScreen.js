export function WrapUpScreen() {
  return null;
}
