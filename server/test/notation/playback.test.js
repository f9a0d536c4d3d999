import assert from "node:assert/strict";
import { test } from "node:test";
import { getStringMidiNotes } from "../../src/notation/tunings.js";
import { listNotes, parseMusic } from "./fixtures.js";

function listFields(music, fieldNames) {
  return listNotes(music).map((note) => fieldNames.map((name) => note[name]));
}

test("tunes the lowest octave and the top string of each key", () => {
  const summaries = ["D", "G", "C", "F", "A"].map((key) => {
    const strings = getStringMidiNotes(key);
    return [...strings.slice(0, 5), strings[20]];
  });

  assert.deepEqual(summaries, [
    [38, 40, 42, 45, 47, 86],
    [38, 40, 43, 45, 47, 86],
    [38, 40, 43, 45, 48, 86],
    [38, 41, 43, 45, 48, 86],
    [37, 40, 42, 45, 47, 85],
  ]);
});

const BAR_ORDERS = [
  ["a repeat from the start", "D8|E8:|F8|]", [0, 1, 0, 1, 2]],
  ["consecutive repeats", "D8::E8:|F8:|", [0, 0, 1, 1, 2, 2]],
  ["two endings", "D8|:E8|1 F8|F8:|2 A8|B8|]", [0, 1, 2, 3, 1, 4, 5]],
  ["an ending for two passes", "|:D8|1,2 E8:|3 F8|]", [0, 1, 0, 1, 0, 2]],
  ["a first ending alone", "|:D8|1 E8:|F8|]", [0, 1, 0, 2]],
  ["an ending on a new line", "|:D8|\n[1 E8:|\n[2 F8||\n|:A8:|", [0, 1, 0, 2, 3, 3]],
];

for (const [description, music, expectedOrder] of BAR_ORDERS) {
  test(`expands ${description}`, () => {
    assert.deepEqual(parseMusic(music).score.barOrder, expectedOrder);
  });
}

test("merges a tie only on the pass where the next note has its pitch", () => {
  assert.deepEqual(listFields("|:D8-|1 D8:|2 E8|]", ["midi", "durationQuarters"]), [
    [62, 8],
    [62, 4],
    [64, 4],
  ]);
});

test("divides a beat evenly among a triplet", () => {
  assert.deepEqual(listFields("(3DEF A6|]", ["startQuarters"]).flat(), [0, 1 / 3, 2 / 3, 1]);
});

test("presses degrees 4 and 7 on the string below", () => {
  assert.deepEqual(listFields("G4 c4|]", ["midi", "stringMidi", "techniqueIds"]), [
    [67, 66, ["an-yin"]],
    [73, 71, ["an-yin"]],
  ]);
});

test("slides to the next string's pitch", () => {
  const music = `"^shang-hua-yin"F4 "^xia-hua-yin"A2 "^hui-hua-yin"d'2|]`;

  assert.deepEqual(listFields(music, ["targetMidi"]).flat(), [69, 71, 88]);
});

test("sounds a harmonic an octave above its string", () => {
  assert.deepEqual(listFields('"^fan-yin"D8|]', ["midi", "stringMidi"]), [[74, 62]]);
});

test("leads a hua-zhi into the next note, as a grace or in the time of a rest", () => {
  const fieldNames = ["startQuarters", "durationQuarters", "midi", "targetMidi"];

  assert.deepEqual(listFields('"^hua-zhi"D4 "^hua-zhi"z2 A2|]', fieldNames), [
    [0, 0, 74, 62],
    [0, 2, 62, null],
    [2, 1, 81, 69],
    [3, 1, 69, null],
  ]);
});

test("orders grace notes before their main note", () => {
  assert.deepEqual(listFields("{AB}d8|]", ["midi", "graceOffset"]), [
    [69, 2],
    [71, 1],
    [74, 0],
  ]);
});

test("interleaves the hands by start time", () => {
  assert.deepEqual(listFields("V:1\nd4 e4|]\nV:2\nz2 D,6|]", ["hand"]).flat(), [
    "right",
    "left",
    "right",
  ]);
});

test("presses a marked an-yin from the string below an open pitch", () => {
  assert.deepEqual(listFields('"^an-yin"A8|]', ["midi", "stringMidi"]), [[69, 66]]);
});
