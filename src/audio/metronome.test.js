/** @jest-environment node */
import fc from "fast-check";

import {
  findOnsets,
  formatClickLevels,
  getLargestErrorMs,
  renderAudio,
} from "../../test/audio/renderAudio.js";
import { SCHEDULING_LEAD_SEC } from "./beatSchedule.js";
import { BEATS_PER_BAR_OPTIONS, SUBDIVISION_OPTIONS } from "./clickSettings.js";
import { CLICK_SOUND_IDS } from "./clickSounds.js";
import { createMetronome } from "./metronome.js";

const TOLERANCE_MS = 0.1;

/** `actions` are `[timeSec, (metronome) => void]` pairs. */
async function renderMetronome({ settings, actions = [], onTempoChange, ...options }) {
  const audio = await renderAudio(options, ({ audioContext, startTicker, runAt }) => {
    const metronome = createMetronome({ audioContext, startTicker, onTempoChange });
    metronome.startPlayback(settings);
    actions.forEach(([timeSec, action]) => runAt(timeSec, () => action(metronome)));
  });
  return findOnsets(audio);
}

const updateAt = (timeSec, changes) => [timeSec, (metronome) => metronome.updateSettings(changes)];

const getIntervals = (onsets) =>
  onsets.slice(1).map(({ time }, index) => Number((time - onsets[index].time).toFixed(3)));

const getSteadyTimes = (count, intervalSec) =>
  Array.from({ length: count }, (_, index) => SCHEDULING_LEAD_SEC + index * intervalSec);

describe("a steady tempo", () => {
  test("stays within 0.1 ms for 10 minutes with no JavaScript running", async () => {
    const onsets = await renderMetronome({
      settings: { bpm: 239, beatsPerBar: 2 },
      durationSec: 600,
      sampleRate: 44_100,
      tickIntervalSec: null,
    });

    expect(getLargestErrorMs(onsets, getSteadyTimes(2390, 60 / 239))).toBeLessThan(TOLERANCE_MS);
  }, 60_000);

  test.each([
    [{ beatsPerBar: 2 }, "AbAbAbAb"],
    [{ beatsPerBar: 3 }, "AbbAbbAb"],
    [{ beatsPerBar: 6 }, "AbbbbbAb"],
    [{ accentFirst: false }, "bbbbbbbb"],
    [{ subdivision: 2 }, "A.b.b.b.A.b.b.b."],
    [{ subdivision: 3, bpm: 120 }, "A..b..b..b.."],
    [{ subdivision: 4, bpm: 60 }, "A...b..."],
    [{ isMuted: true }, ""],
  ])("sounds %j as %j", async (settings, expectedLevels) => {
    const onsets = await renderMetronome({
      settings: { bpm: 240, ...settings },
      durationSec: 2.05,
    });

    expect(formatClickLevels(onsets)).toBe(expectedLevels);
  });

  test.each(CLICK_SOUND_IDS)("keeps %s clicks apart at the densest setting", async (sound) => {
    const settings = { bpm: 240, subdivision: 4, sound };
    const onsets = await renderMetronome({ settings, durationSec: 1.055, sampleRate: 48_000 });

    expect(formatClickLevels(onsets)).toBe("A...b...b...b...");
  });

  test("clamps the tempo to 240", async () => {
    const onsets = await renderMetronome({ settings: { bpm: 900 }, durationSec: 0.7 });

    expect(getIntervals(onsets)).toEqual([0.25, 0.25]);
  });

  test("rejects an unsupported metre by name", async () => {
    await expect(renderMetronome({ settings: { beatsPerBar: 0 }, durationSec: 1 })).rejects.toThrow(
      "beatsPerBar must be one of 2, 3, 4, 6, received 0",
    );
  });
});

describe("a change while running", () => {
  test("from 30 to 200 BPM does not wait out the two-second beat", async () => {
    const actions = [updateAt(0.2, { bpm: 200 })];
    const onsets = await renderMetronome({ settings: { bpm: 30 }, actions, durationSec: 1.2 });

    // One tenth of the beat has passed at the change, so nine tenths of a 0.3 s beat remain.
    expect(onsets[1].time).toBeCloseTo(0.26 + 0.27, 2);
    expect(getIntervals(onsets).slice(1)).toEqual([0.3, 0.3]);
  });

  test("of subdivision leaves every beat where it was", async () => {
    const actions = [updateAt(0.7, { subdivision: 3 }), updateAt(1.49, { subdivision: 2 })];
    const onsets = await renderMetronome({ settings: { bpm: 120 }, actions, durationSec: 2.5 });

    expect(formatClickLevels(onsets)).toBe("Ab.b..b.A.");
    const beats = onsets.filter(({ peak }) => peak > 0.4);
    expect(getLargestErrorMs(beats, getSteadyTimes(5, 0.5))).toBeLessThan(TOLERANCE_MS);
  });

  test("to a shorter bar starts the next bar on the next beat", async () => {
    const settings = { bpm: 240, beatsPerBar: 6 };
    const actions = [updateAt(0.85, { beatsPerBar: 2 })];
    const onsets = await renderMetronome({ settings, actions, durationSec: 2 });

    expect(formatClickLevels(onsets)).toBe("AbbbAbAb");
  });

  test("sounds each beat once and whole, for any sequence of changes", async () => {
    const changes = fc.record({
      bpm: fc.integer({ min: 30, max: 240 }),
      subdivision: fc.constantFrom(...SUBDIVISION_OPTIONS),
      beatsPerBar: fc.constantFrom(...BEATS_PER_BAR_OPTIONS),
    });
    const timedChanges = fc.array(fc.tuple(fc.integer({ min: 10, max: 1500 }), changes), {
      minLength: 1,
      maxLength: 25,
      size: "max",
    });
    const property = fc.asyncProperty(timedChanges, async (updates) => {
      const segments = new Map();
      const recordSchedule = (metronome) =>
        metronome.getBeatSchedule().forEach((segment) => segments.set(segment.startTime, segment));
      const actions = updates.flatMap(([timeMs, change]) => [
        [timeMs / 1000, recordSchedule],
        updateAt(timeMs / 1000, change),
        [timeMs / 1000, recordSchedule],
      ]);
      actions.push(
        [3, (metronome) => metronome.updateSettings({ isMuted: true })],
        [3, recordSchedule],
      );
      const settings = { bpm: 180, sound: "beep" };
      const onsets = await renderMetronome({ settings, actions, durationSec: 3.3 });

      // Integrating the tempo gives the time of each beat, independently of the loops' phases.
      const timeline = [...segments.values()];
      const expectedTimes = [];
      let elapsedBeats = 0;
      timeline.slice(0, -1).forEach(({ startTime, bpm }, index) => {
        const endBeats = elapsedBeats + ((timeline[index + 1].startTime - startTime) * bpm) / 60;
        for (let beat = Math.ceil(elapsedBeats); beat < endBeats; beat++) {
          expectedTimes.push(startTime + ((beat - elapsedBeats) * 60) / bpm);
        }
        elapsedBeats = endBeats;
      });
      const beats = onsets.filter(({ peak }) => peak > 0.4);
      expect(getLargestErrorMs(beats, expectedTimes)).toBeLessThan(TOLERANCE_MS);
      expect(Math.min(...onsets.map((onset) => onset.durationSec))).toBeGreaterThan(0.049);
    });

    await fc.assert(property, { seed: 3, numRuns: 25 });
  }, 60_000);
});

describe("starting and stopping", () => {
  test("is silent after stopPlayback", async () => {
    const actions = [[0.7, (metronome) => metronome.stopPlayback()]];
    const onsets = await renderMetronome({ settings: { bpm: 120 }, actions, durationSec: 2 });

    expect(onsets).toHaveLength(2);
  });

  test("a second startPlayback replaces the first", async () => {
    const actions = [[0.2, (metronome) => metronome.startPlayback({ bpm: 60 })]];
    const onsets = await renderMetronome({ settings: { bpm: 120 }, actions, durationSec: 2.5 });

    expect(formatClickLevels(onsets)).toBe("AAbb");
  });

  test("reports the beat on the audio clock in visual-only mode", async () => {
    const positions = [];
    const recordPosition = (metronome) => positions.push(metronome.getBeatPosition());
    const actions = [0.01, 0.81, 1.6].map((timeSec) => [timeSec, recordPosition]);
    const settings = { bpm: 120, beatsPerBar: 3, isMuted: true };
    await renderMetronome({ settings, actions, durationSec: 2 });

    expect(positions.map((position) => position?.beatIndex)).toEqual([undefined, 1, 0]);
    expect(positions[1].beatFraction).toBeCloseTo(0.5, 1);
  });
});

describe("the speed trainer", () => {
  const speedTrainer = { stepBpm: 80, intervalCount: 2, targetBpm: 240 };
  const settings = { bpm: 120, beatsPerBar: 2, speedTrainer };
  const expectedIntervals = [0.5, 0.5, 0.5, 0.5, 0.3, 0.3, 0.3, 0.3, 0.25, 0.25, 0.25, 0.25, 0.25];

  test("steps on the bar line and holds at its target", async () => {
    const onTempoChange = jest.fn();
    const onsets = await renderMetronome({ settings, onTempoChange, durationSec: 4.7 });

    expect(getIntervals(onsets)).toEqual(expectedIntervals);
    expect(onTempoChange.mock.calls).toEqual([[200], [240]]);
  });

  test("steps on time through a 2 s stall", async () => {
    const onsets = await renderMetronome({ settings, stalls: [[1.5, 3.5]], durationSec: 4.7 });

    expect(getIntervals(onsets)).toEqual(expectedIntervals);
  });

  test("keeps its bar count through a change of sound", async () => {
    const actions = [updateAt(1.3, { sound: "tick" })];
    const onsets = await renderMetronome({ settings, actions, durationSec: 4.7 });

    expect(getIntervals(onsets)).toEqual(expectedIntervals);
  });

  test("cancels its scheduled steps when it is turned off", async () => {
    const actions = [updateAt(1.3, { speedTrainer: null })];
    const onsets = await renderMetronome({ settings, actions, durationSec: 4 });

    expect(getLargestErrorMs(onsets, getSteadyTimes(8, 0.5))).toBeLessThan(TOLERANCE_MS);
  });
});
