import { readdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { ConfigError } from "../config.js";
import { installJobQueues } from "../jobs/jobQueue.js";

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

const MIGRATIONS_TABLE = "schema_migrations";
const SILENT_LOGGER = { debug() {}, info() {}, warn() {}, error() {} };

async function applyMigrations(pool) {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: MIGRATIONS_TABLE,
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

/** Throws when a migration is pending. A database that is ahead of this release is accepted. */
export async function assertDatabaseMigrated(pool) {
  const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !rows.some((row) => row.name === name));
  if (pendingNames.length > 0) {
    throw new ConfigError(
      `The database lacks the migrations ${pendingNames.join(", ")}: run "npm run migrate" in server/.`,
    );
  }
}
