import { getStringMidiNotes } from "./tunings.js";

const HAND_GAINS = { right: 1, left: 0.75 };
const GRACE_LEAD_SEC = 0.07;
const GRACE_GAIN = 0.7;
const TREMOLO_RATE_HZ = 12;
const SWEEP_GAIN = 0.5;
const GRACE_SWEEP_STEP_SEC = 0.035;
const ARPEGGIO_STEP_SEC = 0.045;
const HARMONIC_GAIN = 0.55;
const VIBRATO_RATE_HZ = 5.5;
const VIBRATO_SEMITONES = 0.45;
const MAX_VIBRATO_CYCLE_COUNT = 16;
const DIAN_YIN_SEMITONES = 1;

/** A slide is spread over the note's length, up to this duration. */
const MAX_SLIDE_SPAN_SEC = 0.9;

/** Returns the index of the highest string whose open pitch is at most `midi`. */
function findStringIndex(stringMidiNotes, midi) {
  return Math.max(0, stringMidiNotes.filter((stringMidi) => stringMidi <= midi).length - 1);
}

/** Returns the note's slide or press as [fraction of the slide span, semitones] pairs. */
function getSlideShape({ techniqueIds, midi, targetMidi }) {
  const interval = (targetMidi ?? midi) - midi;
  const shapes = {
    "shang-hua-yin": [
      [0, 0],
      [0.35, 0],
      [0.7, interval],
    ],
    "xia-hua-yin": [
      [0, interval],
      [0.3, interval],
      [0.65, 0],
    ],
    "hui-hua-yin": [
      [0, 0],
      [0.2, 0],
      [0.45, interval],
      [0.6, interval],
      [0.85, 0],
    ],
    "dian-yin": [
      [0, 0],
      [0.2, 0],
      [0.3, DIAN_YIN_SEMITONES],
      [0.42, 0],
    ],
  };
  return shapes[techniqueIds.find((techniqueId) => techniqueId in shapes)] ?? [];
}

/** Pressing only raises a string, so the vibrato lies above the pitch at `start`. */
function getVibratoPoints(start, durationSec) {
  const cycleCount = Math.round((durationSec - start.offsetSec) * VIBRATO_RATE_HZ);
  const halfCycleCount = 2 * Math.min(MAX_VIBRATO_CYCLE_COUNT, Math.max(2, cycleCount));
  return Array.from({ length: halfCycleCount }, (_, index) => ({
    offsetSec: start.offsetSec + (index + 1) / (2 * VIBRATO_RATE_HZ),
    semitones: start.semitones + (index % 2 === 0 ? VIBRATO_SEMITONES : 0),
  }));
}

function getPitchCurve(note, durationSec) {
  const slideSpanSec = Math.min(durationSec || GRACE_LEAD_SEC, MAX_SLIDE_SPAN_SEC);
  const curve = getSlideShape(note).map(([fraction, semitones]) => ({
    offsetSec: fraction * slideSpanSec,
    semitones,
  }));
  if (!note.techniqueIds.includes("chan-yin")) return curve;
  if (curve.length === 0) curve.push({ offsetSec: 0.15 * slideSpanSec, semitones: 0 });
  return [...curve, ...getVibratoPoints(curve.at(-1), durationSec)];
}

function getSemitonesAt(pitchCurve, offsetSec) {
  const nextIndex = pitchCurve.findIndex((point) => point.offsetSec > offsetSec);
  if (nextIndex === -1) return pitchCurve.at(-1)?.semitones ?? 0;
  if (nextIndex === 0) return 0;
  const [from, to] = pitchCurve.slice(nextIndex - 1, nextIndex + 1);
  const fraction = (offsetSec - from.offsetSec) / (to.offsetSec - from.offsetSec);
  return from.semitones + fraction * (to.semitones - from.semitones);
}

/** Repeats the pluck for the note's length. The thumb's inward strokes are the weaker ones. */
function expandTremolo({ pitchCurve, ...pluck }, durationSec) {
  const pluckCount = Math.max(2, Math.round(durationSec * TREMOLO_RATE_HZ));
  return Array.from({ length: pluckCount }, (_, index) => {
    const offsetSec = (index * durationSec) / pluckCount;
    const strokeGain = index === 0 ? 0.85 : 0.62 - 0.12 * (index % 2);
    return {
      ...pluck,
      offsetSec: pluck.offsetSec + offsetSec,
      midi: pluck.midi + getSemitonesAt(pitchCurve, offsetSec),
      gain: pluck.gain * strokeGain,
      pitchCurve: [],
    };
  });
}

/** Plucks the open strings from `fromIndex` up to but not including `toIndex`, evenly spaced. */
function expandSweep(stringMidiNotes, { fromIndex, toIndex, offsetSec, durationSec, gain }) {
  const pluckCount = Math.abs(toIndex - fromIndex);
  return Array.from({ length: pluckCount }, (_, step) => {
    const stringIndex = fromIndex + step * Math.sign(toIndex - fromIndex);
    return {
      offsetSec: offsetSec + (step * durationSec) / pluckCount,
      stringIndex,
      midi: stringMidiNotes[stringIndex],
      gain: gain * SWEEP_GAIN,
      pitchCurve: [],
    };
  });
}

/** Grace notes and the lower notes of a rolled chord sound before the beat. */
function getLeadSec({ durationQuarters, techniqueIds, graceOffset, chordIndex, chordSize }) {
  if (durationQuarters === 0) return GRACE_LEAD_SEC * (graceOffset || 1);
  return techniqueIds.includes("pa-yin") ? ARPEGGIO_STEP_SEC * (chordSize - 1 - chordIndex) : 0;
}

/**
 * Expands one playback note into the plucks that sound it with its techniques.
 *
 * Each pluck is `{ offsetSec, stringIndex, midi, gain, pitchCurve }`. `offsetSec` counts from the
 * note's start, and is negative for an ornament that comes before the beat.
 */
export function expandNoteToPlucks(note, { key, secondsPerQuarter }) {
  const stringMidiNotes = getStringMidiNotes(key);
  const hasTechnique = (techniqueId) => note.techniqueIds.includes(techniqueId);
  const isGrace = note.durationQuarters === 0;
  const durationSec = note.durationQuarters * secondsPerQuarter;
  const stringIndex = findStringIndex(stringMidiNotes, note.stringMidi);
  const targetIndex = findStringIndex(stringMidiNotes, note.targetMidi ?? note.stringMidi);
  const handGain = HAND_GAINS[note.hand];
  const sweep = { fromIndex: stringIndex, toIndex: targetIndex, gain: handGain };

  // The note that a sweep leads into follows as a note of its own.
  if (hasTechnique("hua-zhi")) {
    const graceSweepSec = Math.abs(stringIndex - targetIndex) * GRACE_SWEEP_STEP_SEC;
    const timing = isGrace
      ? { offsetSec: GRACE_LEAD_SEC - getLeadSec(note) - graceSweepSec, durationSec: graceSweepSec }
      : { offsetSec: 0, durationSec };
    return expandSweep(stringMidiNotes, { ...sweep, ...timing });
  }

  const pluck = {
    offsetSec: 0 - getLeadSec(note),
    stringIndex,
    midi: note.midi,
    gain: handGain * (isGrace ? GRACE_GAIN : 1) * (hasTechnique("fan-yin") ? HARMONIC_GAIN : 1),
    pitchCurve: getPitchCurve(note, durationSec),
  };
  if (hasTechnique("gua-zou")) {
    const run = expandSweep(stringMidiNotes, { ...sweep, offsetSec: 0, durationSec });
    return [pluck, ...run.slice(1)];
  }
  return hasTechnique("yao-zhi") && !isGrace ? expandTremolo(pluck, durationSec) : [pluck];
}

/** Expands `notes` into plucks whose `offsetSec` counts from `originQuarters`. */
export function expandNotesToPlucks(notes, { key, secondsPerQuarter, originQuarters = 0 }) {
  return notes.flatMap((note) => {
    const noteOffsetSec = (note.startQuarters - originQuarters) * secondsPerQuarter;
    return expandNoteToPlucks(note, { key, secondsPerQuarter }).map((pluck) => ({
      ...pluck,
      offsetSec: noteOffsetSec + pluck.offsetSec,
    }));
  });
}
