import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { areAllStepsDone } from "../../domain/tasks";
import { useApp } from "../../hooks/useApp";
import { setTaskDone } from "../../store/taskActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Notice } from "../common/Notice";
import { RequestFailure } from "../plan/RequestFailure";
import { RequestProgress } from "../plan/RequestProgress";
import { RemainingUsesNote } from "../premium/RemainingUsesNote";
import { useStyles } from "./TaskFooter.styles";

/** The next actions for `task`. `generation` is the result of `usePlanGeneration`. */
export function TaskFooter({ task, generation, onRevise }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function openFocus() {
    // The blur saves the field that is being edited.
    Keyboard.dismiss();
    navigation.navigate("Focus", { taskId: task.id });
  }

  // One row leaves room for the input on a small phone, and Return cannot end a multiline note.
  if (isKeyboardVisible)
    return (
      <Button
        variant="secondary"
        label="Done typing"
        onPress={() => Keyboard.dismiss()}
      />
    );
  if (generation.isLoading)
    return (
      <RequestProgress
        message="Writing your plan…"
        onCancel={generation.cancelGeneration}
      />
    );
  if (task.isDone)
    return (
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label="Reopen"
        onPress={() => setTaskDone(app, task.id, false)}
      />
    );
  if (generation.failure)
    return (
      <RequestFailure
        failure={generation.failure}
        onRetry={generation.startGeneration}
        onEditManually={generation.startManualPlan}
      />
    );

  const reviseButton = (
    <Button
      variant="secondary"
      label="Something changed"
      style={styles.longLabelButton}
      onPress={onRevise}
    />
  );
  const focusButton = (
    <Button icon="target" label="Focus" onPress={openFocus} />
  );

  if (task.steps.length === 0)
    return (
      <>
        <RemainingUsesNote feature="aiPlan" />
        <ButtonRow>
          <Button
            variant="secondary"
            label="Generate plan"
            onPress={generation.startGeneration}
          />
          {focusButton}
        </ButtonRow>
      </>
    );
  if (areAllStepsDone(task))
    return (
      <>
        <Notice
          tone="success"
          icon="check-circle"
          message="That was the last step. All done?"
        />
        <ButtonRow>
          {reviseButton}
          <Button
            label="Finish task"
            onPress={() => setTaskDone(app, task.id, true)}
          />
        </ButtonRow>
      </>
    );
  return (
    <ButtonRow>
      {reviseButton}
      {focusButton}
    </ButtonRow>
  );
}
