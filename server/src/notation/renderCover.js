import { createHash } from "node:crypto";
import { alignShapes, serializeShapes } from "./drawing/shapes.js";
import { createSvg, rasterizeSvg } from "./drawing/svg.js";
import { drawText, listMissingCharacters } from "./drawing/text.js";

const COVER = { width: 100, height: 100, scale: 3.84 };
const COVER_COLOUR_COUNT = 256;

const PALETTES = [
  { sky: "#DCF0E5", farHills: "#9CCBB2", nearHills: "#5FA385" },
  { sky: "#E3EDFC", farHills: "#AFC4EC", nearHills: "#7C9BD6" },
  { sky: "#FDE6E1", farHills: "#F0B3A3", nearHills: "#DC7F69" },
  { sky: "#FFF2C9", farHills: "#EFD382", nearHills: "#D9AC3F" },
  { sky: "#EEE7F8", farHills: "#C9B9E6", nearHills: "#9D87C9" },
  { sky: "#DAF0F2", farHills: "#9FD0D6", nearHills: "#5CA5B0" },
];
const FAR_HILLS = [
  "M0 78C10 76 14 58 26 58S42 78 52 76S64 52 78 54S94 70 100 72",
  "M0 66C8 56 14 54 22 60S36 80 48 74S60 62 70 66S88 80 100 68",
  "M0 74C12 80 22 68 32 66S46 76 56 72S72 50 84 54S96 64 100 66",
];
const NEAR_HILLS = ["M0 88C16 78 32 78 50 86S84 94 100 82", "M0 82C20 92 38 92 56 85S86 78 100 86"];

/** The first two Chinese characters of the title, or else its initial. */
function getCoverText({ title, titleChinese }) {
  const chineseText = `${titleChinese ?? title}`
    .match(/\p{Script=Han}/gu)
    ?.slice(0, 2)
    .join("");
  const initial = /[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?) /i, ""))?.[0].toUpperCase();
  return [chineseText, initial].find((text) => text && listMissingCharacters(text).length === 0);
}

function drawCoverText(text) {
  if (!text) return "";
  const size = [...text].length > 1 ? 39 : 50;
  const shapes = alignShapes([drawText("title", text, { size })], { centreX: 50, centreY: 46 });
  return serializeShapes(shapes);
}

/** Returns a square PNG whose palette and landscape depend only on the score's id. */
export function renderCover(metadata) {
  const hash = createHash("sha256")
    .update(metadata.id ?? metadata.title)
    .digest();
  const selectItem = (items, byteIndex) => items[hash[byteIndex] % items.length];
  const { sky, farHills, nearHills } = selectItem(PALETTES, 0);
  const markup = [
    `<rect width="100" height="100" fill="${sky}"/>`,
    `<circle cx="${selectItem([22, 78], 1)}" cy="20" r="11" fill="#FFFFFF" opacity="0.85"/>`,
    `<path d="${selectItem(FAR_HILLS, 2)}V100H0Z" fill="${farHills}"/>`,
    `<path d="${selectItem(NEAR_HILLS, 3)}V100H0Z" fill="${nearHills}"/>`,
    drawCoverText(getCoverText(metadata)),
  ];
  return rasterizeSvg(createSvg(markup.join(""), COVER), COVER_COLOUR_COUNT);
}
