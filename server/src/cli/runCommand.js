import { ConfigError, readSettings } from "../config.js";
import { isConnectionError } from "../database/connectionErrors.js";
import { createPool } from "../database/pool.js";

// SQLSTATE: invalid authorization, invalid password, unknown database, insufficient privilege.
const ACCESS_SQLSTATES = new Set(["28000", "28P01", "3D000", "42501"]);
const UNDEFINED_TABLE_SQLSTATE = "42P01";

/** A mistake by the person who ran the command. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Returns one line with the cause and the fix, or null when `error` is a defect. */
function describeCommandError(error) {
  if (error instanceof UsageError || error instanceof ConfigError) return error.message;
  if (error.code?.startsWith?.("ERR_PARSE_ARGS")) return error.message;
  if (error.code === "EADDRINUSE") {
    return `Port ${error.port} is in use: stop the other program, or set PORT to a free port.`;
  }
  if (isConnectionError(error)) {
    return `PostgreSQL is unreachable (${error.message || error.code}): start it, or set DATABASE_URL to its address.`;
  }
  if (ACCESS_SQLSTATES.has(error.code)) {
    return `PostgreSQL refused access (${error.message}): correct the user, password or database in DATABASE_URL.`;
  }
  if (error.code === UNDEFINED_TABLE_SQLSTATE) {
    return `The database is not migrated (${error.message}): run "npm run migrate" in server/.`;
  }
  return null;
}

export function exitWithError(error) {
  console.error(describeCommandError(error) ?? error);
  process.exit(1);
}

/** Calls `callback(pool)` with a pool for DATABASE_URL, and ends the pool afterwards. */
export async function runWithPool(callback) {
  const pool = createPool({ databaseUrl: readSettings(["DATABASE_URL"]).DATABASE_URL });
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
