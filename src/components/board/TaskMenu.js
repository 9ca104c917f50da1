import { useState } from "react";
import { useApp } from "../../hooks/useApp";
import { useTask } from "../../hooks/useTasks";
import { deleteTask } from "../../store/binActions";
import { moveTask, setTaskDone } from "../../store/taskActions";
import { Row, RowGroup } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { DeferSheet } from "../later/DeferSheet";
import { ZonePicker } from "../task/ZonePicker";

/** The sheet that a long press on a card opens. */
export function TaskMenu({ taskId, onClose }) {
  const app = useApp();
  const task = useTask(taskId);
  const [isDeferring, setIsDeferring] = useState(false);

  function runAndClose(action) {
    onClose();
    action();
  }

  if (!task) return null;
  if (isDeferring) return <DeferSheet task={task} onClose={onClose} />;
  return (
    <Sheet title={task.title} onClose={onClose}>
      <ZonePicker
        value={task.zone}
        onChange={(zone) => runAndClose(() => moveTask(app, task, zone))}
      />
      <RowGroup>
        <Row
          icon={task.isDone ? "rotate-ccw" : "check-circle"}
          label={task.isDone ? "Reopen" : "Complete"}
          trailing={null}
          onPress={() =>
            runAndClose(() => setTaskDone(app, task.id, !task.isDone))
          }
        />
        {!task.isDone && (
          <Row icon="moon" label="Later" onPress={() => setIsDeferring(true)} />
        )}
        <Row
          icon="trash-2"
          label="Delete"
          isDestructive
          trailing={null}
          onPress={() => runAndClose(() => deleteTask(app, task))}
        />
      </RowGroup>
    </Sheet>
  );
}
