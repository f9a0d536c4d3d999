// An open right hand with its palm up, in millimetres: wrist at the origin, fingers toward -y.
import { getAngle, getSplinePath, interpolate } from "../geometry.js";
import { palette } from "../palette.js";
import { drawAt, fillPath, strokePath } from "../svg.js";
import { createJoints, drawFingerSilhouette, getFingerPath, OUTLINE_WIDTH } from "./finger.js";

function createFinger(bones, angles) {
  return { joints: createJoints(bones, { angles }) };
}

export const PALM_FINGERS = {
  thumb: createFinger(
    { base: [14, -22], lengths: [38, 31, 23], radii: [20, 13.5, 10.8, 8.8] },
    [-38, -48, -52],
  ),
  index: createFinger(
    { base: [26, -84], lengths: [38, 23, 19], radii: [11, 9.6, 8.4, 7.4] },
    [-80, -81, -82],
  ),
  middle: createFinger(
    { base: [5, -88], lengths: [40, 26, 20], radii: [11, 9.6, 8.4, 7.4] },
    [-91, -91, -91],
  ),
  ring: createFinger(
    { base: [-14, -84], lengths: [38, 24, 19], radii: [10.4, 9, 8, 7] },
    [-100, -99, -98],
  ),
  little: createFinger(
    { base: [-30, -74], lengths: [31, 18, 16], radii: [9.6, 8.2, 7.2, 6.4] },
    [-113, -111, -108],
  ),
};

const PALM_PATH = getSplinePath([
  [-28, 40],
  [-27, 2],
  [-38, -30],
  [-40, -72],
  [-22, -96],
  [5, -103],
  [35, -94],
  [38, -72],
  [45, -58],
  [44, -34],
  [27, 0],
  [28, 40],
]);
const PALM_CREASES = "M-38 -60Q-8 -64 16 -84M35 -70Q4 -64 -22 -42M34 -66Q2 -48 2 -10";

/** Draws the creases under a finger's joints and, unless it is the thumb, at its root. */
function drawCreases([name, { joints }]) {
  const root = name === "thumb" ? [] : [interpolate(joints[0], joints[1], 0.42)];
  const angle = getAngle(joints[1], joints[2]);
  return [...root, joints[1], joints[2]].map((joint) => {
    const halfWidth = joint[2] * 0.72;
    const pathData = `M0 ${-halfWidth}Q1.6 0 0 ${halfWidth}`;
    return drawAt(joint, angle, strokePath(pathData, palette.skinCrease, 0.8));
  });
}

function drawFingerprint({ joints }) {
  const loops =
    "M-8 -1.4H-4A1.4 1.4 0 0 1 -4 1.4H-7M-9 -3.2H-3A3.2 3.2 0 0 1 -3 3.2H-9M-5 -5H-1.6A5 5 0 0 1 -1.6 5H-6";
  return drawAt(
    joints[3],
    getAngle(joints[2], joints[3]),
    strokePath(loops, palette.skinShade, 0.6),
  );
}

export function drawPalmHand() {
  const fingers = Object.values(PALM_FINGERS);
  return [
    fingers.map(drawFingerSilhouette),
    strokePath(PALM_PATH, palette.skinLine, OUTLINE_WIDTH),
    [PALM_PATH, ...fingers.map(getFingerPath)].map((pathData) => fillPath(pathData, palette.skin)),
    fingers.map(drawFingerprint),
    Object.entries(PALM_FINGERS).map(drawCreases),
    strokePath(PALM_CREASES, palette.skinCrease, 1),
  ];
}
