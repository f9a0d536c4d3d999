import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runOperatorCommand } from "../../src/cli/operatorCommands.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/durations.js";
import { advanceTime, runDueJobs } from "../support/jobs.js";
import {
  collectMail,
  collectRefunds,
  createConfirmedBooking,
  createOpenCheckout,
  createSharedBookingApp,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const { ledger, controls, deliverWebhooks } = app.fakeProcessor;
const FULL_REFUND = [[4500, "succeeded"]];

async function createCancelledBooking() {
  const scenario = await createConfirmedBooking(app);
  readJson(await scenario.learnerClient.post(`${scenario.bookingPath}/cancel`));
  return scenario;
}

function listFailedRefunds() {
  return runOperatorCommand(app, ["list-failed-refunds"]);
}

test("shows no refund for a cancelled hold that was never charged", async () => {
  const { learnerClient, bookingPath, getBooking } = await createOpenCheckout(app);

  assert.equal(readJson(await learnerClient.post(`${bookingPath}/cancel`)).refundStatus, null);
  await advanceTime(app, HOUR_MS);

  assert.equal((await getBooking()).refundStatus, null);
});

test("shows no refund after a refused cancellation", async () => {
  const scenario = await createConfirmedBooking(app, { hoursUntilStart: 12 });

  await scenario.learnerClient.post(`${scenario.bookingPath}/cancel`);

  assert.equal((await scenario.getBooking()).refundStatus, null);
});

test("shows a refund as pending until the processor has made it", async () => {
  const { getBooking } = await createCancelledBooking();
  assert.equal((await getBooking()).refundStatus, "pending");

  await runDueJobs(app);

  assert.equal((await getBooking()).refundStatus, "succeeded");
});

test("follows a pending refund to its end without a webhook", async () => {
  controls.refundStatus = "pending";
  const { checkout, getBooking } = await createCancelledBooking();
  await advanceTime(app, HOUR_MS);
  assert.equal((await getBooking()).refundStatus, "pending");

  ledger.settleRefund(checkout.payment_intent.id, "succeeded");
  await advanceTime(app, HOUR_MS);

  assert.equal((await getBooking()).refundStatus, "succeeded");
  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("refunds once when every response to the first attempt is lost", async () => {
  const { checkout, getBooking } = await createCancelledBooking();
  controls.getFault = (operation) => operation === "createRefund" && "lostResponse";
  await runDueJobs(app);

  await advanceTime(app, MINUTE_MS);

  assert.equal((await getBooking()).refundStatus, "succeeded");
  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("lists a refund that has used all its retries, and e-mails the operator", async () => {
  const { booking, getBooking } = await createCancelledBooking();
  controls.getFault = () => "outage";

  for (let attempt = 0; attempt < 13; attempt += 1) await advanceTime(app, DAY_MS);

  assert.equal((await getBooking()).refundStatus, "failed");
  assert.match(await listFailedRefunds(), new RegExp(`${booking.id}.*returned 503`));
  const [message] = await collectMail(app, app.config.operatorEmail);
  assert.match(message.text, new RegExp(`refund-booking ${booking.id}`));
});

test("lists a refund that the bank returns after it had succeeded", async () => {
  const { booking, checkout } = await createCancelledBooking();
  await runDueJobs(app);

  ledger.settleRefund(checkout.payment_intent.id, "failed");
  await deliverWebhooks(app);
  await runDueJobs(app);

  assert.match(await listFailedRefunds(), new RegExp(`${booking.id}.*expired_or_canceled_card`));
});

test("the operator can retry a failed refund", async () => {
  controls.refundStatus = "failed";
  const { booking, getBooking } = await createCancelledBooking();
  await runDueJobs(app);
  controls.refundStatus = "succeeded";

  await runOperatorCommand(app, ["refund-booking", booking.id]);
  await runDueJobs(app);

  assert.equal((await getBooking()).refundStatus, "succeeded");
  assert.doesNotMatch(await listFailedRefunds(), new RegExp(booking.id));
});

test("concurrent cancellations by the learner and the teacher refund once", async () => {
  const { learnerClient, teacherClient, bookingPath, checkout } = await createConfirmedBooking(app);

  const responses = await Promise.all([
    learnerClient.post(`${bookingPath}/cancel`),
    teacherClient.post(`${bookingPath}/cancel`, { reason: "Unwell" }),
  ]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 422]);
  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});
