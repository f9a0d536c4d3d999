function reverseBits(value, bitCount) {
  let reversed = 0;
  for (let bit = 0; bit < bitCount; bit += 1) reversed = (reversed << 1) | ((value >> bit) & 1);
  return reversed;
}

/**
 * Creates a radix-2 FFT for `size` real samples, `size` being a power of two. Even and odd samples
 * are packed into one complex transform of half the size, which halves the work without a JIT.
 */
export function createRealFft(size) {
  const halfSize = size / 2;
  const angles = Array.from({ length: halfSize }, (_, index) => (-2 * Math.PI * index) / size);
  const cosines = Float64Array.from(angles, Math.cos);
  const sines = Float64Array.from(angles, Math.sin);
  const reversedIndexes = Uint16Array.from(angles, (_, index) =>
    reverseBits(index, Math.log2(halfSize)),
  );
  const realParts = new Float64Array(halfSize);
  const imaginaryParts = new Float64Array(halfSize);

  function transformInPlace(real, imaginary) {
    for (let span = 1; span < halfSize; span *= 2) {
      const stride = 2 * span;
      for (let offset = 0; offset < span; offset += 1) {
        const cosine = cosines[(offset * halfSize) / span];
        const sine = sines[(offset * halfSize) / span];
        for (let top = offset, end = halfSize; top < end; top += stride) {
          const bottom = top + span;
          const bottomReal = real[bottom];
          const bottomImaginary = imaginary[bottom];
          const rotatedReal = bottomReal * cosine - bottomImaginary * sine;
          const rotatedImaginary = bottomReal * sine + bottomImaginary * cosine;
          const topReal = real[top];
          const topImaginary = imaginary[top];
          real[top] = topReal + rotatedReal;
          imaginary[top] = topImaginary + rotatedImaginary;
          real[bottom] = topReal - rotatedReal;
          imaginary[bottom] = topImaginary - rotatedImaginary;
        }
      }
    }
  }

  /** Returns the squared magnitudes of the first `binCount` bins, leaving bin 0 at zero. */
  function computePowers(samples, binCount) {
    for (let index = 0; index < halfSize; index += 1) {
      const sourceIndex = 2 * reversedIndexes[index];
      realParts[index] = samples[sourceIndex];
      imaginaryParts[index] = samples[sourceIndex + 1];
    }
    transformInPlace(realParts, imaginaryParts);

    const powers = new Float64Array(binCount);
    for (let bin = 1; bin < binCount; bin += 1) {
      const real = realParts[bin];
      const imaginary = imaginaryParts[bin];
      const mirrorReal = realParts[halfSize - bin];
      const mirrorImaginary = imaginaryParts[halfSize - bin];
      const oddReal = imaginary + mirrorImaginary;
      const oddImaginary = mirrorReal - real;
      const cosine = cosines[bin];
      const sine = sines[bin];
      const binReal = real + mirrorReal + oddReal * cosine - oddImaginary * sine;
      const binImaginary = imaginary - mirrorImaginary + oddReal * sine + oddImaginary * cosine;
      powers[bin] = (binReal * binReal + binImaginary * binImaginary) / 4;
    }
    return powers;
  }

  return { computePowers };
}
