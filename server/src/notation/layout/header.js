import { COLOURS } from "../drawing/colours.js";
import { drawMetre } from "../drawing/digits.js";
import {
  alignShapes,
  combineShapes,
  createShape,
  drawCircle,
  drawStroke,
  getBounds,
} from "../drawing/shapes.js";
import { assertDrawable, drawParagraph, drawText, measureText } from "../drawing/text.js";
import { createFileError } from "../notationError.js";
import { PAGE } from "./page.js";

const MAX_TEXT_LENGTH = 200;
/** Leaves the top corners free for the app's buttons. */
const TITLE_WIDTH = 240;
const BRUSH_TITLE_SIZE = 27;
const SUBTITLE_STYLE = { size: 11.5, font: "regular", colour: COLOURS.secondary };

/** Shrinks a long title to two thirds of `size` before it wraps. */
function drawTitle(text, { size, ...style }, top) {
  const fittedSize = (size * (TITLE_WIDTH - 1)) / measureText(text, { size, ...style });
  const lines = drawParagraph("title", text, {
    ...style,
    size: Math.min(size, Math.max(fittedSize, (size * 2) / 3, 10.5)),
    maxWidth: TITLE_WIDTH,
    alignment: { centreX: PAGE.width / 2 },
  });
  return alignShapes(lines, { top });
}

/** Prints a closing remark in parentheses smaller than the name, when both fit on one line. */
function drawChineseTitle(text) {
  const [, name, remark] = /^(.+?)\s*[(（](.+)[)）]$/.exec(text) ?? [];
  if (name) {
    const nameShape = drawText("title", name, { size: BRUSH_TITLE_SIZE });
    const remarkShape = drawText("title", `(${remark.replaceAll("，", ", ")})`, {
      size: 13,
      font: "regular",
    });
    const shapes = [
      nameShape,
      ...alignShapes([remarkShape], { left: getBounds([nameShape]).right + 5 }),
    ];
    if (getBounds(shapes).right <= TITLE_WIDTH) {
      return alignShapes(shapes, { centreX: PAGE.width / 2, top: PAGE.top });
    }
  }
  return drawTitle(text, { size: BRUSH_TITLE_SIZE }, PAGE.top);
}

function drawTitles({ title, titleChinese }) {
  if (!titleChinese) return drawTitle(title, { size: 20 }, PAGE.top + 4);
  const heading = drawChineseTitle(titleChinese);
  if (title === titleChinese) return heading;
  return [...heading, ...drawTitle(title, SUBTITLE_STYLE, getBounds(heading).bottom + 6)];
}

/** Draws the staff note of `beatQuarters`, as a metronome mark prints it. */
function drawBeatNote(beatQuarters) {
  const exponent = Math.floor(Math.log2(beatQuarters));
  const fill = exponent >= 1 ? "none" : COLOURS.primary;
  const paint = `fill="${fill}" stroke="${COLOURS.primary}" stroke-width="0.9"`;
  const head = `<ellipse rx="2.5" ry="1.7" transform="rotate(-22)" ${paint}/>`;
  const parts = [createShape("tempo", head, [{ left: -3, right: 3, top: -2.4, bottom: 2.4 }])];
  if (exponent < 2) parts.push(drawStroke("tempo", "M2.4 -0.8L2.4 -11", { width: 0.9 }));
  for (let flagIndex = 0; flagIndex < -exponent; flagIndex += 1) {
    const y = -11 + flagIndex * 2.6;
    parts.push(drawStroke("tempo", `M2.4 ${y}C3 ${y + 3} 7 ${y + 3} 5.6 ${y + 7}`));
  }
  if (beatQuarters > 2 ** exponent) parts.push(drawCircle("tempo", { x: 5.6, y: 0, radius: 1 }));
  return combineShapes("tempo", parts);
}

/** Draws the key, metre and tempo, centred on y = 0. */
function drawSignature({ key, bars, tempoBeatQuarters }, tempoBpm) {
  const items = [
    { shape: drawText("key", `1 = ${key}`, { size: 13 }), gapAfter: 9 },
    { shape: drawMetre(bars[0].metre), gapAfter: 11 },
    { shape: drawBeatNote(tempoBeatQuarters), gapAfter: 3.5 },
    { shape: drawText("tempo", `= ${tempoBpm}`, { size: 12 }), gapAfter: 0 },
  ];
  let left = PAGE.left + 2;
  return items.flatMap(({ shape, gapAfter }) => {
    const shapes = alignShapes([shape], { left, centreY: 0 });
    left = getBounds(shapes).right + gapAfter;
    return shapes;
  });
}

function drawComposer(composer, left) {
  const style = { ...SUBTITLE_STYLE, size: 10.5, maxWidth: PAGE.right - left };
  const lines = drawParagraph("composer", composer, { ...style, alignment: { right: PAGE.right } });
  return lines.length > 0 ? alignShapes(lines, { centreY: 0 }) : [];
}

function assertPrintable(fields) {
  for (const [fieldName, text] of Object.entries(fields)) {
    if (text.length > MAX_TEXT_LENGTH) {
      throw createFileError(
        `${fieldName} has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}`,
      );
    }
    assertDrawable(text, { fieldName });
  }
}

/** Draws the titles, signature and composer at the top of the first page. */
export function drawHeader({ metadata, score }) {
  const { title, tempoBpm } = metadata;
  const [titleChinese, composer] = [metadata.titleChinese ?? "", metadata.composer ?? ""];
  assertPrintable({ title, titleChinese, composer });
  const titles = drawTitles({ title, titleChinese });
  const signature = drawSignature(score, tempoBpm);
  const credits = [...signature, ...drawComposer(composer, getBounds(signature).right + 20)];
  return [...titles, ...alignShapes(credits, { top: getBounds(titles).bottom + 9 })];
}
