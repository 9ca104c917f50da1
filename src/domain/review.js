import { formatCount } from "./text";
import { ZONES, ZONE_LABELS } from "./zones";

/*
 * Turns the items of `buildReview` and the user's edits into what the Review screen lists and saves.
 * An edit holds changed item fields, `isExcluded` for an unchecked item, or `isAddedAnyway`.
 */

const NO_BREAK_SPACE = "\u00a0";

const isWin = (item) => item.action === "addWin" || item.action === "complete";

export function createsTask(item) {
  return item.action === "add" || item.action === "addWin";
}

export function changesTask(item) {
  return item.action === "update" || item.action === "complete";
}

export function applyItemEdits(items, editsByItemId) {
  return items.map((item) => {
    const editedItem = {
      deferredUntil: null,
      isExcluded: false,
      ...item,
      ...editsByItemId[item.id],
    };
    if (item.action !== "skip" || !editedItem.isAddedAnyway) return editedItem;
    return {
      ...editedItem,
      action: item.isDone ? "addWin" : "add",
      matchedTaskId: null,
      matchedTaskChanges: null,
    };
  });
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
    .map(([count, noun]) =>
      formatCount(count, noun).replace(" ", NO_BREAK_SPACE),
    )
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
  const verb = item.action === "complete" ? "Ticks off" : "Updates";
  return `${verb} the task on your board${changes.length > 0 ? `: ${changes.join(", ")}` : ""}`;
}

function createSection(key, label, items) {
  if (items.length === 0) return [];
  return [
    { type: "heading", key, label },
    ...items.map((item) => ({ type: "item", key: `item:${item.id}`, item })),
  ];
}

function createProjectSections(items) {
  const projectNames = [
    ...new Set(items.map((item) => item.tagNames[0])),
  ].filter(Boolean);
  return [
    ...projectNames.flatMap((name) =>
      createSection(
        `project:${name}`,
        name,
        items.filter((item) => item.tagNames[0] === name),
      ),
    ),
    ...createSection(
      "noProject",
      projectNames.length > 0 ? "No project" : "Tasks",
      items.filter((item) => item.tagNames.length === 0),
    ),
  ];
}

/** Returns the list rows: urgent items, questions, the Later offer, projects, updates, wins and duplicates. */
export function buildReviewRows(items, questions, areDuplicatesShown) {
  const urgentItems = items.filter(
    (item) =>
      item.isUrgent && (item.action === "add" || item.action === "update"),
  );
  const selectOtherItems = (action) =>
    items.filter((item) => item.action === action && !item.isUrgent);
  const duplicates = items.filter((item) => item.action === "skip");
  return [
    ...createSection("urgent", "Urgent", urgentItems),
    ...questions.map((question) => ({
      type: "question",
      key: question.id,
      question,
    })),
    { type: "laterOffer", key: "laterOffer" },
    ...createProjectSections(selectOtherItems("add")),
    ...createSection("updates", "Updates", selectOtherItems("update")),
    ...createSection("wins", "Wins", items.filter(isWin)),
    ...(duplicates.length > 0
      ? [
          {
            type: "duplicateToggle",
            key: "duplicates",
            count: duplicates.length,
          },
        ]
      : []),
    ...(areDuplicatesShown
      ? duplicates.map((item) => ({
          type: "duplicate",
          key: `duplicate:${item.id}`,
          item,
        }))
      : []),
  ];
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
