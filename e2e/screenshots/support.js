import { join } from "node:path";
import { findSeriousViolations } from "../support/axe";
import { test as baseTest, expect } from "../support/fixtures";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const RENDER_DELAY_MS = 300;

/** Gives the page the safe-area insets of the project's device. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: project.metadata.insets,
    });
    await runTest(page);
  },
});

/** Saves the current state in light and dark, and checks each with axe. */
export async function saveScreenshots(page, name) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: join(
        OUTPUT_DIRECTORY,
        test.info().project.name,
        `${name}-${colorScheme}.png`,
      ),
    });
    expect
      .soft(await findSeriousViolations(page), `${name} (${colorScheme})`)
      .toEqual([]);
  }
}

/** Makes every later query wait forever, so that screens stay in their loading state. */
export function blockDatabase(page) {
  return page.evaluate(() => {
    globalThis.quadrille.app.database.read(() => new Promise(() => {}));
  });
}

export { expect };
