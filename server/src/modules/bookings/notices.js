// E-mails are enqueued in the transaction that causes them. A child's address is their parent's.
import { QUEUES } from "../../jobs/jobQueue.js";
import { formatPrice } from "../payments/currencies.js";
import {
  getCancellationDeadline,
  isBeforeCancellationDeadline,
  LESSON_DURATION_MIN,
} from "./rules.js";

const REFUND_TIME = "It usually reaches your card in 5 to 10 working days.";

function formatTime(instant, timeZone) {
  const text = instant.toLocaleString("en-GB", { dateStyle: "full", timeStyle: "short", timeZone });
  return `${text} (${timeZone.replaceAll("_", " ")} time)`;
}

function describeLesson(booking, timeZone) {
  return [
    `Teacher: ${booking.teacherName}`,
    `Learner: ${booking.learnerName}`,
    `Time: ${formatTime(booking.startAt, timeZone)}, ${LESSON_DURATION_MIN} minutes`,
    `Price: ${formatPrice(booking.priceMinor, booking.currency)}`,
    `Booking reference: ${booking.id}`,
  ].join("\n");
}

/** Does nothing when `to` is null, as it is for a deleted account. */
async function enqueueNotice(app, client, booking, { to, timeZone, subject, paragraphs }) {
  if (!to) return;
  const [opening, ...closing] = paragraphs.filter(Boolean);
  const text = [opening, describeLesson(booking, timeZone), ...closing].join("\n\n");
  await app.jobQueue.enqueueJob(client, QUEUES.sendMail, { to, subject, text });
}

function notifyLearner(app, client, booking, subject, paragraphs) {
  const recipient = { to: booking.learnerEmail, timeZone: booking.learnerTimeZone };
  return enqueueNotice(app, client, booking, { ...recipient, subject, paragraphs });
}

function notifyTeacher(app, client, booking, subject, paragraphs) {
  const recipient = { to: booking.teacherEmail, timeZone: booking.teacherTimeZone };
  return enqueueNotice(app, client, booking, { ...recipient, subject, paragraphs });
}

function notifyOperator(app, client, booking, subject, paragraphs) {
  const recipient = { to: app.config.operatorEmail, timeZone: "UTC" };
  return enqueueNotice(app, client, booking, { ...recipient, subject, paragraphs });
}

export async function notifyBooked(app, client, booking) {
  const deadline = formatTime(getCancellationDeadline(booking), booking.learnerTimeZone);
  await notifyLearner(app, client, booking, "Your guzheng lesson is booked", [
    "The lesson is booked and paid for.",
    "To join, open My lessons in Yanzhu from 10 minutes before the start.",
    isBeforeCancellationDeadline(booking, app.clock.getNow())
      ? `You can cancel for a full refund until ${deadline}.`
      : "The lesson starts within 24 hours, so it can no longer be cancelled.",
  ]);
  await notifyTeacher(app, client, booking, "You have a new booking", [
    `${booking.learnerName} has booked and paid for a lesson with you.`,
    booking.note && "They left you a note, which you can read in Yanzhu.",
    "Please open Yanzhu and tap Confirm, so that they know you are expecting them.",
  ]);
}

/** `reason` is given when the cancellation comes from the teacher's side. */
export async function notifyCancelled(app, client, booking, { isRefunded, reason }) {
  const opening = reason
    ? `This lesson has been cancelled. The reason given:\n${reason}`
    : `${booking.learnerName} has cancelled this lesson.`;
  const price = formatPrice(booking.priceMinor, booking.currency);
  await notifyLearner(app, client, booking, "Your guzheng lesson is cancelled", [
    opening,
    isRefunded
      ? `We are refunding the full ${price}. ${REFUND_TIME}`
      : "The lesson was less than 24 hours away, so it is not refunded.",
  ]);
  await notifyTeacher(app, client, booking, "A lesson is cancelled", [
    opening,
    isRefunded ? "The learner is refunded in full." : "The lesson is not refunded.",
    reason
      ? "The time has been removed from your calendar."
      : "The time is open for booking again.",
  ]);
}

export function notifyUnusedPaymentRefunded(app, client, booking) {
  return notifyLearner(app, client, booking, "Your payment is refunded", [
    "We received your payment but could not book this lesson, so we have refunded it in full.",
    `${REFUND_TIME} You are welcome to choose a time again in Yanzhu.`,
  ]);
}

export function notifyRefundFailed(app, client, booking, refundError) {
  return notifyOperator(app, client, booking, "A refund has failed", [
    `The refund of payment ${booking.paymentRef} failed: ${refundError}`,
    `To try again: npm run operator -- refund-booking ${booking.id}`,
  ]);
}

export function notifyProblemReported(app, client, booking, { reporter, message }) {
  const role = reporter.id === booking.learnerId ? "learner" : "teacher";
  return notifyOperator(app, client, booking, "A problem with a lesson was reported", [
    `The ${role} reported a problem. Reply to ${reporter.contactEmail}.`,
    `Booking state: ${booking.state}`,
    `Their message:\n${message}`,
  ]);
}
