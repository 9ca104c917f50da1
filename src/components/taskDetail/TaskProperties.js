import { useState } from "react";
import { formatAbsoluteDeadline } from "../../domain/deadlines";
import { useApp } from "../../hooks/useApp";
import { useDeadlineStatus } from "../../hooks/useDeadlineStatus";
import { useTaskTags } from "../../hooks/useTags";
import { updateTask } from "../../store/taskActions";
import { setTaskTags } from "../../store/taskTagActions";
import { ChipRow, TagChip } from "../common/Chip";
import { Row, RowGroup } from "../common/Row";
import { LaterRow } from "../later/LaterRow";
import { RecurrenceRow } from "../recurrence/RecurrenceRow";
import { DeadlineSheet } from "../task/DeadlineSheet";
import { TagPickerSheet } from "../task/TagPickerSheet";
import { useStyles } from "./TaskProperties.styles";

function DeadlineRow({ task }) {
  const app = useApp();
  const { id, deadline, isDone } = task;
  const [isEditing, setIsEditing] = useState(false);
  const { label, isDue } = useDeadlineStatus(deadline);
  const value =
    isDone && deadline
      ? formatAbsoluteDeadline(deadline, app.services.locale)
      : label;

  function handleChange(newDeadline) {
    if (newDeadline !== deadline)
      updateTask(app, id, { deadline: newDeadline });
  }

  return (
    <>
      <Row
        icon="calendar"
        label="Deadline"
        value={value ?? "None"}
        trailing={deadline ? null : undefined}
        valueColor={isDue && !isDone ? "danger" : "secondaryText"}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DeadlineSheet
          deadline={deadline}
          onChange={handleChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function TagsRow({ task }) {
  const styles = useStyles();
  const app = useApp();
  const [isEditing, setIsEditing] = useState(false);
  const tags = useTaskTags(task);
  const tagNames = tags.map((tag) => tag.name);
  const chips = (
    <ChipRow style={styles.chips}>
      {tags.map((tag) => (
        <TagChip key={tag.id} tag={tag} />
      ))}
    </ChipRow>
  );

  return (
    <>
      <Row
        icon="tag"
        label="Tags"
        aria-label={`Tags, ${tagNames.join(", ") || "None"}`}
        value={tags.length === 0 ? "None" : undefined}
        trailing={tags.length > 0 ? chips : undefined}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TagPickerSheet
          tagNames={tagNames}
          onChange={(names) => setTaskTags(app, task.id, names)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function TaskProperties({ task, onEditDelegate }) {
  return (
    <RowGroup>
      <DeadlineRow task={task} />
      <TagsRow task={task} />
      {Boolean(task.delegatedTo) && (
        <Row
          icon="user"
          label="Delegated to"
          value={task.delegatedTo}
          trailing={null}
          onPress={onEditDelegate}
        />
      )}
    </RowGroup>
  );
}

export function TaskSchedule({ task }) {
  return (
    <RowGroup>
      <RecurrenceRow task={task} />
      <LaterRow task={task} />
    </RowGroup>
  );
}
