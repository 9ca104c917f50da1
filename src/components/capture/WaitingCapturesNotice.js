import { useNavigation } from "@react-navigation/native";
import { useAppStore } from "../../hooks/useApp";
import { Notice } from "../common/Notice";

const STATUS_PHRASES = {
  review: "is ready to review",
  pending: "is waiting to be sorted",
  failed: "needs another try",
};

function describeCaptures(captures) {
  if (captures.length === 1)
    return `Your ${captures[0].kind === "photo" ? "page" : "list"} ${STATUS_PHRASES[captures[0].status]}`;
  const readyCount = captures.filter(
    (capture) => capture.status === "review",
  ).length;
  return `${captures.length} captures waiting${readyCount > 0 ? `, ${readyCount} ready to review` : ""}`;
}

/** One capture opens through `onOpenCapture`; several open their list. */
export function WaitingCapturesNotice({ onOpenCapture }) {
  const navigation = useNavigation();
  const captures = useAppStore("capture", (state) => state.captures);
  if (captures.length === 0) return null;

  const handlePress = () =>
    captures.length === 1
      ? onOpenCapture(captures[0].id)
      : navigation.navigate("Captures");
  return (
    <Notice
      icon="inbox"
      message={describeCaptures(captures)}
      onPress={handlePress}
    />
  );
}
