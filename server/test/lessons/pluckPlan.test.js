import assert from "node:assert/strict";
import { test } from "node:test";
import { createPluckPlan, formatActiveFingers } from "../../src/illustrations/views/pluckPlan.js";

/** Returns how many strings beyond its own string, away from the player, the pick is drawn. */
function getPickDisplacement(move, phase) {
  const [stroke] = createPluckPlan({ fingers: { index: { string: 11, move } }, phase }).strokes;
  return stroke.endOffset - stroke.offset;
}

test("an inward stroke starts on the far side of its string and ends on the near side", () => {
  assert.ok(getPickDisplacement("in", "before") > 0);
  assert.ok(getPickDisplacement("in", "after") < 0);
});

test("an outward stroke starts on the near side of its string and ends on the far side", () => {
  assert.ok(getPickDisplacement("out", "before") < 0);
  assert.ok(getPickDisplacement("out", "after") > 0);
});

test("the legend omits a resting finger", () => {
  const fingers = { middle: { string: 13, move: "in" }, thumb: { string: 8, move: "rest" } };

  assert.equal(formatActiveFingers({ fingers }), "Middle finger");
});

test("the legend names both fingers of a pinch", () => {
  const fingers = { thumb: { string: 8, move: "out" }, index: { string: 11, move: "in" } };

  assert.equal(formatActiveFingers({ fingers }), "Thumb + index");
});
