import assert from "node:assert/strict";
import { after, suite, test } from "node:test";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { createAccount, signIn, signInFromScreen } from "./support/signIn.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

function getButton(page, name) {
  return page.getByRole("button", { name });
}

/** Resolves to the pixel width of the current step's picture, once it has decoded. */
function getPictureWidth(page) {
  return page
    .getByTestId("step-pager")
    .getByRole("img")
    .evaluate((image) => image.decode().then(() => image.naturalWidth));
}

/** Opens a device that downloads no picture, which is most of a first launch's work. */
async function openDeviceWithoutImages(t, path) {
  const device = await openTestDevice(t, stack, { path });
  await device.context.route("**/images/*", (route) => route.abort());
  return device;
}

// Playback runs in real time, so it overlaps the other tests. Each has its own devices.
suite("lessons", { concurrency: 2 }, () => {
  test("Hear it plays the example to its end", async (t) => {
    const { page } = await openDeviceWithoutImages(t, "/lessons/shang-hua-yin");

    await getButton(page, "Hear it").click();

    await getButton(page, "Stop").waitFor();
    await getButton(page, "Hear it").waitFor();
    assert.equal(await getButton(page, "Stop").count(), 0);
  });

  test("a lesson learned from a score keeps its tick and pictures after a restart offline", async (t) => {
    const { page, openApp, setAirplaneMode } = await openTestDevice(t, stack, { path: "/" });
    await getButton(page, /^Jasmine Flower/)
      .first()
      .click();
    await getButton(page, /^Thumb out/).click();
    await getButton(page, "Mark as learned").click();
    await getButton(page, /^Learned/).waitFor();
    assert.deepEqual(await findAccessibilityViolations(page), []);
    await getButton(page, "Back").click();
    await getButton(page, "Thumb out, 托 Tuō, learned").waitFor();
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "Learn" }).click();
    await page.getByText("All lessons are saved for offline").waitFor();

    await setAirplaneMode(true);
    await openApp("/learn");

    await getButton(page, "Thumb out, 托 Tuō, learned").waitFor();
    assert.deepEqual(await findAccessibilityViolations(page), []);
    await getButton(page, /^A tremolo that sings/).click();
    assert.equal(await getPictureWidth(page), 1080);
  });

  test("a guest's learned lesson reaches a second device, and so does its removal", async (t) => {
    const account = await createAccount(stack);
    const first = await openDeviceWithoutImages(t, "/lessons/tuo");
    await getButton(first.page, "Mark as learned").click();
    await getButton(first.page, /^Learned/).waitFor();
    await signIn(first, account);

    const second = await openDeviceWithoutImages(t, "/me");
    await signInFromScreen(second.page, account);
    await second.page.getByRole("tab", { name: "Learn" }).click();
    await getButton(second.page, "Thumb out, 托 Tuō, learned").click();
    const upload = second.page.waitForResponse(
      (response) => response.request().method() === "PUT" && response.url().includes("/me/records"),
    );
    await getButton(second.page, /^Learned/).click();
    assert.equal((await upload).ok(), true);

    await first.openApp("/learn");
    await first.page.getByText(/^0 of \d+ lessons learned/).waitFor();
  });

  test("the steps follow the buttons and a swipe", async (t) => {
    const { page } = await openDeviceWithoutImages(t, "/lessons/tuo");
    const pager = page.getByTestId("step-pager");
    await getButton(page, "Next step").click();
    await page.waitForFunction(
      (element) => Math.abs(element.scrollLeft - element.clientWidth) < 1,
      await pager.elementHandle(),
    );

    await pager.hover();
    await page.mouse.wheel(350, 0);

    await page.getByText("Step 3 of 5").waitFor();
    assert.equal(await pager.getByRole("heading").textContent(), "Land on the next string");
  });

  test("Next step brings the steps back after a scroll to the scores", async (t) => {
    const { page } = await openDeviceWithoutImages(t, "/lessons/tuo");
    const pager = page.getByTestId("step-pager");
    await page
      .getByRole("heading", { name: "Pieces that use it" })
      .evaluate((heading) => heading.scrollIntoView());
    await page.evaluate(() => new Promise(requestAnimationFrame));
    assert.ok((await pager.boundingBox()).y < 0);

    await getButton(page, "Next step").click();

    await page.waitForFunction(
      (element) => element.getBoundingClientRect().y > 0,
      await pager.elementHandle(),
    );
  });
});
