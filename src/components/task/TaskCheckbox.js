import { useApp } from "../../hooks/useApp";
import { useOptimisticToggle } from "../../hooks/useOptimisticToggle";
import { setTaskDone } from "../../store/taskActions";
import { Touchable } from "../common/Touchable";
import { ProgressCircle } from "./ProgressCircle";

/** The task's circle as a control that completes or reopens it. */
export function TaskCheckbox({
  task,
  isDone = task.isDone,
  size,
  ...touchableProps
}) {
  const app = useApp();
  const [isChecked, toggleDone] = useOptimisticToggle(isDone, (value) =>
    setTaskDone(app, task.id, value),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleDone}
      {...touchableProps}
    >
      <ProgressCircle task={{ ...task, isDone: isChecked }} size={size} />
    </Touchable>
  );
}
