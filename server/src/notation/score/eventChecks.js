import { CHORD_TECHNIQUE_IDS, PITCH_TECHNIQUE_IDS } from "../techniques.js";
import { findStringMidi, getStringMidiNotes } from "../tunings.js";
import { MAX_CHORD_SIZE, MAX_GRACE_COUNT, MAX_SLUR_DEPTH } from "./limits.js";
import { getWrittenTicks, isRest, SHORTEST_NOTE_TICKS, sumTicks } from "./model.js";
import { hasPitch, listPerformedEvents } from "./performance.js";
import { formatPitch } from "./pitches.js";

function* listPitchProblems(event, key) {
  const midis = event.pitches.map((pitch) => pitch.midi);
  for (const midi of [...event.graceMidis, ...midis]) {
    if (findStringMidi(key, midi) !== null) continue;
    const strings = getStringMidiNotes(key);
    const range = `${formatPitch(strings[0])} to ${formatPitch(strings.at(-1))}`;
    yield `${formatPitch(midi)} is outside the strings of key ${key}, ${range}; move it by an octave`;
  }
  const stringMidis = midis.map((midi) => findStringMidi(key, midi) ?? midi);
  if (new Set(stringMidis).size < midis.length) {
    yield `chord ${midis.map(formatPitch).join(" ")} needs one string for two notes; remove one, or move it by an octave`;
  }
  if (midis.length > MAX_CHORD_SIZE) {
    yield `a chord has ${midis.length} notes; one hand plays at most ${MAX_CHORD_SIZE}`;
  }
  if (event.graceMidis.length > MAX_GRACE_COUNT) {
    yield `a note has ${event.graceMidis.length} grace notes; the limit is ${MAX_GRACE_COUNT}`;
  }
  if (isRest(event) && event.graceMidis.length > 0) yield "grace notes must lead into a note";
}

function* listTechniqueProblems(event, key) {
  const { techniqueIds, pitches } = event;
  for (const id of techniqueIds) {
    if (isRest(event) && id !== "hua-zhi") yield `${id} is on a rest`;
    if (pitches.length === 1 && CHORD_TECHNIQUE_IDS.includes(id)) yield `${id} needs a chord`;
  }
  const exclusiveIds = techniqueIds.filter((id) => PITCH_TECHNIQUE_IDS.includes(id));
  if (exclusiveIds.length > 1) yield `${exclusiveIds.join(" and ")} cannot be on the same note`;
  const pressedPitch = pitches.find(({ midi }) => findStringMidi(key, midi) !== midi);
  if (techniqueIds.includes("fan-yin") && pressedPitch) {
    yield `fan-yin needs an open string, and ${formatPitch(pressedPitch.midi)} is not one`;
  }
}

function* listRhythmProblems(events) {
  if (events.some((event) => event.ticks <= 0 || getWrittenTicks(event) % SHORTEST_NOTE_TICKS)) {
    yield "a note's length is not a whole number of 64th notes";
    return;
  }
  const isTupletIncomplete = events.some(
    (event, index) =>
      event.tuplet &&
      !events[index + 1]?.tuplet &&
      sumTicks(events.slice(0, index + 1)) % SHORTEST_NOTE_TICKS !== 0,
  );
  if (isTupletIncomplete || events[0]?.tuplet?.isStart === false) {
    yield "a tuplet is incomplete or crosses a barline";
  }
}

/** A tie may match on one pass only, as before a first and a second ending. */
function checkSuccessors(score, handIndex) {
  const performedEvents = listPerformedEvents(score, handIndex);
  const resolvedPitches = new Set();
  performedEvents.forEach(({ event, bar }, index) => {
    const nextEvent = performedEvents[index + 1]?.event;
    for (const pitch of event.pitches) {
      if (nextEvent && hasPitch(nextEvent, pitch.midi)) resolvedPitches.add(pitch);
    }
    const sweepId = isRest(event) ? "hua-zhi" : "gua-zou";
    if (event.techniqueIds.includes(sweepId) && (!nextEvent || isRest(nextEvent))) {
      bar.problems.push(`${sweepId} must be followed by a note`);
    }
  });
  for (const { event, bar } of performedEvents) {
    for (const pitch of event.pitches) {
      if (!pitch.isTied || resolvedPitches.has(pitch)) continue;
      bar.problems.push(
        `the tie from ${formatPitch(pitch.midi)} is not followed by that pitch; remove it, or make it a slur`,
      );
    }
  }
}

function checkSlurs(bars, handIndex) {
  const startBars = [];
  for (const bar of bars) {
    for (const { slurStartCount, slurEndCount } of bar.hands[handIndex]) {
      const unmatchedEndCount = Math.max(0, slurEndCount - startBars.length);
      startBars.length -= slurEndCount - unmatchedEndCount;
      for (let count = unmatchedEndCount; count < slurStartCount; count += 1) startBars.push(bar);
      if (startBars.length > MAX_SLUR_DEPTH) {
        bar.problems.push(`more than ${MAX_SLUR_DEPTH} slurs are open at once`);
        return;
      }
    }
  }
  for (const bar of startBars)
    bar.problems.push(
      "the slur that starts here has no end; end it on the same staff, or remove it",
    );
}

/** Records a problem on each bar with an event that cannot be played or notated. */
export function checkEvents(score) {
  score.bars[0].hands.forEach((_, handIndex) => {
    for (const bar of score.bars) {
      const events = bar.hands[handIndex];
      bar.problems.push(...listRhythmProblems(events));
      for (const event of events) {
        bar.problems.push(...listPitchProblems(event, score.key));
        bar.problems.push(...listTechniqueProblems(event, score.key));
      }
    }
    checkSuccessors(score, handIndex);
    checkSlurs(score.bars, handIndex);
  });
}
