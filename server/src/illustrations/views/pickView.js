// One fingertip in close-up, pointing right, while its pick is taped on.
import { createCamera } from "../camera.js";
import { palette } from "../palette.js";
import { drawArrow, drawLabels } from "../parts/annotations.js";
import { drawFinger, drawFingerSilhouette, drawPick, drawTape } from "../parts/finger.js";
import { drawAt, drawCircle, drawGroup, fillPath, strokePath } from "../svg.js";
import { getLimbPath } from "../geometry.js";

const FINGER_JOINTS = [
  [-110, 0, 11],
  [-50, 0, 9.6],
  [-21, 0, 8.4],
  [0, 0, 7.3],
];
const THUMB_JOINTS = [
  [-110, 0, 14],
  [-56, 0, 12],
  [-23, 0, 10.6],
  [0, 0, 8.6],
];
const THUMB_PICK_ANGLE = -45;

function drawPadSide({ isThumb, tape }) {
  const joints = isThumb ? THUMB_JOINTS : FINGER_JOINTS;
  const tipRadius = joints.at(-1)[2];
  return [
    drawFingerSilhouette({ joints }),
    fillPath(getLimbPath(joints), palette.skin),
    joints
      .slice(1, 3)
      .map(([x, , radius]) =>
        strokePath(
          `M${x} ${1.5 - radius}Q${x - 2} 0 ${x} ${radius - 1.5}`,
          palette.skinCrease,
          0.8,
        ),
      ),
    drawAt([isThumb ? -1 : 0, 0], isThumb ? THUMB_PICK_ANGLE : 0, drawPick({ padSide: 0 })),
    tape === "loose" &&
      fillPath("M-10 6H1L4 30L-7 31Z", palette.tape, { stroke: palette.info, strokeWidth: 0.6 }),
    tape !== "none" && drawTape(tipRadius),
  ];
}

function drawProfile({ tape, pickSide = "pad" }) {
  const pickY = pickSide === "pad" ? 8.2 : -8.2;
  return [
    drawFinger({ joints: FINGER_JOINTS, padSide: 1, outlineStart: 0.1 }),
    drawAt([0, pickY], 0, drawGroup("scale(1 0.42)", drawPick({ padSide: 0 }))),
    tape !== "none" && drawAt([0, pickY * 0.1], 0, drawTape(8.3)),
  ];
}

function drawAngleGuide() {
  return [
    strokePath("M10 0H28M13 -14L20 -21", palette.text, 0.5, { strokeDasharray: "1.4 1.4" }),
    strokePath("M23 0A24 24 0 0 0 16 -17", palette.primary, 1.1),
  ];
}

const ANCHORS = {
  pick: { target: [12, 0], center: [10, 26] },
  angle: { center: [12, -28] },
  joint: { target: [-21, 0], center: [-36, -22] },
  tape: { target: [-5, 4], center: [-36, 22] },
  note: { center: [-40, 20] },
};

export function drawPickView(picture, frame) {
  const camera = createCamera([-72, -19, 106, 42], frame);
  const wrapArrow = [
    [12, 29],
    [23, 14],
    [24, -6],
    [12, -17],
    [-4, -17],
  ];
  return [
    camera.drawScene(
      !frame.isCompact && drawCircle([-6, 2], 38, palette.backdropShade),
      picture.side === "profile" ? drawProfile(picture) : drawPadSide(picture),
      picture.isThumb && drawAngleGuide(),
    ),
    picture.tape === "loose" && drawArrow(wrapArrow.map(camera.projectPoint)),
    drawLabels(picture.labels, { anchors: ANCHORS, camera, frame }),
  ];
}
