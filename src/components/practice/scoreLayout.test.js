import { buildPlayback } from "@test/audio/buildPlayback";
import { getFollowOffset, isBarEnding, layOutScore } from "./scoreLayout";

// Eight lines of two bars. At a width of 400, line n (from 0) spans 100n + 100 to 100n + 200.
const score = {
  pages: [{ width: 400, height: 1000 }],
  playback: buildPlayback({ bars: Array(16).fill({}) }),
};

function getOffset(cursor, scrollOffset, loop) {
  const { barRects } = layOutScore(score, { width: 400, height: 350 });
  const { bars } = score.playback;
  return getFollowOffset({ bars, barRects, cursor, loop, scrollOffset, viewportHeight: 350 });
}

test("does not scroll while the current and the next line are in view", () => {
  expect(getOffset({ barIndex: 0, nextBarIndex: 1 }, 0)).toBe(0);
});

test("shows the next line from the first bar of the current one", () => {
  expect(getOffset({ barIndex: 2, nextBarIndex: 3 }, 0)).toBe(180);
});

test.each([
  ["stays on the bar before a distant repeat", false, 580],
  ["jumps to a distant repeat as the bar ends", true, 80],
])("%s", (_name, isEnding, expectedOffset) => {
  expect(getOffset({ barIndex: 11, nextBarIndex: 0, isEnding }, 580)).toBe(expectedOffset);
});

test("does not scroll on the last line of a loop that is in view", () => {
  const loop = { firstBarIndex: 2, lastBarIndex: 7 };

  expect(getOffset({ barIndex: 6, nextBarIndex: 7 }, 180, loop)).toBe(180);
});

test("narrows the page until two lines fit a short viewport", () => {
  const { barRects } = layOutScore(score, { width: 800, height: 220 });

  expect(barRects[0].height).toBeCloseTo(100);
});

test("fits the two lines on either side of a page break", () => {
  const playback = buildPlayback({ bars: [{ y: 0.7 }, { y: 0.7 }, { pageIndex: 1, y: 0.1 }] });
  const pages = [...score.pages, ...score.pages];

  const { barRects } = layOutScore({ pages, playback }, { width: 400, height: 300 });

  expect(barRects[2].top + barRects[2].height - barRects[0].top).toBeCloseTo(280);
});

test("positions a bar on a later page below the earlier pages", () => {
  const playback = buildPlayback({ bars: [{}, { pageIndex: 1, y: 0.5 }] });
  const pages = [...score.pages, { width: 400, height: 200 }];

  const { barRects } = layOutScore({ pages, playback }, { width: 400, height: 800 });

  expect(barRects[1].top).toBe(1100);
});

test("a 4 s bar is ending in its last beat", () => {
  const bar = { startTime: 10, endTime: 14, startBeat: 0, beatCount: 4, beatsPerSecond: 1 };
  const isEndingAt = (beatIndex) => isBarEnding({ ...bar, beatIndex, beatFraction: 0 });

  expect([2, 3].map(isEndingAt)).toEqual([false, true]);
});
