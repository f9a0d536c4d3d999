// A right hand as its player sees it, in millimetres: wrist at the origin, fingers toward -y.
// The fingers arch down and to the left, so their last bones are foreshortened.
import { getSplinePath } from "../geometry.js";
import { palette } from "../palette.js";
import { createElement, drawAt, fillPath, strokePath } from "../svg.js";
import {
  createJoints,
  drawFinger,
  drawFingerSilhouette,
  getFingerPath,
  OUTLINE_WIDTH,
} from "./finger.js";
import { drawSleeve } from "./sleeve.js";

const BONES = {
  thumb: { base: [-12, -18], lengths: [37, 29, 21], radii: [17, 12.6, 10.4, 8.4] },
  index: { base: [-24, -80], lengths: [39, 23, 17], radii: [11.5, 9.5, 8.2, 7.2] },
  middle: { base: [-4, -86], lengths: [44, 27, 18], radii: [11.5, 9.6, 8.3, 7.2] },
  ring: { base: [14, -83], lengths: [43, 27, 18], radii: [10.6, 9, 7.9, 7] },
  little: { base: [29, -73], lengths: [34, 20, 15], radii: [9.4, 7.8, 6.9, 6.2] },
};

/** Direction of each bone, from base to tip. */
const POSES = {
  rounded: {
    thumb: [-142, -137, -130],
    index: [-106, -133, -151],
    middle: [-98, -121, -141],
    ring: [-89, -109, -128],
    little: [-76, -88, -104],
  },
  // The index finger holds the thumb pick, and the little finger rests past the nut.
  supported: {
    thumb: [-134, -126, -124],
    index: [-128, -182, -226],
    middle: [-116, -162, -200],
    ring: [-104, -140, -176],
    little: [-72, -76, -82],
  },
};

/** Returns one finger of `pose`. A positive `flexion` closes it toward the palm. */
export function createTopFinger(name, { pose = "rounded", flexion = 0 } = {}) {
  const isThumb = name === "thumb";
  const angles = POSES[pose][name];
  return {
    joints: createJoints(BONES[name], { angles, bend: isThumb ? flexion : -flexion, isThumb }),
    padSide: 0,
    hasPick: name !== "little",
    outlineStart: isThumb ? 1.45 : 0.6,
  };
}

function getPalmPath(thumb) {
  const [thumbX, thumbY] = thumb.joints[1];
  return getSplinePath([
    [-31, 80],
    [-26, 30],
    [-26, 2],
    [thumbX + 1, thumbY + 14],
    [thumbX - 5, thumbY - 12],
    [-38, -60],
    [-35, -82],
    [-22, -96],
    [-4, -101],
    [17, -96],
    [36, -82],
    [39, -58],
    [34, -24],
    [26, 2],
    [26, 30],
    [32, 80],
  ]);
}

/** Draws the shadow that the hand casts on the soundboard. */
export function drawTopHandShadow({ fingers }) {
  return createElement(
    "g",
    { opacity: 0.3, transform: "translate(-7 5)" },
    [getPalmPath(fingers.thumb), ...Object.values(fingers).map(getFingerPath)].map((pathData) =>
      fillPath(pathData, palette.frame),
    ),
  );
}

export function drawTopHand({ fingers }) {
  const palmPath = getPalmPath(fingers.thumb);
  const { thumb, index, middle, ring, little } = fingers;
  return [
    Object.values(fingers).map(drawFingerSilhouette),
    strokePath(palmPath, palette.skinLine, OUTLINE_WIDTH),
    fillPath(palmPath, palette.skin),
    [thumb, little, ring, middle, index].map(drawFinger),
    fillPath("M39 -66Q38 -34 26 2L26 32H20Q18 4 24 -14Q35 -42 39 -66Z", palette.skinFar),
    [index, middle, ring, little].map(({ joints }) =>
      drawAt(joints[0], -8, strokePath("M-4 2Q0 -2 4 2", palette.skinCrease, 0.9)),
    ),
    strokePath(
      "M-20 -68Q-16 -56 -13 -44M-3 -73L-1 -47M13 -70Q13 -58 11 -46",
      palette.skinShade,
      1.2,
    ),
    drawAt([0, 0], 90, drawSleeve({ start: 30, halfWidth: 31 })),
  ];
}
