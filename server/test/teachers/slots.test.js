import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { addDuration, DAY_MS, MINUTE_MS } from "../../src/durations.js";
import {
  assertRefusal,
  createConfirmedBooking,
  createHold,
  createOpenSlot,
  createSharedBookingApp,
  createTeacherClient,
  isSlotOpen,
  readJson,
} from "../bookings/support.js";
import { createUserClient } from "../support/clients.js";

const app = await createSharedBookingApp({ after });

async function listStarts(url) {
  return readJson(await app.inject(url)).items.map(({ startAt }) => startAt);
}

test("refuses a slot at 10:30 beside one at 10:00", async () => {
  const { teacherClient } = await createOpenSlot(app, { startAt: "2027-03-05T10:00:00Z" });

  const response = await teacherClient.post("/slots", { startAt: "2027-03-05T10:30:00Z" });

  assertRefusal(response, 422, "slot_overlaps");
});

test("accepts a slot at 10:45 beside one at 10:00, whatever the picker's seconds", async () => {
  const { teacherClient } = await createOpenSlot(app, { startAt: "2027-03-05T10:00:41.250Z" });

  const { slot } = await createOpenSlot(app, { teacherClient, startAt: "2027-03-05T10:45:07Z" });

  assert.equal(slot.startAt, "2027-03-05T10:45:00.000Z");
});

test("concurrent requests leave no overlap and refuse only overlapping slots", async () => {
  const startMinutes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 4, maxLength: 8 });
  const property = fc.asyncProperty(startMinutes, async (minutes) => {
    const teacherClient = await createTeacherClient(app);
    const responses = await Promise.all(
      minutes.map((minute) =>
        teacherClient.post("/slots", {
          startAt: addDuration(app.clock.getNow(), minute * MINUTE_MS),
        }),
      ),
    );
    const acceptedMinutes = minutes.filter((_, index) => responses[index].statusCode === 201);
    for (const [index, minute] of minutes.entries()) {
      const overlapCount = acceptedMinutes.filter((other) => Math.abs(other - minute) < 45).length;
      const { statusCode } = responses[index];
      assert.ok(statusCode === 201 ? overlapCount === 1 : statusCode === 422 && overlapCount > 0);
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 10 });
});

test("refuses a slot in the past or more than 180 days ahead", async () => {
  const teacherClient = await createTeacherClient(app);
  const addSlot = (offsetMs) =>
    teacherClient.post("/slots", { startAt: addDuration(app.clock.getNow(), offsetMs) });

  assertRefusal(await addSlot(-MINUTE_MS), 422, "slot_in_past");
  assertRefusal(await addSlot(181 * DAY_MS), 422, "slot_too_far_ahead");
});

test("refuses a start that is not an instant", async () => {
  const teacherClient = await createTeacherClient(app);

  for (const startAt of ["2027-03-05T10:00:00", "2027-04-31T10:00:00Z", "2027-06-30T23:59:60Z"]) {
    assertRefusal(await teacherClient.post("/slots", { startAt }), 400, "invalid_request");
  }
});

test("refuses the slot routes to a learner", async () => {
  const learnerClient = await createUserClient(app);

  assertRefusal(await learnerClient.get("/slots"), 403, "forbidden");
  const response = await learnerClient.post("/slots", { startAt: "2027-03-05T10:00:00Z" });
  assertRefusal(response, 403, "forbidden");
});

test("deletes an open slot, which then cannot be held", async () => {
  const { teacherClient, slot } = await createOpenSlot(app);

  assert.equal((await teacherClient.delete(`/slots/${slot.id}`)).statusCode, 204);

  assert.equal(await isSlotOpen(app, slot), false);
  const response = await (await createUserClient(app)).post("/bookings", { slotId: slot.id });
  assertRefusal(response, 409, "slot_unavailable");
});

test("refuses to delete a held slot until its hold expires", async () => {
  const { teacherClient, slot } = await createHold(app);

  assertRefusal(await teacherClient.delete(`/slots/${slot.id}`), 409, "slot_held");
  app.clock.advanceBy(10 * MINUTE_MS);

  assert.equal((await teacherClient.delete(`/slots/${slot.id}`)).statusCode, 204);
});

test("refuses to delete a booked slot", async () => {
  const { teacherClient, slot } = await createConfirmedBooking(app);

  assertRefusal(await teacherClient.delete(`/slots/${slot.id}`), 409, "slot_booked");
});

test("refuses to delete another teacher's slot", async () => {
  const { slot } = await createOpenSlot(app);
  const otherClient = await createTeacherClient(app);

  assertRefusal(await otherClient.delete(`/slots/${slot.id}`), 404, "slot_not_found");
});

test("shows a teacher each slot's state, and the learner only once they have paid", async () => {
  const { teacherClient } = await createOpenSlot(app, { hoursUntilStart: 1 });
  await createHold(app, { teacherClient, hoursUntilStart: 2 });
  await createConfirmedBooking(app, { teacherClient, hoursUntilStart: 3 });

  const { items } = readJson(await teacherClient.get("/slots"));

  assert.deepEqual(
    items.map(({ state, learnerName }) => `${state} ${learnerName}`),
    ["open null", "held null", "booked Test Learner"],
  );
});

test("the calendar covers the next 14 days", async () => {
  const { teacherClient, slot } = await createOpenSlot(app, { hoursUntilStart: 14 * 24 - 1 });
  await createOpenSlot(app, { teacherClient, hoursUntilStart: 14 * 24 + 1 });

  assert.deepEqual(await listStarts(`/teachers/${slot.teacherId}/slots`), [slot.startAt]);
});

test("the calendar ends at the device's midnight when `until` is given", async () => {
  const startAt = "2027-03-10T23:59:00+08:00";
  const { teacherClient, slot } = await createOpenSlot(app, { startAt });
  await createOpenSlot(app, { teacherClient, startAt: "2027-03-11T00:45:00+08:00" });
  const until = encodeURIComponent("2027-03-11T00:00:00+08:00");

  const starts = await listStarts(`/teachers/${slot.teacherId}/slots?until=${until}`);

  assert.deepEqual(starts, ["2027-03-10T15:59:00.000Z"]);
});

test("pages through a calendar", async () => {
  const { teacherClient, slot } = await createOpenSlot(app, { hoursUntilStart: 2 });
  await createOpenSlot(app, { teacherClient, hoursUntilStart: 1 });
  const url = `/teachers/${slot.teacherId}/slots?limit=1`;

  const { nextCursor } = readJson(await app.inject(url));

  assert.deepEqual(await listStarts(`${url}&cursor=${nextCursor}`), [slot.startAt]);
});
