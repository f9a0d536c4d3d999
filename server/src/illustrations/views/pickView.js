// Taping on a pick: the open palm, or one fingertip from the side, pointing right.
import { createCamera } from "../camera.js";
import { addPoints, getAngle, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawArrow, drawLabels } from "../parts/annotations.js";
import { drawFinger, drawPick, drawTape } from "../parts/finger.js";
import { drawPalmHand, PALM_FINGERS } from "../parts/palmHand.js";
import { drawAt, drawGroup, fillPath, strokePath } from "../svg.js";

const PROFILE_JOINTS = [
  [-110, 0, 11],
  [-50, 0, 9.6],
  [-21, 0, 8.4],
  [0, 0, 7.3],
];
const THUMB_PICK_ANGLE = 45;
const FOCUS = {
  index: [-68, -192, 172, 150],
  thumb: [-40, -146, 170, 150],
  profile: [-66, -19, 100, 42],
};
// From the tape's loose end, back behind the finger; relative to the fingertip.
const WRAP_ARROW_OFFSETS = [
  [33, 9],
  [42, 4],
  [41, -6],
  [29, -10],
  [11, -9],
];

function drawAngleGuide() {
  return [
    strokePath("M10 0H34M12 12L24 24", palette.text, 0.6, { strokeDasharray: "1.6 1.6" }),
    strokePath("M28 0A28 28 0 0 1 19.8 19.8", palette.primary, 1.3),
  ];
}

function drawPalmSide({ joints }, { isThumb, tape }) {
  const tip = joints.at(-1);
  return [
    drawPalmHand(),
    drawAt(
      tip,
      getAngle(joints.at(-2), tip),
      drawAt([0, 0], isThumb ? THUMB_PICK_ANGLE : 0, drawPick({ padSide: 0 })),
      tape === "loose" &&
        fillPath("M-10 6H1L1 30L-10 31Z", palette.tape, { stroke: palette.info, strokeWidth: 0.8 }),
      tape !== "none" && drawTape(tip[2]),
      isThumb && drawAngleGuide(),
    ),
  ];
}

function drawProfile({ tape, pickSide = "pad" }) {
  const pickY = pickSide === "pad" ? 8.2 : -8.2;
  return [
    drawFinger({ joints: PROFILE_JOINTS, padSide: 1, outlineStart: 0.1 }),
    drawAt([0, pickY], 0, drawGroup("scale(1 0.42)", drawPick({ padSide: 0 }))),
    tape !== "none" && drawAt([-4, pickY * 0.1], 0, drawTape(8.3)),
  ];
}

function getAnchors(joints) {
  const [joint, tip] = joints.slice(-2);
  const angle = getAngle(joint, tip);
  return {
    pick: { target: movePoint(tip, angle, 11), center: addPoints(tip, [44, -22]) },
    angle: { center: addPoints(tip, [24, -36]) },
    joint: { target: joint, center: addPoints(joint, [44, 20]) },
    tape: { center: addPoints(tip, [40, -24]) },
    note: { center: [0, -74] },
  };
}

export function drawPickView(picture, frame) {
  const isProfile = picture.side === "profile";
  const fingerName = picture.isThumb ? "thumb" : "index";
  const { joints } = isProfile ? { joints: PROFILE_JOINTS } : PALM_FINGERS[fingerName];
  const camera = createCamera(FOCUS[isProfile ? "profile" : fingerName], frame);
  const wrapPoints = WRAP_ARROW_OFFSETS.map((offset) => addPoints(joints.at(-1), offset));
  return [
    camera.drawScene(isProfile ? drawProfile(picture) : drawPalmSide({ joints }, picture)),
    picture.tape === "loose" && drawArrow(wrapPoints.map(camera.projectPoint)),
    drawLabels(picture.labels, { anchors: getAnchors(joints), camera, frame }),
  ];
}
