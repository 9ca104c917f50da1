import { useState } from "react";
import { NavigationHeader } from "../components/common/Headers";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { FocusActions } from "../components/focus/FocusActions";
import { FocusEmptyState } from "../components/focus/FocusEmptyState";
import { FocusTask } from "../components/focus/FocusTask";
import { NoteSheet } from "../components/focus/NoteSheet";
import { useFilterTag } from "../hooks/useFilterTag";
import { useFocusQueue } from "../hooks/useFocusQueue";
import { useStepHistory } from "../hooks/useStepHistory";

export function FocusScreen({ route }) {
  const selectedTaskId = route.params?.taskId;
  const { task, skippedCount, skipTask, resetSkippedTasks } =
    useFocusQueue(selectedTaskId);
  const { completeStep, undoStep } = useStepHistory(task);
  const filterTag = useFilterTag();
  // An id, because sync can change the first task of the queue while the user is typing.
  const [noteTaskId, setNoteTaskId] = useState(null);
  const openNote = () => setNoteTaskId(task.id);

  return (
    <Screen>
      <NavigationHeader
        isModal
        title={filterTag ? `Focus · ${filterTag.name}` : "Focus"}
      >
        {undoStep && (
          <IconButton
            label="Undo step"
            icon="corner-up-left"
            onPress={undoStep}
          />
        )}
      </NavigationHeader>
      {task ? (
        <>
          <FocusTask
            key={task.id}
            task={task}
            isSelected={task.id === selectedTaskId}
            onOpenNote={openNote}
          />
          <FocusActions
            task={task}
            onOpenNote={openNote}
            onCompleteStep={completeStep}
            onSkip={() => skipTask(task.id)}
          />
        </>
      ) : (
        <FocusEmptyState
          skippedCount={skippedCount}
          filterTag={filterTag}
          onRestart={resetSkippedTasks}
        />
      )}
      {noteTaskId && (
        <NoteSheet taskId={noteTaskId} onClose={() => setNoteTaskId(null)} />
      )}
    </Screen>
  );
}
