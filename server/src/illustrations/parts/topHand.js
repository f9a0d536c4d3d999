// A right hand seen from above, in millimetres: wrist at the origin, fingers toward -y.
// The fingers curve down to the strings, so they are foreshortened.
import { getAngle, getSplinePath, interpolate, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawAt, fillPath, strokePath } from "../svg.js";
import { drawFinger, drawFingerSilhouette, OUTLINE_WIDTH } from "./finger.js";
import { drawSleeve } from "./sleeve.js";

const BONES = {
  thumb: { base: [-13, -20], tip: [-72, -72], bow: -9, radii: [17, 13, 10.8, 8.8] },
  index: { base: [-25, -82], tip: [-46, -144], bow: 4, radii: [11.5, 9.8, 8.5, 7.5] },
  middle: { base: [-4, -87], tip: [-15, -160], bow: 4, radii: [11.5, 10, 8.6, 7.6] },
  ring: { base: [15, -83], tip: [13, -153], bow: 4, radii: [10.8, 9.4, 8.1, 7.2] },
  little: { base: [31, -73], tip: [40, -127], bow: 4, radii: [9.6, 8.2, 7.2, 6.4] },
};
const JOINT_FRACTIONS = { thumb: [0, 0.42, 0.76, 1], finger: [0, 0.5, 0.78, 1] };

/** Returns one finger, with its tip moved by `tipOffset` from the relaxed position. */
export function createTopFinger(name, tipOffset = [0, 0]) {
  const { base, tip, bow, radii } = BONES[name];
  const isThumb = name === "thumb";
  const end = [tip[0] + tipOffset[0], tip[1] + tipOffset[1]];
  const normalAngle = getAngle(base, end) + 90;
  const joints = JOINT_FRACTIONS[isThumb ? "thumb" : "finger"].map((fraction, index) => [
    ...movePoint(
      interpolate(base, end, fraction),
      normalAngle,
      4 * bow * fraction * (1 - fraction),
    ),
    radii[index],
  ]);
  return { joints, padSide: 0, hasPick: name !== "little", outlineStart: isThumb ? 1.3 : 0.62 };
}

function getPalmPath(thumb) {
  const [thumbX, thumbY] = thumb.joints[1];
  return getSplinePath([
    [-31, 80],
    [-26, 30],
    [-26, 0],
    [thumbX + 2, thumbY + 12],
    [thumbX - 4, thumbY - 12],
    [-40, -62],
    [-37, -82],
    [-22, -99],
    [-4, -103],
    [18, -97],
    [38, -82],
    [41, -58],
    [35, -24],
    [27, 2],
    [27, 30],
    [32, 80],
  ]);
}

export function drawTopHand({ fingers }) {
  const palmPath = getPalmPath(fingers.thumb);
  const { thumb, index, middle, ring, little } = fingers;
  return [
    Object.values(fingers).map(drawFingerSilhouette),
    strokePath(palmPath, palette.skinLine, OUTLINE_WIDTH),
    fillPath(palmPath, palette.skin),
    [thumb, little, ring, index, middle].map(drawFinger),
    [index, middle, ring, little].map(({ joints }) =>
      drawAt(joints[0], 0, strokePath("M-4 2Q0 -2 4 2", palette.skinCrease, 0.9)),
    ),
    strokePath("M-21 -70L-14 -46M-3 -74L-1 -48M14 -70L11 -46", palette.skinShade, 1.3),
    drawAt([0, 0], 90, drawSleeve({ start: 30, halfWidth: 31 })),
  ];
}
