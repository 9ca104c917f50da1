import { useMemo, useState } from "react";
import { TaskMenu } from "../components/board/TaskMenu";
import { EmptyState } from "../components/common/EmptyState";
import { NavigationHeader } from "../components/common/Headers";
import { LabelledSectionList } from "../components/common/LabelledSectionList";
import { Screen } from "../components/common/Screen";
import { LaterTaskCard } from "../components/later/LaterTaskCard";
import { describeDeferral, groupDeferredTasks } from "../domain/deferral";
import { useCalendar } from "../hooks/useCalendar";
import { useUnarchivedTasks } from "../hooks/useTasks";

export function LaterScreen() {
  const calendar = useCalendar();
  const tasks = useUnarchivedTasks();
  const [menuTaskId, setMenuTaskId] = useState(null);
  const sections = useMemo(
    () =>
      groupDeferredTasks(tasks, calendar).map((group) => ({
        key: group.returnDate,
        title: describeDeferral(group.returnDate, calendar),
        data: group.tasks,
      })),
    [tasks, calendar],
  );

  return (
    <Screen>
      <NavigationHeader title="Later" />
      <LabelledSectionList
        sections={sections}
        renderItem={({ item }) => (
          <LaterTaskCard task={item} onOpenMenu={setMenuTaskId} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="moon"
            title="Nothing put off"
            message="Not for this week? Press and hold a task, then choose Later. It waits here and comes back by itself."
          />
        }
      />
      {menuTaskId && (
        <TaskMenu taskId={menuTaskId} onClose={() => setMenuTaskId(null)} />
      )}
    </Screen>
  );
}
