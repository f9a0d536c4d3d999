import path from "node:path";
import sharp from "sharp";
import { ImportError } from "./ImportError.js";
import { MAX_SCAN_BYTES, MAX_SCAN_PIXELS, MAX_STORED_SCAN_BYTES } from "./limits.js";
import { readFileWithinLimit } from "./sourceFiles.js";

// Tried in order until the page fits MAX_STORED_SCAN_BYTES.
const ENCODING_STEPS = [
  { width: 1800, quality: 80 },
  { width: 1800, quality: 55 },
  { width: 1400, quality: 50 },
  { width: 1000, quality: 40 },
];
const MAX_HEIGHT_TO_WIDTH = 2;

function getResizeOptions({ width }) {
  return { width, height: width * MAX_HEIGHT_TO_WIDTH, fit: "inside", withoutEnlargement: true };
}

/** Returns upright, opaque sRGB pixels, which carry none of the file's metadata. */
async function decodePage(data) {
  const { format, width, height } = await sharp(data, { limitInputPixels: false }).metadata();
  if (format !== "png" && format !== "jpeg") throw new Error(`its format is ${format}`);
  if (width * height > MAX_SCAN_PIXELS) {
    throw new ImportError(`has ${width}x${height} pixels; the limit is ${MAX_SCAN_PIXELS} in all`);
  }
  return sharp(data, { autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .resize(getResizeOptions(ENCODING_STEPS[0]))
    .toColourspace("srgb")
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true });
}

async function convertPage(pagePath) {
  const fileName = path.basename(pagePath);
  const pixels = await decodePage(await readFileWithinLimit(pagePath, MAX_SCAN_BYTES)).catch(
    (error) => {
      const cause =
        error instanceof ImportError
          ? error.message
          : `is not a readable PNG or JPEG image: ${error.message.split("\n")[0]}`;
      throw new ImportError(`${fileName} ${cause}`);
    },
  );
  const { width, height, channels } = pixels.info;
  for (const step of ENCODING_STEPS) {
    const { data, info } = await sharp(pixels.data, { raw: { width, height, channels } })
      .resize(getResizeOptions(step))
      .jpeg({ quality: step.quality, mozjpeg: true })
      .toBuffer({ resolveWithObject: true });
    if (data.length <= MAX_STORED_SCAN_BYTES) {
      return { data, extension: "jpg", width: info.width, height: info.height };
    }
  }
  throw new ImportError(`${fileName} does not compress to ${MAX_STORED_SCAN_BYTES} bytes`);
}

/** Converts scans to page images, one at a time. Throws an ImportError that lists each bad page. */
export async function convertScannedPages(pagePaths) {
  const pages = [];
  const messages = [];
  for (const pagePath of pagePaths) {
    await convertPage(pagePath).then(
      (page) => pages.push(page),
      (error) => messages.push(error.message),
    );
  }
  if (messages.length > 0) throw new ImportError(...messages);
  return pages;
}
