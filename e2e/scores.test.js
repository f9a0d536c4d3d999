import assert from "node:assert/strict";
import { after, test } from "node:test";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { startStack } from "./support/stack.js";

const stack = await startStack();
after(stack.stopStack);

const OFFLINE_BANNER = "You’re offline. Showing downloads and favourites.";
const JASMINE_FLOWER = "Jasmine Flower, Jiangsu folk song";
const TALL_VIEWPORT = { width: 390, height: 1400 };

const getScoreRows = (page) => page.getByRole("button", { name: /, Level \d · Key/ });

/** Returns "<title>, <composer>" for each row. */
async function getListedScores(page) {
  const labels = await getScoreRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels.map((label) => label.replace(/, Level \d · Key.*/, "")).sort();
}

async function openDeviceWithDownload(t) {
  const device = await openTestDevice(t, stack, { path: "/scores/jasmine-flower" });
  await device.page.getByRole("button", { name: "Download for offline" }).click();
  await device.page.getByRole("button", { name: "Remove download" }).waitFor();
  return device;
}

test('acceptance check 1: searching "spring" lists only scores with it in the title or composer', async (t) => {
  const { page } = await openTestDevice(t, stack, { viewport: TALL_VIEWPORT });
  const { rows } = await stack.pool.query(
    "SELECT title, composer FROM scores WHERE title || ' ' || composer ILIKE '%spring%'",
  );
  const jasmineRow = page.getByRole("button", { name: /^Jasmine Flower,/ });
  await jasmineRow.waitFor();

  await page.getByRole("searchbox").fill("spring");
  await jasmineRow.waitFor({ state: "hidden" });
  await getScoreRows(page)
    .nth(rows.length - 1)
    .waitFor();

  assert.ok(rows.length >= 2);
  assert.deepEqual(
    await getListedScores(page),
    rows.map((row) => `${row.title}, ${row.composer}`).sort(),
  );
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("acceptance check 2: in airplane mode only the downloaded score is listed, and it opens", async (t) => {
  const { page, openApp, setAirplaneMode } = await openDeviceWithDownload(t);

  await setAirplaneMode(true);
  await openApp("/");
  await page.getByText(OFFLINE_BANNER).waitFor();
  await getScoreRows(page).waitFor();
  assert.deepEqual(await getListedScores(page), [JASMINE_FLOWER]);

  await getScoreRows(page).click();
  const pageImage = page.getByRole("img", { name: /^Jasmine Flower, page 1/ });
  const imageWidth = await pageImage.evaluate((image) =>
    image.decode().then(() => image.naturalWidth),
  );
  assert.ok(imageWidth > 1000);
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("an unreachable server gives the same list as airplane mode", async (t) => {
  const { page, openApp, setServerUnreachable } = await openDeviceWithDownload(t);

  await setServerUnreachable(true);
  await openApp("/");
  await page.getByText(OFFLINE_BANNER).waitFor();
  await getScoreRows(page).waitFor();

  assert.deepEqual(await getListedScores(page), [JASMINE_FLOWER]);
});

test("a linked score leads back to the library, where typing keeps the focus as results change", async (t) => {
  const { page } = await openTestDevice(t, stack, {
    path: "/scores/jasmine-flower",
    viewport: { width: 320, height: 568 },
  });
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("searchbox").pressSequentially("mo li", { delay: 400 });

  assert.equal(await page.getByRole("searchbox").inputValue(), "mo li");
});

test("scrolling reaches the last score of the library, and the tab returns to the top", async (t) => {
  const { page } = await openTestDevice(t, stack);
  const { rows } = await stack.pool.query(
    "SELECT title FROM scores ORDER BY rank DESC, id DESC LIMIT 1",
  );
  const lastRow = page.getByText(rows[0].title, { exact: true });
  await getScoreRows(page).first().hover();

  for (let step = 0; step < 200 && !(await lastRow.isVisible()); step += 1) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(100);
  }
  assert.ok(await lastRow.isVisible());

  await page.getByRole("tab", { name: "Scores" }).click();

  await page.getByRole("button", { name: JASMINE_FLOWER }).first().waitFor();
});
