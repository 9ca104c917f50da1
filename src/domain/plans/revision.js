import { MAX_STEPS_PER_TASK } from "../limits";
import { createStepTextIndex, getNextOrder } from "./steps";

/*
 * A revision is `{ sentSteps, proposedSteps }`: a task's steps when the request was sent, and the
 * provider's answer. Both functions compare it with the current steps, which can have changed since.
 */

const hasSameContent = (step, otherStep) =>
  step.text === otherStep.text && step.minutes === otherStep.minutes;

/** The provider decides only on steps that are open and still as it received them. */
function isRevisable(step, sentSteps) {
  const sentStep = sentSteps.find(({ id }) => id === step.id);
  return (
    sentStep !== undefined &&
    !sentStep.isDone &&
    !step.isDone &&
    hasSameContent(step, sentStep)
  );
}

const createRow = (status, step, { text, minutes } = step) => ({
  status,
  step,
  text,
  minutes,
});

/** Returns the "kept", "changed" and "new" rows in the proposed order. */
function matchProposals(steps, { sentSteps, proposedSteps }) {
  const proposedIds = new Set(proposedSteps.map(({ id }) => id));
  const openSteps = steps.filter((step) => !step.isDone);
  const doneOrDeletedSteps = [...steps, ...sentSteps].filter(
    ({ id }) => !openSteps.some((step) => step.id === id),
  );
  // A provider can omit the id of a step that it keeps, so such steps are matched by text.
  const findOmittedSteps = createStepTextIndex(
    openSteps.filter(({ id }) => !proposedIds.has(id)),
  );
  const findDoneOrDeletedSteps = createStepTextIndex(doneOrDeletedSteps);
  let candidates = openSteps;

  return proposedSteps.flatMap(({ id, text, minutes = null }) => {
    if (doneOrDeletedSteps.some((step) => step.id === id)) return [];

    const step =
      candidates.find((candidate) => candidate.id === id) ??
      findOmittedSteps(text).find((omitted) => candidates.includes(omitted));
    if (!step) {
      const isRepeated = findDoneOrDeletedSteps(text).length > 0;
      return isRepeated ? [] : [createRow("new", null, { text, minutes })];
    }

    candidates = candidates.filter((candidate) => candidate !== step);
    const content = { text, minutes: minutes ?? step.minutes };
    return isRevisable(step, sentSteps) && !hasSameContent(step, content)
      ? [createRow("changed", step, content)]
      : [createRow("kept", step)];
  });
}

function dropExcessNewRows(rows) {
  const remainingRows = rows.filter((row) => row.status !== "removed");
  const excessCount = remainingRows.length - MAX_STEPS_PER_TASK;
  if (excessCount <= 0) return rows;
  const excessRows = rows.filter((row) => !row.step).slice(-excessCount);
  return rows.filter((row) => !excessRows.includes(row));
}

/** Gives `rows` the `order` values of the open steps, so that done steps keep their positions. */
function assignOrders(rows, steps) {
  const openSteps = steps.filter((step) => !step.isDone);
  let previousOrder = -Infinity;
  return rows.map((row, index) => {
    const freeOrder = openSteps[index]?.order ?? getNextOrder(steps);
    previousOrder = Math.max(freeOrder, previousOrder + 1);
    return { ...row, order: previousOrder };
  });
}

/**
 * Returns the plan after `revision` as ordered rows `{ status, step, text, minutes, order }`.
 * `status` is "done", "kept", "changed", "removed" or "new"; `step` is the current step, or null.
 */
export function buildRevisionDiff(steps, revision) {
  const proposedRows = matchProposals(steps, revision);
  const omittedRows = steps
    .filter((step) => !proposedRows.some((row) => row.step === step))
    .map((step) => {
      if (step.isDone) return createRow("done", step);
      const isRemoved = isRevisable(step, revision.sentSteps);
      return createRow(isRemoved ? "removed" : "kept", step);
    });

  const rows = dropExcessNewRows([...proposedRows, ...omittedRows]);
  const isFixed = (row) => row.status === "done" || row.status === "removed";
  return [
    ...rows.filter(isFixed).map((row) => ({ ...row, order: row.step.order })),
    ...assignOrders(
      rows.filter((row) => !isFixed(row)),
      steps,
    ),
  ].sort((a, b) => a.order - b.order);
}

/** Returns the fields of a diff row that differ from its step; all of them for a new step. */
export function getChangedFields({ step, text, minutes, order }) {
  return Object.fromEntries(
    Object.entries({ text, minutes, order }).filter(
      ([field, value]) => step?.[field] !== value,
    ),
  );
}

export function isRowModified(row) {
  return (
    row.status === "removed" || Object.keys(getChangedFields(row)).length > 0
  );
}
