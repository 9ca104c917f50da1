import { useState } from "react";
import { formatCount } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { purgeTasks } from "../../store/binActions";
import { ConfirmSheet } from "../common/ConfirmSheet";

function getConfirmationTexts(tasks) {
  if (tasks.length === 1)
    return {
      title: "Delete this task for good?",
      description: `“${tasks[0].title}” will be deleted with its steps and note. You can’t undo this.`,
    };
  return {
    title: "Empty the Bin?",
    description: `${formatCount(tasks.length, "task")} will be deleted with their steps and notes. You can’t undo this.`,
  };
}

/** Asks before it permanently deletes `tasks`. */
export function PurgeSheet({ tasks, onClose }) {
  const app = useApp();
  const [isPurging, setIsPurging] = useState(false);

  async function handleConfirm() {
    setIsPurging(true);
    await purgeTasks(
      app,
      tasks.map((task) => task.id),
    );
    onClose();
  }

  return (
    <ConfirmSheet
      {...getConfirmationTexts(tasks)}
      confirmLabel="Delete for good"
      isLoading={isPurging}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
