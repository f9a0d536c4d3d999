/**
 * The score model. A parser produces one list of SourceBars per hand; buildScore validates and
 * merges the lists into a Score.
 *
 * @typedef {object} Event A note, chord or rest.
 * @property {number} ticks Sounding length.
 * @property {{ midi: number, isTied: boolean }[]} pitches Lowest first; empty for a rest.
 * @property {number[]} graceMidis
 * @property {{ count: number, normalCount: number, isStart: boolean } | null} tuplet
 * @property {string[]} techniqueIds
 * @property {("staccato" | "tenuto" | "accent" | "fermata")[]} articulations
 * @property {string[]} directions Dynamics and words, printed below the note.
 * @property {number} slurStartCount
 * @property {number} slurEndCount
 *
 * @typedef {object} SourceBar
 * @property {{ numerator: number, denominator: number } | null} metre
 * @property {Event[]} events
 * @property {boolean} isRepeatStart
 * @property {number} playCount Above 1 when the bar ends with a repeat sign.
 * @property {number[]} endingNumbers The passes of the ending that starts at this bar.
 * @property {boolean} hasDoubleBarline
 * @property {string[]} problems Constructs that the parser cannot represent.
 * @property {string[]} omissions Values of OMISSIONS that the bar holds in the file.
 *
 * @typedef {object} Score
 * @property {string} key
 * @property {number} tonicMidi The undotted 1.
 * @property {number} tempoBeatQuarters
 * @property {object[]} bars SourceBars with `hands` (Event[][], right hand first) instead of
 *   `events`, and with `number`, `ticks`, `offsetTicks` and `ending`.
 * @property {number[]} barOrder Bar indexes as played.
 */

/** Divisible by 32, 9, 5 and 7, so every supported tuplet has an integer length. */
export const TICKS_PER_QUARTER = 10080;
export const SHORTEST_NOTE_TICKS = TICKS_PER_QUARTER / 16;
export const HAND_NAMES = ["right", "left"];

export function createEvent(properties) {
  return {
    ticks: 0,
    pitches: [],
    graceMidis: [],
    tuplet: null,
    techniqueIds: [],
    articulations: [],
    directions: [],
    slurStartCount: 0,
    slurEndCount: 0,
    ...properties,
  };
}

export function createSourceBar(properties) {
  return {
    metre: null,
    events: [],
    isRepeatStart: false,
    playCount: 1,
    endingNumbers: [],
    hasDoubleBarline: false,
    problems: [],
    omissions: [],
    ...properties,
  };
}

export function isRest(event) {
  return event.pitches.length === 0;
}

export function sumTicks(events) {
  return events.reduce((total, event) => total + event.ticks, 0);
}

/** Returns the notated length of `event`, before its tuplet ratio applies. */
export function getWrittenTicks({ ticks, tuplet }) {
  return tuplet ? (ticks * tuplet.count) / tuplet.normalCount : ticks;
}
