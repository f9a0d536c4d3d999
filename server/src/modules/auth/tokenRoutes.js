import formbody from "@fastify/formbody";
import OAuth2Server from "@node-oauth/oauth2-server";
import { createObjectSchema, createTextSchema, ERROR_RESPONSES } from "../../http/schemas.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { revokeGrant } from "./grants.js";
import { CLIENT_ID } from "./oauthModel.js";
import { createOauthServer } from "./oauthServer.js";

const CONSUMES = ["application/x-www-form-urlencoded"];
const PARAMETER = createTextSchema({ maxLength: 500 });
const TEXT = { type: "string" };

const TOKEN_RESPONSES = {
  200: createObjectSchema({
    access_token: TEXT,
    token_type: { enum: ["Bearer"] },
    expires_in: { type: "integer" },
    refresh_token: TEXT,
  }),
  400: {
    description: "`code` is an OAuth error name",
    type: "object",
    required: ["code", "message"],
    properties: { code: TEXT, message: TEXT, error: TEXT, error_description: TEXT },
  },
  ...ERROR_RESPONSES,
};

const EXCHANGE_SCHEMA = {
  operationId: "exchangeAuthorizationCode",
  summary: "Exchanges an authorization code and its PKCE verifier for tokens",
  consumes: CONSUMES,
  body: {
    type: "object",
    properties: {
      grant_type: PARAMETER,
      client_id: PARAMETER,
      code: PARAMETER,
      code_verifier: PARAMETER,
      redirect_uri: PARAMETER,
      refresh_token: PARAMETER,
    },
    additionalProperties: false,
  },
  response: TOKEN_RESPONSES,
};

const REFRESH_SCHEMA = {
  operationId: "refreshTokens",
  summary: "Rotates a refresh token. Safe to repeat after a lost response.",
  consumes: CONSUMES,
  body: {
    type: "object",
    required: ["refresh_token"],
    properties: {
      grant_type: { enum: ["refresh_token"], default: "refresh_token" },
      client_id: { ...PARAMETER, default: CLIENT_ID },
      refresh_token: PARAMETER,
    },
    additionalProperties: false,
  },
  response: TOKEN_RESPONSES,
};

const REVOKE_SCHEMA = {
  operationId: "revokeToken",
  summary: "Revokes every token of the sign-in that issued `token` (RFC 7009)",
  consumes: CONSUMES,
  body: createObjectSchema({ token: PARAMETER }),
  response: { 200: { type: "object" }, ...ERROR_RESPONSES },
};

export default async function registerTokenRoutes(app) {
  await app.register(formbody);
  const oauthServer = createOauthServer(app);
  const config = { rateLimit: RATE_LIMITS.tokenRequestsPerAddress };

  async function sendTokens(request, reply) {
    reply.header("cache-control", "no-store");
    try {
      return await oauthServer.issueTokens(request);
    } catch (error) {
      if (!(error instanceof OAuth2Server.OAuthError) || error.code >= 500) throw error;
      return reply.code(400).send({
        code: error.name,
        message: error.message,
        error: error.name,
        error_description: error.message,
      });
    }
  }

  app.post("/auth/token", { config, schema: EXCHANGE_SCHEMA }, sendTokens);
  app.post("/auth/refresh", { config, schema: REFRESH_SCHEMA }, sendTokens);
  app.post("/auth/revoke", { config, schema: REVOKE_SCHEMA }, async (request) => {
    await revokeGrant(app.pool, request.body.token);
    return {};
  });
}
