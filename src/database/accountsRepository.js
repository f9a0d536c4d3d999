import { GUEST_OWNER_ID } from "./recordsRepository.js";

const OWNED_TABLE_NAMES = ["records", "sync_queue", "attached_presets", "accounts"];

/** Returns the ids of the users who have signed in on this phone and were not erased. */
export async function listAccountIds(database) {
  const rows = await database.queryRows("SELECT owner_id FROM accounts");
  return rows.map((row) => row.owner_id);
}

/** Registers the account, moves the guest's records and preferences to it, and queues the records. */
export function attachGuestRecords(database, userId) {
  const statements = [
    `INSERT INTO sync_queue (owner_id, type, id, data)
     SELECT ?, type, id, data FROM records WHERE owner_id = ? ORDER BY rowid`,
    `INSERT INTO attached_presets (owner_id, id)
     SELECT ?, id FROM records WHERE owner_id = ? AND type = 'metronomePreset'`,
    "UPDATE OR REPLACE records SET owner_id = ? WHERE owner_id = ?",
    "UPDATE OR REPLACE preferences SET scope = ? WHERE scope = ?",
  ];
  return database.runInTransaction(async (transaction) => {
    await transaction.execute("INSERT OR IGNORE INTO accounts (owner_id) VALUES (?)", [userId]);
    for (const sql of statements) await transaction.execute(sql, [userId, GUEST_OWNER_ID]);
  });
}

export async function listAttachedPresetIds(database, userId) {
  const rows = await database.queryRows("SELECT id FROM attached_presets WHERE owner_id = ?", [
    userId,
  ]);
  return rows.map((row) => row.id);
}

export function clearAttachedPresetIds(database, userId) {
  return database.execute("DELETE FROM attached_presets WHERE owner_id = ?", [userId]);
}

/** Deletes everything that this phone stores for the user. */
export function eraseAccount(database, userId) {
  return database.runInTransaction(async (transaction) => {
    for (const tableName of OWNED_TABLE_NAMES) {
      await transaction.execute(`DELETE FROM ${tableName} WHERE owner_id = ?`, [userId]);
    }
    await transaction.execute("DELETE FROM preferences WHERE scope = ?", [userId]);
  });
}
