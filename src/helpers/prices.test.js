import fc from "fast-check";
import { formatPrice, formatPriceInput, parsePrice } from "./prices";

test.each([
  [4500, "USD", 2, "$45"],
  [4550, "GBP", 2, "£45.50"],
  [6000, "JPY", 0, "¥6,000"],
])("formats %i %s", (priceMinor, currency, currencyDigits, expected) => {
  expect(formatPrice({ priceMinor, currency, currencyDigits })).toBe(expected);
});

test.each([
  ["45", 2, 4500],
  [" 45.5 ", 2, 4550],
  ["19,99", 2, 1999],
  ["４５．５０", 2, 4550],
  ["1,000", 2, 100_000],
  ["6,000", 0, 6000],
  ["6.000", 0, null],
  ["60.5", 0, null],
  ["45.505", 2, null],
  ["-45", 2, null],
  ["1e3", 2, null],
  ["", 2, null],
])("parses %j with %i digits as %p", (text, currencyDigits, expected) => {
  expect(parsePrice(text, currencyDigits)).toBe(expected);
});

test("a price survives a round trip through its text field", () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1_500_000 }),
    fc.constantFrom(0, 2),
    (priceMinor, currencyDigits) => {
      const text = formatPriceInput({ priceMinor, currencyDigits });
      expect(parsePrice(text, currencyDigits)).toBe(priceMinor);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 500 });
});
