export const STRING_COUNT = 21;
export const DEFAULT_KEY = "D";
export const DEFAULT_A4_HZ = 440;

const A4_MIDI = 69;
const NOTE_NAMES = ["C", "C♯", "D", "D♯", "E", "F", "F♯", "G", "G♯", "A", "A♯", "B"];
const STRINGS_PER_OCTAVE = 5;
const DEGREES_BY_SEMITONE = { 0: 1, 2: 2, 4: 3, 7: 5, 9: 6 };

// `lowestOctave` holds the MIDI notes of strings 21 to 17. `tonicMidi` is the undotted 1.
const TUNINGS = {
  D: { tonicMidi: 62, lowestOctave: [38, 40, 42, 45, 47] },
  G: { tonicMidi: 55, lowestOctave: [38, 40, 43, 45, 47] },
  C: { tonicMidi: 60, lowestOctave: [38, 40, 43, 45, 48] },
  F: { tonicMidi: 65, lowestOctave: [38, 41, 43, 45, 48] },
  A: { tonicMidi: 57, lowestOctave: [37, 40, 42, 45, 47] },
};

export const KEYS = Object.keys(TUNINGS);

function getTuning(key) {
  if (!KEYS.includes(key)) {
    throw new RangeError(`key must be one of ${KEYS.join(", ")}, received ${key}`);
  }
  return TUNINGS[key];
}

/** Returns the MIDI notes of the 21 open strings in `key`, lowest first. */
export function getStringMidiNotes(key) {
  const { lowestOctave } = getTuning(key);
  return Array.from(
    { length: STRING_COUNT },
    (_, index) =>
      lowestOctave[index % STRINGS_PER_OCTAVE] + 12 * Math.floor(index / STRINGS_PER_OCTAVE),
  );
}

/** Returns the frequencies in Hz of the 21 open strings in `key`, lowest first. */
export function getStringFrequencies(key, a4Hz = DEFAULT_A4_HZ) {
  return getStringMidiNotes(key).map((midi) => convertMidiToHz(midi, a4Hz));
}

export function convertMidiToHz(midi, a4Hz = DEFAULT_A4_HZ) {
  return a4Hz * 2 ** ((midi - A4_MIDI) / 12);
}

/** Returns the interval from `targetHz` up to `frequencyHz`, in cents. */
export function getCents(frequencyHz, targetHz) {
  return 1200 * Math.log2(frequencyHz / targetHz);
}

/** Returns the scientific pitch name of an integer MIDI note, such as "F♯4". */
export function getNoteName(midi) {
  return `${NOTE_NAMES[midi % 12]}${Math.floor(midi / 12) - 1}`;
}

/** Converts an index (0 is the lowest string) to the players' numbering (1 is the highest). */
export function getStringNumber(stringIndex) {
  return STRING_COUNT - stringIndex;
}

/** Returns true for strings 3, 8, 13 and 18, which are green in every key. */
export function isGreenString(stringIndex) {
  return stringIndex % STRINGS_PER_OCTAVE === 3;
}

/** Returns each string's numbered-notation `degree` and signed `octave` in `key`, lowest first. */
export function getStringDegrees(key) {
  const { tonicMidi } = getTuning(key);
  return getStringMidiNotes(key).map((midi) => {
    const octave = Math.floor((midi - tonicMidi) / 12);
    return { degree: DEGREES_BY_SEMITONE[midi - tonicMidi - 12 * octave], octave };
  });
}

/** Returns the ascending string numbers that go up and down a semitone between two keys. */
export function getBridgeMoves(fromKey, toKey) {
  const fromNotes = getStringMidiNotes(fromKey);
  const toNotes = getStringMidiNotes(toKey);
  const moves = { raisedNumbers: [], loweredNumbers: [] };
  for (let index = STRING_COUNT - 1; index >= 0; index -= 1) {
    if (toNotes[index] > fromNotes[index]) moves.raisedNumbers.push(getStringNumber(index));
    if (toNotes[index] < fromNotes[index]) moves.loweredNumbers.push(getStringNumber(index));
  }
  return moves;
}
