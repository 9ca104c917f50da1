import { openApp, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: SMALL_PHONE });

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: "/tags" });
  await tapButton(page, "New tag");
});

test("a sheet opens with its first field focused", async ({ page }) => {
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
});

test("a sheet keeps its focused field visible in the space above a keyboard", async ({
  page,
}) => {
  const field = page.getByRole("textbox", { name: "Also written as" });
  await field.tap();

  await page.setViewportSize({
    ...SMALL_PHONE,
    height: SMALL_PHONE.height - KEYBOARD_HEIGHT,
  });

  await expect(field).toBeInViewport({ ratio: 1 });
});
