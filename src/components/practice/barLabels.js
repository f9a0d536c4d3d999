export function formatBar(bar) {
  return bar.number === 0 ? "Pickup" : `Bar ${bar.number}`;
}

export function formatLoop({ firstBarIndex, lastBarIndex }, bars) {
  const [first, last] = [bars[firstBarIndex], bars[lastBarIndex]];
  // A pickup belongs with bar 1.
  const firstNumber = Math.max(1, first.number);
  return last.number > firstNumber ? `Bars ${firstNumber}–${last.number}` : formatBar(last);
}
