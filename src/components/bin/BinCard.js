import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getRemainingBinDays } from "../../domain/bin";
import { formatCount } from "../../domain/text";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useTaskTags } from "../../hooks/useTags";
import { restoreTask } from "../../store/binActions";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { Chip, ChipRow, TagChip, ZoneChip } from "../common/Chip";
import { PillButton } from "../common/PillButton";
import { SwipeableRow } from "../common/SwipeableRow";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./BinCard.styles";

function RemainingDaysChip({ deletedAt }) {
  const dayCount = useAppStore("clock", (state) =>
    getRemainingBinDays(deletedAt, state.now),
  );
  return (
    <Chip
      icon="clock"
      label={
        dayCount === 0 ? "Goes today" : `${formatCount(dayCount, "day")} left`
      }
      tone={dayCount <= 1 ? "highlight" : "plain"}
    />
  );
}

export const BinCard = memo(function BinCard({ task, onPurge }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const tags = useTaskTags(task);
  return (
    <SwipeableRow
      isCard
      actionLabel="Delete now"
      onAction={() => onPurge(task)}
    >
      <Card testID="bin-card" isPadded={false} style={styles.card}>
        <Touchable
          onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
          style={styles.summary}
        >
          <Text variant="bodyMedium" numberOfLines={3}>
            {task.title}
          </Text>
          <ChipRow>
            <RemainingDaysChip deletedAt={task.deletedAt} />
            {task.isDone && <Chip icon="check" label="Done" />}
            {task.steps.length > 0 && (
              <Chip
                icon="list"
                label={formatCount(task.steps.length, "step")}
              />
            )}
            <ZoneChip zone={task.zone} />
            {tags.map((tag) => (
              <TagChip key={tag.id} tag={tag} />
            ))}
          </ChipRow>
        </Touchable>
        <ButtonRow>
          <PillButton
            icon="rotate-ccw"
            label="Restore"
            aria-label={`Restore ${task.title}`}
            onPress={() => restoreTask(app, task)}
          />
          <PillButton
            icon="trash-2"
            label="Delete now"
            aria-label={`Delete now: ${task.title}`}
            onPress={() => onPurge(task)}
          />
        </ButtonRow>
      </Card>
    </SwipeableRow>
  );
});
