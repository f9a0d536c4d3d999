import { runInTransaction } from "../../database/pool.js";
import { updateRow } from "../../database/updateRow.js";
import { addDuration } from "../../durations.js";
import { JOIN_CLOSES_AFTER_END_MS } from "./rules.js";

const SELECT_BOOKINGS = `
  SELECT bookings.id, slot_id AS "slotId", teacher_id AS "teacherId", learner_id AS "learnerId",
         start_at AS "startAt", end_at AS "endAt", note, state, stars,
         bookings.price_minor AS "priceMinor", bookings.currency,
         failure_reason AS "failureReason", cancellation_reason AS "cancellationReason",
         hold_expires_at AS "holdExpiresAt", room_token AS "roomToken",
         teacher_confirmed_at AS "teacherConfirmedAt", bookings.created_at AS "createdAt",
         COALESCE(learner.display_name, 'Former learner') AS "learnerName",
         learner_time_zone AS "learnerTimeZone",
         COALESCE(learner.email, learner.parent_email) AS "learnerEmail",
         teachers.user_id AS "teacherUserId",
         COALESCE(teacher.display_name, 'Former teacher') AS "teacherName",
         COALESCE(teacher.email, teacher.parent_email) AS "teacherEmail",
         teachers.time_zone AS "teacherTimeZone", teachers.photo_url AS "teacherPhotoUrl",
         teachers.school AS "teacherSchool",
         checkout_id AS "checkoutId", checkout_url AS "checkoutUrl",
         payments.status AS "paymentStatus", payment_ref AS "paymentRef",
         paid_minor AS "paidMinor", paid_currency AS "paidCurrency",
         refund_status AS "refundStatus", refund_error AS "refundError"
  FROM bookings
  JOIN teachers ON teachers.id = bookings.teacher_id
  LEFT JOIN users teacher ON teacher.id = teachers.user_id
  LEFT JOIN users learner ON learner.id = bookings.learner_id
  LEFT JOIN payments ON payments.booking_id = bookings.id`;

// $1 is the user's id. A lesson that the teacher has not marked completed stays in their upcoming list.
const LIST_CONDITIONS = {
  learner: {
    visible: `learner_id = $1 AND CASE state
      WHEN 'pending_payment' THEN hold_expires_at > clock.now
      WHEN 'payment_failed' THEN payments.status IN ('paid', 'processing')
      ELSE true END`,
    upcoming: "state <> 'completed' AND end_at > clock.finished_before",
  },
  teacher: {
    // The subquery lets bookings_by_teacher supply the order, so a page does not sort the history.
    visible: `teacher_id = (SELECT id FROM teachers WHERE user_id = $1)
      AND state NOT IN ('pending_payment', 'payment_failed')`,
    upcoming: "state = 'confirmed' OR (state <> 'completed' AND end_at > clock.finished_before)",
  },
};

async function selectBookings(client, clauses, values) {
  return (await client.query(`${SELECT_BOOKINGS} ${clauses}`, values)).rows;
}

async function selectBooking(client, condition, value) {
  return (await selectBookings(client, `WHERE ${condition}`, [value]))[0] ?? null;
}

export function findBooking(client, bookingId) {
  return selectBooking(client, "bookings.id = $1", bookingId);
}

/** Returns the booking that holds or occupies the slot, or null. */
export function findActiveBooking(client, slotId) {
  const condition = "slot_id = $1 AND state IN ('pending_payment', 'confirmed', 'completed')";
  return selectBooking(client, condition, slotId);
}

/**
 * Calls `callback(client, booking)` in a transaction. The slot's row is the lock for all of its
 * bookings and payments. Transactions lock in the order user, teacher, slot.
 */
export function runWithLockedBooking(app, bookingId, callback) {
  return runInTransaction(app.pool, async (client) => {
    await client.query(
      "SELECT FROM slots WHERE id = (SELECT slot_id FROM bookings WHERE id = $1) FOR UPDATE",
      [bookingId],
    );
    return callback(client, await findBooking(client, bookingId));
  });
}

/** Locks the slots of every booking of the learner or the teacher; either id may be omitted. */
export async function lockParticipantBookings(client, { learnerId, teacherId }) {
  await client.query(
    `SELECT FROM slots
     WHERE id IN (SELECT slot_id FROM bookings WHERE learner_id = $1 OR teacher_id = $2)
     ORDER BY id FOR UPDATE`,
    [learnerId, teacherId],
  );
}

/** Returns the holds, and the confirmed lessons that have not ended, of the learner or the teacher. */
export function listOutstandingBookings(client, { learnerId, teacherId }, now) {
  return selectBookings(
    client,
    `WHERE (learner_id = $1 OR teacher_id = $2)
       AND (state = 'pending_payment' OR (state = 'confirmed' AND end_at > $3))
     ORDER BY start_at`,
    [learnerId, teacherId, now],
  );
}

/** Upcoming bookings are ordered soonest first, and all others latest first. */
export function listBookings(client, { userId, role, period, now, sortKey = [], rowCount }) {
  const { visible, upcoming } = LIST_CONDITIONS[role];
  const periodCondition = { upcoming, past: `NOT (${upcoming})`, all: "true" }[period];
  const [comparison, direction] = period === "upcoming" ? [">", "ASC"] : ["<", "DESC"];
  const [startAtMs, bookingId] = sortKey;
  return selectBookings(
    client,
    `CROSS JOIN (SELECT $2::timestamptz AS now, $3::timestamptz AS finished_before) clock
     WHERE ${visible} AND (${periodCondition})
       AND ($4::timestamptz IS NULL OR (start_at, bookings.id) ${comparison} ($4, $5::uuid))
     ORDER BY start_at ${direction}, bookings.id ${direction} LIMIT $6`,
    [
      userId,
      now,
      addDuration(now, -JOIN_CLOSES_AFTER_END_MS),
      bookingId ? new Date(startAtMs) : null,
      bookingId,
      rowCount,
    ],
  );
}

export function listFailedRefunds(client) {
  return selectBookings(client, "WHERE refund_status = 'failed' ORDER BY start_at");
}

export async function countActiveHolds(client, learnerId, now) {
  const { rows } = await client.query(
    `SELECT count(*)::integer AS count FROM bookings
     WHERE learner_id = $1 AND state = 'pending_payment' AND hold_expires_at > $2`,
    [learnerId, now],
  );
  return rows[0].count;
}

/** Returns the new booking's id, or null when the slot has an active booking. */
export async function insertHold(client, { slot, teacher, learnerId, timeZone, expiresAt, now }) {
  const { rows } = await client.query(
    `INSERT INTO bookings (slot_id, start_at, end_at, teacher_id, price_minor, currency,
                           learner_id, learner_time_zone, hold_expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      slot.id,
      slot.startAt,
      slot.endAt,
      teacher.id,
      teacher.priceMinor,
      teacher.currency,
      learnerId,
      timeZone,
      expiresAt,
      now,
    ],
  );
  return rows[0]?.id ?? null;
}

export function updateBooking(client, id, changes) {
  return updateRow(client, "bookings", { id }, changes);
}

/** Erases the free text and the learner's identity. Times, prices and stars remain. */
export async function anonymiseBookings(client, { learnerId, teacherId }) {
  await client.query(
    `UPDATE bookings
     SET note = '', cancellation_reason = NULL, learner_id = NULLIF(learner_id, $1),
         learner_time_zone = CASE WHEN learner_id = $1 THEN 'UTC' ELSE learner_time_zone END
     WHERE learner_id = $1 OR teacher_id = $2`,
    [learnerId, teacherId],
  );
}
