import { CLICK_SOUND_IDS } from "./clickSounds.js";
import { clampBpm } from "./tempo.js";

export const BEATS_PER_BAR_OPTIONS = [2, 3, 4, 6];
export const SUBDIVISION_OPTIONS = [1, 2, 3, 4];

export const DEFAULT_CLICK_SETTINGS = {
  bpm: 60,
  beatsPerBar: 4,
  accentFirst: true,
  subdivision: 1,
  sound: "woodblock",
  isMuted: false,
  speedTrainer: null,
};

function assertOneOf(name, value, options) {
  if (!options.includes(value)) {
    throw new RangeError(`${name} must be one of ${options.join(", ")}, received ${value}`);
  }
}

function assertPositiveInteger(name, value) {
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(`${name} must be a positive integer, received ${value}`);
  }
}

/** Returns `settings` with the defined fields of `changes` applied, and `bpm` clamped. */
export function mergeClickSettings(settings, changes = {}) {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const merged = { ...settings, ...Object.fromEntries(definedChanges) };
  assertOneOf("beatsPerBar", merged.beatsPerBar, BEATS_PER_BAR_OPTIONS);
  assertOneOf("subdivision", merged.subdivision, SUBDIVISION_OPTIONS);
  assertOneOf("sound", merged.sound, CLICK_SOUND_IDS);
  if (merged.speedTrainer) {
    for (const field of ["stepBpm", "intervalCount", "targetBpm"]) {
      assertPositiveInteger(`speedTrainer.${field}`, merged.speedTrainer[field]);
    }
  }
  return { ...merged, bpm: clampBpm(merged.bpm) };
}
