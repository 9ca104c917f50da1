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

/** Copies to `target` what only `duplicate` has, and marks `duplicate` as skipped. Mutates both. */
export function mergeDraft(target, duplicate) {
  const getUnion = (a, b) => [...a, ...b.filter((value) => !a.includes(value))];
  target.isUrgent ||= duplicate.isUrgent;
  target.projectName ??= duplicate.projectName;
  target.tagNames = getUnion(target.tagNames, duplicate.tagNames);
  target.steps = getUnion(target.steps, duplicate.steps);
  target.note = joinParts(getUnion([target.note], [duplicate.note]), "\n");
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
