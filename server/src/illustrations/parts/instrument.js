import { formatPoint, getAngle, interpolate, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawAt, drawGroup, drawPolyline, drawRectangle, fillPath } from "../svg.js";
import { isGreenString } from "./annotations.js";

export const STRING_NUMBERS = Array.from({ length: 21 }, (_, index) => index + 1);
export const BRIDGE_HEIGHT = 44;
const SCENE_EXTENT = 900;

/** Draws the soundboard from `top` down. */
export function drawBoard(top) {
  return drawRectangle([-SCENE_EXTENT, top, 2 * SCENE_EXTENT, 2 * SCENE_EXTENT], palette.board);
}

/** Draws the dark frame of the instrument, from `top` to `top + height`. */
export function drawRail(top, height) {
  return drawRectangle([-SCENE_EXTENT, top, 2 * SCENE_EXTENT, height], palette.frame);
}

/** Draws a string through `points`. A string that is not `isActive` recedes. */
export function drawString(points, { stringNumber, isActive = false, width = 1.3 }) {
  const isGreen = isGreenString(stringNumber);
  const color = isGreen ? palette.greenString : palette.string;
  if (isActive) return drawPolyline(points, color, width * 2);
  return drawPolyline(points, color, width, { strokeOpacity: isGreen ? 0.85 : 0.5 });
}

/** Draws the blur of a string that vibrates between `start` and `end`. */
export function drawVibration(start, end, amplitude = 11) {
  const middle = interpolate(start, end, 0.5);
  const normalAngle = getAngle(start, end) + 90;
  const getControl = (side) => formatPoint(movePoint(middle, normalAngle, side * amplitude));
  return fillPath(
    `M${formatPoint(start)}Q${getControl(1)} ${formatPoint(end)}Q${getControl(-1)} ${formatPoint(start)}Z`,
    palette.highlight,
    { fillOpacity: 0.55 },
  );
}

/** Draws a standing bridge whose notch is at `apex`. Its legs spread across the strings. */
export function drawBridge(apex, { scale = 1, isFar = false, isOblique = false } = {}) {
  const body = "M-3 2Q-5 24 -19 37V44H-9Q-8 30 0 30Q8 30 9 44H19V37Q5 24 3 2Z";
  return drawGroup(
    `translate(${formatPoint(apex)}) scale(${scale}) ${isOblique ? "scale(0.72 1) skewY(11)" : ""}`,
    fillPath(body, isFar ? palette.bridgeShade : palette.bridge, {
      stroke: palette.frame,
      strokeWidth: 1.2,
      strokeLinejoin: "round",
    }),
    drawRectangle([-3.6, -1, 7.2, 6], palette.pick, { rx: 1.6 }),
  );
}

/** Draws a bridge seen from above. */
export function drawBridgeFromAbove(center, scale = 1) {
  return drawAt(
    center,
    0,
    drawGroup(
      `scale(${scale})`,
      fillPath("M-5.5 -14H5.5L3 0L5.5 14H-5.5L-3 0Z", palette.bridge, {
        stroke: palette.frame,
        strokeWidth: 1,
      }),
      drawRectangle([-3.4, -2.6, 6.8, 5.2], palette.pick, { rx: 1.6 }),
    ),
  );
}
