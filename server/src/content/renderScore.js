import sharp from "sharp";
import { engraveScore, renderCover } from "../notation/index.js";
import { ImportError } from "./ImportError.js";
import { MAX_PAGE_COUNT } from "./limits.js";
import { convertScannedPages } from "./scannedPages.js";

// No image is processed twice, so the operation cache would only retain memory.
sharp.cache(false);

async function renderNotation(metadata, score) {
  const { pages, playback, techniqueIds, durationSec } = await engraveScore({ metadata, score });
  if (pages.length > MAX_PAGE_COUNT) {
    throw new ImportError(`the score has ${pages.length} pages; the limit is ${MAX_PAGE_COUNT}`);
  }
  return {
    pages: pages.map((page) => ({ ...page, extension: "png" })),
    playback,
    techniqueIds,
    durationSec: Math.round(durationSec),
  };
}

async function renderScan({ techniqueIds }, pagePaths) {
  const pages = await convertScannedPages(pagePaths);
  return { pages, playback: null, techniqueIds, durationSec: null };
}

/** Returns `{ cover, pages, playback, techniqueIds, durationSec }` for the result of parseScore. */
export async function renderScore({ metadata, score }, { pagePaths }) {
  const rendering = await (score
    ? renderNotation(metadata, score)
    : renderScan(metadata, pagePaths));
  return { ...rendering, cover: { data: await renderCover(metadata), extension: "png" } };
}
