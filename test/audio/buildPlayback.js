const BARS_PER_LINE = 2;
const LINE_HEIGHT = 0.1;

export function buildNote(fields) {
  const midi = fields.midi ?? 62;
  return {
    orderIndex: 0,
    startQuarters: 0,
    durationQuarters: 1,
    midi,
    stringMidi: midi,
    targetMidi: null,
    hand: "right",
    techniqueIds: [],
    chordIndex: 0,
    chordSize: 1,
    graceOffset: 0,
    ...fields,
  };
}

/**
 * Builds a score's `playback` from partial bars, which default to 4/4. Each bar holds one note per
 * beat, whose MIDI number is 62 plus the bar's index.
 */
export function buildPlayback({ bars: partialBars, barOrder, tempoBeatQuarters = 1 }) {
  const firstNumber = partialBars[0].offsetQuarters ? 0 : 1;
  const bars = partialBars.map((bar, index) => {
    const { beatCount = 4, beatQuarters = 1, offsetQuarters = 0 } = bar;
    const lineIndex = Math.floor(index / BARS_PER_LINE);
    return {
      number: firstNumber + index,
      pageIndex: 0,
      lineIndex,
      x: (index % BARS_PER_LINE) / BARS_PER_LINE,
      y: (lineIndex + 1) * LINE_HEIGHT,
      width: 1 / BARS_PER_LINE,
      height: LINE_HEIGHT,
      beatCount,
      beatQuarters,
      offsetQuarters,
      lengthQuarters: beatCount * beatQuarters - offsetQuarters,
      ...bar,
    };
  });
  const order = barOrder ?? bars.map((_, index) => index);
  const notes = [];
  let barStartQuarters = 0;
  order.forEach((barIndex, orderIndex) => {
    const { lengthQuarters, beatQuarters: durationQuarters } = bars[barIndex];
    for (let quarters = 0; quarters < lengthQuarters; quarters += durationQuarters) {
      const startQuarters = barStartQuarters + quarters;
      notes.push(buildNote({ orderIndex, startQuarters, durationQuarters, midi: 62 + barIndex }));
    }
    barStartQuarters += lengthQuarters;
  });
  return { tempoBeatQuarters, bars, barOrder: order, notes };
}
