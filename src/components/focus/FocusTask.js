import { View } from "react-native";
import { describeStepProgress } from "../../domain/focus";
import { getNextStep } from "../../domain/tasks";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { ScreenBody } from "../common/Screen";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { NoteCard } from "../task/ParkedNote";
import { FocusCircle } from "./FocusCircle";
import { FocusReasons } from "./FocusReasons";
import { useStyles } from "./FocusTask.styles";

const MAX_LARGE_HEADING_LENGTH = 48;

/** The task's next step, why the task was chosen, and its parked note. */
export function FocusTask({ task, isSelected, onOpenNote }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const step = getNextStep(task);
  const heading = step ? step.text : task.title;
  const isLarge = !isCompact && heading.length <= MAX_LARGE_HEADING_LENGTH;

  useAnnouncement(heading);

  return (
    <ScreenBody style={styles.body}>
      <View style={styles.summary}>
        <FocusCircle task={task} size={isLarge ? 160 : 88} />
        <View style={styles.texts}>
          <Text variant="label" color="secondaryText" isCentered>
            {describeStepProgress(task)}
          </Text>
          <Text
            role="heading"
            variant={isLarge ? "title" : "heading"}
            isCentered
          >
            {heading}
          </Text>
          {step && (
            <Text color="secondaryText" isCentered numberOfLines={2}>
              {task.title}
            </Text>
          )}
        </View>
        <FocusReasons
          task={task}
          isSelected={isSelected}
          style={styles.reasons}
        />
      </View>
      {Boolean(task.note) && (
        <Touchable onPress={onOpenNote}>
          <NoteCard label="Where you left off">
            <Text numberOfLines={4}>{task.note}</Text>
          </NoteCard>
        </Touchable>
      )}
    </ScreenBody>
  );
}
