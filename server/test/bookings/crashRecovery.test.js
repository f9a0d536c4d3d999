import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "../../src/durations.js";
import { findBooking } from "../../src/modules/bookings/repository.js";
import { createClient, createUserClient } from "../support/clients.js";
import { advanceTime, runDueJobs } from "../support/jobs.js";
import { buildKillableApp } from "./killableApp.js";
import {
  collectMail,
  collectRefunds,
  createOpenSlot,
  createSharedBookingApp,
  createTeacherClient,
  isSlotOpen,
} from "./support.js";

const app = await createSharedBookingApp({ after });
const { killableApp, killSwitch } = await buildKillableApp(app);
after(() => killableApp.close());

const { ledger, findCheckout, deliverWebhooks } = app.fakeProcessor;

const UNPAID_OUTCOME = {
  isCharged: false,
  refunds: [],
  refundStatus: null,
  isSlotOpen: true,
  subjectCount: 0,
};
const EXPECTED_OUTCOMES = {
  none: UNPAID_OUTCOME,
  payment_failed: UNPAID_OUTCOME,
  confirmed: {
    isCharged: true,
    refunds: [],
    refundStatus: null,
    isSlotOpen: false,
    subjectCount: 1,
  },
  cancelled_by_learner: {
    isCharged: true,
    refunds: [[4500, "succeeded"]],
    refundStatus: "succeeded",
    isSlotOpen: true,
    subjectCount: 2,
  },
};

/** Books, pays and cancels on the killable instance, and stops where that instance dies. */
async function runLifecycle({ accessToken }, slot) {
  const client = createClient(killableApp, { authorization: `Bearer ${accessToken}` });
  let bookingId;
  const stages = [
    async () => (bookingId = (await client.post("/bookings", { slotId: slot.id })).json().id),
    () => client.post(`/bookings/${bookingId}/pay`),
    () => {
      ledger.submitPayment(findCheckout(bookingId).id, "success");
      return deliverWebhooks(killableApp);
    },
    () => client.post(`/bookings/${bookingId}/cancel`),
    () => runDueJobs(killableApp),
  ];
  for (const runStage of stages) if (!killSwitch.isKilled) await runStage();
}

async function findSlotBooking(slot) {
  const { rows } = await app.pool.query("SELECT id FROM bookings WHERE slot_id = $1", [slot.id]);
  return rows[0] ? findBooking(app.pool, rows[0].id) : {};
}

test("a server killed after any step leaves no charge without a lesson or a refund", async () => {
  const teacherClient = await createTeacherClient(app);
  const finalStates = new Set();

  for (let stepCount = 1; stepCount === 1 || killSwitch.isKilled; stepCount += 1) {
    const learnerClient = await createUserClient(app);
    const { slot } = await createOpenSlot(app, { teacherClient, hoursUntilStart: 48 + stepCount });
    killSwitch.killAfter(stepCount);

    await runLifecycle(learnerClient, slot);
    // The first advance times out the dead instance's jobs, and the second passes their retry delay.
    await advanceTime(app, 10 * MINUTE_MS);
    await advanceTime(app, MINUTE_MS);

    const { id, state = "none", refundStatus = null } = await findSlotBooking(slot);
    const checkout = findCheckout(id);
    const mail = await collectMail(app, learnerClient.user.email);
    const outcome = {
      isCharged: checkout?.payment_status === "paid",
      refunds: checkout ? await collectRefunds(app, checkout) : [],
      refundStatus,
      isSlotOpen: await isSlotOpen(app, slot),
      subjectCount: new Set(mail.map(({ subject }) => subject)).size,
    };
    assert.deepEqual(outcome, EXPECTED_OUTCOMES[state], `${state} after step ${stepCount}`);
    finalStates.add(state);
  }

  assert.deepEqual([...finalStates], Object.keys(EXPECTED_OUTCOMES));
});
