import fc from "fast-check";
import { continueDialTurn, getDialPoint, isOnDialRing, startDialTurn } from "./dialGeometry";

const SIZE = 200;

function getTouch(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: 100 + 80 * Math.sin(radians), y: 100 - 80 * Math.cos(radians) };
}

test("the knob stays under the finger", () => {
  const turn = startDialTurn(60, getDialPoint(60, 0.4, SIZE), SIZE);

  expect(continueDialTurn(turn, getDialPoint(150, 0.4, SIZE), SIZE).bpm).toBe(150);
});

test("turning one way never moves the tempo the other way or out of range", () => {
  const property = fc.property(
    fc.integer({ min: 30, max: 240 }),
    fc.integer({ min: 0, max: 359 }),
    fc.constantFrom(1, -1),
    fc.array(fc.integer({ min: 1, max: 120 }), { maxLength: 30, size: "max" }),
    (bpm, startDegrees, direction, rotations) => {
      let degrees = startDegrees;
      let turn = startDialTurn(bpm, getTouch(degrees), SIZE);
      return rotations.every((rotation) => {
        const previousBpm = turn.bpm;
        degrees += direction * rotation;
        turn = continueDialTurn(turn, getTouch(degrees), SIZE);
        return direction * (turn.bpm - previousBpm) >= 0 && turn.bpm >= 30 && turn.bpm <= 240;
      });
    },
  );

  expect(fc.check(property, { seed: 5 }).counterexample).toBeNull();
});

test("only the ring takes a touch", () => {
  const touches = [getTouch(40), { x: 100, y: 100 }, { x: 0, y: 0 }];

  expect(touches.map((touch) => isOnDialRing(touch, SIZE))).toEqual([true, false, false]);
});
