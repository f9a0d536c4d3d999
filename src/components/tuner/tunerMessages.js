import { getBridgeMoves } from "@/audio/tunings";

export const ADVICE_BY_VERDICT = {
  inTune: { tone: "primary", icon: "checkmark-circle", text: "In tune" },
  slightlyHigh: { tone: "accent", text: "A little high. Loosen gently" },
  slightlyLow: { tone: "accent", text: "A little low. Tighten gently" },
  high: { tone: "accent", text: "Too high. Loosen" },
  low: { tone: "accent", text: "Too low. Tighten" },
  farHigh: { tone: "danger", icon: "warning", text: "Too high! Stop tightening" },
  // Tightening the wrong string's pin while plucking a lower one is how strings get broken.
  farLow: { tone: "accent", text: "Very low. Is it the right string?" },
};

export function formatCents(cents) {
  const rounded = Math.round(cents);
  const sign = ["−", "", "+"][Math.sign(rounded) + 1];
  return `${sign}${Math.abs(rounded)} ${Math.abs(rounded) === 1 ? "cent" : "cents"}`;
}

const formatList = (numbers) => `${numbers.slice(0, -1).join(", ")} and ${numbers.at(-1)}`;

/** Says which bridges to move between two keys, or returns null when there are none. */
export function describeBridgeMoves(fromKey, toKey) {
  const { raisedNumbers, loweredNumbers } = getBridgeMoves(fromKey, toKey);
  const moves = [
    raisedNumbers.length > 0 && `${formatList(raisedNumbers)} to the right`,
    loweredNumbers.length > 0 && `${formatList(loweredNumbers)} to the left`,
  ].filter(Boolean);
  if (moves.length === 0) return null;
  return `From ${fromKey} to ${toKey}: move bridges ${moves.join(", and ")}.`;
}
