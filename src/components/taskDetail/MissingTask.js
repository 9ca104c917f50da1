import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { getTask } from "../../db/tasks";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { GoToBoardButton } from "../common/GoToBoardButton";
import { NavigationHeader } from "../common/Headers";
import { ScreenBody } from "../common/Screen";

const QUERY_KINDS = ["task", "week"];

/** Task Detail for a task that is archived or purged, as an old reminder or a sync can cause. */
export function MissingTask({ taskId }) {
  const navigation = useNavigation();
  const findTask = useCallback(
    async (connection) => (await getTask(connection, taskId)) ?? null,
    [taskId],
  );
  const { data: task, error } = useDatabaseQuery(findTask, QUERY_KINDS);

  if (error) throw error;
  return (
    <>
      <NavigationHeader />
      <ScreenBody>
        {Boolean(task?.archivedWeekId) && (
          <EmptyState
            icon="book-open"
            tone="success"
            title="Done and in your Log"
            message={`You finished “${task.title}” in a week that is now closed.`}
          >
            <Button
              label="Open that week"
              onPress={() =>
                navigation.replace("ClosedWeek", {
                  weekId: task.archivedWeekId,
                  taskId,
                })
              }
            />
          </EmptyState>
        )}
        {task === null && (
          <EmptyState
            icon="file"
            title="This task is no longer here"
            message="It was deleted for good, on this phone or on another of your devices."
          >
            <GoToBoardButton />
          </EmptyState>
        )}
      </ScreenBody>
    </>
  );
}
