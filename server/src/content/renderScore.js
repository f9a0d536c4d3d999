import sharp from "sharp";
import { engraveScore, renderCover } from "../notation/index.js";
import { convertScannedPages } from "./scannedPages.js";

// No image is processed twice, so the operation cache would only retain memory.
sharp.cache(false);

async function renderNotation(metadata, score) {
  const { pages, playback, techniqueIds, durationSec } = await engraveScore({ metadata, score });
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
