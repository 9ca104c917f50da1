import { toDateString } from "../../domain/dates";
import { formatDeadline } from "../../domain/deadlines";
import { isDeferred } from "../../domain/deferral";
import { isFlagged } from "../../domain/tasks";
import { useApp } from "../../hooks/useApp";
import { useCalendar } from "../../hooks/useCalendar";
import { setTaskDeferral } from "../../store/deferralActions";
import { Notice } from "../common/Notice";

/** Says that `task` is done, in Later or flagged. Null for any other task. */
export function TaskStatusNotice({ task }) {
  const app = useApp();
  const calendar = useCalendar();

  if (task.isDone) {
    const dayLabel = formatDeadline(
      toDateString(task.doneAt ?? task.updatedAt),
      calendar.today,
      calendar.locale,
    );
    return (
      <Notice
        tone="success"
        icon={task.isWin ? "award" : "check-circle"}
        message={`${task.isWin ? "A win" : "Done"} · ${dayLabel}`}
      />
    );
  }
  if (isDeferred(task, calendar))
    return (
      <Notice
        tone="warning"
        icon="moon"
        message="In Later, so it’s off your Board."
        actionLabel="Bring back"
        onPress={() => setTaskDeferral(app, task, { deferredUntil: null })}
      />
    );
  if (isFlagged(task))
    return (
      <Notice
        icon="rotate-cw"
        message={`Rolled over ${task.rolloverCount} times. Make it smaller, hand it on or let it go.`}
      />
    );
  return null;
}
