/** @jest-environment node */
import { buildPlayback } from "../../test/audio/buildPlayback.js";
import { createRecordingSampler } from "../../test/audio/createRecordingSampler.js";
import {
  findOnsets,
  formatClickLevels,
  getLargestErrorMs,
  renderAudio,
} from "../../test/audio/renderAudio.js";
import { createScorePlayer } from "./scorePlayer.js";

const TWO_FOUR = { beatCount: 2 };

/** `actions` are `[timeSec, (player, sampler) => void]` pairs. */
async function renderScore({ score, settings, actions = [], callbacks, ...options }) {
  let sampler;
  const audio = await renderAudio(options, ({ audioContext, startTicker, runAt }) => {
    sampler = createRecordingSampler(audioContext);
    const player = createScorePlayer({ audioContext, startTicker, ...callbacks });
    const playback = buildPlayback(score);
    player.startPlayback({ score: { key: "D", playback }, bpm: 240, sampler, ...settings });
    actions.forEach(([timeSec, action]) => runAt(timeSec, () => action(player, sampler)));
  });
  const plucks = sampler.plucks.filter((pluck) => pluck.time < options.durationSec);
  const playedBars = plucks.map((pluck) => pluck.midi - 62).join("");
  return { clicks: findOnsets(audio), plucks, playedBars };
}

const updateAt = (timeSec, changes) => [timeSec, (player) => player.updateSettings(changes)];
const getTimes = (events) => events.map((event) => event.time);
const getIntervals = (events) =>
  events.slice(1).map(({ time }, index) => Number((time - events[index].time).toFixed(3)));

describe("the clicks", () => {
  test.each([
    ["one bar of count-in", [{}, {}], "Abbb Abbb Abbb"],
    ["a metre change", [{ beatCount: 3 }, { beatCount: 5 }, TWO_FOUR], "Abb Abb Abbbb Ab"],
    ["a pickup", [{ offsetQuarters: 3 }, {}, { lengthQuarters: 3 }], "Abbb Abbb Abbb Abb"],
    ["a pickup off the beat", [{ beatCount: 2, offsetQuarters: 1.5 }, TWO_FOUR], "Ab Ab Ab"],
  ])("follow %s", async (_name, bars, expectedLevels) => {
    const { clicks } = await renderScore({ score: { bars }, durationSec: 5 });

    expect(formatClickLevels(clicks)).toBe(expectedLevels.replaceAll(" ", ""));
    expect(new Set(getIntervals(clicks))).toEqual(new Set([0.25]));
  });

  test("count dotted quarters in 6/8", async () => {
    const score = { bars: [{ beatCount: 2, beatQuarters: 1.5 }], tempoBeatQuarters: 1.5 };
    const settings = { bpm: 120, subdivision: 3 };
    const { clicks } = await renderScore({ score, settings, durationSec: 2.5 });

    expect(formatClickLevels(clicks)).toBe("A..b..A..b..");
    expect(clicks[6].time - clicks[0].time).toBeCloseTo(1, 3);
  });

  test("keep the quarter's length into a metre of eighths", async () => {
    const score = { bars: [TWO_FOUR, { beatCount: 3, beatQuarters: 0.5 }] };
    const { clicks } = await renderScore({ score, settings: { bpm: 120 }, durationSec: 3 });

    expect(getIntervals(clicks)).toEqual([0.5, 0.5, 0.5, 0.5, 0.25, 0.25]);
  });

  test("are all on time through a 2 s stall", async () => {
    const score = { bars: Array(8).fill({}) };
    const { clicks } = await renderScore({ score, stalls: [[3.01, 5.01]], durationSec: 10 });

    expect(getIntervals(clicks)).toEqual(Array(35).fill(0.25));
  });

  test("return to the beat after a stall longer than the look-ahead", async () => {
    const score = { bars: Array(8).fill({}) };
    const { clicks } = await renderScore({ score, stalls: [[0.1, 6]], durationSec: 10 });

    expect(getIntervals(clicks).filter((interval) => interval !== 0.25)).toEqual([3.25]);
  });
});

describe("the melody", () => {
  const score = { bars: Array(4).fill(TWO_FOUR), barOrder: [0, 1, 2, 0, 1, 3] };

  test("follows repeats and endings, with each note on its click", async () => {
    const { clicks, plucks, playedBars } = await renderScore({ score, durationSec: 4 });

    expect(playedBars).toBe("001122001133");
    expect(getLargestErrorMs(clicks.slice(2), getTimes(plucks))).toBeLessThan(0.1);
  });

  test("starts at the chosen bar after the count-in", async () => {
    const settings = { startOrderIndex: 4 };
    const { clicks, playedBars } = await renderScore({ score, settings, durationSec: 4 });

    expect(playedBars).toBe("1133");
    expect(clicks).toHaveLength(6);
  });

  test("survives a 1 s stall", async () => {
    const { plucks } = await renderScore({ score, stalls: [[1.01, 2.01]], durationSec: 4 });

    expect(getIntervals(plucks)).toEqual(Array(11).fill(0.25));
  });

  test("goes off and on without moving a click", async () => {
    const actions = [
      updateAt(1.1, { sampler: null }),
      [2.1, (player, sampler) => player.updateSettings({ sampler })],
    ];
    const { clicks, playedBars } = await renderScore({ score, actions, durationSec: 4 });

    expect(playedBars).toBe("00101133");
    expect(getIntervals(clicks)).toEqual(Array(13).fill(0.25));
  });

  test("stays on the clicks through changes of tempo, with no note lost or doubled", async () => {
    const actions = [0.3, 0.5, 0.9, 0.92, 1.4, 2, 2.6].map((timeSec, index) =>
      updateAt(timeSec, { bpm: [200, 70, 240, 111, 180, 33, 240][index] }),
    );
    const { clicks, plucks, playedBars } = await renderScore({ score, actions, durationSec: 6 });

    expect(playedBars).toBe("001122001133");
    expect(formatClickLevels(clicks)).toBe("Ab".repeat(7));
    expect(getLargestErrorMs(clicks.slice(2), getTimes(plucks))).toBeLessThan(0.1);
  });
});

describe("a loop", () => {
  const score = { bars: Array(4).fill(TWO_FOUR) };
  const loop = { firstBarIndex: 1, lastBarIndex: 2 };

  test("repeats its bars after a single count-in", async () => {
    const { playedBars } = await renderScore({ score, settings: { loop }, durationSec: 3.5 });

    expect(playedBars).toBe("112211221122");
  });

  test("speeds up between passes and holds at the target", async () => {
    const onTempoChange = jest.fn();
    const speedTrainer = { stepBpm: 80, intervalCount: 1, targetBpm: 240 };
    const settings = { loop, bpm: 120, speedTrainer };
    const callbacks = { onTempoChange };
    const { plucks } = await renderScore({ score, settings, callbacks, durationSec: 5.9 });

    expect(getIntervals(plucks)).toEqual([
      ...Array(4).fill(0.5),
      ...Array(4).fill(0.3),
      ...Array(6).fill(0.25),
    ]);
    expect(onTempoChange.mock.calls).toEqual([[200], [240]]);
  });
});

test("reports the count-in, then the current and the next bar", async () => {
  const positions = [];
  const actions = [0.2, 0.9, 1.2].map((timeSec) => [
    timeSec,
    (player) => positions.push(player.getBeatPosition()),
  ]);
  await renderScore({ score: { bars: [TWO_FOUR, TWO_FOUR] }, actions, durationSec: 2 });

  expect(positions).toMatchObject([
    { isCountIn: true, barIndex: 0, beatIndex: 0 },
    { isCountIn: false, barIndex: 0, beatIndex: 1, nextBarIndex: 1 },
    { isCountIn: false, barIndex: 1, beatIndex: 0, nextBarIndex: null },
  ]);
});

test("reports its end once", async () => {
  const onEnded = jest.fn();
  await renderScore({ score: { bars: [TWO_FOUR] }, callbacks: { onEnded }, durationSec: 4 });

  expect(onEnded).toHaveBeenCalledTimes(1);
});

test("cancels scheduled clicks and notes on stopPlayback", async () => {
  const actions = [[1.2, (player) => player.stopPlayback()]];
  const { clicks, plucks } = await renderScore({
    score: { bars: [{}, {}] },
    actions,
    durationSec: 3,
  });

  expect([clicks.length, plucks.length]).toEqual([5, 1]);
});
