const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "EHOSTUNREACH",
  "ENOTFOUND",
  "EAI_AGAIN",
]);
// SQLSTATE: connection exception, shutdown or start-up, too many connections.
const UNAVAILABLE_SQLSTATE = /^(08...|57P0[123]|53300)$/;
// node-postgres raises these without a code.
const CLIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns true when `error` means that PostgreSQL is unreachable, as opposed to a failed query. */
export function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    CLIENT_ERROR_MESSAGE.test(error.message)
  );
}
