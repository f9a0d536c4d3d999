import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "../../src/durations.js";
import { advanceTime, runDueJobs } from "../support/jobs.js";
import {
  assertRefusal,
  collectMail,
  collectRefunds,
  createChargedCheckout,
  createConfirmedBooking,
  createHold,
  createOpenCheckout,
  createSharedBookingApp,
  isSlotOpen,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const { ledger, controls, deliverWebhooks } = app.fakeProcessor;
const FULL_REFUND = [[4500, "succeeded"]];

function countCheckouts(booking) {
  return ledger.listSessions().filter((item) => item.client_reference_id === booking.id).length;
}

test("a payment confirms the booking and takes the slot off the calendar", async () => {
  const { booking, slot, checkout } = await createConfirmedBooking(app);
  await advanceTime(app, HOUR_MS);

  assert.deepEqual([booking.state, booking.paymentRef], ["confirmed", checkout.payment_intent.id]);
  assert.equal(await isSlotOpen(app, slot), false);
  assert.deepEqual(await collectRefunds(app, checkout), []);
});

test("a failed payment reopens the slot", async () => {
  const { checkout, slot, getBooking } = await createOpenCheckout(app);

  ledger.submitPayment(checkout.id, "failure");
  await deliverWebhooks(app);

  const { state, failureReason } = await getBooking();
  assert.deepEqual([state, failureReason], ["payment_failed", "declined"]);
  assert.equal(await isSlotOpen(app, slot), true);
});

test("a completed checkout that is unpaid keeps the hold without confirming it", async () => {
  const { checkout, learnerClient, bookingPath } = await createOpenCheckout(app);
  ledger.submitPayment(checkout.id, "hang");
  await deliverWebhooks(app);

  const { state, paymentStatus } = readJson(await learnerClient.post(`${bookingPath}/release`));

  assert.deepEqual([state, paymentStatus], ["pending_payment", "processing"]);
});

test("a payment that hangs past the hold and then succeeds is refunded without a webhook", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);
  ledger.submitPayment(checkout.id, "hang");
  await advanceTime(app, 10 * MINUTE_MS);
  assert.equal((await getBooking()).failureReason, "expired");

  ledger.settlePayment(checkout.id, "success");
  await advanceTime(app, 10 * MINUTE_MS);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("a late payer is refunded and told so, and the new booker keeps the slot", async () => {
  const latePayer = await createOpenCheckout(app);
  app.clock.advanceBy(11 * MINUTE_MS);
  const { slot, teacherClient } = latePayer;
  const newBooker = await createConfirmedBooking(app, { slot, teacherClient });

  ledger.submitPayment(latePayer.checkout.id, "success");
  await deliverWebhooks(app);

  assert.deepEqual(await collectRefunds(app, latePayer.checkout), FULL_REFUND);
  const { state, refundStatus } = await latePayer.getBooking();
  assert.deepEqual([state, refundStatus], ["payment_failed", "succeeded"]);
  assert.equal((await newBooker.getBooking()).state, "confirmed");
  const [message] = await collectMail(app, latePayer.learnerClient.user.email);
  assert.equal(message.subject, "Your payment is refunded");
});

test("reconciliation confirms a charge whose webhook never arrives", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);
  await advanceTime(app, MINUTE_MS);
  ledger.submitPayment(checkout.id, "success");

  await advanceTime(app, 20_000);

  assert.equal((await getBooking()).state, "confirmed");
});

test("the return page confirms a charge before its webhook arrives", async () => {
  const { checkout, getBooking } = await createChargedCheckout(app);

  await app.inject(checkout.success_url.replace("{CHECKOUT_SESSION_ID}", checkout.id));

  assert.equal((await getBooking()).state, "confirmed");
});

test("opening the return page without paying confirms nothing", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);

  await app.inject(checkout.success_url.replace("{CHECKOUT_SESSION_ID}", checkout.id));

  assert.equal((await getBooking()).state, "pending_payment");
});

test("a charge made in the hold's last second is confirmed at expiry", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);
  await advanceTime(app, 10 * MINUTE_MS - 1000);
  ledger.submitPayment(checkout.id, "success");

  await advanceTime(app, 1000);

  assert.equal((await getBooking()).state, "confirmed");
});

test("leaving after paying confirms the booking", async () => {
  const { learnerClient, bookingPath } = await createChargedCheckout(app);

  assert.equal(readJson(await learnerClient.post(`${bookingPath}/release`)).state, "confirmed");
});

test("a charge discovered after the lesson's start is refunded", async () => {
  const { checkout } = await createChargedCheckout(app, { hoursUntilStart: 1 });

  await advanceTime(app, HOUR_MS);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("a charge hidden by an outage at expiry is refunded when the processor returns", async () => {
  const { checkout, slot } = await createChargedCheckout(app);
  controls.getFault = () => "outage";
  await advanceTime(app, 10 * MINUTE_MS);
  assert.equal(await isSlotOpen(app, slot), true);

  controls.getFault = () => null;
  await advanceTime(app, MINUTE_MS);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("abandoning the payment and booking again needs a new payment", async () => {
  const { learnerClient, teacherClient, slot, bookingPath } = await createOpenCheckout(app);
  await learnerClient.post(`${bookingPath}/release`);

  const second = await createOpenCheckout(app, { learnerClient, teacherClient, slot });
  await deliverWebhooks(app);
  await runDueJobs(app);

  assert.equal((await second.getBooking()).state, "pending_payment");
  assert.equal(second.checkout.status, "open");
});

test("a failure to create the payment releases the slot", async () => {
  const { learnerClient, bookingPath, slot, getBooking } = await createHold(app);
  controls.getFault = () => "outage";

  assertRefusal(await learnerClient.post(`${bookingPath}/pay`), 502, "payment_unavailable");

  assert.equal((await getBooking()).failureReason, "processor_unavailable");
  assert.equal(await isSlotOpen(app, slot), true);
});

test("a double tap on Pay opens one checkout", async () => {
  const { learnerClient, bookingPath, booking } = await createHold(app);

  const responses = await Promise.all([1, 2].map(() => learnerClient.post(`${bookingPath}/pay`)));

  assert.equal(readJson(responses[0]).paymentUrl, readJson(responses[1]).paymentUrl);
  assert.equal(countCheckouts(booking), 1);
});

test("a second tap while the processor handles the first keeps the hold", async () => {
  const { learnerClient, bookingPath, getBooking } = await createHold(app);
  controls.getFault = () => "conflict";

  assertRefusal(await learnerClient.post(`${bookingPath}/pay`), 409, "payment_starting");

  assert.equal((await getBooking()).state, "pending_payment");
});

test("a lost response from the processor creates no second checkout", async () => {
  const { learnerClient, bookingPath, booking } = await createHold(app);
  const faults = ["lostResponse"];
  controls.getFault = () => faults.pop();

  readJson(await learnerClient.post(`${bookingPath}/pay`));

  assert.equal(countCheckouts(booking), 1);
});

test("refuses to pay twice", async () => {
  const { learnerClient, bookingPath } = await createConfirmedBooking(app);

  assertRefusal(await learnerClient.post(`${bookingPath}/pay`), 409, "already_paid");
});

test("confirms an unreported charge instead of opening its checkout again", async () => {
  const { learnerClient, bookingPath, getBooking } = await createChargedCheckout(app);

  assertRefusal(await learnerClient.post(`${bookingPath}/pay`), 409, "already_paid");

  assert.equal((await getBooking()).state, "confirmed");
});

test("refuses to pay after the hold has expired", async () => {
  const { learnerClient, bookingPath } = await createHold(app);
  app.clock.advanceBy(10 * MINUTE_MS);

  assertRefusal(await learnerClient.post(`${bookingPath}/pay`), 409, "hold_expired");
});

test("charges and states a price in yen as it was entered", async () => {
  const profile = { priceMinor: 6500, currency: "JPY" };
  const { booking, checkout, learnerClient } = await createConfirmedBooking(app, { profile });

  assert.deepEqual([checkout.amount_total, checkout.currency], [6500, "jpy"]);
  assert.equal(booking.currencyDigits, 0);
  assert.match((await collectMail(app, learnerClient.user.email))[0].text, /¥6,500\n/);
});

test("accepts a note of 300 characters and refuses 301", async () => {
  const { learnerClient, bookingPath } = await createHold(app);

  readJson(await learnerClient.post(`${bookingPath}/pay`, { note: "筝".repeat(300) }));
  const response = await learnerClient.post(`${bookingPath}/pay`, { note: "筝".repeat(301) });

  assertRefusal(response, 400, "invalid_request");
});
