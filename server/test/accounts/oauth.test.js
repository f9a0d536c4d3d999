import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../src/durations.js";
import { createClient, createUserClient, TEST_PASSWORD } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";
import {
  createAuthorizationRequest,
  postForm,
  refreshTokens,
  signIn,
  submitPageForm,
  submitSignIn,
} from "../support/pageClient.js";

const logLines = [];
const logger = { level: "trace", stream: { write: (line) => logLines.push(line) } };
const app = await createTestApp({ after }, { config: { logger } });
const { user } = await createUserClient(app);

async function rotateToken(refreshToken) {
  return (await refreshTokens(app, refreshToken)).json().refresh_token;
}

test("redirects to the app with a code and the request's state", async () => {
  const { response } = await submitSignIn(app, user);

  assert.match(response.headers.location, /^yanzhu:\/\/oauth\?code=\w+&state=test-state$/);
});

test("resolves the access token to the profile", async () => {
  const client = await signIn(app, user);

  assert.equal((await client.get("/me")).json().id, user.id);
});

test("ignores case, surrounding spaces and full-width characters in the e-mail address", async () => {
  const email = ` ${user.email.toUpperCase().replace("@", "＠")}\t`;

  assert.equal((await submitSignIn(app, { email })).response.statusCode, 302);
});

test("gives a wrong password and an unknown login the same refusal", async () => {
  for (const credentials of [
    { ...user, password: "incorrect" },
    { email: "unknown@example.com" },
  ]) {
    const { response } = await submitSignIn(app, credentials);

    assert.equal(response.statusCode, 401);
    assert.match(response.body, /username or password isn't right/);
  }
});

test("escapes the login that it shows again", async () => {
  const { response } = await submitSignIn(app, { email: '"><b>bold</b>' });

  assert.match(response.body, /value="&quot;&gt;&lt;b&gt;bold/);
});

for (const overrides of [
  { redirect_uri: "yanzhu://oauth/other" },
  { redirect_uri: "https://other.example/oauth" },
  { client_id: "other-app" },
  { code_challenge: "" },
  { code_challenge_method: "plain" },
  { response_type: "token" },
]) {
  test(`refuses an authorization request with ${JSON.stringify(overrides)}`, async () => {
    const url = `/auth/authorize?${createAuthorizationRequest(overrides).query}`;

    const page = await app.inject(url);
    const response = await submitPageForm(app, url, { ...user, password: TEST_PASSWORD });

    assert.deepEqual([page.statusCode, response.statusCode], [400, 400]);
    assert.equal(response.headers.location, undefined);
  });
}

test("refuses a form without the CSRF token", async () => {
  const url = `/auth/authorize?${createAuthorizationRequest().query}`;

  const response = await postForm(app, url, { ...user, password: TEST_PASSWORD });

  assert.equal(response.statusCode, 403);
});

for (const overrides of [
  { code_verifier: "a".repeat(43) },
  { code_verifier: "" },
  { redirect_uri: "yanzhu://other" },
]) {
  test(`refuses a code exchange with ${JSON.stringify(overrides)}`, async () => {
    const { exchangeCode } = await submitSignIn(app, user);

    assert.equal((await exchangeCode(overrides)).statusCode, 400);
  });
}

test("accepts a code once, also from concurrent requests", async () => {
  const { exchangeCode } = await submitSignIn(app, user);

  const responses = await Promise.all([exchangeCode(), exchangeCode(), exchangeCode()]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 400, 400]);
});

test("refuses a code after 5 minutes", async () => {
  const { exchangeCode } = await submitSignIn(app, user);
  app.clock.advanceBy(5 * MINUTE_MS);

  assert.equal((await exchangeCode()).json().error, "invalid_grant");
});

test("expires an access token after 15 minutes, and issues another on refresh", async () => {
  const client = await signIn(app, user);
  app.clock.advanceBy(15 * MINUTE_MS);

  const tokens = (await refreshTokens(app, client.tokens.refresh_token)).json();
  const refreshedClient = createClient(app, { authorization: `Bearer ${tokens.access_token}` });

  assert.equal((await client.get("/me")).statusCode, 401);
  assert.equal((await refreshedClient.get("/me")).statusCode, 200);
});

test("accepts a refresh token again after a lost response", async () => {
  const { tokens } = await signIn(app, user);
  await rotateToken(tokens.refresh_token);

  const receivedToken = await rotateToken(tokens.refresh_token);

  assert.equal((await refreshTokens(app, receivedToken)).statusCode, 200);
});

test("revokes the grant when a superseded refresh token is used", async () => {
  const { tokens } = await signIn(app, user);
  const latestToken = await rotateToken(await rotateToken(tokens.refresh_token));

  const response = await refreshTokens(app, tokens.refresh_token);

  assert.equal(response.json().code, "invalid_grant");
  assert.equal((await refreshTokens(app, latestToken)).statusCode, 400);
});

test("expires a refresh token after 180 days", async () => {
  const { tokens } = await signIn(app, user);
  app.clock.advanceBy(180 * DAY_MS);

  assert.equal((await refreshTokens(app, tokens.refresh_token)).json().code, "invalid_grant");
});

test("revokes both tokens of one sign-in and no other", async () => {
  const [client, otherClient] = [await signIn(app, user), await signIn(app, user)];

  await postForm(app, "/auth/revoke", { token: client.tokens.refresh_token });

  assert.equal((await client.get("/me")).statusCode, 401);
  assert.equal((await refreshTokens(app, client.tokens.refresh_token)).statusCode, 400);
  assert.equal((await otherClient.get("/me")).statusCode, 200);
});

test("writes no password or token to the log or the database", async () => {
  const client = await signIn(app, user);
  await client.get("/me");
  await refreshTokens(app, client.tokens.refresh_token);
  const { rows } = await app.pool.query("SELECT schema_to_xml('public', true, false, '') AS dump");

  const storedText = logLines.join("") + rows[0].dump;

  assert.match(storedText, /\/auth\/refresh[^]*\$argon2id\$/);
  for (const secret of [TEST_PASSWORD, client.tokens.access_token, client.tokens.refresh_token]) {
    assert.ok(!storedText.includes(secret));
    assert.ok(!storedText.includes(Buffer.from(secret).toString("base64").slice(0, 24)));
  }
});
