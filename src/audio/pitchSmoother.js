import { createPitchDetector } from "./pitchDetector.js";
import { getCents } from "./tunings.js";

const UPDATE_INTERVAL_SEC = 0.04;
const MEDIAN_LENGTH = 5;
const MIN_READING_COUNT = 3;
// A larger step is another note, and restarts the smoothing instead of sweeping the needle to it.
const MAX_STEP_CENTS = 40;
const SMOOTHING_FACTOR = 0.35;
// A gap in the input, or a pin that is turning, spreads recent readings further than this.
const MAX_STEADY_SPREAD_CENTS = 4;
// Bridges the gap while a repeated pluck is analysed.
const HOLD_SEC = 0.45;

function getMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/**
 * Smooths the detector's output for display. `processBlock` returns `{ frequencyHz, isSteady }` for
 * about every 40 ms of input, and null in between. `frequencyHz` is null in silence. `isSteady` is
 * true when the latest readings agree, and false while an earlier value is held.
 */
export function createPitchSmoother() {
  let input = null;
  let pendingSec = 0;
  let recentHz = [];
  let smoothedHz = null;
  let heldSec = 0;

  function addReading(frequencyHz, elapsedSec) {
    const isNear = (otherHz) => Math.abs(getCents(frequencyHz, otherHz)) <= MAX_STEP_CENTS;
    if (frequencyHz === null) recentHz = [];
    else if (recentHz.length > 0 && !isNear(recentHz.at(-1))) recentHz = [frequencyHz];
    else recentHz = [...recentHz, frequencyHz].slice(-MEDIAN_LENGTH);

    if (recentHz.length < MIN_READING_COUNT) {
      heldSec += elapsedSec;
      if (heldSec > HOLD_SEC) smoothedHz = null;
      return { frequencyHz: smoothedHz, isSteady: false };
    }
    heldSec = 0;
    const medianHz = getMedian(recentHz);
    const isSameNote = smoothedHz !== null && isNear(smoothedHz);
    smoothedHz = isSameNote ? smoothedHz + SMOOTHING_FACTOR * (medianHz - smoothedHz) : medianHz;
    const spreadCents = getCents(Math.max(...recentHz), Math.min(...recentHz));
    return { frequencyHz: smoothedHz, isSteady: spreadCents <= MAX_STEADY_SPREAD_CENTS };
  }

  /** Takes consecutive blocks. The sample rate may change, as it does with the input route. */
  function processBlock(samples, sampleRate) {
    if (input?.sampleRate !== sampleRate) {
      input = { sampleRate, detector: createPitchDetector({ sampleRate }) };
    }
    const frequencyHz = input.detector.detectPitch(samples);
    pendingSec += samples.length / sampleRate;
    if (pendingSec < UPDATE_INTERVAL_SEC) return null;
    const update = addReading(frequencyHz, pendingSec);
    pendingSec = 0;
    return update;
  }

  return { processBlock };
}
