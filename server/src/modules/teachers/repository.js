import { updateRow } from "../../database/updateRow.js";
import { createOpenSlotCondition } from "./slotRepository.js";

const TEACHER_COLUMNS = `
  teachers.id, user_id AS "userId", list_order AS "listOrder", status, school, bio, specialities,
  price_minor AS "priceMinor", currency, photo_url AS "photoUrl"`;

// $1 is the current time.
const SELECT_PROFILES = `
  SELECT ${TEACHER_COLUMNS}, display_name AS "displayName", email, ratings.*,
         (SELECT start_at FROM slots
          WHERE teacher_id = teachers.id AND ${createOpenSlotCondition("$1")}
          ORDER BY start_at LIMIT 1) AS "nextSlotAt"
  FROM teachers
  JOIN users ON users.id = teachers.user_id
  CROSS JOIN LATERAL (
    SELECT COALESCE(round(avg(stars), 2), 0)::float AS rating, count(*)::integer AS "ratingCount"
    FROM bookings WHERE teacher_id = teachers.id AND stars IS NOT NULL
  ) ratings`;

async function selectTeacher(client, clauses, values) {
  const { rows } = await client.query(`SELECT ${TEACHER_COLUMNS} FROM teachers ${clauses}`, values);
  return rows[0] ?? null;
}

export function findTeacher(client, teacherId) {
  return selectTeacher(client, "WHERE id = $1", [teacherId]);
}

export function findTeacherByUserId(client, userId) {
  return selectTeacher(client, "WHERE user_id = $1", [userId]);
}

/** Waits for the holds in progress on the teacher's slots, and blocks new ones. */
export function lockTeacherByUserId(client, userId) {
  return selectTeacher(client, "WHERE user_id = $1 FOR NO KEY UPDATE", [userId]);
}

/** Returns the slot's teacher, whose status and price cannot change until the transaction ends. */
export function lockSlotTeacher(client, slotId) {
  return selectTeacher(
    client,
    "WHERE id = (SELECT teacher_id FROM slots WHERE id = $1) FOR SHARE",
    [slotId],
  );
}

export async function findOrCreateTeacher(client, userId) {
  const teacher = await findTeacherByUserId(client, userId);
  if (teacher) return teacher;
  await client.query("INSERT INTO teachers (user_id) VALUES ($1) ON CONFLICT DO NOTHING", [userId]);
  return findTeacherByUserId(client, userId);
}

export function updateTeacher(client, id, changes) {
  return updateRow(client, "teachers", { id }, changes);
}

/** Returns the teacher with their name, rating and next open slot, or null. */
export async function findProfile(client, teacherId, now) {
  const { rows } = await client.query(`${SELECT_PROFILES} WHERE teachers.id = $2`, [
    now,
    teacherId,
  ]);
  return rows[0] ?? null;
}

/** Lists profiles in the order in which the teachers joined. Every filter is optional. */
export async function listProfiles(client, { now, status, speciality, afterListOrder, rowCount }) {
  const { rows } = await client.query(
    `${SELECT_PROFILES}
     WHERE ($2::text IS NULL OR status = $2) AND ($3::text IS NULL OR $3 = ANY (specialities))
       AND list_order > COALESCE($4, 0)
     ORDER BY list_order LIMIT $5`,
    [now, status, speciality, afterListOrder, rowCount],
  );
  return rows;
}

export async function listOfferedSpecialities(client) {
  const { rows } = await client.query(
    "SELECT DISTINCT unnest(specialities) AS name FROM teachers WHERE status = 'approved'",
  );
  return rows.map((row) => row.name);
}

export async function isPhotoInUse(client, photoUrl) {
  return (await selectTeacher(client, "WHERE photo_url = $1 LIMIT 1", [photoUrl])) !== null;
}
