import { createEvent, SHORTEST_NOTE_TICKS } from "../score/model.js";
import { addDirectionType, addNotation } from "./markings.js";

function getEndTicks({ startTicks, ticks }) {
  return startTicks + ticks;
}

function isOverlapping(first, second) {
  return first.startTicks < getEndTicks(second) && second.startTicks < getEndTicks(first);
}

function listNotations(timedNotes, type) {
  return timedNotes
    .flatMap(({ note }) => note.notations ?? [])
    .filter((notation) => !type || notation.type === type);
}

function hasTieStart(timedNote) {
  const ties = timedNote.note.ties ?? [timedNote.note.tie];
  return (
    ties.some((tie) => tie?.type === "start") ||
    listNotations([timedNote], "tied").some(({ tiedType }) => tiedType === "start")
  );
}

/** Keeps every pitched note, and the rests during which the whole staff is silent. */
function selectAudibleNotes(timedNotes, measureTicks) {
  const selectedNotes = timedNotes.filter(({ midi }) => midi !== null);
  for (const rest of timedNotes.filter(({ midi }) => midi === null)) {
    const sizedRest = rest.note.rest?.measure ? { ...rest, ticks: measureTicks } : rest;
    if (!selectedNotes.some((other) => isOverlapping(sizedRest, other))) {
      selectedNotes.push(sizedRest);
    }
  }
  return selectedNotes;
}

/** A note that outlasts the slice is tied, unless another voice plucks its pitch again. */
function listPitches(soundingNotes, endTicks, allNotes) {
  const pitchesByMidi = new Map();
  for (const timedNote of soundingNotes.filter(({ midi }) => midi !== null)) {
    const { midi } = timedNote;
    const isTied =
      getEndTicks(timedNote) > endTicks
        ? !allNotes.some((other) => other.midi === midi && other.startTicks === endTicks)
        : hasTieStart(timedNote);
    pitchesByMidi.set(midi, { midi, isTied: isTied || Boolean(pitchesByMidi.get(midi)?.isTied) });
  }
  return [...pitchesByMidi.values()];
}

/** A slur from a grace note to its main note is shown by the grace hook, and is not counted. */
function countSlurs(graces, startingNotes) {
  const listNumbers = (timedNotes, slurType) =>
    listNotations(timedNotes, "slur")
      .filter((slur) => slur.slurType === slurType)
      .map((slur) => slur.number ?? 1);
  const graceStarts = listNumbers(graces, "start");
  const stops = listNumbers([...graces, ...startingNotes], "stop");
  const hookCount = graceStarts.filter((number) => stops.includes(number)).length;
  return {
    slurStartCount: graceStarts.length - hookCount + listNumbers(startingNotes, "start").length,
    slurEndCount: stops.length - hookCount,
  };
}

function readTuplet(soundingNotes, ticks, bar) {
  const tupletNotes = soundingNotes.filter(({ note }) => note.timeModification);
  if (tupletNotes.length === 0) return null;
  if (tupletNotes.some((timedNote) => timedNote.ticks !== ticks)) {
    bar.problems.push(
      "a tuplet overlaps another rhythm on the same staff; move one voice to the other staff",
    );
  }
  const marks = listNotations(tupletNotes, "tuplet");
  const { actualNotes, normalNotes } = tupletNotes[0].note.timeModification;
  const isStart = marks.some(({ tupletType }) => tupletType === "start");
  return { count: actualNotes, normalCount: normalNotes, isStart };
}

/** Starts a group wherever the file omits `<tuplet type="start">`. */
function markTupletStarts(events) {
  let group = null;
  for (const { tuplet, ticks } of events) {
    if (!tuplet) {
      group = null;
      continue;
    }
    const isComplete =
      group?.isImplicit && group.size >= tuplet.count && group.ticks % SHORTEST_NOTE_TICKS === 0;
    if (tuplet.isStart || !group || isComplete) {
      group = { isImplicit: !tuplet.isStart, size: 0, ticks: 0 };
      tuplet.isStart = true;
    }
    group.size += 1;
    group.ticks += ticks;
  }
}

function createSlice(notes, { startTicks, ticks }, bar) {
  const soundingNotes = notes.filter((note) => isOverlapping(note, { startTicks, ticks }));
  const startingNotes = soundingNotes.filter((note) => note.startTicks === startTicks);
  const graces = startingNotes.flatMap((note) => note.graces);
  const event = createEvent({
    ticks,
    pitches: listPitches(soundingNotes, startTicks + ticks, notes),
    graceMidis: graces.map((grace) => grace.midi),
    tuplet: readTuplet(soundingNotes, ticks, bar),
    ...countSlurs(graces, startingNotes),
  });
  for (const notation of listNotations(startingNotes)) addNotation(event, bar, notation);
  if (listNotations(graces).some(({ type }) => type !== "slur")) {
    bar.problems.push("markings on grace notes are not supported; move them to the main note");
  }
  return event;
}

/**
 * Merges the voices of one staff into one list of events, by slicing the measure wherever a note
 * starts or ends. Silence becomes rests. Problems are recorded on `bar`.
 */
export function createStaffEvents({ notes: timedNotes, directions, measureTicks }, bar) {
  const notes = selectAudibleNotes(timedNotes, measureTicks);
  const noteBoundaries = notes.flatMap((note) => [note.startTicks, getEndTicks(note)]);
  const boundaries = [...new Set([0, measureTicks, ...noteBoundaries])].sort(
    (first, second) => first - second,
  );
  const startTimes = boundaries.slice(0, -1);
  const events = startTimes.map((startTicks, index) =>
    createSlice(notes, { startTicks, ticks: boundaries[index + 1] - startTicks }, bar),
  );
  markTupletStarts(events);

  for (const direction of directions) {
    const distances = startTimes.map((startTicks) => Math.abs(startTicks - direction.startTicks));
    const event = events[distances.indexOf(Math.min(...distances))];
    for (const type of direction.types) addDirectionType(event, bar, type);
  }
  return events;
}
