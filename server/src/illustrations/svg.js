import { formatPoint } from "./geometry.js";

/** Serialises an element. Attribute names are camelCase; no editor's text is ever an attribute. */
export function createElement(name, attributes, ...children) {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`)
    .join(" ");
  return `<${name} ${attributeText}>${joinElements(children)}</${name}>`;
}

/** Concatenates nested arrays of elements, and drops falsy entries. */
export function joinElements(elements) {
  return elements.flat(Infinity).filter(Boolean).join("");
}

export function drawGroup(transform, ...children) {
  return createElement("g", { transform }, children);
}

export function fillPath(pathData, fill, attributes = {}) {
  return createElement("path", { d: pathData, fill, ...attributes });
}

export function strokePath(pathData, stroke, strokeWidth, attributes = {}) {
  return fillPath(pathData, "none", {
    stroke,
    strokeWidth,
    strokeLinecap: "round",
    strokeLinejoin: "round",
    ...attributes,
  });
}

export function drawPolyline(points, stroke, strokeWidth, attributes) {
  return strokePath(`M${points.map(formatPoint).join("L")}`, stroke, strokeWidth, attributes);
}

export function drawCircle([cx, cy], radius, fill, attributes = {}) {
  return createElement("circle", { cx, cy, r: radius, fill, ...attributes });
}

export function drawRectangle([x, y, width, height], fill, attributes = {}) {
  return createElement("rect", { x, y, width, height, fill, ...attributes });
}

/** Draws `children` in a coordinate system whose origin is `point` and whose +x axis is `angle`. */
export function drawAt(point, angle, ...children) {
  return drawGroup(`translate(${formatPoint(point)}) rotate(${angle.toFixed(1)})`, children);
}
