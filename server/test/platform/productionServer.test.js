// These tests run src/server.js. They book nothing, so it sends no mail and calls no processor.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { after, test } from "node:test";
import { createPool, runInTransaction } from "../../src/database/pool.js";
import { createTestDatabase } from "../support/testDatabase.js";
import { waitUntil } from "../support/waitUntil.js";
import { PRODUCTION_ENVIRONMENT } from "./productionEnvironment.js";

const SERVER_PATH = fileURLToPath(new URL("../../src/server.js", import.meta.url));

const { databaseUrl, dropDatabase } = await createTestDatabase();
const pool = createPool({ databaseUrl });
after(() => pool.end().then(dropDatabase));

function spawnServer(t) {
  const env = { ...PRODUCTION_ENVIRONMENT, DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: 0 };
  const child = spawn(process.execPath, [SERVER_PATH], { env });
  t.after(() => child.kill("SIGKILL"));
  const server = { child, output: "", exitCode: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (data) => (server.output += data));
  }
  return server;
}

async function hasBlockedQuery() {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
  );
  return rowCount > 0;
}

test("a running server", async (t) => {
  const server = spawnServer(t);
  const [origin] = await waitUntil(() => server.output.match(/http:\/\/127\.0\.0\.1:\d+/));

  await t.test("has no demo data", async () => {
    assert.equal((await pool.query("SELECT FROM users")).rowCount, 0);
  });

  await t.test("has no development page", async () => {
    assert.equal((await fetch(`${origin}/dev/outbox`)).status, 404);
  });

  await t.test("finishes the request in progress after SIGTERM, and exits with 0", async () => {
    let responsePromise;
    await runInTransaction(pool, async (client) => {
      await client.query("LOCK TABLE technique_lessons");
      responsePromise = fetch(`${origin}/lessons`);
      await waitUntil(hasBlockedQuery);
      server.child.kill("SIGTERM");
      await waitUntil(() => fetch(`${origin}/health`).then(({ ok }) => !ok, Boolean));
    });

    assert.equal((await responsePromise).status, 200);
    assert.equal(await server.exitCode, 0, server.output);
  });
});

test("refuses to start while a migration is pending", async (t) => {
  await pool.query("DELETE FROM schema_migrations WHERE name = '001_images'");

  const server = spawnServer(t);

  assert.equal(await server.exitCode, 1);
  assert.match(server.output, /lacks the migrations 001_images: run "npm run migrate"/);
});
