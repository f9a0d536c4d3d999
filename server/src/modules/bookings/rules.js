// Every rule adds elapsed time to an instant, so no time zone or DST change affects it.
import { addDuration, HOUR_MS, MINUTE_MS } from "../../durations.js";

export const LESSON_DURATION_MIN = 45;
export const MAX_ACTIVE_HOLD_COUNT = 3;
export const JOIN_CLOSES_AFTER_END_MS = 15 * MINUTE_MS;

const HOLD_DURATION_MS = 10 * MINUTE_MS;
const JOIN_OPENS_BEFORE_START_MS = 10 * MINUTE_MS;
const CANCELLATION_NOTICE_MS = 24 * HOUR_MS;

export function getLessonEnd(startAt) {
  return addDuration(startAt, LESSON_DURATION_MIN * MINUTE_MS);
}

/** A hold lasts 10 minutes, or until the lesson starts if that is sooner. */
export function getHoldExpiry(startAt, now) {
  return new Date(Math.min(now.getTime() + HOLD_DURATION_MS, startAt.getTime()));
}

export function isHoldActive({ state, holdExpiresAt }, now) {
  return state === "pending_payment" && now < holdExpiresAt;
}

export function isHoldStale({ state, holdExpiresAt }, now) {
  return state === "pending_payment" && now >= holdExpiresAt;
}

export function getCancellationDeadline({ startAt }) {
  return addDuration(startAt, -CANCELLATION_NOTICE_MS);
}

/** Returns true when `now` is at least 24 hours before the start. */
export function isBeforeCancellationDeadline(booking, now) {
  return now <= getCancellationDeadline(booking);
}

export function getJoinWindow({ startAt, endAt }) {
  return {
    joinOpensAt: addDuration(startAt, -JOIN_OPENS_BEFORE_START_MS),
    joinClosesAt: addDuration(endAt, JOIN_CLOSES_AFTER_END_MS),
  };
}

export function isRoomOpen(booking, now) {
  const { joinOpensAt, joinClosesAt } = getJoinWindow(booking);
  const isPaidLesson = booking.state === "confirmed" || booking.state === "completed";
  return isPaidLesson && now >= joinOpensAt && now < joinClosesAt;
}
