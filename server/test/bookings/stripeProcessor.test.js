import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { createDevConfig } from "../../dev/createDevConfig.js";
import { startFakeProcessor } from "../../dev/fakeProcessor/startFakeProcessor.js";
import { CURRENCIES } from "../../src/modules/payments/currencies.js";
import { isValidSignature } from "../../src/modules/payments/stripeSignature.js";
import { createTestClock } from "../support/createTestClock.js";

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const clock = createTestClock();
const now = clock.getNow();
const CHECKOUT = {
  bookingId: "booking-1",
  amountMinor: 4500,
  currency: "USD",
  holdExpiresAt: now,
  returnUrl: "https://api.yanzhu.example/payments/return",
};

async function startProcessor(t, adapterOptions) {
  const fakeProcessor = await startFakeProcessor({
    config: createDevConfig(),
    clock,
    adapterOptions: { retryDelaysMs: [0, 0], ...adapterOptions },
  });
  t.after(fakeProcessor.stopProcessor);
  const requests = [];
  fakeProcessor.controls.onRequest = (operationName, request) => requests.push(request);
  return { ...fakeProcessor, requests };
}

function createSignature(rawBody, timestamp) {
  return createHmac("sha256", "whsec_1").update(`${timestamp}.${rawBody}`).digest("hex");
}

function checkSignature(rawBody, header) {
  return isValidSignature({ rawBody, header, secret: "whsec_1", now });
}

test("sends a pinned version, and nothing about the booking but its price and id", async (t) => {
  const { paymentProcessor, requests } = await startProcessor(t);

  await paymentProcessor.createCheckout(CHECKOUT);

  const [{ headers, body }] = requests;
  assert.equal(headers["stripe-version"], "2026-12-16.endive");
  assert.deepEqual(
    { ...body },
    {
      mode: "payment",
      client_reference_id: "booking-1",
      "payment_intent_data[metadata][booking_id]": "booking-1",
      "allowed_payment_method_types[0]": "card",
      "adaptive_pricing[enabled]": "false",
      "line_items[0][quantity]": "1",
      "line_items[0][price_data][currency]": "usd",
      "line_items[0][price_data][unit_amount]": "4500",
      "line_items[0][price_data][product_data][name]": "Guzheng lesson",
      expires_at: String(now.getTime() / 1000 + 31 * 60),
      success_url: `${CHECKOUT.returnUrl}?result=submitted&checkoutId={CHECKOUT_SESSION_ID}`,
      cancel_url: `${CHECKOUT.returnUrl}?result=cancelled`,
    },
  );
});

// Stripe creates the PaymentIntent at the first card attempt, while the session is still open.
for (const [sessionStatus, intentStatus, expectedStatus] of [
  ["open", "requires_payment_method", "open"],
  ["open", "requires_action", "open"],
  ["expired", "canceled", "expired"],
  ["expired", "processing", "processing"],
  ["expired", "succeeded", "paid"],
]) {
  test(`an ${sessionStatus} session with a PaymentIntent in ${intentStatus} is ${expectedStatus}`, async (t) => {
    const { paymentProcessor, ledger } = await startProcessor(t);
    const { id } = await paymentProcessor.createCheckout(CHECKOUT);
    ledger.getSession(id).payment_intent = { id: "pi_1", status: intentStatus };

    const { status, paymentRef } = await (sessionStatus === "open"
      ? paymentProcessor.getCheckout(id)
      : paymentProcessor.closeCheckout(id));

    assert.deepEqual([status, paymentRef], [expectedStatus, "pi_1"]);
  });
}

test("rejects after its timeouts when the processor never answers", async (t) => {
  const { paymentProcessor, controls } = await startProcessor(t, { attemptTimeoutMs: 50 });
  controls.getFault = () => "noResponse";

  await assert.rejects(paymentProcessor.createCheckout(CHECKOUT), {
    name: "PaymentProcessorError",
    message: /timeout/,
  });
});

test("does not retry a refusal", async (t) => {
  const { paymentProcessor, requests } = await startProcessor(t);

  await assert.rejects(paymentProcessor.createRefund("pi_unknown"), { httpStatus: 400 });

  assert.equal(requests.length, 1);
});

test("every currency has the minor-unit digits of ISO 4217", () => {
  for (const { code, digits } of CURRENCIES) {
    const format = new Intl.NumberFormat("en", { style: "currency", currency: code });
    assert.equal(digits, format.resolvedOptions().maximumFractionDigits, code);
  }
});

test("accepts a signature among others if and only if it is within 300 seconds", () => {
  const property = fc.property(
    fc.json(),
    fc.integer({ min: -600, max: 600 }),
    (rawBody, offsetSec) => {
      const timestamp = now.getTime() / 1000 + offsetSec;
      const header = `t=${timestamp},v1=${"0".repeat(64)},v1=${createSignature(rawBody, timestamp)},v0=1`;
      return checkSignature(rawBody, header) === Math.abs(offsetSec) <= 300;
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("rejects arbitrary signature headers without throwing", () => {
  const prefixes = fc.constantFrom("", `t=${now.getTime() / 1000},v1=`);
  const property = fc.property(
    prefixes,
    fc.string({ unit: "binary" }),
    (prefix, text) => !checkSignature("{}", prefix + text),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
