import { parseAbc } from "./abc/parseAbc.js";
import { getBounds, serializeShapes } from "./drawing/shapes.js";
import { createSvg } from "./drawing/svg.js";
import { justifyBars, measureScore } from "./layout/barSpacing.js";
import { getNaturalWidth } from "./layout/lineBreaks.js";
import { addRowMarkings } from "./layout/rowMarkings.js";
import { drawRowNotes } from "./layout/rowNotes.js";
import { layOutSystem } from "./layout/system.js";
import { TECHNIQUE_IDS } from "./techniques.js";

const EXCERPT_PADDING = 1;
const MIN_SAMPLE_SIZE = 44;
const SAMPLE_PADDING = 4;
const QUARTER_WIDTH = 45;

/** Quarter notes in D, as ABC. Other techniques are shown on degree 5. */
const SAMPLE_NOTES = {
  "da-cuo": ["[A,A]"],
  "xiao-cuo": ["[FA]"],
  "pa-yin": ["[DFA]"],
  "an-yin": ["G"],
  "gua-zou": ["A,", "a"],
};

/** Returns a transparent SVG of every bar of `score` on one line, cropped and without a header. */
export function renderExcerpt(score) {
  const { measuredBars: bars, spansByHand } = measureScore(score);
  const { shapes } = layOutSystem({ bars, width: getNaturalWidth(bars) }, spansByHand);
  const { left, top, right, bottom } = getBounds(shapes);
  return createSvg(serializeShapes(shapes), {
    left: left - EXCERPT_PADDING,
    top: top - EXCERPT_PADDING,
    width: Math.ceil(right - left + 2 * EXCERPT_PADDING),
    height: Math.ceil(bottom - top + 2 * EXCERPT_PADDING),
  });
}

/** Returns a square, transparent SVG of a note with `techniqueId`, drawn as scores print it. */
export function renderTechniqueSample(techniqueId) {
  if (!TECHNIQUE_IDS.includes(techniqueId)) {
    throw new RangeError(`techniqueId must be one of TECHNIQUE_IDS, received ${techniqueId}`);
  }
  const notes = SAMPLE_NOTES[techniqueId] ?? ["A"];
  const { score } = parseAbc(`M:${notes.length}/4\nL:1/4\nK:D\n"^${techniqueId}"${notes.join("")}`);
  const rowWidth = QUARTER_WIDTH * notes.length;
  const bars = justifyBars(measureScore(score).measuredBars, rowWidth);
  const shapes = addRowMarkings(
    { ...drawRowNotes(bars, 0), barlines: [] },
    { cells: bars[0].hands[0], spans: [], rowWidth },
  );

  const { left, top, right, bottom } = getBounds(shapes);
  const size = Math.ceil(
    Math.max(Math.max(right - left, bottom - top) + 2 * SAMPLE_PADDING, MIN_SAMPLE_SIZE),
  );
  return createSvg(serializeShapes(shapes), {
    left: (left + right - size) / 2,
    top: (top + bottom - size) / 2,
    width: size,
    height: size,
  });
}
