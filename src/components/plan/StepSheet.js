import { useRef } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { formatMinutes } from "../../domain/dateFormats";
import { parseMinutes, validateMinutes } from "../../domain/plans/minutes";
import { validateStepText } from "../../domain/taskValidation";
import { collapseWhitespace } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { useLeaveListener } from "../../hooks/useLeaveListener";
import { deleteStep, moveStep, updateStep } from "../../store/stepActions";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { PillButton } from "../common/PillButton";
import { PillRow } from "../common/PillRow";
import { Sheet } from "../common/Sheet";
import { TextField } from "../common/TextField";
import { useStyles } from "./StepSheet.styles";

const MINUTE_CHOICES = [5, 15, 30, 60];

/** Edits the step at `index` of `steps`. Closing it in any way saves the fields that were edited. */
export function StepSheet({ steps, index, onClose }) {
  const styles = useStyles();
  const app = useApp();
  const step = steps[index];
  const defaultValues = {
    text: step.text,
    estimate: step.minutes ? formatMinutes(step.minutes) : "",
  };
  // The values as last loaded or saved. A field that still has its value is not written.
  const baseValuesRef = useRef(defaultValues);
  const { control, getValues, handleSubmit, setValue } = useForm({
    defaultValues,
  });
  const typedMinutes = parseMinutes(useWatch({ control, name: "estimate" }));

  async function saveEdits() {
    const { text, estimate } = getValues();
    if (validateStepText(text) || validateMinutes(estimate)) return false;

    const changes = {};
    if (text !== baseValuesRef.current.text)
      changes.text = collapseWhitespace(text);
    if (estimate !== baseValuesRef.current.estimate)
      changes.minutes = parseMinutes(estimate) || null;
    if (Object.keys(changes).length === 0) return true;

    const isSaved = await updateStep(app, step.id, changes);
    if (isSaved) baseValuesRef.current = { text, estimate };
    return isSaved;
  }

  function saveAndClose() {
    handleSubmit(async () => {
      if (await saveEdits()) onClose();
    })();
  }

  function handleDismiss() {
    if (getValues("text").trim() === "")
      setValue("text", baseValuesRef.current.text);
    saveAndClose();
  }

  function handleDelete() {
    onClose();
    deleteStep(app, step.id);
  }

  useLeaveListener(saveEdits);

  const footer = (
    <View style={styles.actions}>
      <IconButton
        label="Delete step"
        icon="trash-2"
        color="danger"
        style={styles.iconButton}
        onPress={handleDelete}
      />
      <IconButton
        label="Move up"
        icon="arrow-up"
        isDisabled={index === 0}
        style={styles.iconButton}
        onPress={() => moveStep(app, step, index - 1)}
      />
      <IconButton
        label="Move down"
        icon="arrow-down"
        isDisabled={index === steps.length - 1}
        style={styles.iconButton}
        onPress={() => moveStep(app, step, index + 1)}
      />
      <Button label="Save" style={styles.growing} onPress={saveAndClose} />
    </View>
  );

  return (
    <Sheet
      title={`Step ${index + 1} of ${steps.length}`}
      footer={footer}
      onClose={handleDismiss}
    >
      <TextField
        control={control}
        name="text"
        rules={{ validate: validateStepText }}
        label="What to do"
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={saveAndClose}
      />
      <View style={styles.estimate}>
        <TextField
          control={control}
          name="estimate"
          rules={{ validate: validateMinutes }}
          label="How long"
          placeholder="45 min or 1h 30"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveAndClose}
        />
        <PillRow>
          {MINUTE_CHOICES.map((minutes) => (
            <PillButton
              key={minutes}
              label={formatMinutes(minutes)}
              isSelected={minutes === typedMinutes}
              onPress={() =>
                setValue("estimate", formatMinutes(minutes), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </PillRow>
      </View>
    </Sheet>
  );
}
