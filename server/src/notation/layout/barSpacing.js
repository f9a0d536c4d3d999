import { getClosingBarline, getOpeningBarline, measureBarline } from "../drawing/barlines.js";
import { drawCell } from "../drawing/cell.js";
import { DIGIT_HALF_WIDTH, drawMetre } from "../drawing/digits.js";
import { getBounds } from "../drawing/shapes.js";
import { formatMetre, getBeamTicks } from "../score/metres.js";
import { TICKS_PER_QUARTER } from "../score/model.js";
import { createCells } from "./cells.js";
import { linkCells } from "./spans.js";

/**
 * A bar is a row of gaps: before its first column, between columns, and after the last. A gap is
 * `max(minWidth, weight * quarterWidth)` wide, and one quarterWidth justifies a whole line.
 */

const BAR_PADDING = 5;
export const METRE_PADDING = 4;
const MIN_GLISSANDO_WIDTH = 20;
const SIDE_SYMBOL_CLEARANCE = 1.5;
/** Keeps beats farther apart than the notes within them, even after a short note. */
const MIN_BEAT_END_WEIGHT = 0.62;
const CLEARANCE_IN_BEAT = 1.8;
const CLEARANCE_BETWEEN_BEATS = 6;

function getExtents(cell) {
  const { left, right } = getBounds(cell.shapes);
  // A symbol beside a digit needs extra space, to read as part of that digit and not of the next.
  const padExtent = (extent) =>
    extent > DIGIT_HALF_WIDTH + 1 ? extent + SIDE_SYMBOL_CLEARANCE : DIGIT_HALF_WIDTH;
  const glissandoWidth = cell.glissandoDirection ? MIN_GLISSANDO_WIDTH : 0;
  return { left: padExtent(-left), right: padExtent(right) + glissandoWidth };
}

/** A column holds the cells of both hands that start together. */
function listColumns(hands) {
  const cells = hands.flat();
  const startTimes = [...new Set(cells.map((cell) => cell.startTicks))];
  return startTimes
    .sort((first, second) => first - second)
    .map((startTicks) => {
      const extents = cells.filter((cell) => cell.startTicks === startTicks).map(getExtents);
      const left = Math.max(...extents.map((extent) => extent.left));
      return { startTicks, left, right: Math.max(...extents.map((extent) => extent.right)) };
    });
}

function listGaps(bar, columns, { leadingWidth, trailingWidth }) {
  const beamTicks = getBeamTicks(bar.metre);
  const gaps = columns.map(({ startTicks, right }, index) => {
    const next = columns[index + 1];
    const endTicks = next?.startTicks ?? bar.offsetTicks + bar.ticks;
    const weight = ((endTicks - startTicks) / TICKS_PER_QUARTER) ** 0.75;
    const beatEndWeight = Math.max(weight * 1.05, MIN_BEAT_END_WEIGHT);
    if (!next)
      return { minWidth: right + BAR_PADDING + trailingWidth, weight: beatEndWeight * 0.75 };
    return endTicks % beamTicks === 0
      ? { minWidth: right + CLEARANCE_BETWEEN_BEATS + next.left, weight: beatEndWeight }
      : { minWidth: right + CLEARANCE_IN_BEAT + next.left, weight: weight * 0.8 };
  });
  return [{ minWidth: leadingWidth + BAR_PADDING + columns[0].left, weight: 0.36 }, ...gaps];
}

function measureBar(bar, hands, { previousBar, isLastBar }) {
  const hasNewMetre = previousBar && formatMetre(previousBar.metre) !== formatMetre(bar.metre);
  const metreShape = hasNewMetre ? drawMetre(bar.metre) : null;
  const metreWidth = metreShape ? 2 * getBounds([metreShape]).right + METRE_PADDING : 0;
  const columns = listColumns(hands);
  const gaps = listGaps(bar, columns, {
    leadingWidth: measureBarline(getOpeningBarline(bar)) + metreWidth,
    trailingWidth: measureBarline(getClosingBarline(bar, { isLastBar })),
  });
  return { bar, hands, columns, gaps, metreShape, isLastBar };
}

/** Returns `measuredBars`, with drawn cells and gaps, and the spans of each hand. */
export function measureScore(score) {
  const { bars, tonicMidi } = score;
  const handsByBar = bars.map((bar) =>
    bar.hands.map((events) => createCells(events, bar, tonicMidi)),
  );
  const spansByHand = bars[0].hands.map((_, handIndex) => {
    const cells = handsByBar.flatMap((hands) => hands[handIndex]);
    const spans = linkCells(cells, score, handIndex);
    cells.forEach((cell, index) => Object.assign(cell, { index }, drawCell(cell)));
    return spans;
  });
  const measuredBars = bars.map((bar, barIndex) => ({
    barIndex,
    ...measureBar(bar, handsByBar[barIndex], {
      previousBar: bars[barIndex - 1],
      isLastBar: barIndex === bars.length - 1,
    }),
  }));
  return { measuredBars, spansByHand };
}

function getGapWidth({ minWidth, weight }, quarterWidth) {
  return Math.max(minWidth, weight * quarterWidth);
}

export function getBarsWidth(measuredBars, quarterWidth) {
  return measuredBars
    .flatMap((measuredBar) => measuredBar.gaps)
    .reduce((total, gap) => total + getGapWidth(gap, quarterWidth), 0);
}

/** Returns the bars with `left`, `right` and each cell's `x`, spread over `lineWidth`. */
export function justifyBars(measuredBars, lineWidth) {
  let [low, high] = [0, lineWidth];
  while (high - low > 0.001) {
    const middle = (low + high) / 2;
    if (getBarsWidth(measuredBars, middle) > lineWidth) high = middle;
    else low = middle;
  }
  let x = 0;
  return measuredBars.map((measuredBar) => {
    const { gaps, columns, hands } = measuredBar;
    const left = x;
    const positions = gaps.map((gap) => (x += getGapWidth(gap, low)));
    const xByTicks = new Map(columns.map((column, index) => [column.startTicks, positions[index]]));
    const positionCell = (cell) => ({ ...cell, x: xByTicks.get(cell.startTicks) });
    return { ...measuredBar, left, right: x, hands: hands.map((cells) => cells.map(positionCell)) };
  });
}
