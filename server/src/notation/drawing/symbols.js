import { COLOURS } from "./colours.js";
import {
  combineShapes,
  createShape,
  drawCircle,
  drawStroke,
  mergeBoxes,
  samplePath,
  transformShapes,
} from "./shapes.js";

const TECHNIQUE_STYLE = { colour: COLOURS.technique, width: 1.15 };

function drawTechnique(id, path) {
  return drawStroke(id, path, TECHNIQUE_STYLE);
}

/** Fingering paths use a 10 by 10 box. */
function drawFingering(id, path) {
  const shape = drawStroke(id, path, { ...TECHNIQUE_STYLE, width: 1.35 });
  return transformShapes([shape], { scale: 0.88 })[0];
}

/** Symbols that are printed above a note, from the nearest to the farthest. */
export const UPPER_SYMBOLS = {
  staccato: drawStroke("staccato", "M0 0L2.4 0L1.2 3.2Z", { width: 1.4 }),
  tenuto: drawStroke("tenuto", "M0 0L7 0", { width: 1.3 }),
  tuo: drawFingering("tuo", "M2 1.5L2 9L9 9"),
  pi: drawFingering("pi", "M1 1.5L8 1.5L8 9"),
  mo: drawFingering("mo", "M2 1.5L8 9"),
  tiao: drawFingering("tiao", "M2 9L8 1.5"),
  gou: drawFingering("gou", "M0.5 9C1.5 1.5 8.5 1.5 9.5 9"),
  ti: drawFingering("ti", "M0.5 2C1.5 9.5 8.5 9.5 9.5 2"),
  da: drawFingering("da", "M1 9L5 1.5L9 9"),
  zhai: drawFingering("zhai", "M1 1.5L5 9L9 1.5"),
  "da-cuo": drawFingering("da-cuo", "M0 0L0 9.6L10.6 9.6M3 6.4C3.4 0.6 10 0.6 10.4 6.4"),
  "xiao-cuo": drawFingering("xiao-cuo", "M0.5 0L0.5 9L9.5 9M4 0.6L8.6 6"),
  "fan-yin": drawCircle("fan-yin", {
    x: 0,
    y: 0,
    radius: 2.6,
    strokeWidth: TECHNIQUE_STYLE.width,
    colour: COLOURS.technique,
  }),
  "chan-yin": drawTechnique("chan-yin", "M0 2Q1.2 -2 2.4 1Q3.6 4 4.8 1Q6 -2 7.2 1Q8.4 4 9.6 0"),
  "dian-yin": drawTechnique("dian-yin", "M2.6 0L2.6 7.5M0 4.6L2.6 7.5L5.2 4.6"),
  accent: drawStroke("accent", "M0 0L7 2.4L0 4.8"),
  fermata: combineShapes("fermata", [
    drawStroke("fermata", "M-4.8 0C-4.6 -7.5 4.6 -7.5 4.8 0"),
    drawCircle("fermata", { x: 0, y: -1, radius: 1.1 }),
  ]),
};

/** Symbols that are printed beside a digit whose baseline is y = 0. */
export const LEFT_SYMBOLS = {
  "xia-hua-yin": drawTechnique("xia-hua-yin", "M0 -16Q6 -14.5 6.6 -6M4 -8.6L6.6 -5.6L8.8 -9"),
};
export const RIGHT_SYMBOLS = {
  "yao-zhi": drawTechnique("yao-zhi", "M0 -9.4L6 -13M0 -5.6L6 -9.2M0 -1.8L6 -5.4"),
  "shang-hua-yin": drawTechnique("shang-hua-yin", "M0 -5Q6 -6.5 6.6 -15M4 -12.4L6.6 -15.4L8.8 -12"),
  "hui-hua-yin": drawTechnique(
    "hui-hua-yin",
    "M0 -6C1 -18.5 7.6 -18.5 8.6 -6.4M6 -9L8.6 -6L10.8 -9.4",
  ),
};

/** The hua-zhi sign, with the size and position of a digit. */
export const SWEEP_SYMBOL = drawStroke(
  "hua-zhi",
  "M-3.4 -11.8L3.4 -1.6M3.4 -11.8L-3.4 -1.6M-4.6 -6.7L4.6 -6.7",
  { ...TECHNIQUE_STYLE, width: 1.5 },
);

export const ACCIDENTALS = {
  sharp: drawStroke("accidental", "M1.3 0.4L1.3 8.4M3.5 0L3.5 8M0 3.2L4.8 2.2M0 6.2L4.8 5.2", {
    width: 0.85,
  }),
  flat: drawStroke("accidental", "M0 0L0 8.4C5.4 5.4 3.6 2.4 0 5", { width: 0.9 }),
  natural: drawStroke("accidental", "M0 0L0 6.4L3 5.6M3 8.6L3 2.2L0 3", { width: 0.85 }),
};

/** Draws a wavy line from the point `start` to the point `end`, with an optional arrowhead. */
export function drawWave(id, start, end, { hasArrowhead = false } = {}) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const [unitX, unitY] = [(end.x - start.x) / length, (end.y - start.y) / length];
  const formatPoint = (distance, offset) =>
    `${start.x + unitX * distance - unitY * offset} ${start.y + unitY * distance + unitX * offset}`;

  const waveLength = hasArrowhead ? length - 4.5 : length;
  const stepCount = Math.round(waveLength / 3);
  const step = waveLength / stepCount;
  let path = `M${formatPoint(0, 0)}`;
  for (let index = 0; index < stepCount; index += 1) {
    const control = formatPoint((index + 0.5) * step, index % 2 ? 2.6 : -2.6);
    path += `Q${control} ${formatPoint((index + 1) * step, 0)}`;
  }
  if (hasArrowhead) {
    const tip = formatPoint(length, 0);
    path += `L${tip}M${formatPoint(length - 3, -2.3)}L${tip}L${formatPoint(length - 3, 2.3)}`;
  }
  return drawTechnique(id, path);
}

/** Draws a tie or slur that is thickest in the middle and has both ends at `y`. */
export function drawArc(role, { left, right, y }) {
  const width = right - left;
  const height = Math.min(2.6 + width * 0.1, 8.5);
  const shoulder = Math.min(width * 0.25, 14);
  const controls = (rise) => [`${left + shoulder} ${y - rise}`, `${right - shoulder} ${y - rise}`];
  const outerCurve = `M${left} ${y}C${controls(height).join(" ")} ${right} ${y}`;
  const innerCurve = `C${controls(height - 0.9)
    .reverse()
    .join(" ")} ${left} ${y}Z`;
  const paint = `fill="${COLOURS.primary}" stroke="${COLOURS.primary}" stroke-width="0.5"`;
  const markup = `<path d="${outerCurve}${innerCurve}" ${paint} stroke-linejoin="round"/>`;
  // One box per segment lets a symbol sit close above the low ends of the arc.
  const points = samplePath(outerCurve, 0.5);
  const boxes = points.slice(1).map((point, index) => mergeBoxes([points[index], point]));
  return createShape(role, markup, boxes);
}
