import fc from "fast-check";

import { createBoardLayout } from "../helpers/boardLayout.js";
import { createStringTouches } from "./stringTouches.js";

const layout = createBoardLayout({ width: 700, height: 440, key: "D" });

const getPluckPoint = (position, id = 1) => ({ id, x: 650, y: layout.getStringY(position) });
const getPressPoint = (position, { id = 1, distance = 0 } = {}) => ({
  id,
  x: 10,
  y: layout.getStringY(position) + distance,
});

function createRecorder() {
  const clock = { time: 0 };
  const plucks = [];
  const bends = {};
  const touches = createStringTouches({
    layout,
    getTime: () => clock.time,
    onPluck: (pluck) => plucks.push(pluck),
    onBend: (stringIndex, semitones) => (bends[stringIndex] = semitones),
  });

  function dragThrough([firstPosition, ...positions]) {
    touches.startTouch(getPluckPoint(firstPosition));
    for (const position of positions) {
      clock.time += 0.016;
      touches.moveTouch(getPluckPoint(position));
    }
  }
  const getIndexes = () => plucks.map(({ stringIndex }) => stringIndex);
  return { touches, plucks, bends, dragThrough, getIndexes };
}

test("sounds the nearest string at once on touch-down", () => {
  const { touches, plucks } = createRecorder();

  touches.startTouch(getPluckPoint(6.6));

  expect(plucks).toEqual([{ stringIndex: 7, startTime: 0, gain: 1 }]);
});

test("sounds each crossed string once, in order and spread in time, however events fall", () => {
  const property = fc.property(
    fc.nat(20),
    fc.nat(20),
    fc.array(fc.nat(100), { maxLength: 30 }),
    (fromIndex, toIndex, percentages) => {
      const { dragThrough, plucks, getIndexes } = createRecorder();
      const distance = toIndex - fromIndex;
      const sortedPercentages = [0, ...percentages, 100].sort((a, b) => a - b);

      dragThrough(sortedPercentages.map((percentage) => fromIndex + (distance * percentage) / 100));

      const length = Math.abs(distance) + 1;
      expect(getIndexes()).toEqual(
        Array.from({ length }, (_, offset) => fromIndex + Math.sign(distance) * offset),
      );
      const gaps = plucks.slice(1).map((pluck, i) => pluck.startTime - plucks[i].startTime);
      expect(Math.min(...gaps)).toBeGreaterThan(0.0079);
    },
  );

  fc.assert(property, { seed: 1 });
});

test("sounds the strings again when the drag reverses", () => {
  const { dragThrough, getIndexes } = createRecorder();

  dragThrough([3, 6, 3]);

  expect(getIndexes()).toEqual([3, 4, 5, 6, 5, 4, 3]);
});

test("sounds nothing more for a finger that trembles between two strings", () => {
  const { dragThrough, getIndexes } = createRecorder();

  dragThrough([3.45, 3.6, 3.4, 3.65, 2.9]);

  expect(getIndexes()).toEqual([3]);
});

test("sounds only real strings when a drag leaves the board and returns", () => {
  const { dragThrough, getIndexes } = createRecorder();

  dragThrough([1, -4, 1]);

  expect(getIndexes()).toEqual([1, 0, 0, 1]);
});

test("follows several fingers separately", () => {
  const { touches, getIndexes } = createRecorder();

  touches.startTouch(getPluckPoint(2, 1));
  touches.startTouch(getPluckPoint(12, 2));
  touches.moveTouch(getPluckPoint(3, 1));
  touches.endTouch({ id: 1 });
  touches.moveTouch(getPluckPoint(11, 2));

  expect(getIndexes()).toEqual([2, 12, 3, 11]);
});

test.each([
  [0, 0.3],
  [15, 1],
  [24, 1],
  [50, 2],
  [400, 3],
])("a press left of the bridge, dragged %i points, bends by %f", (distance, semitones) => {
  const { touches, bends, plucks } = createRecorder();

  touches.startTouch(getPressPoint(12));
  touches.moveTouch(getPressPoint(12, { distance }));

  expect(bends[12]).toBeCloseTo(semitones);
  expect(plucks).toEqual([]);
});

test("keeps a string bent until its last finger lifts", () => {
  const { touches, bends } = createRecorder();
  touches.startTouch(getPressPoint(12, { id: 1 }));
  touches.startTouch(getPressPoint(12, { id: 2 }));

  touches.endTouch({ id: 1 });
  expect(bends[12]).toBeGreaterThan(0);
  touches.endTouch({ id: 2 });
  expect(bends[12]).toBe(0);
});

test("leaves nothing bent or tracked after a cancellation", () => {
  const { touches, bends, getIndexes } = createRecorder();
  touches.startTouch(getPressPoint(12, { id: 1 }));
  touches.startTouch(getPluckPoint(4, 2));

  touches.endAllTouches();
  touches.moveTouch(getPressPoint(12, { id: 1, distance: 50 }));
  touches.moveTouch(getPluckPoint(9, 2));

  expect(bends).toEqual({ 12: 0 });
  expect(getIndexes()).toEqual([4]);
});
