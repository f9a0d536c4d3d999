import { drawGroup } from "./svg.js";

/**
 * Maps a scene, in millimetres, into `frame`. `focus` is the [x, y, width, height] that must stay
 * visible; it is centred, at the largest scale that fits.
 */
export function createCamera(focus, frame, { isMirrored = false } = {}) {
  const [x, y, width, height] = focus;
  const scale = Math.min(frame.width / width, frame.height / height);
  const scaleX = isMirrored ? -scale : scale;
  const offsetX = frame.width / 2 - (x + width / 2) * scaleX;
  const offsetY = frame.height / 2 - (y + height / 2) * scale;
  return {
    projectPoint: (point) => [offsetX + point[0] * scaleX, offsetY + point[1] * scale],
    drawScene: (...children) =>
      drawGroup(`matrix(${scaleX} 0 0 ${scale} ${offsetX} ${offsetY})`, children),
  };
}
