import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "../../src/durations.js";
import { createUserClient } from "../support/clients.js";
import { advanceTime, runDueJobs } from "../support/jobs.js";
import {
  assertRefusal,
  collectMail,
  createConfirmedBooking,
  createSharedBookingApp,
} from "./support.js";

const app = await createSharedBookingApp({ after });

async function collectSubjects(address) {
  return (await collectMail(app, address)).map(({ subject }) => subject).sort();
}

async function collectFirstText(client) {
  return (await collectMail(app, client.user.email))[0].text;
}

test("e-mails a booking and its cancellation to both participants", async () => {
  const { learnerClient, teacherClient, bookingPath } = await createConfirmedBooking(app);

  await learnerClient.post(`${bookingPath}/cancel`);
  await learnerClient.post(`${bookingPath}/cancel`);

  assert.deepEqual(await collectSubjects(learnerClient.user.email), [
    "Your guzheng lesson is booked",
    "Your guzheng lesson is cancelled",
  ]);
  assert.deepEqual(await collectSubjects(teacherClient.user.email), [
    "A lesson is cancelled",
    "You have a new booking",
  ]);
});

test("e-mails a child's booking to the parent", async () => {
  const learnerClient = await createUserClient(app, { birthYear: 2017 });
  await app.pool.query(
    "UPDATE users SET email = NULL, username = 'child', parent_email = $2 WHERE id = $1",
    [learnerClient.user.id, "parent@example.com"],
  );

  await createConfirmedBooking(app, { learnerClient });

  assert.deepEqual(await collectSubjects("parent@example.com"), ["Your guzheng lesson is booked"]);
});

test("e-mails a teacher's reason, even one with an unpaired surrogate", async () => {
  const { learnerClient, teacherClient, bookingPath } = await createConfirmedBooking(app);
  await runDueJobs(app);

  await teacherClient.post(`${bookingPath}/cancel`, { reason: "I am unwell \ud83d" });

  const [, { text }] = await collectMail(app, learnerClient.user.email);
  assert.match(text, /I am unwell.*refunding the full US\$45\.00/s);
});

test("sends an e-mail once the mail server is back", async (t) => {
  const { learnerClient } = await createConfirmedBooking(app);
  const sendMail = t.mock.method(app.mailer, "sendMail", () => Promise.reject(new Error("down")));
  await runDueJobs(app);
  sendMail.mock.restore();

  await advanceTime(app, MINUTE_MS);

  assert.equal((await collectMail(app, learnerClient.user.email)).length, 1);
});

test("states a lesson near midnight on each participant's own day", async () => {
  const { learnerClient, teacherClient } = await createConfirmedBooking(app, {
    startAt: "2027-03-10T23:45:00-08:00",
    timeZone: "America/Los_Angeles",
    teacherTimeZone: "Asia/Shanghai",
  });

  assert.match(await collectFirstText(learnerClient), /Time: Wednesday,? 10 March 2027 at 23:45/);
  assert.match(await collectFirstText(teacherClient), /Time: Thursday,? 11 March 2027 at 15:45/);
});

test("states times in UTC for a time zone that it does not know", async () => {
  const options = { startAt: "2027-03-10T12:00:00Z", timeZone: "Nowhere/Unknown" };
  const { learnerClient } = await createConfirmedBooking(app, options);

  assert.match(await collectFirstText(learnerClient), /at 12:00 \(UTC/);
});

// New York's clocks go forward on 14 March 2027 and back on 7 November 2027.
const DST_CASES = [
  { startAt: "2027-03-14T10:00:00-04:00", deadline: "13 March 2027 at 09:00" },
  { startAt: "2027-11-07T10:00:00-05:00", deadline: "6 November 2027 at 11:00" },
];

for (const { startAt, deadline } of DST_CASES) {
  test(`a DST change moves neither the lesson at ${startAt} nor its deadline`, async () => {
    const startAtMs = Date.parse(startAt);
    app.clock.setNow(new Date(startAtMs - 100 * HOUR_MS));
    const options = { startAt, timeZone: "America/New_York" };
    const { booking, learnerClient, bookingPath } = await createConfirmedBooking(app, options);

    assert.equal(Date.parse(booking.startAt), startAtMs);
    assert.equal(Date.parse(booking.cancellationDeadlineAt), startAtMs - 24 * HOUR_MS);
    assert.match(await collectFirstText(learnerClient), new RegExp(`at 10:00.*${deadline}`, "s"));
    app.clock.setNow(new Date(startAtMs - 24 * HOUR_MS + 1));
    const response = await learnerClient.post(`${bookingPath}/cancel`);
    assertRefusal(response, 422, "cancellation_deadline_passed");
  });
}
