/** @jest-environment node */
import {
  addNoise,
  collectReadings,
  createPluck,
  createTone,
  mixSignals,
  SAMPLE_RATE,
} from "../../test/audio/signals.js";
import { createPitchSmoother } from "./pitchSmoother.js";
import { getCents } from "./tunings.js";

function smoothPitches(
  samples,
  { smoother = createPitchSmoother(), sampleRate = SAMPLE_RATE } = {},
) {
  const detectPitch = (block) => smoother.processBlock(block, sampleRate).frequencyHz;
  return collectReadings({ detectPitch }, samples, { sampleRate }).map((r) => r.frequencyHz);
}

test.each([73.42, 220, 880])("holds the needle still at %f Hz in room noise", (frequencyHz) => {
  const samples = addNoise(createPluck({ frequencyHz }), { snrDb: 15, smoothing: 0.7 });

  const cents = smoothPitches(samples)
    .slice(7)
    .map((hz) => getCents(hz, frequencyHz));

  const steps = cents.slice(1).map((value, index) => Math.abs(value - cents[index]));
  expect(Math.max(...steps)).toBeLessThan(0.5);
  expect(Math.max(...cents.map(Math.abs))).toBeLessThan(3);
});

test("jumps to another string without sweeping through the pitches between", () => {
  const samples = mixSignals([
    { samples: createTone({ frequencyHz: 220 }) },
    { samples: createTone({ frequencyHz: 330 }), startSec: 0.5 },
  ]);

  expect([...new Set(smoothPitches(samples).map(Math.round))]).toEqual([0, 220, 330]);
});

test("holds a reading across a short gap, and drops it in silence", () => {
  const samples = mixSignals([
    { samples: createTone({ frequencyHz: 220 }) },
    { samples: new Float32Array(1), startSec: 1.2 },
  ]);

  const readingsHz = smoothPitches(samples);

  expect(readingsHz[16]).toBeCloseTo(220, 0);
  expect(readingsHz.at(-1)).toBeNull();
});

test("is not steady while dropped blocks make a sharp tone read in tune", () => {
  const tone = createTone({ frequencyHz: 442, durationSec: 2 });
  const smoother = createPitchSmoother();
  const updates = [];
  for (let blockIndex = 0; blockIndex < 40; blockIndex += 1) {
    const block = tone.subarray(2048 * blockIndex, 2048 * (blockIndex + 1));
    if (blockIndex % 4 !== 3) updates.push(smoother.processBlock(block, SAMPLE_RATE));
  }

  const shiftedUpdates = updates.filter(
    ({ frequencyHz }) => getCents(frequencyHz ?? Infinity, 440) < 5,
  );

  expect(shiftedUpdates.length).toBeGreaterThan(0);
  expect(shiftedUpdates.filter(({ isSteady }) => isSteady)).toEqual([]);
});

test("reads correctly after the input's sample rate changes", () => {
  const smoother = createPitchSmoother();
  smoothPitches(createTone({ frequencyHz: 440 }), { smoother });

  const sampleRate = 44100;
  const tone = createTone({ frequencyHz: 440, sampleRate });

  expect(smoothPitches(tone, { smoother, sampleRate }).at(-1)).toBeCloseTo(440, 1);
});
