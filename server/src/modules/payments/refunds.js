import { HOUR_MS } from "../../durations.js";
import { QUEUES } from "../../jobs/jobQueue.js";
import { notifyRefundFailed, notifyUnusedPaymentRefunded } from "../bookings/notices.js";
import { findBooking, runWithLockedBooking } from "../bookings/repository.js";
import { updatePayment } from "./repository.js";

const PENDING_REFUND_CHECK_MS = HOUR_MS;

export function scheduleRefundCheck(app, client, bookingId, delayMs = 0) {
  return app.jobQueue.enqueueJob(client, QUEUES.settleRefund, { bookingId }, { delayMs });
}

/** Records that the booking's charge is owed back in full. Call it with the booking locked. */
export async function requestRefund(app, client, bookingId) {
  await updatePayment(client, bookingId, { refundStatus: "due", refundError: null });
  await scheduleRefundCheck(app, client, bookingId);
}

function sumAmounts(refunds, status) {
  return refunds
    .filter((refund) => refund.status === status)
    .reduce((sum, refund) => sum + refund.amountMinor, 0);
}

/** Returns "failed" when the succeeded and pending refunds together do not cover the charge. */
function getRefundStatus(refunds, paidMinor) {
  const succeededMinor = sumAmounts(refunds, "succeeded");
  if (succeededMinor >= paidMinor) return "succeeded";
  return succeededMinor + sumAmounts(refunds, "pending") >= paidMinor ? "pending" : "failed";
}

async function markRefundFailed(app, client, booking, refundError) {
  await updatePayment(client, booking.id, { refundStatus: "failed", refundError });
  await notifyRefundFailed(app, client, booking, refundError);
}

/**
 * Job: creates a refund that is due, and copies the processor's refund status. It lists the
 * existing refunds first, so a rerun after a lost response creates no second one.
 */
export async function settleRefund(app, bookingId) {
  const { paymentRef, paidMinor, refundStatus } = await findBooking(app.pool, bookingId);
  if (!refundStatus) return;
  const refunds = await app.paymentProcessor.listRefunds(paymentRef);
  if (refundStatus === "due" && getRefundStatus(refunds, paidMinor) === "failed") {
    refunds.unshift(await app.paymentProcessor.createRefund(paymentRef));
  }
  const nextStatus = getRefundStatus(refunds, paidMinor);

  await runWithLockedBooking(app, bookingId, async (client, booking) => {
    // A concurrent job stored a status since the read above, and either result may be the newer.
    if (booking.refundStatus !== refundStatus) return scheduleRefundCheck(app, client, bookingId);
    if (nextStatus === "pending") {
      await scheduleRefundCheck(app, client, bookingId, PENDING_REFUND_CHECK_MS);
    }
    if (nextStatus === refundStatus) return;
    if (nextStatus === "failed") {
      return markRefundFailed(app, client, booking, refunds[0]?.failureReason ?? "unknown");
    }
    await updatePayment(client, bookingId, { refundStatus: nextStatus, refundError: null });
    if (nextStatus === "succeeded" && booking.state === "payment_failed") {
      await notifyUnusedPaymentRefunded(app, client, booking);
    }
  });
}

/** Job: runs when `settleRefund` has used all its retries. */
export function recordRefundFailure(app, bookingId, errorMessage) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (booking.refundStatus === "due" || booking.refundStatus === "pending") {
      await markRefundFailed(app, client, booking, errorMessage);
    }
  });
}
