import { createHash } from "node:crypto";

export function hashToken(token) {
  return createHash("sha256").update(token).digest();
}

export async function findUserByAccessToken(pool, accessToken, now) {
  const { rows } = await pool.query(
    `SELECT users.id, display_name AS "displayName", birth_year AS "birthYear", role,
            COALESCE(email, parent_email) AS "contactEmail"
     FROM access_tokens JOIN users USING (auth_subject)
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashToken(accessToken), now],
  );
  return rows[0] ?? null;
}
