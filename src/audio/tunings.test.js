import * as serverTunings from "../../server/src/notation/tunings.js";
import {
  getBridgeMoves,
  getNoteName,
  getStringDegrees,
  getStringFrequencies,
  getStringMidiNotes,
  KEYS,
} from "./tunings.js";

test.each([
  ["D", "D2 E2 F♯2 A2 B2 D3", "D6"],
  ["G", "D2 E2 G2 A2 B2 D3", "D6"],
  ["C", "D2 E2 G2 A2 C3 D3", "D6"],
  ["F", "D2 F2 G2 A2 C3 D3", "D6"],
  ["A", "C♯2 E2 F♯2 A2 B2 C♯3", "C♯6"],
])("the key of %s runs %s ... %s", (key, lowestNames, highestName) => {
  const names = getStringMidiNotes(key).map(getNoteName);

  expect(names).toHaveLength(21);
  expect(names.slice(0, 6).join(" ")).toBe(lowestNames);
  expect(names.at(-1)).toBe(highestName);
});

test("the app and the server agree on all five tunings", () => {
  const listTunings = (keys, getNotes) => Object.fromEntries(keys.map((k) => [k, getNotes(k)]));

  expect(listTunings(KEYS, getStringMidiNotes)).toEqual(
    listTunings(serverTunings.KEYS, serverTunings.getStringMidiNotes),
  );
});

test("string 8 is A4, at 440 Hz unless another standard is given", () => {
  expect(getStringFrequencies("D")[13]).toBe(440);
  expect(getStringFrequencies("D", 442)[8]).toBe(221);
});

test.each([
  ["D", "G", [4, 9, 14, 19], []],
  ["G", "C", [2, 7, 12, 17], []],
  ["C", "F", [5, 10, 15, 20], []],
  ["D", "A", [], [1, 6, 11, 16, 21]],
  ["G", "D", [], [4, 9, 14, 19]],
])("from %s to %s raises %j and lowers %j", (fromKey, toKey, raisedNumbers, loweredNumbers) => {
  expect(getBridgeMoves(fromKey, toKey)).toEqual({ raisedNumbers, loweredNumbers });
});

test("numbers the strings from each key's tonic", () => {
  expect(getStringDegrees("D")[10]).toEqual({ degree: 1, octave: 0 });
  expect(getStringDegrees("G")[0]).toEqual({ degree: 5, octave: -2 });
  expect(getStringDegrees("A")[20]).toEqual({ degree: 3, octave: 2 });
});

test("rejects an unknown key", () => {
  expect(() => getStringFrequencies("E")).toThrow("key must be one of D, G, C, F, A, received E");
});
