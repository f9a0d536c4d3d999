import { NotationError } from "../notationError.js";
import { getBarsWidth } from "./barSpacing.js";

const NATURAL_QUARTER_WIDTH = 32;
const MIN_NATURAL_STRETCH = 1.2;
const MAX_LAST_LINE_STRETCH = 1.5;
const ODD_BAR_COST = 0.05;
const SPLIT_PICKUP_COST = 0.5;

/** One scale serves a whole score. The costs keep digits large unless lines fill much better. */
const SCALES = [
  { scale: 1, cost: 0 },
  { scale: 0.93, cost: 0.03 },
  { scale: 0.86, cost: 0.07 },
  { scale: 0.78, cost: 10 },
  { scale: 0.7, cost: 20 },
  { scale: 0.62, cost: 30 },
];

export function getNaturalWidth(bars) {
  return Math.max(
    getBarsWidth(bars, NATURAL_QUARTER_WIDTH),
    getBarsWidth(bars, 0) * MIN_NATURAL_STRETCH,
  );
}

/** Prefers lines of natural density that end with a section or an even bar, as phrases do. */
function getLineCost(lineBars, lineWidth, nextBar) {
  const stretch = lineWidth / getNaturalWidth(lineBars);
  const spacingCost = Math.log(stretch) ** 2 * (stretch < 1 ? 3 : 1);
  if (!nextBar) return stretch < 1 ? spacingCost : spacingCost / 3;
  const { bar } = lineBars.at(-1);
  if (bar.offsetTicks > 0 && lineBars.length === 1) return spacingCost + SPLIT_PICKUP_COST;
  const isSectionEnd = bar.playCount > 1 || bar.hasDoubleBarline || nextBar.isRepeatStart;
  return spacingCost + (isSectionEnd || bar.number % 2 === 0 ? 0 : ODD_BAR_COST);
}

/** Returns the cheapest `{ cost, lines }` by dynamic programming; the cost is Infinity if none fits. */
function findLines(measuredBars, lineWidth) {
  const solutions = [{ cost: 0, lines: [] }];
  for (let endIndex = 1; endIndex <= measuredBars.length; endIndex += 1) {
    solutions[endIndex] = { cost: Infinity, lines: [] };
    for (let startIndex = endIndex - 1; startIndex >= 0; startIndex -= 1) {
      const lineBars = measuredBars.slice(startIndex, endIndex);
      if (getBarsWidth(lineBars, 0) > lineWidth) break;
      const { cost: previousCost, lines } = solutions[startIndex];
      const cost = previousCost + getLineCost(lineBars, lineWidth, measuredBars[endIndex]?.bar);
      if (cost < solutions[endIndex].cost) {
        solutions[endIndex] = { cost, lines: [...lines, lineBars] };
      }
    }
  }
  return solutions.at(-1);
}

function assertBarsFit(measuredBars, maxWidth) {
  const problems = measuredBars
    .filter((measuredBar) => getBarsWidth([measuredBar], 0) > maxWidth)
    .map(({ bar }) => ({
      barNumber: bar.number,
      message: "the bar has too many notes for one line; divide it with a shorter metre",
    }));
  if (problems.length > 0) throw new NotationError(problems);
}

/** Returns the score's `scale` and its `lines` of `{ bars, width }`, with widths before scaling. */
export function breakLines(measuredBars, contentWidth) {
  assertBarsFit(measuredBars, contentWidth / SCALES.at(-1).scale);
  const [{ scale, lines }] = SCALES.map(({ scale, cost: scaleCost }) => {
    const { cost, lines } = findLines(measuredBars, contentWidth / scale);
    return { scale, lines, cost: scaleCost + cost / Math.max(1, lines.length) };
  }).sort((first, second) => first.cost - second.cost);

  const fullWidth = contentWidth / scale;
  return {
    scale,
    lines: lines.map((bars) => {
      const naturalWidth = getNaturalWidth(bars);
      const isShort = bars.at(-1).isLastBar && fullWidth > naturalWidth * MAX_LAST_LINE_STRETCH;
      return { bars, width: isShort ? naturalWidth * 1.15 : fullWidth };
    }),
  };
}
