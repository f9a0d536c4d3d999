import { COLOURS } from "../drawing/colours.js";
import { alignShapes, getBounds, transformShapes } from "../drawing/shapes.js";
import { assertDrawable, drawText } from "../drawing/text.js";
import { createFileError, NotationError } from "../notationError.js";
import { measureScore } from "./barSpacing.js";
import { drawHeader } from "./header.js";
import { breakLines } from "./lineBreaks.js";
import { PAGE } from "./page.js";
import { layOutSystem } from "./system.js";

const MAX_PAGE_COUNT = 40;
const SYSTEM_GAP = 13;
const MAX_EXTRA_SYSTEM_GAP = 16;
const HEADER_GAP = 10;
const BAR_RECTANGLE_PADDING = 4;

function assertDirectionsDrawable(bars) {
  for (const bar of bars) {
    for (const text of bar.hands.flat().flatMap((event) => event.directions)) {
      assertDrawable(text, { fieldName: `"${text}"`, barNumber: bar.number });
    }
  }
}

/** Lengthens the page before a last page that would hold one line only. */
function absorbOrphanSystem(pages) {
  const [previousPage, lastPage] = pages.slice(-2);
  if (lastPage?.systems.length !== 1) return;
  const [system] = pages.pop().systems;
  previousPage.systems.push(system);
  previousPage.bottom += SYSTEM_GAP + system.height;
}

/** Fills pages from the top. Returns `[{ top, bottom, systems }]`. */
function paginateSystems(systems, firstTop) {
  const pages = [{ top: firstTop, bottom: firstTop - SYSTEM_GAP, systems: [] }];
  for (const system of systems) {
    if (system.height > PAGE.bottom - PAGE.top) {
      const message = "the line that starts here has too many markings to fit on a page";
      throw new NotationError([{ barNumber: system.bars[0].number, message }]);
    }
    if (pages.at(-1).bottom + SYSTEM_GAP + system.height > PAGE.bottom) {
      pages.push({ top: PAGE.top, bottom: PAGE.top - SYSTEM_GAP, systems: [] });
    }
    pages.at(-1).systems.push(system);
    pages.at(-1).bottom += SYSTEM_GAP + system.height;
  }
  absorbOrphanSystem(pages);
  if (pages.length > MAX_PAGE_COUNT) {
    throw createFileError(`the score needs ${pages.length} pages; the limit is ${MAX_PAGE_COUNT}`);
  }
  return pages;
}

function drawPageNumber(pageIndex, pageCount, pageHeight) {
  if (pageCount === 1) return [];
  const style = { size: 8.5, font: "regular", colour: COLOURS.secondary };
  const label = drawText("page-number", `${pageIndex + 1} / ${pageCount}`, style);
  return alignShapes([label], { centreX: PAGE.width / 2, bottom: pageHeight - 7 });
}

/** Spreads the systems over a full page, or crops the last page to them. */
function composePage({ top, bottom, systems }, { pageIndex, pageCount, scale }) {
  const isLastPage = pageIndex === pageCount - 1;
  const height = isLastPage ? Math.ceil(bottom + PAGE.height - PAGE.bottom) : PAGE.height;
  const spareHeight = isLastPage ? 0 : PAGE.bottom - bottom;
  const gap = SYSTEM_GAP + Math.min(spareHeight / systems.length, MAX_EXTRA_SYSTEM_GAP);
  const shapes = drawPageNumber(pageIndex, pageCount, height);
  const barRectangles = [];
  let y = top;
  for (const system of systems) {
    const transform = { x: PAGE.left, y: y - system.top * scale, scale };
    shapes.push(...transformShapes(system.shapes, transform));
    for (const { left, right } of system.bars) {
      barRectangles.push({
        pageIndex,
        lineIndex: system.lineIndex,
        x: (PAGE.left + left * scale) / PAGE.width,
        y: (y - BAR_RECTANGLE_PADDING) / height,
        width: ((right - left) * scale) / PAGE.width,
        height: (system.height + 2 * BAR_RECTANGLE_PADDING) / height,
      });
    }
    y += system.height + gap;
  }
  return { shapes, width: PAGE.width, height, barRectangles };
}

/** Returns pages of `{ shapes, width, height, barRectangles }`; rectangles are page fractions. */
export function layOutPages({ metadata, score }) {
  assertDirectionsDrawable(score.bars);
  const header = drawHeader({ metadata, score });
  const { measuredBars, spansByHand } = measureScore(score);
  const { scale, lines } = breakLines(measuredBars, PAGE.right - PAGE.left);
  const systems = lines.map((line, lineIndex) => {
    const system = layOutSystem(line, spansByHand);
    return { ...system, lineIndex, height: (system.bottom - system.top) * scale };
  });
  const pages = paginateSystems(systems, getBounds(header).bottom + HEADER_GAP).map(
    (page, pageIndex, { length: pageCount }) => composePage(page, { pageIndex, pageCount, scale }),
  );
  pages[0].shapes.push(...header);
  return pages;
}
