export const MIN_BPM = 30;
export const MAX_BPM = 240;

// Each name applies from its tempo up to the next name's.
const TEMPO_NAMES = [
  [200, "Prestissimo"],
  [168, "Presto"],
  [156, "Vivace"],
  [120, "Allegro"],
  [108, "Moderato"],
  [76, "Andante"],
  [66, "Adagio"],
  [60, "Larghetto"],
  [40, "Largo"],
  [0, "Grave"],
];

/** Returns the nearest integer tempo from MIN_BPM to MAX_BPM. */
export function clampBpm(bpm) {
  if (typeof bpm !== "number" || Number.isNaN(bpm)) {
    throw new TypeError(`bpm must be a number, received ${bpm}`);
  }
  return Math.min(MAX_BPM, Math.max(MIN_BPM, Math.round(bpm)));
}

export function getTempoName(bpm) {
  return TEMPO_NAMES.find(([lowestBpm]) => bpm >= lowestBpm)[1];
}

/**
 * Returns the tempo after one step of `speedTrainer` (`{ stepBpm, intervalCount, targetBpm }`),
 * or `bpm` when the trainer is null or has reached its target.
 */
export function getNextTrainerBpm(bpm, speedTrainer) {
  if (!speedTrainer || bpm >= speedTrainer.targetBpm) return bpm;
  return clampBpm(Math.min(bpm + speedTrainer.stepBpm, speedTrainer.targetBpm));
}
