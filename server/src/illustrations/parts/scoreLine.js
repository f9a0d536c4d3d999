import { renderExcerpt } from "../../notation/index.js";
import { parseExcerpt } from "../parseExcerpt.js";
import { drawGroup } from "../svg.js";

const CARD_PADDING = 8;
const MAX_SCALE = 1.9;

/** Draws ABC `notes` as scores print them, centred in the card. */
export function drawScoreLine(notes, card) {
  const svg = renderExcerpt(parseExcerpt(notes));
  const [width, height] = /viewBox="([^"]+)"/.exec(svg)[1].split(" ").slice(2).map(Number);
  const scale = Math.min(
    (card.width - 4 * CARD_PADDING) / width,
    (card.height - 2 * CARD_PADDING) / height,
    MAX_SCALE,
  );
  const offset = `${(card.width - width * scale) / 2} ${(card.height - height * scale) / 2}`;
  return drawGroup(`translate(${offset}) scale(${scale})`, svg);
}
