import { transformShapes } from "../drawing/shapes.js";

const HORIZONTAL_CLEARANCE = 0.3;

/** Returns the largest `getOverlap(box, obstacle)` among the boxes that share a range of x. */
function getMaxOverlap(shapes, obstacles, getOverlap) {
  let maxOverlap = 0;
  const obstacleBoxes = obstacles.flatMap((shape) => shape.boxes);
  for (const box of shapes.flatMap((shape) => shape.boxes)) {
    for (const obstacle of obstacleBoxes) {
      const distance = Math.max(box.left - obstacle.right, obstacle.left - box.right);
      if (distance >= HORIZONTAL_CLEARANCE) continue;
      maxOverlap = Math.max(maxOverlap, getOverlap(box, obstacle));
    }
  }
  return maxOverlap;
}

/** Raises `shapes` until they are `gap` above every obstacle in their range of x. */
export function moveAbove(shapes, obstacles, gap) {
  const distance = getMaxOverlap(shapes, obstacles, (box, { top }) => box.bottom + gap - top);
  return transformShapes(shapes, { y: -distance });
}

/** Lowers `shapes` until they are `gap` below every obstacle in their range of x. */
export function moveBelow(shapes, obstacles, gap) {
  const distance = getMaxOverlap(shapes, obstacles, (box, { bottom }) => bottom + gap - box.top);
  return transformShapes(shapes, { y: distance });
}
