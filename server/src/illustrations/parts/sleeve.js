import { palette } from "../palette.js";
import { drawRectangle, fillPath } from "../svg.js";

/** Draws a sleeve along the +x axis, with its cuff at x = `start`. */
export function drawSleeve({ start, halfWidth }) {
  const outline = { stroke: palette.primaryDark, strokeWidth: 1.4 };
  const end = start + 220;
  return [
    fillPath(
      `M${start + 6} ${-halfWidth}L${end} ${-halfWidth - 20}V${halfWidth + 20}L${start + 6} ${halfWidth}Z`,
      palette.primary,
      outline,
    ),
    drawRectangle([start, -halfWidth - 1, 12, 2 * halfWidth + 2], palette.primaryDark, { rx: 4 }),
  ];
}
