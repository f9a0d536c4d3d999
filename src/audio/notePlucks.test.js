import fc from "fast-check";

import { buildNote } from "../../test/audio/buildPlayback.js";
import { expandNoteToPlucks } from "./notePlucks.js";
import { MAX_PITCH_CURVE_POINTS } from "./sampler.js";
import { KEYS, STRING_COUNT, getStringMidiNotes } from "./tunings.js";

const expandNote = (fields) =>
  expandNoteToPlucks(buildNote(fields), { key: "D", secondsPerQuarter: 1 });
const getSemitones = (pluck) => pluck.pitchCurve.map((point) => point.semitones);

test("a plain note is one pluck of its string", () => {
  expect(expandNote({ midi: 69 })).toEqual([
    { offsetSec: 0, stringIndex: 13, midi: 69, gain: 1, pitchCurve: [] },
  ]);
});

test.each([
  ["an-yin", 67, 66, 12],
  ["fan-yin", 74, 62, 10],
])("%s sounds its own pitch on the open string", (techniqueId, midi, stringMidi, stringIndex) => {
  expect(expandNote({ midi, stringMidi, techniqueIds: [techniqueId] })).toMatchObject([
    { midi, stringIndex },
  ]);
});

test.each([
  ["shang-hua-yin", [0, 0, 3]],
  ["xia-hua-yin", [3, 3, 0]],
  ["hui-hua-yin", [0, 0, 3, 3, 0]],
  ["dian-yin", [0, 0, 1, 0]],
])("%s bends through %j semitones", (techniqueId, expectedSemitones) => {
  const [pluck] = expandNote({ midi: 66, targetMidi: 69, techniqueIds: [techniqueId] });

  expect(getSemitones(pluck)).toEqual(expectedSemitones);
});

test("chan-yin after a slide oscillates above the slide's last pitch", () => {
  const [pluck] = expandNote({ targetMidi: 64, techniqueIds: ["shang-hua-yin", "chan-yin"] });

  expect(getSemitones(pluck).slice(2)).toEqual([2, 2.45, 2, 2.45, 2]);
});

test("yao-zhi plucks one string 12 times a second for the note's length", () => {
  const plucks = expandNote({ durationQuarters: 2, techniqueIds: ["yao-zhi"] });

  expect(plucks.map((pluck) => pluck.stringIndex)).toEqual(Array(24).fill(10));
  expect(plucks.at(-1).offsetSec).toBeCloseTo(23 / 12);
});

test("yao-zhi follows a slide", () => {
  const plucks = expandNote({ targetMidi: 64, techniqueIds: ["yao-zhi", "shang-hua-yin"] });

  expect([plucks[0].midi, plucks.at(-1).midi]).toEqual([62, 64]);
});

test("gua-zou crosses each string up to its target during the note", () => {
  const plucks = expandNote({ midi: 62, targetMidi: 71, techniqueIds: ["gua-zou"] });

  expect(plucks.map(({ midi, offsetSec }) => [midi, offsetSec])).toEqual([
    [62, 0],
    [64, 0.25],
    [66, 0.5],
    [69, 0.75],
  ]);
});

test.each([
  ["a grace hua-zhi ends before the beat", 0, [-0.105, -0.07, -0.035]],
  ["a hua-zhi on a rest fills the rest", 1.5, [0, 0.5, 1]],
])("%s", (_name, durationQuarters, expectedOffsets) => {
  const plucks = expandNote({
    midi: 69,
    targetMidi: 62,
    durationQuarters,
    techniqueIds: ["hua-zhi"],
  });

  expect(plucks.map((pluck) => pluck.midi)).toEqual([69, 66, 64]);
  expect(plucks.map((pluck) => Number(pluck.offsetSec.toFixed(3)))).toEqual(expectedOffsets);
});

test("grace notes sound in order before the beat", () => {
  const getOffset = (graceOffset) => expandNote({ durationQuarters: 0, graceOffset })[0].offsetSec;

  expect([2, 1].map(getOffset)).toEqual([-0.14, -0.07]);
});

test("pa-yin rolls upwards and puts its top note on the beat", () => {
  const getOffset = (chordIndex) =>
    expandNote({ chordIndex, chordSize: 3, techniqueIds: ["pa-yin"] })[0].offsetSec;

  expect([0, 1, 2].map(getOffset)).toEqual([-0.09, -0.045, 0]);
});

test("any note gives plucks that the sampler accepts", () => {
  const stringIndex = fc.integer({ min: 0, max: STRING_COUNT - 1 });
  const techniques = ["chan-yin", "hui-hua-yin", "yao-zhi", "gua-zou", "hua-zhi", "dian-yin"];
  const input = fc.record({
    key: fc.constantFrom(...KEYS),
    fromIndex: stringIndex,
    toIndex: stringIndex,
    techniqueIds: fc.subarray(techniques),
    durationQuarters: fc.constantFrom(0, 0.125, 1, 16),
    secondsPerQuarter: fc.constantFrom(0.25, 1, 2),
  });
  const property = fc.property(
    input,
    ({ key, fromIndex, toIndex, secondsPerQuarter, ...fields }) => {
      const midiNotes = getStringMidiNotes(key);
      const note = buildNote({
        ...fields,
        midi: midiNotes[fromIndex],
        targetMidi: midiNotes[toIndex],
      });
      return expandNoteToPlucks(note, { key, secondsPerQuarter }).every(
        ({ stringIndex: index, midi, offsetSec, pitchCurve }) =>
          index in midiNotes &&
          Number.isFinite(midi + offsetSec) &&
          pitchCurve.length <= MAX_PITCH_CURVE_POINTS &&
          pitchCurve.slice(1).every((point, step) => point.offsetSec > pitchCurve[step].offsetSec),
      );
    },
  );

  expect(fc.check(property, { seed: 5, numRuns: 500 }).counterexample).toBeNull();
});
