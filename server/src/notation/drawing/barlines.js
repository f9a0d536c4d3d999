import { drawCircle, drawRectangle } from "./shapes.js";

const PART_WIDTHS = { thin: 1, thick: 2.8, dots: 2.8 };
const PART_GAP = 1.7;

/** A barline is a list of "thin", "thick" and "dots", from left to right. */
export function getOpeningBarline(bar) {
  return bar.isRepeatStart ? ["thick", "thin", "dots"] : [];
}

/** `nextBar` is the next bar on the same line, whose repeat sign replaces or shares the barline. */
export function getClosingBarline(bar, { nextBar, isLastBar }) {
  const isBeforeRepeat = nextBar?.isRepeatStart;
  if (bar.playCount > 1)
    return isBeforeRepeat ? ["dots", "thin", "gap"] : ["dots", "thin", "thick"];
  if (isLastBar) return ["thin", "thick"];
  if (isBeforeRepeat) return [];
  return bar.hasDoubleBarline ? ["thin", "thin"] : ["thin"];
}

export function measureBarline(parts) {
  const partsWidth = parts.reduce((total, part) => total + (PART_WIDTHS[part] ?? 0), 0);
  return partsWidth + PART_GAP * Math.max(0, parts.length - 1);
}

export function drawBarline(parts, { left, top, bottom }) {
  return parts.flatMap((part, index) => {
    if (part === "gap") return [];
    const right = left + measureBarline(parts.slice(0, index + 1));
    const width = PART_WIDTHS[part];
    if (part !== "dots")
      return drawRectangle("barline", { left: right - width, right, top, bottom });
    return [-3.6, 3.6].map((offset) =>
      drawCircle("barline", {
        x: right - width / 2,
        y: (top + bottom) / 2 + offset,
        radius: width / 2,
      }),
    );
  });
}
