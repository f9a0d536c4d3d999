export const HOP_SEC = 0.01;

// A hop is compared with the loudest of the REFERENCE_HOP_COUNT hops before its predecessor. They
// span a cycle of a string's fast beating, and skipping one hop admits a slow attack.
const REFERENCE_HOP_COUNT = 15;
const MIN_ENERGY_RATIO = 1.5;
const MIN_HOPS_BETWEEN_ONSETS = 4;

/**
 * Creates a detector of attacks in consecutive hops. The energy of the second difference emphasises
 * the high partials, which a string that is already ringing has lost.
 */
export function createOnsetDetector() {
  const recentEnergies = new Array(REFERENCE_HOP_COUNT + 1).fill(0);
  let hopsSinceOnset = Infinity;

  function detectOnset(hop) {
    let energy = 0;
    for (let index = 2; index < hop.length; index += 1) {
      const difference = hop[index] - 2 * hop[index - 1] + hop[index - 2];
      energy += difference * difference;
    }
    const referenceEnergy = Math.max(...recentEnergies.slice(0, REFERENCE_HOP_COUNT));
    recentEnergies.shift();
    recentEnergies.push(energy);

    hopsSinceOnset += 1;
    const isOnset =
      hopsSinceOnset >= MIN_HOPS_BETWEEN_ONSETS && energy > MIN_ENERGY_RATIO * referenceEnergy;
    if (isOnset) hopsSinceOnset = 0;
    return isOnset;
  }

  return { detectOnset };
}
