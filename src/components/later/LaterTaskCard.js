import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useApp } from "../../hooks/useApp";
import { useTaskTags } from "../../hooks/useTags";
import { setTaskDeferral } from "../../store/deferralActions";
import { TaskCard } from "../board/TaskCard";
import { PillButton } from "../common/PillButton";
import { PillRow } from "../common/PillRow";
import { DeferSheet } from "./DeferSheet";
import { useStyles } from "./LaterTaskCard.styles";

export const LaterTaskCard = memo(function LaterTaskCard({ task, onOpenMenu }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const tags = useTaskTags(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <TaskCard
      task={task}
      tags={tags}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      onLongPress={() => onOpenMenu(task.id)}
    >
      <PillRow style={styles.actions}>
        <PillButton
          label="Bring back"
          onPress={() => setTaskDeferral(app, task, { deferredUntil: null })}
        />
        <PillButton label="Change day" onPress={() => setIsSheetOpen(true)} />
      </PillRow>
      {isSheetOpen && (
        <DeferSheet task={task} onClose={() => setIsSheetOpen(false)} />
      )}
    </TaskCard>
  );
});
