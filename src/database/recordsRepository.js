const OWNER_CONDITION = "ifnull(user_id, '') = ifnull(?, '')";

/** Returns the records of one type. A `userId` of null means the guest. */
export async function listRecords(database, { userId, type }) {
  const rows = await database.queryRows(
    `SELECT id, data FROM records WHERE ${OWNER_CONDITION} AND type = ?`,
    [userId, type],
  );
  return rows.map((row) => ({ id: row.id, ...JSON.parse(row.data) }));
}

export function upsertRecord(database, { userId, type, id, data }) {
  return database.execute(
    "INSERT OR REPLACE INTO records (user_id, type, id, data) VALUES (?, ?, ?, ?)",
    [userId, type, id, JSON.stringify(data)],
  );
}

export function deleteRecord(database, { userId, type, id }) {
  return database.execute(`DELETE FROM records WHERE ${OWNER_CONDITION} AND type = ? AND id = ?`, [
    userId,
    type,
    id,
  ]);
}
