import { createTaskQueue } from "../helpers/taskQueue.js";
import { MIGRATIONS } from "./migrations/index.js";

/**
 * Wraps one SQLite connection, which is opened and migrated on first use. Operations run one at a
 * time, so no statement can join another caller's transaction.
 *
 * `openConnection()` resolves to `{ execAsync, runAsync, getAllAsync }`, as in expo-sqlite.
 * The database and a transaction both offer `execute(sql, parameters)` and `queryRows(sql, parameters)`.
 */
export function createDatabase(openConnection, migrations = MIGRATIONS) {
  let connection = null;
  let isMigrated = false;
  const enqueueTask = createTaskQueue();

  const statements = {
    execute: (sql, parameters = []) => connection.runAsync(sql, parameters),
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  async function commitOrRollBack(callback) {
    await connection.execAsync("BEGIN");
    try {
      const result = await callback(statements);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
      await connection.execAsync("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  async function applyMigrations() {
    const [{ user_version: version }] = await statements.queryRows("PRAGMA user_version");
    for (let index = version; index < migrations.length; index += 1) {
      await commitOrRollBack(() =>
        connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
      );
    }
    isMigrated = true;
  }

  function enqueueOperation(operation) {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      if (!isMigrated) await applyMigrations();
      return operation();
    });
  }

  return {
    execute: (sql, parameters) => enqueueOperation(() => statements.execute(sql, parameters)),
    queryRows: (sql, parameters) => enqueueOperation(() => statements.queryRows(sql, parameters)),
    /** `callback(transaction)` must use `transaction`: a call on the database would wait for it forever. */
    runInTransaction: (callback) => enqueueOperation(() => commitOrRollBack(callback)),
  };
}
