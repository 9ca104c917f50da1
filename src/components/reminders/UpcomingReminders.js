import { useNavigation } from "@react-navigation/native";
import { formatDeadline, toTimedDeadline } from "../../domain/deadlines";
import { MAX_SCHEDULED_REMINDERS } from "../../domain/reminders";
import { useAppStore } from "../../hooks/useApp";
import { useCalendar } from "../../hooks/useCalendar";
import { SectionLabel } from "../common/Headers";
import { Row, RowGroup } from "../common/Row";
import { Text } from "../common/Text";

const MAX_LISTED_REMINDERS = 5;

export function UpcomingReminders() {
  const navigation = useNavigation();
  const { today, locale } = useCalendar();
  const now = useAppStore("clock", (state) => state.now);
  const reminders = useAppStore("reminders", (state) => state.reminders);
  const upcomingReminders = reminders.filter(({ at }) => at > now);
  const unlistedCount = upcomingReminders.length - MAX_LISTED_REMINDERS;

  return (
    <>
      <SectionLabel>Coming up</SectionLabel>
      <RowGroup>
        {upcomingReminders.length === 0 && (
          <Row
            label="Nothing yet"
            description="Give a task a deadline to get a reminder."
          />
        )}
        {upcomingReminders
          .slice(0, MAX_LISTED_REMINDERS)
          .map(({ taskId, at, title }) => (
            <Row
              key={taskId}
              label={title}
              description={formatDeadline(toTimedDeadline(at), today, locale)}
              onPress={() => navigation.navigate("TaskDetail", { taskId })}
            />
          ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          And {unlistedCount} more.
          {reminders.length === MAX_SCHEDULED_REMINDERS &&
            ` The next ${MAX_SCHEDULED_REMINDERS} are set; later ones are added whenever you open Quadrille.`}
        </Text>
      )}
    </>
  );
}
