import { createSourceBar, SHORTEST_NOTE_TICKS, TICKS_PER_QUARTER } from "../score/model.js";
import { OMISSIONS } from "../score/omissions.js";
import { getMidi } from "../score/pitches.js";
import {
  describeUnsupportedSign,
  isSameTempo,
  parseEndingNumbers,
  REFUSALS,
} from "../score/sourceText.js";

/**
 * @typedef {object} TimedNote A `<note>` with its position in the measure.
 * @property {object} note The musicxml-io entry.
 * @property {number | null} midi Null for a rest.
 * @property {number} staff
 * @property {number} startTicks
 * @property {number} ticks
 * @property {{ note: object, midi: number }[]} graces
 */

const NOTE_TYPES = ["breve", "whole", "half", "quarter", "eighth", "16th", "32nd", "64th"];
const DOUBLE_BAR_STYLES = ["light-light", "light-heavy"];
/** These mean a muted note, a harmonic or a strum, so the written pitch is not what sounds. */
const EFFECT_NOTEHEADS = ["x", "cross", "circle-x", "diamond", "slash"];
const JUMP_ATTRIBUTES = ["dacapo", "dalsegno", "tocoda", "fine"];
const METRONOME_TEXT_PATTERN = /=\s*(c(a|irca)?\.?\s*)?\d/;

function getTypeQuarters(noteType, dotCount) {
  const typeIndex = NOTE_TYPES.indexOf(noteType);
  return typeIndex === -1 ? NaN : (8 / 2 ** typeIndex) * (2 - 1 / 2 ** dotCount);
}

function readMetre({ beats, beatType, senzaMisura }) {
  if (senzaMisura) return null;
  const numerator = beats.split("+").reduce((total, part) => total + Number(part), 0);
  return { numerator, denominator: beatType };
}

/** A printed metronome mark takes precedence over `<sound tempo>`, which counts quarter notes. */
function readTempo({ directionTypes = [], sound, tempo }) {
  const metronome = directionTypes.find(({ kind }) => kind === "metronome");
  const bpm = Number(/\d+(\.\d+)?/.exec(metronome?.perMinute)?.[0]);
  const beatQuarters = getTypeQuarters(metronome?.beatUnit, metronome?.beatUnitDot ? 1 : 0);
  if (bpm && beatQuarters) return { bpm, beatQuarters };
  const soundBpm = sound?.tempo ?? tempo;
  return soundBpm ? { bpm: soundBpm, beatQuarters: 1 } : undefined;
}

/** Reads the measures of one `<part>` in order. */
export class PartReader {
  fifths = 0;
  tempo;
  staffCount = 1;
  #divisions = 1;
  #metre = null;
  #transposition = { semitones: 0, fifths: 0 };
  #writtenFifths = 0;
  #hasPitches = false;
  #measureCount = 0;
  #startsRepeat = false;
  #graces = [];
  #cursorTicks = 0;
  #measure;

  /** Returns `{ bar, notes, directions, ticks }`: a SourceBar without events, and its content. */
  readMeasure({ attributes, entries, barlines = [] }) {
    const bar = createSourceBar({ isRepeatStart: this.#startsRepeat });
    this.#measure = { bar, notes: [], directions: [], ticks: 0 };
    this.#measureCount += 1;
    this.#startsRepeat = false;
    this.#cursorTicks = 0;
    if (attributes) this.#readAttributes(attributes);
    for (const entry of entries) this.#readEntry(entry);
    for (const barline of barlines) this.#readBarline(barline);
    if (this.#graces.splice(0).length > 0) bar.problems.push(REFUSALS.trailingGrace);
    bar.metre ??= this.#metre;
    return this.#measure;
  }

  #addProblem(message) {
    this.#measure.bar.problems.push(message);
  }

  #toTicks(duration) {
    return Math.round((duration * TICKS_PER_QUARTER) / this.#divisions);
  }

  #readEntry(entry) {
    if (entry.type === "note") this.#readNote(entry);
    else if (entry.type === "attributes") this.#readAttributes(entry.attributes);
    else if (entry.type === "direction" || entry.type === "sound") this.#readDirection(entry);
    else if (entry.type === "backup") this.#moveCursor(-entry.duration);
    else if (entry.type === "forward") this.#moveCursor(entry.duration);
    else if (entry.type !== "grouping") this.#measure.bar.omissions.push(OMISSIONS.chordSymbols);
  }

  /** Snaps to a 64th note, because programs round the durations of tuplets. */
  #moveCursor(duration) {
    const steps = Math.round((this.#cursorTicks + this.#toTicks(duration)) / SHORTEST_NOTE_TICKS);
    this.#cursorTicks = Math.max(0, steps * SHORTEST_NOTE_TICKS);
    this.#measure.ticks = Math.max(this.#measure.ticks, this.#cursorTicks);
  }

  #readAttributes({ divisions, time, key, staves, transpose }) {
    if (divisions) this.#divisions = divisions;
    if (staves) this.staffCount = Math.max(this.staffCount, staves);
    if (time) this.#metre = readMetre(time);
    if (key) this.#writtenFifths = key.fifths;
    if (transpose) {
      const { chromatic, diatonic, octaveChange = 0 } = transpose;
      const fifths = chromatic * 7 - diatonic * 12;
      this.#transposition = { semitones: chromatic + 12 * octaveChange, fifths };
    }
    const fifths = this.#writtenFifths + this.#transposition.fifths;
    if (this.#hasPitches && fifths !== this.fifths) this.#addProblem(REFUSALS.keyChange);
    this.fifths = fifths;
  }

  #readMidi({ pitch, notations = [] }) {
    if (!Number.isInteger(pitch.alter ?? 0)) this.#addProblem(REFUSALS.microtone);
    // The model holds a harmonic's string, an octave below its sound.
    const harmonicOffset = notations.some((notation) => notation.soundingPitch) ? -12 : 0;
    return Math.round(getMidi(pitch)) + this.#transposition.semitones + harmonicOffset;
  }

  /** A tuplet note's length comes from its type, which is exact where its duration is rounded. */
  #readTicks({ duration, timeModification, noteType, dots = 0 }) {
    const ratio = timeModification?.normalNotes / timeModification?.actualNotes;
    const tupletTicks = getTypeQuarters(noteType, dots) * TICKS_PER_QUARTER * ratio;
    return Number.isFinite(tupletTicks) ? Math.round(tupletTicks) : this.#toTicks(duration);
  }

  #readNote(note) {
    const { notes, bar } = this.#measure;
    if (note.lyrics) bar.omissions.push(OMISSIONS.lyrics);
    if (note.cue && !note.grace) this.#addProblem("cue notes are not supported; remove them");
    if (!note.pitch && !note.rest)
      this.#addProblem("unpitched notes are not supported; remove them");
    const notehead = note.notehead?.value;
    if (EFFECT_NOTEHEADS.includes(notehead)) {
      this.#addProblem(describeUnsupportedSign(`the notehead "${notehead}"`));
    }
    const midi = note.pitch ? this.#readMidi(note) : null;
    if (note.grace) {
      if (note.chord) this.#addProblem("grace chords are not supported; keep one note of each");
      if (midi !== null) this.#graces.push({ note, midi });
      return;
    }
    const ticks = this.#readTicks(note);
    if (!(ticks > 0)) {
      this.#addProblem("a note has no duration; give it one, or make it a grace note");
      return;
    }
    const isChordNote = note.chord && notes.length > 0;
    const startTicks = isChordNote ? notes.at(-1).startTicks : this.#cursorTicks;
    const staff = note.staff ?? 1;
    notes.push({ note, midi, staff, startTicks, ticks, graces: this.#graces.splice(0) });
    bar.metre ??= this.#metre;
    this.staffCount = Math.max(this.staffCount, staff);
    this.#hasPitches ||= midi !== null;
    if (!isChordNote) this.#cursorTicks += ticks;
    if (!note.rest?.measure)
      this.#measure.ticks = Math.max(this.#measure.ticks, startTicks + ticks);
  }

  #readDirection(entry) {
    if (JUMP_ATTRIBUTES.some((name) => entry[name])) this.#addProblem(REFUSALS.jump);
    const tempo = readTempo(entry);
    const allTypes = entry.directionTypes ?? [];
    const types = allTypes.filter(
      ({ kind, text = "" }) =>
        kind !== "metronome" && !(tempo && METRONOME_TEXT_PATTERN.test(text)),
    );
    // Programs attach a playback tempo to words such as "rit."; the words are printed instead.
    const isWordsOnly = allTypes.length > 0 && types.length === allTypes.length;
    // The opening tempo may stand over the first full measure, after a pickup.
    if (tempo && !this.tempo && this.#measureCount <= 2) this.tempo = tempo;
    else if (tempo && !isWordsOnly && !(this.tempo && isSameTempo(tempo, this.tempo))) {
      this.#addProblem(REFUSALS.tempoChange);
    }
    const startTicks = this.#cursorTicks + this.#toTicks(entry.offset ?? 0);
    this.#measure.directions.push({ types, staff: entry.staff ?? 1, startTicks });
  }

  #readBarline({ location, barStyle, repeat, ending }) {
    const { bar } = this.#measure;
    if (location === "middle" && (repeat || ending)) {
      this.#addProblem("a repeat sign inside a measure is not supported; split the measure");
    }
    if (repeat?.direction === "backward") bar.playCount = Math.max(repeat.times || 2, 2);
    if (repeat?.direction === "forward" && location === "right") this.#startsRepeat = true;
    else if (repeat?.direction === "forward") bar.isRepeatStart = true;
    if (location === "right" && DOUBLE_BAR_STYLES.includes(barStyle)) bar.hasDoubleBarline = true;
    if (ending?.type === "start") {
      bar.endingNumbers = parseEndingNumbers(`${ending.number.trim() || ending.text}`);
      if (bar.endingNumbers.length === 0) this.#addProblem("an ending has no number");
    }
  }
}
