import { COLOURS } from "../drawing/colours.js";
import { DIGIT_HEIGHT } from "../drawing/digits.js";
import { alignShapes, combineShapes, drawStroke, getBounds } from "../drawing/shapes.js";
import { drawArc, UPPER_SYMBOLS } from "../drawing/symbols.js";
import { drawParagraph, drawText } from "../drawing/text.js";
import { moveAbove, moveBelow } from "./stacking.js";

const OPEN_TIE_WIDTH = 10;
const ARC_INSET = 1;
const ARC_Y = -DIGIT_HEIGHT - 2;
const FINGERING_Y = -DIGIT_HEIGHT - 7.5;

/** Returns the range of x of `span` on a row of `cells`, cut at the ends of the row. */
function getSpanExtent({ startIndex, endIndex, openSide }, cells, rowWidth) {
  const startX = cells[startIndex - cells[0].index]?.x;
  const endX = cells[endIndex - cells[0].index]?.x;
  const left = (startX ?? 0) + ARC_INSET;
  const right = (endX ?? rowWidth) - ARC_INSET;
  if (openSide === "start") return { left: right - OPEN_TIE_WIDTH, right };
  if (openSide === "end") return { left, right: left + OPEN_TIE_WIDTH };
  return { left, right };
}

/** Draws the two halves of an arc with the tuplet's number between them. */
function drawTuplet(count, extent) {
  const centreX = (extent.left + extent.right) / 2;
  const halfWidth = Math.max((extent.right - extent.left) / 2 + 3, 9);
  const halves = [-1, 1].map((sign) => {
    const [outerX, innerX] = [centreX + sign * halfWidth, centreX + sign * (count > 9 ? 7 : 4.5)];
    const controlX = outerX - sign * Math.min(halfWidth * 0.2, 4);
    const path = `M${outerX} ${ARC_Y}Q${controlX} ${ARC_Y - 4.5} ${innerX} ${ARC_Y - 4.5}`;
    return drawStroke("tuplet", path, { width: 0.85 });
  });
  const number = drawText("tuplet", String(count), { size: 9.5, font: "italic" });
  const parts = [...halves, ...alignShapes([number], { centreX, centreY: ARC_Y - 4.5 })];
  return combineShapes("tuplet", parts);
}

function addSpans(shapes, spans, { cells, rowWidth }) {
  for (const span of spans) {
    if (span.endIndex < cells[0].index || span.startIndex > cells.at(-1).index) continue;
    const extent = getSpanExtent(span, cells, rowWidth);
    const arc = span.count
      ? drawTuplet(span.count, extent)
      : drawArc(span.role, { ...extent, y: ARC_Y });
    // Both ends clear the digits, so that an arc does not dip beside a low one.
    const outline = { ...arc, boxes: [getBounds([arc])] };
    const isTie = span.role === "tie";
    const obstacles = isTie ? shapes.filter((shape) => shape.role !== "tie") : shapes;
    const [{ boxes }] = moveAbove([outline], obstacles, 1.4);
    shapes.push(...alignShapes([arc], { bottom: boxes[0].bottom }));
  }
}

/** Single notes share one row of symbols; a symbol rises above it only to clear a chord or tie. */
function addUpperSymbols(shapes, cells) {
  const stacks = cells
    .filter((cell) => cell.isFirst)
    .map((cell) => {
      const names = [...cell.event.techniqueIds, ...cell.event.articulations];
      return { cell, names: Object.keys(UPPER_SYMBOLS).filter((name) => names.includes(name)) };
    })
    .filter(({ names }) => names.length > 0);
  const positionSymbol = (name, { x }, bottom) =>
    moveAbove(alignShapes([UPPER_SYMBOLS[name]], { centreX: x, bottom }), shapes, 2.4);

  const bottoms = stacks
    .filter(({ cell }) => cell.heads.length <= 1)
    .map(({ cell, names }) => getBounds(positionSymbol(names[0], cell, FINGERING_Y)).bottom);
  const rowBottom = Math.min(FINGERING_Y, ...bottoms);
  for (const { cell, names } of stacks) {
    for (const name of names) shapes.push(...positionSymbol(name, cell, rowBottom));
  }
}

function addDirections(shapes, { cells, rowWidth, barlines }) {
  for (const { event, x } of cells.filter((cell) => cell.isFirst)) {
    for (const text of event.directions) {
      const lines = drawParagraph("direction", text, {
        size: 11,
        font: "italic",
        colour: COLOURS.secondary,
        maxWidth: rowWidth - 4,
        alignment: { left: 0 },
      });
      if (lines.length === 0) continue;
      const left = Math.min(x - 5, rowWidth - getBounds(lines).right);
      const positioned = alignShapes(lines, { left, centreY: 16 });
      shapes.push(...moveBelow(positioned, [...shapes, ...barlines], 2.5));
    }
  }
}

/** Returns `notes` and `barlines` with the row's ties, symbols, tuplets, slurs and words added. */
export function addRowMarkings({ notes, barlines }, { cells, spans, rowWidth }) {
  const shapes = [...notes];
  const row = { cells, rowWidth, barlines };
  const selectSpans = (role) => spans.filter((span) => span.role === role);
  addSpans(shapes, selectSpans("tie"), row);
  addUpperSymbols(shapes, cells);
  addSpans(shapes, [...selectSpans("tuplet"), ...selectSpans("slur")], row);
  addDirections(shapes, row);
  return [...shapes, ...barlines];
}
