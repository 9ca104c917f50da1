import { Fragment, memo, useDeferredValue } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useApp } from "../../hooks/useApp";
import {
  DRAG_DELAY_MS,
  useDragReorder,
  useDragStyle,
} from "../../hooks/useDragReorder";
import { BATCH_SIZE, useIncrementalList } from "../../hooks/useIncrementalList";
import { deleteStep, moveStep, setStepDone } from "../../store/stepActions";
import { SwipeableRow } from "../common/SwipeableRow";
import { StepRow } from "./StepRow";
import { useStyles } from "./StepList.styles";

const getStepId = (step) => step.id;

// The drag cancels the press, so the haptic long press has to end first.
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 50;

// Each commit replaces every step object of the task, so the memoized row takes primitive props.
const EditableStep = memo(function EditableStep({
  id,
  text,
  minutes,
  isDone,
  index,
  drag,
  onHeightChange,
  onEdit,
}) {
  const styles = useStyles();
  const app = useApp();
  const dragStyle = useDragStyle(drag, index);
  return (
    <Animated.View
      testID="step"
      style={dragStyle}
      onLayout={(event) => onHeightChange(id, event.nativeEvent.layout.height)}
    >
      <SwipeableRow actionLabel="Delete" onAction={() => deleteStep(app, id)}>
        <StepRow
          step={{ text, minutes, isDone }}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onToggle={(value) => setStepDone(app, id, value)}
          onPress={() => onEdit(id)}
          onLongPress={() => app.services.haptics.playSelection()}
        />
      </SwipeableRow>
      <View style={styles.divider} />
    </Animated.View>
  );
});

function GestureStepList({ steps, onEdit }) {
  const app = useApp();
  const renderedSteps = useIncrementalList(steps, getStepId);
  const { gesture, drag, setRowHeight } = useDragReorder(
    renderedSteps.map(getStepId),
    (fromIndex, toIndex) => moveStep(app, steps[fromIndex], toIndex),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {renderedSteps.map(({ id, text, minutes, isDone }, index) => (
          <EditableStep
            key={id}
            id={id}
            text={text}
            minutes={minutes}
            isDone={isDone}
            index={index}
            drag={drag}
            onHeightChange={setRowHeight}
            onEdit={onEdit}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Steps that can be ticked, swiped away and dragged. A tap calls the stable `onEdit(stepId)`. */
export function StepList({ steps, onEdit }) {
  const styles = useStyles();
  const app = useApp();
  // Gesture handlers are most of a row's mount time, so the first frame has none.
  const isFirstFrame = useDeferredValue(false, true);

  if (!isFirstFrame) return <GestureStepList steps={steps} onEdit={onEdit} />;
  return steps.slice(0, BATCH_SIZE).map((step) => (
    <Fragment key={step.id}>
      <StepRow
        step={step}
        onToggle={(value) => setStepDone(app, step.id, value)}
        onPress={() => onEdit(step.id)}
      />
      <View style={styles.divider} />
    </Fragment>
  ));
}
