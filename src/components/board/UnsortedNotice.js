import { formatCount } from "../../domain/text";
import { useApp } from "../../hooks/useApp";
import { useBoardTasks } from "../../hooks/useTasks";
import { sortUnsortedTasks } from "../../store/unsortedActions";
import { Notice } from "../common/Notice";

export function UnsortedNotice() {
  const app = useApp();
  const unsortedCount = useBoardTasks().filter(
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
