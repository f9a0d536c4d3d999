/**
 * A span is one stretch of a performance in one metre: a played bar, or beats without notes.
 *
 * @typedef {object} Span
 * @property {number} beatCount
 * @property {number} beatQuarters
 * @property {number} offsetQuarters How far into a full bar the span starts.
 * @property {number} lengthQuarters
 * @property {number} barIndex The written bar to highlight.
 * @property {boolean} isCountIn
 * @property {number} startQuarters The origin of its notes' `startQuarters`.
 * @property {object[]} notes
 */

/** Tolerance for lengths that are sums of triplets. */
export const QUARTERS_EPSILON = 1e-3;

const getFullBarQuarters = (span) => span.beatCount * span.beatQuarters;

/** Returns one span for each entry of `barOrder`. */
function buildBarSpans({ bars, barOrder, notes }) {
  let startQuarters = 0;
  const spans = barOrder.map((barIndex) => {
    const { beatCount, beatQuarters, offsetQuarters, lengthQuarters } = bars[barIndex];
    const metre = { beatCount, beatQuarters, offsetQuarters, lengthQuarters };
    const span = { ...metre, barIndex, isCountIn: false, startQuarters, notes: [] };
    startQuarters += lengthQuarters;
    return span;
  });
  for (const note of notes) spans[note.orderIndex].notes.push(note);
  return spans;
}

/** Returns the beats from `offsetQuarters` to `endQuarters` in the metre of `span`, if any. */
function buildRestSpans(span, offsetQuarters, endQuarters) {
  const lengthQuarters = endQuarters - offsetQuarters;
  if (lengthQuarters < QUARTERS_EPSILON) return [];
  return [{ ...span, offsetQuarters, lengthQuarters, notes: [] }];
}

/** One full bar, then the beats that precede a pickup. */
function buildCountInSpans(firstSpan) {
  const span = { ...firstSpan, isCountIn: true };
  return [
    ...buildRestSpans(span, 0, getFullBarQuarters(span)),
    ...buildRestSpans(span, 0, span.offsetQuarters),
  ];
}

/** Returns the beats that keep the metre when a loop starts or ends inside a bar. */
function buildLoopGapSpans(lastSpan, firstSpan) {
  const endQuarters = lastSpan.offsetQuarters + lastSpan.lengthQuarters;
  if (Math.abs(endQuarters - firstSpan.offsetQuarters) < QUARTERS_EPSILON) return [];
  return [
    ...buildRestSpans(lastSpan, endQuarters, getFullBarQuarters(lastSpan)),
    ...buildRestSpans(firstSpan, 0, firstSpan.offsetQuarters),
  ];
}

/**
 * Returns the indexes into `barOrder` that one pass of `loop` plays: the first stretch of the
 * performance from its first bar to its last that stays within it. A repeat from its last bar is
 * taken unless it returns to its first, which the next pass does. A loop that the performance never
 * plays in one stretch, such as a first and a second ending, is played as written.
 */
export function findLoopOrderIndexes(barOrder, { firstBarIndex, lastBarIndex }) {
  let stretch = [];
  let completePass = null;
  for (const [orderIndex, barIndex] of barOrder.entries()) {
    const isInside = barIndex >= firstBarIndex && barIndex <= lastBarIndex;
    if (completePass && (!isInside || barIndex === firstBarIndex)) break;
    if (!isInside) stretch = [];
    else if (stretch.length > 0 || barIndex === firstBarIndex) stretch.push(orderIndex);
    if (stretch.length > 0 && barIndex === lastBarIndex) completePass = [...stretch];
  }
  if (completePass) return completePass;
  const barCount = lastBarIndex - firstBarIndex + 1;
  return Array.from({ length: barCount }, (_, index) => barOrder.indexOf(firstBarIndex + index));
}

/** Shortens the notes that are tied past the end of `spans`. */
function clipTiedNotes(spans) {
  const endQuarters = Math.max(...spans.map((span) => span.startQuarters + span.lengthQuarters));
  return spans.map((span) => ({
    ...span,
    notes: span.notes.map((note) => ({
      ...note,
      durationQuarters: Math.min(note.durationQuarters, endQuarters - note.startQuarters),
    })),
  }));
}

/**
 * Plans a performance as the spans of its first pass, count-in included, and the spans of each
 * later pass, which are empty without a loop. It starts at `startOrderIndex` when that is part of
 * the pass, else at the pass's first playing of the same written bar, else at the pass's start.
 *
 * @returns {{ firstPass: Span[], laterPass: Span[] }}
 */
export function planPerformance(playback, { startOrderIndex = 0, loop = null }) {
  const { barOrder } = playback;
  const barSpans = buildBarSpans(playback).map((span, orderIndex) => ({ ...span, orderIndex }));
  const pass = loop
    ? clipTiedNotes(findLoopOrderIndexes(barOrder, loop).map((index) => barSpans[index]))
    : barSpans;
  const startSpan =
    pass.find((span) => span.orderIndex === startOrderIndex) ??
    pass.find((span) => span.barIndex === barOrder[startOrderIndex]) ??
    pass[0];
  const gapSpans = loop ? buildLoopGapSpans(pass.at(-1), pass[0]) : [];
  return {
    firstPass: [
      ...buildCountInSpans(startSpan),
      ...pass.slice(pass.indexOf(startSpan)),
      ...gapSpans,
    ],
    laterPass: loop ? [...pass, ...gapSpans] : [],
  };
}
