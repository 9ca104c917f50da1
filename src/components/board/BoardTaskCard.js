import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useTaskTags } from "../../hooks/useTags";
import { Chip } from "../common/Chip";
import { TaskSuggestions } from "../task/TaskSuggestions";
import { TaskCard } from "./TaskCard";
import { useStyles } from "./BoardTaskCard.styles";

export const BoardTaskCard = memo(function BoardTaskCard({
  task,
  isCompleting,
  onOpenMenu,
}) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const tags = useTaskTags(task);
  const isNew = useAppStore("board", (state) =>
    state.addedTaskIds.has(task.id),
  );

  function handleLongPress() {
    app.services.haptics.playSelection();
    onOpenMenu(task.id);
  }

  return (
    <TaskCard
      task={task}
      isDone={task.isDone || isCompleting}
      tags={tags}
      leadingChips={[
        isNew && !task.isDone && (
          <Chip key="new" label="New" tone="highlight" />
        ),
      ]}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      onLongPress={handleLongPress}
    >
      <TaskSuggestions task={task} style={styles.suggestions} />
    </TaskCard>
  );
});
