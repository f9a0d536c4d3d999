import OAuth2Server from "@node-oauth/oauth2-server";
import { ACCESS_TOKEN_LIFETIME_MS } from "./grants.js";
import { createOauthModel } from "./oauthModel.js";

/** The library wraps a model's failure in ServerError. The cause decides between 500 and 503. */
function throwUnwrappedError(error) {
  throw error instanceof OAuth2Server.ServerError ? (error.inner ?? error) : error;
}

/** Adapts @node-oauth/oauth2-server to Fastify requests. Refusals reject with its OAuthError. */
export function createOauthServer(app) {
  const server = new OAuth2Server({
    model: createOauthModel(app),
    requirePKCE: true,
    // The app is a public client: it has no secret.
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
    accessTokenLifetime: ACCESS_TOKEN_LIFETIME_MS / 1000,
  });

  return {
    /** Issues a code to `user` for the authorization request in `query`; returns the redirect URL. */
    async authorizeUser({ method, headers, query }, user) {
      const response = new OAuth2Server.Response();
      await server
        .authorize(new OAuth2Server.Request({ method, headers, query }), response, {
          authenticateHandler: { handle: () => user },
        })
        .catch(throwUnwrappedError);
      return response.get("location");
    },

    /** Returns the token response's body. */
    async issueTokens({ method, headers, body }) {
      const response = new OAuth2Server.Response();
      await server
        .token(new OAuth2Server.Request({ method, headers, body, query: {} }), response)
        .catch(throwUnwrappedError);
      return response.body;
    },
  };
}
