const ANALYSIS_DURATION_SEC = 0.25;
const PARTIAL_COUNT = 12;
const SEARCH_RANGE_CENTS = 30;
const SEARCH_STEP_CENTS = 0.25;
// Each partial decays this much faster than the one below it, relative to the fundamental's rate.
const DECAY_INCREASE_PER_PARTIAL = 0.1;

/** Returns the amplitude and phase of `frequencyHz` at the start of the Hann-windowed `frame`. */
function measureSinusoid(frame, frequencyHz, sampleRate) {
  let real = 0;
  let imaginary = 0;
  frame.forEach((value, index) => {
    const windowed = value * Math.sin((Math.PI * index) / frame.length) ** 2;
    const angle = (2 * Math.PI * frequencyHz * index) / sampleRate;
    real += windowed * Math.cos(angle);
    imaginary -= windowed * Math.sin(angle);
  });
  const amplitude = (4 * Math.hypot(real, imaginary)) / frame.length;
  return { frequencyHz, amplitude, phase: Math.atan2(imaginary, real) };
}

function findPartial(frame, nominalHz, sampleRate) {
  let strongest = { amplitude: -1 };
  for (let cents = -SEARCH_RANGE_CENTS; cents <= SEARCH_RANGE_CENTS; cents += SEARCH_STEP_CENTS) {
    const sinusoid = measureSinusoid(frame, nominalHz * 2 ** (cents / 1200), sampleRate);
    if (sinusoid.amplitude > strongest.amplitude) strongest = sinusoid;
  }
  return strongest;
}

/**
 * Lengthens a pluck to `durationSec` by continuing the partials of its last frame, in phase, with
 * a crossfade over that frame.
 */
export function extendTail(samples, { sampleRate, fundamentalHz, t60Sec, durationSec }) {
  const frameLength = Math.round(ANALYSIS_DURATION_SEC * sampleRate);
  const frameStart = samples.length - frameLength;
  const frame = samples.subarray(frameStart);
  const partials = Array.from({ length: PARTIAL_COUNT }, (_, index) => ({
    ...findPartial(frame, (index + 1) * fundamentalHz, sampleRate),
    decayDbPerSec: (60 / t60Sec) * (1 + DECAY_INCREASE_PER_PARTIAL * index),
  }));

  return Float32Array.from({ length: Math.round(durationSec * sampleRate) }, (_, index) => {
    if (index < frameStart) return samples[index];
    const timeSec = (index - frameStart) / sampleRate;
    let tailValue = 0;
    for (const { frequencyHz, amplitude, phase, decayDbPerSec } of partials) {
      const gain = 10 ** ((-decayDbPerSec * (timeSec - ANALYSIS_DURATION_SEC / 2)) / 20);
      tailValue += amplitude * gain * Math.cos(2 * Math.PI * frequencyHz * timeSec + phase);
    }
    if (index >= samples.length) return tailValue;
    const tailWeight = timeSec / ANALYSIS_DURATION_SEC;
    return tailWeight * tailValue + (1 - tailWeight) * samples[index];
  });
}
