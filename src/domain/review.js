import { formatCount, preventLineBreaks } from "./text";
import { ZONES, ZONE_LABELS } from "./zones";

/*
 * Turns the items of `buildReview` and the user's edits into what the Review screen says and saves.
 * An edit holds changed item fields, or `isExcluded` for an unchecked item.
 */

export function isWin(item) {
  return item.action === "addWin" || item.action === "complete";
}

export function createsTask(item) {
  return item.action === "add" || item.action === "addWin";
}

export function changesTask(item) {
  return item.action === "update" || item.action === "complete";
}

export function applyItemEdits(items, editsByItemId) {
  return items.map((item) => ({
    deferredUntil: null,
    isExcluded: false,
    ...item,
    ...editsByItemId[item.id],
  }));
}

/** Returns "3 tasks, 1 win", for the items that are checked. */
export function summarizeItems(items) {
  const includedItems = items.filter((item) => !item.isExcluded);
  const parts = [
    [includedItems.filter((item) => item.action === "add").length, "task"],
    [includedItems.filter(isWin).length, "win"],
    [includedItems.filter((item) => item.action === "update").length, "update"],
  ];
  return parts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => preventLineBreaks(formatCount(count, noun)))
    .join(", ");
}

/** Returns "Added 2 to Critical, 1 to Later", or a count when no open task was added. */
export function describeAddedItems(items) {
  const addedItems = items.filter(
    (item) => item.action === "add" && !item.isExcluded,
  );
  if (addedItems.length === 0) {
    const summary = summarizeItems(items);
    return summary
      ? `Saved ${summary}`
      : "Nothing new. Your board is up to date.";
  }
  const destinations = [
    ...ZONES.map((zone) => [
      addedItems.filter((item) => item.zone === zone && !item.deferredUntil)
        .length,
      ZONE_LABELS[zone].shortName,
    ]),
    [addedItems.filter((item) => item.deferredUntil).length, "Later"],
  ];
  return `Added ${destinations
    .filter(([count]) => count > 0)
    .map(([count, name]) => `${count} to ${name}`)
    .join(", ")}`;
}

/** Returns what an "update" or "complete" item does: "Updates the task on your board: 2 new steps". */
export function describeTaskChanges(item) {
  const { zone, deadline, recurrenceRule, note } =
    item.matchedTaskChanges ?? {};
  const changes = [
    zone && "now urgent",
    deadline && (recurrenceRule ? "new repeat" : "new deadline"),
    item.steps.length > 0 && formatCount(item.steps.length, "new step"),
    item.tickedStepIds.length > 0 &&
      `${formatCount(item.tickedStepIds.length, "step")} ticked`,
    note && "more in its note",
  ].filter(Boolean);
  const effect =
    item.action === "complete"
      ? "Ticks off the task on your board"
      : "Updates the task on your board";
  if (changes.length === 0) return effect;
  return `${effect}: ${changes.map(preventLineBreaks).join(", ")}`;
}

/** Returns the fields of the task that `item` creates, with its `steps` and `tagNames`. */
export function toTaskDraft(item, sourceCaptureId) {
  const {
    title,
    zone,
    deadline,
    note,
    tagNames,
    deferredUntil,
    sourceFingerprint,
    sourceDeadlineText,
  } = item;
  const isDone = item.action === "addWin";
  return {
    title,
    zone,
    deadline,
    note,
    tagNames,
    deferredUntil,
    isDone,
    isWin: isDone,
    unsorted: Boolean(item.unsorted),
    recurrenceRule: item.recurrenceRule,
    steps: item.steps.map((step) => ({
      ...step,
      isDone: isDone || step.isDone,
    })),
    sourceCaptureId,
    sourceFingerprint,
    sourceDeadlineText,
    sourceIsUrgent: item.isUrgent,
  };
}
