import { expect, test } from "./support/fixtures";
import { openBoardWithTask } from "./support/taskDetail";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

/** Runs in the page. Hides the toast, and returns whether it covers `point` in the next frame. */
async function hideToastAndHitTest(point) {
  globalThis.quadrille.app.stores.toast.setState({ toast: null });
  await new Promise(requestAnimationFrame);
  return Boolean(document.elementFromPoint(...point).closest("[role=status]"));
}

test("a disappearing toast does not cover the control below it", async ({
  page,
}) => {
  await openBoardWithTask(page, { title: "Pay rent" });
  await page.getByRole("checkbox", { name: "Pay rent" }).tap();
  const toast = page.getByRole("status");
  await toast.evaluate((element) =>
    Promise.all(element.getAnimations().map(({ finished }) => finished)),
  );
  const { x, y } = await page.getByText("What’s on your mind?").boundingBox();

  const isCovered = await page.evaluate(hideToastAndHitTest, [x, y]);

  expect(isCovered).toBe(false);
});
