import { COLOURS } from "./colours.js";
import {
  alignShapes,
  combineShapes,
  drawCircle,
  drawRectangle,
  getBounds,
  transformShapes,
} from "./shapes.js";
import { ACCIDENTALS } from "./symbols.js";
import { drawText } from "./text.js";

export const DIGIT_HEIGHT = 13.5;
export const DIGIT_HALF_WIDTH = 5.2;
export const DIGIT_CENTRE_Y = -DIGIT_HEIGHT / 2;
const DIGIT_SIZE = 18.8;
const UNDERLINE_SPACING = 2.8;
const UNDERLINE_THICKNESS = 1.2;
const OCTAVE_DOT_RADIUS = 1.5;
const OCTAVE_DOT_SPACING = 4;

const DIGITS = Array.from(
  "01234567",
  (digit) => alignShapes([drawText("digit", digit, { size: DIGIT_SIZE })], { centreX: 0 })[0],
);

/** Returns the y of the lower edge of underline `level` (1 is the first; 0 is the baseline). */
function getUnderlineBottom(level) {
  return level === 0 ? 0 : 1 + level * UNDERLINE_SPACING;
}

export function drawUnderline(level, { left, right }) {
  const bottom = getUnderlineBottom(level);
  return drawRectangle("underline", { left, right, top: bottom - UNDERLINE_THICKNESS, bottom });
}

function drawCircledDigit(degree) {
  const ring = { x: 0, y: DIGIT_CENTRE_Y, radius: 7.7, strokeWidth: 1, colour: COLOURS.technique };
  const digit = transformShapes([DIGITS[degree]], { scale: 0.76 });
  return combineShapes("an-yin", [
    drawCircle("an-yin", ring),
    ...alignShapes(digit, { centreY: DIGIT_CENTRE_Y }),
  ]);
}

/** Draws a digit centred on x = 0 with its baseline at y = 0, its octave dots and accidental. */
export function drawHead({ degree, octave = 0, accidental, isCircled }, underlineCount = 0) {
  const digit = isCircled ? drawCircledDigit(degree) : DIGITS[degree];
  const bounds = getBounds([digit]);
  const ringOverhang = isCircled ? 1.3 : 0;
  const firstDotY =
    octave > 0
      ? -DIGIT_HEIGHT - ringOverhang - 3.2
      : Math.max(getUnderlineBottom(underlineCount), ringOverhang) + 3.1;
  const dots = Array.from({ length: Math.abs(octave) }, (_, index) => {
    const y = firstDotY - Math.sign(octave) * index * OCTAVE_DOT_SPACING;
    return drawCircle("octave-dot", { x: 0, y, radius: OCTAVE_DOT_RADIUS });
  });
  const accidentals = accidental
    ? alignShapes([ACCIDENTALS[accidental]], { right: bounds.left - 0.7, top: -DIGIT_HEIGHT - 1.5 })
    : [];
  return [digit, ...dots, ...accidentals];
}

/** Draws a stacked metre, centred on the origin. */
export function drawMetre({ numerator, denominator }) {
  const drawNumber = (number, alignment) =>
    alignShapes([drawText("metre", String(number), { size: 12 })], { centreX: 0, ...alignment });
  const numbers = [
    ...drawNumber(numerator, { bottom: -1.9 }),
    ...drawNumber(denominator, { top: 1.9 }),
  ];
  const { left, right } = getBounds(numbers);
  const line = drawRectangle("metre", { left: left - 1, right: right + 1, top: -0.5, bottom: 0.5 });
  return combineShapes("metre", [...numbers, line]);
}
