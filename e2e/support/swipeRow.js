/** Drags a finger to the left over `locator`, which reveals its swipe action. */
export async function swipeRow(locator) {
  const page = locator.page();
  const { x, y, width } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send("Input.synthesizeScrollGesture", {
    x: x + width - 20,
    y: y + 20,
    xDistance: -160,
    gestureSourceType: "touch",
  });
}
