import { randomUUID } from "node:crypto";
import { hashToken } from "../../src/modules/auth/accessTokens.js";

/** Returns `get`, `post`, `put`, `patch` and `delete` functions that take `(url, payload)`. */
export function createClient(app, headers = {}) {
  const methods = ["get", "post", "put", "patch", "delete"];
  return Object.fromEntries(
    methods.map((method) => [
      method,
      (url, payload) => app.inject({ method, url, payload, headers }),
    ]),
  );
}

/** Inserts a user with an access token that never expires, and returns a client for that user. */
export async function createUserClient(
  app,
  { role = "learner", birthYear = 1990, displayName = "Test User" } = {},
) {
  const email = `${randomUUID()}@example.com`;
  const accessToken = randomUUID();
  const { rows } = await app.pool.query(
    `INSERT INTO users (email, display_name, birth_year, role) VALUES ($1, $2, $3, $4)
     RETURNING id, auth_subject`,
    [email, displayName, birthYear, role],
  );
  await app.pool.query(
    "INSERT INTO access_tokens (token_hash, auth_subject, expires_at) VALUES ($1, $2, '2100-01-01')",
    [hashToken(accessToken), rows[0].auth_subject],
  );
  return {
    ...createClient(app, { authorization: `Bearer ${accessToken}` }),
    user: { id: rows[0].id, email, displayName, birthYear, role },
    accessToken,
  };
}
