import { eraseProfile } from "../teachers/profiles.js";
import { findTeacherByUserId, lockTeacherByUserId } from "../teachers/repository.js";
import { withdrawTeacherSlots } from "../teachers/slotRepository.js";
import { getCurrency } from "../payments/currencies.js";
import { lockUser } from "./holds.js";
import {
  anonymiseBookings,
  listOutstandingBookings,
  lockParticipantBookings,
} from "./repository.js";
import { isBeforeCancellationDeadline } from "./rules.js";
import { cancelForLearner, cancelForUnavailableTeacher, failHold } from "./transitions.js";

/** Lists the paid lessons that deleting the account cancels, and whether each is refunded. */
export async function previewAccountClosure(app, user) {
  const now = app.clock.getNow();
  const teacher = await findTeacherByUserId(app.pool, user.id);
  const participant = { learnerId: user.id, teacherId: teacher?.id };
  const bookings = await listOutstandingBookings(app.pool, participant, now);
  const upcomingBookings = bookings
    .filter((booking) => booking.state === "confirmed")
    .map((booking) => ({
      id: booking.id,
      startAt: booking.startAt,
      priceMinor: booking.priceMinor,
      currency: booking.currency,
      currencyDigits: getCurrency(booking.currency).digits,
      isRefunded: booking.learnerId !== user.id || isBeforeCancellationDeadline(booking, now),
    }));
  return { upcomingBookings };
}

/**
 * Cancels the user's holds and upcoming lessons, and anonymises all of their bookings.
 * Call it in the deletion's transaction, before the user's row is deleted.
 */
export async function closeAccountBookings(app, client, user) {
  const now = app.clock.getNow();
  await lockUser(client, user.id);
  const teacher = await lockTeacherByUserId(client, user.id);
  const participant = { learnerId: user.id, teacherId: teacher?.id };
  await lockParticipantBookings(client, participant);

  for (const booking of await listOutstandingBookings(client, participant, now)) {
    if (booking.learnerId !== user.id) {
      await cancelForUnavailableTeacher(app, client, booking);
    } else if (booking.state === "pending_payment") {
      await failHold(app, client, booking, "abandoned");
    } else {
      const isRefunded = isBeforeCancellationDeadline(booking, now);
      await cancelForLearner(app, client, booking, { isRefunded });
    }
  }
  await anonymiseBookings(client, participant);
  if (teacher) {
    await withdrawTeacherSlots(client, teacher.id);
    await eraseProfile(client, teacher);
  }
}
