import { COLOURS } from "./colours.js";

/**
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box In points, y down.
 *
 * @typedef {object} Shape
 * @property {string} role What the shape depicts, such as "digit" or "tie".
 * @property {string} markup SVG, in the coordinates in which the shape was created.
 * @property {{ x: number, y: number, scale: number }} transform From those to current coordinates.
 * @property {Box[]} boxes The area that the shape covers, in current coordinates.
 */

const CURVE_SAMPLE_COUNT = 8;

export function createShape(role, markup, boxes) {
  return { role, markup, boxes, transform: { x: 0, y: 0, scale: 1 } };
}

export function mergeBoxes(boxes) {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function getBounds(shapes) {
  return mergeBoxes(shapes.flatMap((shape) => shape.boxes));
}

/** Returns the point at `fraction` of the Bézier curve with control `points` (De Casteljau). */
function getCurvePoint(points, fraction) {
  if (points.length === 1) return points[0];
  const interpolated = points
    .slice(1)
    .map((point, index) =>
      point.map((value, axis) => points[index][axis] * (1 - fraction) + value * fraction),
    );
  return getCurvePoint(interpolated, fraction);
}

/** Returns a box around each sampled point of `path`, which uses absolute M, L, Q and C only. */
export function samplePath(path, padding) {
  const points = [];
  for (const [, command, operands] of path.matchAll(/([MLQC])([^MLQCZ]*)/g)) {
    const numbers = operands.trim().split(/\s+/).map(Number);
    const controls = numbers.flatMap((x, index) => (index % 2 ? [] : [[x, numbers[index + 1]]]));
    if (command === "M" || command === "L") {
      points.push(...controls);
      continue;
    }
    const curve = [points.at(-1), ...controls];
    for (let step = 1; step <= CURVE_SAMPLE_COUNT; step += 1) {
      points.push(getCurvePoint(curve, step / CURVE_SAMPLE_COUNT));
    }
  }
  return points.map(([x, y]) => ({
    left: x - padding,
    top: y - padding,
    right: x + padding,
    bottom: y + padding,
  }));
}

export function drawStroke(role, path, { colour = COLOURS.primary, width = 1.1 } = {}) {
  const markup =
    `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" ` +
    `stroke-linecap="round" stroke-linejoin="round"/>`;
  return createShape(role, markup, [mergeBoxes(samplePath(path, width / 2))]);
}

export function drawRectangle(role, box) {
  const size = `width="${box.right - box.left}" height="${box.bottom - box.top}"`;
  const markup = `<rect x="${box.left}" y="${box.top}" ${size} fill="${COLOURS.primary}"/>`;
  return createShape(role, markup, [box]);
}

/** Draws a filled circle, or a ring when `strokeWidth` is given. */
export function drawCircle(role, { x, y, radius, strokeWidth = 0, colour = COLOURS.primary }) {
  const paint = strokeWidth
    ? `fill="none" stroke="${colour}" stroke-width="${strokeWidth}"`
    : `fill="${colour}"`;
  const markup = `<circle cx="${x}" cy="${y}" r="${radius}" ${paint}/>`;
  return createShape(role, markup, samplePath(`M${x} ${y}`, radius + strokeWidth / 2));
}

/** Scales `shapes` about the origin, then moves them by `x` and `y`. */
export function transformShapes(shapes, { x = 0, y = 0, scale = 1 }) {
  return shapes.map(({ transform, boxes, ...shape }) => ({
    ...shape,
    transform: {
      x: transform.x * scale + x,
      y: transform.y * scale + y,
      scale: transform.scale * scale,
    },
    boxes: boxes.map((box) => ({
      left: box.left * scale + x,
      top: box.top * scale + y,
      right: box.right * scale + x,
      bottom: box.bottom * scale + y,
    })),
  }));
}

/** Moves `shapes` so that each given edge or centre of their bounds has the given coordinate. */
export function alignShapes(shapes, { left, centreX, right, top, centreY, bottom }) {
  const bounds = getBounds(shapes);
  const offsetsX = [left - bounds.left, centreX - (bounds.left + bounds.right) / 2];
  const offsetsY = [top - bounds.top, centreY - (bounds.top + bounds.bottom) / 2];
  return transformShapes(shapes, {
    x: [...offsetsX, right - bounds.right].find(Number.isFinite),
    y: [...offsetsY, bottom - bounds.bottom].find(Number.isFinite),
  });
}

export function serializeShapes(shapes) {
  return shapes
    .map(({ markup, transform: { x, y, scale } }) => {
      const translation = `translate(${x.toFixed(2)} ${y.toFixed(2)})`;
      return `<g transform="${translation} scale(${scale.toFixed(5)})">${markup}</g>`;
    })
    .join("");
}

/** Joins parts that overlap by design into one shape. */
export function combineShapes(role, shapes) {
  return createShape(role, serializeShapes(shapes), [getBounds(shapes)]);
}
