// A left hand seen from the thumb side, in millimetres: wrist at the origin, fingers toward +x.
// Its mirror image is a right hand.
import { getSplinePath, rotatePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawAt, fillPath, strokePath } from "../svg.js";
import { createJoints, drawFinger, drawFingerSilhouette, OUTLINE_WIDTH } from "./finger.js";
import { drawSleeve } from "./sleeve.js";

const BONES = {
  thumb: { base: [24, 9], lengths: [37, 29, 21], radii: [19, 13.4, 10.6, 8.4] },
  index: { base: [82, -8], lengths: [43, 26, 19], radii: [13, 9.8, 8.3, 7.1] },
  middle: { base: [88, -16], lengths: [50, 31, 21], radii: [12, 9.7, 8.2, 7.1] },
  ring: { base: [86, -22], lengths: [52, 31, 21], radii: [11, 9, 7.8, 6.8] },
  little: { base: [77, -24], lengths: [45, 26, 19], radii: [10, 8, 7, 6.2] },
};

/** Direction of each bone, from base to tip. */
const POSES = {
  rounded: {
    thumb: [44, 60, 66],
    index: [27, 68, 90],
    middle: [15, 57, 80],
    ring: [2, 42, 68],
    little: [-13, 12, 40],
  },
  collapsed: {
    thumb: [52, 78, 20],
    index: [14, 86, 36],
    middle: [6, 76, 22],
    ring: [-3, 50, 14],
    little: [-12, 8, 12],
  },
  flat: {
    thumb: [36, 40, 36],
    index: [18, 22, 22],
    middle: [9, 13, 14],
    ring: [0, 4, 5],
    little: [-12, -10, -8],
  },
  pinch: {
    thumb: [31, 38, 54],
    index: [38, 105, 140],
    middle: [24, 76, 112],
    ring: [13, 60, 92],
    little: [-9, 24, 54],
  },
  press: {
    thumb: [26, 24, 14],
    index: [32, 68, 84],
    middle: [24, 64, 84],
    ring: [17, 57, 84],
    little: [-2, 24, 50],
  },
  pressCollapsed: {
    thumb: [22, 16, 4],
    index: [26, 84, 26],
    middle: [21, 84, 24],
    ring: [16, 76, 18],
    little: [-4, 20, 30],
  },
  touch: {
    thumb: [25, 20, 8],
    index: [34, 58, 66],
    middle: [10, 34, 50],
    ring: [-1, 22, 38],
    little: [-15, 2, 20],
  },
};

// Perspective for the pressing hand, which puts three fingertips on one line.
const PRESS_SCALES = { index: 0.96, middle: 0.97, ring: 1.11, little: 1.14 };

/** Returns one finger of `pose`. A positive `flexion` closes it toward the palm. */
export function createProfileFinger(name, pose, flexion = 0) {
  const isThumb = name === "thumb";
  const padSide = isThumb ? -1 : 1;
  const joints = createJoints(BONES[name], {
    angles: POSES[pose][name],
    bend: padSide * flexion,
    isThumb,
    scale: pose === "press" ? PRESS_SCALES[name] : 1,
  });
  return {
    joints,
    padSide,
    hasPick: name !== "little",
    isFar: name === "ring" || name === "little",
    outlineStart: isThumb ? 1.2 : 0.55,
  };
}

function getPalmPath(forearmAngle, thumb) {
  const rotateForearm = (points) => points.map((point) => rotatePoint(point, forearmAngle));
  const [thumbX, thumbY] = thumb.joints[1];
  return getSplinePath([
    ...rotateForearm([
      [-90, -27],
      [-40, -22],
    ]),
    [-4, -21],
    [34, -28],
    [70, -35],
    [90, -28],
    [101, -10],
    [97, 8],
    [80, 14],
    [thumbX + 14, thumbY - 11],
    [thumbX + 6, thumbY + 4],
    [thumbX - 14, thumbY + 2],
    [17, 29],
    [-8, 20],
    ...rotateForearm([
      [-40, 22],
      [-90, 29],
    ]),
  ]);
}

/** Draws the hand. `fingers` maps each name to a finger; a positive `forearmAngle` raises the elbow. */
export function drawProfileHand({ fingers, forearmAngle = 0, hasSleeve = true }) {
  const palmPath = getPalmPath(forearmAngle, fingers.thumb);
  return [
    Object.values(fingers).map(drawFingerSilhouette),
    strokePath(palmPath, palette.skinLine, OUTLINE_WIDTH),
    [fingers.little, fingers.ring, fingers.middle].map(drawFinger),
    fillPath(palmPath, palette.skin),
    [fingers.index, fingers.thumb].map(drawFinger),
    strokePath("M50 -11Q64 -15 76 -16M52 -21Q66 -25 78 -25", palette.skinShade, 1.3),
    strokePath("M-5 9Q-2 13 -3 18", palette.skinCrease, 0.9),
    hasSleeve && drawAt([0, 0], 180 + forearmAngle, drawSleeve({ start: 44, halfWidth: 27 })),
  ];
}
