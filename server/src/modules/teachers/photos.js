import sharp from "sharp";
import { ApiError } from "../../http/ApiError.js";

export const MAX_PHOTO_BYTES = 6 * 1024 * 1024;

const MAX_PIXEL_COUNT = 52_000_000;
const PHOTO_SIZE = 512;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

function createUnreadableError() {
  return new ApiError(422, "photo_unreadable", "Choose a JPEG, PNG or WebP photo");
}

/** Returns an upright, square JPEG. sharp writes no EXIF, GPS or other metadata unless asked to. */
export async function resizePhoto(data) {
  if (data.length === 0) throw createUnreadableError();
  const image = sharp(data, { limitInputPixels: false });
  const metadata = await image.metadata().catch(() => null);
  if (!ACCEPTED_FORMATS.includes(metadata?.format)) throw createUnreadableError();
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new ApiError(422, "photo_too_large", "Choose a photo of at most 50 megapixels");
  }
  return image
    .autoOrient()
    .resize(PHOTO_SIZE, PHOTO_SIZE, { fit: "cover" })
    .flatten({ background: "#FFFFFF" })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(createUnreadableError()));
}
