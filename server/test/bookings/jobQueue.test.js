import assert from "node:assert/strict";
import { test } from "node:test";
import { migrateDatabase } from "../../src/database/migrate.js";
import { createPool, runInTransaction } from "../../src/database/pool.js";
import { createJobQueue, QUEUES } from "../../src/jobs/jobQueue.js";
import { createTestDatabase } from "../support/testDatabase.js";

async function createTestPool(t) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const pool = createPool({ databaseUrl });
  t.after(() => pool.end().then(dropDatabase));
  return pool;
}

test("concurrent migrations both succeed and install every queue", async (t) => {
  const pool = await createTestPool(t);
  await pool.query("DROP SCHEMA pgboss CASCADE");

  await Promise.all([migrateDatabase(pool), migrateDatabase(pool)]);

  const queues = await createJobQueue(pool).boss.getQueues();
  assert.deepEqual(queues.map(({ name }) => name).sort(), Object.values(QUEUES).sort());
});

test("a job is rolled back with the transaction that enqueued it", async (t) => {
  const pool = await createTestPool(t);
  const { boss, enqueueJob } = createJobQueue(pool);

  const transaction = runInTransaction(pool, async (client) => {
    await enqueueJob(client, QUEUES.sendMail, {});
    throw new Error("Rolled back");
  });

  await assert.rejects(transaction, /Rolled back/);
  assert.equal(await boss.getQueueSize(QUEUES.sendMail), 0);
});
