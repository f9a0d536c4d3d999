import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { installJobQueues } from "../jobs/jobQueue.js";

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

const SILENT_LOGGER = { debug() {}, info() {}, warn() {}, error() {} };

async function applyMigrations(pool) {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "schema_migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      logger: SILENT_LOGGER,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

/** Applies the pending migrations in one transaction, installs the job queues, and returns the names. */
export async function migrateDatabase(pool) {
  const migrationNames = await applyMigrations(pool);
  await installJobQueues(pool);
  return migrationNames;
}
