export const MIN_FREQUENCY_HZ = 62;

const MAX_PEAK_COUNT = 20;
// -40 dB relative to the strongest bin.
const MIN_RELATIVE_POWER = 1e-4;
// Distances from a peak, in units of the resolution, at which a Hann window's response is zero.
const NOISE_OFFSETS = [-3, -2, 2, 3];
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

/** Fits a parabola to the main lobe around `bin`, and measures the peak against its surroundings. */
function measurePeak({ powers, binHz, resolutionHz }, bin) {
  const left = powers[bin - 1] ** INTERPOLATION_EXPONENT;
  const centre = powers[bin] ** INTERPOLATION_EXPONENT;
  const right = powers[bin + 1] ** INTERPOLATION_EXPONENT;
  const offset = (left - right) / (2 * (left - 2 * centre + right));
  const power = (centre - ((left - right) * offset) / 4) ** (1 / INTERPOLATION_EXPONENT);
  const frequencyHz = (bin + offset) * binHz;

  let noisePower = 0;
  for (const noiseOffset of NOISE_OFFSETS) {
    // Rounding away from the peak keeps the bin outside its main lobe.
    const position = (frequencyHz + noiseOffset * resolutionHz) / binHz;
    const noiseBin = noiseOffset < 0 ? Math.floor(position) : Math.ceil(position);
    noisePower += (powers[noiseBin] ?? power) / NOISE_OFFSETS.length;
  }
  return { frequencyHz, amplitude: Math.sqrt(power), prominence: power / noisePower };
}

/**
 * Returns the spectrum's sinusoidal peaks, strongest first. `prominence` is a peak's power over the
 * power beside it, which is low for noise of any colour, for clicks and for window side lobes.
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
