import { tapButton } from "./app";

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
