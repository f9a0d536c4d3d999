import { serializeShapes } from "../notation/drawing/shapes.js";
import { drawText as createTextShape, measureText } from "../notation/drawing/text.js";
import { drawAt } from "./svg.js";

const HALF_CAP_HEIGHT_EM = 0.35;

export function getTextWidth(text, size) {
  return measureText(text, { size });
}

/** Draws `text` as outlines, centred on `[x, y]`. */
export function drawText(text, [x, y], size, color) {
  const origin = [x - getTextWidth(text, size) / 2, y + size * HALF_CAP_HEIGHT_EM];
  return drawAt(
    origin,
    0,
    serializeShapes([createTextShape("label", text, { size, colour: color })]),
  );
}
