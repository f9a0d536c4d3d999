import { CLIENT_ID } from "./oauthModel.js";

/**
 * Returns the query schema of the sign-in pages, which pass the authorization request from page to
 * page. An invalid request is refused before a form shows, and is never redirected.
 */
export function createAuthorizationQuerySchema({ oauthRedirectUris }) {
  const properties = {
    response_type: { enum: ["code"] },
    client_id: { enum: [CLIENT_ID] },
    redirect_uri: { enum: oauthRedirectUris },
    state: { type: "string", pattern: "^[\\x20-\\x7E]{1,500}$" },
    code_challenge: { type: "string", pattern: "^[A-Za-z0-9_-]{43}$" },
    code_challenge_method: { enum: ["S256"] },
  };
  return {
    type: "object",
    required: Object.keys(properties),
    properties,
    additionalProperties: false,
  };
}
