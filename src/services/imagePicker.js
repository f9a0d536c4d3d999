import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.85;

/** Encoding again converts HEIC, which the server does not read, and drops the EXIF location. */
async function encodeAsJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return result.base64;
}

export function createImagePickerService() {
  return {
    /** Resolves to a Base64 image, or to null when cancelled. The system's picker needs no permission. */
    async pickPhoto() {
      const { canceled, assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsEditing: true,
        aspect: [1, 1],
      });
      return canceled ? null : encodeAsJpeg(assets[0]);
    },
  };
}
