import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { runOperatorCommand } from "../../src/cli/operatorCommands.js";
import { UsageError } from "../../src/cli/runCommand.js";
import { createUserClient } from "../support/clients.js";
import {
  assertRefusal,
  collectRefunds,
  createCompletedBooking,
  createConfirmedBooking,
  createHold,
  createOpenCheckout,
  createOpenSlot,
  createSharedBookingApp,
  PROFILE,
  readJson,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const SCRIPT_PATH = fileURLToPath(new URL("../../src/cli/operator.js", import.meta.url));
const FULL_REFUND = [[4500, "succeeded"]];

function runCommand(...commandLine) {
  return runOperatorCommand(app, commandLine);
}

function assertUsageError(commandLine, messagePattern) {
  const isExpected = (error) => error instanceof UsageError && messagePattern.test(error.message);
  return assert.rejects(runCommand(...commandLine), isExpected);
}

test("a learner becomes a listed teacher through grant-teacher and approve-teacher", async () => {
  const client = await createUserClient(app);

  await runCommand("grant-teacher", ` ${client.user.email.toUpperCase()} `);
  const { id, status } = readJson(await client.put("/teaching/profile", PROFILE));
  assert.equal(status, "pending");
  assert.match(await runCommand("list-teachers"), new RegExp(`${client.user.email}\tpending`));
  await runCommand("approve-teacher", client.user.email);

  assert.equal(readJson(await app.inject(`/teachers/${id}`)).approved, true);
});

test("suspend-teacher refunds upcoming lessons, ends holds and leaves past lessons", async () => {
  const past = await createCompletedBooking(app);
  const { teacherClient } = past;
  const upcoming = await createConfirmedBooking(app, { teacherClient, hoursUntilStart: 2 });
  const held = await createOpenCheckout(app, { teacherClient });

  const output = await runCommand("suspend-teacher", teacherClient.user.email);

  assert.match(output, /refund: 1\.$/);
  assert.deepEqual(await collectRefunds(app, upcoming.checkout), FULL_REFUND);
  assert.deepEqual(await collectRefunds(app, past.checkout), []);
  assert.equal((await held.getBooking()).failureReason, "teacher_unavailable");
});

test("no hold survives a suspension that runs beside it", async () => {
  const { teacherClient, slot } = await createOpenSlot(app);
  const learnerClient = await createUserClient(app);

  await Promise.all([
    learnerClient.post("/bookings", { slotId: slot.id }),
    runCommand("suspend-teacher", teacherClient.user.email),
  ]);

  assert.deepEqual(readJson(await learnerClient.get("/bookings")).items, []);
});

test("a suspended teacher is unlisted and cannot add slots", async () => {
  const { teacherClient, slot } = await createHold(app);

  await runCommand("suspend-teacher", teacherClient.user.email);

  assertRefusal(await app.inject(`/teachers/${slot.teacherId}/slots`), 404, "teacher_not_found");
  const response = await teacherClient.post("/slots", { startAt: slot.endAt });
  assertRefusal(response, 403, "teacher_suspended");
});

test("the refund-booking script refunds a completed lesson with DATABASE_URL alone", async () => {
  const { booking, checkout, getBooking } = await createCompletedBooking(app);
  const commandLine = [SCRIPT_PATH, "refund-booking", booking.id, "The teacher was absent."];

  await promisify(execFile)(process.execPath, commandLine, {
    env: { DATABASE_URL: app.config.databaseUrl },
  });

  assert.deepEqual(await collectRefunds(app, checkout), FULL_REFUND);
  assert.equal((await getBooking()).cancellationReason, "The teacher was absent.");
});

test("refund-booking refuses a second refund", async () => {
  const { booking } = await createConfirmedBooking(app);
  await runCommand("refund-booking", booking.id);

  await assertUsageError(["refund-booking", booking.id], /already has a refund/);
});

test("names the cause of each refusal", async () => {
  const { booking, learnerClient } = await createHold(app);
  const child = await createUserClient(app, { birthYear: 2017 });
  const newTeacher = await createUserClient(app, { role: "teacher" });

  await assertUsageError(["refund-booking", booking.id], /never charged/);
  await assertUsageError(["refund-booking", randomUUID()], /No booking has id/);
  await assertUsageError(["refund-booking", "42"], /must be a UUID, received 42/);
  await assertUsageError(["grant-teacher", "nobody@example.com"], /No account has the address/);
  await assertUsageError(["grant-teacher", child.user.email], /under 16/);
  await assertUsageError(["grant-teacher"], /grant-teacher <email>/);
  await assertUsageError(["approve-teacher", learnerClient.user.email], /not a teacher/);
  await assertUsageError(["approve-teacher", newTeacher.user.email], /not saved a profile/);
  await assertUsageError(["refund"], /Unknown command refund/);
});
