import { ApiError } from "../api/httpClient";
import { postPlan, postRevision } from "../api/plans";
import { writeRecords } from "../db/records";
import { getTask } from "../db/tasks";
import { MAX_STEPS_PER_TASK } from "../domain/limits";
import {
  buildRevisionDiff,
  getChangedFields,
  isRowModified,
} from "../domain/plans/revision";
import { selectNewSteps } from "../domain/plans/steps";
import { formatCount, removeUnstorableCharacters } from "../domain/text";
import { refreshNetworkState } from "./networkStore";
import { saveChanges } from "./saveChanges";
import { writeNewSteps } from "./stepActions";
import { showToast, showUndoToast } from "./toastStore";
import { writeUsage } from "./usageActions";

/** Reads through the database queue, so that the request includes an edit that is being saved. */
async function getTaskForRequest(app, taskId, maxStepCount) {
  if (!(await refreshNetworkState(app)))
    throw new ApiError("offline", "The device has no network connection");

  const task = await app.database.read((connection) =>
    getTask(connection, taskId),
  );
  if (task.steps.length > maxStepCount) {
    throw new ApiError(
      "plan_full",
      `steps.length=${task.steps.length} exceeds maxStepCount=${maxStepCount}`,
    );
  }
  return task;
}

const describeStep = ({ text, minutes, isDone }) => ({ text, minutes, isDone });

function deleteOpenSteps(app, taskId, stepIds) {
  return saveChanges(app, async (transaction) => {
    const { steps } = await getTask(transaction, taskId);
    const edits = steps
      .filter((step) => !step.isDone && stepIds.includes(step.id))
      .map(({ id }) => ({ id, deletedAt: transaction.now }));
    await writeRecords(transaction, "step", edits);
  });
}

/** Appends generated steps to the task's own, with Undo. Rejects with ApiError, having written nothing. */
export async function generatePlan(app, taskId, signal) {
  const { title, deadline, steps } = await getTaskForRequest(
    app,
    taskId,
    MAX_STEPS_PER_TASK - 1,
  );
  const request = { title, deadline, steps: steps.map(describeStep) };
  const plan = await postPlan(app.services.httpClient, request, signal);

  let stepIds = [];
  const isSaved = await saveChanges(app, async (transaction) => {
    const task = await getTask(transaction, taskId);
    const newSteps = task ? selectNewSteps(task.steps, plan.steps) : [];
    if (newSteps.length === 0) return;
    stepIds = await writeNewSteps(app, transaction, task, newSteps);
    await writeUsage(app, transaction, "aiPlan");
  });
  if (!isSaved) return;

  if (stepIds.length === 0) {
    showToast(app, "Nothing to add. Your plan already covers it.");
  } else {
    showUndoToast(app, `Added ${formatCount(stepIds.length, "step")}`, () =>
      deleteOpenSteps(app, taskId, stepIds),
    );
  }
}

/** Returns the revision for `change` (see domain/plans/revision.js). Writes nothing; rejects with ApiError. */
export async function requestRevision(app, taskId, change, signal) {
  const { title, deadline, steps } = await getTaskForRequest(
    app,
    taskId,
    MAX_STEPS_PER_TASK,
  );
  const request = {
    title,
    deadline,
    steps: steps.map((step) => ({ id: step.id, ...describeStep(step) })),
    change: removeUnstorableCharacters(change).trim(),
  };
  const revision = await postRevision(app.services.httpClient, request, signal);
  return { sentSteps: steps, proposedSteps: revision.steps };
}

/** Builds the diff again inside the transaction, so that a step ticked since the preview is kept. */
export async function acceptRevision(app, taskId, revision) {
  const isSaved = await saveChanges(app, async (transaction) => {
    const { steps } = await getTask(transaction, taskId);

    function createEdit(row) {
      if (row.status === "removed")
        return { id: row.step.id, deletedAt: transaction.now };
      const fields = getChangedFields(row);
      return row.status === "new"
        ? { id: app.services.createId(), taskId, origin: "ai", ...fields }
        : { id: row.step.id, ...fields };
    }

    const rows = buildRevisionDiff(steps, revision).filter(isRowModified);
    await writeRecords(transaction, "step", rows.map(createEdit));
    await writeUsage(app, transaction, "aiPlan");
  });
  if (isSaved) showToast(app, "Plan updated");
  return isSaved;
}
