import { useState } from "react";
import { View } from "react-native";
import { describePlanProgress } from "../../domain/plans/steps";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { AddStepField } from "./AddStepField";
import { StepList } from "./StepList";
import { StepSheet } from "./StepSheet";
import { useStyles } from "./PlanSection.styles";

export function PlanHeading({ steps }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        Plan
      </Text>
      <Text variant="caption" color="secondaryText">
        {steps.length > 0
          ? describePlanProgress(steps)
          : "Start with one small step"}
      </Text>
    </View>
  );
}

export function PlanSection({ task, addStepInputRef, onAddSteps, onLayout }) {
  const styles = useStyles();
  const { steps } = task;
  const [editedStepId, setEditedStepId] = useState(null);
  const editedIndex = steps.findIndex((step) => step.id === editedStepId);

  return (
    <View style={styles.section} onLayout={onLayout}>
      <PlanHeading steps={steps} />
      <Card isPadded={false} style={styles.card}>
        <StepList steps={steps} onEdit={setEditedStepId} />
        <AddStepField
          task={task}
          inputRef={addStepInputRef}
          onAdd={onAddSteps}
        />
      </Card>
      {steps.length > 1 && (
        <Text variant="caption" color="secondaryText" isCentered>
          Hold a step to move it. Swipe to delete.
        </Text>
      )}
      {editedIndex !== -1 && (
        <StepSheet
          key={editedStepId}
          steps={steps}
          index={editedIndex}
          onClose={() => setEditedStepId(null)}
        />
      )}
    </View>
  );
}
