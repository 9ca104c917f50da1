import { getButton, openApp } from "../support/app";
import { expect, saveScreenshots, test } from "./support";

test("a database that cannot be opened @main", async ({ page, context }) => {
  // In the preview, only the first tab can open the database.
  await openApp(page);
  const secondPage = await context.newPage();

  await secondPage.goto("/");

  await expect(getButton(secondPage, "Try again")).toBeVisible();
  await saveScreenshots(secondPage, "error-boundary");
});
