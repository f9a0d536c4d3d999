const MIN_LEVEL_DBFS = -50;
const LEVEL_WINDOW_SEC = 0.03;
// A pluck's attack decays at up to about 100 dB/s; a knock or a metronome click is much faster.
const MAX_DECAY_DB_PER_SEC = 200;
const MIN_PEAK_SHARE_DB = -10;
// Peaks of noise rarely exceed this prominence.
const NOISE_PROMINENCE_DB = 13;
const MIN_EVIDENCE_DB = 13;

function measureLevelDb(samples) {
  let energy = 0;
  for (let index = 0, { length } = samples; index < length; index += 1) {
    energy += samples[index] * samples[index];
  }
  return 10 * Math.log10(energy / samples.length);
}

/** Returns true when `frame` ends at -50 dBFS RMS or above, and decays no faster than a string. */
export function isSustained(frame, sampleRate) {
  const windowLength = Math.round(LEVEL_WINDOW_SEC * sampleRate);
  const startDb = measureLevelDb(frame.subarray(0, windowLength));
  const endDb = measureLevelDb(frame.subarray(-windowLength));
  const intervalSec = (frame.length - windowLength) / sampleRate;
  return endDb >= MIN_LEVEL_DBFS && (startDb - endDb) / intervalSec <= MAX_DECAY_DB_PER_SEC;
}

/** Returns true when `peaks` hold at least a tenth of the power at the centre of `frame`. */
export function hasStrongPeaks(frame, peaks) {
  const peakPower = peaks.reduce((sum, { amplitude }) => sum + amplitude ** 2 / 2, 0);
  const centre = frame.subarray(0.4 * frame.length, 0.6 * frame.length);
  // A click in the frame's last samples passes the level gate, even when the rest is silent.
  const referenceDb = Math.max(MIN_LEVEL_DBFS, measureLevelDb(centre));
  return 10 * Math.log10(peakPower) - referenceDb >= MIN_PEAK_SHARE_DB;
}

/** Returns true when `partials` together stand out more than chance peaks of noise do. */
export function isTonal(partials) {
  const evidenceDb = partials.reduce(
    (sum, { peak }) => sum + Math.max(0, 10 * Math.log10(peak.prominence) - NOISE_PROMINENCE_DB),
    0,
  );
  return evidenceDb >= MIN_EVIDENCE_DB;
}
