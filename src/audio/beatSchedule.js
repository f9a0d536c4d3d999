/** The delay before a start or a change takes effect. It exceeds one audio callback. */
export const SCHEDULING_LEAD_SEC = 0.06;

/** How far ahead clicks are scheduled when they are not steady. It exceeds a 2 s stall. */
export const CLICK_LOOKAHEAD_SEC = 3;

/** Finished segments stay this long, for a beat indicator that is delayed to match a speaker. */
export const HISTORY_SEC = 1;

/**
 * A beat schedule is an array of segments in time order. It is plain data, so the UI thread can
 * evaluate it on every frame. A segment lasts until the next one starts.
 *
 * @typedef {object} BeatSegment
 * @property {number} startTime Audio-clock time in seconds.
 * @property {number} startBeat Beats from the bar line at `startTime`; may be fractional.
 * @property {number} beatsPerSecond
 * @property {number} beatCount Beats in a full bar.
 * @property {number} bpm
 * @property {number} [endTime] Absent when the segment loops.
 */

/** Returns the index of the segment that contains `time`, or -1 before the first one. */
export function findSegmentIndex(segments, time) {
  "worklet";
  let index = segments.length - 1;
  while (index >= 0 && segments[index].startTime > time) index -= 1;
  return index;
}

/** Returns the fractional beat at `time`, counted from the bar line before the segment's start. */
export function getBeatAt(segment, time) {
  "worklet";
  return segment.startBeat + (time - segment.startTime) * segment.beatsPerSecond;
}

export function getTimeAtBeat(segment, beat) {
  return segment.startTime + (beat - segment.startBeat) / segment.beatsPerSecond;
}

/** Returns the segment at `time` with `beatIndex` and `beatFraction`, or null outside the schedule. */
export function getBeatPositionAt(segments, time) {
  "worklet";
  const index = findSegmentIndex(segments, time);
  if (index < 0) return null;
  const segment = segments[index];
  if (time >= (segment.endTime ?? Infinity) && index === segments.length - 1) return null;
  const beat = getBeatAt(segment, time);
  return {
    ...segment,
    beatIndex: Math.floor(beat) % segment.beatCount,
    beatFraction: beat - Math.floor(beat),
  };
}
