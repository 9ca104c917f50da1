import { useNavigation } from "@react-navigation/native";
import { memo, startTransition, useOptimistic } from "react";
import { useApp, useAppStore } from "../../hooks/useApp";
import { useTagsById } from "../../hooks/useTags";
import { setTaskDone } from "../../store/taskActions";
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
  const tagsById = useTagsById();
  const isNew = useAppStore("board", (state) =>
    state.addedTaskIds.has(task.id),
  );

  // The circle responds before the commit, and goes back by itself if the write fails.
  const [isChecked, setIsChecked] = useOptimistic(task.isDone || isCompleting);

  function handleToggle() {
    startTransition(async () => {
      setIsChecked(!isChecked);
      await setTaskDone(app, task.id, !isChecked);
    });
  }

  function handleLongPress() {
    app.services.haptics.playSelection();
    onOpenMenu(task.id);
  }

  return (
    <TaskCard
      task={task}
      isChecked={isChecked}
      tagsById={tagsById}
      leadingChips={[
        isNew && !task.isDone && (
          <Chip key="new" label="New" tone="highlight" />
        ),
      ]}
      onToggle={handleToggle}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      onLongPress={handleLongPress}
    >
      <TaskSuggestions task={task} style={styles.suggestions} />
    </TaskCard>
  );
});
