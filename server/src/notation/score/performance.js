/** Returns one hand's events in playing order, as `{ event, bar, orderIndex, startTicks }`. */
export function listPerformedEvents({ bars, barOrder }, handIndex) {
  let startTicks = 0;
  return barOrder.flatMap((barIndex, orderIndex) => {
    const bar = bars[barIndex];
    return bar.hands[handIndex].map((event) => {
      const performedEvent = { event, bar, orderIndex, startTicks };
      startTicks += event.ticks;
      return performedEvent;
    });
  });
}

export function hasPitch(event, midi) {
  return event.pitches.some((pitch) => pitch.midi === midi);
}
