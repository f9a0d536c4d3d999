import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createDevConfig } from "../../dev/createDevConfig.js";
import { createOutbox } from "../../dev/outbox.js";
import { buildApp } from "../../src/app.js";
import { createPool } from "../../src/database/pool.js";
import { QUEUES } from "../../src/jobs/jobQueue.js";
import { startJobWorker } from "../../src/jobs/jobWorker.js";
import { createUserClient } from "../support/clients.js";
import { createTestClock } from "../support/createTestClock.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { advanceJobClock } from "../support/jobs.js";
import { refreshTokens } from "../support/pageClient.js";
import { createTestDatabase } from "../support/testDatabase.js";
import { waitUntil } from "../support/waitUntil.js";

const MAIL = { to: "learner@example.com", subject: "Booked", text: "See you soon" };
const JOB_EXPIRY_MS = 121_000;

/** Builds the API and its job worker, which reach their database through `proxy`. */
async function createProxiedApp(t, { mailer = createOutbox(), statementTimeoutMs } = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const config = createDevConfig({ databaseUrl: proxy.databaseUrl, statementTimeoutMs });
  const pool = createPool(config);
  const app = await buildApp({ config, pool, clock: createTestClock(), mailer });
  const stopJobWorker = await startJobWorker(app);
  t.after(async () => {
    await proxy.stopProxy();
    await Promise.all([app.close(), stopJobWorker()]);
    await pool.end();
    await dropDatabase();
  });
  return { app, proxy };
}

function putFavourite(client, id) {
  const data = { createdAt: "2027-03-01T09:00:00Z" };
  return client.put("/me/records", {
    writes: [{ writeId: randomUUID(), type: "favourite", id, data }],
  });
}

function assertUnavailable(response) {
  assert.equal(response.statusCode, 503, response.body);
  assert.equal(response.json().code, "service_unavailable");
  assert.equal(response.headers["retry-after"], "5");
}

test("while the database is down", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  const client = await createUserClient(app);
  await proxy.stopProxy();

  await t.test("a read gets 503", async () => assertUnavailable(await app.inject("/scores")));

  await t.test("a write gets 503", async () => assertUnavailable(await putFavourite(client, "a")));

  await t.test("a token refresh gets 503, which does not sign the user out", async () => {
    assertUnavailable(await refreshTokens(app, client.refreshToken));
  });

  await t.test("the server is live but not ready", async () => {
    assert.equal((await app.inject("/health")).statusCode, 200);
    assertUnavailable(await app.inject("/ready"));
  });
});

test("keeps every acknowledged write across repeated outages", async (t) => {
  const { app, proxy } = await createProxiedApp(t);
  const client = await createUserClient(app);
  const acknowledgedIds = [];
  const failures = [];
  let isWriting = true;
  async function writeContinuously() {
    while (isWriting) {
      const id = randomUUID();
      const response = await putFavourite(client, id);
      if (response.statusCode === 200) acknowledgedIds.push(id);
      else failures.push(response);
    }
  }
  async function waitForGrowth(list) {
    const expectedLength = list.length + 5;
    await waitUntil(() => list.length >= expectedLength);
  }

  const writers = Array.from({ length: 4 }, writeContinuously);
  try {
    for (let outageIndex = 0; outageIndex < 5; outageIndex += 1) {
      await waitForGrowth(acknowledgedIds);
      await proxy.stopProxy();
      await waitForGrowth(failures);
      await proxy.restartProxy();
    }
    await waitForGrowth(acknowledgedIds);
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }

  const storedIds = new Set((await client.get("/me/records")).json().items.map(({ id }) => id));
  const lostIds = acknowledgedIds.filter((id) => !storedIds.has(id));
  assert.deepEqual(lostIds, []);
  failures.forEach(assertUnavailable);
});

test("reruns a job that an outage interrupted", async (t) => {
  const outbox = createOutbox();
  const sendMail = t.mock.fn(outbox.sendMail);
  const { app, proxy } = await createProxiedApp(t, { mailer: { sendMail } });
  const logError = t.mock.method(app.log, "error");
  sendMail.mock.mockImplementationOnce(async () => {
    await proxy.stopProxy();
    throw new Error("The mail server is down too");
  });
  await app.jobQueue.enqueueJob(app.pool, QUEUES.sendMail, MAIL);
  await waitUntil(() => logError.mock.callCount() > 0);

  await proxy.restartProxy();
  // The first advance expires the interrupted attempt, and the second ends its retry delay.
  await advanceJobClock(app, JOB_EXPIRY_MS);
  await advanceJobClock(app, JOB_EXPIRY_MS);

  const message = await waitUntil(() => outbox.messages[0]);
  assert.equal(message.subject, MAIL.subject);
});

test("returns 503 when the network discards a query, and then recovers", async (t) => {
  const { app, proxy } = await createProxiedApp(t, { statementTimeoutMs: 1000 });
  await Promise.all(Array.from({ length: 10 }, () => app.inject("/ready")));

  proxy.discardData();
  assertUnavailable(await app.inject("/scores"));

  await proxy.restartProxy();
  await waitUntil(async () => (await app.inject("/scores")).statusCode === 200);
});
