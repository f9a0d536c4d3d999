// These decide what to show; the server enforces them. `nowMs` is the server's time.

export function isCancellable({ cancellationDeadlineAt }, nowMs) {
  return nowMs <= Date.parse(cancellationDeadlineAt);
}

export function hasStarted({ startAt }, nowMs) {
  return nowMs >= Date.parse(startAt);
}

export function isJoinable({ state, joinOpensAt, joinClosesAt }, nowMs) {
  const isPaidLesson = state === "confirmed" || state === "completed";
  return isPaidLesson && nowMs >= Date.parse(joinOpensAt) && nowMs < Date.parse(joinClosesAt);
}

export function getHoldRemainingSec({ holdExpiresAt }, nowMs) {
  return Math.max(0, Math.round((Date.parse(holdExpiresAt) - nowMs) / 1000));
}

/** Returns true while the processor may still report a charge. */
export function isPaymentUnsettled({ paymentStatus }) {
  return paymentStatus === "open" || paymentStatus === "processing";
}

/** Returns true while the server may change the booking's payment or refund by itself. */
export function isAwaitingProcessor(booking) {
  return (
    booking.state === "pending_payment" ||
    booking.refundStatus === "pending" ||
    isPaymentUnsettled(booking)
  );
}
