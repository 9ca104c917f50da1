import { test as baseTest, expect } from "@playwright/test";
import { clearProviderResponses } from "./provider";

// Chromium reports every failed request itself, including those that a test causes on purpose.
const BROWSER_NETWORK_MESSAGE =
  /^(Failed to load resource|WebSocket connection to)/;

/** Fails any test during which the app logs a warning or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text()))
        problems.push(message.text());
    });
    await clearProviderResponses();

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export { expect };
