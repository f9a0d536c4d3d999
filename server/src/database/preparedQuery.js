const statementNames = new Map();

/**
 * Runs `text` as a prepared statement, which each connection parses and plans once. For a query
 * that reads a few rows, planning takes longer than execution. Statements are never deallocated,
 * so `text` must come from a small, fixed set.
 */
export function runPreparedQuery(client, text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement-${statementNames.size}`);
  return client.query({ name: statementNames.get(text), text, values });
}
