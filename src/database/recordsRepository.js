export const GUEST_OWNER_ID = "guest";

/** A `userId` of null means the guest. */
export function getOwnerId(userId) {
  return userId ?? GUEST_OWNER_ID;
}

export function convertToRecord(row) {
  return { id: row.id, ...JSON.parse(row.data) };
}

export async function listRecords(database, { userId, type }) {
  const rows = await database.queryRows(
    "SELECT id, data FROM records WHERE owner_id = ? AND type = ?",
    [getOwnerId(userId), type],
  );
  return rows.map(convertToRecord);
}

/** Returns `{ [type]: { [id]: record } }` for `types`, read in one statement. */
export async function getRecordsByType(database, { userId, types }) {
  const rows = await database.queryRows(
    `SELECT type, id, data FROM records
     WHERE owner_id = ? AND type IN (SELECT value FROM json_each(?))`,
    [getOwnerId(userId), JSON.stringify(types)],
  );
  const recordsByType = Object.fromEntries(types.map((type) => [type, {}]));
  for (const row of rows) recordsByType[row.type][row.id] = convertToRecord(row);
  return recordsByType;
}

/** A practice session keeps its first owner, because a sign-out can fall between two checkpoints. */
async function resolveOwnerId(transaction, { userId, type, id }) {
  if (type !== "practiceSession") return getOwnerId(userId);
  const rows = await transaction.queryRows(
    "SELECT owner_id FROM records WHERE type = 'practiceSession' AND id = ?",
    [id],
  );
  return rows[0]?.owner_id ?? getOwnerId(userId);
}

/** Writes a record and its queue entry in one transaction. A guest's writes are not queued. */
function writeRecord(database, { userId, type, id, json }) {
  return database.runInTransaction(async (transaction) => {
    const ownerId = await resolveOwnerId(transaction, { userId, type, id });
    const key = [ownerId, type, id];
    await transaction.execute(
      "DELETE FROM records WHERE owner_id = ? AND type = ? AND id = ?",
      key,
    );
    if (json !== null) {
      await transaction.execute(
        "INSERT INTO records (owner_id, type, id, data) VALUES (?, ?, ?, ?)",
        [...key, json],
      );
    }
    if (ownerId !== GUEST_OWNER_ID) {
      await transaction.execute(
        "INSERT INTO sync_queue (owner_id, type, id, data) VALUES (?, ?, ?, ?)",
        [...key, json],
      );
    }
  });
}

export function upsertRecord(database, { data, ...record }) {
  return writeRecord(database, { ...record, json: JSON.stringify(data) });
}

export function deleteRecord(database, record) {
  return writeRecord(database, { ...record, json: null });
}
