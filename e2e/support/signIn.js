import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { findSignInCodes } from "../../dev/testing/apiServer";
import { API_LOG_PATH, API_URL } from "./addresses";
import { openTab, tapButton } from "./app";

export const getSyncSwitch = (page) =>
  page.getByRole("switch", { name: /^Sync is/ });

export const getCodeInput = (page) =>
  page.getByRole("textbox", { name: "6-digit code" });

/** Returns the latest code that the API server printed for `email`. */
export function readSignInCode(email) {
  return findSignInCodes(readFileSync(API_LOG_PATH, "utf8"), email).at(-1);
}

export function enterWrongCode(page, email) {
  return getCodeInput(page).fill(
    readSignInCode(email) === "000000" ? "000001" : "000000",
  );
}

export async function openSignIn(page) {
  await openTab(page, "Settings");
  await getSyncSwitch(page).tap();
}

export async function submitEmail(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await tapButton(page, "Email me a code");
}

export async function requestCode(page, email) {
  await openSignIn(page);
  await submitEmail(page, email);
  await getCodeInput(page).waitFor();
}

/** Signs in from any tab, and ends in Settings after the first sync. */
export async function signIn(page, email) {
  await requestCode(page, email);
  await getCodeInput(page).fill(readSignInCode(email));
  await expect(getSyncSwitch(page)).toContainText("Up to date");
}

/** Answers the API's `path` with an error that the real server gives only in special conditions. */
export function routeApiError(page, path, status, error) {
  return page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, json: { error, message: error } }),
  );
}

export async function confirmDeleteAll(page, confirmation = "DELETE") {
  await page
    .getByRole("textbox", { name: "Type DELETE to confirm" })
    .fill(confirmation);
  await tapButton(page, "Delete everything");
}
