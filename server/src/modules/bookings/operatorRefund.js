import { ApiError } from "../../http/ApiError.js";
import { requestRefund } from "../payments/refunds.js";
import { runWithLockedBooking } from "./repository.js";
import { cancelForTeacher } from "./transitions.js";

/**
 * Refunds a booking in full, or retries its failed refund. A confirmed or completed lesson becomes
 * cancelled_by_teacher, with `reason` shown to both participants.
 */
export function refundBooking(app, bookingId, reason) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (!booking) throw new ApiError(404, "booking_not_found", `No booking has id ${bookingId}`);
    if (booking.paymentStatus !== "paid") {
      throw new ApiError(422, "not_charged", `Booking ${bookingId} was never charged`);
    }
    if (booking.refundStatus && booking.refundStatus !== "failed") {
      const message = `Booking ${bookingId} already has a refund (${booking.refundStatus})`;
      throw new ApiError(422, "already_refunded", message);
    }
    if (booking.state === "confirmed" || booking.state === "completed") {
      await cancelForTeacher(app, client, booking, reason);
    } else {
      await requestRefund(app, client, bookingId);
    }
  });
}
