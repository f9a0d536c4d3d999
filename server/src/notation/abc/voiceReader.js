import { MAX_BAR_COUNT } from "../score/limits.js";
import { getMetreTicks } from "../score/metres.js";
import { createEvent, createSourceBar, TICKS_PER_QUARTER } from "../score/model.js";
import { getMidi } from "../score/pitches.js";
import { addDirection, isSameTempo, parseEndingNumbers, REFUSALS } from "../score/sourceText.js";
import { addMarkings } from "./markings.js";

const STEPS = "CDEFGAB";
const ALTERATIONS = { dblflat: -2, flat: -1, natural: 0, sharp: 1, dblsharp: 2 };
const SYMBOLIC_METRES = {
  common_time: { numerator: 4, denominator: 4 },
  cut_time: { numerator: 2, denominator: 2 },
};
const DOUBLE_BARLINES = ["bar_thin_thin", "bar_thin_thick", "bar_thick_thin"];

function readMetre({ type, value }) {
  if (type !== "specified") return SYMBOLIC_METRES[type] ?? null;
  const numerator = value[0].num.split("+").reduce((total, part) => total + Number(part), 0);
  return { numerator, denominator: Number(value[0].den) };
}

function hasMixedChordLengths(source) {
  const chord = /\[([^\]:]*)\]/.exec(source.replace(/"[^"]*"|![^!]*!/g, ""))?.[1] ?? "";
  const lengths = [...chord.matchAll(/[A-Ga-g][,']*([\d/]*)/g)].map((match) => match[1]);
  return new Set(lengths).size > 1;
}

function countSlurs(element, property) {
  const owners = [element, ...(element.pitches ?? [])];
  return owners.reduce((count, owner) => count + (owner[property]?.length ?? 0), 0);
}

/** Converts the abcjs elements of one voice to SourceBars. */
export class VoiceReader {
  bars = [];
  fifths;
  tempo;
  #source;
  #bar = createSourceBar();
  #barEndOffsets = [];
  #metre = null;
  #tuplet = null;
  #pendingWords = [];
  #keyAlterations = new Map();
  #barAlterations = new Map();
  #tiedMidis = new Map();

  /** `source` is the text that abcjs parsed. */
  constructor(source) {
    this.#source = source;
  }

  readStaff({ key, meter, voices }) {
    if (key) this.#readKey(key);
    if (meter) this.#metre = readMetre(meter);
    for (const element of voices[0]) {
      if (element.el_type === "note") this.#readNote(element);
      else if (element.el_type === "bar") this.#readBarline(element);
      else if (element.el_type === "meter") this.#metre = readMetre(element);
      else if (element.el_type === "key") this.#readKey(element);
      else if (element.el_type === "tempo") this.readTempo(element);
      else if (element.el_type === "part") this.#pendingWords.push(element.title);
    }
    for (const element of voices.slice(1).flat()) {
      if (element.pitches)
        this.addProblem(element.startChar, "overlays (&) are not supported; use chords or V:2");
    }
  }

  readTempo({ bpm, duration, preString, postString }) {
    this.#pendingWords.push(preString ?? "", postString ?? "");
    if (!bpm || !duration) return;
    const tempo = { bpm, beatQuarters: 4 * duration.reduce((total, part) => total + part) };
    if (!this.#hasEvents()) this.tempo = tempo;
    else if (!this.tempo || !isSameTempo(tempo, this.tempo)) {
      this.#bar.problems.push(REFUSALS.tempoChange);
    }
  }

  /** Records `message` on the bar that holds character `offset` of the source. */
  addProblem(offset, message) {
    const barIndex = this.#barEndOffsets.findIndex((endOffset) => offset < endOffset);
    (this.bars.at(barIndex) ?? this.#bar).problems.push(message);
  }

  #hasEvents() {
    return this.bars.length > 0 || this.#bar.events.length > 0;
  }

  #readKey({ accidentals = [] }) {
    this.#keyAlterations = new Map(
      accidentals.map(({ note, acc }) => [note[0].toUpperCase(), ALTERATIONS[acc] ?? NaN]),
    );
    const fifths = [...this.#keyAlterations.values()].reduce((total, alter) => total + alter, 0);
    if (!this.#hasEvents()) this.fifths = fifths;
    else if (fifths !== this.fifths) this.#bar.problems.push(REFUSALS.keyChange);
  }

  /** An accidental lasts to the end of the bar in its octave, and through a tie. */
  #readMidi({ pitch, accidental }) {
    if (accidental in ALTERATIONS) this.#barAlterations.set(pitch, ALTERATIONS[accidental]);
    else if (accidental) this.#bar.problems.push(REFUSALS.microtone);
    else if (this.#tiedMidis.has(pitch)) return this.#tiedMidis.get(pitch);
    const step = STEPS.at(pitch % 7);
    const alter = this.#barAlterations.get(pitch) ?? this.#keyAlterations.get(step);
    return getMidi({ step, octave: 4 + Math.floor(pitch / 7), alter });
  }

  #readPitches(element) {
    const tiedMidis = new Map();
    const pitches = (element.pitches ?? []).map((note) => {
      const midi = this.#readMidi(note);
      if (note.startTie) tiedMidis.set(note.pitch, midi);
      return { midi, isTied: Boolean(note.startTie) };
    });
    this.#tiedMidis = tiedMidis;
    return pitches;
  }

  #readRhythm({ startTriplet, tripletMultiplier, endTriplet, duration, rest }) {
    if (startTriplet) {
      const normalCount = Math.round(startTriplet * tripletMultiplier);
      this.#tuplet = { count: startTriplet, normalCount };
    }
    const tuplet = this.#tuplet && { ...this.#tuplet, isStart: Boolean(startTriplet) };
    if (endTriplet) this.#tuplet = null;
    // abcjs replaces the length of a whole rest with that of the first bar.
    const writtenTicks = (rest?.type === "whole" ? 1 : duration) * 4 * TICKS_PER_QUARTER;
    const ratio = tuplet ? tuplet.normalCount / tuplet.count : 1;
    return { tuplet, ticks: Math.round(writtenTicks * ratio) };
  }

  #readNote(element) {
    const restType = element.rest?.type ?? "";
    if (restType === "spacer") {
      if (element.gracenotes) this.#bar.problems.push(REFUSALS.trailingGrace);
      this.#addTrailingMarkings(element);
      return;
    }
    const event = createEvent({
      ...this.#readRhythm(element),
      graceMidis: (element.gracenotes ?? []).map((note) => this.#readMidi(note)),
      pitches: this.#readPitches(element),
      slurStartCount: countSlurs(element, "startSlur"),
      slurEndCount: countSlurs(element, "endSlur"),
    });
    for (const text of this.#pendingWords.splice(0)) addDirection(event, this.#bar, text);
    addMarkings(event, this.#bar, element);
    if (hasMixedChordLengths(this.#source.slice(element.startChar, element.endChar))) {
      this.#bar.problems.push(REFUSALS.chordLengths);
    }
    if (this.#bar.events.length === 0) this.#bar.metre = this.#metre;
    this.#bar.events.push(event);
    if (restType.endsWith("multimeasure") && this.#metre) this.#expandBarRests(event, element);
  }

  #expandBarRests(event, { rest, endChar }) {
    const ticks = getMetreTicks(this.#metre);
    event.ticks = ticks;
    for (let count = 1; count < rest.text && this.bars.length <= MAX_BAR_COUNT; count += 1) {
      this.#closeBar(endChar);
      this.#bar = createSourceBar({ metre: this.#metre, events: [createEvent({ ticks })] });
    }
  }

  /** Markings on a barline or spacer belong to the note before it. */
  #addTrailingMarkings(element) {
    const markings = createEvent();
    addMarkings(markings, this.#bar, element);
    const event = this.#bar.events.at(-1);
    const { techniqueIds, articulations, directions } = markings;
    for (const name of event ? techniqueIds : [...techniqueIds, ...articulations, ...directions]) {
      this.#bar.problems.push(`${name} must be written directly before a note`);
    }
    event?.articulations.push(...articulations);
    event?.directions.push(...directions);
  }

  #closeBar(endOffset) {
    this.bars.push(this.#bar);
    this.#barEndOffsets.push(endOffset);
    this.#bar = createSourceBar();
    this.#barAlterations.clear();
  }

  #readBarline(element) {
    const { type, startEnding, endChar } = element;
    this.#addTrailingMarkings(element);
    if (this.#bar.events.length > 0) this.#closeBar(endChar);
    const previousBar = this.bars.at(-1);
    if (previousBar) {
      previousBar.problems.push(...this.#bar.problems.splice(0));
      previousBar.omissions.push(...this.#bar.omissions.splice(0));
      if (type === "bar_right_repeat" || type === "bar_dbl_repeat") previousBar.playCount = 2;
      if (DOUBLE_BARLINES.includes(type)) previousBar.hasDoubleBarline = true;
    }
    if (type === "bar_left_repeat" || type === "bar_dbl_repeat") this.#bar.isRepeatStart = true;
    if (startEnding) {
      this.#bar.endingNumbers = parseEndingNumbers(startEnding);
      if (this.#bar.endingNumbers.length === 0) {
        this.#bar.problems.push(`ending "${startEnding}" has no number`);
      }
    }
  }
}
