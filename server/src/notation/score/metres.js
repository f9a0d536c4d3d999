import { TICKS_PER_QUARTER } from "./model.js";

const DENOMINATORS = [2, 4, 8, 16];
const MAX_NUMERATOR = 16;

export function isSupportedMetre({ numerator, denominator }) {
  return (
    Number.isInteger(numerator) &&
    numerator >= 1 &&
    numerator <= MAX_NUMERATOR &&
    DENOMINATORS.includes(denominator)
  );
}

export function formatMetre({ numerator, denominator }) {
  return `${numerator}/${denominator}`;
}

export function getMetreTicks({ numerator, denominator }) {
  return (numerator * 4 * TICKS_PER_QUARTER) / denominator;
}

function isCompoundMetre({ numerator, denominator }) {
  return denominator >= 8 && numerator % 3 === 0;
}

/** Returns the length within which underlines join: a quarter, or three units of a compound metre. */
export function getBeamTicks(metre) {
  return isCompoundMetre(metre) ? getMetreTicks({ ...metre, numerator: 3 }) : TICKS_PER_QUARTER;
}

/** Returns the metronome's beat in `metre`: `preferredQuarters` when that is a beat of the metre. */
export function getBeatQuarters(metre, preferredQuarters) {
  const unitQuarters = 4 / metre.denominator;
  const candidates = isCompoundMetre(metre)
    ? [unitQuarters * 3, unitQuarters]
    : [unitQuarters, unitQuarters / 2, unitQuarters * 2];
  const dividesBar = Number.isInteger((metre.numerator * unitQuarters) / preferredQuarters);
  if (dividesBar && candidates.includes(preferredQuarters)) return preferredQuarters;
  return metre.numerator === 3 ? unitQuarters : candidates[0];
}
