import { useState } from "react";
import { setStepDone } from "../store/stepActions";
import { useApp } from "./useApp";

/**
 * Returns `completeStep(stepId)` and `undoStep()`, which reopens the step of `task` that was last
 * completed through this hook. `undoStep` is undefined if there is no such step.
 */
export function useStepHistory(task) {
  const app = useApp();
  const [completedIds, setCompletedIds] = useState([]);
  const lastStepId = completedIds.findLast((id) =>
    task?.steps.some((step) => step.id === id && step.isDone),
  );

  function completeStep(stepId) {
    setCompletedIds([...completedIds, stepId]);
    return setStepDone(app, stepId, true);
  }

  return {
    completeStep,
    undoStep: lastStepId && (() => setStepDone(app, lastStepId, false)),
  };
}
