import { DEFAULT_KEY, getStringMidiNotes, STRING_COUNT } from "../audio/tunings.js";

// Positions of the first and last bridge as fractions of the width. A narrow board keeps its whole
// right half for plucking.
const FIRST_BRIDGE_RATIO = 0.14;
const LAST_BRIDGE_RATIO = { narrow: 0.48, wide: 0.64 };
// In string spacings. On a narrow board, bridges longer than one spacing would overlap.
const BRIDGE_LENGTH_RATIO = { narrow: 0.88, wide: 1.4 };
const MAX_BRIDGE_LENGTH = 40;
const MIN_WIDE_BOARD_WIDTH = 480;
// Bridges stand closer together toward the high strings.
const BRIDGE_CURVATURE = 0.22;
// How far a bridge moves for a semitone, as a fraction of the distance to the next bridge.
const BRIDGE_SHIFT_PER_SEMITONE = 0.4;

/** Lays out the strings as the player sees them: the lowest (index 0) is farthest, at the top. */
export function createBoardLayout({ width, height, key, bottomInset = 0 }) {
  const stringSpacing = (height - bottomInset) / (STRING_COUNT + 1);
  const isWide = width >= MIN_WIDE_BOARD_WIDTH;
  const lastBridgeRatio = LAST_BRIDGE_RATIO[isWide ? "wide" : "narrow"];
  const defaultNotes = getStringMidiNotes(DEFAULT_KEY);
  const bridgeXs = getStringMidiNotes(key).map((midi, index) => {
    const shift = BRIDGE_SHIFT_PER_SEMITONE * (midi - defaultNotes[index]);
    const progress = (index + shift) / (STRING_COUNT - 1);
    const curvedProgress = progress * (1 + BRIDGE_CURVATURE * (1 - progress));
    return width * (FIRST_BRIDGE_RATIO + (lastBridgeRatio - FIRST_BRIDGE_RATIO) * curvedProgress);
  });

  return {
    width,
    height,
    stringSpacing,
    bridgeLength: Math.min(
      MAX_BRIDGE_LENGTH,
      stringSpacing * BRIDGE_LENGTH_RATIO[isWide ? "wide" : "narrow"],
    ),
    getBridgeX: (stringIndex) => bridgeXs[stringIndex],
    getStringY: (stringIndex) => (stringIndex + 1) * stringSpacing,
    /** The inverse of getStringY: a fractional index, which is out of range beyond the strings. */
    getStringPosition: (y) => y / stringSpacing - 1,
  };
}
