import pg from "pg";
import { isConnectionUnusable } from "./connectionErrors.js";
import { PreparingClient } from "./PreparingClient.js";

const CONNECTION_TIMEOUT_MS = 5000;
// PostgreSQL cancels a slow statement itself. The client's later timeout covers a silent network.
const QUERY_TIMEOUT_FACTOR = 1.2;
// Releases the locks of an instance that stops responding in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

function createTimeoutOptions(statementTimeoutMs) {
  return {
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs * QUERY_TIMEOUT_FACTOR,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

/** Without `statementTimeoutMs`, as in migrations and imports, a statement may run for any time. */
export function createPool({ databaseUrl, databasePoolSize = 10, statementTimeoutMs }) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...(statementTimeoutMs && createTimeoutOptions(statementTimeoutMs)),
  });
  // A lost connection emits "error" on the pool when idle and on the client when checked out, and an
  // unhandled event ends the process. The pool discards the client, and its pending query rejects.
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}

function ignoreConnectionError() {}

async function commitTransaction(client) {
  const { command } = await client.query("COMMIT");
  // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
  if (command !== "COMMIT") {
    throw new Error("The transaction was rolled back: callback caught the error of a statement");
  }
}

/** Returns the error that makes `client` unusable, if any. Closing a connection also rolls back. */
async function rollBackTransaction(client, cause) {
  if (isConnectionUnusable(cause)) return cause;
  return client.query("ROLLBACK").then(
    () => undefined,
    (error) => error,
  );
}

/** Calls `callback(client)` in a transaction: commits when it resolves, rolls back when it rejects. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  let clientError;
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await commitTransaction(client);
    return result;
  } catch (error) {
    clientError = await rollBackTransaction(client, error);
    throw error;
  } finally {
    client.release(clientError);
  }
}
