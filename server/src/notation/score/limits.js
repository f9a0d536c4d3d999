import { createFileError } from "../notationError.js";
import { HAND_NAMES } from "./model.js";

export const MAX_BAR_COUNT = 600;
export const MAX_EVENTS_PER_BAR = 64;
export const MAX_CHORD_SIZE = 4;
export const MAX_GRACE_COUNT = 8;
export const MAX_SLUR_DEPTH = 3;
export const MAX_DIRECTION_LENGTH = 120;
export const MAX_DIRECTIONS_PER_BAR = 16;

export function assertHandCount(handCount) {
  if (handCount > HAND_NAMES.length) {
    throw createFileError(
      `the score has ${handCount} voices or staves; the limit is 2, so export the guzheng part alone`,
    );
  }
}

/** `barCounts` holds the number of bars of each hand. */
export function assertBarCounts(barCounts) {
  assertHandCount(barCounts.length);
  const [rightCount, leftCount = rightCount] = barCounts;
  if (Math.max(rightCount, leftCount) > MAX_BAR_COUNT) {
    throw createFileError(`the score has more than ${MAX_BAR_COUNT} bars`);
  }
  if (rightCount !== leftCount) {
    throw createFileError(`the right hand has ${rightCount} bars and the left hand ${leftCount}`);
  }
}
