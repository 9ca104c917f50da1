import { formatMinutes } from "../dateFormats";
import { MAX_STEPS_PER_TASK } from "../limits";
import { normalizeName } from "../text";

/** Returns "2 of 4 · 35 min left". A "+" marks a total that omits open steps without an estimate. */
export function describePlanProgress(steps) {
  const openSteps = steps.filter((step) => !step.isDone);
  const countLabel = `${steps.length - openSteps.length} of ${steps.length}`;
  const minutes = openSteps.reduce((sum, step) => sum + (step.minutes ?? 0), 0);
  if (minutes === 0) return countLabel;
  const suffix = openSteps.every((step) => step.minutes) ? "" : "+";
  return `${countLabel} · ${formatMinutes(minutes)}${suffix} left`;
}

/** Returns the `order` of a step appended to the ordered `steps`. */
export function getNextOrder(steps) {
  return steps.length === 0 ? 0 : steps.at(-1).order + 1;
}

/** Returns the `{ id, order }` edits that move the step `stepId` to `toIndex`. */
export function getMoveEdits(steps, stepId, toIndex) {
  const movedStep = steps.find((step) => step.id === stepId);
  if (!movedStep) return [];
  const reorderedSteps = steps.filter((step) => step !== movedStep);
  reorderedSteps.splice(toIndex, 0, movedStep);
  return reorderedSteps.flatMap((step, order) =>
    step.order === order ? [] : [{ id: step.id, order }],
  );
}

/** Returns a function that returns those of `steps` that have a given text, in any case or spacing. */
export function createStepTextIndex(steps) {
  const stepsByText = new Map();
  for (const step of steps) {
    const key = normalizeName(step.text);
    stepsByText.set(key, [...(stepsByText.get(key) ?? []), step]);
  }
  return (text) => stepsByText.get(normalizeName(text)) ?? [];
}

/** Returns those of `generatedSteps` that `steps` does not have yet and has room for. */
export function selectNewSteps(steps, generatedSteps) {
  const findStepsByText = createStepTextIndex(steps);
  return generatedSteps
    .filter(({ text }) => findStepsByText(text).length === 0)
    .slice(0, Math.max(0, MAX_STEPS_PER_TASK - steps.length))
    .map(({ text, minutes = null }) => ({ text, minutes, origin: "ai" }));
}
