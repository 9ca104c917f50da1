import { useTask } from "../../hooks/useTasks";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { ParkedNote } from "../task/ParkedNote";

export function NoteSheet({ taskId, onClose }) {
  const task = useTask(taskId);
  if (!task) return null;
  return (
    <Sheet
      title={task.title}
      footer={<Button label="Park it" onPress={onClose} />}
      onClose={onClose}
    >
      <ParkedNote task={task} autoFocus />
    </Sheet>
  );
}
