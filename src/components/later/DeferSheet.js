import { useApp } from "../../hooks/useApp";
import { setTaskDeferral } from "../../store/deferralActions";
import { LaterSheet } from "./LaterSheet";

/** The LaterSheet of a stored task. It saves the choice. */
export function DeferSheet({ task, onClose }) {
  const app = useApp();
  return (
    <LaterSheet
      deadline={task.deadline}
      deferredUntil={task.deferredUntil}
      onChange={(changes) => setTaskDeferral(app, task, changes)}
      onClose={onClose}
    />
  );
}
