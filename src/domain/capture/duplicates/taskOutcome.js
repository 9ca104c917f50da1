import { toDateString } from "../../dates";
import { getDeadlineDate } from "../../deadlines";
import { Zone } from "../../zones";
import { areEquivalentPhrases } from "../schedule/findSchedule";
import { findNewDetails } from "./details";
import { getSourceWordings } from "./sourceFingerprint";

/** Returns "open", "done" (this week), "archived" or "binned". */
export function getTaskState(task) {
  if (task.deletedAt) return "binned";
  if (task.isArchived) return "archived";
  return task.isDone ? "done" : "open";
}

function wasCaptured(task) {
  return getSourceWordings(task).length > 0;
}

/** Returns whether `task` was created by completing a repeating task. */
function isNextOccurrence(task) {
  return Boolean(task.recurrenceRule) && !wasCaptured(task);
}

export function hasSameSourcePhrase(draft, task, context) {
  return (
    Boolean(draft.sourceDeadlineText && task.sourceDeadlineText) &&
    areEquivalentPhrases(
      draft.sourceDeadlineText,
      task.sourceDeadlineText,
      context,
    )
  );
}

function hasNewStar(draft, task) {
  const wasCapturedUnstarred =
    wasCaptured(task) && task.sourceIsUrgent === false;
  return (
    draft.isUrgent &&
    !task.sourceIsUrgent &&
    (wasCapturedUnstarred || task.zone !== Zone.CRITICAL)
  );
}

function hasNewSchedule(draft, task, context) {
  if (!draft.deadline || hasSameSourcePhrase(draft, task, context))
    return false;
  if (draft.recurrenceRule) return draft.recurrenceRule !== task.recurrenceRule;
  // The date on the page is that of an earlier occurrence.
  if (context.kind === "photo" && isNextOccurrence(task)) return false;
  // "Friday" adds nothing to a deadline on Friday at 15:00.
  return !task.deadline?.startsWith(draft.deadline);
}

function hasNewOpenDetails(draft, task) {
  const details = findNewDetails(draft, task);
  return Boolean(details?.note || details?.steps.some((step) => !step.isDone));
}

/** Returns whether a match of the same title still needs a Question. */
export function needsConfirmation(draft, task, context) {
  const state = getTaskState(task);
  if (draft.isDone || state === "open") return false;
  if (context.kind !== "photo" && state === "done") return true;
  const hasOtherDeadline =
    Boolean(task.sourceDeadlineText) && hasNewSchedule(draft, task, context);
  return (
    hasOtherDeadline ||
    hasNewOpenDetails(draft, task) ||
    (state !== "done" && hasNewStar(draft, task))
  );
}

/** A crossed-out line that is already recorded does not complete the following occurrence. */
function canComplete({ task, hasFinishedMatch }, { kind, capturedAt }) {
  if (!task.recurrenceRule) return true;
  if (kind === "photo") return !isNextOccurrence(task) && !hasFinishedMatch;
  const isDueLater =
    task.deadline && getDeadlineDate(task.deadline) > toDateString(capturedAt);
  return !(hasFinishedMatch && isDueLater);
}

/** Returns the source fields to store, so that the next capture of the line finds nothing new. */
function getSourceChanges(draft, task, context) {
  const hasNewPhrase =
    draft.sourceDeadlineText && !hasSameSourcePhrase(draft, task, context);
  return {
    ...(hasNewStar(draft, task) && { sourceIsUrgent: true }),
    ...(hasNewPhrase && { sourceDeadlineText: draft.sourceDeadlineText }),
  };
}

function getVisibleChanges(draft, task, context) {
  const { deadline, recurrenceRule } = draft;
  return {
    ...(hasNewStar(draft, task) && { zone: Zone.CRITICAL }),
    ...(hasNewSchedule(draft, task, context) && {
      deadline,
      ...(recurrenceRule && { recurrenceRule }),
    }),
  };
}

/** Returns `{ action, changes }` for a draft that is the same task as `match.task`. */
export function getTaskOutcome(draft, match, context) {
  const { task } = match;
  const isOpen = getTaskState(task) === "open";
  if (draft.isDone)
    return {
      action: isOpen && canComplete(match, context) ? "complete" : "skip",
      changes: {},
    };

  const visibleChanges = isOpen ? getVisibleChanges(draft, task, context) : {};
  const isUpdate =
    Object.keys(visibleChanges).length > 0 ||
    (isOpen && findNewDetails(draft, task) !== null);
  return {
    action: isUpdate ? "update" : "skip",
    changes: { ...visibleChanges, ...getSourceChanges(draft, task, context) },
  };
}
