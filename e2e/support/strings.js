/** Returns the centre of a string's sounding length. `name` is its label: "String 8, A4". */
export async function getStringPoint(page, name) {
  const { x, y, width, height } = await page.getByRole("button", { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2, bridgeX: x };
}

/** Returns `(type, points)`, which sends a touch event with one finger at each point. */
export async function createTouchDispatcher({ context, page }) {
  const session = await context.newCDPSession(page);
  return (type, points = []) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
}
