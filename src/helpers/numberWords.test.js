import { spellThreeDigitNumber } from "./numberWords";

test.each([
  [100, "one hundred"],
  [305, "three hundred and five"],
  [713, "seven hundred and thirteen"],
  [840, "eight hundred and forty"],
  [999, "nine hundred and ninety-nine"],
])("spells %i", (value, expected) => {
  expect(spellThreeDigitNumber(value)).toBe(expected);
});

test("no two three-digit numbers have the same words", () => {
  const spellings = Array.from({ length: 900 }, (_, index) => spellThreeDigitNumber(100 + index));
  expect(new Set(spellings).size).toBe(900);
});
