import { formatMetre, getMetreTicks } from "./metres.js";
import { HAND_NAMES, sumTicks, TICKS_PER_QUARTER } from "./model.js";

const MIN_WRONG_METRE_BAR_COUNT = 4;

function formatQuarters(ticks) {
  return Number((ticks / TICKS_PER_QUARTER).toFixed(3));
}

function isSectionEnd(bars, barIndex) {
  const bar = bars[barIndex];
  const nextBar = bars[barIndex + 1];
  return !nextBar || bar.playCount > 1 || bar.hasDoubleBarline || nextBar.isRepeatStart;
}

function areComplementary(firstBar, secondBar) {
  return firstBar.ticks + secondBar.ticks === getMetreTicks(firstBar.metre);
}

/** A pickup opens the score, or completes a bar that a repeat sign or double barline divides. */
function isPickup(bars, barIndex) {
  const bar = bars[barIndex];
  if (bar.ticks >= getMetreTicks(bar.metre)) return false;
  if (barIndex === 0) return bars.length > 1;
  const previousBar = bars[barIndex - 1];
  return isSectionEnd(bars, barIndex - 1) && areComplementary(previousBar, bar);
}

/** Sets `ticks`, `offsetTicks` and the printed `number` of each bar. */
export function numberBars(bars) {
  let number = 0;
  for (const bar of bars) bar.ticks = sumTicks(bar.hands[0]);
  bars.forEach((bar, barIndex) => {
    bar.offsetTicks = isPickup(bars, barIndex) ? getMetreTicks(bar.metre) - bar.ticks : 0;
    if (bar.offsetTicks === 0) number += 1;
    bar.number = number;
  });
}

/** Returns the bars that share one wrong length when they are most of the score, or undefined. */
function findBarsInWrongMetre(bars) {
  const barsByTicks = new Map();
  for (const bar of bars.filter(({ ticks, metre }) => ticks !== getMetreTicks(metre))) {
    barsByTicks.set(bar.ticks, [...(barsByTicks.get(bar.ticks) ?? []), bar]);
  }
  const minCount = Math.max(MIN_WRONG_METRE_BAR_COUNT, bars.length / 2);
  return [...barsByTicks.values()].find((equalBars) => equalBars.length >= minCount);
}

/** Records a problem on each bar whose hands do not fill it, or one problem for a wrong metre. */
export function checkBarLengths(bars) {
  const wrongBars = findBarsInWrongMetre(bars);
  if (wrongBars) {
    const { ticks, metre, problems } = wrongBars.find((bar) => bar.number > 0);
    problems.push(
      `most bars last ${formatQuarters(ticks)} quarter notes, but the metre is ` +
        `${formatMetre(metre)}; correct the time signature`,
    );
    return;
  }
  const pickups = bars.filter((bar) => bar.offsetTicks > 0);
  bars.forEach((bar, barIndex) => {
    const isCompletedByPickup =
      isSectionEnd(bars, barIndex) && pickups.some((pickup) => areComplementary(bar, pickup));
    const expectedTicks =
      bar.offsetTicks > 0 || isCompletedByPickup ? bar.ticks : getMetreTicks(bar.metre);
    bar.hands.forEach((events, handIndex) => {
      const ticks = sumTicks(events);
      if (ticks === expectedTicks) return;
      const subject = bar.hands.length > 1 ? `the ${HAND_NAMES[handIndex]} hand` : "the bar";
      const fix = ticks < expectedTicks ? "add rests" : "move the barline";
      bar.problems.push(
        `${subject} lasts ${formatQuarters(ticks)} quarter notes, expected ` +
          `${formatQuarters(expectedTicks)} in ${formatMetre(bar.metre)}; ` +
          `correct a note's length, ${fix} or change the metre`,
      );
    });
  });
}
