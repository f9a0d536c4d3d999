import { palette } from "../palette.js";
import { drawCircle, drawPolyline } from "../svg.js";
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
};

/** Draws the pitch of one note after its pluck. `low` and `high` name the two guide lines. */
export function drawPitchGraph({ shape, low, high }, { width, height }) {
  const [left, right, top, bottom] = [62, width - 22, 22, height - 30];
  const points = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => [
    left + ((right - left) * index) / SAMPLE_COUNT,
    bottom + (top - bottom) * PITCH_SHAPES[shape](index / SAMPLE_COUNT),
  ]);
  const drawGuide = (name, y) => [
    drawPolyline(
      [
        [left - 12, y],
        [right, y],
      ],
      palette.border,
      1.5,
      { strokeDasharray: "3 5" },
    ),
    drawText(name, [30, y], 20, palette.text),
  ];
  return [
    drawGuide(low, bottom),
    high && drawGuide(high, top),
    drawPolyline(points, palette.primary, 4.5),
    drawCircle(points[0], 7, palette.accent, { stroke: palette.text, strokeWidth: 1.5 }),
    drawText("Pluck", [left + 4, height - 12], 13, palette.textSecondary),
    drawText("What you hear", [right - 46, height - 12], 13, palette.textSecondary),
  ];
}
