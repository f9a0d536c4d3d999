import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool({ databaseUrl, databasePoolSize = 10 }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits "error" on the pool when idle and on the client when checked out, and an
  // unhandled event ends the process. The pool discards the client, and its pending query rejects.
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}

function ignoreConnectionError() {}

/** Calls `callback(client)` in a transaction: commits when it resolves, rolls back when it rejects. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}
