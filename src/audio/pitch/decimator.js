const TARGET_SAMPLE_RATE = 8000;
const TAPS_PER_OUTPUT = 4;
// The cutoff as a fraction of the output sample rate.
const CUTOFF_RATIO = 0.44;
const DC_BLOCKER_CUTOFF_HZ = 25;

/** Returns the first half of a symmetric Hamming-windowed sinc filter with unit gain at 0 Hz. */
function designHalfKernel(tapCount, factor) {
  const halfKernel = Float64Array.from({ length: tapCount / 2 }, (_, index) => {
    const offset = index - (tapCount - 1) / 2;
    const hamming = 0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount);
    return (hamming * Math.sin((2 * Math.PI * CUTOFF_RATIO * offset) / factor)) / offset;
  });
  const gain = 2 * halfKernel.reduce((sum, value) => sum + value);
  return halfKernel.map((value) => value / gain);
}

function convolveSymmetric(input, startIndex, halfKernel) {
  const { length } = halfKernel;
  const lastIndex = startIndex + 2 * length - 1;
  let sum = 0;
  for (let tap = 0; tap < length; tap += 1) {
    sum += halfKernel[tap] * (input[startIndex + tap] + input[lastIndex - tap]);
  }
  return sum;
}

/** Creates a streaming decimator to about 8 kHz, which also removes any DC offset. */
export function createDecimator(inputSampleRate) {
  const factor = Math.round(inputSampleRate / TARGET_SAMPLE_RATE);
  const outputSampleRate = inputSampleRate / factor;
  const tapCount = TAPS_PER_OUTPUT * factor;
  const halfKernel = designHalfKernel(tapCount, factor);
  const dcCoefficient = (2 * Math.PI * DC_BLOCKER_CUTOFF_HZ) / outputSampleRate;
  let remainder = new Float32Array(tapCount - 1);
  let dcOffset = 0;

  function decimateBlock(samples) {
    const input = new Float32Array(remainder.length + samples.length);
    input.set(remainder);
    input.set(samples, remainder.length);
    const output = new Float32Array(Math.floor((input.length - tapCount) / factor) + 1);

    for (let outputIndex = 0; outputIndex < output.length; outputIndex += 1) {
      const sum = convolveSymmetric(input, outputIndex * factor, halfKernel);
      // A NaN would otherwise stay in dcOffset for the rest of the stream.
      const filtered = (sum || 0) - dcOffset;
      output[outputIndex] = filtered;
      dcOffset += dcCoefficient * filtered;
    }
    remainder = input.slice(output.length * factor);
    return output;
  }

  return { outputSampleRate, decimateBlock };
}
