import assert from "node:assert/strict";
import { test } from "node:test";
import { runInTransaction } from "../../src/database/pool.js";
import { MAX_WAITING_QUERY_COUNT } from "../../src/plugins/overload.js";
import { createTestApp } from "../support/createTestApp.js";

test("refuses all but the liveness check while the connection queue is full", async (t) => {
  const app = await createTestApp(t, { config: { databasePoolSize: 1 } });
  await app.ready();
  const client = await app.pool.connect();
  const waiters = Array.from({ length: MAX_WAITING_QUERY_COUNT }, () =>
    app.pool.connect().then((waiterClient) => waiterClient.release()),
  );

  const [scoresResponse, healthResponse] = await Promise.all(
    ["/scores", "/health"].map((url) => app.inject(url)),
  );
  client.release();
  await Promise.all(waiters);

  assert.equal(scoresResponse.statusCode, 503);
  assert.match(scoresResponse.json().message, /overloaded/);
  assert.equal(healthResponse.statusCode, 200);
});

test("returns 503 when a statement exceeds its timeout", async (t) => {
  const app = await createTestApp(t, { config: { statementTimeoutMs: 500 } });

  const response = await runInTransaction(app.pool, async (client) => {
    await client.query("LOCK TABLE technique_lessons");
    return app.inject("/lessons");
  });

  assert.equal(response.statusCode, 503);
});
