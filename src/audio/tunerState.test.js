import fc from "fast-check";

import { applyPitchUpdate, compareWithTarget, INITIAL_TUNER_STATE } from "./tunerState.js";
import { getStringFrequencies, KEYS } from "./tunings.js";

const A4_INDEX = 13;
const AUTO = { targetsHz: getStringFrequencies("D"), pickedIndex: null };
const PICKED = { ...AUTO, pickedIndex: A4_INDEX };

const offsetA4 = (cents) => 440 * 2 ** (cents / 1200);

function applyCents(centsValues, { targets = AUTO, isSteady = true } = {}) {
  return centsValues.reduce(
    (state, cents) => applyPitchUpdate(state, { frequencyHz: offsetA4(cents), isSteady }, targets),
    INITIAL_TUNER_STATE,
  );
}

test.each([
  [-1200, "farLow"],
  [-100, "low"],
  [-6, "slightlyLow"],
  [-5, "inTune"],
  [5.4, "inTune"],
  [5.6, "slightlyHigh"],
  [100, "high"],
  [200, "farHigh"],
  [1200, "farHigh"],
])("%f cents from the picked string is %s", (cents, verdict) => {
  expect(compareWithTarget(offsetA4(cents), PICKED)).toMatchObject({ stringIndex: 13, verdict });
});

test("targets the nearest string of any key", () => {
  const property = fc.property(
    fc.constantFrom(...KEYS),
    fc.nat(20),
    fc.integer({ min: -99, max: 99 }),
    (key, stringIndex, cents) => {
      const targetsHz = getStringFrequencies(key);
      const frequencyHz = targetsHz[stringIndex] * 2 ** (cents / 1200);
      const reading = compareWithTarget(frequencyHz, { targetsHz, pickedIndex: null });
      expect(reading.stringIndex).toBe(stringIndex);
      expect(reading.cents).toBeCloseTo(cents);
    },
  );

  fc.assert(property, { seed: 1 });
});

test("ticks a string that stays in tune", () => {
  expect(applyCents(Array(6).fill(2)).tunedHzByIndex).toEqual({ [A4_INDEX]: 440 });
});

test("does not tick a string that is turned through its pitch", () => {
  expect(applyCents([-12, -8, -4, 0, 4, 8, 12, 16]).tunedHzByIndex).toEqual({});
});

test("does not tick from unsteady readings", () => {
  expect(applyCents(Array(20).fill(0), { isSteady: false }).tunedHzByIndex).toEqual({});
});

test("does not add up brief readings across silences", () => {
  const updates = [...Array(3).fill(440), null, ...Array(3).fill(440)];

  const state = updates.reduce(
    (current, frequencyHz) => applyPitchUpdate(current, { frequencyHz, isSteady: true }, AUTO),
    INITIAL_TUNER_STATE,
  );

  expect(state.tunedHzByIndex).toEqual({});
});

test.each([
  ["drifts by 8 cents", 8, 440],
  ["slips by 20 cents", -20, undefined],
  ["is picked while another is plucked", 500, 440],
])("updates the tick when the string %s", (_, cents, expectedHz) => {
  const state = applyCents([...Array(6).fill(0), ...Array(6).fill(cents)], { targets: PICKED });

  expect(state.tunedHzByIndex[A4_INDEX]).toBe(expectedHz);
});
