import fc from "fast-check";

import { createRealFft } from "./fft.js";

const SIZE = 128;

function computeDftPower(samples, bin) {
  const sumProducts = (getBasis) =>
    samples.reduce((sum, value, n) => sum + value * getBasis((2 * Math.PI * bin * n) / SIZE), 0);
  return sumProducts(Math.cos) ** 2 + sumProducts(Math.sin) ** 2;
}

test("matches the direct Fourier transform", () => {
  const signals = fc.array(fc.integer({ min: -99, max: 99 }), { minLength: SIZE, maxLength: SIZE });
  const property = fc.property(signals, (samples) => {
    const powers = createRealFft(SIZE).computePowers(samples);
    for (let bin = 1; bin < SIZE / 2; bin += 1) {
      expect(powers[bin]).toBeCloseTo(computeDftPower(samples, bin), 4);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 10 });
});
