import { createFileError } from "../notationError.js";
import { KEYS, TUNINGS } from "../tunings.js";
import { getMajorKeyName, getMidi, getPitchClass } from "./pitches.js";

function parseTonic(tonic, fifths) {
  const [, step, accidental, octave] = /^([A-G])([#b]?)([2-5])$/i.exec(tonic) ?? [];
  const alter = { "#": 1, b: -1 }[accidental];
  const midi = step && getMidi({ step: step.toUpperCase(), octave: Number(octave), alter });
  if (!step || getPitchClass(midi) !== getPitchClass(fifths * 7)) {
    const keyName = getMajorKeyName(fifths);
    throw createFileError(`tonic must be ${keyName}2 to ${keyName}5, received "${tonic}"`);
  }
  return midi;
}

/**
 * Returns the tuning for a key signature of `fifths`, the undotted 1, and the transposition:
 * the smallest interval to `transposeToKey`, upward for a tritone.
 */
export function resolveKey({ fifths, tonic, transposeToKey }) {
  const key = transposeToKey ?? getMajorKeyName(fifths);
  if (!KEYS.includes(key)) {
    throw createFileError(
      transposeToKey
        ? `the key to transpose to must be one of ${KEYS.join(", ")}, received "${key}"`
        : `key ${key} is not one of ${KEYS.join(", ")}; transpose it with --transpose-to <key>`,
    );
  }
  const semitones = getPitchClass((TUNINGS[key].fifths - fifths) * 7 + 5) - 5;
  const tonicMidi = tonic ? parseTonic(tonic, fifths) + semitones : TUNINGS[key].tonicMidi;
  return { key, tonicMidi, semitones };
}
