import {
  getTab,
  getTaskCard,
  longPress,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "./support/app";
import { getDraftInput } from "./support/capture";
import { expect, test } from "./support/fixtures";

// These journeys run with animations, which the other files turn off.
test.use({ contextOptions: { reducedMotion: "no-preference" } });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [
    { title: "Pay rent", zone: 1 },
    { title: "File taxes", zone: 1 },
    { title: "Learn Spanish", zone: 2 },
    { title: "Browse sofas", zone: 4 },
  ]);
});

test("a tile shows its zone", async ({ page }) => {
  await openTab(page, "Drains");

  await expect(getTaskCard(page, "Browse sofas")).toBeInViewport();
});

test("a swipe selects the next zone", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await getTaskCard(page, "Learn Spanish").waitFor();

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 350, y: 550 }],
  });
  for (let x = 320; x > 30; x -= 30) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x, y: 550 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });

  await expect(getTab(page, "Strategic")).toHaveAttribute(
    "aria-selected",
    "true",
  );
});

test("a completed task moves to the collapsed done section", async ({
  page,
}) => {
  await page.getByRole("checkbox", { name: "Pay rent" }).tap();
  await expect(getTaskCard(page, "Pay rent")).toBeHidden();

  await tapButton(page, "1 done");

  await expect(page.getByRole("checkbox", { name: "Pay rent" })).toBeChecked();
});

test("a long press moves a task to another zone", async ({ page }) => {
  await longPress(getTaskCard(page, "Pay rent"));

  await page.getByRole("radio", { name: "Demands" }).tap();

  await expect(getTab(page, "Demands, 0 of 1 done")).toBeVisible();
});

test("Undo brings a deleted task back", async ({ page }) => {
  await longPress(getTaskCard(page, "Pay rent"));
  await tapButton(page, "Delete");
  await expect(getTab(page, "Critical, 0 of 1 done")).toBeVisible();

  await tapButton(page, "Undo");

  await expect(getTaskCard(page, "Pay rent")).toBeVisible();
});

test("the capture bar opens Capture with the text box focused", async ({
  page,
}) => {
  await tapButton(page, "What’s on your mind?");

  await expect(getDraftInput(page)).toBeFocused();
});
