import { isSameNote } from "./harmonicSeries.js";

// Frames this soon after an onset are too short for their reading to bias later ones.
const TRACKING_DELAY_SEC = 0.12;
// Longer than a frame: dropped samples can cancel a partial in every frame that contains the gap.
const NOTE_CHANGE_DELAY_SEC = 0.22;

/** Creates the memory of one pluck. `previousHz` is the reading of the pluck before it, or null. */
export function createNoteTracker(previousHz) {
  let trackedHz = null;
  let trackedAtSec = 0;

  return {
    getHistory: () => ({ trackedHz, previousHz }),

    /** Returns `frequencyHz`, or null while it is an unconfirmed jump from the tracked note. */
    confirmReading(frequencyHz, elapsedSec) {
      const isJump = trackedHz !== null && !isSameNote(frequencyHz, trackedHz);
      if (isJump && elapsedSec - trackedAtSec < NOTE_CHANGE_DELAY_SEC) return null;
      if (elapsedSec >= TRACKING_DELAY_SEC) {
        trackedHz = frequencyHz;
        trackedAtSec = elapsedSec;
      }
      return frequencyHz;
    },
  };
}
