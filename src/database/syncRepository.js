// Each batch travels as one JSON parameter, because every statement is a call into native code.

function parseWrite(row) {
  return { ...row, data: JSON.parse(row.data) };
}

/** Returns the user's oldest unsent writes, as the API takes them. */
export async function listQueuedWrites(database, { userId, limit }) {
  const rows = await database.queryRows(
    `SELECT write_id AS writeId, type, id, data FROM sync_queue NOT INDEXED
     WHERE owner_id = ? AND rejection IS NULL ORDER BY sequence LIMIT ?`,
    [userId, limit],
  );
  return rows.map(parseWrite);
}

/** Dequeues `writes`. Those in `rejections` stay, marked, until a later write replaces them. */
export function settleWrites(database, { userId, writes, rejections }) {
  return database.runInTransaction(async (transaction) => {
    for (const { writeId, message } of rejections) {
      await transaction.execute("UPDATE sync_queue SET rejection = ? WHERE write_id = ?", [
        message,
        writeId,
      ]);
    }
    await transaction.execute(
      `DELETE FROM sync_queue WHERE rejection IS NOT NULL AND EXISTS (
         SELECT 1 FROM sync_queue AS later
         WHERE (later.owner_id, later.type, later.id) = (sync_queue.owner_id, sync_queue.type, sync_queue.id)
           AND later.sequence > sync_queue.sequence
       )`,
    );
    await transaction.execute(
      `DELETE FROM sync_queue
       WHERE owner_id = ? AND rejection IS NULL AND write_id IN (SELECT value FROM json_each(?))`,
      [userId, JSON.stringify(writes.map((write) => write.writeId))],
    );
  });
}

export async function getRevision(database, userId) {
  const rows = await database.queryRows("SELECT revision FROM accounts WHERE owner_id = ?", [
    userId,
  ]);
  return rows[0]?.revision ?? 0;
}

/** Stores a page of the server's changes with its revision. A record with an unsent write keeps it. */
export function applyChanges(database, { userId, items, revision }) {
  const changes = items.map(({ type, id, data }) => [type, id, data && JSON.stringify(data)]);
  const parameters = [JSON.stringify(changes), userId];
  const withChanges = `WITH changes (type, id, data) AS (
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?1)
    ), applicable AS (
      SELECT * FROM changes WHERE NOT EXISTS (
        SELECT 1 FROM sync_queue AS queued
        WHERE (owner_id, queued.type, queued.id) = (?2, changes.type, changes.id) AND rejection IS NULL
      )
    )`;
  return database.runInTransaction(async (transaction) => {
    await transaction.execute(
      `${withChanges} DELETE FROM records
       WHERE (owner_id, type, id) IN (SELECT ?2, type, id FROM applicable WHERE data IS NULL)`,
      parameters,
    );
    await transaction.execute(
      `${withChanges} INSERT OR REPLACE INTO records (owner_id, type, id, data)
       SELECT ?2, type, id, data FROM applicable WHERE data IS NOT NULL`,
      parameters,
    );
    await transaction.execute(
      "INSERT OR REPLACE INTO accounts (owner_id, revision) VALUES (?, ?)",
      [userId, revision],
    );
  });
}

/** Returns the number of records with an unsent write, and the writes that the server rejected. */
export async function getQueueStatus(database, userId) {
  const [{ pendingCount }] = await database.queryRows(
    `SELECT count(*) AS pendingCount
     FROM (SELECT DISTINCT type, id FROM sync_queue WHERE owner_id = ? AND rejection IS NULL)`,
    [userId],
  );
  const rejectedRows = await database.queryRows(
    `SELECT write_id AS writeId, type, id, data, rejection FROM sync_queue
     WHERE owner_id = ? AND rejection IS NOT NULL ORDER BY sequence`,
    [userId],
  );
  return { pendingCount, rejectedWrites: rejectedRows.map(parseWrite) };
}

export function requeueRejectedWrites(database, userId) {
  return database.execute("UPDATE sync_queue SET rejection = NULL WHERE owner_id = ?", [userId]);
}

/** Undoes the rejected writes. The next pull starts over, and restores the server's versions. */
export function discardRejectedWrites(database, userId) {
  return database.runInTransaction(async (transaction) => {
    await transaction.execute(
      `DELETE FROM records WHERE (owner_id, type, id) IN (
         SELECT owner_id, type, id FROM sync_queue WHERE owner_id = ?
         GROUP BY type, id HAVING count(rejection) = count(*)
       )`,
      [userId],
    );
    await transaction.execute(
      "DELETE FROM sync_queue WHERE owner_id = ? AND rejection IS NOT NULL",
      [userId],
    );
    await transaction.execute("UPDATE accounts SET revision = 0 WHERE owner_id = ?", [userId]);
  });
}
