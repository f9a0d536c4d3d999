import { updateRow } from "../../database/updateRow.js";

const SLOT_COLUMNS = `
  slots.id, slots.teacher_id AS "teacherId", slots.start_at AS "startAt", slots.end_at AS "endAt",
  is_withdrawn AS "isWithdrawn"`;

/** A hold past its expiry does not occupy the slot, whether or not its job has run. */
function createOccupyingBookingCondition(nowParameter) {
  return `bookings.slot_id = slots.id
    AND bookings.state IN ('pending_payment', 'confirmed', 'completed')
    AND (bookings.state <> 'pending_payment' OR bookings.hold_expires_at > ${nowParameter})`;
}

/** Returns the SQL condition for a row of `slots` that can be held at `nowParameter`. */
export function createOpenSlotCondition(nowParameter) {
  return `NOT is_withdrawn AND slots.start_at > ${nowParameter}
    AND NOT EXISTS (SELECT FROM bookings WHERE ${createOccupyingBookingCondition(nowParameter)})`;
}

export async function listOpenSlots(client, { teacherId, now, after, until, rowCount }) {
  const { rows } = await client.query(
    `SELECT ${SLOT_COLUMNS}, 'open' AS state FROM slots
     WHERE teacher_id = $1 AND ${createOpenSlotCondition("$2")} AND start_at > $3 AND start_at < $4
     ORDER BY start_at LIMIT $5`,
    [teacherId, now, after, until, rowCount],
  );
  return rows;
}

/** Lists the teacher's slots that have not ended, in every state. */
export async function listOwnSlots(client, { teacherId, now, after, rowCount }) {
  const { rows } = await client.query(
    `SELECT ${SLOT_COLUMNS},
            CASE WHEN bookings.id IS NULL THEN 'open'
                 WHEN bookings.state = 'pending_payment' THEN 'held'
                 ELSE 'booked' END AS state,
            CASE WHEN bookings.state <> 'pending_payment' THEN bookings.id END AS "bookingId",
            CASE WHEN bookings.state <> 'pending_payment' THEN display_name END AS "learnerName"
     FROM slots
     LEFT JOIN bookings ON ${createOccupyingBookingCondition("$2")}
     LEFT JOIN users ON users.id = bookings.learner_id
     WHERE slots.teacher_id = $1 AND NOT is_withdrawn AND slots.start_at > $3
     ORDER BY slots.start_at LIMIT $4`,
    [teacherId, now, after, rowCount],
  );
  return rows;
}

/** Returns the new slot, or null when it overlaps another slot of the teacher. */
export async function insertSlot(client, { teacherId, startAt, endAt }) {
  const { rows } = await client.query(
    `INSERT INTO slots (teacher_id, start_at, end_at) VALUES ($1, $2, $3)
     ON CONFLICT ON CONSTRAINT slots_no_overlap DO NOTHING RETURNING ${SLOT_COLUMNS}`,
    [teacherId, startAt, endAt],
  );
  return rows[0] ?? null;
}

export async function lockSlot(client, slotId) {
  const { rows } = await client.query(
    `SELECT ${SLOT_COLUMNS} FROM slots WHERE id = $1 FOR UPDATE`,
    [slotId],
  );
  return rows[0] ?? null;
}

/** Slots are withdrawn rather than deleted, because ended bookings refer to them. */
export function withdrawSlot(client, id) {
  return updateRow(client, "slots", { id }, { isWithdrawn: true });
}

export function withdrawTeacherSlots(client, teacherId) {
  return updateRow(client, "slots", { teacherId, isWithdrawn: false }, { isWithdrawn: true });
}
