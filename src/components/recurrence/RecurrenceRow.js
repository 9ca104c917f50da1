import { useState } from "react";
import { describeRecurrenceRule } from "../../domain/recurrence/rule";
import { useApp } from "../../hooks/useApp";
import { updateTaskWithUndo } from "../../store/taskActions";
import { Row } from "../common/Row";
import { RecurrenceSheet } from "./RecurrenceSheet";

export function RecurrenceRow({ task }) {
  const app = useApp();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveRecurrence(changes) {
    const message = changes.recurrenceRule ? "Repeat set" : "No longer repeats";
    return updateTaskWithUndo(app, task, changes, message);
  }

  return (
    <>
      <Row
        icon="repeat"
        label="Repeat"
        value={
          task.recurrenceRule
            ? describeRecurrenceRule(task.recurrenceRule)
            : "Never"
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RecurrenceSheet
          task={task}
          onChange={saveRecurrence}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
