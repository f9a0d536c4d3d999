import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  assertRefusal,
  collectMail,
  collectRefunds,
  createChargedCheckout,
  createOpenCheckout,
  createSharedBookingApp,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const { ledger, controls, pendingEvents, createWebhookRequest, deliverWebhooks } =
  app.fakeProcessor;

function sendEvent(event) {
  return app.inject(createWebhookRequest(event));
}

test("concurrent repeats of a webhook confirm once and send one e-mail", async () => {
  const { learnerClient, checkout, getBooking } = await createChargedCheckout(app);

  await Promise.all([1, 2, 3, 4].map(() => sendEvent(pendingEvents[0])));

  assert.equal((await getBooking()).state, "confirmed");
  assert.equal((await collectMail(app, learnerClient.user.email)).length, 1);
  assert.deepEqual(await collectRefunds(app, checkout), []);
});

test("a webhook repeated after a cancellation does not revive the booking", async () => {
  const { learnerClient, bookingPath, getBooking } = await createChargedCheckout(app);
  await sendEvent(pendingEvents[0]);
  await learnerClient.post(`${bookingPath}/cancel`);

  await sendEvent(pendingEvents[0]);

  assert.equal((await getBooking()).state, "cancelled_by_learner");
});

test("webhooks in reverse order end in the processor's final state", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);
  ledger.submitPayment(checkout.id, "hang");
  ledger.settlePayment(checkout.id, "success");

  pendingEvents.reverse();
  await deliverWebhooks(app);

  const { state, paymentStatus } = await getBooking();
  assert.deepEqual([state, paymentStatus], ["confirmed", "paid"]);
});

test("a charge that is reported after its payment had failed is refunded", async () => {
  const { checkout } = await createOpenCheckout(app);
  ledger.submitPayment(checkout.id, "failure");
  await deliverWebhooks(app);

  ledger.settlePayment(checkout.id, "success");
  await deliverWebhooks(app);

  assert.deepEqual(await collectRefunds(app, checkout), [[4500, "succeeded"]]);
});

const INVALID_REQUESTS = {
  "no signature": (event) => ({
    ...createWebhookRequest(event),
    headers: { "content-type": "application/json" },
  }),
  "another secret": (event) => createWebhookRequest(event, "whsec_other"),
  "an altered body": (event) => ({ ...createWebhookRequest(event), payload: "{}" }),
  "a signature 301 seconds old": (event) => {
    const request = createWebhookRequest(event);
    app.clock.advanceBy(301_000);
    return request;
  },
};

for (const [defect, createRequest] of Object.entries(INVALID_REQUESTS)) {
  test(`refuses a webhook with ${defect}`, async () => {
    const { getBooking } = await createChargedCheckout(app);

    assertRefusal(await app.inject(createRequest(pendingEvents[0])), 400, "invalid_signature");

    assert.equal((await getBooking()).state, "pending_payment");
  });
}

test("a signed webhook that claims a payment which the processor lacks confirms nothing", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);
  const object = { ...checkout, status: "complete", payment_status: "paid", amount_total: 1 };

  await sendEvent({ type: "checkout.session.completed", data: { object } });

  assert.equal((await getBooking()).state, "pending_payment");
});

for (const charge of [{ amount_total: 450 }, { currency: "jpy" }]) {
  test(`refunds a charge of ${JSON.stringify(charge)} for a price of 4500 USD cents`, async () => {
    const { checkout, getBooking } = await createOpenCheckout(app);
    Object.assign(checkout, charge);

    ledger.submitPayment(checkout.id, "success");
    await deliverWebhooks(app);

    assert.equal((await getBooking()).failureReason, "amount_mismatch");
    assert.deepEqual(await collectRefunds(app, checkout), [[checkout.amount_total, "succeeded"]]);
  });
}

test("acknowledges events about anything else in the processor's account", async () => {
  const subjects = [
    { object: "checkout.session", id: "cs_unknown" },
    { object: "refund", payment_intent: null },
    { object: "customer", id: "cus_1" },
  ];

  for (const object of subjects) {
    assert.equal((await sendEvent({ data: { object } })).statusCode, 204);
  }
});

test("asks for redelivery when the checkout cannot be read", async () => {
  await createChargedCheckout(app);
  controls.getFault = () => "outage";

  assert.equal((await sendEvent(pendingEvents[0])).statusCode, 500);
});
