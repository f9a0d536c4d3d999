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
import { createTopFinger, drawTopHand, drawTopHandShadow } from "../parts/topHand.js";
import { drawAt, drawRectangle } from "../svg.js";
import { createFingers, createPluckPlan } from "./pluckPlan.js";

const HAND_ANGLE = -20;
const STRING_SPACING = 18;
const THUMB_STRING_Y = -56;
const NUT_X = 34;
const SUPPORTED_NUT_X = -12;
const BADGE_X = -176;
// Ends of a stroke's arrow, in strings from its own. They keep it clear of the other fingers.
const ARROW_SPANS = { thumb: [-1, 1.1], index: [-1, 1.1], middle: [-0.8, 1.3], ring: [-0.3, 1.8] };
const SWEEP_X = -150;
const COMPARISON_FOCUS = [-235, -124, 290, 110];

function getStringY(offset) {
  return THUMB_STRING_Y - offset * STRING_SPACING;
}

function getBridgePoint(offset) {
  return [-216 - offset * 3.5, getStringY(offset)];
}

function getSceneContact(finger) {
  return rotatePoint(getContactPoint(finger), HAND_ANGLE);
}

/** Returns the finger, flexed so that its pick meets the string at `offset` if that is given. */
function createFinger(name, { offset, flexion }) {
  if (offset === undefined) return createTopFinger(name, { flexion });
  const getError = (candidate) =>
    getSceneContact(createTopFinger(name, { flexion: candidate }))[1] - getStringY(offset);
  return createTopFinger(name, { flexion: findRoot(getError, -26, 30) });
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
      drawBridgeFromAbove(bridge, 0.62),
    ];
  });
}

function drawStrokeArrow({ name, move, sign, offset }, camera, isMistake) {
  if (sign === 0 && move !== "both") return null;
  const x = getSceneContact(createFinger(name, { offset }))[0] - 11;
  const [near, far] = ARROW_SPANS[name];
  const points = (sign < 0 ? [far, near] : [near, far]).map((stringCount) =>
    camera.projectPoint([x, getStringY(offset + stringCount)]),
  );
  return drawArrow(points, { isTwoWay: move === "both", isMistake });
}

function drawSweepArrow(sweep, { getOffset }, camera, isMistake) {
  const points = sweep.map((string) =>
    camera.projectPoint([SWEEP_X, getStringY(getOffset(string))]),
  );
  return drawArrow(points, { isMistake });
}

function getAnchors(fingers) {
  const getTarget = (name) => rotatePoint(fingers[name].joints[2], HAND_ANGLE);
  return {
    thumb: { target: getTarget("thumb"), center: [-110, -8] },
    index: { target: getTarget("index"), center: [-170, -135] },
    middle: { target: getTarget("middle"), center: [-140, -190] },
    ring: { target: getTarget("ring"), center: [-10, -205] },
    little: { target: getTarget("little"), center: [30, -186] },
  };
}

export function drawTopView(picture, frame) {
  const { sweep, isSupported, isMistake } = picture;
  const plan = createPluckPlan(picture);
  const fingers = createFingers(plan.strokes, (name, position) =>
    isSupported ? createTopFinger(name, { pose: "supported" }) : createFinger(name, position),
  );
  const nutX = isSupported ? SUPPORTED_NUT_X : NUT_X;
  const activeStrokes = plan.strokes.filter(({ isActive }) => isActive);
  const markedStrings =
    picture.notes ?? (sweep ? getStringRange(sweep) : activeStrokes.map(({ string }) => string));
  const focus = frame.isCompact ? [-240, -198, 300, 190] : [-242, -204, 290, 232];
  const camera = createCamera(picture.verdict ? COMPARISON_FOCUS : focus, frame);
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
        drawTopHandShadow({ fingers }),
        plan.strokes
          .filter(({ isFinished }) => isFinished)
          .map(({ name, offset }) => drawFingerGhost(createFinger(name, { offset }))),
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
