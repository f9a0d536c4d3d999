// Turns a picture's `fingers` into string offsets, for the side and top views.
// An offset counts strings from the thumb's relaxed position, away from the player.

export const FINGER_NAMES = ["thumb", "index", "middle", "ring", "little"];
const RELAXED_OFFSETS = { thumb: 0, index: 3, middle: 5, ring: 6 };
const DIRECTION_SIGNS = { out: 1, in: -1 };

/**
 * Returns { getOffset, strokes }. The first finger listed sets the hand's position, moved by
 * `handShift` strings. A stroke's `offset` is its string and `endOffset` is where the pick is drawn.
 */
export function createPluckPlan({ fingers = {}, phase = "before", handShift = 0 }) {
  const entries = Object.entries(fingers);
  const [anchorName, anchor] = entries[0] ?? ["thumb", { string: 8 }];
  const getOffset = (stringNumber) =>
    stringNumber - anchor.string + RELAXED_OFFSETS[anchorName] - handShift;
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
      endOffset: offset + (isFinished ? sign * 0.9 : 0),
    };
  });
  return { getOffset, strokes };
}

/** Returns each finger by name. `createFinger(name, offset)` gets no offset for a relaxed finger. */
export function createFingers(strokes, createFinger) {
  return Object.fromEntries(
    FINGER_NAMES.map((name) => {
      const stroke = strokes.find((candidate) => candidate.name === name);
      return [name, { ...createFinger(name, stroke?.endOffset), isActive: stroke?.isActive }];
    }),
  );
}
