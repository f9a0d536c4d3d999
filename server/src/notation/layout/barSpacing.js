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
function listColumnTicks(hands) {
  const startTimes = new Set(hands.flat().map((cell) => cell.startTicks));
  return [...startTimes].sort((first, second) => first - second);
}

/** Returns the least distance from each of one hand's cells to its next cell or the bar's end. */
function listCellDistances(cells, bar, trailingWidth) {
  const extents = cells.map(getExtents);
  return cells.map(({ startTicks }, index) => {
    const endTicks = cells[index + 1]?.startTicks ?? bar.offsetTicks + bar.ticks;
    const clearance =
      endTicks % getBeamTicks(bar.metre) === 0 ? CLEARANCE_BETWEEN_BEATS : CLEARANCE_IN_BEAT;
    const followingWidth = cells[index + 1]
      ? clearance + extents[index + 1].left
      : BAR_PADDING + trailingWidth;
    return { startTicks, endTicks, minWidth: extents[index].right + followingWidth };
  });
}

/**
 * A cell's distance is divided among the gaps that it lasts for, so that a wide symbol in one hand
 * leaves the other hand's shorter notes evenly spaced.
 */
function getMinGapWidth(cellDistances, startTicks, endTicks) {
  const shares = cellDistances
    .filter((distance) => distance.startTicks <= startTicks && startTicks < distance.endTicks)
    .map(
      (distance) =>
        (distance.minWidth * (endTicks - startTicks)) / (distance.endTicks - distance.startTicks),
    );
  return Math.max(...shares);
}

function listGaps(bar, hands, { columnTicks, leadingWidth, trailingWidth }) {
  const cellDistances = hands.flatMap((cells) => listCellDistances(cells, bar, trailingWidth));
  const gaps = columnTicks.map((startTicks, index) => {
    const isLastGap = index === columnTicks.length - 1;
    const endTicks = isLastGap ? bar.offsetTicks + bar.ticks : columnTicks[index + 1];
    const minWidth = getMinGapWidth(cellDistances, startTicks, endTicks);
    const weight = ((endTicks - startTicks) / TICKS_PER_QUARTER) ** 0.75;
    const beatEndWeight = Math.max(weight * 1.05, MIN_BEAT_END_WEIGHT);
    if (isLastGap) return { minWidth, weight: beatEndWeight * 0.75 };
    const isBeatEnd = endTicks % getBeamTicks(bar.metre) === 0;
    return { minWidth, weight: isBeatEnd ? beatEndWeight : weight * 0.8 };
  });
  const firstLeft = Math.max(...hands.map(([firstCell]) => getExtents(firstCell).left));
  return [{ minWidth: leadingWidth + BAR_PADDING + firstLeft, weight: 0.36 }, ...gaps];
}

function measureBar(bar, hands, { previousBar, isLastBar }) {
  const hasNewMetre = previousBar && formatMetre(previousBar.metre) !== formatMetre(bar.metre);
  const metreShape = hasNewMetre ? drawMetre(bar.metre) : null;
  const metreWidth = metreShape ? 2 * getBounds([metreShape]).right + METRE_PADDING : 0;
  const columnTicks = listColumnTicks(hands);
  const gaps = listGaps(bar, hands, {
    columnTicks,
    leadingWidth: measureBarline(getOpeningBarline(bar)) + metreWidth,
    trailingWidth: measureBarline(getClosingBarline(bar, { isLastBar })),
  });
  return { bar, hands, columnTicks, gaps, metreShape, isLastBar };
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
    const { gaps, columnTicks, hands } = measuredBar;
    const left = x;
    const positions = gaps.map((gap) => (x += getGapWidth(gap, low)));
    const xByTicks = new Map(columnTicks.map((ticks, index) => [ticks, positions[index]]));
    const positionCell = (cell) => ({ ...cell, x: xByTicks.get(cell.startTicks) });
    return { ...measuredBar, left, right: x, hands: hands.map((cells) => cells.map(positionCell)) };
  });
}
