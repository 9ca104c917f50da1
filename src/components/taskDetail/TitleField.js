import { View } from "react-native";
import { getTaskProgress } from "../../domain/tasks";
import { validateTitle } from "../../domain/taskValidation";
import { useAutosavedField } from "../../hooks/useAutosavedField";
import { FieldError } from "../common/TextField";
import { TextInput } from "../common/TextInput";
import { TaskCheckbox } from "../task/TaskCheckbox";
import { getTitleVariant } from "../task/titleVariant";
import { useStyles } from "./TitleField.styles";

const LINE_BREAKS = /[\r\n]+/g;

/** The task's circle, which completes it, and its title, which saves by itself. */
export function TitleField({ task }) {
  const styles = useStyles();
  const { inputProps, errorMessage } = useAutosavedField(
    task,
    "title",
    validateTitle,
  );
  const isLong = getTitleVariant(inputProps.value) === "heading";

  return (
    <View style={styles.row}>
      <TaskCheckbox
        task={task}
        label={`Task, ${Math.round(getTaskProgress(task) * 100)}% done`}
        size={38}
        style={styles.circle}
      />
      <View style={styles.field}>
        <TextInput
          {...inputProps}
          label="Title"
          placeholder="What needs doing?"
          multiline
          scrollEnabled={false}
          maxFontSizeMultiplier={1.4}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={(text) =>
            inputProps.onChangeText(text.replace(LINE_BREAKS, " "))
          }
          style={[
            styles.title,
            isLong && styles.longTitle,
            task.isDone && styles.doneTitle,
          ]}
        />
        <FieldError message={errorMessage} />
      </View>
    </View>
  );
}
