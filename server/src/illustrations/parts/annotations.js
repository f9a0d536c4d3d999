// Arrows, labels and badges. They are drawn in frame coordinates, so their size ignores the camera.
import { formatPoint, getAngle, getSplinePath, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawAt, drawCircle, drawPolyline, drawRectangle, fillPath, strokePath } from "../svg.js";
import { drawText, getTextWidth } from "../text.js";

const LABEL_FONT_SIZE = 15;
const LABEL_HEIGHT = 26;
const LABEL_MARGIN = 8;
const ARROW_HEAD_LENGTH = 15;
const SCALE_DEGREES = [1, 2, 3, 5, 6];

function getArrowHead(previous, tip) {
  const angle = getAngle(previous, tip);
  const base = movePoint(tip, angle, -ARROW_HEAD_LENGTH);
  const corners = [tip, movePoint(base, angle + 90, 10), movePoint(base, angle - 90, 10)];
  return { base, pathData: `M${corners.map(formatPoint).join("L")}Z` };
}

/** Draws a smooth arrow through `points`. */
export function drawArrow(points, { isTwoWay = false, isMistake = false } = {}) {
  const endHead = getArrowHead(points.at(-2), points.at(-1));
  const startHead = isTwoWay
    ? getArrowHead(points[1], points[0])
    : { base: points[0], pathData: "" };
  const shaft = getSplinePath([startHead.base, ...points.slice(1, -1), endHead.base]);
  const heads = startHead.pathData + endHead.pathData;
  const [fill, outline] = isMistake
    ? [palette.danger, palette.surface]
    : [palette.accent, palette.text];
  return [
    strokePath(shaft, outline, 11),
    strokePath(heads, outline, 4),
    strokePath(shaft, fill, 7),
    fillPath(heads, fill),
  ];
}

/** Draws `text` in a pill near `center`, inside `frame`, with a leader line to `target` if given. */
export function drawLabel(text, { center, target, frame }) {
  const width = getTextWidth(text, LABEL_FONT_SIZE) + 20;
  const clampCenter = (value, size, limit) =>
    Math.max(LABEL_MARGIN + size / 2, Math.min(limit - LABEL_MARGIN - size / 2, value));
  const x = clampCenter(center[0], width, frame.width);
  const y = clampCenter(center[1], LABEL_HEIGHT, frame.height);
  const outline = { stroke: palette.text, strokeWidth: 1.5 };
  return [
    target && [
      drawPolyline([[x, y], target], palette.surface, 4),
      drawPolyline([[x, y], target], palette.text, 1.6),
      drawCircle(target, 4, palette.text, { stroke: palette.surface, strokeWidth: 1.5 }),
    ],
    drawRectangle([x - width / 2, y - LABEL_HEIGHT / 2, width, LABEL_HEIGHT], palette.surface, {
      rx: LABEL_HEIGHT / 2,
      ...outline,
    }),
    drawText(text, [x, y], LABEL_FONT_SIZE, palette.text),
  ];
}

/** Draws `labels` ({ anchorName: text }). `anchors` gives each name's scene `target` and `center`. */
export function drawLabels(labels = {}, { anchors, camera, frame }) {
  return Object.entries(labels).map(([name, text]) => {
    const { target, center } = anchors[name];
    return drawLabel(text, {
      center: camera.projectPoint(center),
      target: target && camera.projectPoint(target),
      frame,
    });
  });
}

export function isGreenString(stringNumber) {
  return stringNumber % 5 === 3;
}

/** Draws the numbered note of a string in the key of D. String 1 is the highest. */
export function drawNoteBadge(stringNumber, [x, y]) {
  const stringIndex = 21 - stringNumber;
  const octave = Math.floor(stringIndex / 5) - 2;
  const [fill, color] = isGreenString(stringNumber)
    ? [palette.primary, palette.surface]
    : [palette.surface, palette.text];
  const digitY = y + octave * 1.8;
  const dots = Array.from({ length: Math.abs(octave) }, (_, index) =>
    drawCircle([x, digitY - Math.sign(octave) * (8.6 + index * 3.8)], 1.6, color),
  );
  return [
    drawCircle([x, y], 13.5, fill, { stroke: palette.text, strokeWidth: 1.5 }),
    drawText(String(SCALE_DEGREES[stringIndex % 5]), [x, digitY], 15, color),
    dots,
  ];
}

/** Draws a finger's position in a sequence, as an ordinal so that it cannot be read as a note. */
export function drawOrderBadge(order, [x, y]) {
  return [
    drawRectangle([x - 17, y - 11, 34, 22], palette.text, { rx: 7 }),
    drawText(["1st", "2nd", "3rd", "4th"][order - 1], [x, y], 14, palette.surface),
  ];
}

/** Draws a tick or a cross in a disc. */
export function drawVerdictBadge(center, isMistake) {
  const mark = isMistake ? "M-6 -6L6 6M6 -6L-6 6" : "M-7 0L-2 5.5L7 -5";
  return drawAt(
    center,
    0,
    drawCircle([0, 0], 16, isMistake ? palette.danger : palette.primary, {
      stroke: palette.surface,
      strokeWidth: 2.5,
    }),
    strokePath(mark, palette.surface, 3.6),
  );
}

/** Draws a ring around the part of a mistake that is wrong. */
export function drawFaultRing(center, radius) {
  return [
    drawCircle(center, radius, "none", { stroke: palette.surface, strokeWidth: 6 }),
    drawCircle(center, radius, "none", { stroke: palette.danger, strokeWidth: 3.4 }),
  ];
}
