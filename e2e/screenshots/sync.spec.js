import { openApp, openTab, seedTasks, tapButton } from "../support/app";
import {
  confirmDeleteAll,
  enterWrongCode,
  getCodeInput,
  getSyncSwitch,
  openSignIn,
  readSignInCode,
  requestCode,
  routeApiError,
  signIn,
  submitEmail,
} from "../support/signIn";
import { saveScreenshots, test } from "./support";

async function saveState(page, text, name) {
  await page.getByText(text).waitFor();
  await saveScreenshots(page, name);
}

test("sign-in @main", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Settings");
  await saveScreenshots(page, "sync-card-off");
  await openSignIn(page);
  await saveScreenshots(page, "sign-in-email");
  await submitEmail(page, "you@example.com");
  await getCodeInput(page).fill("204");
  await saveScreenshots(page, "sign-in-code");
  await getCodeInput(page).fill(readSignInCode("you@example.com"));
  await saveState(page, "Up to date", "sync-card-on");
  await tapButton(page, "Delete all data");
  await saveScreenshots(page, "delete-all");
});

test("sign-in errors", async ({ page, context }) => {
  const email = "ada@example.com";
  await openApp(page);
  await openSignIn(page);
  await submitEmail(page, "ada@example");
  await saveState(page, "typos", "sign-in-invalid-email");
  await submitEmail(page, email);
  await enterWrongCode(page, email);
  await saveState(page, "isn’t right", "sign-in-wrong-code");
  await page.clock.fastForward(30_000);
  await routeApiError(page, "/auth/verify", 400, "code_expired");
  await enterWrongCode(page, email);
  await saveState(page, "expired", "sign-in-expired");
  await routeApiError(page, "/auth/verify", 429, "too_many_attempts");
  await enterWrongCode(page, email);
  await saveState(page, "Too many", "sign-in-too-many-attempts");
  await routeApiError(page, "/auth/request", 503, "mail_unavailable");
  await tapButton(page, "Change email");
  await submitEmail(page, email);
  await saveState(page, "couldn’t send", "sign-in-mail-failure");
  await context.setOffline(true);
  await submitEmail(page, email);
  await saveState(page, "Connect to the internet", "sign-in-offline");
});

test("sync statuses", async ({ page, context }) => {
  await openApp(page);
  await signIn(
    page,
    "alexandra.konstantinopoulou.personal@university.example.com",
  );
  await seedTasks(page, [
    { title: "File quarterly taxes", sourceCaptureId: "not a UUID" },
  ]);
  await saveState(page, "1 change refused", "sync-card-refused");
  await routeApiError(page, "/sync*", 503, "database_unavailable");
  await tapButton(page, "Sync now");
  await saveState(page, "Can’t reach", "sync-card-unreachable");
  await context.setOffline(true);
  await saveState(page, "Offline, 1 change", "sync-card-offline");
  await getSyncSwitch(page).tap();
  await saveState(page, "Paused", "sync-card-paused");
  await tapButton(page, "Sign out");
  await saveState(page, "Signed out", "sync-card-signed-out");
  await context.setOffline(false);
  await requestCode(page, "work@example.com");
  await getCodeInput(page).fill(readSignInCode("work@example.com"));
  await saveState(page, "Upload and sync", "sign-in-different-account");
});

test("deletion", async ({ page, context }) => {
  await openApp(page);
  await signIn(page, "grace@example.com");
  await tapButton(page, "Delete cloud data");
  await saveScreenshots(page, "delete-cloud");
  await context.setOffline(true);
  await tapButton(page, "Delete from the cloud");
  await saveState(page, "Couldn’t reach", "delete-cloud-unreachable");
  await tapButton(page, "Cancel");
  await tapButton(page, "Sign out");
  await tapButton(page, "Delete all data");
  await confirmDeleteAll(page, "yes");
  await saveScreenshots(page, "delete-all-signed-out");
});
