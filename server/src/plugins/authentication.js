import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../http/ApiError.js";
import { findUserByAccessToken } from "../modules/auth/grants.js";

/** Authenticates every route whose schema has `security`, and sets `request.user`. */
export default fastifyPlugin(
  async function registerAuthentication(app) {
    app.decorateRequest("user", null);
    // Before the body is read, and after the onRequest hooks that set response headers.
    app.addHook("preParsing", async (request, reply) => {
      if (!request.routeOptions.schema?.security) return;
      reply.header("cache-control", "no-store");
      const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      request.user = accessToken
        ? await findUserByAccessToken(app.pool, accessToken, app.clock.getNow())
        : null;
      if (!request.user) {
        reply.header("www-authenticate", "Bearer");
        throw new ApiError(401, "unauthenticated", "A valid Bearer access token is required");
      }
    });
  },
  { name: "authentication" },
);
