// `measuredHz` is the fundamental of the partial series. `cleanDurationSec` ends before handling
// noise or the next pluck. `notchesHz` are other strings that ring underneath. `trimCents`
// offsets a recording that both the pitch detector and autocorrelation read away from `measuredHz`.
export const RECORDINGS = {
  D2: { measuredHz: 72.71, trimCents: -3, cleanDurationSec: 2.7, notchesHz: [173, 259] },
  F2: { measuredHz: 86.65, cleanDurationSec: 2.6 },
  G2: { measuredHz: 97.88, cleanDurationSec: 2.6 },
  A2: { measuredHz: 110.08, cleanDurationSec: 1.8 },
  C3: { measuredHz: 130.21, trimCents: -3, cleanDurationSec: 1.6 },
  D3: { measuredHz: 146.09, cleanDurationSec: 2.2, notchesHz: [174, 196, 390] },
  F3: { measuredHz: 174.02, cleanDurationSec: 2.4 },
  G3: { measuredHz: 196.14, trimCents: 2, cleanDurationSec: 2.2 },
  A3: { measuredHz: 219.56, cleanDurationSec: 3 },
  C4: { measuredHz: 260.95, cleanDurationSec: 2.1 },
  D4: { measuredHz: 293.74, trimCents: 3, cleanDurationSec: 2 },
  F4: { measuredHz: 348.9, cleanDurationSec: 2 },
  G4: { measuredHz: 391.94, cleanDurationSec: 1.3 },
  C5: { measuredHz: 523.53, trimCents: 2, cleanDurationSec: 1.4 },
  D5: { measuredHz: 587.16, cleanDurationSec: 1.4 },
};

// The three samples above D5 have no recording of their own.
export const SAMPLES = [
  { midi: 38, recordingName: "D2" },
  { midi: 43, recordingName: "G2" },
  { midi: 45, recordingName: "A2" },
  { midi: 48, recordingName: "C3" },
  { midi: 50, recordingName: "D3" },
  { midi: 53, recordingName: "F3" },
  { midi: 55, recordingName: "G3" },
  { midi: 57, recordingName: "A3" },
  { midi: 60, recordingName: "C4" },
  { midi: 62, recordingName: "D4" },
  { midi: 65, recordingName: "F4" },
  { midi: 67, recordingName: "G4" },
  { midi: 72, recordingName: "C5" },
  { midi: 74, recordingName: "D5" },
  { midi: 79, recordingName: "C5" },
  { midi: 83, recordingName: "D5" },
  { midi: 86, recordingName: "D5" },
];

// The app does not play the F2 recording: it has a knock, and its partials disagree about the pitch
// by 40 cents. The tuner's benchmark reads it, because users' strings have such faults too.
export const UNSHIPPED_SAMPLES = [{ midi: 41, recordingName: "F2" }];

// `t60Sec` is the median time in which recorded plucks of the register decay by 60 dB.
export const REGISTERS = [
  { maxMidi: 48, t60Sec: 5.7, durationSec: 4 },
  { maxMidi: 60, t60Sec: 5, durationSec: 3.5 },
  { maxMidi: 72, t60Sec: 3.4, durationSec: 2.6 },
  { maxMidi: 86, t60Sec: 2.8, durationSec: 2.2 },
];
