import {
  getButton,
  loadSampleAccount,
  openApp,
  tapButton,
} from "../support/app";
import {
  TRIAL_BUTTON,
  chooseBackup,
  enableLimits,
  getSettingsRow,
  openSettingsRow,
  saveBackup,
  setBillingState,
  tapDeveloperControl,
} from "../support/settings";
import { expect, saveScreenshots, test } from "./support";

async function saveWhenVisible(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await saveScreenshots(page, name);
}

/** Makes a billing method stay pending. */
function stallBilling(page, methodName) {
  return page.evaluate((name) => {
    globalThis.quadrille.app.services.billing[name] = () =>
      new Promise(() => {});
  }, methodName);
}

function openPaywall(page, feature) {
  return page.evaluate(
    (value) =>
      globalThis.quadrille.navigation.navigate("Paywall", { feature: value }),
    feature,
  );
}

async function reopenPaywall(page, feature) {
  await tapButton(page, "Close");
  await expect(getSettingsRow(page, "Premium")).toBeVisible();
  await openPaywall(page, feature);
}

test("Settings @main", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await loadSampleAccount(page);
  await page.addStyleTag({
    content: '[aria-label="Developer menu"] { display: none }',
  });
  await saveScreenshots(page, "settings");
  await getSettingsRow(page, "Week starts on").tap();
  await saveScreenshots(page, "settings-week-start");
  await tapButton(page, "Close");
  await getSettingsRow(page, "Appearance").tap();
  await saveScreenshots(page, "settings-appearance");
  await tapButton(page, "Close");
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, "settings-end");
});

test("Settings with limits, and the developer menu", async ({ page }) => {
  await openApp(page);
  await enableLimits(page);
  await saveScreenshots(page, "settings-limits");
  await openSettingsRow(page, "Developer menu");
  await saveScreenshots(page, "settings-developer-menu");
});

test("Privacy", async ({ page }) => {
  await openApp(page, { path: "/privacy" });
  await saveScreenshots(page, "privacy");
  await page.getByText("Backup files stay").scrollIntoViewIfNeeded();
  await saveScreenshots(page, "privacy-end");
});

test("Backup @main", async ({ page }) => {
  await openApp(page, { path: "/backup" });
  await loadSampleAccount(page);
  await saveScreenshots(page, "backup");
  const text = await saveBackup(page);
  await chooseBackup(page, text.slice(0, 500));
  await saveWhenVisible(page, "cut short", "backup-error");
  await chooseBackup(
    page,
    JSON.stringify({ ...JSON.parse(text), draftText: "Buy milk" }),
  );
  await saveWhenVisible(page, "Restore this backup?", "backup-preview");
  await tapButton(page, "Restore");
  await saveWhenVisible(page, "Backup restored.", "backup-restored");
  await chooseBackup(page, text.replace('"origin":', '"source":'));
  await saveWhenVisible(page, "will be left out", "backup-damaged");
});

test.describe("Paywall", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await enableLimits(page);
    await openPaywall(page);
    await expect(getButton(page, TRIAL_BUTTON)).toBeVisible();
  });

  test("offer @main", async ({ page }) => {
    await saveScreenshots(page, "paywall");
    await reopenPaywall(page, "scan");
    await saveWhenVisible(page, TRIAL_BUTTON, "paywall-scan-limit");
    await setBillingState(page, { billingMode: "refuse" });
    await tapButton(page, TRIAL_BUTTON);
    await saveWhenVisible(page, "declined", "paywall-refused");
  });

  test("failed requests", async ({ page }) => {
    await tapButton(page, "Restore purchases");
    await saveWhenVisible(
      page,
      "Nothing to restore",
      "paywall-nothing-to-restore",
    );
    await setBillingState(page, { billingMode: "cancel" });
    await tapButton(page, TRIAL_BUTTON);
    await saveWhenVisible(page, "cancelled", "paywall-cancelled");
    await setBillingState(page, { billingMode: "timeout" });
    await tapButton(page, TRIAL_BUTTON);
    await saveWhenVisible(page, "didn’t answer", "paywall-timeout");
  });

  test("unavailable plans", async ({ page }) => {
    await setBillingState(page, { remainingPassCount: 0 });
    await reopenPaywall(page, "archive");
    await saveWhenVisible(page, "Sold out", "paywall-sold-out");
    await setBillingState(page, { isOffline: true });
    await saveWhenVisible(page, "You’re offline", "paywall-offline");
    await setBillingState(page, {
      isOffline: false,
      billingMode: "notConnected",
      isPremiumFlagForced: false,
    });
    await reopenPaywall(page);
    await saveWhenVisible(page, "Not on sale yet", "paywall-not-on-sale");
  });

  test("pending requests", async ({ page }) => {
    await stallBilling(page, "purchase");
    await tapButton(page, TRIAL_BUTTON);
    await saveScreenshots(page, "paywall-purchasing");
    await stallBilling(page, "getPlans");
    await reopenPaywall(page);
    await saveScreenshots(page, "paywall-loading");
  });

  test("entitlement", async ({ page }) => {
    await tapButton(page, TRIAL_BUTTON);
    await saveWhenVisible(page, "Welcome to Premium", "paywall-success");
    await reopenPaywall(page);
    await saveWhenVisible(page, "You have Premium", "paywall-active");
    await tapButton(page, "Done");
    await tapDeveloperControl(page, "Expire Premium");
    await openPaywall(page);
    await saveWhenVisible(page, "Subscribe for", "paywall-expired");
  });
});
