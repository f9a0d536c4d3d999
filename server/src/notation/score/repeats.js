const MAX_PLAY_COUNT = 8;

/** Returns the index of the repeat sign that closes the ending at `startIndex`, or -1. */
function findEndingRepeatIndex(bars, startIndex) {
  for (let barIndex = startIndex; barIndex < bars.length; barIndex += 1) {
    const bar = bars[barIndex];
    if (barIndex > startIndex && (bar.isRepeatStart || bar.endingNumbers.length > 0)) return -1;
    if (bar.playCount > 1) {
      const hasNextEnding = bars[barIndex + 1]?.endingNumbers.length > 0;
      return hasNextEnding || bars[startIndex].endingNumbers.includes(1) ? barIndex : -1;
    }
  }
  return -1;
}

/**
 * Sets `ending` to `{ numbers, startIndex, endIndex, isFinal }` on each bar under a bracket, and to
 * null elsewhere. The final ending runs on into the music after it, so its bracket is one bar long.
 */
export function markEndings(bars) {
  for (const bar of bars) bar.ending = null;
  bars.forEach(({ endingNumbers }, startIndex) => {
    if (endingNumbers.length === 0) return;
    const repeatIndex = findEndingRepeatIndex(bars, startIndex);
    const isFinal = repeatIndex === -1;
    const endIndex = isFinal ? startIndex : repeatIndex;
    const ending = { numbers: endingNumbers, startIndex, endIndex, isFinal };
    for (const bar of bars.slice(startIndex, endIndex + 1)) bar.ending = ending;
  });
}

/** Returns bar indexes in playing order. A repeat without a start sign returns to the last section. */
export function getBarOrder(bars) {
  const barOrder = [];
  let sectionIndex = 0;
  let pass = 1;
  let barIndex = 0;
  while (barIndex < bars.length) {
    const { ending, playCount, isRepeatStart } = bars[barIndex];
    const previousBar = bars[barIndex - 1];
    const followsSection = !ending && (previousBar?.playCount > 1 || previousBar?.ending);
    if ((isRepeatStart || followsSection) && barIndex !== sectionIndex) {
      sectionIndex = barIndex;
      pass = 1;
    }
    if (ending && !ending.numbers.includes(pass)) {
      barIndex = ending.endIndex + 1;
      continue;
    }
    barOrder.push(barIndex);
    const isRepeated = playCount > 1 && (ending ? !ending.isFinal : pass < playCount);
    if (isRepeated && pass < MAX_PLAY_COUNT) {
      pass += 1;
      barIndex = sectionIndex;
    } else {
      barIndex += 1;
    }
  }
  return barOrder;
}

/** Records a problem on each bar whose repeat signs or ending cannot be followed. */
export function checkRepeats(bars, barOrder) {
  const playedIndexes = new Set(barOrder);
  bars.forEach((bar, barIndex) => {
    if (Math.max(bar.playCount, ...bar.endingNumbers) > MAX_PLAY_COUNT) {
      bar.problems.push(`a section is played at most ${MAX_PLAY_COUNT} times`);
    }
    if (bar.endingNumbers.length > 0 && !playedIndexes.has(barIndex)) {
      bar.problems.push(`no repeat leads to ending ${bar.endingNumbers.join(", ")}`);
    }
    if (bar.ending?.isFinal && (bar.playCount > 1 || bar.endingNumbers.includes(1))) {
      bar.problems.push("each ending except the last must close with a repeat sign");
    }
    if (bar.isRepeatStart) {
      const nextSignBar = bars
        .slice(barIndex)
        .find((other) => other.playCount > 1 || (other !== bar && other.isRepeatStart));
      const isClosed = nextSignBar && (nextSignBar === bar || !nextSignBar.isRepeatStart);
      if (!isClosed)
        bar.problems.push("the repeat that starts here has no closing repeat sign; add one");
    }
  });
}
