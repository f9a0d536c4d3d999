// A slow decay for a ringing string, so that the estimate of its level errs on the high side.
const BACKGROUND_DECAY_DB_PER_SEC = 10;
// Above zero, so that a string plucked again is still read when none of its peaks is new.
const MIN_NOVELTY = 0.02;
// A ringing partial only decays, so one that has grown by this fraction was certainly plucked.
const FULLY_NOVEL_FRACTION = 0.5;

/**
 * Adds to each peak `backgroundRatio`, the share of its amplitude that the strings ringing before
 * the onset account for, and `novelty`, which falls from 1 to near 0 as that share rises.
 * `background` is the spectrum from `elapsedSec` earlier.
 */
export function addNovelty(peaks, background, elapsedSec) {
  const decayGain = 10 ** ((-BACKGROUND_DECAY_DB_PER_SEC * elapsedSec) / 20);
  return peaks.map((peak) => {
    const backgroundPower = background.powers[Math.round(peak.frequencyHz / background.binHz)];
    const backgroundRatio = (decayGain * Math.sqrt(backgroundPower)) / peak.amplitude;
    const novelty = Math.min(1, (1 - backgroundRatio) / FULLY_NOVEL_FRACTION);
    return { ...peak, backgroundRatio, novelty: Math.max(MIN_NOVELTY, novelty) };
  });
}
