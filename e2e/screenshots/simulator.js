import { createTouchDispatcher, getStringPoint } from "../support/strings.js";

const SAMPLE_URLS = "**/*.wav";

export async function captureScreens({ createDevice, viewport }) {
  const device = await createDevice();
  const { page, context, openApp, captureScreen } = device;

  async function capturePlaying(name) {
    const dispatchTouch = await createTouchDispatcher(device);
    const { bridgeX, y } = await getStringPoint(page, "String 9, F♯4");
    const pressPoint = { x: bridgeX - 50, y };
    const draggedPoint = { ...pressPoint, y: y + 20 };
    const start = await getStringPoint(page, "String 15, E3");
    const end = await getStringPoint(page, "String 12, B3");
    await dispatchTouch("touchStart", [pressPoint]);
    await dispatchTouch("touchMove", [draggedPoint]);
    await dispatchTouch("touchStart", [draggedPoint, start]);
    await dispatchTouch("touchMove", [draggedPoint, end]);
    await captureScreen(name);
    await dispatchTouch("touchEnd");
  }

  const heldRequests = [];
  await context.route(SAMPLE_URLS, (route) => heldRequests.push(route));
  await openApp("/play");
  await page.getByRole("tab", { name: "Simulator" }).click();
  await page.getByText("Getting the strings ready").waitFor();
  await captureScreen("simulator-loading");
  await Promise.all(heldRequests.map((route) => route.abort()));
  await page.getByText("The sounds didn’t load").waitFor();
  await captureScreen("simulator-error");
  await context.unroute(SAMPLE_URLS);
  await page.getByRole("button", { name: "Try again" }).click();
  await capturePlaying("simulator-portrait");

  const session = await context.newCDPSession(page);
  const sideInset = viewport.width === 390 ? 47 : 0;
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: { top: 0, bottom: sideInset && 21, left: sideInset, right: sideInset },
  });
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen("simulator-rotated-tab");
  await page.getByRole("button", { name: "Play full screen" }).click();
  await page.getByRole("button", { name: "Leave full screen" }).waitFor();
  await capturePlaying("simulator-full-screen");
  await page.getByRole("radio", { name: "Key of C" }).click();
  await captureScreen("simulator-full-screen-key");
}
