/** Shorter than the closest spacing of two clicks: 62.5 ms, at 240 BPM with 4 subdivisions. */
export const CLICK_DURATION_SEC = 0.05;

const RELEASE_SEC = 0.008;

// A sound is a sum of damped modes: [frequencyHz, amplitude, decayTimeSec]. All lie above 700 Hz,
// where a phone's speaker is efficient.
const SOUNDS = {
  woodblock: {
    attackSec: 0.0002,
    modes: [
      [880, 1, 0.013],
      [1390, 0.45, 0.008],
      [2310, 0.35, 0.004],
      [3570, 0.25, 0.002],
    ],
  },
  tick: {
    attackSec: 0.0001,
    modes: [
      [740, 0.35, 0.009],
      [1930, 1, 0.005],
      [2720, 0.7, 0.004],
      [3810, 0.6, 0.002],
      [5470, 0.4, 0.001],
    ],
  },
  beep: {
    attackSec: 0.001,
    modes: [
      [1175, 1, 0.06],
      [2350, 0.15, 0.03],
    ],
  },
};

// The peaks leave headroom for the melody.
const LEVELS = {
  accent: { pitchRatio: 1.335, peak: 0.8 },
  beat: { pitchRatio: 1, peak: 0.6 },
  subdivision: { pitchRatio: 0.89, peak: 0.28 },
};

export const CLICK_SOUND_IDS = Object.keys(SOUNDS);

function synthesiseClick({ attackSec, modes }, { pitchRatio, peak }, sampleRate) {
  const samples = new Float32Array(Math.floor(CLICK_DURATION_SEC * sampleRate));
  let largestMagnitude = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const time = frame / sampleRate;
    let sum = 0;
    for (const mode of modes) {
      sum +=
        mode[1] * Math.exp(-time / mode[2]) * Math.sin(2 * Math.PI * mode[0] * pitchRatio * time);
    }
    const envelope = Math.min(1, time / attackSec, (CLICK_DURATION_SEC - time) / RELEASE_SEC);
    samples[frame] = sum * envelope;
    largestMagnitude = Math.max(largestMagnitude, Math.abs(samples[frame]));
  }
  return samples.map((sample) => (sample * peak) / largestMagnitude);
}

const samplesCache = new Map();

/** Returns the PCM samples of `sound` at `level` ("accent", "beat" or "subdivision"). */
export function getClickSamples(sound, level, sampleRate) {
  const cacheKey = `${sound}/${level}/${sampleRate}`;
  if (!samplesCache.has(cacheKey)) {
    samplesCache.set(cacheKey, synthesiseClick(SOUNDS[sound], LEVELS[level], sampleRate));
  }
  return samplesCache.get(cacheKey);
}

/** Returns the level of the click at `clickIndex`, which counts subdivisions from the bar line. */
export function getClickLevel(clickIndex, { subdivision, accentFirst }) {
  if (clickIndex % subdivision !== 0) return "subdivision";
  return clickIndex === 0 && accentFirst ? "accent" : "beat";
}
