/** @jest-environment node */
import { statSync } from "node:fs";

import {
  loadSamples,
  measureLeadingSilenceSec,
  measurePitch,
  renderSampler,
  SAMPLE_FILES,
} from "../../test/audio/samples.js";
import { measurePeak, measureRms, SAMPLE_RATE } from "../../test/audio/signals.js";
import { createFakeAudioContext } from "../../test/fakes/audio.js";
import { SAMPLE_ASSETS } from "./sampleAssets.js";
import { createSampler } from "./sampler.js";
import { convertMidiToHz, getCents, getStringMidiNotes, KEYS } from "./tunings.js";

const A3 = { stringIndex: 8, midi: 57 };

let samples;
beforeAll(async () => (samples = await loadSamples()));

const renderOutput = (play, durationSec = 1) => renderSampler({ samples, durationSec }, play);
const sliceSeconds = (output, startSec, endSec) =>
  output.subarray(startSec * SAMPLE_RATE, endSec * SAMPLE_RATE);
const measureSemitonesAboveA3 = (output) => getCents(measurePitch(output), 220) / 100;
const measureLevelDb = (output) => 20 * Math.log10(measureRms(output));
const measureLargestDifference = (output, other) =>
  measurePeak(output.map((value, index) => value - other[index]));
const measureLargestStep = (output) => measureLargestDifference(output.subarray(1), output);

describe("every string in every key", () => {
  const midiNotes = [...new Set(KEYS.flatMap(getStringMidiNotes))];
  const outputs = [];
  beforeAll(async () => {
    for (const midi of midiNotes) {
      outputs.push(await renderOutput((sampler) => sampler.pluckString({ stringIndex: 0, midi })));
    }
  });

  test("is within 3 cents of its pitch", () => {
    const errors = outputs.map((output, index) =>
      Math.abs(getCents(measurePitch(output), convertMidiToHz(midiNotes[index]))),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  });

  test("starts within 5 ms", () => {
    expect(Math.max(...outputs.map(measureLeadingSilenceSec))).toBeLessThanOrEqual(0.005);
  });

  test("is as loud as the others within 2 dB", () => {
    const levels = outputs.map((output) => measureLevelDb(sliceSeconds(output, 0, 0.4)));

    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2);
  });
});

test("the app bundles every prepared sample, in at most 4 MB", () => {
  const byteCount = SAMPLE_FILES.reduce((sum, { filePath }) => sum + statSync(filePath).size, 0);

  expect(SAMPLE_ASSETS.map(({ midi }) => midi)).toEqual(SAMPLE_FILES.map(({ midi }) => midi));
  expect(byteCount).toBeLessThanOrEqual(4e6);
});

test("every sample rings for over a second and ends in silence", () => {
  for (const { buffer } of samples) {
    const output = buffer.getChannelData(0);
    expect(measureLevelDb(sliceSeconds(output, 1, 1.2))).toBeGreaterThan(-60);
    expect(measurePeak(output.subarray(-480))).toBeLessThan(0.001);
  }
});

test("leaves a voice unchanged until the pluck that steals it", async () => {
  const expected = await renderOutput((sampler) => sampler.pluckString(A3));

  const output = await renderOutput((sampler) => {
    sampler.pluckString(A3);
    sampler.pluckString({ ...A3, startTime: 0.5 });
  });

  expect(measureLargestDifference(sliceSeconds(output, 0, 0.5), expected)).toBeLessThan(1e-6);
});

test("fades a stolen voice out without a click", async () => {
  const output = await renderOutput((sampler) => {
    sampler.pluckString(A3);
    sampler.pluckString({ ...A3, startTime: 0.5, gain: 0 });
  });

  expect(measureLargestStep(sliceSeconds(output, 0.49, 0.6))).toBeLessThanOrEqual(
    measureLargestStep(sliceSeconds(output, 0.4, 0.49)),
  );
  expect(measurePeak(sliceSeconds(output, 0.57, 1))).toBeLessThan(1e-4);
});

test("sounds one voice a string when plucks are scheduled out of order or together", async () => {
  const output = await renderOutput((sampler) => {
    sampler.pluckString({ ...A3, startTime: 0.5 });
    sampler.pluckString({ ...A3, startTime: 0.5, gain: 0 });
    sampler.pluckString(A3);
  });

  expect(measurePeak(sliceSeconds(output, 0.4, 0.5))).toBeGreaterThan(0.01);
  expect(measurePeak(sliceSeconds(output, 0.57, 1))).toBeLessThan(1e-4);
});

test.each([0, 0.008, 0.03])("does not clip 21 strings plucked %f s apart", async (intervalSec) => {
  const output = await renderOutput((sampler) =>
    getStringMidiNotes("D").forEach((midi, stringIndex) =>
      sampler.pluckString({ stringIndex, midi, startTime: intervalSec * stringIndex }),
    ),
  );

  expect(measurePeak(output)).toBeGreaterThan(0.5);
  expect(measurePeak(output)).toBeLessThan(0.99);
  expect(measureRms(sliceSeconds(output, 0, 0.5))).toBeLessThan(0.35);
});

test("bends a ringing string", async () => {
  const output = await renderOutput((sampler, runAt) => {
    sampler.pluckString(A3);
    runAt(0.1, () => sampler.bendString(A3.stringIndex, 3));
  });

  expect(measureSemitonesAboveA3(output)).toBeCloseTo(3, 1);
});

test("plucks a string that is already pressed at the pressed pitch", async () => {
  const output = await renderOutput((sampler) => {
    sampler.bendString(A3.stringIndex, 1);
    sampler.pluckString(A3);
  });

  expect(measureSemitonesAboveA3(output)).toBeCloseTo(1, 1);
});

test("slides along a pitch curve", async () => {
  const pitchCurve = [
    { offsetSec: 0, semitones: 2 },
    { offsetSec: 0.5, semitones: 2 },
    { offsetSec: 0.6, semitones: 0 },
  ];

  const output = await renderOutput((sampler) => sampler.pluckString({ ...A3, pitchCurve }), 1.3);

  expect(measureSemitonesAboveA3(sliceSeconds(output, 0, 0.5))).toBeCloseTo(2, 1);
  expect(measureSemitonesAboveA3(sliceSeconds(output, 0.6, 1.3))).toBeCloseTo(0, 1);
});

test("stopAll silences ringing and scheduled plucks", async () => {
  const output = await renderOutput((sampler, runAt) => {
    sampler.pluckString(A3);
    sampler.pluckString({ stringIndex: 10, midi: 62, startTime: 0.6 });
    runAt(0.3, sampler.stopAll);
  });

  expect(measurePeak(sliceSeconds(output, 0.2, 0.3))).toBeGreaterThan(0.01);
  expect(measurePeak(sliceSeconds(output, 0.38, 1))).toBe(0);
});

test("cancelPlucksFrom lets an earlier pluck of the same string ring on", async () => {
  const expected = await renderOutput((sampler) => sampler.pluckString(A3));

  const output = await renderOutput((sampler) => {
    sampler.pluckString(A3);
    sampler.pluckString({ ...A3, startTime: 0.5 });
    sampler.cancelPlucksFrom(0.4);
  });

  expect(measureLargestDifference(output, expected)).toBeLessThan(1e-6);
});

test("holds a bounded number of sources after 10,000 plucks", () => {
  const audioContext = { ...createFakeAudioContext(), currentTime: 0 };
  const sampler = createSampler({ audioContext, samples });

  for (let count = 0; count < 10_000; count += 1) {
    audioContext.currentTime += 0.01;
    sampler.pluckString({ stringIndex: count % 21, midi: 60 });
  }

  expect(audioContext.sources.filter((source) => source.isConnected).length).toBeLessThan(50);
});

test.each([
  [{ stringIndex: 21 }, "stringIndex must be an integer from 0 to 20, received 21"],
  [{ pitchCurve: Array(61) }, "pitchCurve must have at most 60 points, received 61"],
])("rejects an invalid pluck (%#)", (overrides, message) => {
  const sampler = createSampler({ audioContext: createFakeAudioContext(), samples });

  expect(() => sampler.pluckString({ ...A3, ...overrides })).toThrow(message);
});
