import pg from "pg";

// A connection keeps its statements until it closes, so their number is bounded.
const MAX_STATEMENT_COUNT = 500;

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement-${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Runs `query(text, values)` as a prepared statement, because planning a query that reads a few
 * rows takes longer than running it. `query({ text, values })` is planned on every call: use that
 * form when the text varies, or when the best plan depends on the values.
 */
export class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const isPreparable = typeof text === "string" && Array.isArray(values) && values.length > 0;
    const query = isPreparable ? { name: getStatementName(text), text } : text;
    return super.query(query, values, callback);
  }
}
