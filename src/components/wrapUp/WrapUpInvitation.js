import { useNavigation } from "@react-navigation/native";
import { getWeekRecency } from "../../domain/weeks/openWeek";
import { useCalendar } from "../../hooks/useCalendar";
import { Notice } from "../common/Notice";

const MESSAGES_BY_RECENCY = {
  previous: "A new week is here. Wrap up the last one when you’re ready.",
  older: "It’s been a while. Wrap up once and you’re up to date.",
};

/** Shown on the Board once the open week has ended. */
export function WrapUpInvitation() {
  const navigation = useNavigation();
  const { openWeek, today } = useCalendar();
  const message = MESSAGES_BY_RECENCY[getWeekRecency(openWeek, today)];

  if (!message) return null;
  return (
    <Notice
      icon="sunrise"
      message={message}
      onPress={() => navigation.navigate("WrapUp")}
    />
  );
}
