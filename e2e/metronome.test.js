import assert from "node:assert/strict";
import { after, test } from "node:test";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

const getDial = (page) => page.getByRole("slider", { name: "Tempo" });
const getBpm = async (page) => Number(await getDial(page).getAttribute("aria-valuenow"));

/** Drags around the dial's ring. Angles are degrees clockwise from the top. */
async function turnDial(page, fromDegrees, toDegrees) {
  const { x, y, width } = await getDial(page).boundingBox();
  function moveTo(degrees) {
    const radians = (degrees * Math.PI) / 180;
    return page.mouse.move(
      x + width * (0.5 + 0.37 * Math.sin(radians)),
      y + width * (0.5 - 0.37 * Math.cos(radians)),
    );
  }
  const stepCount = 12;
  await moveTo(fromDegrees);
  await page.mouse.down();
  for (let step = 1; step <= stepCount; step++) {
    await moveTo(fromDegrees + (step * (toDegrees - fromDegrees)) / stepCount);
  }
  await page.mouse.up();
}

const waitForBpm = (page, bpm) => page.locator(`[role=slider][aria-valuenow="${bpm}"]`).waitFor();

test("acceptance check 5: turning the dial up at 240 BPM leaves it at 240", async (t) => {
  const { page } = await openTestDevice(t, stack, { path: "/play" });
  await turnDial(page, -100, 140);
  await waitForBpm(page, 240);

  await turnDial(page, 135, 300);
  await page.getByRole("button", { name: "Faster" }).click();
  await page.getByRole("button", { name: "Start" }).click();
  await page.getByRole("button", { name: "Stop" }).waitFor();

  assert.equal(await getBpm(page), 240);
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("the tempo and a saved preset return after a restart", async (t) => {
  const { page, openApp } = await openTestDevice(t, stack, { path: "/play" });
  await turnDial(page, 0, 90);
  await waitForBpm(page, 130);
  await page.getByRole("button", { name: "Save preset" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Tremolo");
  await page.keyboard.press("Enter");
  await page.getByRole("radio", { name: "Tremolo · 130" }).waitFor();

  await openApp("/play");

  assert.equal(await getBpm(page), 130);
  assert.ok(await page.getByRole("radio", { name: "Tremolo · 130" }).isChecked());
});
