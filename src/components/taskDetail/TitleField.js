import { View } from "react-native";
import { getTaskProgress } from "../../domain/tasks";
import { validateTitle } from "../../domain/taskValidation";
import { useApp } from "../../hooks/useApp";
import { useAutosavedField } from "../../hooks/useAutosavedField";
import { setTaskDone } from "../../store/taskActions";
import { FieldError } from "../common/TextField";
import { TextInput } from "../common/TextInput";
import { Touchable } from "../common/Touchable";
import { ProgressCircle } from "../task/ProgressCircle";
import { getTitleVariant } from "../task/titleVariant";
import { useStyles } from "./TitleField.styles";

const LINE_BREAKS = /[\r\n]+/g;

/** The task's circle, which completes it, and its title, which saves by itself. */
export function TitleField({ task }) {
  const styles = useStyles();
  const app = useApp();
  const { inputProps, errorMessage } = useAutosavedField(
    task,
    "title",
    validateTitle,
  );
  const isLong = getTitleVariant(inputProps.value) === "heading";

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={`Task, ${Math.round(getTaskProgress(task) * 100)}% done`}
        aria-checked={task.isDone}
        onPress={() => setTaskDone(app, task.id, !task.isDone)}
        style={styles.circle}
      >
        <ProgressCircle task={task} size={38} />
      </Touchable>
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
