import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { getMoveEdits, getNextOrder } from "../domain/plans/steps";
import { saveChanges } from "./saveChanges";
import { showUndoToast } from "./toastStore";

/** Appends `steps` to the task view `task` inside `transaction`. Returns their ids. */
export async function writeNewSteps(app, transaction, task, steps) {
  const firstOrder = getNextOrder(task.steps);
  const records = steps.map((step, index) => ({
    ...step,
    id: app.services.createId(),
    taskId: task.id,
    order: firstOrder + index,
  }));
  await writeRecords(transaction, "step", records);
  return records.map((record) => record.id);
}

export function addSteps(app, taskId, steps) {
  return saveChanges(app, async (transaction) => {
    const task = await getTask(transaction, taskId);
    if (task) await writeNewSteps(app, transaction, task, steps);
  });
}

export function updateStep(app, stepId, changes) {
  return saveChanges(app, (transaction) =>
    writeRecords(transaction, "step", [{ id: stepId, ...changes }]),
  );
}

export function setStepDone(app, stepId, isDone) {
  app.services.haptics.playImpact();
  return updateStep(app, stepId, { isDone });
}

export function moveStep(app, step, toIndex) {
  return saveChanges(app, async (transaction) => {
    const { steps } = await getTask(transaction, step.taskId);
    await writeRecords(
      transaction,
      "step",
      getMoveEdits(steps, step.id, toIndex),
    );
  });
}

export async function deleteStep(app, stepId) {
  const deletedAt = app.services.getCurrentTime();
  if (await updateStep(app, stepId, { deletedAt })) {
    showUndoToast(app, "Step deleted", () =>
      updateStep(app, stepId, { deletedAt: null }),
    );
  }
}
