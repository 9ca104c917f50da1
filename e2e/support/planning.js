import { tapButton } from "./app";

export const FOCUS_TASKS = [
  { title: "Fix the checkout bug", zone: 1, tagNames: ["Launch"] },
  {
    title: "File taxes",
    zone: 2,
    deadline: "2027-01-12",
    steps: [
      { text: "Sort the receipts", isDone: true },
      { text: "Check the totals", minutes: 20 },
    ],
  },
];

/** Taps the Row whose label is `label`, whatever its value or description. */
export function tapRow(scope, label) {
  return scope
    .getByRole("button", { name: new RegExp(`^${label}(,|$)`) })
    .tap();
}

export async function openLater(page) {
  await tapButton(page, "More");
  await tapRow(page.getByRole("dialog"), "Later");
}

export function typeSearchQuery(page, query) {
  return page.getByRole("searchbox").fill(query);
}
