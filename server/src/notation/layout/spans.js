import { isRest } from "../score/model.js";
import { hasPitch, listPerformedEvents } from "../score/performance.js";

/**
 * @typedef {object} Span An arc over the cells `startIndex` to `endIndex` of one hand.
 * @property {"tie" | "slur" | "tuplet"} role
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {"start" | "end"} [openSide] Set on half of a tie that a repeat or ending divides.
 * @property {number} [count] A tuplet's number.
 */

/** Returns, for each event, the indexes of its cells that have digits. */
function indexDigitCells(cells) {
  const indexesByEvent = new Map(cells.map((cell) => [cell.event, []]));
  cells.forEach((cell, index) => {
    if (!cell.isDash) indexesByEvent.get(cell.event).push(index);
  });
  return indexesByEvent;
}

function listInnerTies(indexesByEvent) {
  return [...indexesByEvent]
    .filter(([event]) => !isRest(event))
    .flatMap(([, indexes]) =>
      indexes.slice(1).map((endIndex, index) => ({ startIndex: indexes[index], endIndex })),
    );
}

/** Lists the ties between events, and flags the heads of a chord that is only partly tied. */
function linkTiedEvents(cells, indexesByEvent, performedEvents) {
  const ties = new Map();
  performedEvents.slice(1).forEach(({ event: nextEvent }, index) => {
    const { event } = performedEvents[index];
    const tiedPitches = event.pitches.filter(
      (pitch) => pitch.isTied && hasPitch(nextEvent, pitch.midi),
    );
    if (tiedPitches.length === 0) return;
    const startIndex = indexesByEvent.get(event).at(-1);
    const endIndex = indexesByEvent.get(nextEvent)[0];

    if (tiedPitches.length < Math.max(event.pitches.length, nextEvent.pitches.length)) {
      for (const { midi } of tiedPitches) {
        cells[startIndex].heads.find((head) => head.midi === midi).isTieStart = true;
        cells[endIndex].heads.find((head) => head.midi === midi).isTieEnd = true;
      }
    } else if (cells[endIndex - 1]?.event === event) {
      ties.set(`from ${startIndex}`, { startIndex, endIndex });
    } else {
      const outgoingTie = { startIndex, endIndex: startIndex, openSide: "end" };
      if (!ties.has(`from ${startIndex}`)) ties.set(`from ${startIndex}`, outgoingTie);
      ties.set(`to ${endIndex}`, { startIndex: endIndex, endIndex, openSide: "start" });
    }
  });
  return [...ties.values()];
}

function listTuplets(indexesByEvent) {
  const tuplets = [];
  for (const [{ tuplet }, indexes] of indexesByEvent) {
    if (tuplet?.isStart) tuplets.push({ startIndex: indexes[0], count: tuplet.count });
    if (tuplet) tuplets.at(-1).endIndex = indexes.at(-1);
  }
  return tuplets;
}

/** A slur that starts and ends on one event joins a grace note, whose hook already shows it. */
function listSlurs(indexesByEvent) {
  const slurs = [];
  const startIndexes = [];
  for (const [{ slurStartCount, slurEndCount }, indexes] of indexesByEvent) {
    const endCount = Math.min(slurEndCount, startIndexes.length);
    for (let count = 0; count < endCount; count += 1) {
      slurs.push({ startIndex: startIndexes.pop(), endIndex: indexes.at(-1) });
    }
    for (let count = slurEndCount - endCount; count < slurStartCount; count += 1) {
      startIndexes.push(indexes[0]);
    }
  }
  return slurs;
}

/** Sets `glissandoDirection` (1 up, -1 down) on the last cell of each gua-zou. */
function markGlissandi(cells, performedEvents) {
  performedEvents.forEach(({ event }, index) => {
    if (!event.techniqueIds.includes("gua-zou")) return;
    const targetMidi = performedEvents[index + 1].event.pitches.at(-1).midi;
    const cell = cells.findLast((candidate) => candidate.event === event);
    cell.glissandoDirection ??= targetMidi > event.pitches.at(-1).midi ? 1 : -1;
  });
}

/** Connects the `cells` of one hand through the whole score, and returns their spans. */
export function linkCells(cells, score, handIndex) {
  const indexesByEvent = indexDigitCells(cells);
  const performedEvents = listPerformedEvents(score, handIndex);
  markGlissandi(cells, performedEvents);
  const spansByRole = {
    tie: [
      ...listInnerTies(indexesByEvent),
      ...linkTiedEvents(cells, indexesByEvent, performedEvents),
    ],
    tuplet: listTuplets(indexesByEvent),
    slur: listSlurs(indexesByEvent),
  };
  return Object.entries(spansByRole).flatMap(([role, spans]) =>
    spans.map((span) => ({ role, ...span })),
  );
}
