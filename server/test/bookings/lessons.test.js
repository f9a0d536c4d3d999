import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runOperatorCommand } from "../../src/cli/operatorCommands.js";
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/durations.js";
import { createUserClient } from "../support/clients.js";
import {
  assertRefusal,
  collectMail,
  collectRefunds,
  createCompletedBooking,
  createConfirmedBooking,
  createHold,
  createOpenSlot,
  createSharedBookingApp,
  createTeacherClient,
  isSlotOpen,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });

async function listIds(client, url) {
  return readJson(await client.get(url)).items.map(({ id }) => id);
}

test("refunds a learner's cancellation exactly 24 hours before the start", async () => {
  const scenario = await createConfirmedBooking(app, { hoursUntilStart: 24 });

  const { state } = readJson(await scenario.learnerClient.post(`${scenario.bookingPath}/cancel`));

  assert.equal(state, "cancelled_by_learner");
  assert.deepEqual(await collectRefunds(app, scenario.checkout), [[4500, "succeeded"]]);
});

test("refuses a learner's cancellation 12 hours before the start", async () => {
  const scenario = await createConfirmedBooking(app, { hoursUntilStart: 12 });

  const response = await scenario.learnerClient.post(`${scenario.bookingPath}/cancel`);

  assertRefusal(response, 422, "cancellation_deadline_passed");
  assert.equal((await scenario.getBooking()).state, "confirmed");
});

test("a teacher's late cancellation refunds in full and reopens nothing", async () => {
  const { teacherClient, bookingPath, checkout, slot, getBooking } = await createConfirmedBooking(
    app,
    { hoursUntilStart: 1 },
  );

  await teacherClient.post(`${bookingPath}/cancel`, { reason: " I am unwell\r\n" });

  const { state, cancellationReason } = await getBooking();
  assert.deepEqual([state, cancellationReason], ["cancelled_by_teacher", "I am unwell"]);
  assert.deepEqual(await collectRefunds(app, checkout), [[4500, "succeeded"]]);
  assert.equal(await isSlotOpen(app, slot), false);
});

test("a teacher may publish a cancelled time again", async () => {
  const { teacherClient, bookingPath, slot } = await createConfirmedBooking(app);
  await teacherClient.post(`${bookingPath}/cancel`, { reason: "Unwell" });

  const republished = await createOpenSlot(app, { teacherClient, startAt: slot.startAt });

  assert.equal(await isSlotOpen(app, republished.slot), true);
});

test("a teacher's cancellation needs a reason", async () => {
  const { teacherClient, bookingPath } = await createConfirmedBooking(app);

  const response = await teacherClient.post(`${bookingPath}/cancel`, { reason: "\u3000 " });

  assertRefusal(response, 400, "invalid_request");
});

test("the learner sees when the teacher confirmed", async () => {
  const { teacherClient, bookingPath, getBooking } = await createConfirmedBooking(app);

  await teacherClient.post(`${bookingPath}/confirm`);

  assert.equal((await getBooking()).teacherConfirmedAt, app.clock.getNow().toISOString());
});

test("a lesson can be completed from its start and not before", async () => {
  const { teacherClient, bookingPath, booking } = await createConfirmedBooking(app);

  app.clock.setNow(addDuration(new Date(booking.startAt), -1));
  assertRefusal(await teacherClient.post(`${bookingPath}/complete`), 422, "lesson_not_started");
  app.clock.advanceBy(1);

  assert.equal(readJson(await teacherClient.post(`${bookingPath}/complete`)).state, "completed");
});

test("a cancelled lesson cannot be completed", async () => {
  const { teacherClient, learnerClient, bookingPath } = await createConfirmedBooking(app);
  await learnerClient.post(`${bookingPath}/cancel`);
  app.clock.advanceBy(3 * DAY_MS);

  assertRefusal(await teacherClient.post(`${bookingPath}/complete`), 422, "booking_not_confirmed");
});

test("reveals the room from 10 minutes before the start until 15 after the end", async () => {
  const { booking, teacherClient, bookingPath, getBooking } = await createConfirmedBooking(app);
  const roomUrls = [];

  for (const offsetMs of [-10 * MINUTE_MS - 1, -10 * MINUTE_MS, HOUR_MS - 1, HOUR_MS]) {
    app.clock.setNow(addDuration(new Date(booking.startAt), offsetMs));
    roomUrls.push((await getBooking()).roomUrl);
    assert.equal(readJson(await teacherClient.get(bookingPath)).roomUrl, roomUrls.at(-1));
  }

  assert.match(roomUrls[1], /^https:\/\/rooms\.yanzhu\.example\/[0-9a-f-]{36}$/);
  assert.deepEqual(roomUrls, [null, roomUrls[1], roomUrls[1], null]);
});

test("does not reveal the room of an unpaid hold", async () => {
  const { booking } = await createHold(app, { hoursUntilStart: 0.1 });

  assert.equal(booking.roomUrl, null);
});

test("a booking's response holds no address, room token or checkout", async () => {
  const { teacherClient, bookingPath } = await createConfirmedBooking(app);

  assert.doesNotMatch((await teacherClient.get(bookingPath)).body, /@|roomToken|cs_test/);
});

test("hides a booking from everyone but its participants", async () => {
  const { bookingPath } = await createConfirmedBooking(app);
  const otherClient = await createTeacherClient(app);

  assertRefusal(await otherClient.get(bookingPath), 404, "booking_not_found");
  for (const action of ["pay", "release", "cancel", "confirm", "complete"]) {
    assertRefusal(await otherClient.post(`${bookingPath}/${action}`), 404, "booking_not_found");
  }
});

test("keeps each participant to their own actions", async () => {
  const { learnerClient, teacherClient, bookingPath } = await createCompletedBooking(app);

  assertRefusal(await learnerClient.post(`${bookingPath}/complete`), 403, "forbidden");
  assertRefusal(await learnerClient.post(`${bookingPath}/confirm`), 403, "forbidden");
  assertRefusal(await teacherClient.put(`${bookingPath}/rating`, { stars: 5 }), 403, "forbidden");
});

test("a teacher's rating is the mean of each completed lesson's latest stars", async () => {
  const teacherClient = await createTeacherClient(app);
  for (const starsInOrder of [[5], [1, 4]]) {
    const { learnerClient, bookingPath } = await createCompletedBooking(app, { teacherClient });
    for (const stars of starsInOrder) await learnerClient.put(`${bookingPath}/rating`, { stars });
  }

  const teacher = readJson(await app.inject(`/teachers/${teacherClient.teacherId}`));

  assert.deepEqual([teacher.rating, teacher.ratingCount], [4.5, 2]);
});

test("refuses stars for a lesson that is not completed", async () => {
  const { learnerClient, bookingPath } = await createConfirmedBooking(app);

  const response = await learnerClient.put(`${bookingPath}/rating`, { stars: 5 });

  assertRefusal(response, 422, "lesson_not_completed");
});

test("a problem report reaches the operator's mailbox and list", async () => {
  const { learnerClient, bookingPath, booking } = await createConfirmedBooking(app);

  await learnerClient.post(`${bookingPath}/reports`, { message: "Nobody\ncame" });

  const [{ text }] = await collectMail(app, app.config.operatorEmail);
  assert.match(text, new RegExp(`${learnerClient.user.email}.*${booking.id}.*Nobody\ncame`, "s"));
  assert.match(await runOperatorCommand(app, ["list-reports"]), /\tNobody came$/m);
});

test("refuses the eleventh problem report of a day", async () => {
  const { learnerClient, bookingPath } = await createConfirmedBooking(app);
  const sendReport = () => learnerClient.post(`${bookingPath}/reports`, { message: "Help" });
  for (let count = 0; count < 10; count += 1) assert.equal((await sendReport()).statusCode, 204);

  assertRefusal(await sendReport(), 429, "too_many_reports");
});

test("lists a learner's live holds and lessons by period, without abandoned holds", async () => {
  const past = await createCompletedBooking(app);
  const clients = { learnerClient: past.learnerClient, teacherClient: past.teacherClient };
  const later = await createConfirmedBooking(app, { ...clients, hoursUntilStart: 72 });
  const held = await createHold(app, { ...clients, hoursUntilStart: 30 });
  const abandoned = await createHold(app, { ...clients, hoursUntilStart: 40 });
  await past.learnerClient.post(`${abandoned.bookingPath}/release`);

  const upcomingIds = await listIds(past.learnerClient, "/bookings?period=upcoming");
  const pastIds = await listIds(past.learnerClient, "/bookings?period=past");

  assert.deepEqual(
    [upcomingIds, pastIds],
    [[held.booking.id, later.booking.id], [past.booking.id]],
  );
});

test("lists a teacher's paid lessons with their notes until they are completed", async () => {
  const { teacherClient, booking } = await createConfirmedBooking(app, {
    note: " Tremolo\r\nhelp ",
  });
  await createHold(app, { teacherClient, hoursUntilStart: 200 });
  app.clock.advanceBy(3 * DAY_MS);

  const { items } = readJson(await teacherClient.get("/teaching/bookings?period=upcoming"));

  assert.deepEqual(
    items.map(({ id, note }) => [id, note]),
    [[booking.id, "Tremolo\nhelp"]],
  );
});

test("pages through bookings that start at the same time", async () => {
  const learnerClient = await createUserClient(app);
  for (let count = 0; count < 3; count += 1) await createHold(app, { learnerClient });

  for (const period of ["upcoming", "all"]) {
    const url = `/bookings?period=${period}`;
    const { items, nextCursor } = readJson(await learnerClient.get(`${url}&limit=2`));
    const remainingIds = await listIds(learnerClient, `${url}&cursor=${nextCursor}`);
    const pagedIds = [...items.map(({ id }) => id), ...remainingIds];
    assert.deepEqual(pagedIds, await listIds(learnerClient, url));
  }
});
