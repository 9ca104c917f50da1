import { View } from "react-native";
import { formatMinutes } from "../../domain/dateFormats";
import { useOptimisticToggle } from "../../hooks/useOptimisticToggle";
import { Checkbox } from "../common/SelectionControls";
import { CheckboxMark } from "../common/SelectionMarks";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStyles } from "./StepRow.styles";

function StepCheckbox({ step, onToggle }) {
  const styles = useStyles();
  const [isChecked, toggleDone] = useOptimisticToggle(step.isDone, onToggle);
  return (
    <Checkbox
      label={step.text}
      isChecked={isChecked}
      onChange={toggleDone}
      style={styles.checkbox}
    />
  );
}

/** A step with its estimate. It is read-only without `onToggle`; `buttonProps` go to its text. */
export function StepRow({ step, onToggle, ...buttonProps }) {
  const styles = useStyles();
  const estimate = step.minutes ? formatMinutes(step.minutes) : null;
  const content = (
    <>
      <Text
        color={step.isDone ? "secondaryText" : "text"}
        isStruck={step.isDone}
        style={styles.text}
      >
        {step.text}
      </Text>
      {estimate && (
        <Text variant="caption" color="secondaryText">
          {estimate}
        </Text>
      )}
    </>
  );

  if (!onToggle)
    return (
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={step.isDone ? "Done" : "Open"}
          style={styles.checkbox}
        >
          <CheckboxMark isChecked={step.isDone} />
        </View>
        <View style={styles.body}>{content}</View>
      </View>
    );
  return (
    <View style={styles.row}>
      <StepCheckbox step={step} onToggle={onToggle} />
      <Touchable
        label={[`Edit ${step.text}`, estimate].filter(Boolean).join(", ")}
        style={styles.body}
        {...buttonProps}
      >
        {content}
      </Touchable>
    </View>
  );
}
