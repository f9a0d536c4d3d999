// A finger is { joints, padSide, hasPick, isActive, isFar }, in millimetres, with joints from base to
// tip. padSide is 1 or -1 in profile (the pad is clockwise or anticlockwise of the finger's
// direction) and 0 when the nail faces the viewer.
import { getAngle, getLimbPath, interpolate, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { createElement, drawAt, fillPath, strokePath } from "../svg.js";

export const OUTLINE_WIDTH = 2.4;
const PICK_REACH = 15.5;
const PICK_PAD_OFFSET = 4.5;

// Share of a bend that reaches each bone.
const BEND_WEIGHTS = { thumb: [0.7, 1, 1.1], finger: [0.55, 1, 1.2] };
const JOINT_ROUNDING = 0.2;

/** Returns the joints of `bones`, which point along `angles` and turn clockwise by `bend`. */
export function createJoints({ base, lengths, radii }, { angles, bend = 0, isThumb, scale = 1 }) {
  const weights = isThumb ? BEND_WEIGHTS.thumb : BEND_WEIGHTS.finger;
  const joints = [[...base, radii[0]]];
  angles.forEach((angle, index) => {
    const point = movePoint(joints[index], angle + bend * weights[index], lengths[index] * scale);
    joints.push([...point, radii[index + 1]]);
  });
  return joints;
}

/** Returns path data for a finger, with the corner at each inner joint rounded off. */
export function getFingerPath({ joints }) {
  return getLimbPath(
    joints.flatMap((joint, index) => {
      if (index === 0 || index === joints.length - 1) return [joint];
      const [entry, exit] = [joints[index - 1], joints[index + 1]].map((neighbour) =>
        interpolate(joint, neighbour, JOINT_ROUNDING),
      );
      return [entry, interpolate(joint, interpolate(entry, exit, 0.5), 0.5), exit];
    }),
  );
}

function getTipAngle({ joints }) {
  return getAngle(joints.at(-2), joints.at(-1));
}

/** Returns the point that touches a string: the end of the pick, or of the bare fingertip. */
export function getContactPoint(finger) {
  const tip = finger.joints.at(-1);
  const angle = getTipAngle(finger);
  if (!finger.hasPick) return movePoint(tip, angle, tip[2]);
  return movePoint(movePoint(tip, angle, PICK_REACH), angle + 90, finger.padSide * PICK_PAD_OFFSET);
}

/** Draws a pick along +x, for a fingertip joint at the origin. */
export function drawPick({ padSide }) {
  const center = padSide * PICK_PAD_OFFSET;
  const halfWidth = padSide === 0 ? 5.8 : 4;
  const outline =
    `M-11 ${-halfWidth + 1.4}Q-15 0 -11 ${halfWidth - 1.4}C0 ${halfWidth + 1} 10 ${halfWidth + 0.4} ${PICK_REACH - 0.6} 1.9` +
    `Q${PICK_REACH + 1.4} 0 ${PICK_REACH - 0.6} -1.9C10 ${-halfWidth - 0.4} 0 ${-halfWidth - 1} -11 ${-halfWidth + 1.4}Z`;
  const stroke = { stroke: palette.frame, strokeWidth: 0.9 };
  return drawAt([0, center], 0, fillPath(outline, palette.pick, stroke));
}

export function drawTape(radius) {
  const edge = radius + 1.1;
  const band = `M-10 ${-edge - 0.5}L1 ${-edge}Q3 0 1 ${edge}L-10 ${edge + 0.5}Q-8 0 -10 ${-edge - 0.5}Z`;
  return [
    fillPath(band, palette.tape, {
      stroke: palette.info,
      strokeWidth: 0.8,
      strokeLinejoin: "round",
    }),
    strokePath(`M-6.5 ${1 - edge}Q-3 0 -3 ${edge - 1}`, palette.tapeLine, 0.8),
  ];
}

function drawNail({ padSide }, radius) {
  const [center, halfWidth] = padSide === 0 ? [0, radius * 0.62] : [-padSide * radius * 0.52, 2.6];
  return createElement("rect", {
    x: -6,
    y: center - halfWidth,
    width: radius + (padSide === 0 ? 4.6 : 3.4),
    height: 2 * halfWidth,
    rx: halfWidth,
    fill: palette.nail,
    stroke: palette.skinCrease,
    strokeWidth: 0.7,
  });
}

function drawCreases({ joints, padSide }) {
  return joints.slice(1, -1).map((joint, index) => {
    const radius = joint[2];
    const pathData =
      padSide === 0
        ? `M0 ${-radius * 0.4}Q1.6 0 0 ${radius * 0.4}M-2.8 ${-radius * 0.28}Q-2 0 -2.8 ${radius * 0.28}`
        : `M0 ${padSide * radius}Q0.8 ${padSide * radius * 0.7} 0 ${padSide * radius * 0.35}`;
    const angle = getAngle(joints[index], joints[index + 2]);
    return drawAt(joint, angle, strokePath(pathData, palette.skinCrease, 0.9));
  });
}

/** Returns `joints` narrowed toward the nail side, which leaves a band of shade along the pad. */
function getLitJoints({ joints, padSide }) {
  return joints.map((joint, index) => {
    if (index === 0) return joint;
    const inset = joint[2] * 0.17;
    const angle = getAngle(joints[index - 1], joints[index + 1] ?? joint);
    return [...movePoint(joint, angle - 90 * (padSide || 1), inset), joint[2] - inset];
  });
}

/** Returns a gradient that fades from `baseColor` into the highlight along the first bone. */
function createHighlight({ joints }, baseColor) {
  const [[x1, y1], [x2, y2]] = [interpolate(joints[0], joints[1], 0.2), joints[1]];
  const id = `highlight-${[x1, y1, x2, y2].map(Math.round).join("_")}`;
  return {
    fill: `url(#${id})`,
    definition:
      `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">` +
      `<stop stop-color="${baseColor}"/><stop offset="0.7" stop-color="${palette.highlight}"/></linearGradient>`,
  };
}

/** Draws the outline that merges with the palm's outline. Draw it before any fill of the hand. */
export function drawFingerSilhouette(finger) {
  return strokePath(getFingerPath(finger), palette.skinLine, OUTLINE_WIDTH);
}

function getOutlineStart(joints, boneCount) {
  const index = Math.floor(boneCount);
  return interpolate(joints[index], joints[index + 1], boneCount - index);
}

/** Draws a finger whose own outline starts `outlineStart` bones from its base. */
export function drawFinger(finger) {
  const { joints, hasPick, isActive, isFar, outlineStart = 0.6 } = finger;
  const tip = joints.at(-1);
  const tipAngle = getTipAngle(finger);
  const freePath = getFingerPath({
    joints: [getOutlineStart(joints, outlineStart), ...joints.slice(Math.floor(outlineStart) + 1)],
  });
  const skinColor = isFar ? palette.skinFar : palette.skin;
  const highlight = isActive ? createHighlight(finger, skinColor) : null;
  return [
    hasPick && drawAt(tip, tipAngle, drawPick(finger)),
    strokePath(freePath, palette.skinLine, OUTLINE_WIDTH),
    fillPath(getFingerPath(finger), skinColor),
    fillPath(freePath, isActive ? palette.highlightShade : palette.skinShade),
    highlight?.definition,
    fillPath(getFingerPath({ joints: getLitJoints(finger) }), highlight?.fill ?? skinColor),
    drawCreases(finger),
    drawAt(tip, tipAngle, drawNail(finger, tip[2]), hasPick && drawTape(tip[2])),
  ];
}

/** Draws the translucent shape of a finger at an earlier position. */
export function drawFingerGhost(finger) {
  const joints = [...finger.joints, [...getContactPoint(finger), 1.5]];
  return fillPath(getLimbPath(joints), palette.surface, { fillOpacity: 0.38 });
}
