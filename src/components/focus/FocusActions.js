import { getNextStep } from "../../domain/tasks";
import { useApp } from "../../hooks/useApp";
import { setTaskDone } from "../../store/taskActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ScreenFooter } from "../common/Screen";

export function FocusActions({ task, onCompleteStep, onOpenNote, onSkip }) {
  const app = useApp();
  const step = getNextStep(task);
  return (
    <ScreenFooter hasDivider={false}>
      <Button
        icon="check"
        label={step ? "Step done" : "Done"}
        onPress={() =>
          step ? onCompleteStep(step.id) : setTaskDone(app, task.id, true)
        }
      />
      <ButtonRow>
        <Button variant="secondary" label="Park a note" onPress={onOpenNote} />
        <Button variant="secondary" label="Not now" onPress={onSkip} />
      </ButtonRow>
    </ScreenFooter>
  );
}
