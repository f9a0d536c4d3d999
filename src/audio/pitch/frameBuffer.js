import { createOnsetDetector, HOP_SEC } from "./onsetDetector.js";
import { FFT_SIZE } from "./spectrum.js";

const MAX_FRAME_SEC = 0.18;
// The hop that holds the onset is mostly the noise of the pick, and is left out of the frame.
const MIN_FRAME_SEC = 0.06;

/** Creates a buffer of the latest audio, split at the most recent onset. */
export function createFrameBuffer(sampleRate) {
  const hopLength = Math.round(HOP_SEC * sampleRate);
  const minFrameLength = Math.round(MIN_FRAME_SEC / HOP_SEC) * hopLength;
  const maxFrameLength = Math.min(FFT_SIZE, Math.round(MAX_FRAME_SEC * sampleRate));
  const onsetDetector = createOnsetDetector();
  const history = new Float32Array(maxFrameLength + 2 * hopLength);
  let hopFillCount = 0;
  let onset = { precedingFrame: new Float32Array(maxFrameLength) };
  let countSinceOnset = 0;

  /** Appends samples that do not cross a hop boundary. */
  function appendWithinHop(samples) {
    history.copyWithin(0, samples.length);
    history.set(samples, history.length - samples.length);
    countSinceOnset += samples.length;
    hopFillCount = (hopFillCount + samples.length) % hopLength;

    if (hopFillCount === 0 && onsetDetector.detectOnset(history.subarray(-hopLength))) {
      onset = { precedingFrame: history.slice(0, maxFrameLength) };
      countSinceOnset = 0;
    }
  }

  return {
    appendSamples(samples) {
      for (let start = 0; start < samples.length;) {
        const end = start + hopLength - hopFillCount;
        appendWithinHop(samples.subarray(start, end));
        start = end;
      }
    },

    /** Returns the latest onset, which is the same object until the next one. */
    getOnset: () => onset,

    getSecondsSinceOnset: () => countSinceOnset / sampleRate,

    /** Returns the latest samples since the onset, or null while there are too few to analyse. */
    getFrame: () =>
      countSinceOnset < minFrameLength
        ? null
        : history.subarray(-Math.min(countSinceOnset, maxFrameLength)),
  };
}
