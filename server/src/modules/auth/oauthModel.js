import { addDuration, MINUTE_MS } from "../../durations.js";
import {
  findGrantIdByRefreshToken,
  insertGrant,
  insertTokens,
  markRefreshTokenUsed,
  revokeGrant,
} from "./grants.js";
import { hashToken } from "./tokens.js";

export const CLIENT_ID = "yanzhu-app";

const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;
// The library requires an expiry and reads the system clock. The queries check it against app.clock.
const UNBOUNDED_EXPIRY = new Date(8.64e15);

/**
 * Returns the storage model for @node-oauth/oauth2-server. The library passes `user` through
 * unread: it is `{ authSubject }` for a code, and `{ grantId, parentToken }` for a refresh token.
 */
export function createOauthModel({ pool, clock, config }) {
  const client = {
    id: CLIENT_ID,
    grants: ["authorization_code", "refresh_token"],
    redirectUris: config.oauthRedirectUris,
  };

  return {
    getClient: async (clientId) => (clientId === CLIENT_ID ? client : null),

    async saveAuthorizationCode(code, _client, user) {
      await pool.query(
        `INSERT INTO authorization_codes (code_hash, auth_subject, redirect_uri, code_challenge, expires_at)
         VALUES ($1, $2, $3, $4, $5)`,
        [
          hashToken(code.authorizationCode),
          user.authSubject,
          code.redirectUri,
          code.codeChallenge,
          addDuration(clock.getNow(), AUTHORIZATION_CODE_LIFETIME_MS),
        ],
      );
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const { rows } = await pool.query(
        "SELECT * FROM authorization_codes WHERE code_hash = $1 AND expires_at > $2",
        [hashToken(authorizationCode), clock.getNow()],
      );
      if (rows.length === 0) return null;
      return {
        authorizationCode,
        client,
        user: { authSubject: rows[0].auth_subject },
        redirectUri: rows[0].redirect_uri,
        codeChallenge: rows[0].code_challenge,
        codeChallengeMethod: "S256",
        expiresAt: UNBOUNDED_EXPIRY,
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { rowCount } = await pool.query(
        "DELETE FROM authorization_codes WHERE code_hash = $1",
        [hashToken(authorizationCode)],
      );
      return rowCount > 0;
    },

    async saveToken(token, _client, user) {
      const now = clock.getNow();
      const grantId = user.grantId ?? (await insertGrant(pool, user.authSubject, now));
      await insertTokens(pool, { ...token, grantId, parentToken: user.parentToken }, now);
      return { ...token, client, user };
    },

    async getRefreshToken(refreshToken) {
      const grantId = await findGrantIdByRefreshToken(pool, refreshToken, clock.getNow());
      return grantId && { refreshToken, client, user: { grantId, parentToken: refreshToken } };
    },

    /** Called on each refresh. A superseded token indicates theft, so it revokes the whole grant. */
    async revokeToken({ refreshToken }) {
      const isUsable = await markRefreshTokenUsed(pool, refreshToken);
      if (!isUsable) await revokeGrant(pool, refreshToken);
      return isUsable;
    },
  };
}
