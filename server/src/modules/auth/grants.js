import { addDuration, DAY_MS, MINUTE_MS } from "../../durations.js";
import { hashToken } from "./tokens.js";

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

export async function findUserByAccessToken(pool, accessToken, now) {
  const { rows } = await pool.query(
    `SELECT users.id, display_name AS "displayName", birth_year AS "birthYear", role,
            COALESCE(email, parent_email) AS "contactEmail"
     FROM access_tokens JOIN grants ON grants.id = grant_id JOIN users USING (auth_subject)
     WHERE token_hash = $1 AND access_tokens.expires_at > $2`,
    [hashToken(accessToken), now],
  );
  return rows[0] ?? null;
}

/** Starts a grant and returns its id. */
export async function insertGrant(pool, authSubject, now) {
  const { rows } = await pool.query(
    "INSERT INTO grants (auth_subject, expires_at) VALUES ($1, $2) RETURNING id",
    [authSubject, addDuration(now, REFRESH_TOKEN_LIFETIME_MS)],
  );
  return rows[0].id;
}

/** Stores a token pair and extends the grant. Stores nothing when the grant was just revoked. */
export async function insertTokens(pool, { grantId, parentToken, accessToken, refreshToken }, now) {
  await pool.query(
    `WITH extended_grant AS (UPDATE grants SET expires_at = $6 WHERE id = $1 RETURNING id),
     access_token AS (
       INSERT INTO access_tokens (token_hash, grant_id, expires_at)
       SELECT $2, id, $3 FROM extended_grant
     )
     INSERT INTO refresh_tokens (token_hash, grant_id, parent_token_hash, expires_at)
     SELECT $4, id, $5, $6 FROM extended_grant`,
    [
      grantId,
      hashToken(accessToken),
      addDuration(now, ACCESS_TOKEN_LIFETIME_MS),
      hashToken(refreshToken),
      parentToken ? hashToken(parentToken) : null,
      addDuration(now, REFRESH_TOKEN_LIFETIME_MS),
    ],
  );
}

export async function findGrantIdByRefreshToken(pool, refreshToken, now) {
  const { rows } = await pool.query(
    "SELECT grant_id FROM refresh_tokens WHERE token_hash = $1 AND expires_at > $2",
    [hashToken(refreshToken), now],
  );
  return rows[0]?.grant_id ?? null;
}

/**
 * Records `refreshToken` as the last used. Returns false unless it is the last-used token or one of
 * its children. The last-used token stays valid because the response with its child may be lost.
 */
export async function markRefreshTokenUsed(pool, refreshToken) {
  const { rowCount } = await pool.query(
    `UPDATE grants SET last_used_token_hash = token_hash FROM refresh_tokens
     WHERE token_hash = $1 AND grants.id = grant_id
       AND (token_hash = last_used_token_hash
         OR parent_token_hash IS NOT DISTINCT FROM last_used_token_hash)`,
    [hashToken(refreshToken)],
  );
  return rowCount > 0;
}

/** Revokes the grant of `token`, which is a refresh token or an access token. */
export async function revokeGrant(pool, token) {
  await pool.query(
    `DELETE FROM grants WHERE id IN (
       SELECT grant_id FROM refresh_tokens WHERE token_hash = $1
       UNION SELECT grant_id FROM access_tokens WHERE token_hash = $1
     )`,
    [hashToken(token)],
  );
}

/** Signs the user out on every device, and voids codes that were not exchanged yet. */
export async function revokeUserGrants(client, authSubject) {
  await client.query("DELETE FROM authorization_codes WHERE auth_subject = $1", [authSubject]);
  await client.query("DELETE FROM grants WHERE auth_subject = $1", [authSubject]);
}
