import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Pressable, View } from "react-native";
import { parseSteps, validateNewSteps } from "../../domain/plans/parseSteps";
import { splitLines } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { useLeaveListener } from "../../hooks/useLeaveListener";
import { useTheme } from "../../hooks/useTheme";
import { addSteps } from "../../store/stepActions";
import { getTextDraft, setTextDraft } from "../../store/textDraftStore";
import { Icon } from "../common/Icon";
import { FieldError } from "../common/TextField";
import { TextInput } from "../common/TextInput";
import { useStyles } from "./AddStepField.styles";

/** Adds a step for each line on Return, on a multi-line paste, on blur and on leaving. */
export function AddStepField({ task, inputRef, onAdd }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const app = useApp();
  const draftKey = `${task.id}:steps`;
  const [isFocused, setIsFocused] = useState(false);
  const { control, getValues, setValue, setError, clearErrors } = useForm({
    defaultValues: { lines: getTextDraft(app, draftKey) ?? "" },
  });
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control, name: "lines" });

  async function submitLines() {
    const lines = getValues("lines");
    if (lines === "") return;
    const steps = parseSteps(lines);
    const message = validateNewSteps(steps, task.steps.length);
    if (message) {
      replaceLines(lines.trimEnd());
      setError("lines", { message });
      return;
    }

    // The input is cleared before the write, so that the next step can be typed during it.
    replaceLines("");
    if (steps.length === 0) return;
    if (await addSteps(app, task.id, steps)) onAdd();
    else replaceLines(`${lines.trim()}\n${getValues("lines")}`.trim());
  }

  function replaceLines(lines) {
    setValue("lines", lines);
    setTextDraft(app, draftKey, lines);
  }

  function handleChangeText(lines) {
    const hasNewLine = splitLines(lines).length > splitLines(value).length;
    clearErrors();
    replaceLines(lines);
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
        <FieldError message={error?.message} />
      </View>
    </Pressable>
  );
}
