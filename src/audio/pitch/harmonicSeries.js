import { getCents } from "../tunings.js";
import { TYPICAL_INHARMONICITY } from "./partialFit.js";
import { MIN_FREQUENCY_HZ } from "./peaks.js";

const MAX_FUNDAMENTAL_HZ = 2000;
const SEED_PEAK_COUNT = 4;
const MAX_SEED_PARTIAL = 7;
const MAX_PARTIAL = 16;
// About 25 cents.
const MATCH_TOLERANCE_RATIO = 0.015;
// Below 1, so that many weak partials can outweigh one strong partial.
const SALIENCE_EXPONENT = 0.5;
// A partial counts as fully present at this fraction of the strongest peak's salience.
const FULL_PRESENCE_RATIO = 0.25;
const MAX_EXPECTED_PARTIAL = 8;
// The soundboard and a phone's microphone both attenuate partials below this frequency.
const WEAK_PARTIAL_HZ = 250;
const WEAK_PARTIAL_EXPECTATION = 0.3;
const SAME_NOTE_CENTS = 60;
const REPEATED_NOTE_MARGIN = 1.2;
const TRACKED_NOTE_BONUS = 1.4;

function getStretch(number) {
  return 1 + (TYPICAL_INHARMONICITY * (number * number - 1)) / 2;
}

/** Returns `{ number, peak, salience }` for the most salient peak on each partial. */
function matchPartials(salientPeaks, fundamentalHz) {
  const partials = [];
  for (const { peak, salience } of salientPeaks) {
    const ratio = peak.frequencyHz / fundamentalHz;
    const number = Math.round(ratio);
    if (number < 1 || number > MAX_PARTIAL) continue;
    const deviation = ratio / (number * getStretch(number)) - 1;
    if (Math.abs(deviation) > MATCH_TOLERANCE_RATIO) continue;
    if (!partials.some((partial) => partial.number === number)) {
      partials.push({ number, peak, salience });
    }
  }
  return partials;
}

/** Returns the weighted fraction of partials present, up to the highest one that matched. */
function measureCompleteness(partials, fundamentalHz, maxSalience) {
  const getExpectation = (number) =>
    (number * fundamentalHz < WEAK_PARTIAL_HZ ? WEAK_PARTIAL_EXPECTATION : 1) / Math.sqrt(number);
  let highestNumber = 1;
  let presentSum = 0;
  for (const { number, salience } of partials) {
    highestNumber = Math.max(highestNumber, Math.min(number, MAX_EXPECTED_PARTIAL));
    if (number > MAX_EXPECTED_PARTIAL) continue;
    const presence = Math.min(1, salience / (FULL_PRESENCE_RATIO * maxSalience));
    presentSum += getExpectation(number) * presence;
  }
  let expectedSum = 0;
  for (let number = 1; number <= highestNumber; number += 1) expectedSum += getExpectation(number);
  return presentSum / expectedSum;
}

function listCandidates(salientPeaks) {
  const candidatesHz = [];
  for (const { peak } of salientPeaks.slice(0, SEED_PEAK_COUNT)) {
    for (let number = 1; number <= MAX_SEED_PARTIAL; number += 1) {
      candidatesHz.push(peak.frequencyHz / (number * getStretch(number)));
    }
  }
  return candidatesHz.filter((hz) => hz >= MIN_FREQUENCY_HZ && hz <= MAX_FUNDAMENTAL_HZ);
}

function rankPeaks(peaks, getWeight) {
  return peaks
    .map((peak) => ({ peak, salience: getWeight(peak) * peak.amplitude ** SALIENCE_EXPONENT }))
    .sort((first, second) => second.salience - first.salience);
}

/** A candidate an octave too high leaves peaks unexplained; one an octave too low is incomplete. */
function scoreCandidate(salientPeaks, fundamentalHz) {
  const partials = matchPartials(salientPeaks, fundamentalHz);
  const salienceSum = partials.reduce((sum, partial) => sum + partial.salience, 0);
  const completeness = measureCompleteness(partials, fundamentalHz, salientPeaks[0].salience);
  return { fundamentalHz, partials, salienceSum, score: salienceSum * completeness };
}

export function isSameNote(frequencyHz, otherHz) {
  return otherHz !== null && Math.abs(getCents(frequencyHz, otherHz)) < SAME_NOTE_CENTS;
}

function findBest(candidates, getValue) {
  return candidates.reduce(
    (best, candidate) => (best && getValue(best) >= getValue(candidate) ? best : candidate),
    null,
  );
}

/**
 * Returns the partials of the series that best explains the novel peaks, or an empty array.
 * `trackedHz` is the reading since the latest onset and `previousHz` the one before it, or null.
 */
export function selectHarmonicSeries(peaks, { trackedHz, previousHz }) {
  const novelPeaks = rankPeaks(peaks, (peak) => peak.novelty);
  const candidates = listCandidates(novelPeaks).map((hz) => scoreCandidate(novelPeaks, hz));
  let best = findBest(candidates, ({ score }) => score);
  if (!best) return [];

  // A string plucked again more softly has only some novel partials, so its series scores as
  // incomplete. It still explains more of the novel peaks than the string an octave above does.
  if (previousHz !== null && !isSameNote(best.fundamentalHz, previousHz)) {
    const repeated = scoreCandidate(novelPeaks, previousHz);
    if (repeated.salienceSum > REPEATED_NOTE_MARGIN * best.salienceSum) best = repeated;
  }

  // A decaying string loses partials and falls below the background, but is still the same note.
  if (trackedHz !== null && !isSameNote(best.fundamentalHz, trackedHz)) {
    const tracked = scoreCandidate(
      rankPeaks(peaks, () => 1),
      trackedHz,
    );
    if (TRACKED_NOTE_BONUS * tracked.score > best.score) best = tracked;
  }
  return best.partials;
}
