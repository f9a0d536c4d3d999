import {
  drawBarline,
  getClosingBarline,
  getOpeningBarline,
  measureBarline,
} from "../drawing/barlines.js";
import {
  DIGIT_CENTRE_Y,
  DIGIT_HALF_WIDTH,
  DIGIT_HEIGHT,
  drawUnderline,
} from "../drawing/digits.js";
import { alignShapes, getBounds, transformShapes } from "../drawing/shapes.js";
import { drawWave } from "../drawing/symbols.js";
import { getBeamTicks } from "../score/metres.js";
import { METRE_PADDING } from "./barSpacing.js";

const BARLINE_OVERHANG = { top: 3.5, bottom: 6 };
/** Barlines grow with chords, up to the height of two digits. */
const MIN_BARLINE_BASELINE = -16;
const MAX_GLISSANDO_WIDTH = 64;

function drawUnderlines(cells, metre) {
  const getBeatIndex = (cell) => Math.floor(cell.startTicks / getBeamTicks(metre));
  const maxLevel = Math.max(...cells.map((cell) => cell.underlineCount));
  const shapes = [];
  for (let level = 1; level <= maxLevel; level += 1) {
    const isJoined = (cell, other) =>
      other?.underlineCount >= level && getBeatIndex(other) === getBeatIndex(cell);
    let left;
    cells.forEach((cell, index) => {
      if (cell.underlineCount < level) return;
      if (!isJoined(cell, cells[index - 1])) left = cell.x - DIGIT_HALF_WIDTH;
      if (isJoined(cell, cells[index + 1])) return;
      const right = cell.x + DIGIT_HALF_WIDTH + (cell.isDotted ? 3.5 : 0);
      shapes.push(drawUnderline(level, { left, right }));
    });
  }
  return shapes;
}

/** Draws each gua-zou from its note towards the next cell, or towards `contentRight`. */
function drawGlissandi(cells, contentRight) {
  return cells.flatMap((cell, index) => {
    if (!cell.glissandoDirection) return [];
    const nextCell = cells[index + 1];
    const left = cell.x + getBounds(cell.shapes).right + 2.5;
    const limit = nextCell ? nextCell.x + getBounds(nextCell.shapes).left : contentRight;
    const right = Math.min(limit - 2.5, left + MAX_GLISSANDO_WIDTH);
    const rise = 5.5 * cell.glissandoDirection;
    const centreY = DIGIT_CENTRE_Y - 1;
    const [start, end] = [
      { x: left, y: centreY + rise },
      { x: right, y: centreY - rise },
    ];
    return drawWave("gua-zou", start, end, { hasArrowhead: true });
  });
}

/** Draws one hand's digits, underlines, glissandi, metres and barlines on the baseline y = 0. */
export function drawRowNotes(lineBars, handIndex) {
  const topBaselines = lineBars.flatMap(({ hands }) =>
    hands[handIndex].map((cell) => cell.topBaseline),
  );
  const top =
    Math.max(Math.min(...topBaselines), MIN_BARLINE_BASELINE) - DIGIT_HEIGHT - BARLINE_OVERHANG.top;
  const extent = { top, bottom: BARLINE_OVERHANG.bottom };
  const notes = [];
  const barlines = [];

  lineBars.forEach(({ bar, hands, left, right, metreShape, isLastBar }, index) => {
    const cells = hands[handIndex];
    const opening = getOpeningBarline(bar);
    const closing = getClosingBarline(bar, { nextBar: lineBars[index + 1]?.bar, isLastBar });
    const contentRight = right - measureBarline(closing);
    barlines.push(
      ...drawBarline(opening, { left, ...extent }),
      ...drawBarline(closing, { left: contentRight, ...extent }),
    );
    notes.push(
      ...cells.flatMap((cell) => transformShapes(cell.shapes, { x: cell.x })),
      ...drawUnderlines(cells, bar.metre),
      ...drawGlissandi(cells, contentRight),
    );
    if (metreShape) {
      const metreLeft = left + measureBarline(opening) + METRE_PADDING;
      notes.push(...alignShapes([metreShape], { left: metreLeft, centreY: DIGIT_CENTRE_Y }));
    }
  });
  return { notes, barlines };
}
