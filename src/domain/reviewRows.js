import { isWin } from "./review";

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
