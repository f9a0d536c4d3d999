import { getBeamTicks } from "../score/metres.js";
import { getWrittenTicks, isRest, TICKS_PER_QUARTER } from "../score/model.js";
import { getPitchClass } from "../score/pitches.js";

/**
 * @typedef {object} Cell One digit, chord or dash of numbered notation.
 * @property {import("../score/model.js").Event} event
 * @property {number} startTicks From the start of a full bar.
 * @property {boolean} isDash
 * @property {boolean} isFirst The first cell of its event, which carries the event's markings.
 * @property {number} underlineCount
 * @property {boolean} isDotted
 * @property {object[]} heads `{ midi, degree, octave, accidental }`, lowest first.
 * @property {object[]} graceHeads
 */

const QUARTER = TICKS_PER_QUARTER;
/** Pressing raises a string, so altered degrees are sharps, except the customary flat 7. */
const SPELLINGS = "1 #1 2 #2 3 4 #4 5 #5 6 b7 7".split(" ");
const ACCIDENTAL_NAMES = { "#": "sharp", b: "flat" };

/** Values of one digit without dashes, longest first. */
const NOTE_VALUES = [0, 1, 2, 3, 4]
  .flatMap((underlineCount) => [
    { ticks: (1.5 * QUARTER) / 2 ** underlineCount, underlineCount, isDotted: true },
    { ticks: QUARTER / 2 ** underlineCount, underlineCount, isDotted: false },
  ])
  .filter((value) => !(value.isDotted && value.underlineCount === 4));

/** Returns how much of `remainingTicks` one digit may take without hiding a beat. */
function getValueLimit(startTicks, remainingTicks, beamTicks) {
  const offsetTicks = startTicks % beamTicks;
  if (beamTicks === QUARTER) {
    const isSyncopation =
      offsetTicks === QUARTER / 2 && [QUARTER, 1.5 * QUARTER].includes(remainingTicks);
    if (offsetTicks === 0 || isSyncopation) return remainingTicks;
  }
  return Math.min(remainingTicks, beamTicks - offsetTicks);
}

/** Splits `event` into the digits and dashes that notate its length. */
function splitEvent(event, eventStartTicks, beamTicks) {
  const writtenTicks = getWrittenTicks(event);
  const values = [];
  let elapsedTicks = 0;
  const addValue = ({ ticks, underlineCount = 0, isDotted = false, isDash = false }) => {
    const startTicks = eventStartTicks + Math.round((elapsedTicks * event.ticks) / writtenTicks);
    values.push({ startTicks, underlineCount, isDotted, isDash });
    elapsedTicks += ticks;
  };
  while (elapsedTicks < writtenTicks) {
    const remainingTicks = writtenTicks - elapsedTicks;
    const limit = event.tuplet
      ? remainingTicks
      : getValueLimit(eventStartTicks + elapsedTicks, remainingTicks, beamTicks);
    if (limit < 2 * QUARTER) {
      addValue(NOTE_VALUES.find((value) => value.ticks <= limit));
      continue;
    }
    for (let beatIndex = 0; beatIndex < Math.floor(limit / QUARTER); beatIndex += 1) {
      addValue({ ticks: QUARTER, isDash: beatIndex > 0 && !isRest(event) });
    }
  }
  return values;
}

/** Every altered note shows its accidental; a natural cancels one from earlier in the bar. */
function spellPitch(midi, tonicMidi, alteredPositions) {
  const spelling = SPELLINGS[getPitchClass(midi - tonicMidi)];
  const degree = Number(spelling.at(-1));
  const octave = Math.floor((midi - tonicMidi) / 12);
  const position = octave * 7 + degree;
  let accidental = ACCIDENTAL_NAMES[spelling[0]];
  if (accidental) alteredPositions.add(position);
  else if (alteredPositions.delete(position)) accidental = "natural";
  return { midi, degree, octave, accidental };
}

/** Returns the cells of one hand's `events` in `bar`. */
export function createCells(events, bar, tonicMidi) {
  const alteredPositions = new Set();
  const spellMidi = (midi) => spellPitch(midi, tonicMidi, alteredPositions);
  let startTicks = bar.offsetTicks;
  return events.flatMap((event) => {
    const graceHeads = event.graceMidis.map(spellMidi);
    const heads = event.pitches.map((pitch) => spellMidi(pitch.midi));
    const values = splitEvent(event, startTicks, getBeamTicks(bar.metre));
    startTicks += event.ticks;
    return values.map((value, index) => ({
      ...value,
      event,
      isFirst: index === 0,
      heads: heads.map((head) => (index === 0 ? { ...head } : { ...head, accidental: undefined })),
      graceHeads: index === 0 ? graceHeads : [],
    }));
  });
}
