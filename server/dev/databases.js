import pg from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/yanzhu";

const UNKNOWN_DATABASE_SQLSTATE = "3D000";

/** Returns DATABASE_URL or the local default, with its database replaced by `databaseName` if given. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Calls `callback(client)` on the maintenance database of the configured PostgreSQL server. */
export function runWithMaintenanceClient(callback) {
  return runWithClient(getDatabaseUrl("postgres"), callback);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, (client) => client.query("SELECT 1"));
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runWithMaintenanceClient((client) =>
      client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      ),
    );
  }
}
