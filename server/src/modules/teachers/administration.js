// What the operator does to teachers. A refusal is an ApiError, as in the routes.
import { runInTransaction } from "../../database/pool.js";
import { updateRow } from "../../database/updateRow.js";
import { ApiError } from "../../http/ApiError.js";
import { listOutstandingBookings, lockParticipantBookings } from "../bookings/repository.js";
import { cancelForUnavailableTeacher } from "../bookings/transitions.js";
import { isUnder16 } from "../users/age.js";
import { normalizeLogin } from "../users/fields.js";
import { findOrCreateTeacher, lockTeacherByUserId, updateTeacher } from "./repository.js";

async function lockUserByEmail(client, email) {
  const { rows } = await client.query(
    `SELECT id, role, birth_year AS "birthYear" FROM users WHERE email = $1 FOR NO KEY UPDATE`,
    [normalizeLogin(email)],
  );
  if (!rows[0]) throw new ApiError(404, "user_not_found", `No account has the address ${email}`);
  return rows[0];
}

async function lockTeacherByEmail(client, email) {
  const user = await lockUserByEmail(client, email);
  if (user.role !== "teacher") {
    throw new ApiError(422, "not_a_teacher", `${email} is not a teacher: run grant-teacher first`);
  }
  await findOrCreateTeacher(client, user.id);
  return lockTeacherByUserId(client, user.id);
}

export function grantTeacherRole(app, email) {
  return runInTransaction(app.pool, async (client) => {
    const user = await lockUserByEmail(client, email);
    if (isUnder16(user.birthYear, app.clock.getNow())) {
      throw new ApiError(422, "under_16", `${email} is under 16 (born ${user.birthYear})`);
    }
    await updateRow(client, "users", { id: user.id }, { role: "teacher" });
    await findOrCreateTeacher(client, user.id);
  });
}

/** Lists the teacher for learners. It also ends a suspension. */
export function approveTeacher(app, email) {
  return runInTransaction(app.pool, async (client) => {
    const teacher = await lockTeacherByEmail(client, email);
    if (teacher.priceMinor === null) {
      throw new ApiError(422, "profile_missing", `${email} has not saved a profile in the app yet`);
    }
    await updateTeacher(client, teacher.id, { status: "approved" });
  });
}

/** Unlists the teacher, ends their holds, and returns the count of lessons cancelled and refunded. */
export function suspendTeacher(app, email) {
  return runInTransaction(app.pool, async (client) => {
    const teacher = await lockTeacherByEmail(client, email);
    const participant = { teacherId: teacher.id };
    await updateTeacher(client, teacher.id, { status: "suspended" });
    await lockParticipantBookings(client, participant);
    const bookings = await listOutstandingBookings(client, participant, app.clock.getNow());
    for (const booking of bookings) await cancelForUnavailableTeacher(app, client, booking);
    return bookings.filter((booking) => booking.state === "confirmed").length;
  });
}
