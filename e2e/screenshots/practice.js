import { advancePracticeTime } from "../support/practiceTimer.js";

const clickButton = (page, name, options) =>
  page.getByRole("button", { name, exact: true }).click(options);

async function captureEngravedScore({ page, openApp, captureScreen }, viewport) {
  await openApp("/practice/jasmine-flower");
  await page.getByRole("button", { name: "Bar 1", exact: true }).waitFor();
  await captureScreen("practice-ready");

  await clickButton(page, "Loop");
  await clickButton(page, "Bar 3");
  await captureScreen("practice-choosing-loop");
  await clickButton(page, "Bar 6");
  await clickButton(page, "Slower", { delay: 1100 });
  await clickButton(page, "Speed up");
  await page.getByRole("switch", { name: "Speed trainer" }).click();
  await captureScreen("practice-speed-trainer");
  await clickButton(page, "Close");
  await clickButton(page, "Metronome settings");
  await captureScreen("practice-metronome-settings");
  await clickButton(page, "Close");

  await page.getByRole("switch", { name: "Melody" }).click();
  await clickButton(page, "Play");
  await advancePracticeTime(page, 240);
  await captureScreen("practice-count-in");
  await page.waitForTimeout(4500);
  await captureScreen("practice-playing");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen("practice-landscape");
  await page.setViewportSize(viewport);

  await page.getByRole("button", { name: /^Pause timer/ }).click();
  await captureScreen("practice-paused");
  await clickButton(page, "Leave practice");
  await captureScreen("practice-leave");
  await clickButton(page, "Save and leave");
  await captureScreen("practice-finished");
  await clickButton(page, "Done");
  await page.getByText("Continue practising").waitFor();
  await captureScreen("practice-continue");
}

async function captureLongScore({ page, openApp, captureScreen }, viewport) {
  await openApp("/practice/amazing-grace");
  await clickButton(page, "Pickup");
  await captureScreen("practice-pickup");

  // Bar 10 is the last of page 1.
  await openApp("/practice/jasmine-flower-concert");
  await clickButton(page, "Bar 10");
  await captureScreen("practice-page-break");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await clickButton(page, "Loop");
  await captureScreen("practice-landscape-choosing-loop");
  await page.setViewportSize(viewport);
}

async function captureOtherStates(device, stack) {
  const { page, context, openApp, captureScreen, setServerUnreachable } = device;
  // The library has no scan, so an engraved score is served without its notes.
  await context.route(`${stack.publicUrl}/scores/farewell-concert`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), playback: null } });
  });
  await openApp("/practice/farewell-concert");
  await clickButton(page, "Play");
  await captureScreen("practice-scan");
  await clickButton(page, "Finish");
  await page.getByText("isn’t saved").waitFor();
  await captureScreen("practice-too-short");

  await context.route(`${stack.publicUrl}/scores/sakura`, () => {});
  await openApp("/practice/sakura");
  await page.getByRole("progressbar").waitFor();
  await captureScreen("practice-loading");

  await setServerUnreachable(true);
  await openApp("/practice/arirang");
  await page.getByText("The pages aren’t downloaded").waitFor();
  await captureScreen("practice-offline");
}

export async function captureScreens({ stack, createDevice, viewport }) {
  const device = await createDevice();
  await captureEngravedScore(device, viewport);
  await captureLongScore(device, viewport);
  await captureOtherStates(device, stack);
}
