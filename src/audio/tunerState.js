import { getCents } from "./tunings.js";

export const IN_TUNE_CENTS = 5;

const SLIGHTLY_OFF_CENTS = 20;
// More than the semitone of a moved bridge: a string this sharp is at risk, or is another string.
const FAR_OFF_CENTS = 150;
// A tick survives this much error, because a decaying string drifts by a few cents.
const TICK_REMOVAL_CENTS = 10;
// About a quarter of a second, so that a string turned through its pitch earns no tick.
const STEADY_UPDATE_COUNT = 6;

/** `tunedHzByIndex` holds the target at which each string was in tune, so a new target voids it. */
export const INITIAL_TUNER_STATE = {
  frequencyHz: null,
  lastIndex: null,
  streak: null,
  tunedHzByIndex: {},
};

function classifyCents(cents) {
  const distance = Math.abs(Math.round(cents));
  if (distance <= IN_TUNE_CENTS) return "inTune";
  if (distance <= SLIGHTLY_OFF_CENTS) return cents > 0 ? "slightlyHigh" : "slightlyLow";
  if (distance <= FAR_OFF_CENTS) return cents > 0 ? "high" : "low";
  return cents > 0 ? "farHigh" : "farLow";
}

/**
 * Compares `frequencyHz` with the picked string, or with the nearest when `pickedIndex` is null.
 * Octaves are never folded.
 */
export function compareWithTarget(frequencyHz, { targetsHz, pickedIndex }) {
  const distances = targetsHz.map((targetHz) => Math.abs(getCents(frequencyHz, targetHz)));
  const stringIndex = pickedIndex ?? distances.indexOf(Math.min(...distances));
  const cents = getCents(frequencyHz, targetsHz[stringIndex]);
  return { stringIndex, frequencyHz, cents, verdict: classifyCents(cents) };
}

/** Returns the state after an update from the pitch smoother. */
export function applyPitchUpdate(state, { frequencyHz, isSteady }, targets) {
  if (frequencyHz === null) {
    return state.frequencyHz === null ? state : { ...state, frequencyHz, streak: null };
  }
  const { stringIndex, cents, verdict } = compareWithTarget(frequencyHz, targets);
  if (!isSteady) return { ...state, frequencyHz, lastIndex: stringIndex, streak: null };

  const isInTune = verdict === "inTune";
  const isSameStreak =
    state.streak?.stringIndex === stringIndex && state.streak.isInTune === isInTune;
  const streak = { stringIndex, isInTune, count: isSameStreak ? state.streak.count + 1 : 1 };

  const currentHz = state.tunedHzByIndex[stringIndex];
  let tunedHz = currentHz;
  if (streak.count >= STEADY_UPDATE_COUNT) {
    const distance = Math.abs(cents);
    if (isInTune) tunedHz = targets.targetsHz[stringIndex];
    else if (distance > TICK_REMOVAL_CENTS && distance <= FAR_OFF_CENTS) tunedHz = undefined;
  }
  const tunedHzByIndex =
    tunedHz === currentHz
      ? state.tunedHzByIndex
      : { ...state.tunedHzByIndex, [stringIndex]: tunedHz };
  return { frequencyHz, lastIndex: stringIndex, streak, tunedHzByIndex };
}
