import assert from "node:assert/strict";
import { after, test } from "node:test";
import { isTransientDatabaseError } from "../../src/database/connectionErrors.js";
import { runInTransaction } from "../../src/database/pool.js";
import { createTestApp } from "../support/createTestApp.js";

const { pool } = await createTestApp({ after }, { config: { databasePoolSize: 1 } });

async function listStatements() {
  const { rows } = await pool.query("SELECT statement FROM pg_prepared_statements");
  return rows.map(({ statement }) => statement);
}

test("prepares a query that is given as text and values", async () => {
  await pool.query("SELECT $1::text AS prepared", ["a"]);

  assert.ok((await listStatements()).includes("SELECT $1::text AS prepared"));
});

test("does not prepare a query that is given as an object", async () => {
  await pool.query({ text: "SELECT $1::text AS unprepared", values: ["a"] });

  assert.ok(!(await listStatements()).includes("SELECT $1::text AS unprepared"));
});

test("recovers after a migration changes the columns of a prepared statement", async () => {
  const selectImage = () =>
    runInTransaction(pool, (client) =>
      client.query("SELECT * FROM images WHERE file_name = $1", ["a.png"]),
    );
  await selectImage();

  await pool.query("ALTER TABLE images ADD COLUMN width integer");

  await assert.rejects(selectImage, isTransientDatabaseError);
  assert.equal((await selectImage()).fields.at(-1).name, "width");
});

test("keeps at most 500 statements, and still runs the others", async () => {
  for (let index = 0; index < 510; index += 1) {
    const { rows } = await pool.query(`SELECT $1::integer + ${index} AS sum`, [1]);
    assert.equal(rows[0].sum, index + 1);
  }

  assert.ok((await listStatements()).length <= 500);
});
