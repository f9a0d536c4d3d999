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

/** Writes a record and its queue entry in one transaction. A guest's writes are not queued. */
function writeRecord(database, { userId, type, id, json }) {
  const key = [getOwnerId(userId), type, id];
  return database.runInTransaction(async (transaction) => {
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
    if (userId) {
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

/** Moves the guest's records and preferences to the user, and queues the records for upload. */
export function attachGuestRecords(database, userId) {
  const parameters = [userId, GUEST_OWNER_ID];
  return database.runInTransaction(async (transaction) => {
    await transaction.execute(
      `INSERT INTO sync_queue (owner_id, type, id, data)
       SELECT ?, type, id, data FROM records WHERE owner_id = ? ORDER BY rowid`,
      parameters,
    );
    await transaction.execute(
      "UPDATE OR REPLACE records SET owner_id = ? WHERE owner_id = ?",
      parameters,
    );
    await transaction.execute(
      "UPDATE OR REPLACE preferences SET scope = ? WHERE scope = ?",
      parameters,
    );
  });
}

/** Deletes everything that this phone stores for the user. */
export function eraseUserData(database, userId) {
  return database.runInTransaction(async (transaction) => {
    for (const tableName of ["records", "sync_queue", "sync_revisions"]) {
      await transaction.execute(`DELETE FROM ${tableName} WHERE owner_id = ?`, [userId]);
    }
    await transaction.execute("DELETE FROM preferences WHERE scope = ?", [userId]);
  });
}
