import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildApp } from "../../src/app.js";
import { incrementCounter } from "../../src/rateLimits/counters.js";
import { RATE_LIMITS } from "../../src/rateLimits/limits.js";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";
import { postForm, submitPageForm, submitSignIn } from "../support/pageClient.js";

const app = await createTestApp({ after });
const secondInstance = await buildApp(app);
after(() => secondInstance.close());

async function failSignIns(instance, user, count) {
  for (let index = 0; index < count; index += 1) {
    await submitSignIn(instance, { ...user, password: "incorrect" });
  }
}

async function exhaustLimit(limit, key) {
  await Promise.all(Array.from({ length: limit.max }, () => incrementCounter(app, limit, key)));
}

test("blocks an account for 15 minutes after 10 failures across instances", async () => {
  const { user } = await createUserClient(app);
  await failSignIns(app, user, 5);
  await failSignIns(secondInstance, { email: user.email.toUpperCase() }, 5);

  const blocked = (await submitSignIn(app, user)).response;
  app.clock.advanceBy(RATE_LIMITS.passwordFailuresPerAccount.timeWindow);

  assert.deepEqual([blocked.statusCode, blocked.headers["retry-after"]], [429, "900"]);
  assert.match(blocked.body, /try again in 15 minutes/);
  assert.equal((await submitSignIn(app, user)).response.statusCode, 302);
});

test("forgets failures after a successful sign-in", async () => {
  const { user } = await createUserClient(app);
  await failSignIns(app, user, 9);
  await submitSignIn(app, user);

  assert.equal((await submitSignIn(app, user)).response.statusCode, 302);
});

test("sends one recipient at most 5 e-mails an hour", async () => {
  const { user } = await createUserClient(app);

  for (let index = 0; index < 7; index += 1) {
    await submitPageForm(app, "/auth/forgot-password", user);
  }

  assert.equal(app.mailer.messages.filter(({ to }) => to === user.email).length, 5);
});

test("limits token requests per IP address", async () => {
  await exhaustLimit(RATE_LIMITS.tokenRequestsPerAddress, "192.0.2.1");
  const revokeFrom = (remoteAddress) =>
    postForm(app, "/auth/revoke", { token: "unknown" }, { remoteAddress });

  assert.equal((await revokeFrom("192.0.2.1")).json().code, "rate_limited");
  assert.equal((await revokeFrom("192.0.2.2")).statusCode, 200);
});

test("limits a user's writes and not their reads", async () => {
  const client = await createUserClient(app);
  await exhaustLimit(RATE_LIMITS.writesPerUser, client.user.id);

  assert.equal((await client.patch("/me", {})).statusCode, 429);
  assert.equal((await client.get("/me")).statusCode, 200);
});
