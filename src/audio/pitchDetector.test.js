/** @jest-environment node */
import fc from "fast-check";

import { loadSamples } from "../../test/audio/samples.js";
import {
  addNoise,
  collectReadings,
  createNoise,
  createPluck,
  createTone,
  mixSignals,
  SAMPLE_RATE,
  scaleSignal,
} from "../../test/audio/signals.js";
import { createPitchDetector } from "./pitchDetector.js";
import { getCents, getStringFrequencies } from "./tunings.js";

const STRINGS_HZ = getStringFrequencies("D");

function detectPitches(samples, { fromSec = 0, sampleRate = SAMPLE_RATE, blockSize } = {}) {
  return collectReadings(createPitchDetector({ sampleRate }), samples, { sampleRate, blockSize })
    .filter(({ timeSec }) => timeSec >= fromSec)
    .map(({ frequencyHz }) => frequencyHz);
}

/** Returns Infinity when a reading is missing, or there are none. */
function getLargestErrorCents(readingsHz, expectedHz) {
  if (readingsHz.length === 0) return Infinity;
  return Math.max(...readingsHz.map((hz) => Math.abs(getCents(hz ?? 0, expectedHz))));
}

const dropNulls = (readingsHz) => readingsHz.filter((hz) => hz !== null);

/** Returns the readings of a pluck at 0.4 s, while an earlier pluck rings. */
function detectOverRinging(ringingHz, frequencyHz) {
  const samples = mixSignals([
    { samples: createPluck({ frequencyHz: ringingHz, durationSec: 0.9, seed: 2 }) },
    { samples: createPluck({ frequencyHz, durationSec: 0.5, seed: 3 }), startSec: 0.4 },
  ]);
  return detectPitches(samples, { fromSec: 0.65 });
}

test.each([44100, 48000])("reads all 21 strings, the lowest too, at %i Hz", (sampleRate) => {
  const errors = STRINGS_HZ.map((frequencyHz, seed) => {
    const samples = createPluck({ frequencyHz, durationSec: 0.5, seed, sampleRate });
    return getLargestErrorCents(detectPitches(samples, { fromSec: 0.3, sampleRate }), frequencyHz);
  });

  expect(Math.max(...errors)).toBeLessThan(1.5);
});

test("reads any pure tone within 0.5 cent, at any sample rate and block size", () => {
  const property = fc.property(
    fc.integer({ min: 650, max: 13000 }),
    fc.constantFrom(8000, 16000, 22050, 44100, 48000, 96000),
    fc.oneof(fc.constantFrom(1, 128, 3000), fc.integer({ min: 2, max: 3000 })),
    (decihertz, sampleRate, blockSize) => {
      const frequencyHz = decihertz / 10;
      const samples = createTone({ frequencyHz, durationSec: 0.3 + blockSize / 8000, sampleRate });
      const readingsHz = detectPitches(samples, { fromSec: 0.25, sampleRate, blockSize });
      expect(getLargestErrorCents(readingsHz, frequencyHz)).toBeLessThan(0.5);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test("reads a whole second passed as one block", () => {
  const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });

  expect(detector.detectPitch(createTone({ frequencyHz: 442, durationSec: 1 }))).toBeCloseTo(
    442,
    1,
  );
});

test("reads a low string whose fundamental the microphone has lost", () => {
  const partials = [3, 4, 5, 6].map((n) => ({ samples: createTone({ frequencyHz: n * 73.4 }) }));

  const readingsHz = detectPitches(mixSignals(partials), { fromSec: 0.2 });

  expect(getLargestErrorCents(readingsHz, 73.4)).toBeLessThan(2);
});

describe("on recorded plucks", () => {
  let recordings;
  beforeAll(async () => {
    recordings = (await loadSamples()).map(({ referenceHz, buffer }) => ({
      referenceHz,
      samples: Float32Array.from(buffer.getChannelData(0)),
    }));
  });

  test("never jumps an octave between the attack and silence", () => {
    const errors = recordings.map(({ samples, referenceHz }) =>
      getLargestErrorCents(dropNulls(detectPitches(samples)), referenceHz),
    );

    expect(Math.max(...errors)).toBeLessThan(30);
  });

  test("reads a quiet, decaying pluck in room noise", () => {
    const errors = recordings.map(({ samples, referenceHz }) => {
      const quiet = scaleSignal(samples.subarray(0, 0.3 * SAMPLE_RATE), 0.3);
      const noisy = addNoise(quiet, { snrDb: 20, smoothing: 0.9 });
      return getLargestErrorCents(detectPitches(noisy, { fromSec: 0.15 }), referenceHz);
    });

    expect(Math.max(...errors)).toBeLessThan(15);
  });
});

test.each([
  ["the string below", -1],
  ["the string above", 1],
  ["the octave below", -5],
  ["the octave above", 5],
])("reads the new pluck while %s rings", (_, offset) => {
  const errors = [5, 8, 12, 15].map((index) =>
    getLargestErrorCents(
      detectOverRinging(STRINGS_HZ[index + offset], STRINGS_HZ[index]),
      STRINGS_HZ[index],
    ),
  );

  expect(Math.max(...errors)).toBeLessThan(5);
});

test.each([1, 7, 10, 15])("stays on string index %i when it is plucked again softly", (index) => {
  const frequencyHz = STRINGS_HZ[index];
  const plucks = [0.5, 0.3, 0.4].map((peak, seed) => ({
    samples: createPluck({ frequencyHz, durationSec: 0.5, peak, seed }),
    startSec: 0.5 * seed,
  }));

  const readingsHz = detectPitches(mixSignals(plucks));

  expect(dropNulls(readingsHz).length).toBeGreaterThan(0.7 * readingsHz.length);
  expect(getLargestErrorCents(dropNulls(readingsHz), frequencyHz)).toBeLessThan(10);
});

test.each([740, 988, 1175])("reads %i Hz when beating widens its partials", (frequencyHz) => {
  const modes = [1, 2].flatMap((number) =>
    [
      [-12, -26],
      [0, -20],
      [12, -26],
    ].map(([offsetHz, levelDb]) => ({
      samples: createTone({ frequencyHz: number * frequencyHz + offsetHz, levelDb, decaySec: 0.5 }),
    })),
  );

  const readingsHz = detectPitches(mixSignals(modes), { fromSec: 0.25 });

  expect(getLargestErrorCents(readingsHz, frequencyHz)).toBeLessThan(3);
});

test("follows a string while its pin is turned", () => {
  const sweep = new Float32Array(SAMPLE_RATE).map((_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return 0.2 * Math.sin(2 * Math.PI * (420 + 10 * timeSec) * timeSec);
  });

  const readingsHz = detectPitches(sweep, { fromSec: 0.2 });

  expect(readingsHz).toEqual([...dropNulls(readingsHz)].sort((a, b) => a - b));
  expect(readingsHz.at(-1)).toBeGreaterThan(436);
});

test.each([0, 9, 17])("keeps string index %i across dropped samples, and recovers", (index) => {
  const frequencyHz = STRINGS_HZ[index];
  const pluck = createPluck({ frequencyHz, peak: 0.9 });
  const samples = mixSignals([
    { samples: pluck.subarray(0, 0.4 * SAMPLE_RATE) },
    { samples: pluck.subarray(0.402 * SAMPLE_RATE), startSec: 0.4 },
  ]);

  const readingsHz = detectPitches(samples);

  expect(getLargestErrorCents(dropNulls(readingsHz), frequencyHz)).toBeLessThan(40);
  expect(getLargestErrorCents(readingsHz.slice(-5), frequencyHz)).toBeLessThan(1);
});

test("ignores input below -50 dBFS", () => {
  const detectAtLevel = (levelDb) =>
    detectPitches(createTone({ frequencyHz: 440, levelDb })).at(-1);

  expect(detectAtLevel(-51)).toBeNull();
  expect(detectAtLevel(-49)).toBeCloseTo(440, 1);
});

test.each([
  ["white noise", 0],
  ["room noise", 0.9],
  ["rumble", 0.995],
])("gives no reading for loud %s", (_, smoothing) => {
  const noise = createNoise({ length: 4 * SAMPLE_RATE, rms: 0.1, smoothing });

  expect(dropNulls(detectPitches(noise))).toEqual([]);
});

test("gives no reading for pitched clicks", () => {
  const clicks = [0.002, 0.005, 0.01, 0.02, 0.03].map((decaySec, index) => ({
    samples: createTone({ frequencyHz: 880, levelDb: -6, decaySec, durationSec: 0.4 }),
    startSec: 0.41 * index,
  }));

  expect(dropNulls(detectPitches(mixSignals(clicks)))).toEqual([]);
});

test("gives no reading for a click in the last samples of a block", () => {
  const faintTone = createTone({ frequencyHz: 880, levelDb: -80 });
  faintTone.fill(0.9, -40, -20);

  const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });

  expect(detector.detectPitch(faintTone.subarray(100))).toBeNull();
});

test("is unaffected by a DC offset, an empty block and an earlier NaN", () => {
  const detector = createPitchDetector({ sampleRate: SAMPLE_RATE });
  detector.detectPitch(new Float32Array(0));
  detector.detectPitch(new Float32Array(500).fill(NaN));

  const samples = createTone({ frequencyHz: 220, levelDb: -40 }).map((value) => value + 0.3);

  expect(detector.detectPitch(samples)).toBeCloseTo(220, 1);
});

test("rejects a sample rate out of range", () => {
  expect(() => createPitchDetector({ sampleRate: 0 })).toThrow(
    "sampleRate must be from 8000 to 192000, received 0",
  );
});
