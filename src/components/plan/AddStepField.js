import { useState } from "react";
import { Pressable, View } from "react-native";
import { parseSteps, validateNewSteps } from "../../domain/plans/parseSteps";
import { splitLines } from "../../domain/text";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useLeaveListener } from "../../hooks/useLeaveListener";
import { useTheme } from "../../hooks/useTheme";
import { addSteps } from "../../store/stepActions";
import {
  getTextDraft,
  selectTextDraft,
  setTextDraft,
} from "../../store/textDraftStore";
import { Icon } from "../common/Icon";
import { FieldError } from "../common/TextField";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./AddStepField.styles";

/** Adds a step for each line on Return, on a multi-line paste, on blur and on leaving. */
export function AddStepField({ task, inputRef, onAdd }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const app = useApp();
  const getLines = () => getTextDraft(app, task.id, "steps");
  const setLines = (lines) => setTextDraft(app, task.id, "steps", lines);
  const value = useAppStore("textDrafts", (state) =>
    selectTextDraft(state, task.id, "steps"),
  );
  const [isFocused, setIsFocused] = useState(false);
  const [errorMessage, setErrorMessage] = useState();

  async function submitLines() {
    const lines = getLines();
    if (lines === "") return;
    const steps = parseSteps(lines);
    const message = validateNewSteps(steps, task.steps.length);
    if (message) {
      setLines(lines.trimEnd());
      setErrorMessage(message);
      return;
    }

    // The input is cleared before the write, so that the next step can be typed during it.
    setLines("");
    if (steps.length === 0) return;
    if (await addSteps(app, task.id, steps)) onAdd();
    else setLines(`${lines.trim()}\n${getLines()}`.trim());
  }

  function handleChangeText(lines) {
    const hasNewLine = splitLines(lines).length > splitLines(value).length;
    setErrorMessage(undefined);
    setLines(lines);
    if (hasNewLine) submitLines();
  }

  function handleBlur() {
    setIsFocused(false);
    submitLines();
  }

  useLeaveListener(submitLines);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={styles.row}
    >
      <Icon name="plus" size={22} />
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          label="Add step"
          placeholder={isFocused ? "Like “Call Sam 10 min”" : "Add step"}
          placeholderTextColor={
            isFocused ? colors.secondaryText : colors.primary
          }
          value={value}
          multiline
          returnKeyType="next"
          submitBehavior={value === "" ? "blurAndSubmit" : "submit"}
          onChangeText={handleChangeText}
          onSubmitEditing={submitLines}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
        <FieldError message={errorMessage} />
      </View>
    </Pressable>
  );
}
