import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { previewAccountClosure } from "../../src/modules/bookings/accountClosure.js";
import { TEST_PASSWORD } from "../support/clients.js";
import { runDueJobs } from "../support/jobs.js";
import {
  assertRefusal,
  collectMail,
  collectRefunds,
  createChargedCheckout,
  createCompletedBooking,
  createConfirmedBooking,
  createOpenCheckout,
  createOpenSlot,
  createSharedBookingApp,
  isSlotOpen,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const FULL_REFUND = [[4500, "succeeded"]];

async function deleteAccount(client) {
  const response = await client.delete("/me", { password: TEST_PASSWORD });
  assert.equal(response.statusCode, 204, response.body);
}

async function previewRefunds(client) {
  const { upcomingBookings } = await previewAccountClosure(app, client.user);
  return upcomingBookings.map(({ id, isRefunded }) => [id, isRefunded]);
}

test("a learner's deletion refunds what its preview said: lessons 24 hours or more away", async () => {
  const near = await createConfirmedBooking(app, { hoursUntilStart: 12 });
  const { learnerClient } = near;
  const far = await createConfirmedBooking(app, { learnerClient });
  assert.deepEqual(await previewRefunds(learnerClient), [
    [near.booking.id, false],
    [far.booking.id, true],
  ]);

  await deleteAccount(learnerClient);

  assert.deepEqual(await collectRefunds(app, near.checkout), []);
  assert.deepEqual(await collectRefunds(app, far.checkout), FULL_REFUND);
  const { state, refundStatus } = readJson(await near.teacherClient.get(near.bookingPath));
  assert.deepEqual([state, refundStatus], ["cancelled_by_learner", null]);
});

test("a learner's deletion closes their open checkout and reopens the slot", async () => {
  const { learnerClient, checkout, slot } = await createOpenCheckout(app);

  await deleteAccount(learnerClient);
  await runDueJobs(app);

  assert.equal(checkout.status, "expired");
  assert.equal(await isSlotOpen(app, slot), true);
});

test("a charge that is reported after the deletion is refunded", async () => {
  const { learnerClient, checkout } = await createChargedCheckout(app);

  await deleteAccount(learnerClient);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});

test("a learner's deletion anonymises past lessons and erases their reports", async () => {
  const { learnerClient, teacherClient, bookingPath } = await createCompletedBooking(app, {
    note: "Private note",
  });
  await learnerClient.post(`${bookingPath}/reports`, { message: "Private report" });

  await deleteAccount(learnerClient);

  const { state, note, learnerId, learnerName } = readJson(await teacherClient.get(bookingPath));
  assert.deepEqual(
    [state, note, learnerId, learnerName],
    ["completed", "", null, "Former learner"],
  );
  assert.equal((await app.pool.query("SELECT FROM problem_reports")).rowCount, 0);
});

test("the job queue keeps no address once the e-mails are sent", async () => {
  const { learnerClient } = await createConfirmedBooking(app);

  await deleteAccount(learnerClient);

  assert.equal((await collectMail(app, learnerClient.user.email)).length, 2);
  const { rowCount } = await app.pool.query("SELECT FROM pgboss.job WHERE data::text LIKE '%@%'");
  assert.equal(rowCount, 0);
});

test("a teacher's deletion refunds even a lesson an hour away, as its preview said", async () => {
  const { teacherClient, booking, checkout, getBooking } = await createConfirmedBooking(app, {
    hoursUntilStart: 1,
  });
  assert.deepEqual(await previewRefunds(teacherClient), [[booking.id, true]]);

  await deleteAccount(teacherClient);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
  assert.equal((await getBooking()).state, "cancelled_by_teacher");
});

test("a teacher's deletion erases their profile, photo and slots", async () => {
  const { teacherClient, learnerClient, getBooking } = await createCompletedBooking(app);
  const { slot } = await createOpenSlot(app, { teacherClient });
  const create = { width: 8, height: 8, channels: 3, background: "red" };
  const data = (await sharp({ create }).png().toBuffer()).toString("base64");
  const { photoUrl } = readJson(await teacherClient.put("/teaching/photo", { data }));

  await deleteAccount(teacherClient);

  const { teacherName, teacherSchool, teacherPhotoUrl } = await getBooking();
  assert.deepEqual([teacherName, teacherSchool, teacherPhotoUrl], ["Former teacher", "", null]);
  assertRefusal(await app.inject(photoUrl), 404, "image_not_found");
  assertRefusal(await app.inject(`/teachers/${slot.teacherId}`), 404, "teacher_not_found");
  const response = await learnerClient.post("/bookings", { slotId: slot.id });
  assertRefusal(response, 409, "slot_unavailable");
});

test("deleting both accounts while a payment is reported refunds it once", async () => {
  const { teacherClient, learnerClient, checkout } = await createChargedCheckout(app);

  await Promise.all([
    deleteAccount(teacherClient),
    deleteAccount(learnerClient),
    app.fakeProcessor.deliverWebhooks(app),
  ]);

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
});
