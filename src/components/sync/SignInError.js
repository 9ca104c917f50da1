import { Notice } from "../common/Notice";

export function SignInError({ error }) {
  if (!error) return null;
  const isOffline = error.code === "offline";
  return (
    <Notice
      icon={isOffline ? "wifi-off" : "alert-circle"}
      tone={isOffline ? "warning" : "danger"}
      message={error.message}
    />
  );
}
