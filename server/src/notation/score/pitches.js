const STEP_SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const PITCH_CLASS_NAMES = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B"];
const MAJOR_KEY_NAMES = "Cb Gb Db Ab Eb Bb F C G D A E B F# C#".split(" ");

/** Returns the MIDI note of a letter, an octave (4 holds middle C) and semitones of alteration. */
export function getMidi({ step, octave, alter = 0 }) {
  return (octave + 1) * 12 + STEP_SEMITONES[step] + alter;
}

export function getPitchClass(semitones) {
  return ((semitones % 12) + 12) % 12;
}

/** Returns scientific pitch notation, such as "F#4". */
export function formatPitch(midi) {
  return `${PITCH_CLASS_NAMES[getPitchClass(midi)]}${Math.floor(midi / 12) - 1}`;
}

/** Returns the major key whose signature has `fifths` sharps (negative for flats). */
export function getMajorKeyName(fifths) {
  return MAJOR_KEY_NAMES[fifths + 7] ?? `with ${fifths} fifths`;
}
