function reverseBase4Digits(value, length) {
  let reversed = 0;
  for (let divisor = 1; divisor < length; divisor *= 4) {
    reversed = 4 * reversed + (Math.floor(value / divisor) % 4);
  }
  return reversed;
}

/** A radix-4 decimation-in-time FFT, in place, of input in digit-reversed order. */
function transformComplex(real, imaginary, cosines, sines) {
  const { length } = real;
  for (let span = 1; span < length; span *= 4) {
    const stride = 4 * span;
    for (let offset = 0; offset < span; offset += 1) {
      const angleIndex = (offset * cosines.length) / stride;
      const cosine1 = cosines[angleIndex];
      const sine1 = sines[angleIndex];
      const cosine2 = cosines[2 * angleIndex];
      const sine2 = sines[2 * angleIndex];
      const cosine3 = cosines[3 * angleIndex];
      const sine3 = sines[3 * angleIndex];

      for (let index0 = offset; index0 < length; index0 += stride) {
        const index1 = index0 + span;
        const index2 = index1 + span;
        const index3 = index2 + span;
        const real0 = real[index0];
        const real1 = real[index1];
        const real2 = real[index2];
        const real3 = real[index3];
        const imaginary0 = imaginary[index0];
        const imaginary1 = imaginary[index1];
        const imaginary2 = imaginary[index2];
        const imaginary3 = imaginary[index3];

        const rotatedReal1 = real1 * cosine1 - imaginary1 * sine1;
        const rotatedReal2 = real2 * cosine2 - imaginary2 * sine2;
        const rotatedReal3 = real3 * cosine3 - imaginary3 * sine3;
        const rotatedImaginary1 = real1 * sine1 + imaginary1 * cosine1;
        const rotatedImaginary2 = real2 * sine2 + imaginary2 * cosine2;
        const rotatedImaginary3 = real3 * sine3 + imaginary3 * cosine3;

        const evenSumReal = real0 + rotatedReal2;
        const evenSumImaginary = imaginary0 + rotatedImaginary2;
        const oddSumReal = rotatedReal1 + rotatedReal3;
        const oddSumImaginary = rotatedImaginary1 + rotatedImaginary3;
        real[index0] = evenSumReal + oddSumReal;
        imaginary[index0] = evenSumImaginary + oddSumImaginary;
        real[index2] = evenSumReal - oddSumReal;
        imaginary[index2] = evenSumImaginary - oddSumImaginary;

        const evenDifferenceReal = real0 - rotatedReal2;
        const evenDifferenceImaginary = imaginary0 - rotatedImaginary2;
        const oddDifferenceReal = rotatedReal1 - rotatedReal3;
        const oddDifferenceImaginary = rotatedImaginary1 - rotatedImaginary3;
        real[index1] = evenDifferenceReal + oddDifferenceImaginary;
        imaginary[index1] = evenDifferenceImaginary - oddDifferenceReal;
        real[index3] = evenDifferenceReal - oddDifferenceImaginary;
        imaginary[index3] = evenDifferenceImaginary + oddDifferenceReal;
      }
    }
  }
}

/**
 * Creates an FFT for `size` real samples, `size` being twice a power of four. Even and odd samples
 * are packed into one complex transform of half the size, which halves the work without a JIT.
 */
export function createRealFft(size) {
  const halfSize = size / 2;
  const angles = Float64Array.from({ length: size }, (_, index) => (-2 * Math.PI * index) / size);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const reversedIndexes = Uint16Array.from({ length: halfSize }, (_, index) =>
    reverseBase4Digits(index, halfSize),
  );
  const realParts = new Float64Array(halfSize);
  const imaginaryParts = new Float64Array(halfSize);

  /** Returns the squared magnitudes of the first `size / 2` bins, leaving bin 0 at zero. */
  function computePowers(samples) {
    for (let index = 0; index < halfSize; index += 1) {
      const sourceIndex = 2 * reversedIndexes[index];
      realParts[index] = samples[sourceIndex];
      imaginaryParts[index] = samples[sourceIndex + 1];
    }
    transformComplex(realParts, imaginaryParts, cosines, sines);

    // A bin and its mirror image are the sum and the difference of the same two terms.
    const powers = new Float64Array(halfSize);
    for (let bin = 1; bin <= halfSize / 2; bin += 1) {
      const mirrorBin = halfSize - bin;
      const real = realParts[bin];
      const imaginary = imaginaryParts[bin];
      const mirrorReal = realParts[mirrorBin];
      const mirrorImaginary = imaginaryParts[mirrorBin];
      const evenReal = real + mirrorReal;
      const evenImaginary = imaginary - mirrorImaginary;
      const oddReal = imaginary + mirrorImaginary;
      const oddImaginary = mirrorReal - real;
      const cosine = cosines[bin];
      const sine = sines[bin];
      const rotatedReal = oddReal * cosine - oddImaginary * sine;
      const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
      const sumReal = evenReal + rotatedReal;
      const sumImaginary = evenImaginary + rotatedImaginary;
      const differenceReal = evenReal - rotatedReal;
      const differenceImaginary = evenImaginary - rotatedImaginary;
      powers[bin] = (sumReal * sumReal + sumImaginary * sumImaginary) / 4;
      powers[mirrorBin] =
        (differenceReal * differenceReal + differenceImaginary * differenceImaginary) / 4;
    }
    return powers;
  }

  return { computePowers };
}
