import { MAX_BPM, MIN_BPM } from "@/audio/tempo";

// Lengths are fractions of the dial's size. Angles are degrees clockwise from the top.
export const TRACK_RADIUS = 0.37;
const GRIP_INNER_RADIUS = 0.24;
const GRIP_OUTER_RADIUS = 0.54;
const SWEEP_DEGREES = 270;
const BPM_PER_DEGREE = (MAX_BPM - MIN_BPM) / SWEEP_DEGREES;

/** Returns the point at `radius` in the direction of `bpm`, on a dial of `size`. */
export function getDialPoint(bpm, radius, size) {
  const radians = (((bpm - MIN_BPM) / BPM_PER_DEGREE - SWEEP_DEGREES / 2) * Math.PI) / 180;
  return {
    x: size * (0.5 + radius * Math.sin(radians)),
    y: size * (0.5 - radius * Math.cos(radians)),
  };
}

export function buildTrackPath(toBpm, size) {
  const from = getDialPoint(MIN_BPM, TRACK_RADIUS, size);
  const to = getDialPoint(toBpm, TRACK_RADIUS, size);
  const largeArcFlag = (toBpm - MIN_BPM) / BPM_PER_DEGREE > 180 ? 1 : 0;
  const radius = TRACK_RADIUS * size;
  return `M${from.x} ${from.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${to.x} ${to.y}`;
}

/** Returns a tick for every 5 BPM up to `toBpm`, and a longer one for every 30. */
export function buildTicksPath(toBpm, size) {
  let path = "";
  for (let bpm = MIN_BPM; bpm <= toBpm; bpm += 5) {
    const from = getDialPoint(bpm, bpm % 30 === 0 ? 0.445 : 0.462, size);
    const to = getDialPoint(bpm, 0.49, size);
    path += `M${from.x} ${from.y}L${to.x} ${to.y}`;
  }
  return path;
}

/** A touch elsewhere, such as on the number, scrolls the screen instead of turning the dial. */
export function isOnDialRing({ x, y }, size) {
  "worklet";
  const radius = Math.hypot(x / size - 0.5, y / size - 0.5);
  return radius >= GRIP_INNER_RADIUS && radius <= GRIP_OUTER_RADIUS;
}

function getTouchAngle({ x, y }, size) {
  "worklet";
  return (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI;
}

export function startDialTurn(bpm, touch, size) {
  "worklet";
  return { bpm, unclampedBpm: bpm, angle: getTouchAngle(touch, size) };
}

/** Adds the rotation since the last touch, so passing the bottom of the dial never wraps. */
export function continueDialTurn(turn, touch, size) {
  "worklet";
  const angle = getTouchAngle(touch, size);
  const rotation = ((angle - turn.angle + 540) % 360) - 180;
  const unclampedBpm = turn.unclampedBpm + rotation * BPM_PER_DEGREE;
  const bpm = Math.round(Math.min(MAX_BPM, Math.max(MIN_BPM, unclampedBpm)));
  return { bpm, unclampedBpm, angle };
}
