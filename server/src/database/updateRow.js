import pg from "pg";

function convertToColumn(propertyName) {
  return pg.escapeIdentifier(propertyName.replace(/[A-Z]/g, "_$&").toLowerCase());
}

/**
 * Updates the rows of `tableName` that equal `conditions`, and returns true when one matched.
 * Both objects have camelCase column names as keys.
 */
export async function updateRow(client, tableName, conditions, changes) {
  const values = [];
  const formatEquality = ([name, value]) => `${convertToColumn(name)} = $${values.push(value)}`;
  const assignments = Object.entries(changes).map(formatEquality);
  const predicates = Object.entries(conditions).map(formatEquality);
  const { rowCount } = await client.query(
    `UPDATE ${pg.escapeIdentifier(tableName)} SET ${assignments.join(", ")}
     WHERE ${predicates.join(" AND ")}`,
    values,
  );
  return rowCount > 0;
}
