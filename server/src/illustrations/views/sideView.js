// The right hand from the thumb side, looking along the strings. The player is on the right.
// The scene is built as a left hand facing +x, and the camera mirrors it.
import { createCamera } from "../camera.js";
import { addPoints, findRoot } from "../geometry.js";
import { palette } from "../palette.js";
import { drawArrow, drawLabels, drawNoteBadge } from "../parts/annotations.js";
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
import { drawCircle, strokePath } from "../svg.js";
import { createFingers, createPluckPlan } from "./pluckPlan.js";

const STRING_SPACING = 20;
const STRING_SLANT = 0.6;
const THUMB_STRING_X = 27;
const NUT_Y = -4;
// The nearer fingers curl, so that they do not hide a ring finger that plays alone.
const RING_CLEARANCE_FLEXIONS = { thumb: 0, index: 18, middle: 20, little: -8 };
const FOREARM_ANGLES = { level: 0, low: 27, high: -30 };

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
        [-22, 14],
        [9, 17],
        [40, 14],
      ]),
      { isTwoWay: true, isMistake },
    );
  }
  if (sign === 0) return null;
  return drawArrow(
    projectOffsets([
      [9 - sign * 16, 14],
      [9 + sign * 2, 17],
      [9 + sign * 26, 16],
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
    drawCircle([99, 41], 26, palette.danger),
    strokePath("M84 34Q88 24 98 23", palette.dangerTint, 3),
  ];
}

function getAnchors(fingers, focusedFinger) {
  return {
    wrist: { target: [0, -6], center: [-5, -52] },
    knuckle: { target: focusedFinger.joints[0], center: [70, -58] },
    joint: { target: focusedFinger.joints[2], center: [185, -52] },
    thumb: { target: fingers.thumb.joints[1], center: [10, -54] },
    pick: { target: getContactPoint(focusedFinger), center: [-30, 84] },
    palm: { target: [92, 36], center: [-30, 84] },
    note: { center: [100, -56] },
  };
}

export function drawSideView(picture, frame) {
  const { pose = "rounded", wrist = "level", wristMove, hasBall, isMistake } = picture;
  const plan = createPluckPlan(picture);
  const isRingAlone = plan.strokes.length === 1 && plan.strokes[0].name === "ring";
  const createFinger = (name, offset) => {
    if (pose !== "rounded") return createProfileFinger(name, pose);
    if (offset !== undefined) return createFingerOnString(name, pose, offset);
    return createProfileFinger(name, pose, isRingAlone ? RING_CLEARANCE_FLEXIONS[name] : 0);
  };
  const fingers = createFingers(plan.strokes, createFinger);
  const activeStrokes = plan.strokes.filter(({ isActive }) => isActive);
  // A pose other than "rounded" is rigid, so the strings move to meet the first finger.
  const [firstStroke] = plan.strokes;
  const contact = firstStroke && getContactPoint(fingers[firstStroke.name]);
  const shift = contact ? contact[0] - getStringPoint(firstStroke.endOffset, contact[1])[0] : 0;
  const getOffset = (stringNumber) => plan.getOffset(stringNumber) + shift / STRING_SPACING;
  const focus = frame.isCompact ? [-50, -50, 280, 176] : [-42, -72, 272, 214];
  const camera = createCamera(focus, frame, { isMirrored: true });
  return [
    camera.drawScene(
      drawBoard(NUT_Y),
      drawRail(NUT_Y - 9, 11),
      drawStrings({ ...plan, getOffset }, frame),
      plan.strokes
        .filter(({ isFinished }) => isFinished)
        .map(({ name, offset }) => drawFingerGhost(createFinger(name, offset))),
      hasBall && drawBall(),
      drawProfileHand({ fingers, forearmAngle: FOREARM_ANGLES[wrist] }),
    ),
    !frame.isCompact &&
      activeStrokes.map(({ string }) =>
        drawNoteBadge(string, camera.projectPoint(getBadgePoint(getOffset(string)))),
      ),
    activeStrokes.map((stroke) =>
      drawStrokeArrow(
        stroke,
        getContactPoint(createFinger(stroke.name, stroke.offset)),
        camera,
        isMistake,
      ),
    ),
    wristMove && drawWristArrow(wristMove, camera, isMistake),
    drawLabels(picture.labels, {
      anchors: getAnchors(fingers, fingers[activeStrokes[0]?.name ?? "middle"]),
      camera,
      frame,
    }),
  ];
}
