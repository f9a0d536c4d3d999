import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";

const lines = [];
const logger = { level: "info", stream: { write: (line) => lines.push(line) } };
const app = await createTestApp({ after }, { config: { logger } });
app.post("/test/constraint-violation", () => app.pool.query("UPDATE users SET display_name = ''"));
app.post("/test/mail-refusal", () => {
  throw new Error("550 <parent@example.com>: no such user");
});

beforeEach(() => lines.splice(0));

test("logs one JSON line per request, without its query string or token", async () => {
  const client = await createUserClient(app);

  await client.get("/scores?q=jasmine");

  assert.equal(lines.length, 1);
  const { req, res } = JSON.parse(lines[0]);
  assert.deepEqual({ ...req, ...res }, { method: "GET", path: "/scores", statusCode: 200 });
  assert.doesNotMatch(lines[0], new RegExp(`jasmine|${client.accessToken}`));
});

test("omits the row that PostgreSQL quotes in an error", async () => {
  await createUserClient(app);

  await app.inject({ method: "POST", url: "/test/constraint-violation" });

  assert.match(lines.join(), /users_display_name_check/);
  assert.doesNotMatch(lines.join(), /argon2|example\.com/);
});

test("redacts e-mail addresses in an error", async () => {
  await app.inject({ method: "POST", url: "/test/mail-refusal" });

  assert.match(lines.join(), /550 <\[address\]>: no such user/);
  assert.doesNotMatch(lines.join(), /example\.com/);
});
