import { runInTransaction } from "../../database/pool.js";
import { addDuration, DAY_MS } from "../../durations.js";
import { ApiError } from "../../http/ApiError.js";
import { findActiveBooking } from "../bookings/repository.js";
import { getLessonEnd, isHoldStale } from "../bookings/rules.js";
import { failHold } from "../bookings/transitions.js";
import { updateTeacher } from "./repository.js";
import { insertSlot, lockSlot, withdrawSlot } from "./slotRepository.js";

const MAX_ADVANCE_DAYS = 180;

/** Adds a slot at the whole minute of `startAt`, because date pickers keep the current seconds. */
export async function addSlot(app, teacher, { startAt: requestedStartAt, timeZone }) {
  const now = app.clock.getNow();
  const startAt = new Date(new Date(requestedStartAt).setUTCSeconds(0, 0));
  if (teacher.status === "suspended") {
    throw new ApiError(403, "teacher_suspended", "You cannot add times while you are suspended");
  }
  if (startAt <= now) throw new ApiError(422, "slot_in_past", "This time has already passed");
  if (startAt > addDuration(now, MAX_ADVANCE_DAYS * DAY_MS)) {
    const message = `Times can be added up to ${MAX_ADVANCE_DAYS} days ahead`;
    throw new ApiError(422, "slot_too_far_ahead", message);
  }
  if (timeZone) await updateTeacher(app.pool, teacher.id, { timeZone });
  const endAt = getLessonEnd(startAt);
  const slot = await insertSlot(app.pool, { teacherId: teacher.id, startAt, endAt });
  if (!slot) throw new ApiError(422, "slot_overlaps", "This time overlaps another of your slots");
  return { ...slot, state: "open" };
}

export function deleteSlot(app, teacher, slotId) {
  return runInTransaction(app.pool, async (client) => {
    const slot = await lockSlot(client, slotId);
    if (slot?.teacherId !== teacher.id) {
      throw new ApiError(404, "slot_not_found", "This time is not in your calendar");
    }
    const booking = await findActiveBooking(client, slotId);
    if (booking && isHoldStale(booking, app.clock.getNow())) {
      await failHold(app, client, booking, "expired");
    } else if (booking?.state === "pending_payment") {
      throw new ApiError(409, "slot_held", "A learner is booking this time right now");
    } else if (booking) {
      throw new ApiError(409, "slot_booked", "This time is booked. Cancel the lesson instead.");
    }
    await withdrawSlot(client, slotId);
  });
}
