import { getTaskTags } from "../../domain/tags";
import { useTagsById } from "../../hooks/useTags";
import { useTask } from "../../hooks/useTasks";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { TaskSummary } from "../task/TaskSummary";
import { TaskChanges } from "./TaskChanges";

/** Shows the task that `item` changes, and lets the user add the item as a task of its own. */
export function MatchedItemSheet({ item, onAddSeparately, onClose }) {
  const task = useTask(item.matchedTaskId);
  const tagsById = useTagsById();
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
        <TaskSummary task={task} tags={getTaskTags(task, tagsById)} />
      </Card>
      <TaskChanges item={item} />
    </Sheet>
  );
}
