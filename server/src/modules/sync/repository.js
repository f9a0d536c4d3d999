import { runInTransaction } from "../../database/pool.js";
import { addDuration, DAY_MS } from "../../durations.js";

/** Tombstones count too. */
export const MAX_RECORDS_PER_USER = 100_000;
const WRITE_ID_LIFETIME_MS = 90 * DAY_MS;

/** Reserves `count` revisions and returns the first. The row stays locked until the commit. */
async function reserveRevisions(client, userId, count) {
  const { rows } = await client.query(
    `INSERT INTO sync_revisions AS stored (user_id, revision) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET revision = stored.revision + $2 RETURNING revision`,
    [userId, count],
  );
  return rows[0].revision - count + 1;
}

function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

/** Returns the `writes` that would add a record past MAX_RECORDS_PER_USER. */
async function findExcessWrites(client, userId, writes) {
  const { rows } = await client.query(
    `SELECT count(*)::integer AS "recordCount",
            array_agg(type || '/' || id) FILTER (WHERE id = ANY($2)) AS "storedKeys"
     FROM sync_records WHERE user_id = $1`,
    [userId, writes.map((write) => write.id)],
  );
  const { recordCount, storedKeys } = rows[0];
  const newKeys = [...new Set(writes.map(getRecordKey))].filter(
    (key) => !storedKeys?.includes(key),
  );
  const excessKeys = newKeys.slice(Math.max(0, MAX_RECORDS_PER_USER - recordCount));
  return writes.filter((write) => excessKeys.includes(getRecordKey(write)));
}

/**
 * Applies `requestedWrites` in order and atomically, and resolves to those left out for exceeding
 * MAX_RECORDS_PER_USER. A write whose `writeId` was applied before is skipped.
 */
export function applyWrites(pool, userId, requestedWrites, now) {
  return runInTransaction(pool, async (client) => {
    const firstRevision = await reserveRevisions(client, userId, requestedWrites.length);
    // A user has no more records than revisions, which spares most requests the count.
    const isBelowLimit = firstRevision + requestedWrites.length <= MAX_RECORDS_PER_USER;
    const excessWrites = isBelowLimit
      ? []
      : await findExcessWrites(client, userId, requestedWrites);
    const writes = requestedWrites.filter((write) => !excessWrites.includes(write));
    await client.query(
      `WITH writes AS (
         SELECT * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::json[])
         WITH ORDINALITY AS writes (write_id, type, id, data, position)
       ), new_writes AS (
         INSERT INTO sync_applied_writes (user_id, write_id, expires_at)
         SELECT $1, write_id, $7 FROM writes ON CONFLICT DO NOTHING RETURNING write_id
       )
       INSERT INTO sync_records (user_id, type, id, data, revision)
       SELECT DISTINCT ON (type, id) $1, type, id, data, $6 + position - 1
       FROM writes JOIN new_writes USING (write_id) ORDER BY type, id, position DESC
       ON CONFLICT (user_id, type, id)
       DO UPDATE SET data = EXCLUDED.data, revision = EXCLUDED.revision`,
      [
        userId,
        writes.map((write) => write.writeId),
        writes.map((write) => write.type),
        writes.map((write) => write.id),
        writes.map((write) => write.data && JSON.stringify(write.data)),
        firstRevision,
        addDuration(now, WRITE_ID_LIFETIME_MS),
      ],
    );
    return excessWrites;
  });
}

/** Returns up to `limit` records and tombstones changed after revision `since`, oldest first. */
export async function listChanges(pool, userId, { since, limit }) {
  const { rows } = await pool.query(
    `SELECT type, id, data, revision FROM sync_records
     WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3`,
    [userId, since, limit + 1],
  );
  const items = rows.slice(0, limit);
  return { items, revision: items.at(-1)?.revision ?? since, hasMore: rows.length > limit };
}
