import { palette } from "../palette.js";
import { drawCircle, drawPolyline, drawRectangle } from "../svg.js";
import { drawText } from "../text.js";

const SAMPLE_COUNT = 90;

function getRamp(time, start, end) {
  const fraction = Math.max(0, Math.min(1, (time - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Pitch over time, both from 0 to 1. Pitch 0 is the open string and 1 is the pressed note. */
export const PITCH_SHAPES = {
  open: () => 0,
  pressed: () => 1,
  vibrato: (time) => getRamp(time, 0.2, 0.3) * 0.19 * (1 - Math.cos((time - 0.2) * 47)),
  up: (time) => getRamp(time, 0.35, 0.62),
  down: (time) => 1 - getRamp(time, 0.35, 0.62),
  return: (time) => getRamp(time, 0.2, 0.42) - getRamp(time, 0.55, 0.77),
  dot: (time) => 0.7 * (getRamp(time, 0.16, 0.22) - getRamp(time, 0.22, 0.28)),
  // Mistakes.
  wobble: (time) => getRamp(time, 0.2, 0.3) * 0.5 * (1 - Math.cos((time - 0.2) * 26)),
  flat: () => 0.5,
  drop: (time) => 1 - getRamp(time, 0.4, 0.43),
  "half-return": (time) => 0.45 * (getRamp(time, 0.2, 0.35) - getRamp(time, 0.35, 0.5)),
};

function drawPlot({ shape, low, high }, [left, top, right, bottom], { color, fontSize }) {
  const points = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => [
    left + ((right - left) * index) / SAMPLE_COUNT,
    bottom + (top - bottom) * PITCH_SHAPES[shape](index / SAMPLE_COUNT),
  ]);
  const drawGuide = (name, y) => [
    drawPolyline(
      [
        [left - 6, y],
        [right, y],
      ],
      palette.border,
      1.5,
      { strokeDasharray: "3 5" },
    ),
    drawText(name, [left - fontSize - 4, y], fontSize, palette.text),
  ];
  return [
    drawGuide(low, bottom),
    high && drawGuide(high, top),
    drawPolyline(points, color, fontSize / 4.4),
    drawCircle(points[0], fontSize / 3, palette.accent, { stroke: palette.text, strokeWidth: 1.5 }),
  ];
}

/** Draws the pitch of one note after its pluck. `low` and `high` name the two guide lines. */
export function drawPitchGraph(pitch, { width, height }) {
  const [left, right] = [56, width - 22];
  return [
    drawPlot(pitch, [left, 22, right, height - 30], { color: palette.primary, fontSize: 20 }),
    drawText("Pluck", [left + 4, height - 12], 13, palette.textSecondary),
    drawText("What you hear", [right - 46, height - 12], 13, palette.textSecondary),
  ];
}

/** Draws a small graph in the top right corner of one panel of a comparison. */
export function drawPitchInset({ pitch, isMistake }, { width }) {
  const [left, right] = [width - 158, width - 8];
  const color = isMistake ? palette.danger : palette.primary;
  return [
    drawRectangle([left, 7, right - left, 54], palette.surface, {
      rx: 10,
      stroke: palette.text,
      strokeWidth: 1.5,
    }),
    drawPlot(pitch, [left + 32, 20, right - 10, 48], { color, fontSize: 15 }),
  ];
}
