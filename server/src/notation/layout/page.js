/** Page geometry, in the points of a phone that shows the page at its full width. */
export const PAGE = { width: 350, height: 520, left: 15, right: 338, top: 14, bottom: 498 };
