import { View } from "react-native";
import { toDateString } from "../../domain/dates";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { getTaskTags } from "../../domain/tags";
import { formatCount } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { Chip, ChipRow, TagChip, ZoneChip } from "../common/Chip";
import { Row, RowGroup } from "../common/Row";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { StepRow } from "../plan/StepRow";
import { NoteCard } from "../task/ParkedNote";
import { ProgressCircle } from "../task/ProgressCircle";
import { getTitleVariant } from "../task/titleVariant";
import { useStyles } from "./ClosedTask.styles";

function ClosedTaskFields({ task }) {
  const { locale } = useApp().services;
  const formatDay = (time) =>
    formatAbsoluteDeadline(toDateString(time), locale);
  return (
    <RowGroup>
      {task.isDone ? (
        <Row
          icon="check-circle"
          label="Done"
          value={task.doneAt && formatDay(task.doneAt)}
        />
      ) : (
        <Row
          icon="arrow-right-circle"
          label="Still open"
          value="Rolled forward"
        />
      )}
      {task.deadline && (
        <Row
          icon="calendar"
          label="Deadline"
          value={formatAbsoluteDeadline(task.deadline, locale)}
        />
      )}
      {task.recurrenceRule && (
        <Row
          icon="repeat"
          label="Repeat"
          value={describeRecurrenceRule(task.recurrenceRule)}
        />
      )}
      {Boolean(task.delegatedTo) && (
        <Row icon="user" label="Delegated to" value={task.delegatedTo} />
      )}
      {task.rolloverCount > 0 && (
        <Row
          icon="rotate-cw"
          label="Rolled over"
          value={`${formatCount(task.rolloverCount, "time")} before`}
        />
      )}
      <Row icon="plus-circle" label="Added" value={formatDay(task.createdAt)} />
    </RowGroup>
  );
}

/** The read-only detail of a snapshot's `task`. */
export function ClosedTask({ task, tagsById }) {
  const styles = useStyles();
  return (
    <ScreenBody>
      <View style={styles.titleRow}>
        <ProgressCircle task={task} size={34} />
        <Text
          role="heading"
          variant={getTitleVariant(task.title)}
          selectable
          style={styles.title}
        >
          {task.title}
        </Text>
      </View>
      <ChipRow>
        <ZoneChip zone={task.zone} />
        {task.isWin && <Chip icon="award" label="Win" tone="success" />}
        {getTaskTags(task, tagsById).map((tag) => (
          <TagChip key={tag.id} tag={tag} />
        ))}
      </ChipRow>
      <ClosedTaskFields task={task} />
      {Boolean(task.note) && (
        <NoteCard>
          <Text selectable>{task.note}</Text>
        </NoteCard>
      )}
      {task.steps.length > 0 && (
        <>
          <Text role="heading" variant="heading">
            Plan
          </Text>
          <RowGroup>
            {task.steps.map((step) => (
              <StepRow key={step.id} step={step} />
            ))}
          </RowGroup>
        </>
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        Kept just as it was when the week closed.
      </Text>
    </ScreenBody>
  );
}
