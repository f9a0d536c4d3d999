// One string and its bridge from the player's seat: the left hand presses it or touches a harmonic.
import { createCamera } from "../camera.js";
import { addPoints, formatPoint, interpolate } from "../geometry.js";
import { palette } from "../palette.js";
import { drawArrow, drawLabels, drawNoteBadge } from "../parts/annotations.js";
import { getContactPoint } from "../parts/finger.js";
import {
  BRIDGE_HEIGHT,
  drawBoard,
  drawBridge,
  drawRail,
  drawString,
  drawVibration,
} from "../parts/instrument.js";
import { createProfileFinger, drawProfileHand } from "../parts/profileHand.js";
import { drawGroup, drawPolyline, drawRectangle } from "../svg.js";
import { FINGER_NAMES } from "./pluckPlan.js";

const PRESS_DEPTHS = { lifted: -26, none: 0, light: 9, full: 27 };
const FINGERTIP_OFFSETS = [-18, 18];
const FAR_STRING_SHIFT = [-15, -16];
const ARROWS = {
  down: {
    offsets: [
      [0, -34],
      [0, 16],
    ],
  },
  up: {
    offsets: [
      [0, 16],
      [0, -34],
    ],
  },
  wave: {
    offsets: [
      [0, -36],
      [0, 20],
    ],
    isTwoWay: true,
  },
  return: {
    offsets: [
      [-8, -36],
      [-7, 2],
      [7, 18],
      [21, 2],
      [22, -40],
    ],
  },
};

// Scene x of the left hand's contact, the nut and the right thumb. The bridge's notch is the origin.
const LAYOUTS = {
  press: { contactX: -140, nutX: 230, thumbX: 150, focus: [-290, -135, 345, 205] },
  pressAndPluck: { contactX: -120, nutX: 230, thumbX: 108, focus: [-235, -135, 430, 195] },
  harmonic: { contactX: 190, nutX: 380, thumbX: 352, focus: [-34, -135, 460, 195] },
};

/** Returns the height of an unpressed string, which falls away from the bridge on both sides. */
function getStringY(x) {
  return Math.abs(x) * 0.045;
}

/** Draws a profile hand with the contact point of `contactName` at `point`. */
function drawHandAt(point, { fingers, contactName, tilt = 0, isMirrored }) {
  const contact = getContactPoint(fingers[contactName]);
  return drawGroup(
    `translate(${formatPoint(point)}) scale(${isMirrored ? -1 : 1} 1) rotate(${tilt}) ` +
      `translate(${formatPoint([-contact[0], -contact[1]])})`,
    drawProfileHand({ fingers, forearmAngle: 4 - tilt }),
  );
}

function createHandFingers(pose, activeNames, { flexion = 0, ...overrides }) {
  return Object.fromEntries(
    FINGER_NAMES.map((name) => [
      name,
      {
        ...createProfileFinger(name, pose, name === "thumb" ? 0 : flexion),
        isActive: activeNames.includes(name),
        ...overrides,
      },
    ]),
  );
}

function drawLeftHand(contact, { pose, press, move, isHarmonic, isPlucking }) {
  const isWaiting = isPlucking && !press && !move;
  const pressPose = pose === "collapsed" ? "pressCollapsed" : "press";
  const fingers = isHarmonic
    ? createHandFingers("touch", ["index"], { hasPick: false })
    : createHandFingers(pressPose, isWaiting ? [] : ["index", "middle", "ring"], {
        hasPick: false,
      });
  return drawHandAt(contact, { fingers, contactName: isHarmonic ? "index" : "middle", tilt: 14 });
}

function drawFarStrings(stringNumber, nutX) {
  return [2, 1].map((distance) => {
    const apex = FAR_STRING_SHIFT.map((value) => value * distance);
    const getEnd = (x) => [x, apex[1] + getStringY(x)];
    return [
      drawBridge(apex, { isFar: true, isOblique: true }),
      drawString([getEnd(-500), apex, getEnd(nutX)], { stringNumber: stringNumber + distance }),
    ];
  });
}

function getAnchors(contact, { thumbX }) {
  return {
    fingers: { target: addPoints(contact, [-2, -26]), center: addPoints(contact, [105, -100]) },
    contact: { target: contact, center: addPoints(contact, [-60, 56]) },
    wrist: { target: addPoints(contact, [-130, -84]), center: addPoints(contact, [-80, -140]) },
    pluck: { target: [thumbX, getStringY(thumbX)], center: [thumbX - 30, 62] },
    measure: { center: [contact[0] < 0 ? contact[0] / 2 : contact[0], 72] },
  };
}

function drawMeasure(points, camera) {
  const tick = (x) =>
    drawPolyline(
      [
        [x, 44],
        [x, 54],
      ].map(camera.projectPoint),
      palette.surface,
      2,
    );
  const line = [points[0], points.at(-1)].map((x) => camera.projectPoint([x, 49]));
  return [drawPolyline(line, palette.surface, 2), points.map(tick)];
}

export function drawFrontView(picture, frame) {
  const { string: stringNumber, press = "none", move, isPlucking, isHarmonic, isMistake } = picture;
  const layout = LAYOUTS[isHarmonic ? "harmonic" : isPlucking ? "pressAndPluck" : "press"];
  const contactX = layout.contactX + (picture.contactShift ?? 0);
  const contact = [contactX, getStringY(contactX) + PRESS_DEPTHS[press]];
  const stringContacts = (isHarmonic ? [0] : FINGERTIP_OFFSETS).map((offset) => [
    contactX + offset,
    Math.max(contact[1], getStringY(contactX)),
  ]);
  const [tail, bridge, nut] = [-500, 0, layout.nutX].map((x) => [x, getStringY(x)]);
  const stringPoints = [tail, bridge, ...stringContacts, nut].sort((a, b) => a[0] - b[0]);
  const vibratingSpans = isHarmonic
    ? [
        [bridge, interpolate(bridge, nut, 0.5)],
        [interpolate(bridge, nut, 0.5), nut],
      ]
    : [[bridge, nut]];
  const camera = createCamera(
    frame.isCompact ? [layout.focus[0], -124, layout.focus[2], 176] : layout.focus,
    frame,
  );
  const arrow = ARROWS[move];
  const arrowOrigin = addPoints(contact, isHarmonic ? [34, 22] : [50, -8]);
  return [
    camera.drawScene(
      drawBoard(-46),
      drawRail(-52, 7),
      drawRail(BRIDGE_HEIGHT + 18, 12),
      drawRectangle([-900, BRIDGE_HEIGHT + 30, 1800, 300], palette.backdropShade),
      drawFarStrings(stringNumber, layout.nutX),
      drawRectangle([layout.nutX, -52, 400, 120], palette.frame),
      drawRectangle([layout.nutX - 2, -46, 6, 108], palette.bridge),
      drawBridge(bridge, { isOblique: true }),
      picture.isSounding && vibratingSpans.map(([start, end]) => drawVibration(start, end, 15)),
      PRESS_DEPTHS[press] > 0 &&
        drawPolyline([tail, bridge], palette.surface, 1.2, { strokeDasharray: "4 5" }),
      drawString(stringPoints, { stringNumber, isActive: true, width: 1.6 }),
      isPlucking &&
        drawHandAt([layout.thumbX, getStringY(layout.thumbX) + 2], {
          fingers: createHandFingers("rounded", ["thumb"], { flexion: 12 }),
          contactName: "thumb",
          isMirrored: true,
        }),
      drawLeftHand(contact, picture),
    ),
    drawNoteBadge(stringNumber, camera.projectPoint([isHarmonic ? 42 : 28, getStringY(28)])),
    picture.hasMeasure &&
      drawMeasure(isHarmonic ? [0, layout.nutX / 2, layout.nutX] : [contactX, 0], camera),
    arrow &&
      drawArrow(
        arrow.offsets.map((offset) => camera.projectPoint(addPoints(arrowOrigin, offset))),
        { isTwoWay: arrow.isTwoWay, isMistake },
      ),
    drawLabels(picture.labels, {
      anchors: getAnchors(contact, layout),
      camera,
      frame,
    }),
  ];
}

export function formatActiveHands({ isPlucking }) {
  return isPlucking ? "Both hands" : "Left hand";
}
