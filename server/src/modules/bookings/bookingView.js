import { getCurrency } from "../payments/currencies.js";
import {
  getCancellationDeadline,
  getJoinWindow,
  isRoomOpen,
  LESSON_DURATION_MIN,
} from "./rules.js";

/** Adds the derived fields. The Booking response schema omits the row's private columns. */
export function createBookingView(app, booking) {
  const now = app.clock.getNow();
  const roomUrl = `${app.config.lessonRoomBaseUrl}/${booking.roomToken}`;
  // The spread follows the new properties, because V8 is slow to add them to a copied object.
  return {
    durationMin: LESSON_DURATION_MIN,
    currencyDigits: getCurrency(booking.currency).digits,
    cancellationDeadlineAt: getCancellationDeadline(booking),
    roomUrl: isRoomOpen(booking, now) ? roomUrl : null,
    serverTime: now,
    ...getJoinWindow(booking),
    ...booking,
    paymentStatus: booking.paymentStatus ?? "not_started",
    refundStatus: booking.refundStatus === "due" ? "pending" : booking.refundStatus,
  };
}
