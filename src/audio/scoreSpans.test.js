import { buildPlayback } from "../../test/audio/buildPlayback.js";
import { findLoopOrderIndexes, planPerformance } from "./scoreSpans.js";

const formatSpans = (spans) => spans.map((span) => `${span.offsetQuarters}+${span.lengthQuarters}`);

describe("a loop in |: 0 1 [1 2 :| [2 3 | 4", () => {
  const barOrder = [0, 1, 2, 0, 1, 3, 4];

  test.each([
    ["plays a repeat that lies inside it", 0, 4, [0, 1, 2, 0, 1, 3, 4]],
    ["plays a repeated section once per pass", 0, 2, [0, 1, 2]],
    ["skips the first ending on its way to the second", 1, 3, [1, 3]],
    ["plays the two endings as written", 2, 3, [2, 3]],
    ["may be a single bar", 4, 4, [4]],
  ])("%s", (_name, firstBarIndex, lastBarIndex, expectedBars) => {
    const orderIndexes = findLoopOrderIndexes(barOrder, { firstBarIndex, lastBarIndex });

    expect(orderIndexes.map((orderIndex) => barOrder[orderIndex])).toEqual(expectedBars);
  });
});

test("a loop over |: 0 1 :||: 2 3 :| takes the repeat of its last section", () => {
  const barOrder = [0, 1, 0, 1, 2, 3, 2, 3];

  const orderIndexes = findLoopOrderIndexes(barOrder, { firstBarIndex: 0, lastBarIndex: 3 });

  expect(orderIndexes.map((orderIndex) => barOrder[orderIndex])).toEqual(barOrder);
});

describe("a loop in a piece with a pickup", () => {
  const playback = buildPlayback({ bars: [{ offsetQuarters: 3 }, {}, { lengthQuarters: 3 }] });

  test.each([
    ["joins the short last bar to the pickup", 0, 2, ["3+1", "0+4", "0+3"]],
    ["counts the beats between a full bar and the pickup", 0, 1, ["3+1", "0+4", "0+3"]],
    ["completes the short last bar before a full one", 1, 2, ["0+4", "0+3", "3+1"]],
  ])("%s", (_name, firstBarIndex, lastBarIndex, expectedSpans) => {
    const { laterPass } = planPerformance(playback, { loop: { firstBarIndex, lastBarIndex } });

    expect(formatSpans(laterPass)).toEqual(expectedSpans);
  });
});

test("a start outside the loop moves to the loop's first bar", () => {
  const loop = { firstBarIndex: 1, lastBarIndex: 2 };
  const playback = buildPlayback({ bars: [{}, {}, {}, {}] });

  const { firstPass } = planPerformance(playback, { loop, startOrderIndex: 3 });

  expect(firstPass.map((span) => span.barIndex)).toEqual([1, 1, 2]);
});

test("a note tied past the loop's end stops there", () => {
  const playback = buildPlayback({ bars: [{}, {}] });
  playback.notes[3].durationQuarters = 5;

  const { laterPass } = planPerformance(playback, { loop: { firstBarIndex: 0, lastBarIndex: 0 } });

  expect(laterPass[0].notes.at(-1).durationQuarters).toBe(1);
});
