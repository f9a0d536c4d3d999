import { COLOURS } from "./drawing/colours.js";
import { serializeShapes } from "./drawing/shapes.js";
import { createSvg, rasterizeSvg } from "./drawing/svg.js";
import { layOutPages } from "./layout/layOutPages.js";
import { createFileError } from "./notationError.js";
import { buildPlayback, getDurationSec, listTechniqueIds } from "./playback.js";

const MAX_PAGE_BYTES = 100_000;
const PAGE_COLOUR_COUNT = 16;
/** Pixels per point. A page that exceeds MAX_PAGE_BYTES is drawn again at the next value. */
const PAGE_SCALES = [5, 4, 3];

async function renderPage({ shapes, width, height }) {
  const background = `<rect width="100%" height="100%" fill="${COLOURS.page}"/>`;
  const markup = background + serializeShapes(shapes);
  for (const scale of PAGE_SCALES) {
    const data = await rasterizeSvg(createSvg(markup, { width, height, scale }), PAGE_COLOUR_COUNT);
    if (data.length <= MAX_PAGE_BYTES)
      return { data, width: width * scale, height: height * scale };
  }
  throw createFileError(`a page is too dense to fit in ${MAX_PAGE_BYTES} bytes`);
}

/**
 * Returns `{ pages: [{ data, width, height }], playback, techniqueIds, durationSec }`.
 * `metadata` must hold `title` and `tempoBpm`. Throws a NotationError for what cannot be drawn.
 */
export async function engraveScore({ metadata, score }) {
  const layouts = layOutPages({ metadata, score });
  const playback = buildPlayback(
    score,
    layouts.flatMap((layout) => layout.barRectangles),
  );
  const pages = [];
  for (const layout of layouts) pages.push(await renderPage(layout));
  return {
    pages,
    playback,
    techniqueIds: listTechniqueIds(playback.notes),
    durationSec: getDurationSec(score, metadata.tempoBpm),
  };
}
