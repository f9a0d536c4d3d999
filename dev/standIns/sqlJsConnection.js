/**
 * Gives a sql.js database the part of expo-sqlite's interface that the app uses.
 * `onCommit` is awaited after each write that leaves no transaction open.
 */
export function createSqlJsConnection(sqlJsDatabase, onCommit = async () => {}) {
  let isInTransaction = false;

  return {
    async execAsync(sql) {
      if (sql === "BEGIN") isInTransaction = true;
      if (sql === "COMMIT" || sql === "ROLLBACK") isInTransaction = false;
      sqlJsDatabase.exec(sql);
      if (!isInTransaction) await onCommit();
    },

    async runAsync(sql, parameters) {
      sqlJsDatabase.run(sql, parameters);
      const changes = sqlJsDatabase.getRowsModified();
      if (!isInTransaction) await onCommit();
      return { changes };
    },

    async getAllAsync(sql, parameters) {
      const statement = sqlJsDatabase.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
