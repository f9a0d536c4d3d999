import { NotationError, parseAbc } from "../notation/index.js";

export const EXCERPT_KEY = "D";
export const EXCERPT_TEMPO_BPM = 72;

/** Parses ABC notes in 4/4 whose unit is a quarter note. Returns a score or throws a NotationError. */
export function parseExcerpt(notes) {
  const header = `X:1\nM:4/4\nL:1/4\nQ:1/4=${EXCERPT_TEMPO_BPM}\nK:${EXCERPT_KEY}\n`;
  const { score, notices } = parseAbc(header + notes);
  if (notices.length > 0) throw new NotationError(notices);
  return score;
}
