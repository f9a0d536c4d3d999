import { addDuration, HOUR_MS } from "../../durations.js";
import { ApiError } from "../../http/ApiError.js";
import { PARENT_RESPONSE_PERIOD_MS } from "../users/repository.js";
import { generateToken, hashToken } from "./tokens.js";

/** The page that each kind of link opens, and how long the link is valid. */
export const EMAIL_LINKS = {
  password_reset: { path: "/auth/reset-password", lifetimeMs: HOUR_MS },
  parental_consent: { path: "/parents/confirm-account", lifetimeMs: PARENT_RESPONSE_PERIOD_MS },
  birth_year: { path: "/parents/confirm-birth-year", lifetimeMs: PARENT_RESPONSE_PERIOD_MS },
};

/** Stores a single-use token and returns the URL that carries it. */
export async function createEmailLink(app, { userId, purpose, birthYear = null }) {
  const { path, lifetimeMs } = EMAIL_LINKS[purpose];
  const token = generateToken();
  await app.pool.query(
    `INSERT INTO email_tokens (token_hash, user_id, purpose, birth_year, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(token), userId, purpose, birthYear, addDuration(app.clock.getNow(), lifetimeMs)],
  );
  return `${app.config.publicUrl}${path}?token=${token}`;
}

/** Returns `{ userId, birthYear }`, or throws `link_expired`. Locks the row within a transaction. */
export async function getEmailToken(client, { token, purpose }, now) {
  const { rows } = await client.query(
    `SELECT user_id AS "userId", birth_year AS "birthYear" FROM email_tokens
     WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3 FOR UPDATE`,
    [hashToken(token), purpose, now],
  );
  if (rows.length === 0) {
    throw new ApiError(410, "link_expired", `The ${purpose} token is unknown, used or expired`);
  }
  return rows[0];
}

/** Like getEmailToken, and voids all of the user's links for that purpose. */
export async function consumeEmailToken(client, { token, purpose }, now) {
  const emailToken = await getEmailToken(client, { token, purpose }, now);
  await deleteEmailTokens(client, emailToken.userId, purpose);
  return emailToken;
}

export async function deleteEmailTokens(client, userId, purpose) {
  await client.query("DELETE FROM email_tokens WHERE user_id = $1 AND purpose = $2", [
    userId,
    purpose,
  ]);
}

export async function findPendingBirthYear(pool, userId, now) {
  const { rows } = await pool.query(
    `SELECT birth_year FROM email_tokens
     WHERE user_id = $1 AND purpose = 'birth_year' AND expires_at > $2`,
    [userId, now],
  );
  return rows[0]?.birth_year ?? null;
}
