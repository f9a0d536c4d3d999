// State changes with their refunds and e-mails. The caller holds the booking's lock in `client`.
import { QUEUES } from "../../jobs/jobQueue.js";
import { requestRefund } from "../payments/refunds.js";
import { withdrawSlot } from "../teachers/slotRepository.js";
import { notifyBooked, notifyCancelled } from "./notices.js";
import { updateBooking } from "./repository.js";

/** Ends a hold, which reopens its slot, and has its checkout closed. Ignores any other state. */
export async function failHold(app, client, booking, failureReason) {
  if (booking.state !== "pending_payment") return;
  await updateBooking(client, booking.id, { state: "payment_failed", failureReason, note: "" });
  if (booking.checkoutId) {
    await app.jobQueue.enqueueJob(client, QUEUES.reconcilePayment, { bookingId: booking.id });
  }
}

export async function confirmPaidBooking(app, client, booking) {
  await updateBooking(client, booking.id, { state: "confirmed" });
  await notifyBooked(app, client, booking);
}

/** Reopens the slot. */
export async function cancelForLearner(app, client, booking, { isRefunded }) {
  await updateBooking(client, booking.id, { state: "cancelled_by_learner" });
  if (isRefunded) await requestRefund(app, client, booking.id);
  await notifyCancelled(app, client, booking, { isRefunded });
}

/** Refunds in full and withdraws the slot. */
export async function cancelForTeacher(app, client, booking, reason) {
  await updateBooking(client, booking.id, {
    state: "cancelled_by_teacher",
    cancellationReason: reason,
  });
  await withdrawSlot(client, booking.slotId);
  await requestRefund(app, client, booking.id);
  await notifyCancelled(app, client, booking, { isRefunded: true, reason });
}

/** Ends a hold or a lesson of a teacher who is suspended or deletes their account. */
export function cancelForUnavailableTeacher(app, client, booking) {
  return booking.state === "pending_payment"
    ? failHold(app, client, booking, "teacher_unavailable")
    : cancelForTeacher(app, client, booking, "The teacher is no longer available on Yanzhu.");
}
