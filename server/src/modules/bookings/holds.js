import { runInTransaction } from "../../database/pool.js";
import { ApiError } from "../../http/ApiError.js";
import { QUEUES } from "../../jobs/jobQueue.js";
import { trySyncCheckout } from "../payments/checkouts.js";
import { lockSlotTeacher } from "../teachers/repository.js";
import { lockSlot } from "../teachers/slotRepository.js";
import {
  countActiveHolds,
  findActiveBooking,
  findBooking,
  insertHold,
  runWithLockedBooking,
} from "./repository.js";
import { getHoldExpiry, isHoldActive, isHoldStale, MAX_ACTIVE_HOLD_COUNT } from "./rules.js";
import { failHold } from "./transitions.js";

/** Serialises one user's holds with each other and with the deletion of their account. */
export async function lockUser(client, userId) {
  const { rowCount } = await client.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [
    userId,
  ]);
  if (rowCount === 0) throw new ApiError(401, "unauthenticated", "The account no longer exists");
}

async function lockBookableSlot(client, { slotId, learnerId, now }) {
  const teacher = await lockSlotTeacher(client, slotId);
  if (!teacher) throw new ApiError(404, "slot_not_found", "This time is no longer offered");
  if (teacher.userId === learnerId) {
    throw new ApiError(403, "own_slot", "You cannot book your own lesson");
  }
  const slot = await lockSlot(client, slotId);
  if (slot.isWithdrawn || teacher.status !== "approved" || slot.startAt <= now) {
    throw new ApiError(409, "slot_unavailable", "This time is no longer offered");
  }
  return { slot, teacher };
}

function scheduleExpiry(app, client, bookingId, holdExpiresAt) {
  const delayMs = holdExpiresAt - app.clock.getNow();
  return app.jobQueue.enqueueJob(client, QUEUES.expireHold, { bookingId }, { delayMs });
}

/** Holds the slot at the teacher's current price. A repeated request returns the same hold. */
export function holdSlot(app, { slotId, learnerId, timeZone }) {
  return runInTransaction(app.pool, async (client) => {
    const now = app.clock.getNow();
    await lockUser(client, learnerId);
    const { slot, teacher } = await lockBookableSlot(client, { slotId, learnerId, now });

    const activeBooking = await findActiveBooking(client, slotId);
    if (activeBooking && isHoldStale(activeBooking, now)) {
      await failHold(app, client, activeBooking, "expired");
    } else if (activeBooking?.learnerId === learnerId) {
      if (isHoldActive(activeBooking, now)) return { booking: activeBooking, isCreated: false };
      throw new ApiError(409, "already_booked", "You have already booked this time");
    }

    const expiresAt = getHoldExpiry(slot.startAt, now);
    const hold = { slot, teacher, learnerId, timeZone, expiresAt, now };
    const bookingId = await insertHold(client, hold);
    if (!bookingId) throw new ApiError(409, "slot_taken", "This time was just taken");
    if ((await countActiveHolds(client, learnerId, now)) > MAX_ACTIVE_HOLD_COUNT) {
      const message = `You already have ${MAX_ACTIVE_HOLD_COUNT} times on hold. Pay for one or release it in My lessons.`;
      throw new ApiError(422, "too_many_holds", message);
    }
    await scheduleExpiry(app, client, bookingId, expiresAt);
    return { booking: await findBooking(client, bookingId), isCreated: true };
  });
}

/**
 * Ends a hold after closing its checkout. A checkout that turns out to be paid confirms the booking
 * instead, and a payment in progress keeps the hold until it expires.
 */
export async function releaseHold(app, booking) {
  if (booking.state !== "pending_payment") return;
  await trySyncCheckout(app, booking, { shouldClose: true });
  await runWithLockedBooking(app, booking.id, async (client, lockedBooking) => {
    if (isHoldStale(lockedBooking, app.clock.getNow())) {
      await failHold(app, client, lockedBooking, "expired");
    } else if (lockedBooking.paymentStatus !== "processing") {
      await failHold(app, client, lockedBooking, "abandoned");
    }
  });
}

/** Job. It reschedules itself when the database's clock is ahead of this server's. */
export async function expireHold(app, bookingId) {
  const booking = await findBooking(app.pool, bookingId);
  if (isHoldActive(booking, app.clock.getNow())) {
    await scheduleExpiry(app, app.pool, bookingId, booking.holdExpiresAt);
  } else {
    await releaseHold(app, booking);
  }
}
