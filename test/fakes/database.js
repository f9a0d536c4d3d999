import initSqlJs from "sql.js";
import { createSqlJsConnection } from "../../dev/standIns/sqlJsConnection.js";
import { createDatabase } from "../../src/database/createDatabase.js";

/** Opens an empty in-memory database of real SQLite, compiled to WebAssembly. */
export async function openMemoryConnection() {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database());
}

export async function createMemoryDatabase() {
  const connection = await openMemoryConnection();
  return createDatabase(async () => connection);
}
