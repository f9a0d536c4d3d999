const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EAI_AGAIN",
]);
// SQLSTATE: connection exception, shutdown or start-up, too many connections, a read-only standby.
const UNAVAILABLE_SQLSTATE = /^(0800.|57P0[123]|53300|25006)$/;
// SQLSTATE: statement timeout, idle transaction timeout, deadlock.
const ABORTED_SQLSTATES = new Set(["57014", "25P03", "40P01"]);
// node-postgres raises these without a code.
const CLIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query read timeout)/;

/** Returns true when `error` means that PostgreSQL is unreachable, as opposed to a failed query. */
export function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    CLIENT_ERROR_MESSAGE.test(error.message)
  );
}

/** Returns true when the connection on which `error` occurred must not be used again. */
export function isConnectionUnusable(error) {
  // A migration changed the result columns of a statement that this connection has prepared.
  return isConnectionError(error) || error.routine === "RevalidateCachedQuery";
}

/** Returns true when a request that failed with `error` can succeed unchanged later. */
export function isTransientDatabaseError(error) {
  return isConnectionUnusable(error) || ABORTED_SQLSTATES.has(error.code);
}
