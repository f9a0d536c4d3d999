import { readFileSync } from "node:fs";
import { addDuration, DAY_MS } from "../../src/durations.js";
import { getLessonEnd } from "../../src/modules/bookings/rules.js";
import { savePhoto, saveProfile } from "../../src/modules/teachers/profiles.js";
import { findOrCreateTeacher, updateTeacher } from "../../src/modules/teachers/repository.js";
import { insertSlot } from "../../src/modules/teachers/slotRepository.js";
import { renderPortrait } from "./portraits.js";

const DEMO_TEACHERS = JSON.parse(readFileSync(new URL("teachers.json", import.meta.url)));
const CALENDAR_DAY_COUNT = 14;

/** A teacher without a test login gets an account that has no password. */
async function findOrCreateUser(pool, { email, displayName }) {
  await pool.query(
    `INSERT INTO users (email, display_name, birth_year, role) VALUES ($1, $2, 1985, 'teacher')
     ON CONFLICT DO NOTHING`,
    [email, displayName],
  );
  const { rows } = await pool.query("SELECT id FROM users WHERE email = $1", [email]);
  return rows[0].id;
}

/** Ratings come from completed lessons, so each one needs a past, anonymised booking. */
async function insertRatedLessons(app, teacherId, { stars, priceMinor, currency }) {
  for (const [index, starCount] of stars.entries()) {
    const startAt = addDuration(app.clock.getNow(), -7 * (index + 1) * DAY_MS);
    startAt.setHours(10, 0, 0, 0);
    const slot = await insertSlot(app.pool, { teacherId, startAt, endAt: getLessonEnd(startAt) });
    await app.pool.query(
      `INSERT INTO bookings (slot_id, teacher_id, start_at, end_at, hold_expires_at, created_at,
                             price_minor, currency, state, stars)
       VALUES ($1, $2, $3, $4, $3, $3, $5, $6, 'completed', $7)`,
      [slot.id, teacherId, slot.startAt, slot.endAt, priceMinor, currency, starCount],
    );
  }
}

/** Extends the calendar from the teacher's last slot, in this computer's time zone. */
async function insertUpcomingSlots(app, teacherId, { slotHours, freeWeekdays }) {
  const now = app.clock.getNow();
  const { rows } = await app.pool.query(
    "SELECT GREATEST(max(end_at), $2) AS last_end_at FROM slots WHERE teacher_id = $1",
    [teacherId, now],
  );
  for (let dayIndex = 0; dayIndex < CALENDAR_DAY_COUNT; dayIndex += 1) {
    for (const hour of slotHours) {
      const startAt = new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayIndex, hour);
      if (startAt <= rows[0].last_end_at || freeWeekdays.includes(startAt.getDay())) continue;
      await insertSlot(app.pool, { teacherId, startAt, endAt: getLessonEnd(startAt) });
    }
  }
}

/** Adds the invented teachers that are missing, and slots for the next 14 days. */
export async function seedTeachers(app) {
  for (const demoTeacher of DEMO_TEACHERS) {
    const userId = await findOrCreateUser(app.pool, demoTeacher);
    const teacher = await findOrCreateTeacher(app.pool, userId);
    if (teacher.priceMinor === null) {
      await saveProfile(app, teacher, demoTeacher);
      await savePhoto(app, teacher, await renderPortrait(demoTeacher.appearance));
      await insertRatedLessons(app, teacher.id, demoTeacher);
      await updateTeacher(app.pool, teacher.id, { status: "approved" });
    }
    await insertUpcomingSlots(app, teacher.id, demoTeacher);
  }
}
