import { Screen } from "../components/common/Screen";
import { BinnedTask } from "../components/taskDetail/BinnedTask";
import { MissingTask } from "../components/taskDetail/MissingTask";
import { TaskEditor } from "../components/taskDetail/TaskEditor";
import { useTask } from "../hooks/useTasks";

export function TaskDetailScreen({ route }) {
  const { taskId } = route.params;
  const task = useTask(taskId);

  function renderContent() {
    if (!task) return <MissingTask taskId={taskId} />;
    return task.deletedAt ? (
      <BinnedTask task={task} />
    ) : (
      <TaskEditor task={task} />
    );
  }

  // A reminder can change `taskId` while the screen is open; the key saves and resets the fields.
  return (
    <Screen key={taskId} avoidsKeyboard={false}>
      {renderContent()}
    </Screen>
  );
}
