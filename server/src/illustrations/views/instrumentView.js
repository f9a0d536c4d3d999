// The whole instrument from above, shortened to fit, in frame units. The player is at the bottom.
import { createCamera } from "../camera.js";
import { palette } from "../palette.js";
import { drawLabels, drawNoteBadge, isGreenString } from "../parts/annotations.js";
import { drawBridgeFromAbove, drawString, STRING_NUMBERS } from "../parts/instrument.js";
import { createTopFinger, drawTopHand } from "../parts/topHand.js";
import { drawGroup, drawRectangle } from "../svg.js";
import { FINGER_NAMES } from "./pluckPlan.js";

const TAIL_X = 26;
const NUT_X = 356;

function getBridgePoint(stringNumber) {
  return [286 - stringNumber * 9.5, 252 - stringNumber * 10];
}

function drawHand(transform, hasPicks) {
  const fingers = Object.fromEntries(
    FINGER_NAMES.map((name) => [
      name,
      { ...createTopFinger(name), ...(!hasPicks && { hasPick: false }) },
    ]),
  );
  return drawGroup(transform, drawTopHand({ fingers }));
}

const ANCHORS = {
  highest: { target: [200, 242], center: [150, 280] },
  lowest: { target: [200, 42], center: [200, 14] },
  firstBridge: { target: getBridgePoint(1), center: [232, 290] },
  left: { center: [70, 128] },
  right: { center: [320, 110] },
};

export function drawInstrumentView(picture, frame) {
  const { hasHands, hasGreenNotes } = picture;
  const camera = createCamera([0, 0, 400, 310], frame);
  const greenStrings = hasGreenNotes ? STRING_NUMBERS.filter(isGreenString) : [];
  return [
    camera.drawScene(
      drawRectangle([8, 28, 384, 230], palette.frame, { rx: 20 }),
      drawRectangle([TAIL_X, 34, NUT_X - TAIL_X, 216], palette.board),
      STRING_NUMBERS.map((stringNumber) => {
        const bridge = getBridgePoint(stringNumber);
        const isActive = greenStrings.includes(stringNumber);
        return [
          drawString(
            [
              [TAIL_X, bridge[1]],
              [NUT_X, bridge[1]],
            ],
            { stringNumber, isActive, width: 1.5 },
          ),
          drawBridgeFromAbove(bridge, 0.62),
        ];
      }),
      drawRectangle([NUT_X - 2, 34, 4, 216], palette.bridge),
      hasHands && [
        drawHand("translate(344 246) scale(0.56) rotate(-14)", true),
        drawHand("translate(84 256) scale(-0.56 0.56) rotate(-14)", false),
      ],
    ),
    greenStrings.map((string) =>
      drawNoteBadge(string, camera.projectPoint([374, getBridgePoint(string)[1]])),
    ),
    drawLabels(picture.labels, { anchors: ANCHORS, camera, frame }),
  ];
}
