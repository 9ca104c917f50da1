import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { describeDeferral, getReturnDate } from "../../domain/deferral";
import { findMatchExcerpts } from "../../domain/search/results";
import { formatWeekDates } from "../../domain/weeks/log";
import { useCalendar } from "../../hooks/useCalendar";
import { useTagsById } from "../../hooks/useTags";
import { Card } from "../common/Card";
import { Chip, ChipRow, ZoneChip } from "../common/Chip";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DeadlineChip } from "../task/DeadlineChip";
import { ProgressCircle } from "../task/ProgressCircle";
import { HighlightedText } from "./HighlightedText";
import { useStyles } from "./SearchResultCard.styles";

const FIELD_LABELS = {
  tag: "Tag",
  step: "Step",
  delegate: "With",
  note: "Note",
};

function openTask(navigation, task, location) {
  if (location === "archive")
    navigation.navigate("ClosedWeek", {
      weekId: task.archivedWeekId,
      taskId: task.id,
    });
  else if (location === "bin") navigation.navigate("Bin");
  else navigation.navigate("TaskDetail", { taskId: task.id });
}

function StatusChip({ task, location }) {
  const calendar = useCalendar();
  if (location === "archive")
    return (
      <Chip icon="book-open" label={formatWeekDates(task.week, calendar)} />
    );
  if (location === "later") {
    const returnDate = getReturnDate(task, calendar.weekStartsOn);
    return <Chip icon="moon" label={describeDeferral(returnDate, calendar)} />;
  }
  if (location === "bin") return <Chip icon="trash-2" label="Deleted" />;
  if (task.isDone) return <Chip icon="check" label="Done" />;
  return task.deadline && <DeadlineChip deadline={task.deadline} />;
}

/** A matching task with the excerpts that matched. It opens on the screen of its `location`. */
export const SearchResultCard = memo(function SearchResultCard({
  task,
  location,
  words,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const tagsById = useTagsById();
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        testID="search-result"
        onPress={() => openTask(navigation, task, location)}
        style={styles.row}
      >
        <ProgressCircle task={task} />
        <View style={styles.summary}>
          <HighlightedText
            variant="bodyMedium"
            text={task.title}
            words={words}
          />
          {findMatchExcerpts(task, words, tagsById).map(
            ({ field, text }, index) => (
              <View key={index} style={styles.excerpt}>
                <Text variant="captionStrong" color="secondaryText">
                  {FIELD_LABELS[field]}:{" "}
                </Text>
                <HighlightedText
                  variant="caption"
                  color="secondaryText"
                  text={text}
                  words={words}
                  style={styles.excerptText}
                />
              </View>
            ),
          )}
          <ChipRow>
            <ZoneChip zone={task.zone} />
            <StatusChip task={task} location={location} />
          </ChipRow>
        </View>
      </Touchable>
    </Card>
  );
});
