import { createTapTempo } from "./tapTempo.js";

function recordTaps(timesMs) {
  const { recordTap } = createTapTempo();
  return timesMs.map((timeMs) => recordTap(timeMs));
}

test("gives a tempo from the second tap", () => {
  expect(recordTaps([0, 500])).toEqual([null, 120]);
});

test("averages the last four intervals only", () => {
  expect(recordTaps([0, 1900, 2300, 2900, 3300, 3900]).at(-1)).toBe(120);
});

test("starts again after a pause of more than 2 s", () => {
  expect(recordTaps([0, 300, 2301, 3301]).slice(2)).toEqual([null, 60]);
});

test("accepts taps 2 s apart as 30 BPM", () => {
  expect(recordTaps([0, 2000]).at(-1)).toBe(30);
});

test("clamps simultaneous taps to 240 BPM", () => {
  expect(recordTaps([0, 0]).at(-1)).toBe(240);
});
