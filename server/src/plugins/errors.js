import fastifyPlugin from "fastify-plugin";
import { isTransientDatabaseError } from "../database/connectionErrors.js";
import { ApiError } from "../http/ApiError.js";
import { ERROR_SCHEMA } from "../http/schemas.js";

const CLIENT_ERROR_CODES = {
  413: "body_too_large",
  415: "unsupported_media_type",
  429: "rate_limited",
};

/** Maps any thrown value to the ApiError that the client may see. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError(503, "service_unavailable", "The database is unavailable; retry shortly");
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? "invalid_request";
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, "internal_error", "The server failed to handle the request");
}

export function sendError(error, request, reply) {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, "request failed");
  if (statusCode === 503) reply.header("retry-after", 5);
  return reply.code(statusCode).type("application/json").send({ code, message });
}

export default fastifyPlugin(
  async function registerErrorHandlers(app) {
    app.addSchema(ERROR_SCHEMA);
    app.setErrorHandler(sendError);
    app.setNotFoundHandler((request) => {
      throw new ApiError(404, "route_not_found", `No ${request.method} route has this path`);
    });
  },
  { name: "errors" },
);
