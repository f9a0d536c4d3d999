export async function listPreferences(database) {
  const rows = await database.queryRows("SELECT scope, name, value FROM preferences");
  return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
}

export function upsertPreference(database, { scope, name, value }) {
  return database.execute(
    "INSERT OR REPLACE INTO preferences (scope, name, value) VALUES (?, ?, ?)",
    [scope, name, JSON.stringify(value ?? null)],
  );
}
