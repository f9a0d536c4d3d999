/**
 * The currencies in which a lesson can be priced. `digits` is the minor unit's exponent, the same
 * in ISO 4217 and at Stripe. The bounds are roughly 1 and 1,000 US dollars.
 */
export const CURRENCIES = [
  { code: "USD", digits: 2, minPriceMinor: 100, maxPriceMinor: 100_000 },
  { code: "EUR", digits: 2, minPriceMinor: 100, maxPriceMinor: 100_000 },
  { code: "GBP", digits: 2, minPriceMinor: 100, maxPriceMinor: 100_000 },
  { code: "CAD", digits: 2, minPriceMinor: 200, maxPriceMinor: 150_000 },
  { code: "AUD", digits: 2, minPriceMinor: 200, maxPriceMinor: 150_000 },
  { code: "SGD", digits: 2, minPriceMinor: 200, maxPriceMinor: 150_000 },
  { code: "MYR", digits: 2, minPriceMinor: 500, maxPriceMinor: 500_000 },
  { code: "HKD", digits: 2, minPriceMinor: 1000, maxPriceMinor: 800_000 },
  { code: "CNY", digits: 2, minPriceMinor: 1000, maxPriceMinor: 800_000 },
  { code: "JPY", digits: 0, minPriceMinor: 200, maxPriceMinor: 150_000 },
  { code: "KRW", digits: 0, minPriceMinor: 2000, maxPriceMinor: 1_500_000 },
];

export function getCurrency(code) {
  const currency = CURRENCIES.find((candidate) => candidate.code === code);
  if (!currency) throw new RangeError(`code must be a supported currency, received ${code}`);
  return currency;
}

export function formatPrice(priceMinor, code) {
  const format = new Intl.NumberFormat("en-GB", { style: "currency", currency: code });
  return format.format(priceMinor / 10 ** getCurrency(code).digits);
}
