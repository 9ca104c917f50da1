import { getButton, openApp, restartApp, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  TRIAL_BUTTON,
  getSettingsRow,
  openSettingsRow,
  setBillingState,
  tapDeveloperControl,
} from "./support/settings";

const getPlan = (page, name) => page.getByRole("radio", { name });

test.beforeEach(({ page }) => openApp(page));

test("the plans show the store's prices, trial and remaining passes", async ({
  page,
}) => {
  await setBillingState(page, { remainingPassCount: 7 });

  await openSettingsRow(page, "Premium");

  await expect(page.getByRole("radio")).toHaveText([
    /Annual.*7 days free.*\$29\.99/,
    /Monthly.*\$3\.99/,
    /Lifetime.*7 of 500 passes left.*\$79\.99/,
  ]);
});

test("the selected plan is the one purchased", async ({ page }) => {
  await openSettingsRow(page, "Premium");

  await getPlan(page, "Lifetime").tap();
  await tapButton(page, "Buy for $79.99");
  await tapButton(page, "Done");

  await expect(getSettingsRow(page, "Premium")).toContainText("Lifetime");
});

for (const [response, expectedMessage] of [
  ["Cancel", "Purchase cancelled"],
  ["Time out", "The store didn’t answer"],
]) {
  test(`the billing response "${response}" is explained`, async ({ page }) => {
    await tapDeveloperControl(page, response);
    await openSettingsRow(page, "Premium");

    await tapButton(page, TRIAL_BUTTON);

    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  });
}

test("a plan that sells out during the purchase is no longer offered", async ({
  page,
}) => {
  await openSettingsRow(page, "Premium");
  await getPlan(page, "Lifetime").tap();
  await setBillingState(page, { remainingPassCount: 0 });

  await tapButton(page, "Buy for $79.99");

  await expect(getPlan(page, "Lifetime, Sold out")).toBeDisabled();
  await expect(getPlan(page, "Annual")).toBeChecked();
});

test("Restore purchases says when there is nothing to restore", async ({
  page,
}) => {
  await openSettingsRow(page, "Premium");

  await tapButton(page, "Restore purchases");

  await expect(page.getByRole("alert")).toContainText("Nothing to restore");
});

test("Try again loads prices that timed out", async ({ page }) => {
  await tapDeveloperControl(page, "No prices");
  await openSettingsRow(page, "Premium");
  await getButton(page, "Try again").waitFor();
  await setBillingState(page, { billingMode: "accept" });

  await tapButton(page, "Try again");

  await expect(getButton(page, TRIAL_BUTTON)).toBeVisible();
});

test("an expired trial shows its end date", async ({ page }) => {
  await openSettingsRow(page, "Premium");
  await tapButton(page, TRIAL_BUTTON);
  await tapButton(page, "Done");

  await restartApp(page, { time: "2027-01-20T09:00:00Z" });
  await openSettingsRow(page, "Premium, Expired");

  await expect(page.getByRole("alert")).toContainText(
    "ended on 18 January 2027",
  );
});

test("without a connected store nothing is for sale", async ({ page }) => {
  await tapDeveloperControl(page, "Not on sale");

  await openSettingsRow(page, "Premium");

  await expect(page.getByText("Not on sale yet")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
});
