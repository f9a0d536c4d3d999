// Runs the tours in e2e/screenshots/ and writes screenshots/<size>/<name>.png.
// Usage: node e2e/captureScreenshots.js [tour ...] [--size phone] [--scan]
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { ROOT_DIRECTORY } from "../scripts/environment.js";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { createDevice } from "./support/device.js";
import { scaleText } from "./support/largeText.js";
import { startStack } from "./support/stack.js";

const SIZES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  "large-text": {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
};
const TOUR_DIRECTORY = path.join(import.meta.dirname, "screenshots");
const ANIMATION_WAIT_MS = 450;

const { values: options, positionals: tourFilters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: "string", multiple: true, default: Object.keys(SIZES) },
    scan: { type: "boolean", default: false },
  },
});

async function runTour(tour, sizeName) {
  const { viewport, insets, fontScale } = SIZES[sizeName];
  const stack = await startStack(await tour.getStackOptions?.());

  async function createSizedDevice(contextOptions) {
    const device = await createDevice(stack, { viewport, deviceScaleFactor: 2, ...contextOptions });
    const { page } = device;
    page.on("pageerror", (error) => console.error(`Page error: ${error.stack}`));
    const session = await device.context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });

    async function captureScreen(name, targetPage = page) {
      if (fontScale) await targetPage.evaluate(scaleText, fontScale);
      await targetPage.waitForTimeout(ANIMATION_WAIT_MS);
      await targetPage.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", sizeName, `${name}.png`),
      });
      if (!options.scan) return;
      for (const violation of await findAccessibilityViolations(targetPage)) {
        console.error(`${name}: ${violation}`);
        process.exitCode = 1;
      }
    }
    return { ...device, captureScreen };
  }

  try {
    await tour.captureScreens({ stack, createDevice: createSizedDevice, viewport });
  } finally {
    await stack.stopStack();
  }
}

const tourNames = readdirSync(TOUR_DIRECTORY)
  .map((fileName) => path.basename(fileName, ".js"))
  .filter((name) => tourFilters.length === 0 || tourFilters.includes(name));

for (const tourName of tourNames) {
  const tour = await import(`./screenshots/${tourName}.js`);
  for (const sizeName of options.size) {
    await runTour(tour, sizeName);
    console.log(`Captured ${tourName} in screenshots/${sizeName}`);
  }
}
