// A seated player from the right side, in centimetres, with the floor at y = 0.
import { createCamera } from "../camera.js";
import { getAngle, getLimbPath, movePoint } from "../geometry.js";
import { palette } from "../palette.js";
import { drawLabels } from "../parts/annotations.js";
import { drawBridge } from "../parts/instrument.js";
import { createProfileFinger, drawProfileHand } from "../parts/profileHand.js";
import {
  drawAt,
  drawCircle,
  drawGroup,
  drawPolyline,
  drawRectangle,
  fillPath,
  strokePath,
} from "../svg.js";
import { FINGER_NAMES } from "./pluckPlan.js";

const BODIES = {
  upright: {
    torso: [
      [-1, -56, 10.5],
      [1, -74, 8.6],
      [1.5, -95, 10],
    ],
    arm: [
      [0.5, -98, 5.2],
      [7, -79, 4.2],
      [28, -84, 3],
    ],
    head: [5, -120],
    headAngle: 10,
  },
  slouched: {
    torso: [
      [-5, -56, 10.5],
      [-7, -74, 10],
      [3, -89, 10.5],
    ],
    arm: [
      [6, -94, 5.4],
      [9, -73, 4.2],
      [28, -82, 3],
    ],
    head: [20, -107],
    headAngle: 36,
  },
};
const LEG = [
  [-1, -54, 8.6],
  [37, -50, 6],
  [39, -9, 3.8],
];

function drawLimb(joints, fill, outline) {
  return [strokePath(getLimbPath(joints), outline, 1.2), fillPath(getLimbPath(joints), fill)];
}

function drawHead() {
  const face = "M-8 -4Q-6 -11 2 -10Q9 -9 9 -2L11 2.5L8.8 3.6Q8.6 10.5 4 10.6Q-7 9 -8 -4Z";
  const hair =
    "M9.4 -4Q10 -12.6 -1 -12.4Q-12 -11 -10.6 0Q-9.6 6 -5 7Q-4 1 -1 -1Q3 -2 5 -6Q7 -4 9.4 -4Z";
  return [
    drawCircle([-11, -8], 5, palette.hair),
    fillPath(face, palette.skin, { stroke: palette.skinLine, strokeWidth: 0.5 }),
    fillPath(hair, palette.hair),
    drawCircle([-1.6, 1.4], 2, palette.skinShade),
    drawCircle([6, -0.4], 0.9, palette.text),
    strokePath("M5.2 6Q6.6 7 8.2 6.2", palette.skinLine, 0.5),
    drawPolyline(
      [
        [-16, -13],
        [-7, -3],
      ],
      palette.accent,
      1,
    ),
  ];
}

function drawStool() {
  return [
    drawPolyline(
      [
        [-21, -42],
        [-24, -1],
      ],
      palette.board,
      3,
    ),
    drawPolyline(
      [
        [5, -42],
        [8, -1],
      ],
      palette.board,
      3,
    ),
    drawPolyline(
      [
        [-22, -16],
        [6, -16],
      ],
      palette.board,
      2,
    ),
    drawRectangle([-26, -46, 36, 5], palette.frame, { rx: 2 }),
  ];
}

function drawInstrumentEnd() {
  return [
    drawPolyline(
      [
        [46, -61],
        [52, -1],
      ],
      palette.board,
      2.6,
    ),
    drawPolyline(
      [
        [54, -61],
        [66, -1],
      ],
      palette.board,
      2.6,
    ),
    drawPolyline(
      [
        [50, -22],
        [61, -22],
      ],
      palette.board,
      1.8,
    ),
    [
      [31, -74.4],
      [38, -75.8],
      [45, -76.2],
      [52, -75.8],
      [58, -74.4],
    ].map((apex) => drawBridge(apex, { scale: 0.11 })),
    fillPath("M26 -61V-68Q44 -75 63 -68V-61Z", palette.frame),
    strokePath("M29 -66.4Q44 -72 60 -66.4", palette.bridge, 0.8),
  ];
}

function drawPlayer({ torso, arm, head, headAngle }) {
  const neckBase = torso.at(-1);
  const fingers = Object.fromEntries(
    FINGER_NAMES.map((name) => [name, createProfileFinger(name, "rounded")]),
  );
  const wrist = movePoint(arm[2], getAngle(arm[1], arm[2]), 3);
  return [
    fillPath("M34 -9H43Q53 -5 53 0H34Z", palette.frame),
    drawLimb(LEG, palette.info, palette.text),
    drawLimb(
      [
        [neckBase[0], neckBase[1], 3.6],
        [head[0] - 1, head[1] + 3, 3.4],
      ],
      palette.skin,
      palette.skinLine,
    ),
    drawLimb(torso, palette.primary, palette.primaryDark),
    drawAt(head, headAngle, drawHead()),
    drawAt(
      wrist,
      0,
      drawGroup("scale(0.1)", drawProfileHand({ fingers, forearmAngle: -12, hasSleeve: false })),
    ),
    drawLimb(arm, palette.primary, palette.primaryDark),
  ];
}

const ANCHORS = {
  shoulders: { target: [-2, -101], center: [-44, -112] },
  seat: { target: [2, -45], center: [-52, -54] },
  gap: { target: [18, -64], center: [84, -46] },
  feet: { target: [46, -3], center: [92, -20] },
};

export function drawPostureView(picture, frame) {
  const camera = createCamera(
    frame.isCompact ? [-30, -150, 100, 158] : [-70, -139, 180, 145],
    frame,
  );
  return [
    camera.drawScene(
      !frame.isCompact && drawCircle([20, -66], 62, palette.backdropShade),
      drawRectangle([-300, 0, 600, 100], palette.border),
      drawStool(),
      drawInstrumentEnd(),
      drawPlayer(BODIES[picture.pose ?? "upright"]),
    ),
    drawLabels(picture.labels, { anchors: ANCHORS, camera, frame }),
  ];
}
