import { createRealFft } from "./fft.js";

export const FFT_SIZE = 2048;
// Bins above this fraction of the sample rate hold the decimator's aliases.
const MAX_FREQUENCY_RATIO = 0.42;

/** Returns a Hann window scaled so that a sinusoid of amplitude 1 peaks at a power of 1. */
function createHannWindow(length) {
  const weights = new Float64Array(length);
  for (let index = 0; index < length; index += 1) {
    weights[index] = (2 - 2 * Math.cos((2 * Math.PI * (index + 0.5)) / length)) / length;
  }
  return weights;
}

/** Creates an analyser for frames of at most FFT_SIZE samples. */
export function createSpectrumAnalyser(sampleRate) {
  const fft = createRealFft(FFT_SIZE);
  const paddedFrame = new Float64Array(FFT_SIZE);
  let hannWindow = createHannWindow(0);

  /** Returns `powers` in bins `binHz` apart. `resolutionHz` is the inverse of the frame's duration. */
  function computeSpectrum(frame) {
    const { length } = frame;
    if (hannWindow.length !== length) hannWindow = createHannWindow(length);
    for (let index = 0; index < length; index += 1) {
      paddedFrame[index] = frame[index] * hannWindow[index];
    }
    paddedFrame.fill(0, length);
    return {
      powers: fft
        .computePowers(paddedFrame)
        .subarray(0, Math.floor(MAX_FREQUENCY_RATIO * FFT_SIZE)),
      binHz: sampleRate / FFT_SIZE,
      resolutionHz: sampleRate / length,
    };
  }

  return { computeSpectrum };
}
