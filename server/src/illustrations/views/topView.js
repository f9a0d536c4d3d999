// The right hand from above, as the player sees it. The player is at the bottom.
import { createCamera } from "../camera.js";
import { addPoints, findRoot, rotatePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawArrow, drawLabels, drawNoteBadge, drawOrderBadge } from "../parts/annotations.js";
import { drawFingerGhost, getContactPoint } from "../parts/finger.js";
import {
  drawBoard,
  drawBridgeFromAbove,
  drawString,
  drawVibration,
  STRING_NUMBERS,
} from "../parts/instrument.js";
import { createTopFinger, drawTopHand } from "../parts/topHand.js";
import { drawAt, drawRectangle } from "../svg.js";
import { createFingers, createPluckPlan } from "./pluckPlan.js";

const HAND_ANGLE = -20;
const STRING_SPACING = 18.5;
const THUMB_STRING_Y = -60;
const NUT_X = 34;
const BADGE_X = -160;
// Tremolo hand: the index finger holds the thumb pick, and the little finger rests past the nut.
const SUPPORTED_NUT_X = -8;
const SUPPORTED_TIP_OFFSETS = {
  index: [-24, 50],
  middle: [-32, 40],
  ring: [-20, 30],
  little: [10, 6],
};

function getStringY(offset) {
  return THUMB_STRING_Y - offset * STRING_SPACING;
}

function getBridgePoint(offset) {
  return [-196 - offset * 3.5, getStringY(offset)];
}

function getSceneContact(finger) {
  return rotatePoint(getContactPoint(finger), HAND_ANGLE);
}

function createFinger(name, offset) {
  const createMovedFinger = (distance) =>
    createTopFinger(name, rotatePoint([0, distance], -HAND_ANGLE));
  if (offset === undefined) return createMovedFinger(name === "thumb" ? 0 : 8);
  const getError = (distance) =>
    getSceneContact(createMovedFinger(distance))[1] - getStringY(offset);
  return createMovedFinger(findRoot(getError, -34, 34));
}

function getStringRange([first, last]) {
  return STRING_NUMBERS.filter((value) => (value - first) * (value - last) <= 0);
}

function drawStrings({ getOffset, strokes }, markedStrings, nutX) {
  return STRING_NUMBERS.map((stringNumber) => {
    const bridge = getBridgePoint(getOffset(stringNumber));
    const nut = [nutX, bridge[1]];
    const stroke = strokes.find(({ string }) => string === stringNumber);
    return [
      (stroke?.isFinished || stroke?.move === "both") && drawVibration(bridge, nut),
      drawString([[-500, bridge[1]], nut], {
        stringNumber,
        isActive: markedStrings.includes(stringNumber),
      }),
      drawBridgeFromAbove(bridge, 0.85),
    ];
  });
}

function drawStrokeArrow({ name, move, sign, offset }, camera, isMistake) {
  // The middle finger leaves no room on the ring finger's left.
  const x = getSceneContact(createFinger(name, offset))[0] + (name === "ring" ? 34 : -15);
  const projectOffset = (stringCount) => camera.projectPoint([x, getStringY(offset + stringCount)]);
  if (move === "both") {
    return drawArrow([projectOffset(-1.2), projectOffset(1.2)], { isTwoWay: true, isMistake });
  }
  if (sign === 0) return null;
  return drawArrow([projectOffset(-sign * 0.5), projectOffset(sign * 1.2)], { isMistake });
}

function drawSweepArrow(sweep, { getOffset }, camera, isMistake) {
  const points = sweep.map((string) => camera.projectPoint([-134, getStringY(getOffset(string))]));
  return drawArrow(points, { isMistake });
}

function getAnchors(fingers) {
  const getTarget = (name) => rotatePoint(fingers[name].joints[2], HAND_ANGLE);
  return {
    thumb: { target: getTarget("thumb"), center: [-110, -8] },
    index: { target: getTarget("index"), center: [-150, -110] },
    middle: { target: getTarget("middle"), center: [-125, -180] },
    ring: { target: getTarget("ring"), center: [30, -200] },
    little: { target: getTarget("little"), center: [45, -170] },
  };
}

export function drawTopView(picture, frame) {
  const { sweep, isSupported, isMistake } = picture;
  const plan = createPluckPlan(picture);
  const fingers = createFingers(plan.strokes, (name, offset) =>
    isSupported && name !== "thumb"
      ? createTopFinger(name, SUPPORTED_TIP_OFFSETS[name])
      : createFinger(name, offset),
  );
  const nutX = isSupported ? SUPPORTED_NUT_X : NUT_X;
  const activeStrokes = plan.strokes.filter(({ isActive }) => isActive);
  const markedStrings =
    picture.notes ?? (sweep ? getStringRange(sweep) : activeStrokes.map(({ string }) => string));
  const focus = frame.isCompact ? [-225, -194, 300, 184] : [-228, -206, 288, 222];
  const camera = createCamera(focus, frame);
  const hasNeighbour = (string) => markedStrings.some((other) => Math.abs(other - string) === 1);
  const projectBadge = (string) =>
    camera.projectPoint([
      // Badges on adjacent strings would overlap in one column.
      BADGE_X - (hasNeighbour(string) ? (string % 2) * 19 : 0),
      getStringY(plan.getOffset(string)),
    ]);
  return [
    camera.drawScene(
      drawBoard(-600),
      drawStrings(plan, markedStrings, nutX),
      drawRectangle([nutX, -600, 400, 900], palette.frame),
      drawRectangle([nutX - 2, -600, 5, 900], palette.bridge),
      drawAt(
        [0, 0],
        HAND_ANGLE,
        plan.strokes
          .filter(({ isFinished }) => isFinished)
          .map(({ name, offset }) => drawFingerGhost(createFinger(name, offset))),
        drawTopHand({ fingers }),
      ),
    ),
    markedStrings.map((string) => drawNoteBadge(string, projectBadge(string))),
    sweep
      ? drawSweepArrow(sweep, plan, camera, isMistake)
      : activeStrokes.map((stroke) => drawStrokeArrow(stroke, camera, isMistake)),
    activeStrokes
      .filter(({ order }) => order)
      .map(({ name, order }) => {
        const joint = rotatePoint(fingers[name].joints[2], HAND_ANGLE);
        return drawOrderBadge(order, camera.projectPoint(addPoints(joint, [12, 8])));
      }),
    drawLabels(picture.labels, { anchors: getAnchors(fingers), camera, frame }),
  ];
}
