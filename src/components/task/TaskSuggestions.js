import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { isFlagged, shouldSuggestCritical } from "../../domain/tasks";
import { Zone } from "../../domain/zones";
import { useApp, useAppStore } from "../../hooks/useApp";
import { deleteTask } from "../../store/binActions";
import { moveTask } from "../../store/taskActions";
import { PillButton } from "../common/PillButton";
import { PillRow } from "../common/PillRow";
import { DelegateSheet } from "./DelegateSheet";

function RolloverActions({ task, onDrop }) {
  const app = useApp();
  const navigation = useNavigation();
  const [isDelegating, setIsDelegating] = useState(false);

  // In Task Detail itself, this only sets the parameter.
  function handleBreakDown() {
    navigation.navigate("TaskDetail", {
      taskId: task.id,
      shouldBreakDown: true,
    });
  }

  return (
    <PillRow>
      <PillButton label="Break down" onPress={handleBreakDown} />
      <PillButton label="Delegate" onPress={() => setIsDelegating(true)} />
      <PillButton
        label="Drop"
        onPress={onDrop ?? (() => deleteTask(app, task))}
      />
      {isDelegating && (
        <DelegateSheet task={task} onClose={() => setIsDelegating(false)} />
      )}
    </PillRow>
  );
}

/** The rollover actions and "Move to Critical", where they apply. `onDrop` replaces the action of Drop. */
export function TaskSuggestions({ task, onDrop, style }) {
  const app = useApp();
  const isDueSoon = useAppStore("clock", (state) =>
    shouldSuggestCritical(task, state.today),
  );

  if (!isDueSoon && !isFlagged(task)) return null;
  return (
    <View style={style}>
      {isFlagged(task) && <RolloverActions task={task} onDrop={onDrop} />}
      {isDueSoon && (
        <PillButton
          icon="zap"
          label="Move to Critical"
          onPress={() => moveTask(app, task, Zone.CRITICAL)}
        />
      )}
    </View>
  );
}
