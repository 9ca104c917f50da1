import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useRef, useState } from "react";
import { useApp } from "../../hooks/useApp";
import { usePlanGeneration } from "../../hooks/usePlanGeneration";
import { usePlanAllowanceCheck } from "../../hooks/usePlanRequest";
import { deleteTask } from "../../store/binActions";
import { setTaskDone, updateTask } from "../../store/taskActions";
import { NavigationHeader } from "../common/Headers";
import { IconButton } from "../common/IconButton";
import { KeyboardAwareBody } from "../common/KeyboardAwareBody";
import { MenuSheet } from "../common/MenuSheet";
import { DeferSheet } from "../later/DeferSheet";
import { PlanSection } from "../plan/PlanSection";
import { RevisionSheet } from "../plan/RevisionSheet";
import { DelegateSheet } from "../task/DelegateSheet";
import { ParkedNote } from "../task/ParkedNote";
import { TaskSuggestions } from "../task/TaskSuggestions";
import { ZonePicker } from "../task/ZonePicker";
import { TaskFooter } from "./TaskFooter";
import { TaskProperties, TaskSchedule } from "./TaskProperties";
import { TaskStatusNotice } from "./TaskStatusNotice";
import { TitleField } from "./TitleField";
import { useStyles } from "./TaskEditor.styles";

/** Task Detail for a task that is on the Board or in Later. */
export function TaskEditor({ task }) {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const planOffsetRef = useRef(0);
  const addStepInputRef = useRef(null);
  const [sheetName, setSheetName] = useState(null);
  // The rows below the plan are usually off screen, so they mount in a background render.
  const isFirstFrame = useDeferredValue(false, true);
  const checkAllowance = usePlanAllowanceCheck();
  const generation = usePlanGeneration(task.id, {
    onGenerated: () =>
      requestAnimationFrame(() =>
        scrollRef.current?.scrollTo({ y: planOffsetRef.current }),
      ),
    onManualPlan: () => addStepInputRef.current?.focus(),
  });

  const closeSheet = () => setSheetName(null);
  const openDelegateSheet = () => setSheetName("delegate");

  function openRevisionSheet() {
    if (checkAllowance()) setSheetName("revision");
  }

  function handleZoneChange(zone) {
    if (zone === task.zone && !task.unsorted) return;
    app.services.haptics.playSelection();
    updateTask(app, task.id, { zone, unsorted: false });
  }

  function handleDelete() {
    navigation.goBack();
    deleteTask(app, task);
  }

  const openTaskItems = [
    {
      icon: "list",
      label: task.steps.length > 0 ? "Generate more steps" : "Generate plan",
      onPress: generation.startGeneration,
    },
    { icon: "user", label: "Delegate", onPress: openDelegateSheet },
    { icon: "moon", label: "Later", onPress: () => setSheetName("later") },
  ];
  const menuItems = [
    {
      icon: task.isDone ? "rotate-ccw" : "check-circle",
      label: task.isDone ? "Reopen" : "Complete",
      onPress: () => setTaskDone(app, task.id, !task.isDone),
    },
    ...(task.isDone ? [] : openTaskItems),
    {
      icon: "trash-2",
      label: "Delete",
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <>
      <NavigationHeader>
        <IconButton
          label="More"
          icon="more-horizontal"
          onPress={() => setSheetName("menu")}
        />
      </NavigationHeader>
      <KeyboardAwareBody
        scrollRef={scrollRef}
        footer={
          <TaskFooter
            task={task}
            generation={generation}
            onRevise={openRevisionSheet}
          />
        }
      >
        <TitleField task={task} />
        <ZonePicker value={task.zone} onChange={handleZoneChange} />
        <TaskStatusNotice task={task} />
        <TaskSuggestions
          task={task}
          onDrop={handleDelete}
          style={styles.suggestions}
        />
        <TaskProperties task={task} onEditDelegate={openDelegateSheet} />
        <ParkedNote task={task} />
        <PlanSection
          task={task}
          addStepInputRef={addStepInputRef}
          onAddSteps={generation.dismissFailure}
          onLayout={(event) => {
            planOffsetRef.current = event.nativeEvent.layout.y;
          }}
        />
        {!isFirstFrame && !task.isDone && <TaskSchedule task={task} />}
      </KeyboardAwareBody>
      {sheetName === "menu" && (
        <MenuSheet title={task.title} items={menuItems} onClose={closeSheet} />
      )}
      {sheetName === "delegate" && (
        <DelegateSheet task={task} onClose={closeSheet} />
      )}
      {sheetName === "later" && <DeferSheet task={task} onClose={closeSheet} />}
      {sheetName === "revision" && (
        <RevisionSheet task={task} onClose={closeSheet} />
      )}
    </>
  );
}
