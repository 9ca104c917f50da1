import { buildReviewRows } from "../reviewRows";

function createItem(id, fields) {
  return { id, action: "add", isUrgent: false, tagNames: [], ...fields };
}

function getHeadings(items) {
  return buildReviewRows(items, [], false)
    .filter((row) => row.type === "heading")
    .map((row) => row.label);
}

test("lists urgent items, projects, other tasks, updates and wins in that order", () => {
  const items = [
    createItem("a", { action: "addWin" }),
    createItem("b", { action: "update" }),
    createItem("c"),
    createItem("d", { tagNames: ["Launch"] }),
    createItem("e", { isUrgent: true }),
  ];

  expect(getHeadings(items)).toEqual([
    "Urgent",
    "Launch",
    "No project",
    "Updates",
    "Wins",
  ]);
});

test.each([
  [{}, "Tasks"],
  [{ tagNames: ["Launch", "Home"] }, "Launch"],
  [{ isUrgent: true, tagNames: ["Launch"] }, "Urgent"],
  [{ isUrgent: true, action: "update" }, "Urgent"],
  [{ isUrgent: true, action: "complete" }, "Wins"],
])("lists an item with %j only under %j", (fields, heading) => {
  expect(getHeadings([createItem("a", fields)])).toEqual([heading]);
});

test("lists the questions directly after the urgent items", () => {
  const items = [createItem("a"), createItem("b", { isUrgent: true })];

  const rows = buildReviewRows(items, [{ id: "question" }], false);

  expect(rows.slice(0, 3).map((row) => row.key)).toEqual([
    "urgent",
    "item:b",
    "question",
  ]);
});

test.each([
  [false, { type: "duplicateToggle", count: 1 }],
  [true, { type: "duplicate", item: { id: "a" } }],
])(
  "with areDuplicatesShown=%s ends with %j",
  (areDuplicatesShown, expected) => {
    const rows = buildReviewRows(
      [createItem("a", { action: "skip" })],
      [],
      areDuplicatesShown,
    );

    expect(rows.at(-1)).toMatchObject(expected);
  },
);
