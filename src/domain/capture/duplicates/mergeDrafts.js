import { areEquivalentPhrases } from "../schedule/findSchedule";
import { joinParts } from "../strings";

/** Returns whether two lines of one capture can be one task, whatever their titles. */
export function canBeSameTask(a, b, context) {
  if (a.isDone !== b.isDone) return false;
  if (a.projectName && b.projectName && a.projectName !== b.projectName)
    return false;
  if (!a.deadline || !b.deadline) return true;
  if (a.deadline !== b.deadline || a.recurrenceRule !== b.recurrenceRule)
    return false;
  // A page is scanned again on other days, when "tomorrow" and "Tuesday" no longer agree.
  return (
    context.kind !== "photo" ||
    areEquivalentPhrases(a.sourceDeadlineText, b.sourceDeadlineText, context)
  );
}

function getUnion(a, b) {
  return [...new Set([...a, ...b])];
}

function mergeSteps(steps, otherSteps) {
  const findStep = (candidates, { text }) =>
    candidates.find((step) => step.text === text);
  return [
    ...steps.map((step) =>
      findStep(otherSteps, step)?.isDone ? { ...step, isDone: true } : step,
    ),
    ...otherSteps.filter((step) => !findStep(steps, step)),
  ];
}

/** Copies to `target` what only `duplicate` has, and marks `duplicate` as skipped. Mutates both. */
export function mergeDraft(target, duplicate) {
  target.isUrgent ||= duplicate.isUrgent;
  target.projectName ??= duplicate.projectName;
  target.tagNames = getUnion(target.tagNames, duplicate.tagNames);
  target.steps = mergeSteps(target.steps, duplicate.steps);
  for (const field of ["note", "headerNote"])
    target[field] = joinParts(
      getUnion([target[field]], [duplicate[field]]),
      "\n",
    );
  if (duplicate.deadline && !target.deadline) {
    const {
      deadline,
      alternativeDeadline,
      recurrenceRule,
      sourceDeadlineText,
      zone,
      reason,
    } = duplicate;
    Object.assign(target, {
      deadline,
      alternativeDeadline,
      recurrenceRule,
      sourceDeadlineText,
      zone,
      reason,
    });
  }
  duplicate.action = "skip";
}
