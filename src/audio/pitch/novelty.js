// A slow decay for a ringing string, so that the estimate of its level errs on the high side.
const BACKGROUND_DECAY_DB_PER_SEC = 10;
// Above zero, so that a string plucked again is still read when none of its peaks is new.
const MIN_NOVELTY = 0.02;
// A ringing partial only decays, so one that has grown by this fraction was certainly plucked.
const FULLY_NOVEL_FRACTION = 0.5;

function getMaxAmplitude({ powers, binHz }, frequencyHz, distanceHz) {
  const firstBin = Math.round((frequencyHz - distanceHz) / binHz);
  const lastBin = Math.round((frequencyHz + distanceHz) / binHz);
  return Math.sqrt(Math.max.apply(null, powers.subarray(firstBin, lastBin + 1)));
}

/**
 * Compares each peak with `background`, the spectrum from before the onset, `elapsedSec` earlier.
 * `novelty` falls from 1 to near 0 as the strings that were ringing account for the peak.
 * `interferenceRatio` is their relative amplitude within `resolutionHz`, which shifts the peak.
 */
export function addNovelty(peaks, { background, elapsedSec, resolutionHz }) {
  const decayGain = 10 ** ((-BACKGROUND_DECAY_DB_PER_SEC * elapsedSec) / 20);
  return peaks.map((peak) => {
    const getBackgroundRatio = (distanceHz) =>
      (decayGain * getMaxAmplitude(background, peak.frequencyHz, distanceHz)) / peak.amplitude;
    const novelty = Math.min(1, (1 - getBackgroundRatio(0)) / FULLY_NOVEL_FRACTION);
    return {
      ...peak,
      novelty: Math.max(MIN_NOVELTY, novelty),
      interferenceRatio: getBackgroundRatio(resolutionHz),
    };
  });
}
