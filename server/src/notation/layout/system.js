import { COLOURS } from "../drawing/colours.js";
import { DIGIT_HEIGHT } from "../drawing/digits.js";
import {
  alignShapes,
  combineShapes,
  drawRectangle,
  drawStroke,
  getBounds,
  transformShapes,
} from "../drawing/shapes.js";
import { drawText } from "../drawing/text.js";
import { isRest } from "../score/model.js";
import { justifyBars } from "./barSpacing.js";
import { addRowMarkings } from "./rowMarkings.js";
import { drawRowNotes } from "./rowNotes.js";
import { moveAbove } from "./stacking.js";

const HAND_GAP = 7;
const MIN_HAND_DISTANCE = 36;
const ENDING_HEIGHT = 10;
const MARKING_Y = -DIGIT_HEIGHT - 7;
/** Every system reserves this range of y, so that lines without fingering are evenly spaced. */
const MIN_EXTENT = { top: -DIGIT_HEIGHT - 13, bottom: 10 };

function drawEnding(ending, endingBars) {
  const left = endingBars[0].left + 2;
  const right = endingBars.at(-1).right - 2;
  const isStart = endingBars[0].barIndex === ending.startIndex;
  const isClosed = endingBars.at(-1).barIndex === ending.endIndex && !ending.isFinal;
  const top = -ENDING_HEIGHT;
  const path = `M${left} ${isStart ? 0 : top}L${left} ${top}L${right} ${top}L${right} ${isClosed ? 0 : top}`;
  const parts = [drawStroke("ending", path, { width: 0.9 })];
  if (isStart) {
    const label = drawText("ending", `${ending.numbers.join(".")}.`, { size: 9.5 });
    parts.push(...alignShapes([label], { left: left + 3, top: top + 2.4 }));
  }
  return alignShapes([combineShapes("ending", parts)], { top: MARKING_Y - ENDING_HEIGHT });
}

/** Draws the brackets of a line at one height. */
function drawEndings(lineBars, obstacles) {
  const endings = new Set(lineBars.map(({ bar }) => bar.ending).filter(Boolean));
  const brackets = [...endings].flatMap((ending) =>
    drawEnding(
      ending,
      lineBars.filter(({ bar }) => bar.ending === ending),
    ),
  );
  return moveAbove(brackets, obstacles, 2);
}

function drawPlayCounts(lineBars, obstacles) {
  return lineBars
    .filter(({ bar }) => bar.playCount > 2 && !bar.ending)
    .flatMap(({ bar, right }) => {
      const label = drawText("play-count", `×${bar.playCount}`, { size: 10 });
      return moveAbove(alignShapes([label], { right, bottom: MARKING_Y }), obstacles, 2);
    });
}

function drawBarNumber({ bar, barIndex }, obstacles) {
  if (barIndex === 0) return [];
  const number = bar.offsetTicks > 0 ? `(${bar.number})` : String(bar.number);
  const style = { size: 8, font: "italic", colour: COLOURS.secondary };
  const label = alignShapes([drawText("bar-number", number, style)], {
    left: -8,
    bottom: MARKING_Y + 2,
  });
  return moveAbove(label, obstacles, 2);
}

/** Draws the bracket that joins the rows of the two hands. */
function drawHandBracket({ top, bottom }) {
  const tips = [
    `M-4.2 ${top}Q-1.8 ${top} -0.8 ${top - 2.4}`,
    `M-4.2 ${bottom}Q-1.8 ${bottom} -0.8 ${bottom + 2.4}`,
  ];
  return combineShapes("hand-bracket", [
    drawRectangle("hand-bracket", {
      left: -5.4,
      right: -3.4,
      top: top - 0.5,
      bottom: bottom + 0.5,
    }),
    drawStroke("hand-bracket", tips.join(""), { width: 1 }),
  ]);
}

/** Printed guzheng music omits the left hand's row from a line on which it only rests. */
function isLeftHandSilent(bars) {
  return bars
    .flatMap(({ bar }) => bar.hands[1] ?? [])
    .every(
      (event) =>
        isRest(event) &&
        [event.techniqueIds, event.directions].every((markings) => markings.length === 0),
    );
}

function joinHands([rightShapes, leftShapes]) {
  if (!leftShapes) return { shapes: rightShapes, lastBaseline: 0 };
  const lastBaseline = Math.max(
    getBounds(rightShapes).bottom + HAND_GAP - getBounds(leftShapes).top,
    MIN_HAND_DISTANCE,
  );
  const shapes = [...rightShapes, ...transformShapes(leftShapes, { y: lastBaseline })];
  const barlineBounds = getBounds(shapes.filter((shape) => shape.role === "barline"));
  return { shapes: [...shapes, drawHandBracket(barlineBounds)], lastBaseline };
}

/** Lays out one line of both hands. Returns its shapes, its range of y, and each bar's range of x. */
export function layOutSystem({ bars, width }, spansByHand) {
  const lineBars = justifyBars(bars, width);
  const printedSpans = isLeftHandSilent(bars) ? spansByHand.slice(0, 1) : spansByHand;
  const rows = printedSpans.map((spans, handIndex) =>
    addRowMarkings(drawRowNotes(lineBars, handIndex), {
      cells: lineBars.flatMap(({ hands }) => hands[handIndex]),
      spans,
      rowWidth: width,
    }),
  );
  const { shapes, lastBaseline } = joinHands(rows);
  shapes.push(...drawPlayCounts(lineBars, shapes));
  shapes.push(...drawBarNumber(lineBars[0], shapes));
  shapes.push(...drawEndings(lineBars, shapes));
  const bounds = getBounds(shapes);
  return {
    shapes,
    top: Math.min(bounds.top, MIN_EXTENT.top),
    bottom: Math.max(bounds.bottom, lastBaseline + MIN_EXTENT.bottom),
    bars: lineBars.map(({ bar, left, right }) => ({ number: bar.number, left, right })),
  };
}
