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

/** A pickup, and a section's last bar that a pickup completes, may be shorter than the metre. */
function listExpectedTicks(bars) {
  const pickups = bars.filter((bar) => bar.offsetTicks > 0);
  return bars.map((bar, barIndex) => {
    const isCompletedByPickup =
      isSectionEnd(bars, barIndex) && pickups.some((pickup) => areComplementary(bar, pickup));
    return bar.offsetTicks > 0 || isCompletedByPickup ? bar.ticks : getMetreTicks(bar.metre);
  });
}

/** Returns the first of `wrongBars` whose length most of the score's bars share, or undefined. */
function findBarInWrongMetre(wrongBars, barCount) {
  const minCount = Math.max(MIN_WRONG_METRE_BAR_COUNT, barCount / 2);
  return wrongBars.find(
    ({ ticks }) => wrongBars.filter((bar) => bar.ticks === ticks).length >= minCount,
  );
}

function checkHandLengths(bar, expectedTicks) {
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
}

/** Records a problem on each bar whose hands do not fill it, or one problem for a wrong metre. */
export function checkBarLengths(bars) {
  const expectedTicks = listExpectedTicks(bars);
  const wrongBars = bars.filter((bar, barIndex) => bar.ticks !== expectedTicks[barIndex]);
  const wrongMetreBar = findBarInWrongMetre(wrongBars, bars.length);
  if (wrongMetreBar) {
    wrongMetreBar.problems.push(
      `most bars last ${formatQuarters(wrongMetreBar.ticks)} quarter notes, but the metre is ` +
        `${formatMetre(wrongMetreBar.metre)}; correct the time signature`,
    );
  } else {
    bars.forEach((bar, barIndex) => checkHandLengths(bar, expectedTicks[barIndex]));
  }
}
