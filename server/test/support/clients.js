import { randomUUID } from "node:crypto";
import { insertGrant, insertTokens } from "../../src/modules/auth/grants.js";
import { hashPassword } from "../../src/modules/auth/passwords.js";

export const TEST_PASSWORD = "correct horse battery";

const TOKEN_ISSUE_DATE = new Date("2100-01-01");
const passwordHash = await hashPassword(TEST_PASSWORD);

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

/** Inserts a user with tokens that outlast any test clock, and returns a client for that user. */
export async function createUserClient(
  app,
  { role = "learner", birthYear = 1990, displayName = "Test User" } = {},
) {
  const email = `${randomUUID()}@example.com`;
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  const { rows } = await app.pool.query(
    `INSERT INTO users (email, password_hash, display_name, birth_year, role)
     VALUES ($1, $2, $3, $4, $5) RETURNING id, auth_subject`,
    [email, passwordHash, displayName, birthYear, role],
  );
  const grantId = await insertGrant(app.pool, rows[0].auth_subject, TOKEN_ISSUE_DATE);
  await insertTokens(app.pool, { ...tokens, grantId }, TOKEN_ISSUE_DATE);
  return {
    ...createClient(app, { authorization: `Bearer ${tokens.accessToken}` }),
    ...tokens,
    user: { id: rows[0].id, email, displayName, birthYear, role },
  };
}
