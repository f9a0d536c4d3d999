// Draws the app icon, the Android adaptive icon and the splash image into assets/images.
import { createRequire } from "node:module";
import path from "node:path";
import { colors } from "../src/theme/colors.js";

const sharp = createRequire(new URL("../server/package.json", import.meta.url))("sharp");
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../assets/images");

function drawMark({ stringColor, bridgeColor, sunColor }) {
  return `
    <circle cx="75.5" cy="23.5" r="9.5" fill="${sunColor}"/>
    <path d="M-4 49L50 33.5L104 49" fill="none" stroke="${stringColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M46.5 38h7C55 54 62 65 74.5 74.5V81H62C60 61.5 40 61.5 38 81H25.5V74.5C38 65 45 54 46.5 38Z" fill="${bridgeColor}"/>
    <rect x="46" y="33" width="8" height="6" rx="2" fill="${stringColor}"/>`;
}

/** `margin` widens the 100-unit canvas on each side, for masks that crop the image. */
function renderImage(content, margin = 0) {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const mark = drawMark({
  stringColor: colors.bannerText,
  bridgeColor: colors.illustration.wood,
  sunColor: colors.accent.fill,
});
const monochromeMark = drawMark({ stringColor: "white", bridgeColor: "white", sunColor: "white" });
const images = {
  "icon.png": renderImage(mark).flatten({ background: colors.bannerBackground }),
  "android-icon-foreground.png": renderImage(mark, 30),
  "android-icon-monochrome.png": renderImage(monochromeMark, 30),
  "splash-icon.png": renderImage(mark, 8),
};
for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
