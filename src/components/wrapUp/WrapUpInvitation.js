export function WrapUpInvitation() {
  return null;
}
