import assert from "node:assert/strict";
import { after, test } from "node:test";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { getButton } from "./support/locators.js";
import { advancePracticeTime } from "./support/practiceTimer.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

/** Waits until the cursor covers the bar named `barName`, and the bar is inside the viewport. */
function waitForCursorAt(page, barName) {
  return page.waitForFunction((name) => {
    const getRect = (selector) => document.querySelector(selector).getBoundingClientRect();
    const cursor = getRect("[data-testid=bar-cursor]");
    const viewport = getRect("[data-testid=score-viewport]");
    const bar = getRect(`[aria-label="${name}"], [aria-label="${name}, in the loop"]`);
    const isCovered = Math.hypot(cursor.left - bar.left, cursor.top - bar.top) < 1;
    return isCovered && bar.top >= viewport.top - 1 && bar.bottom <= viewport.bottom + 1;
  }, barName);
}

test("acceptance check 6: finishing after 20 s saves no session and shows the toast", async (t) => {
  const { page, openApp } = await openTestDevice(t, stack, { path: "/scores/jasmine-flower" });
  await getButton(page, "Practise").click();
  await page.getByRole("button", { name: /^Pause timer/ }).waitFor();
  await advancePracticeTime(page, 20);

  await getButton(page, "Finish").click();

  await page.getByText("Practice under 30 seconds isn’t saved.").waitFor();
  await openApp("/history");
  await page.getByText("No practice yet").waitFor();
  assert.equal(await page.getByText("Jasmine Flower").filter({ visible: true }).count(), 0);
});

test("a downloaded score is looped offline, saved and resumed", async (t) => {
  const { page, openApp, setAirplaneMode } = await openTestDevice(t, stack, {
    path: "/scores/dance-of-the-golden-snake",
  });
  await getButton(page, "Download for offline").click();
  await page.getByText("is ready offline").waitFor();
  await setAirplaneMode(true);
  await getButton(page, "Practise").click();

  await getButton(page, "Loop").click();
  await getButton(page, "Bar 3").click();
  await getButton(page, "Bar 4").click();
  await page.getByRole("switch", { name: "Melody" }).click();
  await getButton(page, "Play").click();
  await getButton(page, "Faster").click();
  await waitForCursorAt(page, "Bar 4");
  await waitForCursorAt(page, "Bar 3");
  assert.deepEqual(await findAccessibilityViolations(page), []);

  await advancePracticeTime(page, 170);
  await getButton(page, "Finish").click();
  await page.getByText(/^[34] minutes practised$/).waitFor();
  await openApp("/");
  await page.getByRole("button", { name: /^Resume/ }).click();
  await getButton(page, "Stop looping: Bars 3–4").waitFor();
  assert.equal(await page.getByText("101% of 104").count(), 1);
});

test("in landscape the score scrolls ahead of the bar being played", async (t) => {
  const { page } = await openTestDevice(t, stack, {
    path: "/practice/jingle-bells",
    viewport: { width: 740, height: 340 },
  });
  const getScrollOffset = () => page.getByTestId("score-scroll").evaluate((view) => view.scrollTop);
  await getButton(page, "Bar 6").click();
  const startOffset = await getScrollOffset();

  await waitForCursorAt(page, "Bar 8");

  const currentBar = await getButton(page, "Bar 8").boundingBox();
  const viewport = await page.getByTestId("score-viewport").boundingBox();
  assert.ok((await getScrollOffset()) > startOffset);
  assert.ok(currentBar.y + 2 * currentBar.height <= viewport.y + viewport.height);
});
