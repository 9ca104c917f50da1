import { getNextStep } from "../../domain/tasks";
import { useApp } from "../../hooks/useApp";
import { setStepDone } from "../../store/stepActions";
import { setTaskDone } from "../../store/taskActions";
import { showUndoToast } from "../../store/toastStore";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ScreenFooter } from "../common/Screen";

export function FocusActions({ task, onOpenNote, onSkip }) {
  const app = useApp();
  const step = getNextStep(task);

  async function completeStep() {
    if (await setStepDone(app, step.id, true))
      showUndoToast(app, "One step closer", () =>
        setStepDone(app, step.id, false),
      );
  }

  return (
    <ScreenFooter hasDivider={false}>
      <Button
        icon="check"
        label={step ? "Step done" : "Done"}
        onPress={step ? completeStep : () => setTaskDone(app, task.id, true)}
      />
      <ButtonRow>
        <Button variant="secondary" label="Park a note" onPress={onOpenNote} />
        <Button variant="secondary" label="Not now" onPress={onSkip} />
      </ButtonRow>
    </ScreenFooter>
  );
}
