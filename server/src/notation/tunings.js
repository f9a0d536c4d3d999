const STRING_COUNT = 21;
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];
export const MAX_PRESS_SEMITONES = 3;

/** `tonicMidi` is the default undotted 1; `fifths` counts the key signature's sharps. */
export const TUNINGS = {
  D: { lowestMidi: 38, tonicMidi: 62, fifths: 2 },
  C: { lowestMidi: 38, tonicMidi: 60, fifths: 0 },
  G: { lowestMidi: 38, tonicMidi: 55, fifths: 1 },
  F: { lowestMidi: 38, tonicMidi: 65, fifths: -1 },
  A: { lowestMidi: 37, tonicMidi: 57, fifths: 3 },
};

export const KEYS = Object.keys(TUNINGS);

/** Returns the lowest pitch above `midi` in the pentatonic scale of `key`. */
export function getNextScaleMidi(key, midi) {
  const semitone = (((midi - TUNINGS[key].tonicMidi) % 12) + 12) % 12;
  return midi - semitone + (PENTATONIC_SEMITONES.find((step) => step > semitone) ?? 12);
}

/** Returns the MIDI notes of the 21 open strings in `key`, lowest first. */
export function getStringMidiNotes(key) {
  if (!KEYS.includes(key)) {
    throw new RangeError(`key must be one of ${KEYS.join(", ")}, received ${key}`);
  }
  const midiNotes = [TUNINGS[key].lowestMidi];
  while (midiNotes.length < STRING_COUNT) midiNotes.push(getNextScaleMidi(key, midiNotes.at(-1)));
  return midiNotes;
}

/** Returns the open string that sounds `midi`, open or pressed, or null when there is none. */
export function findStringMidi(key, midi) {
  const stringMidi = getStringMidiNotes(key).findLast((openMidi) => openMidi <= midi);
  return stringMidi !== undefined && midi - stringMidi <= MAX_PRESS_SEMITONES ? stringMidi : null;
}
