export const TYPICAL_INHARMONICITY = 9e-5;

// The thick wound strings of the lowest octave are stiffer than the others.
const MAX_BASS_HZ = 135;
const BASS_INHARMONICITY = 1.6e-4;

// Errors are standard deviations of the natural logarithm of a frequency.
const CENT = Math.LN2 / 1200;
const INHARMONICITY_ERROR = 1e-4;
// The soundboard pulls each partial of a real string off the ideal series.
const MODEL_ERROR = 2 * CENT;
// A peak's frequency error, as a fraction of the resolution, at a sharpness of 1.
const NOISE_ERROR_RATIO = 1.4;
// The same error for a peak that overlaps a ringing partial of equal amplitude.
const INTERFERENCE_ERROR_RATIO = 0.4;
const OUTLIER_RESIDUAL = 6 * CENT;
const REWEIGHTING_COUNT = 2;

/** Fits `y = intercept + slope * x` by weighted least squares, with a prior on the slope. */
function fitLine(points, priorSlope) {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  let xxSum = 1 / INHARMONICITY_ERROR ** 2;
  let xySum = priorSlope * xxSum;
  for (const { x, y, weight } of points) {
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
    xxSum += weight * x * x;
    xySum += weight * x * y;
  }
  const slope = (weightSum * xySum - xSum * ySum) / (weightSum * xxSum - xSum * xSum);
  return { slope, intercept: (ySum - slope * xSum) / weightSum };
}

/**
 * Returns the first partial's frequency f1 in Hz, from the stiff-string model
 * `log(fn / n) = log(f1) + B * (n^2 - 1) / 2`, where B is the inharmonicity.
 */
export function fitFundamental(partials, resolutionHz) {
  const points = partials.map(({ number, peak }) => {
    const noiseError =
      (NOISE_ERROR_RATIO * resolutionHz) / (peak.frequencyHz * Math.sqrt(peak.sharpness));
    const interferenceError =
      (INTERFERENCE_ERROR_RATIO * resolutionHz * peak.interferenceRatio) / peak.frequencyHz;
    const variance = MODEL_ERROR ** 2 + noiseError ** 2 + interferenceError ** 2;
    return {
      x: (number * number - 1) / 2,
      y: Math.log(peak.frequencyHz / number),
      weight: 1 / variance,
    };
  });

  const isBass = partials[0].peak.frequencyHz / partials[0].number < MAX_BASS_HZ;
  const priorSlope = isBass ? BASS_INHARMONICITY : TYPICAL_INHARMONICITY;
  let line = fitLine(points, priorSlope);
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration += 1) {
    const { slope, intercept } = line;
    line = fitLine(
      points.map(({ x, y, weight }) => {
        const residual = y - intercept - slope * x;
        return { x, y, weight: weight / (1 + (residual / OUTLIER_RESIDUAL) ** 2) };
      }),
      priorSlope,
    );
  }
  return Math.exp(line.intercept);
}
