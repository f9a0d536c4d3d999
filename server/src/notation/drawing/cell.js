import { isRest } from "../score/model.js";
import {
  DIGIT_CENTRE_Y,
  DIGIT_HALF_WIDTH,
  DIGIT_HEIGHT,
  drawHead,
  drawUnderline,
} from "./digits.js";
import {
  alignShapes,
  drawCircle,
  drawRectangle,
  drawStroke,
  getBounds,
  transformShapes,
} from "./shapes.js";
import { drawArc, drawWave, LEFT_SYMBOLS, RIGHT_SYMBOLS, SWEEP_SYMBOL } from "./symbols.js";

const CHORD_SCALE = 0.9;
const CHORD_GAP = 3;
const GRACE_SCALE = 0.58;
const SYMBOL_GAP = 1.2;
const HALF_TIE_WIDTH = 8;
const DASH = drawRectangle("dash", {
  left: -4.6,
  right: 4.6,
  top: DIGIT_CENTRE_Y - 0.9,
  bottom: DIGIT_CENTRE_Y + 0.9,
});

/** Adds a head's augmentation dot, and the half ties of a chord that is only partly tied. */
function decorateHead(shapes, { isTieStart, isTieEnd }, isDotted) {
  const { left, right } = getBounds(shapes);
  const drawHalfTie = (start) =>
    drawArc("tie", { left: start, right: start + HALF_TIE_WIDTH, y: -DIGIT_HEIGHT + 2.5 });
  const dotX = Math.max(right, DIGIT_HALF_WIDTH) + 3;
  return [
    ...shapes,
    isDotted && drawCircle("dot", { x: dotX, y: DIGIT_CENTRE_Y + 0.5, radius: 1.6 }),
    isTieStart && drawHalfTie(right + 1),
    isTieEnd && drawHalfTie(left - 1 - HALF_TIE_WIDTH),
  ].filter(Boolean);
}

/** Stacks the heads upward from the baseline. Returns their shapes and the top head's baseline. */
function drawHeads({ event, heads, isFirst, isDotted, underlineCount }) {
  const hasTechnique = (id) => isFirst && event.techniqueIds.includes(id);
  if (isRest(event)) {
    const symbols = hasTechnique("hua-zhi") ? [SWEEP_SYMBOL] : drawHead({ degree: 0 });
    return { shapes: decorateHead(symbols, {}, isDotted), topBaseline: 0 };
  }
  const scale = heads.length > 1 ? CHORD_SCALE : 1;
  const shapes = [];
  let topBaseline = 0;
  heads.forEach((head, index) => {
    const isCircled = hasTechnique("an-yin") && index === heads.length - 1;
    // The underlines are not scaled with a chord, so its lowest dots clear them at full size.
    const clearedCount = index === 0 ? underlineCount / scale : 0;
    const headShapes = decorateHead(drawHead({ ...head, isCircled }, clearedCount), head, isDotted);
    if (index > 0) {
      const isDotBetween = head.octave < 0 || heads[index - 1].octave > 0;
      const gap = CHORD_GAP + (isDotBetween ? 2 : 0);
      topBaseline = getBounds(shapes).top - gap - getBounds(headShapes).bottom * scale;
    }
    shapes.push(...transformShapes(headShapes, { y: topBaseline, scale }));
  });
  return { shapes, topBaseline };
}

/** Draws small raised digits with two underlines, and a hook that ends at the main digit. */
function drawGraceGroup(graceHeads, hasSweep) {
  const symbols = graceHeads.map((head) => drawHead(head, 2));
  if (hasSweep) symbols.unshift([SWEEP_SYMBOL]);
  const digits = [];
  for (const symbol of symbols) {
    const left = digits.length > 0 ? getBounds(digits).right + 1.5 : 0;
    digits.push(...alignShapes(symbol, { left }));
  }
  const extent = getBounds(digits);
  const underlines = [drawUnderline(1, extent), drawUnderline(2, extent)];
  const scaled = transformShapes([...digits, ...underlines], { scale: GRACE_SCALE });
  const group = alignShapes(scaled, { right: 0, bottom: -8.6 });
  const hookX = Math.max(getBounds(group).left / 2, -7);
  const hook = drawStroke("grace-hook", `M${hookX} -7.8Q${hookX} -4.2 0.6 -4`, { width: 0.75 });
  return [...group, hook];
}

/** Draws a cell centred on x = 0 with its lowest digit on y = 0, and the symbols beside it. */
export function drawCell(cell) {
  if (cell.isDash) return { shapes: [DASH], topBaseline: 0 };
  const { shapes, topBaseline } = drawHeads(cell);
  const { techniqueIds } = cell.event;
  const addSymbol = (symbol, side) => {
    const { left, right } = getBounds(shapes);
    const alignment = side === "left" ? { right: left - SYMBOL_GAP } : { left: right + SYMBOL_GAP };
    shapes.push(...transformShapes(alignShapes(symbol, alignment), { y: topBaseline }));
  };
  if (!cell.isFirst || isRest(cell.event)) return { shapes, topBaseline };

  if (techniqueIds.includes("pa-yin")) {
    const wave = drawWave("pa-yin", { x: 0, y: -topBaseline }, { x: 0, y: -DIGIT_HEIGHT });
    addSymbol([wave], "left");
  }
  for (const id of techniqueIds) {
    if (id in LEFT_SYMBOLS) addSymbol([LEFT_SYMBOLS[id]], "left");
    if (id in RIGHT_SYMBOLS) addSymbol([RIGHT_SYMBOLS[id]], "right");
  }
  const hasSweep = techniqueIds.includes("hua-zhi");
  if (hasSweep || cell.graceHeads.length > 0) {
    addSymbol(drawGraceGroup(cell.graceHeads, hasSweep), "left");
  }
  return { shapes, topBaseline };
}
