import { View } from "react-native";
import { formatMinutes } from "../../domain/dateFormats";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { getNextStep, isFlagged } from "../../domain/tasks";
import { preventLineBreaks } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { Chip, ChipRow, TagChip } from "../common/Chip";
import { Text } from "../common/Text";
import { DeadlineChip } from "./DeadlineChip";
import { useStyles } from "./TaskSummary.styles";

function TaskDeadlineChip({ task, isFrozen }) {
  const { locale } = useApp().services;
  if (task.isDone || isFrozen)
    return (
      <Chip
        icon="calendar"
        label={formatAbsoluteDeadline(task.deadline, locale)}
      />
    );
  return <DeadlineChip deadline={task.deadline} />;
}

/**
 * A task's title, next step and chips, which start with the keyed elements `leadingChips`.
 * With `isFrozen`, for a task of a snapshot, the deadline is not relative to today.
 */
export function TaskSummary({
  task,
  tags,
  isFrozen = false,
  leadingChips = [],
}) {
  const styles = useStyles();
  const nextStep = task.isDone ? undefined : getNextStep(task);
  const chips = [
    ...leadingChips,
    task.isWin && <Chip key="win" icon="award" label="Win" tone="success" />,
    task.unsorted && !task.isDone && (
      <Chip key="unsorted" icon="shuffle" label="Unsorted" tone="warning" />
    ),
    isFlagged(task) && (
      <Chip
        key="flag"
        icon="rotate-cw"
        label={`Rolled over ${task.rolloverCount}×`}
        tone="highlight"
      />
    ),
    task.deadline && (
      <TaskDeadlineChip key="deadline" task={task} isFrozen={isFrozen} />
    ),
    task.recurrenceRule && (
      <Chip
        key="repeat"
        icon="repeat"
        label={describeRecurrenceRule(task.recurrenceRule)}
      />
    ),
    task.delegatedTo && (
      <Chip key="delegate" icon="user" label={task.delegatedTo} />
    ),
    task.note && <Chip key="note" icon="bookmark" label="Note" />,
    ...tags.map((tag) => <TagChip key={tag.id} tag={tag} />),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <Text
        variant="bodyMedium"
        color={task.isDone ? "secondaryText" : "text"}
        isStruck={task.isDone}
        numberOfLines={3}
      >
        {task.title}
      </Text>
      {nextStep && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          Next: {nextStep.text}
          {nextStep.minutes
            ? ` ${preventLineBreaks(`· ${formatMinutes(nextStep.minutes)}`)}`
            : ""}
        </Text>
      )}
      {chips.length > 0 && <ChipRow>{chips}</ChipRow>}
    </View>
  );
}
