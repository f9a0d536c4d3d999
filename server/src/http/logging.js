import { LogController } from "fastify";

const EMAIL_ADDRESS = /[^\s<>"'/@]{1,64}@[^\s<>"'/@]+/g;

/** Omits the query string, which can hold tokens and search text. */
function serializeRequest(request) {
  return { method: request.method, path: request.url.split("?")[0] };
}

/** An SMTP server's refusal quotes the recipient. */
function redactAddresses(text) {
  return text?.replace(EMAIL_ADDRESS, "[address]");
}

/** Lists the fields to keep, because others hold user data: PostgreSQL's `detail` quotes the row. */
function serializeError(error) {
  if (!(error instanceof Error)) return error;
  return {
    type: error.constructor.name,
    code: error.code,
    message: redactAddresses(error.message),
    stack: redactAddresses(error.stack),
    cause: serializeError(error.cause),
  };
}

/** Logs one line per request, where Fastify's default is two. */
class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...fields, err: error }, "request errored");
    else request.log.info(fields, "request completed");
  }
}

/** Returns Fastify's logging options for `loggerOptions`, which are pino's options or false. */
export function createLoggingOptions(loggerOptions) {
  const serializers = { req: serializeRequest, err: serializeError };
  return {
    logger: loggerOptions && { ...loggerOptions, serializers },
    logController: new RequestLogController(),
  };
}
