import { clampBpm } from "./tempo.js";

const INTERVAL_COUNT = 4;
const RESET_AFTER_MS = 2000;

/** `recordTap(timeMs)` returns the tempo of the last four intervals, or null on a first tap. */
export function createTapTempo() {
  let tapTimesMs = [];

  function recordTap(timeMs) {
    if (timeMs - tapTimesMs.at(-1) > RESET_AFTER_MS) tapTimesMs = [];
    tapTimesMs = [...tapTimesMs.slice(-INTERVAL_COUNT), timeMs];
    if (tapTimesMs.length < 2) return null;
    const meanIntervalMs = (timeMs - tapTimesMs[0]) / (tapTimesMs.length - 1);
    return clampBpm(60_000 / meanIntervalMs);
  }

  return { recordTap };
}
