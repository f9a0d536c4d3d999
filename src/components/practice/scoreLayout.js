const SCROLL_MARGIN = 20;

/** A jump to a distant bar is shown this long before it is played, or for half a bar if less. */
const JUMP_LEAD_SEC = 1.2;

function stackPages({ pages, playback }, width) {
  let height = 0;
  const pageRects = pages.map((page) => {
    const rect = { left: 0, top: height, width, height: (width * page.height) / page.width };
    height += rect.height;
    return rect;
  });
  const barRects = playback.bars.map((bar) => {
    const page = pageRects[bar.pageIndex];
    return {
      left: bar.x * width,
      top: page.top + bar.y * page.height,
      width: bar.width * width,
      height: bar.height * page.height,
    };
  });
  return { width, height, pageRects, barRects };
}

/** Returns the greatest distance from the top of a line to the bottom of the next, at a width of 1. */
function getTallestLinePair(score) {
  const { bars } = score.playback;
  const lineRects = stackPages(score, 1).barRects.filter(
    (_, index) => bars[index].lineIndex !== bars[index - 1]?.lineIndex,
  );
  return Math.max(
    ...lineRects.map((rect, index) => {
      const nextRect = lineRects[index + 1] ?? rect;
      return nextRect.top + nextRect.height - rect.top;
    }),
  );
}

/**
 * Stacks the pages at the greatest width at which any two consecutive lines fit `viewport`, and
 * returns their rectangles and those of the bars in points.
 */
export function layOutScore(score, viewport) {
  const fittingWidth = Math.max(0, viewport.height - SCROLL_MARGIN) / getTallestLinePair(score);
  return stackPages(score, Math.min(viewport.width, fittingWidth));
}

/** Returns true once the bar that follows `position` matters more than the current one. */
export function isBarEnding(position) {
  "worklet";
  const { beatIndex, beatFraction, beatCount, beatsPerSecond, startBeat, startTime, endTime } =
    position;
  const remainingSec =
    endTime - startTime - (beatIndex + beatFraction - startBeat) / beatsPerSecond;
  return remainingSec < Math.min(JUMP_LEAD_SEC, beatCount / beatsPerSecond / 2);
}

/** Returns the bar whose line is read next: the target of a jump, else the line below. */
function findUpcomingBarIndex(bars, { barIndex, nextBarIndex }) {
  const { lineIndex } = bars[barIndex];
  if (nextBarIndex !== null && bars[nextBarIndex].lineIndex !== lineIndex) return nextBarIndex;
  const belowIndex = bars.findIndex((bar) => bar.lineIndex > lineIndex);
  return belowIndex === -1 ? barIndex : belowIndex;
}

/**
 * Returns the scroll offset that shows the current line and the one that is read next, which is
 * `scrollOffset` when both are in view. When they cannot both fit, the next one takes over as the
 * bar ends. A `loop` that fits is shown whole, so the score stays still while it repeats.
 */
export function getFollowOffset({ bars, barRects, cursor, loop, scrollOffset, viewportHeight }) {
  const upcomingIndex = findUpcomingBarIndex(bars, cursor);
  const getExtent = (barIndexes) => ({
    top: Math.min(...barIndexes.map((index) => barRects[index].top)),
    bottom: Math.max(...barIndexes.map((index) => barRects[index].top + barRects[index].height)),
  });

  const isJumpDue = cursor.isEnding && upcomingIndex === cursor.nextBarIndex;
  const preferredExtents = [
    loop && getExtent([loop.firstBarIndex, loop.lastBarIndex, cursor.barIndex]),
    getExtent([cursor.barIndex, upcomingIndex]),
  ];
  const extent =
    preferredExtents.find((item) => item && item.bottom - item.top <= viewportHeight) ??
    getExtent([isJumpDue ? upcomingIndex : cursor.barIndex]);
  if (extent.top >= scrollOffset && extent.bottom <= scrollOffset + viewportHeight) {
    return scrollOffset;
  }
  return Math.max(0, extent.top - SCROLL_MARGIN, extent.bottom - viewportHeight);
}
