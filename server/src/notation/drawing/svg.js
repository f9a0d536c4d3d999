import sharp from "sharp";

/** Returns an SVG document that shows the box `bounds` of `markup` at `scale` pixels per point. */
export function createSvg(markup, { left = 0, top = 0, width, height, scale = 1 }) {
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  const viewBox = `viewBox="${left} ${top} ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${viewBox}>${markup}</svg>`;
}

/** Returns an indexed PNG. Flat colours need no dithering and little quantisation effort. */
export function rasterizeSvg(svg, colourCount) {
  return sharp(Buffer.from(svg))
    .png({ palette: true, colours: colourCount, dither: 0, effort: 1, compressionLevel: 7 })
    .toBuffer();
}
