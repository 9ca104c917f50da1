import { findMatchExcerpts } from "../results";

const TAGS_BY_ID = new Map([["tag", { name: "Finance" }]]);
const TASK = {
  title: "File taxes",
  note: "The taxes are in the blue folder",
  delegatedTo: "Zoë",
  steps: [{ text: "Sort the receipts" }],
  tagIds: ["tag"],
};

test.each([
  [["taxes"], []],
  [["fin"], [{ field: "tag", text: "Finance" }]],
  [["zoe"], [{ field: "delegate", text: "Zoë" }]],
  [["folder", "blue"], [{ field: "note", text: TASK.note }]],
  [
    ["file", "receipts", "blue"],
    [
      { field: "step", text: "Sort the receipts" },
      { field: "note", text: TASK.note },
    ],
  ],
])(
  "explains those of the words %j that the title lacks",
  (words, expectedExcerpts) => {
    expect(findMatchExcerpts(TASK, words, TAGS_BY_ID)).toEqual(
      expectedExcerpts,
    );
  },
);
