import { useAppStore } from "../../hooks/useApp";
import { useTask } from "../../hooks/useTasks";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { TaskSummary } from "../task/TaskSummary";
import { TaskChanges } from "./TaskChanges";

/** Shows the task that `item` changes, and lets the user add the item as a task of its own. */
export function MatchedItemSheet({ item, onAddSeparately, onClose }) {
  const task = useTask(item.matchedTaskId);
  const tagsById = useAppStore("board", (state) => state.tagsById);
  if (!task) return null;

  const footer = (
    <>
      <Button label="Yes, same task" onPress={onClose} />
      <Button
        variant="secondary"
        label="No, add it separately"
        onPress={onAddSeparately}
      />
    </>
  );
  return (
    <Sheet title="Is this the same task?" footer={footer} onClose={onClose}>
      <Card>
        <TaskSummary task={task} tagsById={tagsById} />
      </Card>
      <TaskChanges item={item} />
    </Sheet>
  );
}
