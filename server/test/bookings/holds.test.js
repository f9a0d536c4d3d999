import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MINUTE_MS } from "../../src/durations.js";
import { createUserClient } from "../support/clients.js";
import { advanceJobClock, advanceTime, runDueJobs } from "../support/jobs.js";
import {
  assertRefusal,
  createConfirmedBooking,
  createHold,
  createOpenCheckout,
  createOpenSlot,
  createSharedBookingApp,
  createTeacherClient,
  isSlotOpen,
  PROFILE,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });

function requestHold(client, slot) {
  return client.post("/bookings", { slotId: slot.id });
}

function countStatusCode(responses, statusCode) {
  return responses.filter((response) => response.statusCode === statusCode).length;
}

test("holds a slot for 10 minutes and hides it from others", async () => {
  const { booking, slot } = await createHold(app);

  assert.equal(booking.state, "pending_payment");
  assert.equal(new Date(booking.holdExpiresAt) - app.clock.getNow(), 10 * MINUTE_MS);
  assert.equal(await isSlotOpen(app, slot), false);
});

test("tells the second learner that the time was just taken", async () => {
  const { slot } = await createHold(app);

  const response = await requestHold(await createUserClient(app), slot);

  assert.deepEqual(readJson(response, 409), {
    code: "slot_taken",
    message: "This time was just taken",
  });
});

test("tells a learner who asks again for their paid slot that it is theirs", async () => {
  const { learnerClient, slot } = await createConfirmedBooking(app);

  assertRefusal(await requestHold(learnerClient, slot), 409, "already_booked");
});

test("gives one slot to exactly one of 20 concurrent requests", async () => {
  const { slot } = await createOpenSlot(app);
  const clients = await Promise.all(Array.from({ length: 20 }, () => createUserClient(app)));

  const responses = await Promise.all(clients.map((client) => requestHold(client, slot)));

  assert.deepEqual([countStatusCode(responses, 201), countStatusCode(responses, 409)], [1, 19]);
});

test("the database refuses a second active booking of a slot", async () => {
  const { booking } = await createHold(app);
  const columns = "slot_id, teacher_id, start_at, end_at, price_minor, currency, created_at";

  const insertion = app.pool.query(
    `INSERT INTO bookings (${columns}, hold_expires_at)
     SELECT ${columns}, hold_expires_at FROM bookings WHERE id = $1`,
    [booking.id],
  );

  await assert.rejects(insertion, { constraint: "bookings_one_active_per_slot" });
});

test("returns the same unpaid hold when its learner repeats the request", async () => {
  const { learnerClient, slot, booking } = await createOpenCheckout(app);
  app.clock.advanceBy(MINUTE_MS);

  const { id, state, holdExpiresAt } = readJson(await requestHold(learnerClient, slot));

  assert.deepEqual(
    [id, state, holdExpiresAt],
    [booking.id, "pending_payment", booking.holdExpiresAt],
  );
});

test("limits a learner to three holds, even with concurrent requests", async () => {
  const teacherClient = await createTeacherClient(app);
  const learnerClient = await createUserClient(app);
  const slots = await Promise.all(
    [1, 2, 3, 4, 5].map((hoursUntilStart) =>
      createOpenSlot(app, { teacherClient, hoursUntilStart }),
    ),
  );

  const responses = await Promise.all(slots.map(({ slot }) => requestHold(learnerClient, slot)));

  assert.deepEqual([countStatusCode(responses, 201), countStatusCode(responses, 422)], [3, 2]);
});

test("refuses a teacher's hold on their own slot", async () => {
  const { teacherClient, slot } = await createOpenSlot(app);

  assertRefusal(await requestHold(teacherClient, slot), 403, "own_slot");
});

test("refuses a slot that has started", async () => {
  const { slot } = await createOpenSlot(app);
  app.clock.setNow(new Date(slot.startAt));

  assertRefusal(await requestHold(await createUserClient(app), slot), 409, "slot_unavailable");
});

test("refuses an unknown slot", async () => {
  const response = await requestHold(await createUserClient(app), { id: randomUUID() });

  assertRefusal(response, 404, "slot_not_found");
});

test("refuses a slot of a teacher who is not approved", async () => {
  const teacherClient = await createUserClient(app, { role: "teacher" });
  const { slot } = await createOpenSlot(app, { teacherClient });

  assertRefusal(await requestHold(await createUserClient(app), slot), 409, "slot_unavailable");
});

test("charges the price at the time of the hold", async () => {
  const { teacherClient, learnerClient, booking, bookingPath } = await createHold(app);
  await teacherClient.put("/teaching/profile", { ...PROFILE, priceMinor: 9000, currency: "EUR" });

  await learnerClient.post(`${bookingPath}/pay`);

  const checkout = app.fakeProcessor.findCheckout(booking.id);
  assert.deepEqual([checkout.amount_total, checkout.currency], [4500, "usd"]);
});

test("leaving releases the hold and closes its payment page", async () => {
  const { learnerClient, bookingPath, slot, checkout } = await createOpenCheckout(app);

  const { state, failureReason } = readJson(await learnerClient.post(`${bookingPath}/release`));

  assert.deepEqual([state, failureReason], ["payment_failed", "abandoned"]);
  assert.equal(checkout.status, "expired");
  assert.equal(await isSlotOpen(app, slot), true);
});

test("leaving never cancels a paid lesson", async () => {
  const { learnerClient, bookingPath } = await createConfirmedBooking(app);

  assert.equal(readJson(await learnerClient.post(`${bookingPath}/release`)).state, "confirmed");
});

test("the expiry job ends a hold after 10 minutes and closes its payment page", async () => {
  const { checkout, getBooking } = await createOpenCheckout(app);

  await advanceTime(app, 9 * MINUTE_MS);
  assert.equal(checkout.status, "open");
  await advanceTime(app, MINUTE_MS);

  assert.equal(checkout.status, "expired");
  assert.equal((await getBooking()).failureReason, "expired");
});

test("an expiry job that runs early keeps the hold and runs again", async () => {
  const { booking, getBooking } = await createHold(app);

  await advanceJobClock(app, 10 * MINUTE_MS);
  await runDueJobs(app);
  assert.equal((await getBooking()).state, "pending_payment");
  await advanceTime(app, 10 * MINUTE_MS);

  const { rows } = await app.pool.query("SELECT state FROM bookings WHERE id = $1", [booking.id]);
  assert.equal(rows[0].state, "payment_failed");
});

test("polling reports the timeout before the expiry job has run", async () => {
  const { getBooking } = await createOpenCheckout(app);
  app.clock.advanceBy(10 * MINUTE_MS);

  const { state, failureReason } = await getBooking();

  assert.deepEqual([state, failureReason], ["payment_failed", "expired"]);
});

const SLOT_RELEASES = {
  "an expired hold whose job has not run": async () => {
    const { slot } = await createOpenCheckout(app);
    app.clock.advanceBy(10 * MINUTE_MS);
    return slot;
  },
  "a cancelled hold": async () => {
    const { slot, learnerClient, bookingPath } = await createHold(app);
    await learnerClient.post(`${bookingPath}/cancel`);
    return slot;
  },
  "a learner's cancellation": async () => {
    const { slot, learnerClient, bookingPath } = await createConfirmedBooking(app);
    await learnerClient.post(`${bookingPath}/cancel`);
    return slot;
  },
};

for (const [cause, releaseSlot] of Object.entries(SLOT_RELEASES)) {
  test(`a slot freed by ${cause} shows as open and can be held`, async () => {
    const slot = await releaseSlot();

    assert.equal(await isSlotOpen(app, slot), true);
    assert.equal((await requestHold(await createUserClient(app), slot)).statusCode, 201);
  });
}
