// The right hand from the thumb side, looking along the strings. The player is on the right.
// The scene is built as a left hand facing +x, and the camera mirrors it.
import { createCamera } from "../camera.js";
import { addPoints, findRoot, rotatePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawArrow, drawFaultRing, drawLabels, drawNoteBadge } from "../parts/annotations.js";
import { drawFingerGhost, getContactPoint } from "../parts/finger.js";
import {
  drawBoard,
  drawBridge,
  drawRail,
  drawString,
  drawVibration,
  STRING_NUMBERS,
} from "../parts/instrument.js";
import { createProfileFinger, drawProfileHand } from "../parts/profileHand.js";
import { drawAt, drawCircle, strokePath } from "../svg.js";
import { createFingers, createPluckPlan } from "./pluckPlan.js";

const STRING_SPACING = 20;
const STRING_SLANT = 0.6;
const THUMB_STRING_X = 26;
const NUT_Y = -4;
// The hand's angle, the forearm's angle relative to it, and how far the wrist drops.
const WRISTS = {
  level: { handAngle: 0, forearmAngle: 0, drop: 0 },
  low: { handAngle: -14, forearmAngle: 36, drop: 30 },
  high: { handAngle: 14, forearmAngle: -44, drop: -7 },
};
// Extra drop that brings a weak pose down to the strings.
const POSE_DROPS = { flat: 24, collapsed: 11 };

function getStringPoint(offset, y) {
  return [THUMB_STRING_X + offset * STRING_SPACING + y * STRING_SLANT, y];
}

function getBridgeY(offset) {
  return 128 + offset * 2.5;
}

function getBadgePoint(offset) {
  return getStringPoint(offset, 132 - offset * 5.5);
}

/** Returns the finger, flexed so that its pick meets the string at `offset`. */
function createFingerOnString(name, pose, offset) {
  const getError = (flexion) => {
    const [x, y] = getContactPoint(createProfileFinger(name, pose, flexion));
    return x - getStringPoint(offset, y)[0];
  };
  return createProfileFinger(name, pose, findRoot(getError, -24, 40));
}

/** Returns the flexion of each relaxed finger, where the rounded pose would hide a playing one. */
function getClearanceFlexions(pose, strokes) {
  const soloName = strokes.length === 1 && strokes[0].name;
  if (pose !== "collapsed") {
    return soloName === "ring" ? { index: 18, middle: 20, little: -8 } : null;
  }
  return soloName === "thumb"
    ? { index: -10, middle: -5 }
    : { index: 14, middle: -14, ring: -20, little: -10 };
}

function drawStrings({ getOffset, strokes }, frame) {
  return STRING_NUMBERS.map((stringNumber) => {
    const offset = getOffset(stringNumber);
    const stroke = strokes.find(({ string, isActive }) => isActive && string === stringNumber);
    const nut = getStringPoint(offset, NUT_Y);
    const bridge = getStringPoint(offset, getBridgeY(offset));
    return [
      (stroke?.isFinished || stroke?.move === "both") && drawVibration(nut, bridge),
      drawString([nut, bridge], { stringNumber, isActive: Boolean(stroke) }),
      drawString([bridge, addPoints(bridge, [45, 90])], { stringNumber }),
      !frame.isCompact && drawBridge(bridge, { scale: 0.5 }),
    ];
  });
}

function drawStrokeArrow({ move, sign }, contact, camera, isMistake) {
  const projectOffsets = (offsets) =>
    offsets.map((offset) => camera.projectPoint(addPoints(contact, offset)));
  if (move === "up") {
    return drawArrow(
      projectOffsets([
        [14, 8],
        [27, -8],
        [30, -34],
      ]),
      { isMistake },
    );
  }
  if (move === "both") {
    return drawArrow(
      projectOffsets([
        [-24, 10],
        [6, 13],
        [36, 10],
      ]),
      { isTwoWay: true, isMistake },
    );
  }
  if (sign === 0) return null;
  return drawArrow(
    projectOffsets([
      [6 - sign * 14, 10],
      [6 + sign * 3, 13],
      [6 + sign * 26, 12],
    ]),
    { isMistake },
  );
}

function drawWristArrow(wristMove, camera, isMistake) {
  const points = {
    bounce: [
      [2, -46],
      [2, 14],
    ],
    swing: [
      [-24, -32],
      [6, -41],
      [38, -43],
    ],
    in: [
      [38, -43],
      [6, -41],
      [-24, -32],
    ],
  }[wristMove];
  return drawArrow(points.map(camera.projectPoint), { isTwoWay: wristMove !== "in", isMistake });
}

function drawBall() {
  return [
    drawCircle([97, 40], 27, palette.info),
    strokePath("M82 33Q86 23 96 22", palette.tape, 3),
  ];
}

/** Returns the [point, radius] of each joint that a mistake bends wrongly. */
function listFaults({ pose, wrist = "level", wristMove }, activeFingers) {
  const tipFaults = pose === "collapsed" ? activeFingers.map(({ joints }) => [joints[2], 23]) : [];
  return wrist === "level" || wristMove ? tipFaults : [...tipFaults, [[0, 0], 29]];
}

function getAnchors(fingers, focusedFinger) {
  return {
    wrist: { target: [0, -6], center: [-5, -52] },
    knuckle: { target: focusedFinger.joints[0], center: [70, -58] },
    joint: { target: focusedFinger.joints[2], center: [185, -52] },
    thumb: { target: fingers.thumb.joints[0], center: [10, -54] },
    pick: { target: getContactPoint(focusedFinger), center: [-30, 84] },
    palm: { target: [92, 36], center: [-30, 84] },
    note: { center: [100, -56] },
  };
}

export function drawSideView(picture, frame) {
  const { pose = "rounded", wrist = "level", wristMove, hasBall, isMistake } = picture;
  const { handAngle, forearmAngle, drop } = WRISTS[wrist];
  const wristPoint = [0, drop + (POSE_DROPS[pose] ?? 0)];
  const toScenePoint = (point) => addPoints(rotatePoint(point, handAngle), wristPoint);
  const plan = createPluckPlan(picture);
  const clearanceFlexions = getClearanceFlexions(pose, plan.strokes);
  const createFinger = (name, { offset, flexion }) => {
    // Only the fingers that play collapse.
    if (offset === undefined && (pose === "rounded" || pose === "collapsed")) {
      return createProfileFinger(name, "rounded", clearanceFlexions?.[name] ?? flexion);
    }
    return pose === "rounded"
      ? createFingerOnString(name, pose, offset)
      : createProfileFinger(name, pose);
  };
  const fingers = createFingers(plan.strokes, createFinger);
  const activeStrokes = plan.strokes.filter(({ isActive }) => isActive);
  // A pose other than "rounded" is rigid, so the strings move to meet the first finger.
  const [firstStroke] = plan.strokes;
  const contact = firstStroke && toScenePoint(getContactPoint(fingers[firstStroke.name]));
  const shift = contact ? contact[0] - getStringPoint(firstStroke.endOffset, contact[1])[0] : 0;
  const getOffset = (stringNumber) => plan.getOffset(stringNumber) + shift / STRING_SPACING;
  const focus = frame.isCompact ? [-50, -45, 280, 168] : [-42, -72, 272, 214];
  const camera = createCamera(focus, frame, { isMirrored: true });
  return [
    camera.drawScene(
      drawBoard(NUT_Y),
      drawRail(NUT_Y - 9, 11),
      drawStrings({ ...plan, getOffset }, frame),
      plan.strokes
        .filter(({ isFinished }) => isFinished)
        .map(({ name, offset }) => drawFingerGhost(createFinger(name, { offset }))),
      hasBall && drawBall(),
      drawAt(wristPoint, handAngle, drawProfileHand({ fingers, forearmAngle })),
    ),
    !frame.isCompact &&
      activeStrokes.map(({ string }) =>
        drawNoteBadge(string, camera.projectPoint(getBadgePoint(getOffset(string)))),
      ),
    activeStrokes.map((stroke) =>
      drawStrokeArrow(
        stroke,
        toScenePoint(getContactPoint(createFinger(stroke.name, { offset: stroke.offset }))),
        camera,
        isMistake,
      ),
    ),
    isMistake &&
      listFaults(
        picture,
        activeStrokes.map(({ name }) => fingers[name]),
      ).map(([point, radius]) => drawFaultRing(camera.projectPoint(toScenePoint(point)), radius)),
    wristMove && drawWristArrow(wristMove, camera, isMistake),
    drawLabels(picture.labels, {
      anchors: getAnchors(fingers, fingers[activeStrokes[0]?.name ?? "middle"]),
      camera,
      frame,
    }),
  ];
}
