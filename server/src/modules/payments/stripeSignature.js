import { createHmac, timingSafeEqual } from "node:crypto";

const TOLERANCE_SEC = 300;

function getHeaderValues(header, name) {
  return header
    .split(",")
    .filter((part) => part.startsWith(`${name}=`))
    .map((part) => part.slice(name.length + 1));
}

/** Checks a Stripe-Signature header, which has several `v1` values while a secret is rotated. */
export function isValidSignature({ rawBody, header = "", secret, now }) {
  const [timestamp] = getHeaderValues(header, "t");
  const isRecent = Math.abs(now.getTime() / 1000 - Number(timestamp)) <= TOLERANCE_SEC;
  if (!isRecent) return false;
  const expected = createHmac("sha256", secret).update(`${timestamp}.`).update(rawBody).digest();
  return getHeaderValues(header, "v1")
    .map((signature) => Buffer.from(signature, "hex"))
    .some((actual) => actual.length === expected.length && timingSafeEqual(actual, expected));
}
