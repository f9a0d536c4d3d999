// What the two participants can do with a paid lesson. Repeating an action changes nothing.
import { ApiError } from "../../http/ApiError.js";
import { runWithLockedBooking, updateBooking } from "./repository.js";
import { isBeforeCancellationDeadline } from "./rules.js";
import { cancelForLearner, cancelForTeacher } from "./transitions.js";

const STATE_DESCRIPTIONS = {
  pending_payment: "This lesson has not been paid for",
  payment_failed: "This lesson has not been paid for",
  cancelled_by_learner: "This lesson has been cancelled",
  cancelled_by_teacher: "This lesson has been cancelled",
  completed: "This lesson is already completed",
};

function assertConfirmed({ state }) {
  if (state !== "confirmed") {
    throw new ApiError(422, "booking_not_confirmed", STATE_DESCRIPTIONS[state]);
  }
}

export function cancelAsLearner(app, bookingId) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (booking.state === "cancelled_by_learner") return;
    assertConfirmed(booking);
    if (!isBeforeCancellationDeadline(booking, app.clock.getNow())) {
      const message = "Lessons can be cancelled until 24 hours before they start";
      throw new ApiError(422, "cancellation_deadline_passed", message);
    }
    await cancelForLearner(app, client, booking, { isRefunded: true });
  });
}

export function cancelAsTeacher(app, bookingId, reason) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (booking.state === "cancelled_by_teacher") return;
    assertConfirmed(booking);
    await cancelForTeacher(app, client, booking, reason);
  });
}

export function recordTeacherConfirmation(app, bookingId) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    assertConfirmed(booking);
    const teacherConfirmedAt = booking.teacherConfirmedAt ?? app.clock.getNow();
    await updateBooking(client, bookingId, { teacherConfirmedAt });
  });
}

export function completeLesson(app, bookingId) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (booking.state === "completed") return;
    assertConfirmed(booking);
    if (app.clock.getNow() < booking.startAt) {
      throw new ApiError(422, "lesson_not_started", "This lesson has not started yet");
    }
    await updateBooking(client, bookingId, { state: "completed" });
  });
}

export function rateLesson(app, bookingId, stars) {
  return runWithLockedBooking(app, bookingId, async (client, booking) => {
    if (booking.state !== "completed") {
      throw new ApiError(422, "lesson_not_completed", "Only a completed lesson can be rated");
    }
    await updateBooking(client, bookingId, { stars });
  });
}
