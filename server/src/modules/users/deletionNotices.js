import { addDuration, DAY_MS } from "../../durations.js";
import { hashToken } from "../auth/tokens.js";

const NOTICE_LIFETIME_MS = 730 * DAY_MS;

/** Stores only a hash of `userId`, so the notice means something only to a holder of the id. */
export async function insertDeletionNotice(client, userId, now) {
  await client.query(
    "INSERT INTO deletion_notices (user_id_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
    [hashToken(userId), addDuration(now, NOTICE_LIFETIME_MS)],
  );
}

/** Returns the `userIds` that have a notice. An id that is merely unknown is not among them. */
export async function filterDeletedUserIds(pool, userIds) {
  const { rows } = await pool.query(
    `SELECT id FROM unnest($1::text[], $2::bytea[]) AS candidates (id, user_id_hash)
     JOIN deletion_notices USING (user_id_hash)`,
    [userIds, userIds.map(hashToken)],
  );
  return rows.map((row) => row.id);
}
