import { convertToRecord, getOwnerId } from "./recordsRepository.js";

const OWN_SESSIONS = "owner_id = ?1 AND type = 'practiceSession'";

/** Adds `durationSec` to each `{ startAt, endAt }` period. A session counts where it started. */
export async function sumPracticeByPeriod(database, { userId, periods }) {
  const rows = await database.queryRows(
    `SELECT (
       SELECT total(duration_sec) FROM records WHERE ${OWN_SESSIONS}
       AND started_at >= period.value ->> 'startAt' AND started_at < period.value ->> 'endAt'
     ) AS durationSec
     FROM json_each(?2) AS period ORDER BY period.key`,
    [getOwnerId(userId), JSON.stringify(periods)],
  );
  return periods.map((period, index) => ({ ...period, ...rows[index] }));
}

/** Returns each score's totals and latest title, the most recently practised first. */
export function sumPracticeByScore(database, userId) {
  return database.queryRows(
    `SELECT totals.*, (
       SELECT data ->> 'scoreTitle' FROM records
       WHERE ${OWN_SESSIONS} AND score_id IS scoreId AND started_at = lastStartedAt
     ) AS scoreTitle
     FROM (
       SELECT score_id AS scoreId, count(*) AS sessionCount, total(duration_sec) AS durationSec,
              min(started_at) AS firstStartedAt, max(started_at) AS lastStartedAt
       FROM records WHERE ${OWN_SESSIONS} GROUP BY score_id
     ) AS totals
     ORDER BY lastStartedAt DESC`,
    [getOwnerId(userId)],
  );
}

/** Returns the latest sessions on `scoreId`, which is null for practice without a score. */
export async function listScoreSessions(database, { userId, scoreId, limit }) {
  const rows = await database.queryRows(
    `SELECT id, data FROM records WHERE ${OWN_SESSIONS} AND score_id IS ?2
     ORDER BY started_at DESC LIMIT ?3`,
    [getOwnerId(userId), scoreId, limit],
  );
  return rows.map(convertToRecord);
}
