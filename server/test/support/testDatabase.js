import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  runWithMaintenanceClient,
} from "../../dev/databases.js";
import { migrateDatabase, MIGRATIONS_DIRECTORY } from "../../src/database/migrate.js";
import { createPool } from "../../src/database/pool.js";

/** Returns a database name that changes whenever a migration or `salt` changes. */
export function getTemplateName(prefix, salt = "") {
  const hash = createHash("sha256").update(salt);
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash.update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return `${prefix}_${hash.digest("hex").slice(0, 12)}`;
}

async function migrateTemplate(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool({ databaseUrl });
  await migrateDatabase(pool).finally(() => pool.end());
}

const preparedTemplateNames = new Set();

/**
 * Creates a uniquely named copy of a template database, by default an empty, migrated one.
 * `prepareTemplate(databaseUrl)` runs once per process, under a lock shared by all processes.
 */
export async function createTestDatabase({
  templateName = getTemplateName("yanzhu_template"),
  prepareTemplate = migrateTemplate,
} = {}) {
  const databaseName = `yanzhu_test_${randomBytes(6).toString("hex")}`;
  await runWithMaintenanceClient(async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [templateName]);
    if (!preparedTemplateNames.has(templateName)) {
      await prepareTemplate(getDatabaseUrl(templateName));
      preparedTemplateNames.add(templateName);
    }
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  });
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () =>
      runWithMaintenanceClient((client) =>
        client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`),
      ),
  };
}
