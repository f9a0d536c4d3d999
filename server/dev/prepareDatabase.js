import { migrateDatabase } from "../src/database/migrate.js";
import { createPool } from "../src/database/pool.js";
import { createDatabaseIfMissing } from "./databases.js";

/** Creates the database if it is missing, migrates it, and imports the content that changed. */
export async function prepareDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool({ databaseUrl });
  try {
    await migrateDatabase(pool);
  } finally {
    await pool.end();
  }
}
