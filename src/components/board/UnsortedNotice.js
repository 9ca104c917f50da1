import { formatCount } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { sortUnsortedTasks } from "../../store/unsortedActions";
import { Notice } from "../common/Notice";

export function UnsortedNotice({ tasks }) {
  const app = useApp();
  const unsortedCount = tasks.filter(
    (task) => task.unsorted && !task.isDone,
  ).length;
  if (unsortedCount === 0) return null;
  return (
    <Notice
      icon="shuffle"
      message={formatCount(unsortedCount, "unsorted task")}
      actionLabel="Sort now"
      onPress={() => sortUnsortedTasks(app)}
    />
  );
}
