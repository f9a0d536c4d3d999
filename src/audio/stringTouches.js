import { STRING_COUNT } from "./tunings.js";

const MAX_BEND_SEMITONES = 3;

// A drag sounds a string within this fraction of the string spacing. Being well under 0.5, it lets
// a finger tremble between two strings without sounding either again.
const CROSSING_TOLERANCE = 0.25;
const MIN_PLUCK_INTERVAL_SEC = 0.008;
const MAX_PLUCK_INTERVAL_SEC = 0.03;
// A full glissando sums 21 voices, so its plucks are softer than a single one.
const DRAG_GAIN = 0.7;
// A resting finger bends by 0.3 semitone, so tapping repeatedly gives a vibrato.
const INITIAL_PRESS_DEPTH = 0.38;
const POINTS_PER_SEMITONE = 30;
// Within this distance of a whole semitone the bend holds, so that 4 and 7 are in tune.
const DETENT_SEMITONES = 0.2;

const isStringIndex = (index) => index >= 0 && index < STRING_COUNT;

/** Maps the distance dragged to a bend: continuous, and flat around each whole semitone. */
function getBendSemitones(distance) {
  const depth = INITIAL_PRESS_DEPTH + distance / POINTS_PER_SEMITONE;
  const wholeSemitones = Math.floor(depth);
  const fraction = (depth - wholeSemitones - DETENT_SEMITONES) / (1 - 2 * DETENT_SEMITONES);
  return Math.min(MAX_BEND_SEMITONES, wholeSemitones + Math.min(1, Math.max(0, fraction)));
}

/** Returns the indexes passed on the way from `fromIndex` to `position`, in order. */
function listCrossedIndexes(fromIndex, position) {
  const step = Math.sign(position - fromIndex);
  const count = Math.floor(Math.abs(position - fromIndex) + CROSSING_TOLERANCE);
  return Array.from({ length: count }, (_, offset) => fromIndex + step * (offset + 1));
}

/**
 * Turns touches `{ id, x, y }` into plucks and bends. A touch that starts right of a bridge plucks
 * for as long as it lasts; one that starts left of a bridge bends that string.
 *
 * @param {object} options
 * @param {{ getStringPosition: Function, getBridgeX: Function }} options.layout
 * @param {() => number} options.getTime The audio clock, in seconds.
 * @param {(pluck: { stringIndex: number, startTime: number, gain: number }) => void} options.onPluck
 * @param {(stringIndex: number, semitones: number) => void} options.onBend
 */
export function createStringTouches({ layout, getTime, onPluck, onBend }) {
  const strokes = new Map();
  const presses = new Map();

  function updateBend(stringIndex) {
    const bends = [...presses.values()]
      .filter((press) => press.stringIndex === stringIndex)
      .map((press) => press.semitones);
    onBend(stringIndex, Math.max(0, ...bends));
  }

  function startTouch({ id, x, y }) {
    const stringIndex = Math.floor(layout.getStringPosition(y) + 0.5);
    if (isStringIndex(stringIndex) && x < layout.getBridgeX(stringIndex)) {
      presses.set(id, { stringIndex, x, y, semitones: getBendSemitones(0) });
      updateBend(stringIndex);
      return;
    }
    const now = getTime();
    strokes.set(id, { stringIndex, eventTime: now, pluckTime: now });
    if (isStringIndex(stringIndex)) onPluck({ stringIndex, startTime: now, gain: 1 });
  }

  /** Spreads the strings that one event crossed over the time since the previous event. */
  function moveStroke(stroke, y) {
    const now = getTime();
    const crossedIndexes = listCrossedIndexes(stroke.stringIndex, layout.getStringPosition(y));
    const intervalSec = Math.min(
      MAX_PLUCK_INTERVAL_SEC,
      Math.max(MIN_PLUCK_INTERVAL_SEC, (now - stroke.eventTime) / crossedIndexes.length),
    );
    const firstTime = Math.max(now, stroke.pluckTime + MIN_PLUCK_INTERVAL_SEC);
    crossedIndexes.filter(isStringIndex).forEach((stringIndex, pluckIndex) => {
      stroke.pluckTime = firstTime + pluckIndex * intervalSec;
      onPluck({ stringIndex, startTime: stroke.pluckTime, gain: DRAG_GAIN });
    });
    stroke.stringIndex = crossedIndexes.at(-1) ?? stroke.stringIndex;
    stroke.eventTime = now;
  }

  function moveTouch({ id, x, y }) {
    if (strokes.has(id)) moveStroke(strokes.get(id), y);
    const press = presses.get(id);
    if (!press) return;
    const semitones = getBendSemitones(Math.hypot(x - press.x, y - press.y));
    if (semitones === press.semitones) return;
    press.semitones = semitones;
    updateBend(press.stringIndex);
  }

  function endTouch({ id }) {
    const press = presses.get(id);
    strokes.delete(id);
    presses.delete(id);
    if (press) updateBend(press.stringIndex);
  }

  function endAllTouches() {
    [...strokes.keys(), ...presses.keys()].forEach((id) => endTouch({ id }));
  }

  return { startTouch, moveTouch, endTouch, endAllTouches };
}
