export const MIN_FREQUENCY_HZ = 62;

const MAX_PEAK_COUNT = 20;
// -40 dB relative to the strongest bin.
const MIN_RELATIVE_POWER = 1e-4;
// Distances from a peak, in units of the resolution, at which a Hann window's response is zero.
const NEAR_OFFSETS = [-3, -2, 2, 3];
// Beating and reverberation widen a partial, so the noise floor is also measured further away.
const FAR_OFFSETS = [-12, -9, -6, 6, 9, 12];
// Offsets the second chance that the far measurement gives a peak of noise.
const FAR_NOISE_MARGIN = 2;
const MIN_PROMINENCE = 8;
// The power of a Hann window's main lobe, raised to this exponent, is closest to a parabola.
const INTERPOLATION_EXPONENT = 0.115;

function findLocalMaxima({ powers, binHz }) {
  const firstBin = Math.floor(MIN_FREQUENCY_HZ / binHz);
  const minPower = MIN_RELATIVE_POWER * Math.max.apply(null, powers.subarray(firstBin));
  const bins = [];
  for (let bin = firstBin, end = powers.length - 1; bin < end; bin += 1) {
    const power = powers[bin];
    if (power > minPower && power > powers[bin - 1] && power >= powers[bin + 1]) bins.push(bin);
  }
  return bins;
}

/** Returns the mean power at `offsets` from `frequencyHz`, or Infinity if one is out of range. */
function measureNoisePower({ powers, binHz, resolutionHz }, frequencyHz, offsets) {
  let powerSum = 0;
  for (const offset of offsets) {
    // Rounding away from the peak keeps the bin outside its main lobe.
    const position = (frequencyHz + offset * resolutionHz) / binHz;
    powerSum += powers[offset < 0 ? Math.floor(position) : Math.ceil(position)] ?? Infinity;
  }
  return powerSum / offsets.length;
}

/** Fits a parabola to the main lobe around `bin`, and measures the peak against its surroundings. */
function measurePeak(spectrum, bin) {
  const { powers, binHz } = spectrum;
  const left = powers[bin - 1] ** INTERPOLATION_EXPONENT;
  const centre = powers[bin] ** INTERPOLATION_EXPONENT;
  const right = powers[bin + 1] ** INTERPOLATION_EXPONENT;
  const offset = (left - right) / (2 * (left - 2 * centre + right));
  const power = (centre - ((left - right) * offset) / 4) ** (1 / INTERPOLATION_EXPONENT);
  const frequencyHz = (bin + offset) * binHz;

  const sharpness = power / measureNoisePower(spectrum, frequencyHz, NEAR_OFFSETS);
  const farNoisePower = FAR_NOISE_MARGIN * measureNoisePower(spectrum, frequencyHz, FAR_OFFSETS);
  return {
    frequencyHz,
    amplitude: Math.sqrt(power),
    sharpness,
    prominence: Math.max(sharpness, power / farNoisePower),
  };
}

/**
 * Returns the spectrum's sinusoidal peaks, strongest first. `sharpness` is a peak's power over the
 * power beside its main lobe. `prominence` is its power over the noise floor, and is low for noise
 * of any colour and for window side lobes.
 */
export function findPeaks(spectrum) {
  const { powers } = spectrum;
  return findLocalMaxima(spectrum)
    .sort((first, second) => powers[second] - powers[first])
    .slice(0, 2 * MAX_PEAK_COUNT)
    .map((bin) => measurePeak(spectrum, bin))
    .filter((peak) => peak.prominence >= MIN_PROMINENCE)
    .slice(0, MAX_PEAK_COUNT);
}
