const PRICE_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+)(?:[.,](\d{1,2}))?$/;

/** Formats "$45", "$45.50" or "¥6,000". `currencyDigits` is the exponent of the minor unit. */
export function formatPrice({ priceMinor, currency, currencyDigits }) {
  const amount = priceMinor / 10 ** currencyDigits;
  const fractionDigits = Number.isInteger(amount) ? 0 : currencyDigits;
  return amount.toLocaleString("en", {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats a price for a text field: "45" or "45.50". */
export function formatPriceInput({ priceMinor, currencyDigits }) {
  const amount = priceMinor / 10 ** currencyDigits;
  return amount.toFixed(Number.isInteger(amount) ? 0 : currencyDigits);
}

/** Converts "45.50", "45,5" or "6,000" to minor units. Returns null for any other text. */
export function parsePrice(text, currencyDigits) {
  const match = text.normalize("NFKC").replace(/\s/g, "").match(PRICE_PATTERN);
  if (!match) return null;
  const [, wholePart, fractionPart = ""] = match;
  if (fractionPart.length > currencyDigits) return null;
  return Number(wholePart.replaceAll(",", "") + fractionPart.padEnd(currencyDigits, "0"));
}
