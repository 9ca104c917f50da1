import { createEmail } from "../dev/testing/apiServer";
import { getButton, openApp, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  enterWrongCode,
  getCodeInput,
  getSyncSwitch,
  openSignIn,
  readSignInCode,
  requestCode,
  routeApiError,
  signIn,
  submitEmail,
} from "./support/signIn";

let email;

test.beforeEach(async ({ page }) => {
  email = createEmail();
  await openApp(page);
});

test("a pasted email subject signs in", async ({ page }) => {
  await requestCode(page, email);

  await getCodeInput(page).fill(
    `${readSignInCode(email)} is your Quadrille sign-in code`,
  );

  await expect(getSyncSwitch(page)).toBeChecked();
});

test("a wrong code is explained and cleared", async ({ page }) => {
  await requestCode(page, email);

  await enterWrongCode(page, email);

  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await expect(getCodeInput(page)).toBeEmpty();
});

test("five wrong codes require a new one", async ({ page }) => {
  await requestCode(page, email);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterWrongCode(page, email);
    await expect(getCodeInput(page)).toBeEmpty();
  }

  await expect(page.getByText("Too many wrong tries")).toBeVisible();
});

test("an expired code is explained", async ({ page }) => {
  await routeApiError(page, "/auth/verify", 400, "code_expired");
  await requestCode(page, email);

  await getCodeInput(page).fill(readSignInCode(email));

  await expect(page.getByText("That code has expired")).toBeVisible();
});

test("a new code can be sent after the countdown", async ({ page }) => {
  await requestCode(page, email);
  const firstCode = readSignInCode(email);
  await expect(page.getByText(/^Resend in \d+ seconds/)).toBeVisible();

  await page.clock.fastForward(30_000);
  await tapButton(page, "Resend code");

  await expect.poll(() => readSignInCode(email)).not.toBe(firstCode);
});

test("a mail failure is explained and keeps the address", async ({ page }) => {
  await routeApiError(page, "/auth/request", 503, "mail_unavailable");
  await openSignIn(page);

  await submitEmail(page, email);

  await expect(page.getByText("We couldn’t send the email")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
});

test("being offline is explained", async ({ page, context }) => {
  await openSignIn(page);
  await context.setOffline(true);

  await submitEmail(page, email);

  await expect(page.getByText("Connect to the internet")).toBeVisible();
});

test.describe("a different email", () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, createEmail());
    await tapButton(page, "Sign out");
    await requestCode(page, email);
  });

  test("sends no sync request if the upload is cancelled", async ({ page }) => {
    const requestedUrls = [];
    page.on("request", (request) => requestedUrls.push(request.url()));

    await getCodeInput(page).fill(readSignInCode(email));
    await tapButton(page, "Cancel");

    await expect(getButton(page, "Email me a code")).toBeVisible();
    expect(requestedUrls).toEqual([expect.stringContaining("/auth/verify")]);
  });

  test("syncs once the upload is confirmed", async ({ page }) => {
    await getCodeInput(page).fill(readSignInCode(email));
    await tapButton(page, "Upload and sync");

    await expect(getSyncSwitch(page)).toContainText(`Up to date · ${email}`);
  });
});
