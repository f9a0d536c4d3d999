import { MINUTE_MS } from "../../durations.js";
import { ApiError } from "../../http/ApiError.js";
import { QUEUES } from "../../jobs/jobQueue.js";
import { findBooking, runWithLockedBooking, updateBooking } from "../bookings/repository.js";
import { isHoldActive } from "../bookings/rules.js";
import { confirmPaidBooking, failHold } from "../bookings/transitions.js";
import { PaymentProcessorError } from "./PaymentProcessorError.js";
import { requestRefund } from "./refunds.js";
import { insertPayment, updatePayment } from "./repository.js";

export const RETURN_PATH = "/payments/return";

const RECONCILE_DURING_HOLD_MS = 20_000;
const RECONCILE_AFTER_HOLD_MS = 10 * MINUTE_MS;

function hasUnsettledCheckout(booking) {
  return booking.paymentStatus === "open" || booking.paymentStatus === "processing";
}

/** A charge is recorded whatever status the checkout was last known to have. */
function hasUnpaidCheckout(booking) {
  return booking.checkoutId !== null && booking.paymentStatus !== "paid";
}

function assertPayable(booking, now) {
  if (booking.state === "confirmed" || booking.state === "completed") {
    throw new ApiError(409, "already_paid", "This lesson is already paid for");
  }
  if (!isHoldActive(booking, now)) {
    throw new ApiError(409, "hold_expired", "This time is no longer held for you");
  }
}

function scheduleReconciliation(app, client, bookingId, delayMs) {
  return app.jobQueue.enqueueJob(client, QUEUES.reconcilePayment, { bookingId }, { delayMs });
}

async function createCheckoutOrFailHold(app, booking, returnUrl) {
  try {
    return await app.paymentProcessor.createCheckout({
      bookingId: booking.id,
      amountMinor: booking.priceMinor,
      currency: booking.currency,
      holdExpiresAt: booking.holdExpiresAt,
      returnUrl,
    });
  } catch (error) {
    if (!(error instanceof PaymentProcessorError)) throw error;
    if (error.httpStatus === 409) {
      throw new ApiError(409, "payment_starting", "The payment is still opening. Try again.");
    }
    await runWithLockedBooking(app, booking.id, async (client, lockedBooking) => {
      if (lockedBooking.checkoutId) return;
      await failHold(app, client, lockedBooking, "processor_unavailable");
    });
    app.log.error({ err: error, bookingId: booking.id }, "checkout creation failed");
    const message = "The payment could not be started. You have not been charged.";
    throw new ApiError(502, "payment_unavailable", message);
  }
}

/**
 * Returns the URL of the booking's only checkout. The URL is revealed only after the checkout and
 * its reconciliation job are committed, so no charge can exist that the database does not track.
 */
export async function startPayment(app, booking, { note }) {
  assertPayable(booking, app.clock.getNow());
  const returnUrl = app.config.publicUrl + RETURN_PATH;
  // The payer may have paid already, just before the app was killed.
  await trySyncCheckout(app, booking);
  const checkout = booking.checkoutId
    ? null
    : await createCheckoutOrFailHold(app, booking, returnUrl);

  return runWithLockedBooking(app, booking.id, async (client, lockedBooking) => {
    assertPayable(lockedBooking, app.clock.getNow());
    if (note !== undefined) await updateBooking(client, booking.id, { note });
    if (lockedBooking.checkoutId) return { paymentUrl: lockedBooking.checkoutUrl, returnUrl };
    await insertPayment(client, booking.id, checkout);
    await scheduleReconciliation(app, client, booking.id, RECONCILE_DURING_HOLD_MS);
    return { paymentUrl: checkout.url, returnUrl };
  });
}

/** Confirms the booking, or refunds the charge when it cannot buy this lesson. */
async function recordCharge(app, client, booking, { paymentRef, amountMinor, currency }) {
  const charge = { paymentRef, paidMinor: amountMinor, paidCurrency: currency };
  await updatePayment(client, booking.id, { status: "paid", ...charge });

  const isPriceMatched = amountMinor === booking.priceMinor && currency === booking.currency;
  const isInTime = booking.state === "pending_payment" && app.clock.getNow() < booking.startAt;
  if (isPriceMatched && isInTime) return confirmPaidBooking(app, client, booking);

  await failHold(app, client, booking, isPriceMatched ? "expired" : "amount_mismatch");
  await requestRefund(app, client, booking.id);
}

/**
 * Reads the booking's checkout from the processor and applies its state. With `shouldClose`, an
 * open checkout is expired first. Safe to repeat and to run concurrently.
 */
export async function syncCheckout(app, booking, { shouldClose = false } = {}) {
  if (!hasUnpaidCheckout(booking)) return;
  const checkout = shouldClose
    ? await app.paymentProcessor.closeCheckout(booking.checkoutId)
    : await app.paymentProcessor.getCheckout(booking.checkoutId);
  if (checkout.status === "open") return;

  await runWithLockedBooking(app, booking.id, async (client, lockedBooking) => {
    if (!hasUnpaidCheckout(lockedBooking)) return;
    if (checkout.status === "paid") return recordCharge(app, client, lockedBooking, checkout);
    if (!hasUnsettledCheckout(lockedBooking)) return;
    await updatePayment(client, booking.id, { status: checkout.status });
    if (checkout.status === "failed") await failHold(app, client, lockedBooking, "declined");
    if (checkout.status === "expired") {
      const reason = isHoldActive(lockedBooking, app.clock.getNow()) ? "abandoned" : "expired";
      await failHold(app, client, lockedBooking, reason);
    }
  });
}

/** Like `syncCheckout`, but leaves an unreachable processor to the reconciliation job. */
export async function trySyncCheckout(app, booking, options) {
  try {
    await syncCheckout(app, booking, options);
  } catch (error) {
    if (!(error instanceof PaymentProcessorError)) throw error;
    app.log.warn({ err: error, bookingId: booking.id }, "checkout left to reconciliation");
  }
}

/** Job: follows a checkout until it settles, whether or not a webhook arrives. */
export async function reconcilePayment(app, bookingId) {
  const booking = await findBooking(app.pool, bookingId);
  if (!hasUnsettledCheckout(booking)) return;
  const isHeld = isHoldActive(booking, app.clock.getNow());
  await syncCheckout(app, booking, { shouldClose: !isHeld });
  if (hasUnsettledCheckout(await findBooking(app.pool, bookingId))) {
    const delayMs = isHeld ? RECONCILE_DURING_HOLD_MS : RECONCILE_AFTER_HOLD_MS;
    await scheduleReconciliation(app, app.pool, bookingId, delayMs);
  }
}
