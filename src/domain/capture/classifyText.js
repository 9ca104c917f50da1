import { assertCaptureLength, assertItemCount } from "./assertCaptureLimits";
import { parseOutline } from "./outline/parseOutline";
import { findSchedule, resolveSchedule } from "./schedule/findSchedule";
import { joinParts } from "./strings";
import { chooseZone, createZoneHistory } from "./zones/chooseZone";

/** A line's own date or repeat replaces the inherited one, and its own time is added to it. */
function combineSchedules(ownSchedule, inheritedText, context) {
  if (!inheritedText || ownSchedule?.hasDate || ownSchedule?.recurrenceRule)
    return ownSchedule;
  return resolveSchedule(
    joinParts([inheritedText, ownSchedule?.deadlineText], " "),
    context,
  );
}

/** Returns the ClassifiedItem of an outline entry, without its id. */
export function classifyEntry(entry, history, context) {
  const { title, isUrgent, tagNames, steps, note } = entry;
  const header = entry.header ?? tagNames[0] ?? null;
  const ownSchedule = findSchedule(title, context);
  const schedule = combineSchedules(ownSchedule, entry.scheduleText, context);
  const undatedTitle = ownSchedule?.remainingText || title;
  return {
    title,
    ...chooseZone(
      { title: undatedTitle, header, deadline: schedule?.deadline, isUrgent },
      history,
      context.capturedAt,
    ),
    isUrgent,
    deadlineText: schedule?.deadlineText ?? null,
    recurrenceText: schedule?.recurrenceText ?? null,
    header,
    tagNames,
    steps,
    note,
  };
}

/**
 * Sorts `text` on the device into the Classification that POST /ai/sort returns.
 * @throws {CaptureLimitError}
 */
export function classifyText(text, context) {
  assertCaptureLength(text);
  const entries = parseOutline(text, context);
  assertItemCount(entries);

  const history = createZoneHistory(context.tasks);
  const classification = { tasks: [], wins: [], questions: [] };
  entries.forEach((entry, index) => {
    const item = {
      id: `item-${index}`,
      ...classifyEntry(entry, history, context),
    };
    classification[entry.isDone ? "wins" : "tasks"].push(item);
  });
  return classification;
}
