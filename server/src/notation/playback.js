import { getBeatQuarters, getMetreTicks } from "./score/metres.js";
import { HAND_NAMES, isRest, sumTicks, TICKS_PER_QUARTER } from "./score/model.js";
import { listPerformedEvents } from "./score/performance.js";
import { PITCH_TECHNIQUE_IDS, SLIDE_TECHNIQUE_IDS, TECHNIQUE_IDS } from "./techniques.js";
import { findStringMidi, getNextScaleMidi, getStringMidiNotes } from "./tunings.js";

const SWEEP_STRING_COUNT = 5;
const TOP_NOTE_TECHNIQUE_IDS = [...SLIDE_TECHNIQUE_IDS, "an-yin", "yao-zhi", "gua-zou"];

function toQuarters(ticks) {
  return ticks / TICKS_PER_QUARTER;
}

function getTopMidi(event) {
  return event.pitches.at(-1).midi;
}

function createNote(key, midi, properties) {
  const stringMidi = findStringMidi(key, midi);
  return {
    durationQuarters: 0,
    midi,
    stringMidi,
    targetMidi: null,
    techniqueIds: stringMidi === midi ? [] : ["an-yin"],
    chordIndex: 0,
    chordSize: 1,
    graceOffset: 0,
    ...properties,
  };
}

/** A hua-zhi descends from a few strings above the note that it leads into. */
function createSweep(key, targetMidi, properties) {
  const strings = getStringMidiNotes(key);
  const startIndex = strings.indexOf(findStringMidi(key, targetMidi)) + SWEEP_STRING_COUNT;
  const midi = strings[startIndex] ?? strings.at(-1);
  return createNote(key, midi, { targetMidi, techniqueIds: ["hua-zhi"], ...properties });
}

function listGraceNotes(key, event) {
  const notes = event.graceMidis.map((midi) => createNote(key, midi));
  if (event.techniqueIds.includes("hua-zhi")) {
    notes.unshift(createSweep(key, event.graceMidis[0] ?? getTopMidi(event)));
  }
  return notes.map((note, index) => ({ ...note, graceOffset: notes.length - index }));
}

function applyTechniques(key, note, { event, nextEvent, isTopNote }) {
  for (const id of event.techniqueIds) {
    const isApplicable = id !== "hua-zhi" && (isTopNote || !TOP_NOTE_TECHNIQUE_IDS.includes(id));
    if (!isApplicable || note.techniqueIds.includes(id)) continue;
    note.techniqueIds.push(id);
    if (id === "fan-yin") note.midi += 12;
    if (
      id === "an-yin" &&
      !event.techniqueIds.some((other) => PITCH_TECHNIQUE_IDS.includes(other))
    ) {
      // A marked an-yin on an open string's pitch is pressed up from the string below.
      note.stringMidi = findStringMidi(key, note.midi - 1) ?? note.stringMidi;
    }
    if (id === "gua-zou") note.targetMidi = getTopMidi(nextEvent);
    if (SLIDE_TECHNIQUE_IDS.includes(id)) note.targetMidi = getNextScaleMidi(key, note.midi);
  }
}

function listHandNotes(score, handIndex) {
  const { key } = score;
  const notes = [];
  let tiedNotes = new Map();
  listPerformedEvents(score, handIndex).forEach((performed, index, performedEvents) => {
    const { event, orderIndex, startTicks } = performed;
    const nextEvent = performedEvents[index + 1]?.event;
    const durationQuarters = toQuarters(event.ticks);
    const timing = {
      orderIndex,
      startQuarters: toQuarters(startTicks),
      hand: HAND_NAMES[handIndex],
    };

    if (!isRest(event)) {
      notes.push(...listGraceNotes(key, event).map((note) => ({ ...timing, ...note })));
    } else if (event.techniqueIds.includes("hua-zhi")) {
      notes.push(createSweep(key, getTopMidi(nextEvent), { ...timing, durationQuarters }));
    }

    const previousTiedNotes = tiedNotes;
    tiedNotes = new Map();
    event.pitches.forEach(({ midi, isTied }, chordIndex) => {
      const chordSize = event.pitches.length;
      let note = previousTiedNotes.get(midi);
      // A sweep starts where it is written, so it does not merge into the note before it.
      if (!note || event.techniqueIds.includes("gua-zou")) {
        note = createNote(key, midi, { ...timing, chordIndex, chordSize });
        notes.push(note);
      }
      note.durationQuarters += durationQuarters;
      applyTechniques(key, note, { event, nextEvent, isTopNote: chordIndex === chordSize - 1 });
      if (isTied) tiedNotes.set(midi, note);
    });
  });
  return notes;
}

/** Returns the notes of both hands by start time, with repeats expanded and ties merged. */
export function listPlaybackNotes(score) {
  return score.bars[0].hands
    .flatMap((_, handIndex) => listHandNotes(score, handIndex))
    .sort((first, second) => first.startQuarters - second.startQuarters);
}

/** Returns the playback data; `barRectangles` holds each written bar's position on its page. */
export function buildPlayback(score, barRectangles) {
  const { tempoBeatQuarters, barOrder } = score;
  const bars = score.bars.map(({ number, metre, ticks, offsetTicks }, barIndex) => {
    const beatQuarters = getBeatQuarters(metre, tempoBeatQuarters);
    return {
      number,
      ...barRectangles[barIndex],
      beatCount: toQuarters(getMetreTicks(metre)) / beatQuarters,
      beatQuarters,
      lengthQuarters: toQuarters(ticks),
      offsetQuarters: toQuarters(offsetTicks),
    };
  });
  return { tempoBeatQuarters, bars, barOrder, notes: listPlaybackNotes(score) };
}

/** Returns the techniques that `notes` use, in the order of TECHNIQUE_IDS. */
export function listTechniqueIds(notes) {
  const usedIds = new Set(notes.flatMap((note) => note.techniqueIds));
  return TECHNIQUE_IDS.filter((id) => usedIds.has(id));
}

export function getDurationSec({ bars, barOrder, tempoBeatQuarters }, tempoBpm) {
  const quarters = toQuarters(sumTicks(barOrder.map((barIndex) => bars[barIndex])));
  return Math.max(1, Math.round((quarters / tempoBeatQuarters) * (60 / tempoBpm)));
}
