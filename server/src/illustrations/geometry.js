// Points are [x, y] with y down. A joint is [x, y, radius]. Angles are degrees, clockwise from +x.

function toRadians(angle) {
  return (angle * Math.PI) / 180;
}

export function addPoints(point, offset) {
  return [point[0] + offset[0], point[1] + offset[1]];
}

export function movePoint([x, y], angle, distance) {
  return [x + distance * Math.cos(toRadians(angle)), y + distance * Math.sin(toRadians(angle))];
}

export function getAngle(start, end) {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

function getDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Rotates `point` about the origin. */
export function rotatePoint(point, angle) {
  return movePoint([0, 0], getAngle([0, 0], point) + angle, getDistance([0, 0], point));
}

/** Interpolates every component, so it accepts points and joints. */
export function interpolate(start, end, fraction) {
  return start.map((value, index) => value + (end[index] - value) * fraction);
}

export function formatPoint([x, y]) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns path data for the convex hull of two joints. */
function getCapsulePath(start, end) {
  const angle = getAngle(start, end);
  const taper = (start[2] - end[2]) / getDistance(start, end);
  const spread = (Math.acos(Math.max(-1, Math.min(1, taper))) * 180) / Math.PI;
  const getTangent = (joint, side) =>
    formatPoint(movePoint(joint, angle + side * spread, joint[2]));
  const [startFlag, endFlag] = spread < 90 ? [1, 0] : [0, 1];
  return (
    `M${getTangent(start, -1)}L${getTangent(end, -1)}` +
    `A${end[2]} ${end[2]} 0 ${endFlag} 1 ${getTangent(end, 1)}L${getTangent(start, 1)}` +
    `A${start[2]} ${start[2]} 0 ${startFlag} 1 ${getTangent(start, -1)}Z`
  );
}

/** Returns path data for the union of the capsules between consecutive joints. */
export function getLimbPath(joints) {
  return joints
    .slice(1)
    .map((joint, index) => getCapsulePath(joints[index], joint))
    .join("");
}

/** Returns path data for an open Catmull-Rom spline through `points`. */
export function getSplinePath(points) {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const previous = points[index - 1] ?? start;
    const next = points[index + 2] ?? end;
    const handleLength = getDistance(start, end) / 3;
    const startHandle = movePoint(start, getAngle(previous, end), handleLength);
    const endHandle = movePoint(end, getAngle(next, start), handleLength);
    return `C${formatPoint(startHandle)} ${formatPoint(endHandle)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(points[0])}${segments.join("")}`;
}

/** Returns the value in [`minimum`, `maximum`] at which `getError` is nearest to zero. */
export function findRoot(getError, minimum, maximum) {
  const sampleCount = 100;
  const candidates = Array.from(
    { length: sampleCount + 1 },
    (_, index) => minimum + ((maximum - minimum) * index) / sampleCount,
  );
  const errors = candidates.map((candidate) => Math.abs(getError(candidate)));
  return candidates[errors.indexOf(Math.min(...errors))];
}
