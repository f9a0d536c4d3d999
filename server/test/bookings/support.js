import assert from "node:assert/strict";
import { afterEach } from "node:test";
import { createDevConfig } from "../../dev/createDevConfig.js";
import { startFakeProcessor } from "../../dev/fakeProcessor/startFakeProcessor.js";
import { addDuration, HOUR_MS } from "../../src/durations.js";
import { approveTeacher } from "../../src/modules/teachers/administration.js";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";
import { createTestClock } from "../support/createTestClock.js";
import { runDueJobs } from "../support/jobs.js";

export const PROFILE = {
  school: "Test School",
  bio: "Test biography.",
  specialities: ["Beginners"],
  priceMinor: 4500,
  currency: "USD",
};

/** Builds the API with the production adapter pointed at `app.fakeProcessor`, on loopback. */
export async function createBookingApp(t, { adapterOptions } = {}) {
  const clock = createTestClock();
  const fakeProcessor = await startFakeProcessor({
    config: createDevConfig(),
    clock,
    adapterOptions: { retryDelaysMs: [0, 0], ...adapterOptions },
  });
  t.after(fakeProcessor.stopProcessor);
  const app = await createTestApp(t, { clock, paymentProcessor: fakeProcessor.paymentProcessor });
  return app.decorate("fakeProcessor", fakeProcessor);
}

/** Like `createBookingApp`, for a whole file. No fault, event, job or e-mail outlives its test. */
export async function createSharedBookingApp(t) {
  const app = await createBookingApp(t);
  afterEach(async () => {
    app.fakeProcessor.resetControls();
    app.fakeProcessor.pendingEvents.length = 0;
    app.mailer.messages.length = 0;
    await app.jobQueue.boss.clearStorage();
  });
  return app;
}

/** Asserts the status code and returns the JSON body. */
export function readJson(response, expectedStatusCode = 200) {
  assert.equal(response.statusCode, expectedStatusCode, response.body);
  return response.json();
}

export function assertRefusal(response, expectedStatusCode, expectedCode) {
  assert.equal(readJson(response, expectedStatusCode).code, expectedCode);
}

/** Returns a client for an approved teacher, with their `teacherId`. */
export async function createTeacherClient(app, profile = {}) {
  const client = await createUserClient(app, { role: "teacher", displayName: "Test Teacher" });
  const { id } = readJson(await client.put("/teaching/profile", { ...PROFILE, ...profile }));
  await approveTeacher(app, client.user.email);
  return { ...client, teacherId: id };
}

export async function createOpenSlot(app, options = {}) {
  const { hoursUntilStart = 48, profile, teacherTimeZone: timeZone } = options;
  const startAt = options.startAt ?? addDuration(app.clock.getNow(), hoursUntilStart * HOUR_MS);
  const teacherClient = options.teacherClient ?? (await createTeacherClient(app, profile));
  const slot = readJson(await teacherClient.post("/slots", { startAt, timeZone }), 201);
  return { teacherClient, slot };
}

export async function createHold(app, options = {}) {
  const { teacherClient, slot } = options.slot ? options : await createOpenSlot(app, options);
  const learnerClient =
    options.learnerClient ?? (await createUserClient(app, { displayName: "Test Learner" }));
  const body = { slotId: slot.id, timeZone: options.timeZone };
  const booking = readJson(await learnerClient.post("/bookings", body), 201);
  return {
    teacherClient,
    learnerClient,
    slot,
    booking,
    bookingPath: `/bookings/${booking.id}`,
    getBooking: async () => readJson(await learnerClient.get(`/bookings/${booking.id}`)),
  };
}

/** Returns a hold whose payment page is open. `checkout` is the processor's live record. */
export async function createOpenCheckout(app, options = {}) {
  const hold = await createHold(app, options);
  readJson(await hold.learnerClient.post(`${hold.bookingPath}/pay`, { note: options.note }));
  return { ...hold, checkout: app.fakeProcessor.findCheckout(hold.booking.id) };
}

/** Returns a hold that has been charged, although the server has not heard of it yet. */
export async function createChargedCheckout(app, options) {
  const scenario = await createOpenCheckout(app, options);
  app.fakeProcessor.ledger.submitPayment(scenario.checkout.id, "success");
  return scenario;
}

export async function createConfirmedBooking(app, options) {
  const scenario = await createChargedCheckout(app, options);
  await app.fakeProcessor.deliverWebhooks(app);
  return { ...scenario, booking: await scenario.getBooking() };
}

export async function createCompletedBooking(app, options) {
  const scenario = await createConfirmedBooking(app, options);
  app.clock.setNow(new Date(scenario.booking.endAt));
  readJson(await scenario.teacherClient.post(`${scenario.bookingPath}/complete`));
  return scenario;
}

export async function isSlotOpen(app, slot) {
  const { items } = readJson(await app.inject(`/teachers/${slot.teacherId}/slots`));
  return items.some(({ id }) => id === slot.id);
}

/** Runs the due jobs and returns the processor's refunds of the checkout as `[amount, status]`. */
export async function collectRefunds(app, checkout) {
  await runDueJobs(app);
  return app.fakeProcessor.ledger
    .listRefunds(checkout.payment_intent?.id)
    .map(({ amount, status }) => [amount, status]);
}

/** Runs the due jobs and returns the e-mails sent to `address`. */
export async function collectMail(app, address) {
  await runDueJobs(app);
  return app.mailer.messages.filter(({ to }) => to === address);
}
