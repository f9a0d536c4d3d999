import { createRequire } from "node:module";
import { openSync } from "fontkit";
import { Converter } from "opencc-js/t2cn";
import { NotationError } from "../notationError.js";
import { COLOURS } from "./colours.js";
import { alignShapes, createShape, mergeBoxes, transformShapes } from "./shapes.js";

const require = createRequire(import.meta.url);
const UNITS_PER_EM = 1000;
const LINE_HEIGHT_EM = 1.3;
const BRUSH_OUTLINE_UNITS = 16;

function openFont(path) {
  return openSync(require.resolve(`@expo-google-fonts/${path}.ttf`));
}

const FONTS = {
  bold: openFont("nunito/800ExtraBold/Nunito_800ExtraBold"),
  regular: openFont("nunito/600SemiBold/Nunito_600SemiBold"),
  italic: openFont("nunito/700Bold_Italic/Nunito_700Bold_Italic"),
  brush: openFont("ma-shan-zheng/400Regular/MaShanZheng_400Regular"),
};
const convertToSimplified = Converter({ from: "t", to: "cn" });

/** Chinese characters and punctuation use the brush font; everything else uses `fontName`. */
function findFont(character, fontName) {
  return [FONTS[fontName], FONTS.brush].find((font) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

/** The brush font has simplified characters only. */
function normalizeText(text) {
  const composed = text
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(/\p{Cf}/gu, "")
    .replaceAll("♯", "#")
    .replaceAll("♭", "b")
    .replaceAll("・", "·");
  const isDrawable = [...composed].every((character) => findFont(character, "bold"));
  return isDrawable ? composed : convertToSimplified(composed);
}

export function listMissingCharacters(text) {
  return [...new Set(normalizeText(text))].filter((character) => !findFont(character, "bold"));
}

/** Throws a NotationError that names each character of `text` that no font has. */
export function assertDrawable(text, { fieldName, barNumber = null }) {
  const problems = listMissingCharacters(text).map((character) => {
    const codePoint = character.codePointAt(0).toString(16).toUpperCase().padStart(4, "0");
    const message = `the fonts cannot draw "${character}" (U+${codePoint}) in ${fieldName}`;
    return { barNumber, message };
  });
  if (problems.length > 0) throw new NotationError(problems);
}

function splitFontRuns(text, fontName) {
  const runs = [];
  for (const character of normalizeText(text)) {
    const font = findFont(character, fontName);
    if (runs.at(-1)?.font === font) runs.at(-1).text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}

/** Draws `text` as outlines, starting at the origin on its baseline. */
export function drawText(role, text, { size, font: fontName = "bold", colour = COLOURS.primary }) {
  const paths = [];
  const boxes = [];
  let penX = 0;
  for (const { font, text: runText } of splitFontRuns(text, fontName)) {
    const { glyphs, positions } = font.layout(runText);
    const outline =
      font === FONTS.brush ? ` stroke="${colour}" stroke-width="${BRUSH_OUTLINE_UNITS}"` : "";
    glyphs.forEach(({ path, bbox }, index) => {
      const { xOffset, yOffset, xAdvance } = positions[index];
      const x = penX + xOffset;
      penX += xAdvance;
      if (path.commands.length === 0) return;
      const matrix = `matrix(1 0 0 -1 ${x} ${-yOffset})`;
      paths.push(`<path transform="${matrix}" d="${path.toSVG()}"${outline}/>`);
      boxes.push({
        left: x + bbox.minX,
        top: -yOffset - bbox.maxY,
        right: x + bbox.maxX,
        bottom: -yOffset - bbox.minY,
      });
    });
  }
  const markup = `<g fill="${colour}" stroke-linejoin="round">${paths.join("")}</g>`;
  const box = boxes.length > 0 ? mergeBoxes(boxes) : { left: 0, top: 0, right: 0, bottom: 0 };
  return transformShapes([createShape(role, markup, [box])], { scale: size / UNITS_PER_EM })[0];
}

export function measureText(text, { size, font: fontName = "bold" }) {
  const widths = splitFontRuns(text, fontName).map((run) => run.font.layout(run.text).advanceWidth);
  return (widths.reduce((total, width) => total + width, 0) * size) / UNITS_PER_EM;
}

/** Breaks at spaces, and between the characters of a word that is wider than `maxWidth`. */
function wrapText(text, maxWidth, style) {
  const tokens = text
    .split(/(?<= )/)
    .flatMap((word) => (measureText(word, style) > maxWidth ? [...word] : [word]));
  const lines = [""];
  for (const token of tokens) {
    const isFitting = measureText((lines.at(-1) + token).trimEnd(), style) <= maxWidth;
    if (isFitting) lines[lines.length - 1] += token;
    else lines.push(token);
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

/** Draws wrapped `text` with its first baseline at y = 0; `alignment` is passed to alignShapes. */
export function drawParagraph(role, text, { maxWidth, alignment, ...style }) {
  return wrapText(text, maxWidth, style).flatMap((line, lineIndex) =>
    transformShapes(alignShapes([drawText(role, line, style)], alignment), {
      y: lineIndex * style.size * LINE_HEIGHT_EM,
    }),
  );
}
