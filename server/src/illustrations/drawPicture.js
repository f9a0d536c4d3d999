import { palette } from "./palette.js";
import { drawLabel, drawVerdictBadge } from "./parts/annotations.js";
import { drawPitchGraph, drawPitchInset } from "./parts/pitchGraph.js";
import { drawScoreLine } from "./parts/scoreLine.js";
import { createElement, drawAt, drawRectangle, fillPath, joinElements } from "./svg.js";
import { drawText, getTextWidth } from "./text.js";
import { drawFrontView, formatActiveHands } from "./views/frontView.js";
import { drawInstrumentView } from "./views/instrumentView.js";
import { drawPickView } from "./views/pickView.js";
import { formatActiveFingers } from "./views/pluckPlan.js";
import { drawPostureView } from "./views/postureView.js";
import { drawSideView } from "./views/sideView.js";
import { drawTopView } from "./views/topView.js";

const PICTURE_WIDTH = 400;
const PICTURE_HEIGHT = 360;
const FOOTER_HEIGHT = 28;
const CARD_HEIGHT = 104;
const PANEL_GAP = 4;

// A footer entry is [text, x of its centre, angle of its pointer]. `formatLegend` names what is highlighted.
const VIEWS = {
  side: {
    drawView: drawSideView,
    formatLegend: formatActiveFingers,
    footer: [
      ["Away from you", 76, 180],
      ["Toward you", 326, 0],
    ],
  },
  top: {
    drawView: drawTopView,
    formatLegend: formatActiveFingers,
    footer: [["You sit here", 326, 90]],
  },
  front: {
    drawView: drawFrontView,
    formatLegend: formatActiveHands,
    footer: [
      ["Your left", 60, 180],
      ["Your right", 332, 0],
    ],
  },
  instrument: { drawView: drawInstrumentView, footer: [["You sit here", 270, 90]] },
  pick: { drawView: drawPickView },
  posture: { drawView: drawPostureView, isTall: true, verdictX: 99 },
};

function drawLegend(text, y) {
  const width = getTextWidth(text, 14) + 18;
  const x = PICTURE_WIDTH / 2 + 3;
  return [
    drawRectangle([x - width / 2, y - 10.5, width, 21], palette.highlight, { rx: 10.5 }),
    drawText(text, [x, y], 14, palette.text),
  ];
}

function drawFooter(entries, legend) {
  const y = PICTURE_HEIGHT - FOOTER_HEIGHT / 2 - 1;
  return [
    drawRectangle(
      [0, PICTURE_HEIGHT - FOOTER_HEIGHT, PICTURE_WIDTH, FOOTER_HEIGHT],
      palette.banner,
    ),
    entries.map(([text, x, angle]) => {
      const pointerX = x + (angle === 180 ? -1 : 1) * (getTextWidth(text, 14) / 2 + 11);
      return [
        drawText(text, [x, y], 14, palette.bannerText),
        drawAt([pointerX, y], angle, fillPath("M-4 -5L5 0L-4 5Z", palette.accent)),
      ];
    }),
    legend && drawLegend(legend, y + 1),
  ];
}

/** Draws `picture` clipped to `bounds`. */
function drawPanel(picture, bounds, { isCompact, drawOverlay }) {
  const [x, y, width, height] = bounds;
  const frame = { width, height, isCompact };
  return createElement(
    "svg",
    { x, y, width, height },
    drawRectangle([0, 0, width, height], picture.isMistake ? palette.dangerTint : palette.backdrop),
    VIEWS[picture.view].drawView(picture, frame),
    drawOverlay?.(frame),
  );
}

/** Draws the mistake, and then the picture itself as its correction. */
function drawComparison({ mistake, ...correction }, height) {
  const { isTall, verdictX = PICTURE_WIDTH } = VIEWS[correction.view];
  const panelLength = ((isTall ? PICTURE_WIDTH : height) - PANEL_GAP) / 2;
  return [{ view: correction.view, ...mistake, isMistake: true }, correction].map(
    (picture, index) => {
      const start = index * (panelLength + PANEL_GAP);
      const bounds = isTall
        ? [start, 0, panelLength, height]
        : [0, start, PICTURE_WIDTH, panelLength];
      const drawOverlay = (frame) => [
        drawVerdictBadge([26, 26], picture.isMistake),
        picture.pitch && drawPitchInset(picture, frame),
        drawLabel(picture.verdict, { center: [verdictX, frame.height], frame }),
      ];
      return drawPanel(picture, bounds, { isCompact: true, drawOverlay });
    },
  );
}

function drawBody(picture, height) {
  if (picture.mistake) return drawComparison(picture, height);
  if (!picture.score && !picture.pitch) {
    return drawPanel(picture, [0, 0, PICTURE_WIDTH, height], { isCompact: false });
  }
  const card = { width: PICTURE_WIDTH, height: CARD_HEIGHT };
  return [
    picture.score ? drawScoreLine(picture.score, card) : drawPitchGraph(picture.pitch, card),
    drawPanel(picture, [0, CARD_HEIGHT, PICTURE_WIDTH, height - CARD_HEIGHT], { isCompact: true }),
  ];
}

/** Returns SVG text, `pixelWidth` wide, for a picture that satisfies PICTURE_SCHEMA. */
export function drawPicture(picture, pixelWidth) {
  const { footer, formatLegend } = VIEWS[picture.view];
  const content = joinElements([
    drawRectangle([0, 0, PICTURE_WIDTH, PICTURE_HEIGHT], palette.surface),
    drawBody(picture, PICTURE_HEIGHT - (footer ? FOOTER_HEIGHT : 0)),
    footer && drawFooter(footer, formatLegend?.(picture)),
  ]);
  const pixelHeight = (pixelWidth * PICTURE_HEIGHT) / PICTURE_WIDTH;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" ` +
    `viewBox="0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}">${content}</svg>`
  );
}
