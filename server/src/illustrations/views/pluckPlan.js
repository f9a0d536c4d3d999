// Turns a picture's `fingers` into string offsets, for the side and top views.
// An offset counts strings from the thumb's relaxed position, away from the player.

export const FINGER_NAMES = ["thumb", "index", "middle", "ring", "little"];
const RELAXED_OFFSETS = { thumb: 0, index: 3, middle: 5, ring: 6 };
const DIRECTION_SIGNS = { out: 1, in: -1 };
// In strings: how far short of its string a pick waits, and how far past it a stroke ends.
const APPROACH_GAP = 0.14;
const FOLLOW_THROUGH = 0.86;
const CLEARANCE_FLEXION = 11;

/**
 * Returns { getOffset, strokes }. The first finger listed sets the hand's position. A stroke's
 * `offset` is its string and `endOffset` is where the pick is drawn.
 */
export function createPluckPlan({ fingers = {}, phase = "before" }) {
  const entries = Object.entries(fingers);
  const [anchorName, anchor] = entries[0] ?? ["thumb", { string: 8 }];
  const getOffset = (stringNumber) => stringNumber - anchor.string + RELAXED_OFFSETS[anchorName];
  const strokes = entries.map(([name, finger]) => {
    const sign = DIRECTION_SIGNS[finger.move] ?? 0;
    const isFinished = phase === "after" && sign !== 0;
    const offset = getOffset(finger.string);
    return {
      ...finger,
      name,
      sign,
      isFinished,
      isActive: finger.move !== "rest",
      offset,
      endOffset: offset + sign * (isFinished ? FOLLOW_THROUGH : -APPROACH_GAP),
    };
  });
  return { getOffset, strokes };
}

/** Returns the flexion that moves a relaxed finger out of the path of a finished stroke. */
function getClearanceFlexion(name, strokes) {
  if (name === "thumb") return 0;
  const blockedStroke = strokes.find(
    (stroke) =>
      stroke.isFinished &&
      stroke.name !== "thumb" &&
      Math.sign(FINGER_NAMES.indexOf(name) - FINGER_NAMES.indexOf(stroke.name)) === stroke.sign,
  );
  return blockedStroke ? -blockedStroke.sign * CLEARANCE_FLEXION : 0;
}

/**
 * Returns each finger by name. `createFinger(name, position)` gets `{ offset }` for a finger on a
 * string, and `{ flexion }` for a relaxed one.
 */
export function createFingers(strokes, createFinger) {
  return Object.fromEntries(
    FINGER_NAMES.map((name) => {
      const stroke = strokes.find((candidate) => candidate.name === name);
      const position = stroke
        ? { offset: stroke.endOffset }
        : { flexion: getClearanceFlexion(name, strokes) };
      return [name, { ...createFinger(name, position), isActive: stroke?.isActive }];
    }),
  );
}

/** Returns the name of the highlighted fingers, or null if there are none. */
export function formatActiveFingers(picture) {
  const names = createPluckPlan(picture)
    .strokes.filter(({ isActive }) => isActive)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  if (names.length > 2) return names.length === 3 ? "Three fingers" : "Four fingers";
  const text =
    names.length === 1 && names[0] !== "thumb" ? `${names[0]} finger` : names.join(" + ");
  return text[0].toUpperCase() + text.slice(1);
}
