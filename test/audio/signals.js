// Medians of recorded plucks. `sharpCents` is the pitch excess just after the attack.
const REGISTERS = [
  {
    maxHz: 135,
    t60Sec: 5.7,
    inharmonicity: 1.6e-4,
    sharpCents: 3.1,
    partialsDb: [-21, -8, -6, -6, -7, -10, -11, -13, -16, -12],
  },
  {
    maxHz: 270,
    t60Sec: 5,
    inharmonicity: 7.6e-5,
    sharpCents: 2.7,
    partialsDb: [-10, -6, -4, -3, -9, -10, -15, -22, -24, -26],
  },
  {
    maxHz: 540,
    t60Sec: 3.4,
    inharmonicity: 7.7e-5,
    sharpCents: 1.1,
    partialsDb: [0, -6, -15, -12, -19, -21, -25, -31, -30, -36],
  },
  {
    maxHz: Infinity,
    t60Sec: 2.8,
    inharmonicity: 5.1e-5,
    sharpCents: 1.2,
    partialsDb: [0, -5, -11, -20, -24, -28, -32, -34, -31, -33],
  },
];
const PARTIAL_SPREAD_DB = 5;
const DECAY_INCREASE_PER_PARTIAL = 0.15;
const GLIDE_DECAY_SEC = 0.2;
const PICK_NOISE_SEC = 0.004;

export const SAMPLE_RATE = 48000;

/** Returns a seeded generator of numbers from -1 to 1 (Park-Miller). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1234567891) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

export function measureRms(samples) {
  return Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

export function measurePeak(samples) {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function scaleSignal(samples, gain) {
  return samples.map((value) => value * gain);
}

/** Sums `[{ samples, startSec }]` into one signal. */
export function mixSignals(parts, sampleRate = SAMPLE_RATE) {
  const getOffset = ({ startSec = 0 }) => Math.round(startSec * sampleRate);
  const mix = new Float32Array(
    Math.max(...parts.map((part) => getOffset(part) + part.samples.length)),
  );
  for (const part of parts) {
    const target = mix.subarray(getOffset(part));
    part.samples.forEach((value, index) => (target[index] += value));
  }
  return mix;
}

/** Returns a sinusoid at `levelDb` dBFS RMS, which decays by 1/e in `decaySec`. */
export function createTone({
  frequencyHz,
  durationSec = 0.5,
  levelDb = -20,
  decaySec = Infinity,
  sampleRate = SAMPLE_RATE,
}) {
  const amplitude = Math.SQRT2 * 10 ** (levelDb / 20);
  const { exp, sin, PI } = Math;
  return new Float32Array(Math.round(durationSec * sampleRate)).map((_, index) => {
    const timeSec = index / sampleRate;
    return amplitude * exp(-timeSec / decaySec) * sin(2 * PI * frequencyHz * timeSec);
  });
}

/** Returns noise at the given RMS. `smoothing` is a low-pass pole: 0 is white, 0.99 is rumble. */
export function createNoise({ length, rms, smoothing = 0, seed = 1 }) {
  const getRandom = createRandom(seed);
  let state = 0;
  const noise = new Float32Array(length).map(() => (state = smoothing * state + getRandom()));
  return scaleSignal(noise, rms / measureRms(noise));
}

/** Adds noise `snrDb` below the RMS of the whole of `samples`. */
export function addNoise(samples, { snrDb, ...noiseOptions }) {
  const rms = measureRms(samples) / 10 ** (snrDb / 20);
  const noise = createNoise({ length: samples.length, rms, ...noiseOptions });
  return samples.map((value, index) => value + noise[index]);
}

/**
 * Returns a decaying stiff-string pluck with randomised partial levels, phases and inharmonicity.
 * It starts sharp and settles on `frequencyHz`, as a real string does.
 */
export function createPluck({
  frequencyHz,
  durationSec = 1,
  peak = 0.5,
  seed = 1,
  sampleRate = SAMPLE_RATE,
}) {
  const getRandom = createRandom(seed);
  const register = REGISTERS.find(({ maxHz }) => frequencyHz < maxHz);
  const inharmonicity = register.inharmonicity * 1.5 ** getRandom();
  const glideRatio = 2 ** (register.sharpCents / 1200) - 1;
  const { exp, sin } = Math;
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  const warpedTimes = Float64Array.from(samples, (_, index) => {
    const timeSec = index / sampleRate;
    return timeSec + glideRatio * GLIDE_DECAY_SEC * (1 - exp(-timeSec / GLIDE_DECAY_SEC));
  });

  register.partialsDb.forEach((levelDb, index) => {
    const number = index + 1;
    const stretch = Math.sqrt((1 + inharmonicity * number ** 2) / (1 + inharmonicity));
    const angularFrequency = 2 * Math.PI * number * frequencyHz * stretch;
    if (angularFrequency >= Math.PI * sampleRate) return;
    const decayDbPerSec = (60 / register.t60Sec) * (1 + DECAY_INCREASE_PER_PARTIAL * index);
    const decayGain = 10 ** (-decayDbPerSec / 20 / sampleRate);
    const phase = Math.PI * getRandom();
    let amplitude = 10 ** ((levelDb + PARTIAL_SPREAD_DB * getRandom()) / 20);
    for (let frame = 0; frame < samples.length; frame += 1) {
      samples[frame] += amplitude * sin(angularFrequency * warpedTimes[frame] + phase);
      amplitude *= decayGain;
    }
  });
  for (let frame = 0; frame < 5 * PICK_NOISE_SEC * sampleRate; frame += 1) {
    samples[frame] += getRandom() * exp(-frame / sampleRate / PICK_NOISE_SEC);
  }
  return scaleSignal(samples, peak / measurePeak(samples));
}

/** Feeds `samples` to `detector` in blocks, and returns `{ timeSec, frequencyHz }` for each. */
export function collectReadings(
  detector,
  samples,
  { blockSize = 2048, sampleRate = SAMPLE_RATE } = {},
) {
  const readings = [];
  for (let end = blockSize; end <= samples.length; end += blockSize) {
    const frequencyHz = detector.detectPitch(samples.subarray(end - blockSize, end));
    readings.push({ timeSec: end / sampleRate, frequencyHz });
  }
  return readings;
}
